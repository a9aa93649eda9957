import type { Subscribable } from "../../shared/emitter";
import type { ReadableStore } from "../../shared/store";
import type { MediaAsset } from "../library/types";
import type { SessionControls, SessionDriver, SessionPlan } from "./sessionDriver";
import type { SessionErrorCode } from "./sessionError";

export const SESSION_KINDS = ["video", "photo", "mirror", "remote"] as const;
type SessionKind = (typeof SESSION_KINDS)[number];

/** The kinds that put media on the TV. A "remote" session exists only in the history. */
export type CastKind = Exclude<SessionKind, "remote">;

export const SESSION_STATUSES = ["starting", "playing", "paused", "stopped", "error"] as const;
export type SessionStatus = (typeof SESSION_STATUSES)[number];

export const MAX_QUEUE_LENGTH = 200;

/** The stored record of a session. */
export interface CastSession {
  id: string;
  deviceId: string;
  kind: SessionKind;
  mediaItemIds: string[];
  currentIndex: number;
  positionMs: number;
  /** 0 when unknown. */
  durationMs: number;
  status: SessionStatus;
  startedAt: number;
  endedAt: number | null;
  errorCode: SessionErrorCode | null;
}

export interface ActiveSession extends Omit<CastSession, "mediaItemIds"> {
  kind: CastKind;
  tvName: string;
  /** Empty for mirroring. */
  items: readonly MediaAsset[];
  /** True for a hand-picked video queue, which moves on when a video ends. */
  autoAdvance: boolean;
  /** Null once the TV shows the current item. A change of item sets this and keeps `status`. */
  loadStage: "downloading" | "loading" | null;
}

export type SessionEndReason =
  /** Stop, or Next on the last item. */
  | "userStop"
  | "finished"
  | "stoppedOnTv"
  /** Another sender has the TV. */
  | "takenOver"
  /** The phone's system ended the session, as a screen lock ends mirroring. */
  | "interrupted"
  /** Another session started. */
  | "replaced"
  | "disconnect"
  | "switchTv";

export interface SessionEndedEvent {
  /** `status` is "stopped", or "error" for a session that was closed in the error state. */
  session: ActiveSession;
  reason: SessionEndReason;
}

export interface CastEngine {
  /** Changes on every position tick. An ending session is published once more, then null. */
  session: ReadableStore<ActiveSession | null>;
  ended: Subscribable<SessionEndedEvent>;
  /** Replaces the active session and loads the current item. Null when no TV is connected. */
  startSession<Driver extends SessionDriver>(
    plan: SessionPlan,
    createDriver: (controls: SessionControls) => Driver,
  ): Driver | null;
  /** Leaves the error state: rejoins the TV's playback, or loads at the saved position. */
  retry(): void;
  /** Ends the session synchronously; resolves once its resources are released. Never rejects. */
  stop(): Promise<void>;
  /** Adds a "remote" entry to the history, unless something is being cast. Cheap per key press. */
  recordRemoteUse(deviceId: string): void;
}

export interface CastVideosRequest {
  /** The hand-picked queue, or the whole list as shown, of which the part around `index` is kept. */
  videos: readonly MediaAsset[];
  index: number;
  isHandPicked: boolean;
  /** Ignores the resume point of the video at `index`. */
  fromStart?: boolean;
}

type AddToQueueResult = "added" | "alreadyQueued" | "queueFull" | "noSession";

export type VideoNotice =
  | { type: "resumed"; videoId: string; positionMs: number }
  | { type: "pauseDeclined" }
  | { type: "seekDeclined" };

/** Each method does nothing unless a video session is active. */
export interface VideoControls {
  play(): void;
  pause(): void;
  seekTo(positionMs: number): void;
  seekBy(offsetMs: number): void;
  /** Stops the session on the last item. */
  skipToNext(): void;
  /** Restarts the first item. */
  skipToPrevious(): void;
  skipToIndex(index: number): void;
  /** Turns a list that was not hand-picked into a queue of the current video and `video`. */
  addToQueue(video: MediaAsset): AddToQueueResult;
  moveInQueue(fromIndex: number, toIndex: number): void;
  /** The current video cannot be removed. */
  removeFromQueue(index: number): void;
}

export interface VideoCaster extends VideoControls {
  notices: Subscribable<VideoNotice>;
  /** False when no TV that plays video is connected. Later failures show in the session. */
  castVideos(request: CastVideosRequest): boolean;
}

export interface ResumePoint {
  video: MediaAsset;
  positionMs: number;
  /** 0 when unknown. */
  durationMs: number;
  updatedAt: number;
}

interface CastHistory {
  /** Part-watched videos, newest first. Updates on a pause, switch or end; never on a tick. */
  resumePoints: ReadableStore<readonly ResumePoint[]>;
  removeResumePoint(videoId: string): void;
  /** Newest first. */
  getSessions(): CastSession[];
  clear(): void;
}

export interface Casting {
  engine: CastEngine;
  videos: VideoCaster;
  history: CastHistory;
}
