import type { Translation } from "../types";

export const playback: Translation<"playback"> = {};
