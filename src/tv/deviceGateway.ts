import type { Subscribable } from "../shared/emitter";
import type {
  ConnectResult,
  DiscoveredDevice,
  GatewayEvent,
  LinkInfo,
  RemoteKey,
  TransportStatus,
  TvMedia,
  VolumeStatus,
} from "./types";

export interface DiscoveryRequest {
  localAddress: string;
  /** Remembered devices, which are checked directly while the search runs. */
  knownDevices: DiscoveredDevice[];
}

/**
 * The app's only way to a TV. Arguments and results are plain data, and failures are TvErrors.
 * A link whose socket has closed reopens it on the next call; no call is queued or replayed.
 */
export interface DeviceGateway extends Subscribable<GatewayEvent> {
  /** Starts or restarts a scan, which emits "deviceSeen" until `stopDiscovery`. Never rejects. */
  discover(request: DiscoveryRequest): Promise<void>;
  stopDiscovery(): Promise<void>;
  /** Asks one device directly. Null when it is silent or another device answers. */
  checkDevice(device: DiscoveredDevice): Promise<DiscoveredDevice | null>;

  /**
   * Opens a link, replacing any link or pairing with the same discovery key. For a "tvRemote"
   * device, a null `credential` starts pairing: the TV shows its code or prompt.
   */
  connect(device: DiscoveredDevice, credential: string | null): Promise<ConnectResult>;
  /** Completes the pairing that `connect` started and opens the link. `code` is null for a prompt. */
  pair(discoveryKey: string, code: string | null): Promise<LinkInfo>;
  /** Closes the link, or cancels a pending `connect` or `pair`. Does not stop playback. */
  disconnect(discoveryKey: string): Promise<void>;

  sendKey(discoveryKey: string, key: RemoteKey): Promise<void>;

  /** Loads `media`. Always followed by `play`. */
  setMedia(discoveryKey: string, media: TvMedia): Promise<void>;
  play(discoveryKey: string): Promise<void>;
  pause(discoveryKey: string): Promise<void>;
  seek(discoveryKey: string, positionMs: number): Promise<void>;
  stop(discoveryKey: string): Promise<void>;
  position(discoveryKey: string): Promise<TransportStatus>;

  getVolume(discoveryKey: string): Promise<VolumeStatus>;
  setVolume(discoveryKey: string, level: number): Promise<void>;
  setMuted(discoveryKey: string, isMuted: boolean): Promise<void>;
}
