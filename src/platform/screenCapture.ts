import { requireNativeModule, type NativeModule } from "expo";

import { SESSION_URL } from "../features/casting/services";
import type { CaptureOptions, CaptureStopReason, ScreenCapture } from "../features/mirror/services";
import { ignoreError } from "../shared/async";
import type { VideoFrame } from "../tv/live/types";
import { requestNotificationPermission } from "./notificationPermission";

/** The interface of ScreenCaptureModule.kt in modules/screen-capture. */
declare class ScreenCaptureModule extends NativeModule<{
  onFrame(frame: VideoFrame): void;
  onStopped(event: { reason: CaptureStopReason }): void;
}> {
  requestConsent(): Promise<boolean>;
  start(options: CaptureOptions, contentUrl: string): Promise<void>;
  requestKeyFrame(): Promise<void>;
  setBitRate(bitRate: number): Promise<void>;
  stop(): Promise<void>;
}

/** Android only. Throws on iOS, where the native module is not linked. */
export function createScreenCapture(): ScreenCapture {
  const nativeModule = requireNativeModule<ScreenCaptureModule>("ScreenCapture");
  return {
    subscribe(listener) {
      const subscriptions = [
        nativeModule.addListener("onFrame", (frame) => listener({ type: "frame", frame })),
        nativeModule.addListener("onStopped", ({ reason }) =>
          listener({ type: "stopped", reason }),
        ),
      ];
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
    async requestConsent() {
      await requestNotificationPermission();
      return nativeModule.requestConsent();
    },
    start: (options) => nativeModule.start(options, SESSION_URL),
    // These reject only when the encoder has failed, which "onStopped" reports.
    requestKeyFrame: () => void nativeModule.requestKeyFrame().catch(ignoreError),
    setBitRate: (bitRate) => void nativeModule.setBitRate(bitRate).catch(ignoreError),
    stop: () => nativeModule.stop(),
  };
}
