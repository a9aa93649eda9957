import type { MediaLibrary, MediaPermission } from "../../src/features/library/types";
import { createEmitter } from "../../src/shared/emitter";
import { connectChannel } from "../rpc/channel";
import { getAssetFileUrl, getAssetPosterUrl } from "../rpc/endpoints";
import type { HostClient } from "../rpc/hostClient";

const THUMBNAIL_WIDTH = 480;
const THUMBNAIL_QUALITY = 0.6;

/** Returns a data URL, since the app keeps thumbnail URIs across launches. */
async function captureVideoFrame(videoUrl: string): Promise<string> {
  const video = document.createElement("video");
  try {
    await new Promise((resolve, reject) => {
      video.addEventListener("loadeddata", resolve);
      video.addEventListener("error", () => reject(new Error(`Cannot decode ${videoUrl}`)));
      video.preload = "auto";
      video.src = `${videoUrl}#t=1`;
    });
    if (video.videoWidth === 0) throw new Error(`${videoUrl} has no decodable video track`);
    const canvas = document.createElement("canvas");
    canvas.width = THUMBNAIL_WIDTH;
    canvas.height = (THUMBNAIL_WIDTH * video.videoHeight) / video.videoWidth;
    canvas.getContext("2d")?.drawImage(video, 0, 0, canvas.width, canvas.height);
    return canvas.toDataURL("image/jpeg", THUMBNAIL_QUALITY);
  } finally {
    // Releases the connection; a browser allows only six per origin.
    video.removeAttribute("src");
    video.load();
  }
}

export function createMediaLibraryStandIn(
  host: HostClient,
  showPermissionDialog: () => Promise<MediaPermission>,
): MediaLibrary {
  const changes = createEmitter();
  const library = connectChannel(host.socket, "mediaLibrary", changes);
  const { getPermission, presentAccessPicker, listAssets, listAlbums, locateFile, downloadFile } =
    library;

  return {
    subscribe: changes.subscribe,
    getPermission,
    presentAccessPicker,
    listAssets,
    listAlbums,
    locateFile,
    downloadFile,
    getPhotoUri: (asset) => location.origin + getAssetFileUrl(asset.id),

    async requestPermission(type) {
      await host.controls.reportCall("mediaLibrary.requestPermission", [type]);
      if ((await getPermission(type)) === "undetermined") {
        await host.controls.setSwitches({ mediaPermission: await showPermissionDialog() });
      }
      return getPermission(type);
    },

    async createVideoThumbnail(asset) {
      void host.controls.reportCall("mediaLibrary.createVideoThumbnail", [asset]);
      return (await library.hasPoster(asset))
        ? location.origin + getAssetPosterUrl(asset.id)
        : captureVideoFrame(getAssetFileUrl(asset.id));
    },

    deleteVideoThumbnail: (uri) =>
      host.controls.reportCall("mediaLibrary.deleteVideoThumbnail", [uri]),
  };
}
