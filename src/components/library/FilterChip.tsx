import { View } from "react-native";

import { AppText, COMPACT_FONT_SCALE } from "../AppText";
import { Icon } from "../Icon";
import { Tappable } from "../Tappable";
import { createThemedStyles, MIN_TOUCH_SIZE, radius, space } from "../theme";

interface FilterChipProps {
  /** A "menu" chip opens a sheet; a "toggle" chip switches a filter on and off. */
  kind: "menu" | "toggle";
  label: string;
  "aria-label"?: string;
  /** Whether the chip currently narrows the grid. */
  isActive?: boolean;
  onPress(): void;
}

export function FilterChip({ kind, label, isActive = false, ...tappableProps }: FilterChipProps) {
  const styles = useStyles();
  const color = isActive ? "onAccent" : "text";
  return (
    <Tappable
      {...tappableProps}
      role={kind === "toggle" ? "switch" : "button"}
      aria-checked={kind === "toggle" ? isActive : undefined}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, isActive && styles.activeChip]}>
        <AppText
          variant="detailStrong"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </AppText>
        {kind === "menu" && <Icon name="chevron-down" size={14} color={color} />}
      </View>
    </Tappable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  touchTarget: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center" },
  chip: {
    minHeight: 38,
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  activeChip: { borderColor: palette.accent, backgroundColor: palette.accent },
  label: { maxWidth: 160 },
}));
