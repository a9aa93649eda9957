import { View } from "react-native";

import { AppText, COMPACT_FONT_SCALE } from "./AppText";
import { Tappable } from "./Tappable";
import { createThemedStyles, MIN_TOUCH_SIZE, radius, space } from "./theme";

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  values: readonly Value[];
  selectedValue: Value;
  getLabel(value: Value): string;
  onSelect(value: Value): void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  values,
  selectedValue,
  getLabel,
  onSelect,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {values.map((value) => {
        const isSelected = value === selectedValue;
        return (
          <Tappable
            key={value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(value)}
            style={styles.touchTarget}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <AppText
                variant="label"
                color={isSelected ? "onAccent" : "mutedText"}
                numberOfLines={1}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              >
                {getLabel(value)}
              </AppText>
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  track: { flexDirection: "row", borderRadius: radius.md, backgroundColor: palette.muted },
  touchTarget: { flex: 1, height: MIN_TOUCH_SIZE, padding: space.xs },
  segment: { flex: 1, alignItems: "center", justifyContent: "center", borderRadius: radius.sm },
  selectedSegment: { backgroundColor: palette.accent },
}));
