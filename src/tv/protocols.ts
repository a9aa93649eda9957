import { dlnaProtocol } from "./dlna/protocol";
import type { TvProtocol } from "./protocol";

export const PROTOCOLS: readonly TvProtocol[] = [dlnaProtocol];
