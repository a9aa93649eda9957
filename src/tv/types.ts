/** Plain data that crosses the DeviceGateway. */

export const DEVICE_PROTOCOLS = ["mediaRenderer", "castReceiver", "tvRemote"] as const;
export type DeviceProtocol = (typeof DEVICE_PROTOCOLS)[number];

export const CAPABILITIES = ["video", "photo", "mirror", "remote"] as const;
export type Capability = (typeof CAPABILITIES)[number];

// prettier-ignore
export const REMOTE_KEYS = [
  "POWER", "VOL_UP", "VOL_DOWN", "MUTE", "CH_UP", "CH_DOWN",
  "UP", "DOWN", "LEFT", "RIGHT", "OK", "BACK", "HOME", "MENU", "PLAY_PAUSE",
  "NUM_0", "NUM_1", "NUM_2", "NUM_3", "NUM_4", "NUM_5", "NUM_6", "NUM_7", "NUM_8", "NUM_9",
] as const;
export type RemoteKey = (typeof REMOTE_KEYS)[number];

/** One service of a TV. A TV that speaks several protocols is several of these on one host. */
export interface DiscoveredDevice {
  /** `<protocol id>:<unique device id>`. */
  discoveryKey: string;
  name: string;
  protocol: DeviceProtocol;
  /** IPv4 address. */
  host: string;
  port: number;
  /** What the protocol needs to reach the device again. Opaque outside that protocol; no secrets. */
  controlUrls: Record<string, string>;
  capabilities: Capability[];
}

export interface LiveStreamFormat {
  container: "mpegts" | "hls";
  /** In the spelling that this device expects. */
  mimeType: string;
}

export interface MediaSupport {
  /** As the device spells them, wildcards included. Empty means unknown. */
  sinkMimeTypes: string[];
  liveFormat: LiveStreamFormat;
}

/** What an open link can do. */
export interface LinkInfo {
  media: MediaSupport | null;
  hasVolume: boolean;
  hasKeys: boolean;
}

/** "code": the viewer types what the TV shows. "prompt": the viewer accepts on the TV. */
export type PairingMethod = "code" | "prompt";

export type ConnectResult =
  { status: "connected"; info: LinkInfo } | { status: "pairing"; method: PairingMethod };

export type MediaKind = "video" | "photo" | "live";

export interface TvMedia {
  kind: MediaKind;
  url: string;
  mimeType: string;
  title: string;
  durationMs: number | null;
  sizeBytes: number | null;
  /** A hint. Protocols that cannot load at an offset start at zero, and the caller seeks. */
  startPositionMs: number;
}

export type TransportState =
  | "loading"
  | "playing"
  | "paused"
  /** Idle with no reason given: at the end, stopped on the TV, failed, or showing a photo. */
  | "stopped"
  /** The TV states that the media played to its end. */
  | "finished"
  /** The TV states that playback failed. */
  | "failed"
  /** The TV closed its player application, and nothing replaced it. */
  | "playerClosed"
  /** The TV states that another sender or application replaced ours. */
  | "takenOver";

export interface TransportStatus {
  state: TransportState;
  positionMs: number | null;
  durationMs: number | null;
  /** The URL that the TV has loaded. It can lag briefly after a load; null when not reported. */
  url: string | null;
}

export interface VolumeStatus {
  /** Integer from 0 to `maxLevel`. One step is one press of a volume key. */
  level: number;
  maxLevel: number;
  isMuted: boolean;
  /** The device states that its level cannot be set. */
  isFixed: boolean;
}

export type GatewayEvent =
  /** Repeats for as long as the device keeps answering. */
  | { type: "deviceSeen"; device: DiscoveredDevice }
  /** Emitted at pairing and whenever the TV replaces its token. Store it in secure storage only. */
  | { type: "credentialIssued"; discoveryKey: string; credential: string };
