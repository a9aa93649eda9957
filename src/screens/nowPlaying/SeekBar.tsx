import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { Slider } from "../../components/Slider";
import { useCasting } from "../../features/casting/context";
import { useSessionProgress } from "../../features/casting/hooks";
import { formatClockTime } from "../../i18n/formatters";

/** A screen reader crosses the whole video in this many steps. */
const ADJUST_STEP_COUNT = 20;
const UNKNOWN_DURATION = "–:––";

/** The only part of Now Playing that re-renders on a position tick. */
export const SeekBar = memo(function SeekBar() {
  const { t } = useTranslation();
  const { videos } = useCasting();
  const { positionMs, durationMs } = useSessionProgress();
  const [previewMs, setPreviewMs] = useState<number | null>(null);

  const hasDuration = durationMs > 0;
  const shownMs = previewMs ?? positionMs;
  const position = formatClockTime(shownMs);
  const duration = hasDuration ? formatClockTime(durationMs) : UNKNOWN_DURATION;

  function finishSeek(fraction: number | null) {
    if (fraction !== null) videos.seekTo(fraction * durationMs);
    setPreviewMs(null);
  }

  return (
    <View>
      <Slider
        label={t("playback.position")}
        fraction={hasDuration ? shownMs / durationMs : 0}
        valueText={hasDuration ? t("playback.positionValue", { position, duration }) : position}
        disabled={!hasDuration}
        onTap={finishSeek}
        onDrag={({ fraction }) => setPreviewMs(fraction * durationMs)}
        onDragEnd={finishSeek}
        onAdjust={(direction) => videos.seekBy((direction * durationMs) / ADJUST_STEP_COUNT)}
      />
      <View aria-hidden style={styles.times}>
        <AppText variant="detail" color={previewMs === null ? "mutedText" : "accent"} tabular>
          {position}
        </AppText>
        <AppText variant="detail" color="mutedText" tabular>
          {duration}
        </AppText>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  times: {
    flexDirection: "row",
    justifyContent: "space-between",
    marginTop: -6,
    pointerEvents: "none",
  },
});
