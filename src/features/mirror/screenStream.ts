import { createDeferred, withTimeout } from "../../shared/async";
import type { MediaRequest } from "../casting/sessionDriver";
import { SessionError } from "../casting/sessionError";
import type { MirrorQuality } from "../settings/types";
import { createBitRateController } from "./bitRateController";
import { CAPTURE_FORMATS } from "./captureFormats";
import type { CaptureOptions, MirrorServices } from "./services";

/** Covers the encoder's start and the three segments that HLS needs. */
const READY_TIMEOUT_MS = 15_000;

interface ScreenStreamOptions extends MirrorServices {
  quality: MirrorQuality;
  notification: CaptureOptions["notification"];
  onRequestedByTv(): void;
}

/**
 * Passes frames and encoder commands between the capture and the server until `signal` aborts, so
 * no frame leaves the phone after Stop. Resolves once a TV can load the stream, or on abort.
 */
function forwardEvents(options: ScreenStreamOptions, signal: AbortSignal): Promise<void> {
  const { screenCapture, liveStreamServer, quality } = options;
  const { bitRate } = CAPTURE_FORMATS[quality];
  const bitRateController = createBitRateController(bitRate, screenCapture.setBitRate);
  const ready = createDeferred();

  const unsubscribeFromCapture = screenCapture.subscribe((event) => {
    if (event.type === "frame") liveStreamServer.writeFrame(event.frame);
  });
  const unsubscribeFromServer = liveStreamServer.subscribe(({ type }) => {
    if (type === "ready") ready.resolve();
    if (type === "requested") options.onRequestedByTv();
    if (type === "keyFrameNeeded") screenCapture.requestKeyFrame();
    if (type === "congested" && quality === "auto") bitRateController.reportCongestion();
  });
  signal.addEventListener("abort", () => {
    unsubscribeFromCapture();
    unsubscribeFromServer();
    bitRateController.dispose();
    ready.resolve();
  });
  return ready.promise;
}

/**
 * Starts the server and the capture, which the caller must stop. Resolves with the stream's URL
 * once a TV can load it, or early if the request aborts.
 */
export async function startScreenStream(
  { localAddress, tvAddress, link, signal, backgroundTaskStarted }: MediaRequest,
  options: ScreenStreamOptions,
): Promise<string> {
  const { screenCapture, liveStreamServer, quality, notification } = options;
  const format = link.media.liveFormat;
  const url = await liveStreamServer.start({ localAddress, tvAddress, format });
  await backgroundTaskStarted;
  if (signal.aborted) return url;

  const ready = forwardEvents(options, signal);
  const createError = () => new Error(`The stream was not ready after ${READY_TIMEOUT_MS} ms`);
  try {
    await screenCapture.start({ ...CAPTURE_FORMATS[quality], notification });
    await withTimeout(ready, READY_TIMEOUT_MS, createError);
  } catch (cause) {
    throw new SessionError("captureFailed", { cause });
  }
  return url;
}
