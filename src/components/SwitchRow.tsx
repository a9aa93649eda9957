import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { Row, type RowProps } from "./Row";
import { createThemedStyles, radius } from "./theme";

const THUMB_TRAVEL = 20;
const THUMB_ANIMATION_MS = 140;

interface SwitchRowProps extends Pick<RowProps, "title" | "detail" | "icon"> {
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch, which gives it a full-size touch target and one accessible node. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: THUMB_ANIMATION_MS }) },
    ],
  }));
  return (
    <Row
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.checkedTrack]}>
          <Animated.View style={[styles.thumb, value && styles.checkedThumb, thumbStyle]} />
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles((palette) => ({
  track: { width: 48, padding: 3, borderRadius: radius.pill, backgroundColor: palette.line },
  checkedTrack: { backgroundColor: palette.accent },
  thumb: { width: 22, height: 22, borderRadius: radius.pill, backgroundColor: palette.mutedText },
  checkedThumb: { backgroundColor: palette.onAccent },
}));
