import type { ReactNode } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";

import { createThemedStyles, textStyles, type ColorName, type TextVariant } from "./theme";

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

/** Uses static styles and plain Text, because Paper's Text flattens its styles on every render. */
export function AppText({
  variant = "body",
  color = "text",
  centered,
  tabular,
  style,
  ...textProps
}: AppTextProps) {
  const colorStyles = useColorStyles();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        styles[variant],
        colorStyles[color],
        centered && styles.centered,
        tabular && styles.tabular,
        style,
      ]}
    />
  );
}

const useColorStyles = createThemedStyles((palette) =>
  Object.fromEntries(Object.entries(palette).map(([name, color]) => [name, { color }])),
);

const styles = StyleSheet.create({
  ...textStyles,
  centered: { textAlign: "center" },
  tabular: { fontVariant: ["tabular-nums"] },
});
