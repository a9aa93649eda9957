import type { ReactNode } from "react";
import { StyleSheet, type TextProps } from "react-native";
import { Text } from "react-native-paper";

import { textStyles, usePalette, type ColorName, type TextVariant } from "./theme";

/** The 200% that WCAG asks for. iOS offers about 350%, at which headings break inside words. */
const MAX_FONT_SCALE = 2;
/** Limit for text inside bars and badges whose height cannot grow freely. */
export const COMPACT_FONT_SCALE = 1.3;

interface AppTextProps extends TextProps {
  children: ReactNode;
  variant?: TextVariant;
  color?: ColorName;
  centered?: boolean;
  /** Gives all digits the same width, for times and counters. */
  tabular?: boolean;
}

export function AppText({
  variant = "body",
  color = "text",
  centered,
  tabular,
  style,
  ...textProps
}: AppTextProps) {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        textStyles[variant],
        { color: palette[color] },
        centered && styles.centered,
        tabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: "center" },
  tabular: { fontVariant: ["tabular-nums"] },
});
