import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

const MIN_REGULAR_HEIGHT = 696;

/** Whether the safe area is so low that a screen needs its compact layout to avoid scrolling. */
export function useIsShortWindow(): boolean {
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  return height - insets.top - insets.bottom < MIN_REGULAR_HEIGHT;
}
