import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useCallback, useContext, useSyncExternalStore } from "react";

import { useStore } from "../../shared/react/useStore";
import type { MediaCatalog } from "./catalog";
import { OnScreenContext, useLibrary } from "./context";
import type { OnDemandCache } from "./onDemandCache";
import { allowsReading } from "./permission";
import type { MediaAsset, MediaPermission, MediaType } from "./types";

/** Never prompts. Null until the first check has finished. */
export function useMediaPermission(type: MediaType): MediaPermission | null {
  return useStore(useLibrary().permissions, (permissions) => permissions[type]);
}

export function useCanReadMedia(type: MediaType): boolean {
  return allowsReading(useMediaPermission(type));
}

/** Reads the library, which on iOS prompts for access. Call it only once access is given. */
export function useAssetIndex<Asset extends MediaAsset>(
  catalog: MediaCatalog<Asset>,
  albumId?: string,
) {
  return useStore(catalog.getIndex(albumId));
}

/** Runs `read` again after each change of the library, and keeps the last result meanwhile. */
function useLibraryQuery<Result>(
  queryKey: string[],
  read: (signal: AbortSignal) => Promise<Result>,
) {
  const revision = useStore(useLibrary().revision);
  return useQuery({
    queryKey: [...queryKey, revision],
    queryFn: ({ signal }) => read(signal),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    networkMode: "always",
    retry: false,
  });
}

export function useAlbums(catalog: MediaCatalog) {
  return useLibraryQuery(["albums", catalog.type], catalog.listAlbums);
}

export function useAlbumAssetCount(catalog: MediaCatalog, albumId: string) {
  return useLibraryQuery(["albumAssetCount", catalog.type, albumId], (signal) =>
    catalog.countAlbumAssets(albumId, signal),
  );
}

function useCachedValue<Value>(cache: OnDemandCache<Value>, asset: MediaAsset) {
  const isOnScreen = useContext(OnScreenContext);
  const subscribe = useCallback(
    (listener: () => void) => (isOnScreen ? cache.subscribe(asset, listener) : () => {}),
    [cache, asset, isOnScreen],
  );
  return useSyncExternalStore(subscribe, () => cache.getValue(asset.id));
}

/** Undefined while loading; null when the video cannot be read. */
export function useThumbnailUri(video: MediaAsset) {
  return useCachedValue(useLibrary().thumbnails, video);
}

/** Undefined while loading. */
export function useFileInfo(video: MediaAsset) {
  return useCachedValue(useLibrary().fileInfo, video);
}
