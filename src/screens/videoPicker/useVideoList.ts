import { useMemo } from "react";

import { useTvConnection } from "../../features/devices/hooks";
import { useLibrary } from "../../features/library/context";
import { useAssetIndex } from "../../features/library/hooks";
import { getSortedVideos, searchVideos } from "../../features/library/videoQuery";
import { createSupportCheck } from "../../features/library/videoSupport";
import { useStore } from "../../shared/react/useStore";

export type VideoList = ReturnType<typeof useVideoList>;

/** The videos to show. Each stage is memoised apart, so typing never repeats the sort. */
export function useVideoList(searchText: string) {
  const library = useLibrary();
  const connection = useTvConnection();
  const options = useStore(library.videoViewOptions);
  const { album, sortOrder, supportedOnly } = options;
  const { status, assets } = useAssetIndex(library.videos, album?.id);
  const isMimeTypeSupported = useMemo(() => createSupportCheck(connection), [connection]);

  // Pages arrive newest first. In any other order, each page would move the tiles already shown.
  const isOrderFinal = status !== "loading" || sortOrder === "newest";
  const sortedVideos = useMemo(
    () => (isOrderFinal ? getSortedVideos(assets, sortOrder) : []),
    [assets, sortOrder, isOrderFinal],
  );
  const matches = useMemo(() => searchVideos(sortedVideos, searchText), [sortedVideos, searchText]);
  const videos = useMemo(
    () =>
      supportedOnly ? matches.filter((video) => isMimeTypeSupported(video.mimeType)) : matches,
    [matches, supportedOnly, isMimeTypeSupported],
  );

  return {
    status,
    options,
    videos,
    /** The size of the selected album, or of the library. */
    unfilteredCount: assets.length,
    /** The search matches that Supported only removes. */
    hiddenCount: matches.length - videos.length,
    isMimeTypeSupported,
  };
}
