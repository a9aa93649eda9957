import type { TransportStatus } from "../../../tv/types";

/** How long a TV that reports no position must say that it is playing. */
const PLAYING_SETTLE_MS = 1_000;
/** Renderers pass through the paused and stopped states while they load. */
const IDLE_SETTLE_MS = 2_000;
/** Many renderers report whole seconds. */
const POSITION_RESOLUTION_MS = 1_000;

type StartResult = "pending" | "started" | "finished" | "failed";

/**
 * Returns a function that judges the polls after a load. Renderers report "playing" for a file
 * that they cannot open, so a video has started only once its position moves.
 */
export function createStartDetector(durationMs: number) {
  let previousStatus: TransportStatus | null = null;
  let stateChangedAt = 0;
  let firstPlayingAt: number | null = null;
  let hasBegunLoading = false;

  function hasPositionAdvanced(positionMs: number): boolean {
    if (previousStatus?.state !== "playing" || previousStatus.positionMs === null) return false;
    return positionMs > previousStatus.positionMs;
  }

  /** A very short clip can end before two polls have seen it move. */
  function hasPlayedThrough(): boolean {
    if (firstPlayingAt === null || durationMs === 0) return false;
    return stateChangedAt - firstPlayingAt >= durationMs - POSITION_RESOLUTION_MS;
  }

  function classifyStatus({ state, positionMs }: TransportStatus, stateAgeMs: number): StartResult {
    switch (state) {
      case "playing":
        if (positionMs === null) return stateAgeMs >= PLAYING_SETTLE_MS ? "started" : "pending";
        return hasPositionAdvanced(positionMs) ? "started" : "pending";
      case "paused":
        return stateAgeMs >= IDLE_SETTLE_MS ? "started" : "pending";
      case "stopped":
      case "playerClosed":
        if (hasPlayedThrough()) return "finished";
        return hasBegunLoading && stateAgeMs >= IDLE_SETTLE_MS ? "failed" : "pending";
      case "finished":
      case "failed":
        return state;
      default:
        return "pending";
    }
  }

  return function detectStart(status: TransportStatus, now: number): StartResult {
    if (status.state !== previousStatus?.state) stateChangedAt = now;
    if (status.state === "playing") firstPlayingAt ??= now;
    hasBegunLoading ||= status.state === "loading" || status.state === "playing";
    const result = classifyStatus(status, now - stateChangedAt);
    previousStatus = status;
    return result;
  };
}
