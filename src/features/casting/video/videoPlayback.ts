import type { TransportStatus } from "../../../tv/types";
import type { SessionControls } from "../sessionDriver";
import type { VideoNotice } from "../types";
import { createProgressTracker } from "./progressTracker";
import { createStartDetector } from "./startDetector";

/** A TV that starts this far before the requested position needs no seek. */
const START_TOLERANCE_MS = 3_000;
/** Renderers decline a seek to the very end. */
const SEEK_END_MARGIN_MS = 1_000;

interface VideoPlaybackListeners {
  onStarted(): void;
  onFinished(): void;
  onNotice(notice: VideoNotice): void;
}

/** Play, Pause and Seek for the current video. Each shows at once and is undone if declined. */
export function createVideoPlayback(controls: SessionControls, listeners: VideoPlaybackListeners) {
  const { getSession, dispatch } = controls;
  let detectStart = createStartDetector(0);
  let tracker = createProgressTracker(Date.now());
  let hasDeferredSeek = false;
  let hasRejoined = false;
  let isPlayerClosed = false;

  function loadVideo(index: number, positionMs: number) {
    hasDeferredSeek = false;
    controls.loadItem(index, positionMs);
  }

  function reloadVideo() {
    loadVideo(getSession().currentIndex, getSession().positionMs);
  }

  function setPlayState(state: "playing" | "paused") {
    tracker.expectState(state);
    dispatch({ type: state });
  }

  async function play() {
    const { status, loadStage } = getSession();
    if (status !== "paused" || loadStage) return;
    if (isPlayerClosed) return reloadVideo();
    setPlayState("playing");
    // A TV declines Play when it has dropped the media during a long pause.
    if ((await controls.sendCommand({ type: "play" })) === "declined") reloadVideo();
  }

  async function pause() {
    const { status, loadStage } = getSession();
    if (status !== "playing" || loadStage) return;
    setPlayState("paused");
    if ((await controls.sendCommand({ type: "pause" })) !== "declined") return;
    setPlayState("playing");
    listeners.onNotice({ type: "pauseDeclined" });
  }

  async function sendSeek(originMs: number, targetMs: number) {
    tracker.expectSeek(originMs, targetMs);
    if ((await controls.sendCommand({ type: "seek", positionMs: targetMs })) !== "declined") return;
    tracker.cancelSeek();
    dispatch({ type: "progressed", positionMs: originMs });
    listeners.onNotice({ type: "seekDeclined" });
  }

  function seekTo(requestedMs: number) {
    const { status, loadStage, positionMs, durationMs } = getSession();
    if (status === "error") return;
    const maxPositionMs = durationMs > 0 ? durationMs - SEEK_END_MARGIN_MS : Infinity;
    const targetMs = Math.round(Math.max(Math.min(requestedMs, maxPositionMs), 0));
    dispatch({ type: "progressed", positionMs: targetMs });
    // Renderers ignore or decline a seek while they load.
    if (loadStage) hasDeferredSeek = true;
    else if (!isPlayerClosed) void sendSeek(positionMs, targetMs);
  }

  function beginTracking(status: TransportStatus) {
    tracker = createProgressTracker(Date.now());
    const reportedMs = status.positionMs ?? 0;
    const requestedMs = getSession().positionMs;
    const isBehind = !hasRejoined && requestedMs - reportedMs > START_TOLERANCE_MS;
    const needsSeek = hasDeferredSeek || isBehind;
    hasDeferredSeek = false;
    isPlayerClosed = false;

    const positionMs = needsSeek ? requestedMs : reportedMs || requestedMs;
    dispatch({ type: "progressed", positionMs, durationMs: status.durationMs || undefined });
    dispatch({ type: "playing" });
    if (status.state === "paused") dispatch({ type: "paused" });
    if (needsSeek) void sendSeek(reportedMs, requestedMs);
  }

  function handleLoadingStatus(status: TransportStatus) {
    const result = detectStart(status, Date.now());
    if (result === "failed") controls.fail("mediaRejected");
    if (result === "finished") listeners.onFinished();
    if (result !== "started") return;
    beginTracking(status);
    listeners.onStarted();
  }

  function handlePlayingStatus(status: TransportStatus) {
    const report = tracker.interpretStatus(status, getSession(), Date.now());
    isPlayerClosed = report.type === "closedWhilePaused";
    switch (report.type) {
      case "progress": {
        const { state, positionMs, durationMs } = report;
        dispatch({ type: "progressed", positionMs, durationMs });
        return dispatch({ type: state });
      }
      case "finished":
        return listeners.onFinished();
      case "stopped":
        return controls.end("stoppedOnTv");
      case "failed":
        // After a rejoin, the cause is the stream that broke together with the connection.
        return hasRejoined ? reloadVideo() : controls.fail("mediaRejected");
      case "stalled":
        if (hasRejoined) reloadVideo();
        else if (report.hasTimedOut) controls.fail("noPicture");
    }
  }

  return {
    loadVideo,
    play,
    pause,
    seekTo,
    onLoaded() {
      detectStart = createStartDetector(getSession().durationMs);
      hasRejoined = false;
    },
    onRejoined(status: TransportStatus) {
      hasRejoined = true;
      beginTracking(status);
    },
    onStatus(status: TransportStatus) {
      if (getSession().loadStage) handleLoadingStatus(status);
      else handlePlayingStatus(status);
    },
  };
}
