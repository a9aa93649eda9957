import { StyleSheet, View } from "react-native";

import { AppText } from "../AppText";
import { createThemedStyles, radius, space } from "../theme";

interface SelectionMarkProps {
  /** The one-based position in the selection, or null for an empty circle. */
  selectionNumber: number | null;
  /** That of the thumbnail, for the outline of a selected tile. */
  borderRadius?: number;
}

/** An overlay for MediaThumbnail. */
export function SelectionMark({ selectionNumber, borderRadius }: SelectionMarkProps) {
  const styles = useStyles();
  if (selectionNumber === null) return <View style={[styles.circle, styles.emptyCircle]} />;
  return (
    <>
      <View style={[StyleSheet.absoluteFill, styles.outline, { borderRadius }]} />
      <View style={styles.circle}>
        <AppText variant="detailStrong" color="onAccent" tabular allowFontScaling={false}>
          {selectionNumber}
        </AppText>
      </View>
    </>
  );
}

const useStyles = createThemedStyles((palette) => ({
  outline: { borderWidth: 3, borderColor: palette.accent },
  circle: {
    position: "absolute",
    top: space.sm,
    right: space.sm,
    minWidth: 26,
    height: 26,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 3,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: palette.onImage,
    backgroundColor: palette.accent,
  },
  emptyCircle: { backgroundColor: palette.backdrop },
}));
