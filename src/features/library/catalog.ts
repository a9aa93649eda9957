import pLimit from "p-limit";

import { createAssetIndex, type AssetIndex } from "./assetIndex";
import { readAssetPages } from "./assetPages";
import type { MediaAlbum, MediaAsset, MediaLibrary, MediaType } from "./types";

const ALBUM_CONCURRENCY = 3;

export interface AlbumSummary extends MediaAlbum {
  assetCount: number;
  /** The newest asset. */
  cover: MediaAsset;
}

/** The assets and albums of one media type. */
export interface MediaCatalog<Asset extends MediaAsset = MediaAsset> {
  type: MediaType;
  /** Without `albumId`, the index of the whole library. */
  getIndex(albumId?: string): AssetIndex<Asset>;
  /** The albums that hold assets of this type, largest first. */
  listAlbumSummaries(signal: AbortSignal): Promise<AlbumSummary[]>;
  invalidate(): Promise<void>;
}

/** `prepareAsset` runs once per asset, as its page arrives. */
export function createCatalog<Asset extends MediaAsset>(
  mediaLibrary: MediaLibrary,
  type: MediaType,
  prepareAsset: (asset: MediaAsset) => Asset,
): MediaCatalog<Asset> {
  const indexesByAlbumId = new Map<string | undefined, AssetIndex<Asset>>();

  function getIndex(albumId?: string) {
    let index = indexesByAlbumId.get(albumId);
    if (!index) {
      index = createAssetIndex(async (range) => {
        const assets = await mediaLibrary.listAssets({ type, albumId, ...range });
        return assets.map(prepareAsset);
      });
      indexesByAlbumId.set(albumId, index);
    }
    return index;
  }

  /** The media index has no count query, so the album is read without keeping its assets. */
  async function summarizeAlbum(album: MediaAlbum, signal: AbortSignal) {
    let assetCount = 0;
    let cover: MediaAsset | undefined;
    await readAssetPages(
      (range) => mediaLibrary.listAssets({ type, albumId: album.id, ...range }),
      signal,
      (assets) => {
        cover ??= assets[0];
        assetCount += assets.length;
      },
    );
    return cover && { ...album, assetCount, cover };
  }

  return {
    type,
    getIndex,
    async listAlbumSummaries(signal) {
      const albums = await mediaLibrary.listAlbums();
      const limit = pLimit(ALBUM_CONCURRENCY);
      const summaries = await limit.map(albums, (album) => summarizeAlbum(album, signal));
      return summaries
        .filter((summary) => summary !== undefined)
        .sort((first, second) => second.assetCount - first.assetCount);
    },
    async invalidate() {
      await Promise.all([...indexesByAlbumId.values()].map((index) => index.invalidate()));
    },
  };
}
