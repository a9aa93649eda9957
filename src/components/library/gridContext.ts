/** The grid passes these through context, so that a change does not re-render its FlatList. */
import { createContext, type ReactNode } from "react";

import type { GridRow } from "../../features/library/gridRows";
import { createRequiredContext } from "../../shared/react/createRequiredContext";

export interface GridMetrics {
  columnCount: number;
  tileWidth: number;
  /** Includes the space below the tiles. */
  rowHeight: number;
  columnGap: number;
  paddingHorizontal: number;
}

export interface GridContent {
  rows: readonly GridRow[];
  metrics: GridMetrics;
  scrollResetKey: string | undefined;
  renderTiles(row: GridRow): ReactNode[];
}

export const [GridContentProvider, useGridContent] =
  createRequiredContext<GridContent>("GridContent");

export const GridHeaderContext = createContext<ReactNode>(null);
