import { useState } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { createThemedStyles, MIN_TOUCH_SIZE, radius } from "./theme";

const THUMB_SIZE = 20;
const DRAG_ACTIVATION_DISTANCE = 4;
const ADJUST_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

/** Touch positions are fractions of the rail's width: 0 at its start and 1 at its end. */
interface SliderProps {
  label: string;
  fraction: number;
  /** What a screen reader announces as the value. */
  valueText: string;
  disabled?: boolean;
  onTap(fraction: number): void;
  /** `offset` is the distance from where the drag began, in the same unit as `fraction`. */
  onDrag(drag: { fraction: number; offset: number }): void;
  /** `fraction` is null when the system cancelled the gesture. */
  onDragEnd(fraction: number | null): void;
  /** A screen reader's increment or decrement. */
  onAdjust(direction: 1 | -1): void;
  style?: StyleProp<ViewStyle>;
}

const clampFraction = (fraction: number) => Math.min(Math.max(fraction, 0), 1);

export function Slider(props: SliderProps) {
  const { label, valueText, disabled = false, onTap, onDrag, onDragEnd, onAdjust, style } = props;
  const styles = useStyles();
  const [width, setWidth] = useState(1);
  const getFraction = (x: number) => clampFraction(x / width);
  const percent = clampFraction(props.fraction) * 100;

  const dragGesture = Gesture.Pan()
    .enabled(!disabled)
    .runOnJS(true)
    .activeOffsetX([-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE])
    .onUpdate(({ x, translationX }) => {
      onDrag({ fraction: getFraction(x), offset: translationX / width });
    })
    .onEnd(({ x }, isCompleted) => onDragEnd(isCompleted ? getFraction(x) : null));
  const tapGesture = Gesture.Tap()
    .enabled(!disabled)
    .runOnJS(true)
    .maxDistance(THUMB_SIZE)
    .onStart(({ x }) => onTap(getFraction(x)));

  return (
    <GestureDetector gesture={Gesture.Race(dragGesture, tapGesture)}>
      <View
        accessible
        collapsable={false}
        // iOS gives VoiceOver the adjustable trait for this value, but not for role="slider".
        accessibilityRole="adjustable"
        aria-label={label}
        aria-disabled={disabled}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(percent)}
        aria-valuetext={valueText}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => {
          if (!disabled) onAdjust(nativeEvent.actionName === "increment" ? 1 : -1);
        }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={[styles.touchBand, disabled && styles.disabled, style]}
      >
        <View style={styles.rail}>
          <View style={[styles.fill, { width: `${percent}%` }]} />
        </View>
        {!disabled && <View style={[styles.thumb, { left: `${percent}%` }]} />}
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((palette) => ({
  touchBand: { height: MIN_TOUCH_SIZE, justifyContent: "center" },
  disabled: { opacity: 0.5 },
  rail: { height: 6, borderRadius: radius.pill, overflow: "hidden", backgroundColor: palette.line },
  fill: { height: "100%", backgroundColor: palette.accent },
  thumb: {
    position: "absolute",
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: palette.card,
    backgroundColor: palette.accent,
  },
}));
