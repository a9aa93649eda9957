import { StyleSheet } from "react-native";

import { AppText, COMPACT_FONT_SCALE } from "./AppText";
import { Tappable } from "./Tappable";
import { MIN_TOUCH_SIZE, space, type ColorName, type TextVariant } from "./theme";

interface TextButtonProps {
  label: string;
  onPress(): void;
  color?: ColorName;
  variant?: TextVariant;
  disabled?: boolean;
}

export function TextButton({
  label,
  onPress,
  color = "accent",
  variant = "title",
  disabled,
}: TextButtonProps) {
  return (
    <Tappable onPress={() => onPress()} disabled={disabled} style={styles.button}>
      <AppText
        variant={variant}
        color={disabled ? "mutedText" : color}
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    paddingHorizontal: space.sm,
    alignItems: "center",
    justifyContent: "center",
  },
});
