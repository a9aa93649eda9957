import { stat } from "node:fs/promises";

import type { FileLookup, MediaAsset } from "../../src/features/library/types";
import { scanMediaFile } from "../media/scanMedia";

/** The part of MediaLibrary that casting needs, over files that are added by path. */
export function createFileLibrary() {
  const pathsByAssetId = new Map<string, string>();

  async function addFile(filePath: string): Promise<MediaAsset> {
    const file = await scanMediaFile(filePath);
    if (!file) throw new Error(`"${filePath}" is neither a video nor a photo`);
    pathsByAssetId.set(file.asset.id, file.filePath);
    return file.asset;
  }

  async function locateFile(asset: MediaAsset): Promise<FileLookup> {
    const path = pathsByAssetId.get(asset.id);
    const stats = path && (await stat(path).catch(() => null));
    return stats ? { status: "available", path, sizeBytes: stats.size } : { status: "missing" };
  }

  return { addFile, locateFile, downloadFile: locateFile };
}
