import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText, COMPACT_FONT_SCALE } from "./AppText";
import { RoundButton } from "./RoundButton";
import { MIN_TOUCH_SIZE, usePalette } from "./theme";

interface PageHeaderProps {
  title: string;
  left?: ReactNode;
  right?: ReactNode;
  fill?: "card" | "page";
}

export function PageHeader({ title, left, right, fill = "card" }: PageHeaderProps) {
  const insets = useSafeAreaInsets();
  const palette = usePalette();
  return (
    <View style={{ paddingTop: insets.top, backgroundColor: palette[fill] }}>
      <View style={styles.bar}>
        <View style={styles.side}>{left}</View>
        <AppText
          role="heading"
          variant="header"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </AppText>
        <View style={[styles.side, styles.rightSide]}>{right}</View>
      </View>
    </View>
  );
}

export function BackButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RoundButton
      icon="chevron-back"
      iconSize={24}
      label={t("common.goBack")}
      onPress={() => navigation.goBack()}
    />
  );
}

const styles = StyleSheet.create({
  bar: { height: 54, flexDirection: "row", alignItems: "center", paddingHorizontal: 10 },
  side: { flex: 1, minWidth: MIN_TOUCH_SIZE, flexDirection: "row", alignItems: "center" },
  rightSide: { justifyContent: "flex-end" },
  title: { flexShrink: 1 },
});
