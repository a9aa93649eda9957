import * as ExpoMediaLibrary from "expo-media-library";
import { Platform } from "react-native";

import type {
  FileLookup,
  MediaAsset,
  MediaLibrary,
  MediaPermission,
  MediaType,
} from "../../features/library/types";
import { createEmitter } from "../../shared/emitter";
import type { GetRandomBytes } from "../../shared/random";
import type { AssetReader } from "./assetReader";
import { listAlbums, listAssets } from "./mediaIndex";
import { createVideoThumbnails } from "./videoThumbnails";

function parsePermission(response: ExpoMediaLibrary.PermissionResponse): MediaPermission {
  return response.accessPrivileges === "limited" ? "limited" : response.status;
}

export function createMediaLibrary(
  assetReader: Pick<AssetReader, "findFile" | "decodeVideoFrame">,
  getRandomBytes: GetRandomBytes,
): MediaLibrary {
  const changes = createEmitter();
  let isObserving = false;

  /** Requires the permission: on iOS, observing without it shows the system prompt. */
  function startObserving() {
    if (isObserving) return;
    isObserving = true;
    ExpoMediaLibrary.addListener(() => changes.emit());
  }

  async function getPermission(type: MediaType): Promise<MediaPermission> {
    const response = await ExpoMediaLibrary.getPermissionsAsync(false, [type]);
    if (response.granted) startObserving();
    return parsePermission(response);
  }

  async function locateFile(asset: MediaAsset): Promise<FileLookup> {
    try {
      const file = await assetReader.findFile(asset, { allowDownload: false });
      return file ? { status: "available", ...file } : { status: "inCloud" };
    } catch {
      // Both systems report an asset that the app may not read as one that does not exist.
      const { granted } = await ExpoMediaLibrary.getPermissionsAsync(false, [asset.type]);
      return { status: granted ? "missing" : "permissionDenied" };
    }
  }

  return {
    ...createVideoThumbnails(assetReader, getRandomBytes),
    subscribe: changes.subscribe,
    getPermission,
    async requestPermission(type) {
      // The system shows one prompt for both types, so the second picker need not ask again.
      await ExpoMediaLibrary.requestPermissionsAsync(false, ["photo", "video"]);
      return getPermission(type);
    },
    async presentAccessPicker(type) {
      await ExpoMediaLibrary.presentPermissionsPicker([type]);
      // Android does not report a wider selection as a change of the library.
      changes.emit();
    },
    listAssets,
    async listAlbums() {
      // iOS exposes no albums under limited access.
      if (Platform.OS === "ios" && (await getPermission("photo")) === "limited") return [];
      return listAlbums();
    },
    locateFile,
    async downloadFile(asset) {
      const lookup = await locateFile(asset);
      if (lookup.status !== "inCloud") return lookup;
      const file = await assetReader.findFile(asset, { allowDownload: true });
      if (!file) throw new Error(`Download of asset ${asset.id} from iCloud failed`);
      return { status: "available", ...file };
    },
    getPhotoUri: (asset) => asset.id,
  };
}
