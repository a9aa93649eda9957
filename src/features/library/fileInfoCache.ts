import { z } from "zod";

import type { Database } from "../../shared/storage/types";
import { getVideoMimeType } from "./mediaFormat";
import { createOnDemandCache, type OnDemandCache } from "./onDemandCache";
import type { FileLookup, MediaAsset, MediaLibrary } from "./types";

export const MAX_CACHED_MEDIA_ITEMS = 100;
const LOOKUP_CONCURRENCY = 4;

/** Whether an item is supported depends on the connected TV, so it is derived and not stored. */
const mediaItemSchema = z.object({
  id: z.string(),
  uri: z.string(),
  type: z.enum(["video", "photo"]),
  mimeType: z.string(),
  width: z.number().nullable(),
  height: z.number().nullable(),
  durationMs: z.number().nullable(),
  sizeBytes: z.number(),
});

/** "unknown" means that the lookup failed. */
export type FileInfo = FileLookup | { status: "unknown" };

/** Size and availability of video files, backed by the MediaItem records in `database`. */
export function createFileInfoCache(
  mediaLibrary: MediaLibrary,
  database: Database,
): OnDemandCache<FileInfo> {
  const mediaItems = database.openCollection("mediaItems", mediaItemSchema);

  function updateMediaItem(asset: MediaAsset, lookup: FileLookup) {
    const { id, type, width, height, durationMs } = asset;
    if (lookup.status !== "available") return mediaItems.remove(id);
    const { path: uri, sizeBytes } = lookup;
    const storedItem = mediaItems.get(id);
    if (storedItem?.uri === uri && storedItem.sizeBytes === sizeBytes) return;
    const mimeType = getVideoMimeType(asset.fileName);
    mediaItems.put(id, { id, uri, type, mimeType, width, height, durationMs, sizeBytes });
  }

  async function loadFileInfo(asset: MediaAsset): Promise<FileInfo> {
    try {
      const lookup = await mediaLibrary.locateFile(asset);
      updateMediaItem(asset, lookup);
      return lookup;
    } catch {
      return { status: "unknown" };
    }
  }

  const cache = createOnDemandCache<FileInfo>({
    capacity: MAX_CACHED_MEDIA_ITEMS,
    concurrency: LOOKUP_CONCURRENCY,
    initialValues: mediaItems
      .getAll()
      .map(({ id, uri, sizeBytes }) => [id, { status: "available", path: uri, sizeBytes }]),
    loadValue: loadFileInfo,
    onEvict: mediaItems.remove,
  });
  // A stored size shows at once, but the file may have changed since the last launch.
  cache.invalidate(() => true);
  return cache;
}
