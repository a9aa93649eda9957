import { vi } from "vitest";

import type {
  CaptureEvent,
  CaptureOptions,
  CaptureStopReason,
} from "../../src/features/mirror/services";
import { createEmitter } from "../../src/shared/emitter";
import { createFrame, createRange } from "./frames";

/** Grants every consent by default. Like Android, it accepts one start per consent. */
export function createFakeScreenCapture() {
  const { emit, subscribe } = createEmitter<CaptureEvent>();
  let hasConsent = false;
  const capture = {
    subscribe,
    /** Null while nothing is captured. */
    options: null as CaptureOptions | null,
    requestConsent: vi.fn<() => Promise<boolean>>(async () => (hasConsent = true)),
    start: vi.fn(async (options: CaptureOptions) => {
      if (!hasConsent) throw new Error("start() requires a new consent");
      hasConsent = false;
      capture.options = options;
    }),
    requestKeyFrame: vi.fn<() => void>(),
    setBitRate: vi.fn<(bitRate: number) => void>(),
    async stop() {
      capture.options = null;
    },
    emitFrames(start: number, end: number) {
      for (const index of createRange(start, end)) {
        emit({ type: "frame", frame: createFrame(index) });
      }
    },
    endCapture: (reason: CaptureStopReason) => emit({ type: "stopped", reason }),
  };
  return capture;
}
