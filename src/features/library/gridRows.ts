import { addMonths } from "date-fns/addMonths";
import { startOfMonth } from "date-fns/startOfMonth";

import type { MediaAsset } from "./types";

export interface GridRow {
  /** The row holds the assets from `startIndex` up to, but not including, `endIndex`. */
  startIndex: number;
  endIndex: number;
  /** Set on the first row of each month. `monthStart` is null for assets without a date. */
  heading: { monthStart: number | null } | null;
  offset: number;
  /** Includes the heading. */
  height: number;
}

interface GridRowOptions {
  columnCount: number;
  rowHeight: number;
  /** Null lays the assets out without month headings. */
  headingHeight: number | null;
}

/** Finds the run of assets from `startIndex` that share a month, without a Date per asset. */
function findMonthSection(assets: readonly MediaAsset[], startIndex: number) {
  const firstCreatedAt = assets[startIndex]?.createdAt ?? null;
  let endIndex = startIndex + 1;
  if (firstCreatedAt === null) {
    while (assets[endIndex]?.createdAt === null) endIndex += 1;
    return { monthStart: null, endIndex };
  }
  const monthStart = startOfMonth(firstCreatedAt).getTime();
  const monthEnd = addMonths(monthStart, 1).getTime();
  for (; endIndex < assets.length; endIndex += 1) {
    const createdAt = assets[endIndex]?.createdAt ?? null;
    if (createdAt === null || createdAt < monthStart || createdAt >= monthEnd) break;
  }
  return { monthStart, endIndex };
}

/** Computes every row's offset, so the list can scroll to any position without measuring. */
export function buildGridRows(
  assets: readonly MediaAsset[],
  { columnCount, rowHeight, headingHeight }: GridRowOptions,
): GridRow[] {
  const rows: GridRow[] = [];
  let sectionEndIndex = headingHeight === null ? assets.length : 0;
  let startIndex = 0;
  let offset = 0;
  while (startIndex < assets.length) {
    let heading: GridRow["heading"] = null;
    let height = rowHeight;
    if (headingHeight !== null && startIndex === sectionEndIndex) {
      const section = findMonthSection(assets, startIndex);
      sectionEndIndex = section.endIndex;
      heading = { monthStart: section.monthStart };
      height += headingHeight;
    }
    const endIndex = Math.min(startIndex + columnCount, sectionEndIndex);
    rows.push({ startIndex, endIndex, heading, offset, height });
    startIndex = endIndex;
    offset += height;
  }
  return rows;
}

/** Appends empty rows of zero height until there are `minRowCount`. An empty grid stays empty. */
export function padGridRows(rows: readonly GridRow[], minRowCount: number): readonly GridRow[] {
  const lastRow = rows.at(-1);
  if (!lastRow || rows.length >= minRowCount) return rows;
  const emptyRow: GridRow = {
    startIndex: lastRow.endIndex,
    endIndex: lastRow.endIndex,
    heading: null,
    offset: lastRow.offset + lastRow.height,
    height: 0,
  };
  return Array.from({ length: minRowCount }, (_, rowIndex) => rows[rowIndex] ?? emptyRow);
}
