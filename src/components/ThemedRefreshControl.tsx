import { RefreshControl, type RefreshControlProps } from "react-native";

import { usePalette } from "./theme";

/** Forwards every prop, because on Android the scroll view passes itself in as `children`. */
export function ThemedRefreshControl(props: RefreshControlProps) {
  const palette = usePalette();
  return (
    <RefreshControl
      {...props}
      tintColor={palette.accent}
      colors={[palette.accent]}
      progressBackgroundColor={palette.card}
    />
  );
}
