import { androidTvProtocol } from "./androidTv/protocol";
import { castProtocol } from "./cast/protocol";
import { dlnaProtocol } from "./dlna/protocol";
import type { TvProtocol } from "./protocol";
import { samsungProtocol } from "./samsung/protocol";
import { webosProtocol } from "./webos/protocol";

export const PROTOCOLS: readonly TvProtocol[] = [
  dlnaProtocol,
  castProtocol,
  androidTvProtocol,
  samsungProtocol,
  webosProtocol,
];
