import type { Subscribable } from "../../shared/emitter";
import type { LiveStreamServer, VideoFrame } from "../../tv/live/types";

export interface CaptureFormat {
  width: number;
  height: number;
  /** Bits per second. */
  bitRate: number;
  /** Frames are produced at this rate even while the screen is still. */
  frameRate: number;
}

export interface CaptureOptions extends CaptureFormat {
  notification: { channelName: string; title: string; description: string; stopLabel: string };
}

export type CaptureStopReason = "screenLocked" | "notification" | "system" | "encoderError";

export type CaptureEvent =
  { type: "frame"; frame: VideoFrame } | { type: "stopped"; reason: CaptureStopReason };

export interface ScreenCapture extends Subscribable<CaptureEvent> {
  /** Shows the system dialog. A consent is valid for one `start`. */
  requestConsent(): Promise<boolean>;
  /** Call after the background task has started, so that this notification replaces the task's. */
  start(options: CaptureOptions): Promise<void>;
  requestKeyFrame(): void;
  setBitRate(bitRate: number): void;
  /** Idempotent. Emits no "stopped" event. */
  stop(): Promise<void>;
}

export interface MirrorServices {
  screenCapture: ScreenCapture;
  liveStreamServer: LiveStreamServer;
}
