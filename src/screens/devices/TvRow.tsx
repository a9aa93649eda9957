import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "../../components/AppText";
import { Icon, type IconName } from "../../components/Icon";
import { IconTile } from "../../components/IconTile";
import { RoundButton } from "../../components/RoundButton";
import { Spinner } from "../../components/Spinner";
import { Tappable } from "../../components/Tappable";
import { createThemedStyles, MIN_TOUCH_SIZE, radius, space } from "../../components/theme";
import type { Tv } from "../../features/devices/types";
import type { DeviceProtocol } from "../../tv/types";
import { getTvStatus, TvStatusLine } from "./TvStatusLine";

export const TV_ICON_SIZE = 48;
export const TV_ROW_PADDING = 14;

const PROTOCOL_ICONS: Record<DeviceProtocol, { online: IconName; offline: IconName }> = {
  tvRemote: { online: "tv", offline: "tv-outline" },
  castReceiver: { online: "radio", offline: "radio-outline" },
  mediaRenderer: { online: "desktop", offline: "desktop-outline" },
};

interface TvRowProps {
  tv: Tv;
  now: number;
  /** Rows are virtualised, so the first and last draw the corners of their section's card. */
  isFirst: boolean;
  isLast: boolean;
  onConnect(tvId: string): void;
  onShowOptions(tv: Tv): void;
}

export const TvRow = memo(function TvRow(props: TvRowProps) {
  const { tv, now, isFirst, isLast, onConnect, onShowOptions } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const status = getTvStatus(tv);
  const capabilityLabels = tv.capabilities.map((name) => t(`devices.capabilities.${name}`));
  const chipLabels = capabilityLabels.length > 0 ? capabilityLabels : [t("devices.audioOnly")];

  return (
    <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
      <Tappable
        testID="tv-row"
        onPress={() => onConnect(tv.id)}
        onLongPress={() => onShowOptions(tv)}
        style={styles.content}
      >
        <IconTile
          icon={PROTOCOL_ICONS[tv.primaryProtocol][tv.isOnline ? "online" : "offline"]}
          size={TV_ICON_SIZE}
          color={tv.isOnline ? "accent" : "mutedText"}
        />
        <View style={styles.text}>
          <View style={styles.titleLine}>
            <AppText
              variant="title"
              color={tv.isOnline ? "text" : "mutedText"}
              numberOfLines={2}
              style={styles.text}
            >
              {tv.name}
            </AppText>
            {status === "connecting" && <Spinner />}
            {status === "connected" && <Icon name="checkmark-circle" color="success" />}
          </View>
          <TvStatusLine tv={tv} now={now} />
          <View style={styles.chips}>
            {chipLabels.map((label) => (
              <View key={label} style={styles.chip}>
                <AppText variant="caption" color="mutedText">
                  {label}
                </AppText>
              </View>
            ))}
          </View>
        </View>
      </Tappable>
      <RoundButton
        icon="ellipsis-horizontal"
        iconSize={20}
        color="mutedText"
        label={t("devices.options.label", { name: tv.name })}
        onPress={() => onShowOptions(tv)}
        style={styles.optionsButton}
      />
    </View>
  );
});

const useStyles = createThemedStyles((palette) => ({
  row: {
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  firstRow: { borderTopWidth: 1, borderTopLeftRadius: radius.lg, borderTopRightRadius: radius.lg },
  lastRow: { borderBottomLeftRadius: radius.lg, borderBottomRightRadius: radius.lg },
  content: { flexDirection: "row", gap: space.md, padding: TV_ROW_PADDING },
  text: { flex: 1 },
  titleLine: {
    flexDirection: "row",
    alignItems: "flex-start",
    gap: space.sm,
    paddingRight: MIN_TOUCH_SIZE - TV_ROW_PADDING,
  },
  chips: { flexDirection: "row", flexWrap: "wrap", gap: space.xs, marginTop: 6 },
  chip: {
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.sm,
    backgroundColor: palette.muted,
  },
  optionsButton: { position: "absolute", top: 3, right: 2 },
}));
