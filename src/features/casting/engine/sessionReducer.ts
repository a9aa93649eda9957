import type { DriverAction } from "../sessionDriver";
import { isConnectionError, type SessionErrorCode } from "../sessionError";
import type { ActiveSession } from "../types";

export type SessionAction =
  | DriverAction
  | { type: "itemSelected"; index: number; positionMs: number }
  | { type: "retried" }
  | { type: "failed"; errorCode: SessionErrorCode }
  | { type: "tvRenamed"; tvName: string }
  | { type: "ended"; endedAt: number };

function beginLoading(session: ActiveSession): ActiveSession {
  const status = session.status === "error" ? "starting" : session.status;
  return { ...session, status, errorCode: null, loadStage: "loading" };
}

/**
 * starting → playing ⇄ paused → stopped, or → error; a new attempt leads from error to starting.
 * Returns `session` itself for an action that does not apply to its status.
 */
export function reduceSession(session: ActiveSession, action: SessionAction): ActiveSession {
  if (session.endedAt !== null) return session;
  const { status } = session;

  switch (action.type) {
    case "playing":
      if (status === "error" || (status === "playing" && !session.loadStage)) return session;
      return { ...session, status: "playing", loadStage: null };
    case "paused":
      return status === "playing" && !session.loadStage
        ? { ...session, status: "paused" }
        : session;
    case "loadStageChanged":
      return session.loadStage ? { ...session, loadStage: action.loadStage } : session;
    case "progressed": {
      const durationMs = action.durationMs ?? session.durationMs;
      const positionMs = Math.min(Math.max(action.positionMs, 0), durationMs || Infinity);
      if (positionMs === session.positionMs && durationMs === session.durationMs) return session;
      return { ...session, positionMs, durationMs };
    }
    case "queueChanged":
      return { ...session, ...action.queue };
    case "itemSelected":
      return {
        ...beginLoading(session),
        currentIndex: action.index,
        positionMs: action.positionMs,
        durationMs: session.items[action.index]?.durationMs ?? 0,
      };
    case "retried":
      return status === "error" ? beginLoading(session) : session;
    case "failed":
      // A lost Wi-Fi connection explains an unreachable TV, but not a deleted file.
      if (status === "error" && !isConnectionError(session.errorCode)) return session;
      return { ...session, status: "error", errorCode: action.errorCode, loadStage: null };
    case "tvRenamed":
      return action.tvName === session.tvName ? session : { ...session, tvName: action.tvName };
    case "ended":
      return {
        ...session,
        status: status === "error" ? "error" : "stopped",
        endedAt: action.endedAt,
      };
  }
}
