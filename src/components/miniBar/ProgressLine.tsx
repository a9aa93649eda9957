import { View } from "react-native";

import { useSessionProgress } from "../../features/casting/hooks";
import { createThemedStyles } from "../theme";

export function ProgressLine() {
  const styles = useStyles();
  const { positionMs, durationMs } = useSessionProgress();
  if (durationMs === 0) return null;
  return <View style={[styles.line, { width: `${(100 * positionMs) / durationMs}%` }]} />;
}

const useStyles = createThemedStyles((palette) => ({
  line: { position: "absolute", bottom: 0, left: 0, height: 2, backgroundColor: palette.accent },
}));
