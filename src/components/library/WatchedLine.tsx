import { StyleSheet, View } from "react-native";

import type { ResumePoint } from "../../features/casting/types";
import { darkPalette } from "../theme";

/** Anything shorter would be hidden by the rounded corner of the thumbnail. */
const MIN_FILL_WIDTH = 16;

/** 0 when the duration is unknown. */
export function getWatchedPercent({ positionMs, durationMs }: ResumePoint): number {
  return durationMs > 0 ? Math.min(Math.round((100 * positionMs) / durationMs), 100) : 0;
}

/** An overlay for MediaThumbnail. */
export function WatchedLine({ resumePoint }: { resumePoint: ResumePoint }) {
  return (
    <View style={styles.track}>
      <View style={[styles.fill, { width: `${getWatchedPercent(resumePoint)}%` }]} />
    </View>
  );
}

// Drawn over a picture, where the dark palette has the better contrast in both themes.
const styles = StyleSheet.create({
  track: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    backgroundColor: darkPalette.imageScrim,
  },
  fill: { minWidth: MIN_FILL_WIDTH, height: 4, backgroundColor: darkPalette.accent },
});
