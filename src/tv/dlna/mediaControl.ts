import { sleep } from "../../shared/async";
import { getMimeTypeAliases } from "../mimeTypes";
import type { MediaControl } from "../protocol";
import type { MediaSupport, TvMedia } from "../types";
import type { AvTransport } from "./avTransport";
import { buildDidlLite } from "./didlLite";
import { awaitOptionalRequest } from "./optionalRequest";
import { isUpnpFault, UPNP_ERROR } from "./soap";

/** Time that a renderer gets to carry out a command that it has already acknowledged. */
const TRANSITION_TIMEOUT_MS = 3_000;
const TRANSITION_POLL_INTERVAL_MS = 100;
/** Kodi can play a video behind its home menu when the video follows Stop immediately. */
const STOP_SETTLE_MS = 300;
/** gmediarender loses a load that arrives while it is still opening a photo. */
const PHOTO_SETTLE_MS = 400;

/** Loads and plays media on renderers that disagree about the order of AVTransport actions. */
export function createMediaControl(
  transport: AvTransport,
  support: MediaSupport,
  signal: AbortSignal,
): MediaControl {
  // Stop blanks the screen between items, so a renderer gets it only after showing that it must.
  let needsStopBeforeLoad = false;
  let unplayedMedia: TvMedia | null = null;
  let isShowingPhoto = false;
  let stoppedAt = -Infinity;
  let photoPlayedAt = -Infinity;

  /** Waits at most `settleMs`, even if the phone's clock has been set back. */
  async function waitForSettling(startedAt: number, settleMs: number) {
    const remainingMs = Math.min(startedAt + settleMs - Date.now(), settleMs);
    if (remainingMs > 0) await sleep(remainingMs, signal);
  }

  /** Resolves with false if `isDone` is still false after the transition timeout. */
  async function pollUntil(isDone: () => Promise<boolean>): Promise<boolean> {
    const deadline = Date.now() + TRANSITION_TIMEOUT_MS;
    while (!(await isDone())) {
      if (Date.now() >= deadline) return false;
      await sleep(TRANSITION_POLL_INTERVAL_MS, signal);
    }
    return true;
  }

  async function sendStop() {
    await transport.stop();
    stoppedAt = Date.now();
  }

  /** Offers each spelling of the MIME type, then no metadata at all. */
  async function setMedia(media: TvMedia) {
    await waitForSettling(photoPlayedAt, PHOTO_SETTLE_MS);
    if (media.kind !== "photo") await waitForSettling(stoppedAt, STOP_SETTLE_MS);

    for (const mimeType of [media.mimeType, ...getMimeTypeAliases(media.mimeType)]) {
      try {
        return await transport.setUri(media.url, buildDidlLite({ ...media, mimeType }));
      } catch (error) {
        if (!isUpnpFault(error, UPNP_ERROR.illegalMimeType)) throw error;
      }
    }
    await transport.setUri(media.url, "");
  }

  async function stopThenSetMedia(media: TvMedia) {
    await awaitOptionalRequest(sendStop());
    await pollUntil(async () => ["stopped", "failed"].includes(await transport.getState()));
    await setMedia(media);
  }

  async function load(media: TvMedia) {
    unplayedMedia = null;
    // While paused, gmediarender accepts a new URI and then resumes the previous video.
    const needsStop =
      needsStopBeforeLoad || (!isShowingPhoto && (await transport.getState()) === "paused");
    try {
      await (needsStop ? stopThenSetMedia(media) : setMedia(media));
    } catch (error) {
      const { transitionNotAvailable, transportLocked } = UPNP_ERROR;
      if (!isUpnpFault(error, transitionNotAvailable, transportLocked)) throw error;
      await stopThenSetMedia(media);
      needsStopBeforeLoad = true;
    }
    unplayedMedia = media;
  }

  /** Error 701 means either that the renderer has started by itself or that it is not ready. */
  async function tryPlay(): Promise<boolean> {
    try {
      await transport.play();
      return true;
    } catch (error) {
      if (!isUpnpFault(error, UPNP_ERROR.transitionNotAvailable)) throw error;
      return (await transport.getState()) === "playing";
    }
  }

  async function playWhenReady() {
    if (await pollUntil(tryPlay)) return;
    // A renderer that is still buffering is left to start by itself; any other reports its fault.
    if ((await transport.getState()) !== "loading") await transport.play();
  }

  async function hasLeftPreviousMedia(media: TvMedia): Promise<boolean> {
    const { state, url } = await transport.getStatus();
    return url === null || url === media.url || (state !== "playing" && state !== "paused");
  }

  async function playNewMedia(media: TvMedia) {
    await playWhenReady();
    // Some renderers acknowledge a new URI while playing, and then ignore it.
    if (!needsStopBeforeLoad && !(await pollUntil(() => hasLeftPreviousMedia(media)))) {
      await stopThenSetMedia(media);
      needsStopBeforeLoad = true;
      await playWhenReady();
    }

    const isFirstPhoto = media.kind === "photo" && !isShowingPhoto;
    isShowingPhoto = media.kind === "photo";
    // The first Play only opens Kodi's picture viewer, which stays empty until a second one.
    // The URI is set again, because gmediarender clears it once the photo is on screen.
    if (isFirstPhoto && (await transport.getStatus()).url !== media.url) {
      await awaitOptionalRequest(setMedia(media).then(transport.play));
    }
    if (isShowingPhoto) photoPlayedAt = Date.now();
  }

  async function play() {
    const media = unplayedMedia;
    unplayedMedia = null;
    await (media ? playNewMedia(media) : playWhenReady());
  }

  async function stop() {
    isShowingPhoto = false;
    try {
      await sendStop();
    } catch (error) {
      // Some renderers answer 701 when they have stopped already.
      if (!isUpnpFault(error, UPNP_ERROR.transitionNotAvailable)) throw error;
    }
  }

  const { pause, seek, getStatus } = transport;
  return { support, load, play, pause, seek, stop, getStatus };
}
