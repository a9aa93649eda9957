import { useMemo } from "react";
import { Gesture } from "react-native-gesture-handler";
import { useSharedValue, withTiming } from "react-native-reanimated";

import { useRemote } from "../../features/remote/context";
import { createSwipeTracker, type ArrowKey } from "../../features/remote/swipeTracker";
import { useSetting } from "../../features/settings/context";

/** Below the smallest swipe threshold, so no gesture is both a tap and a swipe. */
const MAX_TAP_DISTANCE = 12;
const FADE_OUT_MS = 220;

/** Sends keys for gestures, and tracks the finger in shared values for the visual feedback. */
export function useTouchpadGesture(isEnabled: boolean) {
  const { pressKey } = useRemote();
  const sensitivity = useSetting("touchpadSensitivity");
  const position = useSharedValue({ x: 0, y: 0 });
  const opacity = useSharedValue(0);
  const direction = useSharedValue<ArrowKey | null>(null);

  const gesture = useMemo(() => {
    const tracker = createSwipeTracker(sensitivity, (key) => {
      direction.set(key);
      void pressKey(key);
    });
    const swipe = Gesture.Pan()
      .enabled(isEnabled)
      .runOnJS(true)
      .maxPointers(1)
      .minDistance(MAX_TAP_DISTANCE)
      .onBegin(({ x, y }) => {
        tracker.startSwipe(x, y);
        direction.set(null);
        position.set({ x, y });
        opacity.set(1);
      })
      .onUpdate(({ x, y }) => {
        position.set({ x, y });
        tracker.updateSwipe(x, y);
      })
      .onFinalize(() => {
        tracker.endSwipe();
        opacity.set(withTiming(0, { duration: FADE_OUT_MS }));
      });
    const createTap = (pointerCount: number, key: "OK" | "BACK") =>
      Gesture.Tap()
        .enabled(isEnabled)
        .runOnJS(true)
        .minPointers(pointerCount)
        // Otherwise the two-finger tap waits for a further touch before it fails, which delays OK.
        .maxDelay(0)
        .onStart(() => void pressKey(key));
    const taps = Gesture.Exclusive(
      createTap(2, "BACK"),
      // On iOS, two fingers that land in separate touch events count as two overlapping taps.
      createTap(1, "BACK").numberOfTaps(2),
      createTap(1, "OK").maxDistance(MAX_TAP_DISTANCE),
    );
    return Gesture.Race(swipe, taps);
  }, [isEnabled, sensitivity, pressKey, position, opacity, direction]);

  return { gesture, position, opacity, direction };
}
