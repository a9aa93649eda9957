import * as fc from "fast-check";
import { describe, expect, onTestFinished, test, vi } from "vitest";

import type { MediaAsset } from "../../src/features/library/types";
import {
  getSortedVideos,
  indexVideo,
  searchVideos,
  sortVideos,
  type VideoSortOrder,
} from "../../src/features/library/videoQuery";
import { createVideo } from "./libraryFixture";

function searchFileNames(fileNames: string[], searchText: string) {
  const videos = fileNames.map((fileName) => indexVideo(createVideo(fileName)));
  return searchVideos(videos, searchText).map(({ fileName }) => fileName);
}

function getSortedFileNames(videos: MediaAsset[], sortOrder: VideoSortOrder) {
  return sortVideos(videos.map(indexVideo), sortOrder).map(({ fileName }) => fileName);
}

function sortByName(fileNames: string[]) {
  return getSortedFileNames(
    fileNames.map((fileName) => createVideo(fileName)),
    "name",
  );
}

describe("searchVideos", () => {
  test.each([
    ["LAKE", "Lake morning.mp4"],
    ["orni", "Lake morning.mp4"],
    ["  morning   lake ", "Lake morning.mp4"],
    ["ete", "Été à Paris.mp4"],
    ["ÉTÉ", "ete a paris.mp4"],
    ["été", "E\u0301te\u0301.mp4"],
    ["strasse", "Straße.mp4"],
    ["lodz", "Łódź.mp4"],
    ["tromso", "TROMSØ.mp4"],
    ["istanbul", "İstanbul.mp4"],
    ["οδος", "ΟΔΌΣΤΡΩΜΑ.mp4"],
    ["日本", "去日本旅行.mp4"],
    ["ＡＢＣ", "abc.mp4"],
    ["mum’s", "Mum's birthday.mp4"],
    ["100% (", "100% (final).mp4"],
    ["img_0042.mov", "IMG_0042.MOV"],
    ["mkv", "Desert.mkv"],
  ])("%j finds %j", (searchText, fileName) => {
    expect(searchFileNames([fileName, "Other.mp4"], searchText)).toEqual([fileName]);
  });

  test("requires every term", () => {
    expect(searchFileNames(["Lake morning.mp4"], "lake evening")).toEqual([]);
  });

  test("does not match a digit against part of the extension", () => {
    expect(searchFileNames(["Clip 3.mp4", "Clip 4.mp4"], "clip 4")).toEqual(["Clip 4.mp4"]);
  });

  test("keeps every video for blank text", () => {
    expect(searchFileNames(["a.mp4", "b.mp4"], "  ")).toEqual(["a.mp4", "b.mp4"]);
  });
});

describe("sortVideos", () => {
  const videosByDate = [
    createVideo("undated", { createdAt: null }),
    createVideo("new", { createdAt: 2_000 }),
    createVideo("old", { createdAt: 1_000 }),
  ];

  test("orders newest first, with undated videos last", () => {
    expect(getSortedFileNames(videosByDate, "newest")).toEqual(["new", "old", "undated"]);
  });

  test("orders oldest first, with undated videos last", () => {
    expect(getSortedFileNames(videosByDate, "oldest")).toEqual(["old", "new", "undated"]);
  });

  test("orders longest first, with unknown durations last", () => {
    const videos = [
      createVideo("unknown", { durationMs: null }),
      createVideo("short", { durationMs: 5_000 }),
      createVideo("long", { durationMs: 90_000 }),
    ];
    expect(getSortedFileNames(videos, "longest")).toEqual(["long", "short", "unknown"]);
  });

  test("orders names regardless of case and accents", () => {
    expect(sortByName(["Zoo", "École", "apple", "Fox"])).toEqual(["apple", "École", "Fox", "Zoo"]);
  });

  test("ignores leading zeros in numbers", () => {
    expect(sortByName(["S1E10", "S01E009", "S1E2"])).toEqual(["S1E2", "S01E009", "S1E10"]);
  });

  test("orders the numbers in names by value", () => {
    const createName = (value: number) => `Part ${value} of the trip`;
    const property = fc.property(fc.array(fc.maxSafeNat()), (values) => {
      const expectedNames = [...values].sort((first, second) => first - second).map(createName);
      expect(sortByName(values.map(createName))).toEqual(expectedNames);
    });
    fc.assert(property, { seed: 3 });
  });

  test("calls no string method that is native on Hermes", () => {
    const videos = ["é", "ü", "日本"].map((fileName) => indexVideo(createVideo(fileName)));
    const normalize = vi.spyOn(String.prototype, "normalize");
    const localeCompare = vi.spyOn(String.prototype, "localeCompare");
    onTestFinished(() => void vi.restoreAllMocks());

    sortVideos(videos, "name");

    expect(normalize).not.toHaveBeenCalled();
    expect(localeCompare).not.toHaveBeenCalled();
  });
});

describe("getSortedVideos", () => {
  const createIndex = (...fileNames: string[]) =>
    fileNames.map((fileName) => indexVideo(createVideo(fileName)));

  test("returns the memoised array for the same videos and order", () => {
    const videos = createIndex("b", "a");
    expect(getSortedVideos(videos, "name")).toBe(getSortedVideos(videos, "name"));
  });

  test("sorts again for another order", () => {
    const videos = createIndex("b", "a");
    getSortedVideos(videos, "name");
    expect(getSortedVideos(videos, "newest")).toEqual(videos);
  });

  test("sorts again for other videos", () => {
    getSortedVideos(createIndex("b", "a"), "name");
    expect(getSortedVideos(createIndex("d", "c"), "name")).toEqual(createIndex("c", "d"));
  });
});
