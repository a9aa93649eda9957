import type { TransportStatus } from "../../../tv/types";
import { POLL_INTERVAL_MS } from "../engine/statusMonitor";
import type { ActiveSession } from "../types";

/** A video that stops this close to its end has been watched to the end. */
const END_MARGIN_MS = 5_000;
const LAST_SECOND_MS = 1_000;
/** A seek lands on a key frame, which can be this far from the target. */
const SEEK_TOLERANCE_MS = 10_000;
/** Covers two timed-out polls. A longer gap means that the system suspended the app. */
const MAX_POLL_GAP_MS = 15_000;

/** Numbers of consecutive polls. */
const SEEK_SETTLE_POLLS = 5;
const STATE_SETTLE_POLLS = 2;
const STOP_CONFIRMATION_POLLS = 2;
const LAST_FRAME_POLLS = 3;
const STALL_POLLS = 5;
const STALL_TIMEOUT_POLLS = 30;

type PlayState = "playing" | "paused";
type Progress = Pick<ActiveSession, "status" | "positionMs" | "durationMs">;

type ProgressReport =
  | { type: "progress"; state: PlayState; positionMs: number; durationMs: number }
  | { type: "stalled"; hasTimedOut: boolean }
  | { type: "pending" | "finished" | "stopped" | "failed" | "closedWhilePaused" };

export function isNearEnd(positionMs: number, durationMs: number): boolean {
  return durationMs > 0 && positionMs >= durationMs - END_MARGIN_MS;
}

/** Interprets the polls of a video that has started. */
export function createProgressTracker(startedAt: number) {
  let lastPollAt = startedAt;
  let expectedState: { state: PlayState; remainingPolls: number } | null = null;
  let expectedSeek: { originMs: number; targetMs: number; remainingPolls: number } | null = null;
  let stoppedPollCount = 0;
  let motionlessPollCount = 0;

  /** A TV can report its old state for a moment after it has accepted Play or Pause. */
  function resolveState(reportedState: PlayState): PlayState {
    if (expectedState?.remainingPolls && expectedState.state !== reportedState) {
      expectedState.remainingPolls -= 1;
      return expectedState.state;
    }
    expectedState = null;
    return reportedState;
  }

  function resolvePosition(reportedMs: number, knownMs: number): number {
    if (expectedSeek?.remainingPolls) {
      const { originMs, targetMs } = expectedSeek;
      const toleranceMs = Math.min(Math.abs(reportedMs - originMs), SEEK_TOLERANCE_MS);
      expectedSeek.remainingPolls -= 1;
      if (Math.abs(reportedMs - targetMs) > toleranceMs) return targetMs;
    }
    expectedSeek = null;
    // Renderers reset the position to zero before they report the end or a broken stream.
    return reportedMs || knownMs;
  }

  function reportStop(progress: Progress, playedMs: number): ProgressReport {
    const { positionMs, durationMs } = progress;
    const unobservedMs = Math.max(playedMs - POLL_INTERVAL_MS, 0);
    if (isNearEnd(positionMs + unobservedMs, durationMs)) return { type: "finished" };
    return { type: stoppedPollCount >= STOP_CONFIRMATION_POLLS ? "stopped" : "pending" };
  }

  function reportStall({ positionMs, durationMs }: Progress): ProgressReport {
    const hasTimedOut = motionlessPollCount >= STALL_TIMEOUT_POLLS;
    if (hasTimedOut && isNearEnd(positionMs, durationMs)) return { type: "finished" };
    return { type: "stalled", hasTimedOut };
  }

  function reportProgress(
    status: TransportStatus,
    progress: Progress,
    playedMs: number,
  ): ProgressReport {
    const state = resolveState(status.state === "paused" ? "paused" : "playing");
    const durationMs = status.durationMs || progress.durationMs;
    if (status.positionMs === null) {
      motionlessPollCount = 0;
      return { type: "progress", state, durationMs, positionMs: progress.positionMs + playedMs };
    }

    const positionMs = resolvePosition(status.positionMs, progress.positionMs);
    const isUnchanged = Math.min(positionMs, durationMs || Infinity) === progress.positionMs;
    const isMotionless = state === "playing" && isUnchanged && !expectedSeek;
    motionlessPollCount = isMotionless ? motionlessPollCount + 1 : 0;

    const isInLastSecond = durationMs > 0 && positionMs >= durationMs - LAST_SECOND_MS;
    if (isInLastSecond && motionlessPollCount >= LAST_FRAME_POLLS) return { type: "finished" };
    if (motionlessPollCount >= STALL_POLLS) return reportStall(progress);
    return { type: "progress", state, positionMs, durationMs };
  }

  function interpretStatus(
    status: TransportStatus,
    progress: Progress,
    now: number,
  ): ProgressReport {
    const gapMs = Math.min(Math.max(now - lastPollAt, 0), MAX_POLL_GAP_MS);
    const playedMs = progress.status === "playing" ? gapMs : 0;
    const { state } = status;
    const isStopped = state === "stopped" || state === "playerClosed";
    lastPollAt = now;
    stoppedPollCount = isStopped ? stoppedPollCount + 1 : 0;

    if (state === "playing" || state === "paused")
      return reportProgress(status, progress, playedMs);
    if (state === "finished" || state === "failed") return { type: state };
    if (state === "playerClosed" && progress.status === "paused") {
      return { type: "closedWhilePaused" };
    }
    if (isStopped) return reportStop(progress, playedMs);
    if (progress.status === "playing") motionlessPollCount += 1;
    return motionlessPollCount >= STALL_POLLS ? reportStall(progress) : { type: "pending" };
  }

  return {
    interpretStatus,
    expectState(state: PlayState) {
      expectedState = { state, remainingPolls: STATE_SETTLE_POLLS };
    },
    /** Holds the position at `targetMs` until the TV reports one nearer to it than to `originMs`. */
    expectSeek(originMs: number, targetMs: number) {
      expectedSeek = { originMs, targetMs, remainingPolls: SEEK_SETTLE_POLLS };
    },
    cancelSeek() {
      expectedSeek = null;
    },
  };
}
