import { ignoreError, withTimeout } from "../../../shared/async";
import { isTvError } from "../../../tv/errors";
import type { TransportStatus, TvMedia } from "../../../tv/types";
import type { SessionControls, SessionDriver } from "../sessionDriver";
import { SessionError } from "../sessionError";
import { isSameMediaUrl } from "./mediaUrl";
import type { BackgroundTaskHold, SessionResources } from "./sessionResources";
import type { SessionTarget } from "./sessionTarget";
import { monitorStatus } from "./statusMonitor";
import type { Transport } from "./transport";

/** How long clean-up waits for the TV to answer Stop before it cuts the stream. */
const STOP_TIMEOUT_MS = 2_000;
/** A request that fails within this time was refused rather than timed out. */
const MAX_REFUSAL_DELAY_MS = 4_000;

interface MediaLoaderOptions {
  driver: SessionDriver;
  controls: SessionControls;
  transport: Transport;
  resources: SessionResources;
  reconnectTv(): Promise<unknown>;
}

/** Puts one session's media on the TV and takes it off again. */
export function createMediaLoader(options: MediaLoaderOptions) {
  const { driver, controls, transport, resources, reconnectTv } = options;
  /** The URL of the current item, from when it is sent: a TV may play it despite a timeout. */
  let loadedUrl: string | null = null;
  let hasItemStarted = false;
  let isRejoinedItem = false;
  let taskHold: BackgroundTaskHold | undefined;

  function monitorMedia(mediaUrl: string, signal: AbortSignal): Promise<void> {
    return monitorStatus({
      mediaUrl,
      signal,
      readStatus: transport.readStatus,
      isLoading: () => controls.getSession().loadStage !== null,
      onStatus(status) {
        driver.onStatus(status);
        hasItemStarted = controls.getSession().loadStage === null;
      },
      onTakeover: () => controls.end("takenOver"),
    });
  }

  /** A TV that has restarted since its link was opened may be on another port or address. */
  async function sendMedia(media: TvMedia, signal: AbortSignal): Promise<void> {
    const sentAt = Date.now();
    try {
      await transport.loadMedia(media, signal);
    } catch (error) {
      const isRefused =
        isTvError(error, "unreachable") && Date.now() - sentAt < MAX_REFUSAL_DELAY_MS;
      if (!isRefused || signal.aborted) throw error;
      await reconnectTv();
      await transport.loadMedia(media, signal);
    }
  }

  async function loadMedia(target: SessionTarget, signal: AbortSignal): Promise<void> {
    loadedUrl = null;
    hasItemStarted = false;
    // After an outage the TV may be waiting for data, and cutting its stream can hang its player.
    if (isRejoinedItem) await stopTv().catch(ignoreError);
    isRejoinedItem = false;
    const media = await resources.runExclusive(() => {
      if (signal.aborted) return null;
      return driver.prepareMedia({
        ...target,
        signal,
        backgroundTaskStarted: Promise.resolve(taskHold?.started),
        session: controls.getSession(),
        serveFiles: (files) => resources.serveFiles(target.localAddress, files),
      });
    });
    if (!media || signal.aborted) return;
    loadedUrl = media.url;
    await sendMedia(media, signal);
    if (!signal.aborted) driver.onLoaded?.();
  }

  const canRejoin = () => loadedUrl !== null && driver.onRejoined !== undefined;

  /** Null unless the TV is still playing the current item or has it paused. */
  async function readRejoinableStatus(): Promise<TransportStatus | null> {
    const status = canRejoin() ? await transport.readStatus() : null;
    if (!loadedUrl || !status?.url || !isSameMediaUrl(status.url, loadedUrl)) return null;
    return status.state === "playing" || status.state === "paused" ? status : null;
  }

  async function rejoinMedia(target: SessionTarget, signal: AbortSignal): Promise<boolean> {
    const status = await readRejoinableStatus();
    if (!status || signal.aborted) return false;
    // Recorded first: if the phone's address has changed, the new load continues from here.
    if (hasItemStarted && status.positionMs) {
      controls.dispatch({ type: "progressed", positionMs: status.positionMs });
    }
    const isServing = await resources.runExclusive(
      () => !signal.aborted && resources.restoreServer(target.localAddress),
    );
    isRejoinedItem = isServing;
    if (!isServing || signal.aborted) return isServing;
    if (hasItemStarted) driver.onRejoined?.(status);
    else driver.onLoaded?.();
    return true;
  }

  /** Rejoins or loads the current item, then polls until `signal` aborts. */
  async function playMedia(target: SessionTarget, signal: AbortSignal): Promise<void> {
    const hasRejoined = !signal.aborted && (await rejoinMedia(target, signal));
    if (!hasRejoined && !signal.aborted) await loadMedia(target, signal);
    if (loadedUrl) await monitorMedia(loadedUrl, signal);
  }

  function stopTv(): Promise<void> {
    // Nothing polls in the error state, so another sender may have taken the TV unnoticed.
    const checkOwner = controls.getSession().status === "error";
    const createTimeoutError = () => new SessionError("tvUnreachable");
    return withTimeout(transport.stopMedia({ checkOwner }), STOP_TIMEOUT_MS, createTimeoutError);
  }

  /** Stop goes first, because a TV whose stream is cut shows an error of its own. */
  async function releaseMedia({ sendStop }: { sendStop: boolean }): Promise<void> {
    const releasedHold = taskHold;
    const pendingStop = sendStop ? stopTv().catch(ignoreError) : null;
    if (sendStop) loadedUrl = null;
    await resources.runExclusive(async () => {
      await pendingStop;
      await driver.release?.().catch(ignoreError);
      await resources.stopServer();
    });
    await releasedHold?.release();
  }

  return {
    canRejoin,
    readRejoinableStatus,
    playMedia,
    releaseMedia,
    forgetLoadedMedia() {
      loadedUrl = null;
    },
    holdBackgroundTask() {
      const notification = driver.getNotification(controls.getSession());
      taskHold = resources.holdBackgroundTask(notification);
    },
  };
}
