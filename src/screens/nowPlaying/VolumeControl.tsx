import { memo, useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { RoundButton } from "../../components/RoundButton";
import { Slider } from "../../components/Slider";
import { space } from "../../components/theme";
import { useVolume } from "../../features/remote/hooks";

/** A drag moves the level from where it was and a tap steps it by one, so it never jumps. */
function VolumeSlider({ status, setLevel, stepVolume }: ReturnType<typeof useVolume>) {
  const { t } = useTranslation();
  const levelBeforeDrag = useRef<number | null>(null);
  const { level, maxLevel } = status ?? { level: 0, maxLevel: 1 };
  const fraction = level / maxLevel;
  return (
    <Slider
      label={t("playback.volume.label")}
      fraction={fraction}
      valueText={String(level)}
      disabled={!status}
      onTap={(tappedFraction) => stepVolume(tappedFraction > fraction ? 1 : -1)}
      onDrag={({ offset }) => {
        levelBeforeDrag.current ??= level;
        const draggedLevel = Math.round(levelBeforeDrag.current + offset * maxLevel);
        if (draggedLevel !== level) setLevel(draggedLevel);
      }}
      onDragEnd={() => (levelBeforeDrag.current = null)}
      onAdjust={stepVolume}
      style={styles.middle}
    />
  );
}

export const VolumeControl = memo(function VolumeControl() {
  const { t } = useTranslation();
  const volume = useVolume();
  const { mode, status, stepVolume } = volume;
  const buttonProps = {
    color: "mutedText",
    fill: mode === "keys" ? "muted" : undefined,
    disabled: mode === "unavailable",
  } as const;

  return (
    <View style={styles.row}>
      <RoundButton
        {...buttonProps}
        icon={status?.isMuted ? "volume-mute" : "volume-low"}
        label={t("playback.volume.down")}
        onPress={() => stepVolume(-1)}
      />
      {mode === "level" ? (
        <VolumeSlider {...volume} />
      ) : (
        <AppText variant="detail" color="mutedText" centered style={styles.middle}>
          {t(mode === "keys" ? "playback.volume.label" : "playback.volume.unavailable")}
        </AppText>
      )}
      <RoundButton
        {...buttonProps}
        icon="volume-high"
        label={t("playback.volume.up")}
        onPress={() => stepVolume(1)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.xs, paddingHorizontal: 2 },
  middle: { flex: 1 },
});
