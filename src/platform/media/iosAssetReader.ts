import { stat } from "@dr.pogodin/react-native-fs";
import pLimit from "p-limit";

import { getPhotoKit } from "../../../modules/photo-kit";
import type { MediaAsset } from "../../features/library/types";
import type { AssetReader } from "./assetReader";
import { convertFileUriToPath } from "./files";
import { extractVideoFrame } from "./images";

const OPEN_CONCURRENCY = 8;

function getLocalIdentifier(asset: MediaAsset): string {
  return asset.id.replace("ph://", "");
}

export function createIosAssetReader(): AssetReader {
  const photoKit = getPhotoKit();
  const localIdentifiersByPath = new Map<string, string>();

  /** Null for a deleted asset too, which must not fail the rest of a queue. */
  async function reopenFile(path: string) {
    const localIdentifier = localIdentifiersByPath.get(path);
    return localIdentifier ? photoKit.openFile(localIdentifier, false).catch(() => null) : null;
  }

  return {
    async findFile(asset, { allowDownload }) {
      const file = await photoKit.openFile(getLocalIdentifier(asset), allowDownload);
      if (!file) return null;
      try {
        const path = convertFileUriToPath(file.uri);
        localIdentifiersByPath.set(path, getLocalIdentifier(asset));
        return { path, sizeBytes: (await stat(path)).size };
      } finally {
        file.release();
      }
    },

    async retainFiles(paths) {
      const files = await pLimit(OPEN_CONCURRENCY).map(paths, reopenFile);
      return { release: () => files.forEach((file) => file?.release()) };
    },

    decodePhoto: (asset, maxDimension) =>
      photoKit.loadImage(getLocalIdentifier(asset), maxDimension),

    async decodeVideoFrame(asset, maxDimension) {
      const file = await photoKit.openFile(getLocalIdentifier(asset), false);
      // A video that is only in iCloud still has a poster frame.
      if (!file) return photoKit.loadImage(getLocalIdentifier(asset), maxDimension);
      try {
        return await extractVideoFrame(file.uri, asset.durationMs);
      } finally {
        file.release();
      }
    },
  };
}
