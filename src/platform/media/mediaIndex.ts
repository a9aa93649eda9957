import { Album, AssetField, MediaType, Query } from "expo-media-library";
import { Platform } from "react-native";

import type { AssetQuery, MediaAlbum, MediaAsset } from "../../features/library/types";

export async function listAssets({
  type,
  albumId,
  offset,
  limit,
}: AssetQuery): Promise<MediaAsset[]> {
  // Android has no creation time for most downloaded or received files, which would sort last.
  const dateField =
    Platform.OS === "android" ? AssetField.MODIFICATION_TIME : AssetField.CREATION_TIME;
  const query = new Query()
    .eq(AssetField.MEDIA_TYPE, type === "video" ? MediaType.VIDEO : MediaType.IMAGE)
    .orderBy({ key: dateField, ascending: false })
    .offset(offset)
    .limit(limit);
  if (albumId !== undefined) query.album(new Album(albumId));

  const rows = await query.exeForMetadata();
  return rows.map((row) => ({
    id: row.id,
    type,
    fileName: row.filename ?? "",
    // The index reports an unknown dimension as either 0 or null.
    width: row.width || null,
    height: row.height || null,
    durationMs: row.duration ?? null,
    createdAt: row[dateField] ?? null,
  }));
}

export async function listAlbums(): Promise<MediaAlbum[]> {
  const albums = await Album.getAll();
  // On Android, getTitle rejects for the storage root, which has no name.
  const results = await Promise.allSettled(
    albums.map(async (album) => ({ id: album.id, name: await album.getTitle() })),
  );
  return results.flatMap((result) => (result.status === "fulfilled" ? [result.value] : []));
}
