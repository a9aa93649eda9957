/** What crosses between the host process and its clients: the browser page and the tests. */
import type { FileServer } from "../../src/features/casting/services";
import type { LocalNetworkAccess } from "../../src/features/devices/types";
import type { MediaAsset, MediaLibrary, MediaPermission } from "../../src/features/library/types";
import type { PhotoConverter } from "../../src/features/photos/services";
import type { AppInfo } from "../../src/shared/system";
import type { DeviceGateway } from "../../src/tv/deviceGateway";
import type { LiveStreamEvent, LiveStreamServer } from "../../src/tv/live/types";
import type { GatewayEvent, RemoteKey } from "../../src/tv/types";
import type { LibraryEditor } from "../media/types";
import type { TvConfig } from "../tv/tvConfigs";
import type { SimulatedPlayback, TvScreenState } from "../tv/types";

export interface Switches {
  os: AppInfo["os"];
  isWifiOn: boolean;
  networkName: string | null;
  isForeground: boolean;
  localNetworkAccess: LocalNetworkAccess;
  mediaPermission: MediaPermission;
  /** The sample or `--media` files, or a count of generated videos and of generated photos. */
  library: "files" | number;
}

export interface TvState extends TvScreenState {
  name: string;
  playback: SimulatedPlayback;
  /** While true, whatever the TV plays fails. */
  hasError: boolean;
}

export interface SimulationState {
  switches: Switches;
  tvs: TvState[];
  /** The TV that the app connected to last. */
  activeTvName: string | null;
  isLan: boolean;
  phoneAddress: string;
  /** The time at which playback positions were read, in milliseconds since the Unix epoch. */
  capturedAt: number;
}

export interface TvControls {
  addTv(config: TvConfig): Promise<void>;
  setTvPower(tvName: string, isPoweredOn: boolean): void;
  /** Cuts or restores the TV's network while it plays on. */
  setTvReachable(tvName: string, isReachable: boolean): void;
  setTvError(tvName: string, hasError: boolean): void;
  answerTvPrompt(tvName: string, isAllowed: boolean): void;
  /** This and the next two act as the TV's own remote would. */
  pressTvKey(tvName: string, key: RemoteKey): void;
  seekTv(tvName: string, positionMs: number): void;
  stopTv(tvName: string): void;
}

export interface SimulationControls extends TvControls, LibraryEditor {
  getState(): SimulationState;
  setSwitches(changes: Partial<Switches>): void;
  /** Makes a service method that runs in the host, such as "mediaLibrary.listAssets", reject. */
  setCallFailing(methodName: string, isFailing: boolean): void;
  /** Reports a call on a stand-in that runs in the browser. */
  reportCall(methodName: string, args: unknown[]): void;
}

export type SimulationEvent =
  | { type: "stateChanged"; state: SimulationState }
  | { type: "keyReceived"; tvName: string; key: RemoteKey }
  | { type: "liveDataReceived"; tvName: string; data: Uint8Array }
  | { type: "serviceCalled"; methodName: string; args: unknown[] };

/** The part of MediaLibrary that needs the file system. The rest runs in the browser. */
export interface HostMediaLibrary extends Pick<
  MediaLibrary,
  | "getPermission"
  | "presentAccessPicker"
  | "listAssets"
  | "listAlbums"
  | "locateFile"
  | "downloadFile"
> {
  /** False when the browser has to decode a frame itself. Rejects if the video cannot be read. */
  hasPoster(asset: MediaAsset): Promise<boolean>;
}

interface Channel<HostFunctions, Event = never> {
  host: Omit<HostFunctions, "subscribe">;
  client: [Event] extends [never] ? object : { emit(event: Event): void };
}

export interface RpcChannels {
  simulation: Channel<SimulationControls, SimulationEvent>;
  gateway: Channel<DeviceGateway, GatewayEvent>;
  mediaLibrary: Channel<HostMediaLibrary, void>;
  liveStreamServer: Channel<LiveStreamServer, LiveStreamEvent>;
  fileServer: Channel<FileServer>;
  photoConverter: Channel<PhotoConverter>;
}
