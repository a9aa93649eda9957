import type { CastKind } from "./types";

/** The stack route that shows a session of each kind. */
export const SESSION_ROUTES = {
  video: "NowPlaying",
  photo: "PhotoViewer",
  mirror: "Mirror",
} as const satisfies Record<CastKind, string>;
