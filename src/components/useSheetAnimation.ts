import { useEffect, useRef } from "react";
import type { LayoutChangeEvent } from "react-native";
import { Gesture } from "react-native-gesture-handler";
import { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import useLatestCallback from "use-latest-callback";

const ENTRY_OFFSET = 48;
const ENTRY_ANIMATION = { duration: 180 };
const EXIT_ANIMATION = { duration: 140 };
const DISMISS_DRAG_DISTANCE = 72;

export interface SheetCloseOptions {
  /** Must unmount the sheet. Called after the exit animation, or at once when the screen blurs. */
  onClose(): void;
  /** Set while `onClose` asks for confirmation instead. It is then called without the animation. */
  needsCloseConfirmation?: boolean;
}

/** The entry, drag and exit of a sheet. */
export function useSheetAnimation({ onClose, needsCloseConfirmation }: SheetCloseOptions) {
  const panelOffset = useSharedValue(ENTRY_OFFSET);
  const backdropOpacity = useSharedValue(0);
  const panelHeightRef = useRef(0);
  const isExitingRef = useRef(false);

  useEffect(() => {
    panelOffset.set(withTiming(0, ENTRY_ANIMATION));
    backdropOpacity.set(withTiming(1, ENTRY_ANIMATION));
  }, [backdropOpacity, panelOffset]);

  /** Starts the exit animation. Returns whether this call started it. */
  const dismissSheet = useLatestCallback((): boolean => {
    if (isExitingRef.current) return false;
    if (needsCloseConfirmation) {
      onClose();
      return false;
    }
    isExitingRef.current = true;
    panelOffset.set(withTiming(panelHeightRef.current, EXIT_ANIMATION));
    backdropOpacity.set(
      withTiming(0, EXIT_ANIMATION, (isFinished) => {
        if (isFinished) scheduleOnRN(onClose);
      }),
    );
    return true;
  });

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ translationY }) => panelOffset.set(Math.max(translationY, 0)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DRAG_DISTANCE && dismissSheet()) return;
      panelOffset.set(withTiming(0, ENTRY_ANIMATION));
    });

  return {
    backdropStyle: useAnimatedStyle(() => ({ opacity: backdropOpacity.get() })),
    panelStyle: useAnimatedStyle(() => ({ transform: [{ translateY: panelOffset.get() }] })),
    measurePanel({ nativeEvent }: LayoutChangeEvent) {
      panelHeightRef.current = nativeEvent.layout.height;
    },
    dragGesture,
    dismissSheet,
  };
}
