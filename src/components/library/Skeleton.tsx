import { useTranslation } from "react-i18next";
import { View, type ViewProps } from "react-native";

import { createThemedStyles, radius, space } from "../theme";

/** Groups placeholder shapes into one element that screen readers announce as loading. */
export function Skeleton(viewProps: ViewProps) {
  const { t } = useTranslation();
  return <View {...viewProps} accessible role="progressbar" aria-label={t("common.loading")} />;
}

/** Placeholder for a title over a line of detail. */
export function SkeletonLines() {
  const styles = useStyles();
  return (
    <View style={styles.lines}>
      <View style={[styles.line, styles.titleLine]} />
      <View style={[styles.line, styles.detailLine]} />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  lines: { flexGrow: 1, maxWidth: 200, gap: space.sm },
  line: { borderRadius: radius.pill, backgroundColor: palette.muted },
  titleLine: { width: "75%", height: 13 },
  detailLine: { width: "45%", height: 11 },
}));
