import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "../../components/AppText";
import { Icon } from "../../components/Icon";
import { MediaThumbnail } from "../../components/library/MediaThumbnail";
import { RoundButton } from "../../components/RoundButton";
import { Tappable } from "../../components/Tappable";
import { createThemedStyles, radius, space } from "../../components/theme";
import { useCasting } from "../../features/casting/context";
import type { SessionSummary } from "../../features/casting/hooks";
import { getMediaTitle } from "../../features/library/mediaFormat";

interface UpNextCardProps {
  session: SessionSummary;
  onOpenQueue(): void;
}

/** In the error state, which hides the transport controls, the card carries the Next button. */
export function UpNextCard({ session, onOpenQueue }: UpNextCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { videos } = useCasting();
  const { items, currentIndex, autoAdvance, status } = session;
  const nextVideo = items[currentIndex + 1];
  if (!nextVideo) return null;

  const hasFailed = status === "error";
  return (
    <View style={styles.card}>
      <Tappable onPress={onOpenQueue} style={styles.summary}>
        <MediaThumbnail asset={nextVideo} style={styles.thumbnail} />
        <View style={styles.text}>
          <AppText variant="detail" color="mutedText" numberOfLines={1}>
            {autoAdvance
              ? t("playback.queue.upNext", { number: currentIndex + 2, total: items.length })
              : t("playback.queue.nextInList")}
          </AppText>
          <AppText variant="title" numberOfLines={1}>
            {getMediaTitle(nextVideo.fileName)}
          </AppText>
        </View>
        {!hasFailed && <Icon name="chevron-forward" size={18} color="mutedText" />}
      </Tappable>
      {hasFailed && (
        <RoundButton
          icon="play-skip-forward"
          fill="muted"
          label={t("playback.next")}
          onPress={() => videos.skipToNext()}
          style={styles.nextButton}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  card: {
    flexDirection: "row",
    alignItems: "center",
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  summary: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  thumbnail: { width: 70, height: 44, borderRadius: radius.sm },
  text: { flex: 1 },
  nextButton: { marginRight: 14 },
}));
