import { memo, useDeferredValue, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { OnScreenContext } from "../../features/library/context";
import type { GridRow } from "../../features/library/gridRows";
import { useFormatters } from "../../i18n/useFormatters";
import { useStore } from "../../shared/react/useStore";
import type { ReadableStore } from "../../shared/store";
import { AppText, COMPACT_FONT_SCALE } from "../AppText";
import { space } from "../theme";

export const MONTH_HEADING_HEIGHT = 38;

export interface GridMetrics {
  columnCount: number;
  tileWidth: number;
  /** Includes the space below the tiles. */
  rowHeight: number;
  columnGap: number;
  paddingHorizontal: number;
}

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

interface RowContentProps {
  row: GridRow;
  metrics: GridMetrics;
  renderTiles(row: GridRow): ReactNode[];
}

const RowContent = memo(function RowContent({ row, metrics, renderTiles }: RowContentProps) {
  return (
    <>
      {row.heading && <MonthHeading monthStart={row.heading.monthStart} />}
      <TileRow metrics={metrics} tiles={renderTiles(row)} />
    </>
  );
});

interface MediaGridRowProps extends RowContentProps {
  rowIndex: number;
  /** Whether the row shows after the grid has returned to the top. */
  isInFirstViewport: boolean;
  visibleRowIndexes: ReadableStore<readonly (number | null)[]>;
}

export const MediaGridRow = memo(function MediaGridRow(props: MediaGridRowProps) {
  const { rowIndex, isInFirstViewport, visibleRowIndexes } = props;
  const isOnScreen = useStore(visibleRowIndexes, (indexes) => indexes.includes(rowIndex));
  // Off-screen rows update in a later, interruptible render, so the visible ones are painted first.
  const deferredProps = useDeferredValue(props);
  const { row, metrics, renderTiles } = isOnScreen || isInFirstViewport ? props : deferredProps;
  return (
    <View style={{ height: props.row.height }}>
      <OnScreenContext value={isOnScreen}>
        <RowContent row={row} metrics={metrics} renderTiles={renderTiles} />
      </OnScreenContext>
    </View>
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
