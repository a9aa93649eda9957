import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { RoundButton } from "../../components/RoundButton";
import { space } from "../../components/theme";
import { useIsKeyAvailable } from "../../features/remote/hooks";
import { useIsShortWindow } from "../../shared/react/useIsShortWindow";
import { CaptionedKey, KEY_SIZE, KeyColumn, KeyRow } from "./CaptionedKeys";
import { DirectionPad } from "./DirectionPad";
import { NumberPadSheet } from "./NumberPadSheet";
import { Rocker } from "./Rocker";

const COMPACT_KEY_SIZE = 48;

export function ButtonPanel() {
  return useIsShortWindow() ? <CompactLayout /> : <FullLayout />;
}

function FullLayout() {
  return (
    <>
      <DirectionPad />
      <MenuKeys />
      <KeyRow>
        <Rocker name="volume" keySize={KEY_SIZE} style={styles.fullRocker} />
        <CaptionedKey remoteKey="MUTE" />
        <NumbersKey size={KEY_SIZE} />
        <Rocker name="channel" keySize={KEY_SIZE} style={styles.fullRocker} />
      </KeyRow>
    </>
  );
}

/** Puts the rockers beside the direction pad. */
function CompactLayout() {
  return (
    <>
      <View style={styles.compactRow}>
        <View style={styles.sideColumn}>
          <Rocker name="volume" keySize={COMPACT_KEY_SIZE} />
          <CaptionedKey remoteKey="MUTE" size={COMPACT_KEY_SIZE} />
        </View>
        <DirectionPad />
        <View style={styles.sideColumn}>
          <Rocker name="channel" keySize={COMPACT_KEY_SIZE} />
          <NumbersKey size={COMPACT_KEY_SIZE} />
        </View>
      </View>
      <MenuKeys />
    </>
  );
}

function MenuKeys() {
  return (
    <KeyRow>
      <CaptionedKey remoteKey="BACK" />
      <CaptionedKey remoteKey="HOME" />
      <CaptionedKey remoteKey="MENU" />
      <CaptionedKey remoteKey="PLAY_PAUSE" />
    </KeyRow>
  );
}

function NumbersKey({ size }: { size: number }) {
  const { t } = useTranslation();
  const hasNumberKeys = useIsKeyAvailable("NUM_0");
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (isSheetOpen && !hasNumberKeys) setIsSheetOpen(false);
  return (
    <KeyColumn caption={t("remote.numbers")}>
      <RoundButton
        icon="keypad-outline"
        label={t("remote.numbers")}
        size={size}
        fill="muted"
        disabled={!hasNumberKeys}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <NumberPadSheet onClose={() => setIsSheetOpen(false)} />}
    </KeyColumn>
  );
}

const styles = StyleSheet.create({
  fullRocker: { gap: 6, padding: space.xs },
  compactRow: { flexGrow: 1, flexDirection: "row", gap: space.sm },
  sideColumn: { minWidth: KEY_SIZE, alignItems: "center", justifyContent: "center", gap: space.sm },
});
