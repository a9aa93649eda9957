import type {
  CaptureEvent,
  CaptureOptions,
  CaptureStopReason,
  ScreenCapture,
} from "../../src/features/mirror/services";
import { createDeferred, type Deferred } from "../../src/shared/async";
import { createEmitter } from "../../src/shared/emitter";
import { createStore, type ReadableStore } from "../../src/shared/store";
import { startCanvasEncoder } from "./canvasEncoder";
import { paintScreen } from "./screenPainter";

export interface ScreenCaptureStandIn extends ScreenCapture {
  /** The answer that the open consent dialog resolves; null while the dialog is closed. */
  consentRequest: ReadableStore<Deferred<boolean> | null>;
  /** The ongoing notification; null while nothing is captured. */
  notification: ReadableStore<CaptureOptions["notification"] | null>;
  /** Ends the capture from the system's side. */
  endCapture(reason: CaptureStopReason): void;
}

/** Captures the app's own element in the browser. Like Android, it needs a consent per start. */
export function createScreenCaptureStandIn(
  getScreenElement: () => HTMLElement,
): ScreenCaptureStandIn {
  const { emit, subscribe } = createEmitter<CaptureEvent>();
  const consentRequest = createStore<Deferred<boolean> | null>(null);
  const notification = createStore<CaptureOptions["notification"] | null>(null);
  let hasConsent = false;
  let encoder: ReturnType<typeof startCanvasEncoder> | null = null;

  async function requestConsent() {
    const answer = createDeferred<boolean>();
    consentRequest.setState(answer);
    hasConsent = await answer.promise;
    consentRequest.setState(null);
    return hasConsent;
  }

  async function start(options: CaptureOptions) {
    if (!hasConsent) throw new Error("start() requires a new consent from requestConsent()");
    hasConsent = false;
    encoder = startCanvasEncoder(options, {
      paintFrame: (context) => paintScreen(context, getScreenElement()),
      onFrame: (frame) => emit({ type: "frame", frame }),
      onError: () => endCapture("encoderError"),
    });
    notification.setState(options.notification);
  }

  function releaseCapture() {
    encoder?.close();
    encoder = null;
    notification.setState(null);
  }

  function endCapture(reason: CaptureStopReason) {
    releaseCapture();
    emit({ type: "stopped", reason });
  }

  return {
    subscribe,
    requestConsent,
    start,
    requestKeyFrame: () => encoder?.requestKeyFrame(),
    setBitRate: (bitRate) => encoder?.setBitRate(bitRate),
    stop: async () => releaseCapture(),
    consentRequest,
    notification,
    endCapture,
  };
}
