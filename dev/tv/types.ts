/** The protocol-independent part of a simulated TV. Each protocol adds a service to it. */
import type { Subscribable } from "../../src/shared/emitter";
import type { ReadableStore } from "../../src/shared/store";
import type { MediaKind, RemoteKey } from "../../src/tv/types";
import type { VirtualHost } from "../network/types";

export interface SimulatedMedia {
  kind: MediaKind;
  url: string;
  mimeType: string;
  title: string;
  /** From the sender's metadata. Used when the player cannot read a duration from the file. */
  durationMs: number | null;
}

export interface SimulatedPlayback {
  /** "ready" is loaded but not yet played. `media` is null only when "idle". */
  state: "idle" | "ready" | "playing" | "paused" | "ended" | "failed";
  media: SimulatedMedia | null;
  positionMs: number;
  durationMs: number | null;
}

/** Fetches media over HTTP and keeps time from `Date.now()`. Emits on each change of state. */
export interface SimulatedPlayer extends Subscribable<SimulatedPlayback> {
  /** Resolves once the URL has answered with a 2xx status; rejects otherwise. */
  load(media: SimulatedMedia): Promise<void>;
  play(): void;
  pause(): void;
  seek(positionMs: number): void;
  stop(): void;
  /** Simulates a decoder error. */
  fail(): void;
  getPlayback(): SimulatedPlayback;
  /** Bytes received: a whole photo in one event, or a live stream's MPEG-TS as it arrives. */
  receivedData: Subscribable<{ media: SimulatedMedia; data: Uint8Array }>;
}

export type TvDialog = { kind: "code"; code: string } | { kind: "prompt"; clientName: string };

export interface TvScreenState {
  isPoweredOn: boolean;
  volume: number;
  maxVolume: number;
  isMuted: boolean;
  channel: number;
  /** The focused tile of the home menu. */
  focus: { row: number; column: number };
  dialog: TvDialog | null;
}

export interface SimulatedTv {
  name: string;
  host: VirtualHost;
  player: SimulatedPlayer;
  screen: ReadableStore<TvScreenState>;
  /** Emits every key that a service passes to `pressKey`. */
  keys: Subscribable<RemoteKey>;
  pressKey(key: RemoteKey): void;
  setVolume(level: number): void;
  setMuted(isMuted: boolean): void;
  /** Powering off stops playback and makes the host unreachable. */
  setPower(isPoweredOn: boolean): void;
  /** Shows a pairing code, or hides it when `code` is null. */
  showPairingCode(code: string | null): void;
  /** Shows Allow and Deny; resolves with the answer, or false when `signal` aborts. */
  requestApproval(clientName: string, signal: AbortSignal): Promise<boolean>;
  answerApproval(isAllowed: boolean): void;
  /** Stops playback and closes the host, including the servers of its services. */
  close(): Promise<void>;
}
