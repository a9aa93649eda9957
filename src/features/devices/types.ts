import type { Unsubscribe } from "../../shared/emitter";
import type { ReadableStore } from "../../shared/store";
import type { Capability, DeviceProtocol, LinkInfo } from "../../tv/types";

export type LocalNetworkAccess = "granted" | "denied" | "unknown";

export interface LocalNetworkPermission {
  /** Can show the system prompt, and can take 5 s on iOS. */
  checkAccess(): Promise<LocalNetworkAccess>;
}

export const DEVICE_STATES = [
  "discovered",
  "connecting",
  "connected",
  "disconnected",
  "failed",
] as const;
type DeviceState = (typeof DEVICE_STATES)[number];

export type FailureReason =
  | "unreachable"
  | "noWifi"
  | "permissionDenied"
  | "codeRejected"
  | "approvalDenied"
  | "remoteUnreachable"
  | "credentialNotSaved";

/** A failure of something that the user asked for. Automatic attempts report none. */
export interface ConnectionFailure {
  tvName: string;
  reason: FailureReason;
}

/** One row of the Devices screen: all the Device records of one physical TV. */
export interface Tv {
  id: string;
  /** The custom name if there is one. */
  name: string;
  /** The name that the TV announces. */
  announcedName: string;
  /** The protocol that describes the kind of device best. */
  primaryProtocol: DeviceProtocol;
  host: string;
  capabilities: Capability[];
  isRemembered: boolean;
  isOnline: boolean;
  lastSeenAt: number;
  state: DeviceState;
  /** Non-null only when `state` is "failed". */
  failureReason: FailureReason | null;
}

/** An open gateway link to one service of the connected TV. */
export interface DeviceLink extends LinkInfo {
  deviceId: string;
  discoveryKey: string;
  protocol: DeviceProtocol;
  capabilities: Capability[];
}

export interface TvConnection {
  /** Stable for as long as the app runs, across reconnects and address changes. */
  tvId: string;
  /** The custom name if there is one. */
  name: string;
  host: string;
  /** The union over all services of the TV, including a remote service that is not paired yet. */
  capabilities: Capability[];
  links: DeviceLink[];
}

export type DisconnectReason = "disconnect" | "switchTv";
export type DisconnectHook = (reason: DisconnectReason) => Promise<void>;

/** The part of the devices feature that other features depend on. */
export interface TvConnector {
  /** Null when no TV is connected, which includes while Wi-Fi is down. */
  connection: ReadableStore<TvConnection | null>;
  /** Reopens the links to the most recent TV at its current address. Rejects with a TvError. */
  reconnect(): Promise<TvConnection>;
  /** Searches again at once and scans for 10 s. The links follow a TV that has moved. */
  rescan(): void;
  /** Opens the connected TV's remote link, pairing first if necessary. Failures are toasts. */
  connectRemote(): Promise<void>;
  /** Reports that a call on an open link failed with "credentialRejected" or "publicKeyChanged". */
  reportPairingLost(discoveryKey: string, error: unknown): void;
  /** `hook` is awaited before the links close on Disconnect, Forget or a switch to another TV. */
  addDisconnectHook(hook: DisconnectHook): Unsubscribe;
}
