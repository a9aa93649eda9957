import {
  useDeferredValue,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from "react";
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type FlatList,
  type LayoutChangeEvent,
} from "react-native";

import { buildGridRows, type GridRow } from "../../features/library/gridRows";
import type { MediaAsset } from "../../features/library/types";
import { space } from "../theme";
import {
  GridContentProvider,
  GridHeaderContext,
  type GridContent,
  type GridMetrics,
} from "./gridContext";
import { MediaGridList } from "./MediaGridList";
import { MONTH_HEADING_HEIGHT, TileRow } from "./MediaGridRow";
import { Skeleton } from "./Skeleton";

interface MediaGridProps<Asset> {
  assets: readonly Asset[];
  /** Shows skeleton rows after `assets`. */
  isLoading: boolean;
  hasMonthHeadings: boolean;
  /** The grid returns to the top when this changes. */
  scrollResetKey?: string;
  /** Must be a stable function, as must `renderTile`. */
  getMetrics(width: number, fontScale: number): GridMetrics;
  renderTile(asset: Asset): ReactNode;
  skeletonTile: ReactElement;
  /** Scrolls with the tiles. */
  header?: ReactNode;
  /** Replaces the header and the tiles when there are no assets. */
  emptyMessage: ReactNode;
}

interface Size {
  width: number;
  height: number;
}

/** A virtualised grid with pull to refresh. It fills its parent. */
export function MediaGrid<Asset extends MediaAsset>(gridProps: MediaGridProps<Asset>) {
  const [size, setSize] = useState<Size | null>(null);
  const handleLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A screen that another one covers can report a width of zero.
    if (layout.width > 0) setSize(layout);
  };
  return (
    <View style={styles.container} onLayout={handleLayout}>
      {size && <MeasuredGrid {...gridProps} width={size.width} height={size.height} />}
    </View>
  );
}

function MeasuredGrid<Asset extends MediaAsset>({
  assets,
  isLoading,
  hasMonthHeadings,
  scrollResetKey,
  getMetrics,
  renderTile,
  skeletonTile,
  header,
  emptyMessage,
  width,
  height,
}: MediaGridProps<Asset> & Size) {
  const { fontScale } = useWindowDimensions();
  const listRef = useRef<FlatList<GridRow>>(null);

  const metrics = useMemo(() => getMetrics(width, fontScale), [getMetrics, width, fontScale]);
  const rows = useMemo(() => {
    const headingHeight = hasMonthHeadings ? MONTH_HEADING_HEIGHT : null;
    return buildGridRows(assets, { ...metrics, headingHeight });
  }, [assets, metrics, hasMonthHeadings]);
  const content = useMemo<GridContent>(
    () => ({
      rows,
      metrics,
      scrollResetKey,
      renderTiles: ({ startIndex, endIndex }) =>
        assets.slice(startIndex, endIndex).map((asset) => renderTile(asset)),
    }),
    [assets, metrics, renderTile, rows, scrollResetKey],
  );
  const viewportRowCount = Math.max(Math.ceil(height / metrics.rowHeight), 1);
  const isEmpty = rows.length === 0 && !isLoading;

  // Mounted rows read `content` from context, so the list itself can update after they are painted.
  // It cannot wait if it has no rows mounted, or if its outdated rows would show below `rows`.
  const deferredRows = useDeferredValue(rows);
  const canDeferList = deferredRows.length > 0 && rows.length >= viewportRowCount;

  // Not a layout effect: those run again when a frozen screen returns, and would lose the offset.
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <GridContentProvider value={content}>
      <GridHeaderContext value={isEmpty ? null : header}>
        <MediaGridList
          ref={listRef}
          rows={canDeferList ? deferredRows : rows}
          viewportRowCount={viewportRowCount}
          emptyView={isEmpty ? <View style={styles.empty}>{emptyMessage}</View> : null}
          footer={
            isLoading ? (
              <SkeletonRows
                metrics={metrics}
                rowCount={rows.length === 0 ? viewportRowCount : 1}
                tile={skeletonTile}
              />
            ) : null
          }
        />
      </GridHeaderContext>
    </GridContentProvider>
  );
}

function SkeletonRows(props: { metrics: GridMetrics; rowCount: number; tile: ReactElement }) {
  const { metrics, rowCount, tile } = props;
  const tiles = Array.from({ length: metrics.columnCount }, () => tile);
  return (
    <Skeleton>
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <TileRow key={rowIndex} metrics={metrics} tiles={tiles} />
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  empty: { flexGrow: 1, padding: space.gutter },
});
