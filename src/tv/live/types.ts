import type { Subscribable } from "../../shared/emitter";
import type { LiveStreamFormat } from "../types";
import type { HttpResource } from "./httpServer";

/** One H.264 access unit in Annex B form. A key frame includes its SPS and PPS. */
export interface VideoFrame {
  data: Uint8Array;
  timestampUs: number;
  isKeyFrame: boolean;
}

export interface LiveStreamOptions {
  localAddress: string;
  /** The only address that is answered. */
  tvAddress: string;
  format: LiveStreamFormat;
}

export type LiveStreamEvent =
  /** Enough has been written for a TV to load the URL. */
  | { type: "ready" }
  /** The TV requested video data. Emitted for each such request. */
  | { type: "requested" }
  | { type: "keyFrameNeeded" }
  /** The TV reads more slowly than frames are written. */
  | { type: "congested" };

export type EmitLiveStreamEvent = (event: LiveStreamEvent) => void;

/** Packages frames in one container format and exposes them as files. */
export interface StreamOutput {
  /** The file that the TV is told to load. */
  entryFileName: string;
  getResource(fileName: string): HttpResource | null;
  writeFrame(frame: VideoFrame): void;
}

export interface LiveStreamServer extends Subscribable<LiveStreamEvent> {
  /** Replaces any running stream and resolves with its URL. */
  start(options: LiveStreamOptions): Promise<string>;
  writeFrame(frame: VideoFrame): void;
  /** Idempotent. */
  stop(): Promise<void>;
}
