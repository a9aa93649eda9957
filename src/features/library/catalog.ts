import pLimit from "p-limit";

import { createAssetIndex, type AssetIndex } from "./assetIndex";
import { readAssetPages } from "./assetPages";
import type { MediaAlbum, MediaAsset, MediaLibrary, MediaType } from "./types";

const ALBUM_CONCURRENCY = 3;

interface AlbumWithCover {
  album: MediaAlbum;
  /** The newest asset. */
  cover: MediaAsset;
}

/** The assets and albums of one media type. */
export interface MediaCatalog<Asset extends MediaAsset = MediaAsset> {
  type: MediaType;
  /** Without `albumId`, the index of the whole library. */
  getIndex(albumId?: string): AssetIndex<Asset>;
  /** The albums that hold assets of this type, ordered by their newest asset. */
  listAlbums(): Promise<AlbumWithCover[]>;
  countAlbumAssets(albumId: string, signal: AbortSignal): Promise<number>;
  invalidate(): Promise<void>;
}

/** `prepareAsset` runs once per asset, as its page arrives. */
export function createCatalog<Asset extends MediaAsset>(
  mediaLibrary: MediaLibrary,
  type: MediaType,
  prepareAsset: (asset: MediaAsset) => Asset,
): MediaCatalog<Asset> {
  const indexesByAlbumId = new Map<string | undefined, AssetIndex<Asset>>();
  const limitAlbumReads = pLimit(ALBUM_CONCURRENCY);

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

  async function listAlbums() {
    const albums = await mediaLibrary.listAlbums();
    const coveredAlbums = await limitAlbumReads.map(albums, async (album) => {
      const [cover] = await mediaLibrary.listAssets({
        type,
        albumId: album.id,
        offset: 0,
        limit: 1,
      });
      return cover && { album, cover };
    });
    return coveredAlbums
      .filter((entry) => entry !== undefined)
      .sort((first, second) => (second.cover.createdAt ?? 0) - (first.cover.createdAt ?? 0));
  }

  /** The media index has no count query, so the album is read without keeping its assets. */
  async function countAlbumAssets(albumId: string, signal: AbortSignal) {
    let assetCount = 0;
    await readAssetPages(
      (range) => limitAlbumReads(() => mediaLibrary.listAssets({ type, albumId, ...range })),
      signal,
      (assets) => {
        assetCount += assets.length;
      },
    );
    return assetCount;
  }

  return {
    type,
    getIndex,
    listAlbums,
    countAlbumAssets,
    async invalidate() {
      await Promise.all([...indexesByAlbumId.values()].map((index) => index.invalidate()));
    },
  };
}
