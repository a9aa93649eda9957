import type { ReadableStore } from "../../shared/store";
import type { MirrorQuality } from "../settings/types";

/** Why mirroring did not start, or why it ended without the user's Stop. */
export type MirrorNotice =
  "consentRefused" | "captureUnavailable" | "screenLocked" | "endedBySystem";

export interface MirrorState {
  /** True while the system's consent dialog is open. No session exists for it yet. */
  isAwaitingConsent: boolean;
  /** The quality of the latest session. */
  quality: MirrorQuality;
  notice: MirrorNotice | null;
}

/** Starts mirroring sessions. The cast engine holds and stops them. No method rejects. */
export interface MirrorController {
  state: ReadableStore<MirrorState>;
  /** Asks for consent, then replaces the active session. A refusal leaves that session alone. */
  startMirroring(quality: MirrorQuality): Promise<void>;
  /** Replaces the engine's Retry for a failed session, since each capture needs a new consent. */
  retryMirroring(): Promise<void>;
  dismissNotice(): void;
}
