import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View, type StyleProp, type ViewStyle } from "react-native";

import { AppText, COMPACT_FONT_SCALE } from "../../components/AppText";
import { Icon } from "../../components/Icon";
import { MediaThumbnail } from "../../components/library/MediaThumbnail";
import { SelectionMark } from "../../components/library/SelectionMark";
import { WatchedLine } from "../../components/library/WatchedLine";
import { createThemedStyles, radius, space } from "../../components/theme";
import type { ResumePoint } from "../../features/casting/types";
import type { MediaAsset } from "../../features/library/types";
import { formatClockTime } from "../../i18n/formatters";

interface VideoPreviewProps {
  video: MediaAsset;
  isPlaying: boolean;
  resumePoint: ResumePoint | undefined;
  /** Null for an unselected video; undefined outside select mode. */
  selectionNumber?: number | null;
  style: StyleProp<ViewStyle>;
}

/** A thumbnail with its duration and marks. */
export const VideoPreview = memo(function VideoPreview({
  video,
  isPlaying,
  resumePoint,
  selectionNumber,
  style,
}: VideoPreviewProps) {
  const styles = useStyles();
  return (
    <MediaThumbnail asset={video} style={[styles.thumbnail, style]}>
      {isPlaying && <PlayingBadge />}
      {video.durationMs ? (
        <AppText
          variant="badge"
          color="onImage"
          tabular
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={[styles.badge, styles.durationBadge]}
        >
          {formatClockTime(video.durationMs)}
        </AppText>
      ) : null}
      {resumePoint && !isPlaying && <WatchedLine resumePoint={resumePoint} />}
      {selectionNumber !== undefined && (
        <SelectionMark selectionNumber={selectionNumber} borderRadius={radius.lg} />
      )}
    </MediaThumbnail>
  );
});

function PlayingBadge() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.badge, styles.playingBadge]}>
      <Icon name="tv" size={12} color="onAccent" />
      <AppText variant="badge" color="onAccent" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {t("library.tile.playing")}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  thumbnail: { borderRadius: radius.lg },
  badge: {
    position: "absolute",
    left: space.sm,
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: radius.sm,
    overflow: "hidden",
  },
  durationBadge: { bottom: 10, backgroundColor: palette.imageScrim },
  playingBadge: {
    top: 10,
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    backgroundColor: palette.accent,
  },
}));
