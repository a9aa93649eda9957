import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { IconTile } from "../../components/IconTile";
import { MediaThumbnail } from "../../components/library/MediaThumbnail";
import { ThumbnailButton } from "../../components/library/ThumbnailButton";
import { WatchedLine } from "../../components/library/WatchedLine";
import { Row } from "../../components/Row";
import { RowGroup } from "../../components/RowGroup";
import { Tappable } from "../../components/Tappable";
import { radius, space } from "../../components/theme";
import { useCasting } from "../../features/casting/context";
import { usePlayingVideoId, useResumePoints } from "../../features/casting/hooks";
import type { ResumePoint } from "../../features/casting/types";
import { useCanReadMedia, useFileInfo } from "../../features/library/hooks";
import { getMediaTitle } from "../../features/library/mediaFormat";
import type { MediaAsset } from "../../features/library/types";
import { formatClockTime } from "../../i18n/formatters";
import { useFormatters } from "../../i18n/useFormatters";
import { CAPTION_MARGIN, THUMBNAIL_ASPECT_RATIO, TILE_GAP } from "../videoPicker/tileMetrics";

/** Older videos still resume when they are picked from the grid. */
const MAX_TILE_COUNT = 6;

export function ContinueWatching({ onResume }: { onResume(video: MediaAsset): void }) {
  const { t } = useTranslation();
  // Reading a thumbnail without access would make iOS prompt for it.
  const canReadVideos = useCanReadMedia("video");
  const playingVideoId = usePlayingVideoId();
  const resumePoints = useResumePoints()
    .filter(({ video }) => video.id !== playingVideoId)
    .slice(0, MAX_TILE_COUNT);
  const hintName = resumePoints.length === 0 ? "empty" : "noAccess";

  return (
    <View style={styles.section}>
      <AppText role="heading" variant="section">
        {t("castHub.continueWatching.title")}
      </AppText>
      {resumePoints.length > 0 && canReadVideos ? (
        <View style={styles.grid}>
          {resumePoints.map((resumePoint) => (
            <View key={resumePoint.video.id} style={styles.cell}>
              <ResumeTile resumePoint={resumePoint} onPress={() => onResume(resumePoint.video)} />
            </View>
          ))}
        </View>
      ) : (
        <RowGroup>
          <View style={styles.hint}>
            <Row
              leading={<IconTile icon="time" size={44} />}
              title={t(`castHub.continueWatching.${hintName}Title`)}
              detail={t(`castHub.continueWatching.${hintName}Detail`)}
            />
          </View>
        </RowGroup>
      )}
    </View>
  );
}

function ResumeTile({ resumePoint, onPress }: { resumePoint: ResumePoint; onPress(): void }) {
  const { t } = useTranslation();
  const { formatTotalTime } = useFormatters();
  const { history } = useCasting();
  const { video, positionMs, durationMs } = resumePoint;
  const isMissing = useFileInfo(video)?.status === "missing";
  const title = getMediaTitle(video.fileName);

  const progressText =
    durationMs > positionMs
      ? t("castHub.continueWatching.timeLeft", { time: formatTotalTime(durationMs - positionMs) })
      : t("castHub.continueWatching.stoppedAt", { time: formatClockTime(positionMs) });
  const detail = isMissing ? t("library.tile.missing") : progressText;

  return (
    <View>
      <Tappable aria-label={`${title}, ${detail}`} disabled={isMissing} onPress={onPress}>
        <MediaThumbnail asset={video} style={styles.thumbnail}>
          <WatchedLine resumePoint={resumePoint} />
        </MediaThumbnail>
        <AppText variant="label" numberOfLines={1} ellipsizeMode="middle">
          {title}
        </AppText>
        <AppText variant="detail" color={isMissing ? "danger" : "mutedText"}>
          {detail}
        </AppText>
      </Tappable>
      <ThumbnailButton
        icon="close"
        label={t("castHub.continueWatching.remove", { title })}
        onPress={() => history.removeResumePoint(video.id)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.md, marginTop: space.xs },
  grid: {
    flexDirection: "row",
    flexWrap: "wrap",
    rowGap: TILE_GAP,
    marginHorizontal: -TILE_GAP / 2,
  },
  cell: { width: "50%", paddingHorizontal: TILE_GAP / 2 },
  thumbnail: {
    aspectRatio: THUMBNAIL_ASPECT_RATIO,
    marginBottom: CAPTION_MARGIN,
    borderRadius: radius.lg,
  },
  hint: { paddingVertical: space.xs },
});
