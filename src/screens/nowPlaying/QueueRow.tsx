import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText, COMPACT_FONT_SCALE } from "../../components/AppText";
import { MediaThumbnail } from "../../components/library/MediaThumbnail";
import { RoundButton } from "../../components/RoundButton";
import { Tappable } from "../../components/Tappable";
import { createThemedStyles, radius, space } from "../../components/theme";
import { useCasting } from "../../features/casting/context";
import type { VideoQueue } from "../../features/casting/video/videoQueue";
import { getMediaTitle } from "../../features/library/mediaFormat";
import type { MediaAsset } from "../../features/library/types";
import { formatClockTime } from "../../i18n/formatters";

export const QUEUE_ROW_HEIGHT = 64;
const SINGLE_LINE = { numberOfLines: 1, maxFontSizeMultiplier: COMPACT_FONT_SCALE };

interface QueueRowProps {
  video: MediaAsset;
  index: number;
  queue: VideoQueue;
  isEditing: boolean;
  onPress(): void;
}

function EditButtons({ video, index, queue }: Pick<QueueRowProps, "video" | "index" | "queue">) {
  const { t } = useTranslation();
  const { videos } = useCasting();
  const title = getMediaTitle(video.fileName);
  return (
    <>
      <RoundButton
        icon="arrow-up"
        label={t("playback.queue.moveUp", { title })}
        disabled={index === 0}
        onPress={() => videos.moveInQueue(index, index - 1)}
      />
      <RoundButton
        icon="arrow-down"
        label={t("playback.queue.moveDown", { title })}
        disabled={index === queue.items.length - 1}
        onPress={() => videos.moveInQueue(index, index + 1)}
      />
      <RoundButton
        icon="remove-circle-outline"
        color="danger"
        label={t("playback.queue.remove", { title })}
        disabled={index === queue.currentIndex}
        onPress={() => videos.removeFromQueue(index)}
      />
    </>
  );
}

export function QueueRow({ video, index, queue, isEditing, onPress }: QueueRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCurrent = index === queue.currentIndex;
  const duration = video.durationMs === null ? null : formatClockTime(video.durationMs);
  const detail = isCurrent ? t("playback.queue.current") : duration;
  return (
    <View style={[styles.row, isCurrent && styles.currentRow]}>
      <Tappable disabled={isEditing} onPress={onPress} style={styles.summary}>
        <MediaThumbnail
          asset={video}
          style={[styles.thumbnail, isEditing && styles.narrowThumbnail]}
        />
        <View style={styles.text}>
          <AppText variant="label" {...SINGLE_LINE}>
            {getMediaTitle(video.fileName)}
          </AppText>
          {detail !== null && (
            <AppText variant="detail" color={isCurrent ? "accent" : "mutedText"} {...SINGLE_LINE}>
              {detail}
            </AppText>
          )}
        </View>
      </Tappable>
      {isEditing && <EditButtons video={video} index={index} queue={queue} />}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  row: {
    height: QUEUE_ROW_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    borderRadius: radius.md,
  },
  currentRow: { backgroundColor: palette.page },
  summary: {
    flex: 1,
    alignSelf: "stretch",
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.sm,
  },
  thumbnail: { width: 76, height: 48, borderRadius: radius.sm },
  narrowThumbnail: { width: 48 },
  text: { flex: 1 },
}));
