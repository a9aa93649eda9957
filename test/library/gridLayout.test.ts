import * as fc from "fast-check";
import { describe, expect, test } from "vitest";

import { buildGridRows, padGridRows } from "../../src/features/library/gridRows";
import { getVideoGridMetrics } from "../../src/screens/videoPicker/tileMetrics";
import { createVideo, createVideos } from "./libraryFixture";

const OPTIONS = { columnCount: 2, rowHeight: 100, headingHeight: 30 };
const JUNE_START = new Date(2026, 5, 1).getTime();
const MAY_START = new Date(2026, 4, 1).getTime();

function createDatedVideos(timestamps: (number | null)[]) {
  return timestamps.map((createdAt, index) => createVideo(`${index}.mp4`, { createdAt }));
}

describe("buildGridRows", () => {
  test("fills each row before the next when there are no headings", () => {
    expect(buildGridRows(createVideos(3), { ...OPTIONS, headingHeight: null })).toEqual([
      { startIndex: 0, endIndex: 2, heading: null, offset: 0, height: 100 },
      { startIndex: 2, endIndex: 3, heading: null, offset: 100, height: 100 },
    ]);
  });

  test("starts a row with a heading at each month boundary, in local time", () => {
    const videos = createDatedVideos([JUNE_START + 2, JUNE_START + 1, JUNE_START, JUNE_START - 1]);
    expect(buildGridRows(videos, OPTIONS)).toEqual([
      { startIndex: 0, endIndex: 2, heading: { monthStart: JUNE_START }, offset: 0, height: 130 },
      { startIndex: 2, endIndex: 3, heading: null, offset: 130, height: 100 },
      { startIndex: 3, endIndex: 4, heading: { monthStart: MAY_START }, offset: 230, height: 130 },
    ]);
  });

  test("groups undated assets under one heading", () => {
    const rows = buildGridRows(createDatedVideos([JUNE_START, null, null, null]), OPTIONS);
    const expectedHeadings = [{ monthStart: JUNE_START }, { monthStart: null }, null];
    expect(rows.map(({ heading }) => heading)).toEqual(expectedHeadings);
  });

  test("puts every asset in exactly one row, whatever the dates", () => {
    const timestamps = fc.array(fc.option(fc.integer({ min: -1e10, max: 1e10 })));
    const columnCounts = fc.integer({ min: 1, max: 6 });
    const property = fc.property(timestamps, columnCounts, (createdAts, columnCount) => {
      const videos = createDatedVideos(createdAts);
      const rows = buildGridRows(videos, { ...OPTIONS, columnCount });
      expect(rows.flatMap((row) => videos.slice(row.startIndex, row.endIndex))).toEqual(videos);
    });
    fc.assert(property, { seed: 3 });
  });
});

describe("getVideoGridMetrics", () => {
  test.each([
    [360, 2],
    [430, 2],
    [820, 4],
    [1180, 6],
  ])("a width of %i has %i columns", (width, columnCount) => {
    expect(getVideoGridMetrics(width, 1).columnCount).toBe(columnCount);
  });

  test("the largest text leaves one column on a phone", () => {
    expect(getVideoGridMetrics(390, 3).columnCount).toBe(1);
  });

  test("rows grow with the text", () => {
    const { rowHeight } = getVideoGridMetrics(390, 1);
    expect(getVideoGridMetrics(390, 1.15).rowHeight).toBeGreaterThan(rowHeight);
  });
});

describe("padGridRows", () => {
  const createRows = (videoCount: number) =>
    buildGridRows(createVideos(videoCount), { ...OPTIONS, headingHeight: null });

  test("appends rows without assets or height", () => {
    const rows = createRows(1);
    const emptyRow = { startIndex: 1, endIndex: 1, heading: null, offset: 100, height: 0 };
    expect(padGridRows(rows, 3)).toEqual([rows[0], emptyRow, emptyRow]);
  });

  test("returns enough rows unchanged", () => {
    const rows = createRows(8);
    expect(padGridRows(rows, 3)).toBe(rows);
  });

  test("leaves an empty grid empty", () => {
    expect(padGridRows([], 3)).toEqual([]);
  });
});
