/** The contract that each protocol implements. */
import type { DnsSdService, TvIo } from "./network";
import type {
  DiscoveredDevice,
  MediaSupport,
  PairingMethod,
  RemoteKey,
  TransportStatus,
  TvMedia,
  VolumeStatus,
} from "./types";

export interface SsdpResponse {
  /** The address that sent the datagram. */
  host: string;
  /** The description URL. The scanner has verified that it points to `host`. */
  location: string;
}

export interface SsdpDiscovery {
  kind: "ssdp";
  searchTarget: string;
  /** Null, or a rejection, skips the responder. `signal` aborts when the scan stops. */
  describeDevice(
    response: SsdpResponse,
    io: TvIo,
    signal?: AbortSignal,
  ): Promise<DiscoveredDevice | null>;
  /** Describes whichever device now answers at the stored address of `device`. */
  describeKnownDevice(
    device: DiscoveredDevice,
    io: TvIo,
    signal?: AbortSignal,
  ): Promise<DiscoveredDevice | null>;
}

/** A known DNS-SD device is checked with a short browse, which needs no protocol code. */
export interface DnsSdDiscovery {
  kind: "dnsSd";
  serviceType: string;
  /** Null skips the service. */
  describeDevice(service: DnsSdService): DiscoveredDevice | null;
}

export interface MediaControl {
  support: MediaSupport;
  load(media: TvMedia): Promise<void>;
  play(): Promise<void>;
  pause(): Promise<void>;
  seek(positionMs: number): Promise<void>;
  stop(): Promise<void>;
  /** Also reports media that was loaded through an earlier link, so a session can rejoin it. */
  getStatus(): Promise<TransportStatus>;
}

export interface VolumeControl {
  getVolume(): Promise<VolumeStatus>;
  setVolume(level: number): Promise<void>;
  setMuted(isMuted: boolean): Promise<void>;
}

export interface KeyControl {
  sendKey(key: RemoteKey): Promise<void>;
}

export interface TvLink {
  media?: MediaControl;
  volume?: VolumeControl;
  keys?: KeyControl;
}

export interface PendingPairing {
  method: PairingMethod;
  /** May be called again after it rejects with "codeRejected". */
  completePairing(code: string | null): Promise<TvLink>;
}

export type ProtocolConnectResult =
  { status: "connected"; link: TvLink } | { status: "pairing"; pairing: PendingPairing };

export interface LinkContext extends TvIo {
  credential: string | null;
  onCredentialIssued(credential: string): void;
  /** Aborts on disconnect. The protocol then releases every socket and timer of this link. */
  signal: AbortSignal;
}

export interface TvProtocol {
  /** The prefix of this protocol's discovery keys. */
  id: string;
  discovery: SsdpDiscovery | DnsSdDiscovery;
  /** The gateway reports any error other than a TvError as "unreachable". */
  connect(device: DiscoveredDevice, context: LinkContext): Promise<ProtocolConnectResult>;
}
