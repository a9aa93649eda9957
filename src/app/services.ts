import type { AdSlot } from "../features/ads/types";
import type { BackgroundTask, FileServer } from "../features/casting/services";
import type { LocalNetworkPermission } from "../features/devices/types";
import type { MediaLibrary } from "../features/library/types";
import type { MirrorServices } from "../features/mirror/services";
import type { PhotoConverter } from "../features/photos/services";
import type { Haptics } from "../features/remote/services";
import type { Settings } from "../features/settings/types";
import type { GetRandomBytes } from "../shared/random";
import type { SystemServices } from "../shared/react/systemContext";
import type { KeyValueStorage, SecretStorage } from "../shared/storage/types";
import type { DeviceGateway } from "../tv/deviceGateway";

/** Everything that an entry point injects into the app. */
export interface Services extends SystemServices {
  gateway: DeviceGateway;
  storage: KeyValueStorage;
  secrets: SecretStorage;
  localNetworkPermission: LocalNetworkPermission;
  mediaLibrary: MediaLibrary;
  fileServer: FileServer;
  photoConverter: PhotoConverter;
  backgroundTask: BackgroundTask;
  haptics: Haptics;
  getRandomBytes: GetRandomBytes;
  /** Applies the theme to what the system draws, such as the keyboard and the navigation bar. */
  setSystemTheme(theme: Settings["theme"]): void;
  /** Absent where the system does not let an app capture the screen. */
  mirror?: MirrorServices;
  /** Absent when the build has no ad vendor. */
  adSlot?: AdSlot;
}
