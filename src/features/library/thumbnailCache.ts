import { z } from "zod";

import { ignoreError, withTimeout } from "../../shared/async";
import type { Database } from "../../shared/storage/types";
import { createOnDemandCache, type OnDemandCache } from "./onDemandCache";
import type { MediaAsset, MediaLibrary } from "./types";

export const MAX_CACHED_THUMBNAILS = 150;
/** Each call holds a hardware video decoder, and phones have few of those. */
const THUMBNAIL_CONCURRENCY = 3;
const THUMBNAIL_TIMEOUT_MS = 15_000;

const thumbnailSchema = z.object({ assetId: z.string(), uri: z.string() });

/**
 * Image URIs of video thumbnails; null for a video that cannot be read. Each file is recorded in
 * `database`, so the next launch reuses it and counts it towards the capacity.
 */
export function createThumbnailCache(
  mediaLibrary: MediaLibrary,
  database: Database,
): OnDemandCache<string | null> {
  const records = database.openCollection("thumbnails", thumbnailSchema);
  const deleteFile = (uri: string) => mediaLibrary.deleteVideoThumbnail(uri).catch(ignoreError);

  function removeThumbnail(assetId: string) {
    const record = records.get(assetId);
    if (record) void deleteFile(record.uri);
    records.remove(assetId);
  }

  async function createThumbnail(asset: MediaAsset) {
    removeThumbnail(asset.id);
    const creation = mediaLibrary.createVideoThumbnail(asset);
    try {
      const createError = () => new Error(`Thumbnail of asset ${asset.id} timed out`);
      const uri = await withTimeout(creation, THUMBNAIL_TIMEOUT_MS, createError);
      records.put(asset.id, { assetId: asset.id, uri });
      return uri;
    } catch {
      // A call that timed out can still write its file.
      creation.then(deleteFile, ignoreError);
      return null;
    }
  }

  return createOnDemandCache<string | null>({
    capacity: MAX_CACHED_THUMBNAILS,
    concurrency: THUMBNAIL_CONCURRENCY,
    initialValues: records.getAll().map(({ assetId, uri }) => [assetId, uri]),
    loadValue: createThumbnail,
    onEvict: removeThumbnail,
  });
}
