/**
 * The extension point for a session kind. The engine owns the life cycle: loading, polling,
 * takeover, errors, Retry, the file server, the background task and clean-up. A driver supplies
 * the media and interprets what the TV reports.
 */
import type { TransportStatus, TvMedia } from "../../tv/types";
import type { MediaLink } from "../devices/mediaRoute";
import type { MediaAsset } from "../library/types";
import type { ServedFile, SessionNotification } from "./services";
import type { SessionErrorCode } from "./sessionError";
import type { ActiveSession, CastKind, SessionEndReason } from "./types";

export interface SessionPlan {
  kind: CastKind;
  /** The session stays on this link's protocol. */
  link: MediaLink;
  items?: readonly MediaAsset[];
  currentIndex?: number;
  positionMs?: number;
  autoAdvance?: boolean;
}

export interface MediaRequest {
  session: ActiveSession;
  link: MediaLink;
  tvAddress: string;
  localAddress: string;
  /** Aborts when another load supersedes this one, or the session fails or ends. */
  signal: AbortSignal;
  /** Resolves once the background task has posted its notification or failed to start. */
  backgroundTaskStarted: Promise<void>;
  /**
   * Serves exactly `files` and resolves with the origin, `http://host:port`.
   * Passing the same array again keeps the running server.
   */
  serveFiles(files: ServedFile[]): Promise<string>;
}

export interface SessionDriver {
  getNotification(session: ActiveSession): SessionNotification;
  /**
   * Makes the current item available to the TV: at the start, after `loadItem` and on Retry.
   * Rejects with a SessionError to name the cause. Calls of `prepareMedia` and `release` never
   * overlap, even across sessions, so a long wait must end when `request.signal` aborts.
   */
  prepareMedia(request: MediaRequest): Promise<TvMedia>;
  /** The TV accepted the media. The session fails unless "playing" is dispatched within 30 s. */
  onLoaded?(): void;
  /** Receives each poll result, except a takeover and those about earlier media. */
  onStatus(status: TransportStatus): void;
  /**
   * Called in place of a load when the TV still plays the media after a lost connection.
   * A driver without it is released on every error, and Retry always loads.
   */
  onRejoined?(status: TransportStatus): void;
  /** Frees what `prepareMedia` acquired, after an error and at the end. Must be idempotent. */
  release?(): Promise<void>;
}

export type DriverAction =
  | { type: "playing" }
  | { type: "paused" }
  | { type: "loadStageChanged"; loadStage: "downloading" | "loading" }
  | { type: "progressed"; positionMs: number; durationMs?: number }
  | { type: "queueChanged"; queue: Pick<ActiveSession, "items" | "currentIndex" | "autoAdvance"> };

export type TransportCommand =
  { type: "play" } | { type: "pause" } | { type: "seek"; positionMs: number };

/** "dropped": a later request superseded the command, or it failed and so did the session. */
export type CommandResult = "accepted" | "declined" | "dropped";

/** A driver's handle on its own session. Calls have no effect once that session has ended. */
export interface SessionControls {
  getSession(): ActiveSession;
  dispatch(action: DriverAction): void;
  /** Loads the item at `index`, superseding any load in progress. Also leaves the error state. */
  loadItem(index: number, positionMs?: number): void;
  sendCommand(command: TransportCommand): Promise<CommandResult>;
  fail(errorCode: SessionErrorCode): void;
  end(reason: SessionEndReason): void;
}
