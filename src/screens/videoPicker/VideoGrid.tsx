import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";

import { MediaGrid } from "../../components/library/MediaGrid";
import { useToaster } from "../../components/Toast";
import { useCasting } from "../../features/casting/context";
import { usePlayingVideoId } from "../../features/casting/hooks";
import { MAX_QUEUE_LENGTH } from "../../features/casting/types";
import { useLibrary } from "../../features/library/context";
import { getMediaTitle } from "../../features/library/mediaFormat";
import { getSelectionNumber } from "../../features/library/selection";
import type { IndexedVideo } from "../../features/library/videoQuery";
import { EmptyListMessage, ListSummary } from "./ListMessages";
import { getVideoGridMetrics } from "./tileMetrics";
import { useCastVideos } from "./useCastVideos";
import type { SelectMode } from "./useSelectMode";
import { useVideoList } from "./useVideoList";
import { VideoDetailsSheet } from "./VideoDetailsSheet";
import { VideoTile } from "./VideoTile";
import { VideoTileSkeleton } from "./VideoTileContent";

interface VideoGridProps {
  searchText: string;
  selectMode: SelectMode;
  onClearSearch(): void;
}

export function VideoGrid({ searchText, selectMode, onClearSearch }: VideoGridProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { fileInfo, revalidateVideoFiles } = useLibrary();
  const casting = useCasting();
  const { showToast } = useToaster();
  const castVideos = useCastVideos();
  const playingVideoId = usePlayingVideoId();
  const [detailsVideo, setDetailsVideo] = useState<IndexedVideo | null>(null);
  const list = useVideoList(searchText);
  const { videos, options, isMimeTypeSupported } = list;
  const isLoading = list.status === "loading";
  const { isActive: isSelecting, selectedVideos, toggleVideo } = selectMode;

  // A cast can download a video from iCloud or find it deleted, with no library event.
  useFocusEffect(revalidateVideoFiles);

  const playVideo = useCallback(
    (video: IndexedVideo, { fromStart }: { fromStart: boolean }) => {
      if (video.id === playingVideoId && !fromStart) return navigation.navigate("NowPlaying");
      const index = videos.findIndex(({ id }) => id === video.id);
      // The video can leave the list while its details sheet is open.
      const queue = index === -1 ? { videos: [video], index: 0 } : { videos, index };
      castVideos({ ...queue, isHandPicked: false, fromStart });
    },
    [castVideos, navigation, playingVideoId, videos],
  );

  /** A video that is likely to fail shows why first, so that it does not interrupt a film. */
  const openVideo = useCallback(
    (video: IndexedVideo) => {
      const isMissing = fileInfo.getValue(video.id)?.status === "missing";
      const mayFail = isMissing || !isMimeTypeSupported(video.mimeType);
      if (mayFail && video.id !== playingVideoId) setDetailsVideo(video);
      else playVideo(video, { fromStart: false });
    },
    [fileInfo, isMimeTypeSupported, playingVideoId, playVideo],
  );

  function addToQueue(video: IndexedVideo) {
    const result = casting.videos.addToQueue(video);
    if (result === "noSession") return toggleVideo(video);
    const title = getMediaTitle(video.fileName);
    showToast(t(`library.picker.${result}`, { title, limit: MAX_QUEUE_LENGTH }));
  }

  const renderTile = useCallback(
    (video: IndexedVideo) => (
      <VideoTile
        video={video}
        isSupported={isMimeTypeSupported(video.mimeType)}
        selectionNumber={isSelecting ? getSelectionNumber(selectedVideos, video.id) : undefined}
        onPress={isSelecting ? toggleVideo : openVideo}
        onLongPress={toggleVideo}
        onShowDetails={setDetailsVideo}
      />
    ),
    [isMimeTypeSupported, isSelecting, openVideo, selectedVideos, toggleVideo],
  );

  return (
    <>
      <MediaGrid
        assets={videos}
        isLoading={isLoading}
        hasMonthHeadings={options.sortOrder === "newest" || options.sortOrder === "oldest"}
        scrollResetKey={JSON.stringify([options, searchText])}
        getMetrics={getVideoGridMetrics}
        renderTile={renderTile}
        skeletonTile={<VideoTileSkeleton />}
        header={
          <ListSummary
            isSelecting={isSelecting}
            isLoading={isLoading}
            shownCount={videos.length}
            hiddenCount={options.supportedOnly ? list.hiddenCount : null}
          />
        }
        emptyMessage={<EmptyListMessage list={list} onClearSearch={onClearSearch} />}
      />
      {detailsVideo && (
        <VideoDetailsSheet
          video={detailsVideo}
          isSupported={isMimeTypeSupported(detailsVideo.mimeType)}
          onPlay={(playOptions) => playVideo(detailsVideo, playOptions)}
          onAddToQueue={() => addToQueue(detailsVideo)}
          onClose={() => setDetailsVideo(null)}
        />
      )}
    </>
  );
}
