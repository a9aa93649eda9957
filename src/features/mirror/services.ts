import type { Subscribable } from "../../shared/emitter";
import type { LiveStreamServer, VideoFrame } from "../../tv/live/types";

export interface CaptureOptions {
  width: number;
  height: number;
  bitRate: number;
  frameRate: number;
  notification: { title: string; description: string; stopLabel: string };
}

export type CaptureEvent =
  | { type: "frame"; frame: VideoFrame }
  | { type: "stopped"; reason: "screenLocked" | "notification" | "system" | "encoderError" };

export interface ScreenCapture extends Subscribable<CaptureEvent> {
  /** Shows the system dialog. A consent is valid for one `start`. */
  requestConsent(): Promise<boolean>;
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
