import { View } from "react-native";

import { RowGroup } from "../../components/RowGroup";
import { createThemedStyles, radius, space } from "../../components/theme";
import { TV_ICON_SIZE, TV_ROW_PADDING } from "./TvRow";

const TITLE_WIDTHS = ["55%", "42%"] as const;

export function TvListSkeleton() {
  const styles = useStyles();
  return (
    <View aria-hidden>
      <RowGroup>
        {TITLE_WIDTHS.map((width) => (
          <View key={width} style={styles.row}>
            <View style={[styles.block, styles.icon]} />
            <View style={styles.lines}>
              <View style={[styles.block, styles.title, { width }]} />
              <View style={[styles.block, styles.status]} />
              <View style={[styles.block, styles.chips]} />
            </View>
          </View>
        ))}
      </RowGroup>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  row: { flexDirection: "row", gap: space.md, padding: TV_ROW_PADDING },
  lines: { flex: 1, gap: space.sm },
  block: { borderRadius: radius.md, backgroundColor: palette.muted },
  icon: { width: TV_ICON_SIZE, height: TV_ICON_SIZE },
  title: { height: 16 },
  status: { width: "32%", height: 12 },
  chips: { width: "64%", height: 20 },
}));
