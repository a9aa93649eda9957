import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { Button } from "react-native-paper";

import { COMPACT_FONT_SCALE } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { radius, space, textStyles, usePalette, type ColorName } from "./theme";

const VARIANT_COLORS = {
  primary: { fill: "accent", content: "onAccent" },
  secondary: { fill: "muted", content: "text" },
  danger: { fill: "muted", content: "danger" },
} satisfies Record<string, { fill: ColorName; content: ColorName }>;

interface ActionButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  loading?: boolean;
  disabled?: boolean;
  /** 48 high instead of 52, for sheets. */
  compact?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ActionButton({
  label,
  onPress,
  variant = "primary",
  icon,
  loading,
  disabled,
  compact,
  style,
}: ActionButtonProps) {
  const palette = usePalette();
  const { fill, content } = VARIANT_COLORS[variant];
  return (
    <Button
      mode="contained"
      buttonColor={palette[fill]}
      textColor={palette[content]}
      icon={icon && (() => <Icon name={icon} size={17} color={disabled ? "mutedText" : content} />)}
      loading={loading}
      disabled={disabled}
      onPress={() => onPress()}
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      style={[styles.button, style]}
      contentStyle={compact ? styles.compactContent : styles.content}
      labelStyle={[textStyles.title, !icon && styles.plainLabel]}
    >
      {label}
    </Button>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radius.md },
  plainLabel: { marginHorizontal: space.sm },
  content: { minHeight: 52 },
  compactContent: { minHeight: 48 },
});
