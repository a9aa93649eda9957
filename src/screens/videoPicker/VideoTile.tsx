import type { TFunction } from "i18next";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "../../components/AppText";
import { Icon, type IconName } from "../../components/Icon";
import { SkeletonLines } from "../../components/library/Skeleton";
import { ThumbnailButton } from "../../components/library/ThumbnailButton";
import { getWatchedPercent } from "../../components/library/WatchedLine";
import { Tappable } from "../../components/Tappable";
import { createThemedStyles, radius, type ColorName } from "../../components/theme";
import { usePlayingVideoId, useResumePoint } from "../../features/casting/hooks";
import type { FileInfo } from "../../features/library/fileInfoCache";
import { useFileInfo } from "../../features/library/hooks";
import { getMediaTitle, getVideoFormatName } from "../../features/library/mediaFormat";
import type { IndexedVideo } from "../../features/library/videoQuery";
import { formatByteSize, formatClockTime } from "../../i18n/formatters";
import { CAPTION_MARGIN, MAX_CAPTION_FONT_SCALE, THUMBNAIL_ASPECT_RATIO } from "./tileMetrics";
import { VideoPreview } from "./VideoPreview";

interface TileNotice {
  icon: IconName;
  color: ColorName;
  text: string;
}

/** The notice that replaces the format in the caption, if one applies. */
function getTileNotice(
  t: TFunction,
  fileInfo: FileInfo | undefined,
  isSupported: boolean,
): TileNotice | null {
  if (fileInfo?.status === "missing") {
    return { icon: "alert-circle-outline", color: "danger", text: t("library.tile.missing") };
  }
  if (!isSupported) {
    return { icon: "warning-outline", color: "warning", text: t("library.tile.unsupported") };
  }
  if (fileInfo?.status === "inCloud") {
    return { icon: "cloud-download-outline", color: "mutedText", text: t("library.tile.inCloud") };
  }
  return null;
}

function NoticeText({ icon, color, text }: TileNotice) {
  return (
    <AppText variant="detail" color={color}>
      <Icon name={icon} size={13} color={color} /> {text}
    </AppText>
  );
}

interface VideoTileProps {
  video: IndexedVideo;
  isSupported: boolean;
  /** Null for an unselected video; undefined outside select mode. */
  selectionNumber: number | null | undefined;
  onPress(video: IndexedVideo): void;
  onLongPress(video: IndexedVideo): void;
  onShowDetails(video: IndexedVideo): void;
}

export const VideoTile = memo(function VideoTile({
  video,
  isSupported,
  selectionNumber,
  onPress,
  onLongPress,
  onShowDetails,
}: VideoTileProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const fileInfo = useFileInfo(video);
  const resumePoint = useResumePoint(video.id);
  const isPlaying = usePlayingVideoId() === video.id;
  const isSelecting = selectionNumber !== undefined;

  const title = getMediaTitle(video.fileName);
  const format = getVideoFormatName(video.fileName);
  const size = fileInfo?.status === "available" ? formatByteSize(fileInfo.sizeBytes) : null;
  const notice = getTileNotice(t, fileInfo, isSupported);
  const percent = resumePoint && !isPlaying ? getWatchedPercent(resumePoint) : 0;
  const labelParts = [
    title,
    video.durationMs && formatClockTime(video.durationMs),
    size,
    format,
    notice?.text,
    isPlaying && t("library.tile.playing"),
    percent > 0 && t("library.tile.watched", { percent }),
    selectionNumber && t("library.selectionNumber", { number: selectionNumber }),
  ];

  return (
    <>
      <Tappable
        testID="video-tile"
        role={isSelecting ? "checkbox" : "button"}
        aria-checked={isSelecting ? selectionNumber !== null : undefined}
        aria-label={labelParts.filter(Boolean).join(", ")}
        onPress={() => onPress(video)}
        onLongPress={() => onLongPress(video)}
      >
        <VideoPreview
          video={video}
          isPlaying={isPlaying}
          resumePoint={resumePoint}
          selectionNumber={selectionNumber}
          style={styles.preview}
        />
        <AppText
          variant="label"
          color={isPlaying ? "accent" : "text"}
          numberOfLines={1}
          // Camera file names differ only at the end.
          ellipsizeMode="middle"
          maxFontSizeMultiplier={MAX_CAPTION_FONT_SCALE}
        >
          {title}
        </AppText>
        <AppText
          variant="detail"
          color="mutedText"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_CAPTION_FONT_SCALE}
        >
          {size && `${size} · `}
          {notice ? <NoticeText {...notice} /> : format}
        </AppText>
      </Tappable>
      {!isSelecting && (
        <ThumbnailButton
          icon="ellipsis-horizontal"
          label={t("library.tile.details", { title })}
          onPress={() => onShowDetails(video)}
        />
      )}
    </>
  );
});

export function VideoTileSkeleton() {
  const styles = useStyles();
  return (
    <>
      <View style={[styles.preview, styles.skeletonPreview]} />
      <SkeletonLines />
    </>
  );
}

const useStyles = createThemedStyles((palette) => ({
  preview: { aspectRatio: THUMBNAIL_ASPECT_RATIO, marginBottom: CAPTION_MARGIN },
  skeletonPreview: { marginBottom: 10, borderRadius: radius.lg, backgroundColor: palette.muted },
}));
