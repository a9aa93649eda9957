import {
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from "react";
import {
  FlatList,
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
  type ListRenderItemInfo,
  type ViewToken,
} from "react-native";

import { useLibrary } from "../../features/library/context";
import { buildGridRows, type GridRow } from "../../features/library/gridRows";
import type { MediaAsset } from "../../features/library/types";
import { createStore } from "../../shared/store";
import { space } from "../theme";
import { ThemedRefreshControl } from "../ThemedRefreshControl";
import { MediaGridRow, MONTH_HEADING_HEIGHT, TileRow, type GridMetrics } from "./MediaGridRow";
import { Skeleton } from "./Skeleton";

/** In viewport heights: the visible one, and one above and below it. */
const WINDOW_SIZE = 3;
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 1 };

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
  const library = useLibrary();
  const { fontScale } = useWindowDimensions();
  const listRef = useRef<FlatList<GridRow>>(null);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const [visibleRowIndexes] = useState(() => createStore<readonly (number | null)[]>([]));

  const metrics = useMemo(() => getMetrics(width, fontScale), [getMetrics, width, fontScale]);
  const rows = useMemo(() => {
    const headingHeight = hasMonthHeadings ? MONTH_HEADING_HEIGHT : null;
    return buildGridRows(assets, { ...metrics, headingHeight });
  }, [assets, metrics, hasMonthHeadings]);
  const viewportRowCount = Math.max(Math.ceil(height / metrics.rowHeight), 1);
  const isEmpty = rows.length === 0 && !isLoading;

  // Not a layout effect: those run again when a frozen screen returns, and would lose the offset.
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  const renderTiles = useCallback(
    (row: GridRow) => assets.slice(row.startIndex, row.endIndex).map((asset) => renderTile(asset)),
    [assets, renderTile],
  );
  const renderRow = useCallback(
    ({ item, index }: ListRenderItemInfo<GridRow>) => (
      <MediaGridRow
        row={item}
        rowIndex={index}
        isInFirstViewport={index < viewportRowCount}
        metrics={metrics}
        visibleRowIndexes={visibleRowIndexes}
        renderTiles={renderTiles}
      />
    ),
    [metrics, viewportRowCount, visibleRowIndexes, renderTiles],
  );
  const updateVisibleRows = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken[] }) =>
      visibleRowIndexes.setState(viewableItems.map(({ index }) => index)),
    [visibleRowIndexes],
  );

  async function refreshLibrary() {
    setIsRefreshing(true);
    await library.refresh();
    setIsRefreshing(false);
  }

  return (
    <FlatList
      ref={listRef}
      testID="media-grid"
      data={rows}
      renderItem={renderRow}
      CellRendererComponent={UnmeasuredCell}
      keyExtractor={(_row, index) => String(index)}
      getItemLayout={(data, index) => ({
        index,
        offset: headerHeight + (data?.[index]?.offset ?? 0),
        length: data?.[index]?.height ?? 0,
      })}
      initialNumToRender={viewportRowCount}
      maxToRenderPerBatch={viewportRowCount}
      windowSize={WINDOW_SIZE}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={updateVisibleRows}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}>
          {!isEmpty && header}
        </View>
      }
      ListEmptyComponent={isEmpty ? <View style={styles.empty}>{emptyMessage}</View> : null}
      ListFooterComponent={
        isLoading ? (
          <SkeletonRows
            metrics={metrics}
            rowCount={rows.length === 0 ? viewportRowCount : 1}
            tile={skeletonTile}
          />
        ) : null
      }
      refreshControl={<ThemedRefreshControl refreshing={isRefreshing} onRefresh={refreshLibrary} />}
    />
  );
}

/** Row heights are computed, so the default cell's extra view and layout event are not needed. */
function UnmeasuredCell({ children }: { children: ReactNode }) {
  return children;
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
  content: { flexGrow: 1 },
  empty: { flexGrow: 1, padding: space.gutter },
});
