import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText, COMPACT_FONT_SCALE } from "../../components/AppText";
import { PlayPauseButton } from "../../components/PlayPauseButton";
import { RoundButton } from "../../components/RoundButton";
import { Tappable } from "../../components/Tappable";
import { createThemedStyles, radius } from "../../components/theme";
import { useCasting } from "../../features/casting/context";
import type { SessionSummary } from "../../features/casting/hooks";

const SKIP_BACK_SECONDS = 10;
const SKIP_FORWARD_SECONDS = 30;
const BUTTON_SIZE = 48;

const SeekButton = memo(function SeekButton({ offsetSeconds }: { offsetSeconds: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { videos } = useCasting();
  const isForward = offsetSeconds > 0;
  const seconds = Math.abs(offsetSeconds);
  return (
    <Tappable
      aria-label={t(isForward ? "playback.skipForward" : "playback.skipBack", { seconds })}
      onPress={() => videos.seekBy(offsetSeconds * 1000)}
      style={styles.seekButton}
    >
      <AppText variant="label" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {`${isForward ? "+" : "−"}${seconds}`}
      </AppText>
    </Tappable>
  );
});

export function TransportControls({ session }: { session: SessionSummary }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { videos } = useCasting();
  return (
    <View style={styles.row}>
      <RoundButton
        icon="play-skip-back"
        size={BUTTON_SIZE}
        iconSize={26}
        label={t("playback.previous")}
        onPress={() => videos.skipToPrevious()}
      />
      <SeekButton offsetSeconds={-SKIP_BACK_SECONDS} />
      <PlayPauseButton large session={session} />
      <SeekButton offsetSeconds={SKIP_FORWARD_SECONDS} />
      <RoundButton
        icon="play-skip-forward"
        size={BUTTON_SIZE}
        iconSize={26}
        label={t("playback.next")}
        onPress={() => videos.skipToNext()}
      />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  row: {
    width: "100%",
    maxWidth: 400,
    alignSelf: "center",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
  },
  seekButton: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    backgroundColor: palette.muted,
  },
}));
