import { createDeferred, withTimeout } from "../../shared/async";
import type { MediaRequest } from "../casting/sessionDriver";
import { SessionError } from "../casting/sessionError";
import type { MirrorQuality } from "../settings/types";
import { createBitRateController } from "./bitRateController";
import { CAPTURE_FORMATS } from "./captureFormats";
import type { CaptureOptions, MirrorServices } from "./services";

/** Covers the encoder's start and the three segments that HLS needs. */
const READY_TIMEOUT_MS = 15_000;

/** Connects the screen capture to the live stream server, for one consent. */
export function createScreenStream(services: MirrorServices, quality: MirrorQuality) {
  const { screenCapture, liveStreamServer } = services;
  const format = CAPTURE_FORMATS[quality];
  const bitRateController = createBitRateController(format.bitRate, screenCapture.setBitRate);
  const ready = createDeferred();
  let isRequestedByTv = false;

  const unsubscribeFromCapture = screenCapture.subscribe((event) => {
    if (event.type === "frame") liveStreamServer.writeFrame(event.frame);
  });
  const unsubscribeFromServer = liveStreamServer.subscribe(({ type }) => {
    if (type === "ready") ready.resolve();
    if (type === "keyFrameNeeded") screenCapture.requestKeyFrame();
    if (type === "congested" && quality === "auto") bitRateController.reportCongestion();
    if (type === "requested") isRequestedByTv = true;
  });

  /** Resolves with the stream's URL once a TV can load it, or early if the request aborts. */
  async function start(request: MediaRequest, notification: CaptureOptions["notification"]) {
    const { localAddress, tvAddress, link, signal } = request;
    signal.addEventListener("abort", () => ready.resolve());
    const url = await liveStreamServer.start({
      localAddress,
      tvAddress,
      format: link.media.liveFormat,
    });
    if (signal.aborted) return url;

    try {
      await screenCapture.start({ ...format, notification });
      const createError = () => new Error(`The stream was not ready after ${READY_TIMEOUT_MS} ms`);
      await withTimeout(ready.promise, READY_TIMEOUT_MS, createError);
    } catch (cause) {
      throw new SessionError("captureFailed", { cause });
    }
    return url;
  }

  async function close() {
    unsubscribeFromCapture();
    unsubscribeFromServer();
    bitRateController.dispose();
    await Promise.all([screenCapture.stop(), liveStreamServer.stop()]);
  }

  return { start, close, isRequestedByTv: () => isRequestedByTv };
}

export type ScreenStream = ReturnType<typeof createScreenStream>;
