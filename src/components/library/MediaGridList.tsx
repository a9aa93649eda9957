import {
  memo,
  useCallback,
  useContext,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from "react";
import {
  FlatList,
  Platform,
  StyleSheet,
  View,
  type ListRenderItemInfo,
  type ViewToken,
} from "react-native";

import { useLibrary } from "../../features/library/context";
import { padGridRows, type GridRow } from "../../features/library/gridRows";
import { createStore } from "../../shared/store";
import { ThemedRefreshControl } from "../ThemedRefreshControl";
import { GridHeaderContext } from "./gridContext";
import { MediaGridRow } from "./MediaGridRow";

/** In viewport heights: the visible one, and one above and below it. */
const WINDOW_SIZE = 3;
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 1 };
/** A browser treats every scroll as a drag, including the return to the top after a search. */
const KEYBOARD_DISMISS_MODE = Platform.OS === "web" ? "none" : "on-drag";

function GridHeader() {
  return useContext(GridHeaderContext);
}

/** Row heights are computed, so the default cell's extra view and layout event are not needed. */
function UnmeasuredCell({ children }: { children: ReactNode }) {
  return children;
}

interface MediaGridListProps {
  ref: Ref<FlatList<GridRow>>;
  rows: readonly GridRow[];
  viewportRowCount: number;
  emptyView: ReactElement | null;
  footer: ReactElement | null;
}

/** Scrolls the grid and decides which rows are mounted. Each row reads its own content. */
export const MediaGridList = memo(function MediaGridList({
  ref,
  rows,
  viewportRowCount,
  emptyView,
  footer,
}: MediaGridListProps) {
  const library = useLibrary();
  const [headerHeight, setHeaderHeight] = useState(0);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const [visibleRowIndexes] = useState(() => createStore<readonly (number | null)[]>([]));

  // The rows of the first viewport stay mounted, so they can fill without a render of the list.
  const paddedRows = useMemo(() => padGridRows(rows, viewportRowCount), [rows, viewportRowCount]);
  const renderRow = useCallback(
    ({ index }: ListRenderItemInfo<GridRow>) => (
      <MediaGridRow
        rowIndex={index}
        isInFirstViewport={index < viewportRowCount}
        visibleRowIndexes={visibleRowIndexes}
      />
    ),
    [viewportRowCount, visibleRowIndexes],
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
      ref={ref}
      testID="media-grid"
      data={paddedRows}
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
      keyboardDismissMode={KEYBOARD_DISMISS_MODE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}>
          <GridHeader />
        </View>
      }
      ListEmptyComponent={emptyView}
      ListFooterComponent={footer}
      refreshControl={<ThemedRefreshControl refreshing={isRefreshing} onRefresh={refreshLibrary} />}
    />
  );
});

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
