import { expect, test } from "vitest";

import { createSelection, getSelectionNumber } from "../../src/features/library/selection";
import { createVideo, createVideos } from "./libraryFixture";

function createSelectionOf(fileNames: string[], limit = 10) {
  const selection = createSelection(limit);
  for (const fileName of fileNames) selection.toggleAsset(createVideo(fileName));
  const getNumbers = () =>
    ["a", "b", "c"].map((id) => getSelectionNumber(selection.getState(), id));
  return { selection, getNumbers };
}

test("numbers assets in the order in which they were picked", () => {
  expect(createSelectionOf(["c", "a"]).getNumbers()).toEqual([2, null, 1]);
});

test("renumbers the later assets when one is deselected", () => {
  expect(createSelectionOf(["a", "b", "c", "a"]).getNumbers()).toEqual([null, 1, 2]);
});

test("refuses an asset beyond the limit", () => {
  const { selection, getNumbers } = createSelectionOf(["a", "b"], 2);
  expect(selection.toggleAsset(createVideo("c"))).toBe(false);
  expect(getNumbers()).toEqual([1, 2, null]);
});

test("allows deselecting at the limit", () => {
  expect(createSelectionOf(["a", "b", "b"], 2).getNumbers()).toEqual([1, null, null]);
});

test("selecting many keeps the first ones, up to the limit", () => {
  const selection = createSelection(2);
  const videos = createVideos(5);
  selection.selectAssets(videos);
  expect(selection.getState()).toEqual(videos.slice(0, 2));
});
