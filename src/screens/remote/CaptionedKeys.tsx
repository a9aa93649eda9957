import { Children, type PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText, COMPACT_FONT_SCALE } from "../../components/AppText";
import { space } from "../../components/theme";
import { KeyButton, type IconKey } from "./KeyButton";

export const KEY_SIZE = 56;

/** A row of four equal columns. */
export function KeyRow({ children }: PropsWithChildren) {
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => (
        <View style={styles.cell}>{child}</View>
      ))}
    </View>
  );
}

export function KeyColumn({ caption, children }: PropsWithChildren<{ caption: string }>) {
  return (
    <View style={styles.column}>
      {children}
      <AppText
        aria-hidden
        variant="caption"
        color="mutedText"
        centered
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {caption}
      </AppText>
    </View>
  );
}

export function CaptionedKey({
  remoteKey,
  size = KEY_SIZE,
}: {
  remoteKey: IconKey;
  size?: number;
}) {
  const { t } = useTranslation();
  return (
    <KeyColumn caption={t(`remote.keys.${remoteKey}`)}>
      <KeyButton remoteKey={remoteKey} size={size} fill="muted" />
    </KeyColumn>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  cell: { flex: 1, alignItems: "center" },
  column: { alignItems: "center", gap: space.xs },
});
