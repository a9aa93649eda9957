import { memo, useDeferredValue, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { OnScreenContext } from "../../features/library/context";
import { useFormatters } from "../../i18n/useFormatters";
import { useStore } from "../../shared/react/useStore";
import type { ReadableStore } from "../../shared/store";
import { AppText, COMPACT_FONT_SCALE } from "../AppText";
import { space } from "../theme";
import { useGridContent, type GridContent, type GridMetrics } from "./gridContext";

export const MONTH_HEADING_HEIGHT = 38;

/** Tiles are keyed by column, so a new search or sort updates them instead of remounting them. */
export function TileRow({ metrics, tiles }: { metrics: GridMetrics; tiles: ReactNode[] }) {
  const { tileWidth, rowHeight, columnGap, paddingHorizontal } = metrics;
  return (
    <View style={[styles.tiles, { height: rowHeight, columnGap, paddingHorizontal }]}>
      {tiles.map((tile, columnIndex) => (
        <View key={columnIndex} style={{ width: tileWidth }}>
          {tile}
        </View>
      ))}
    </View>
  );
}

const MonthHeading = memo(function MonthHeading({ monthStart }: { monthStart: number | null }) {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  return (
    <View style={styles.heading}>
      <AppText
        role="heading"
        variant="header"
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {monthStart === null ? t("library.noDate") : formatMonth(monthStart)}
      </AppText>
    </View>
  );
});

interface RowContentProps extends GridContent {
  rowIndex: number;
}

const RowContent = memo(function RowContent(props: RowContentProps) {
  const { rows, rowIndex, metrics, renderTiles } = props;
  const row = rows[rowIndex];
  // The list also mounts padding rows, and keeps removed rows until its deferred render.
  if (!row) return null;
  return (
    <>
      {row.heading && <MonthHeading monthStart={row.heading.monthStart} />}
      <TileRow metrics={metrics} tiles={renderTiles(row)} />
    </>
  );
});

interface MediaGridRowProps {
  rowIndex: number;
  /** Whether the row shows after the grid has returned to the top. */
  isInFirstViewport: boolean;
  visibleRowIndexes: ReadableStore<readonly (number | null)[]>;
}

export const MediaGridRow = memo(function MediaGridRow(props: MediaGridRowProps) {
  const { rowIndex, isInFirstViewport, visibleRowIndexes } = props;
  const isOnScreen = useStore(visibleRowIndexes, (indexes) => indexes.includes(rowIndex));
  const currentContent = useGridContent();
  // Off-screen rows update in a later, interruptible render, so the visible ones are painted first.
  const deferredContent = useDeferredValue(currentContent);
  const isScrollingToTop = currentContent.scrollResetKey !== deferredContent.scrollResetKey;
  const willBeVisible = isInFirstViewport || (isOnScreen && !isScrollingToTop);
  const content = willBeVisible ? currentContent : deferredContent;
  return (
    <OnScreenContext value={isOnScreen}>
      <RowContent {...content} rowIndex={rowIndex} />
    </OnScreenContext>
  );
});

const styles = StyleSheet.create({
  tiles: { flexDirection: "row" },
  heading: {
    height: MONTH_HEADING_HEIGHT,
    justifyContent: "center",
    paddingHorizontal: space.gutter,
  },
});
