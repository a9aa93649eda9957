import { CachesDirectoryPath, mkdir, readDir } from "@dr.pogodin/react-native-fs";

import type { MediaLibrary } from "../../features/library/types";
import { ignoreError } from "../../shared/async";
import { createPathToken, type GetRandomBytes } from "../../shared/random";
import type { AssetReader } from "./assetReader";
import { convertFileUriToPath, deleteCachedPath } from "./files";
import { writeJpeg } from "./images";

const THUMBNAIL_DIRECTORY = `${CachesDirectoryPath}/video-thumbnails`;
/** Large enough for the artwork on Now Playing. */
const MAX_DIMENSION = 720;
const JPEG_QUALITY = 0.75;
/** The library reuses thumbnails across launches; the age limit removes those a crash orphaned. */
export const MAX_THUMBNAIL_AGE_MS = 7 * 24 * 60 * 60 * 1000;

type VideoThumbnails = Pick<MediaLibrary, "createVideoThumbnail" | "deleteVideoThumbnail">;

async function deleteStaleThumbnails() {
  for (const { path, mtime } of await readDir(THUMBNAIL_DIRECTORY)) {
    const ageMs = Date.now() - (mtime?.getTime() ?? 0);
    if (ageMs > MAX_THUMBNAIL_AGE_MS) await deleteCachedPath(path);
  }
}

export function createVideoThumbnails(
  assetReader: Pick<AssetReader, "decodeVideoFrame">,
  getRandomBytes: GetRandomBytes,
): VideoThumbnails {
  // The directory does not exist before the first thumbnail.
  deleteStaleThumbnails().catch(ignoreError);

  return {
    async createVideoThumbnail(asset) {
      await mkdir(THUMBNAIL_DIRECTORY);
      const outputPath = `${THUMBNAIL_DIRECTORY}/${createPathToken(getRandomBytes)}.jpg`;
      await writeJpeg(await assetReader.decodeVideoFrame(asset, MAX_DIMENSION), {
        outputPath,
        maxWidth: MAX_DIMENSION,
        maxHeight: MAX_DIMENSION,
        quality: JPEG_QUALITY,
      });
      return `file://${encodeURI(outputPath)}`;
    },
    deleteVideoThumbnail: (uri) => deleteCachedPath(convertFileUriToPath(uri)),
  };
}
