import type { Subscribable } from "../../shared/emitter";
import type { LiveStreamServer, VideoFrame } from "../../tv/live/types";

export interface CaptureOptions {
  width: number;
  height: number;
  bitRate: number;
  frameRate: number;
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
