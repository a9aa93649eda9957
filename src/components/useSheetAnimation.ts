import { useEffect, useRef, useState } from "react";
import type { LayoutChangeEvent } from "react-native";
import { Gesture } from "react-native-gesture-handler";
import { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import useLatestCallback from "use-latest-callback";

const ENTRY_OFFSET = 48;
const ENTRY_ANIMATION = { duration: 180 };
const EXIT_ANIMATION = { duration: 140 };
const DISMISS_DRAG_DISTANCE = 72;

/** The entry, drag and exit of a sheet. `onClose` is called when the exit animation ends. */
export function useSheetAnimation(onClose: () => void) {
  const panelOffset = useSharedValue(ENTRY_OFFSET);
  const backdropOpacity = useSharedValue(0);
  const panelHeightRef = useRef(0);
  const isExitingRef = useRef(false);
  const [exitCount, setExitCount] = useState(0);

  // Runs again after an exit, because `onClose` can ask a question instead of unmounting the sheet.
  useEffect(() => {
    isExitingRef.current = false;
    panelOffset.set(withTiming(0, ENTRY_ANIMATION));
    backdropOpacity.set(withTiming(1, ENTRY_ANIMATION));
  }, [backdropOpacity, exitCount, panelOffset]);

  const finishExit = useLatestCallback(() => {
    onClose();
    setExitCount((count) => count + 1);
  });

  /** Starts the exit animation. Returns false if it is already running. */
  const dismissSheet = useLatestCallback((): boolean => {
    if (isExitingRef.current) return false;
    isExitingRef.current = true;
    panelOffset.set(withTiming(panelHeightRef.current, EXIT_ANIMATION));
    backdropOpacity.set(
      withTiming(0, EXIT_ANIMATION, (isFinished) => {
        if (isFinished) scheduleOnRN(finishExit);
      }),
    );
    return true;
  });

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ translationY }) => panelOffset.set(Math.max(translationY, 0)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DRAG_DISTANCE) dismissSheet();
      else panelOffset.set(withTiming(0, ENTRY_ANIMATION));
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
