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

/** Starts mirroring sessions. The cast engine holds a running session and stops it. */
export interface MirrorController {
  state: ReadableStore<MirrorState>;
  /**
   * Asks for consent, then replaces the active session; a refusal leaves that session alone.
   * Also serves as Retry, because each capture needs its own consent. Never rejects.
   */
  startMirroring(quality: MirrorQuality): Promise<void>;
  dismissNotice(): void;
}
