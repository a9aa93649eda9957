import { describe, expect, test, vi } from "vitest";

import { MAX_CACHED_MEDIA_ITEMS } from "../../src/features/library/fileInfoCache";
import type { OnDemandCache } from "../../src/features/library/onDemandCache";
import { MAX_CACHED_THUMBNAILS } from "../../src/features/library/thumbnailCache";
import type { MediaAsset } from "../../src/features/library/types";
import { createDeferred } from "../../src/shared/async";
import { createLibraryFixture, createVideo, createVideos, ignoreChange } from "./libraryFixture";

const video = createVideo("Lake.mkv");

async function loadValues<Value>(cache: OnDemandCache<Value>, assets: MediaAsset[]) {
  for (const asset of assets) {
    const unsubscribe = cache.subscribe(asset, ignoreChange);
    await vi.runAllTimersAsync();
    unsubscribe();
  }
}

describe("thumbnails", () => {
  test("deletes the files of evicted thumbnails", async () => {
    const { library, thumbnailFiles } = await createLibraryFixture();
    await loadValues(library.thumbnails, createVideos(MAX_CACHED_THUMBNAILS + 20));
    expect(thumbnailFiles.size).toBe(MAX_CACHED_THUMBNAILS);
  });

  test("reuses a file from the previous launch", async () => {
    const { library, storedEntries } = await createLibraryFixture();
    await loadValues(library.thumbnails, [video]);

    const relaunch = await createLibraryFixture({}, storedEntries);
    await loadValues(relaunch.library.thumbnails, [video]);

    expect(relaunch.library.thumbnails.getValue(video.id)).toBe("file:///thumbnails/1.jpg");
    expect(relaunch.mediaLibrary.createVideoThumbnail).not.toHaveBeenCalled();
  });

  test("counts files from the previous launch towards the capacity", async () => {
    const { library, storedEntries } = await createLibraryFixture();
    await loadValues(library.thumbnails, createVideos(MAX_CACHED_THUMBNAILS));

    const relaunch = await createLibraryFixture({}, storedEntries);
    await loadValues(relaunch.library.thumbnails, [video]);

    expect(relaunch.mediaLibrary.deleteVideoThumbnail).toHaveBeenCalledOnce();
  });

  test("deletes the old file when a thumbnail is recreated", async () => {
    const { library, thumbnailFiles } = await createLibraryFixture();
    await loadValues(library.thumbnails, [video]);
    library.thumbnails.invalidate(() => true);
    await loadValues(library.thumbnails, [video]);
    expect([...thumbnailFiles]).toEqual(["file:///thumbnails/2.jpg"]);
  });

  test("retries an unreadable video only after a refresh", async () => {
    const { library, mediaLibrary } = await createLibraryFixture();
    mediaLibrary.createVideoThumbnail.mockRejectedValueOnce(new Error("No video track"));
    await loadValues(library.thumbnails, [video, video]);
    expect(library.thumbnails.getValue(video.id)).toBeNull();

    await library.refresh();
    await loadValues(library.thumbnails, [video]);
    expect(library.thumbnails.getValue(video.id)).toBe("file:///thumbnails/1.jpg");
  });

  test("gives up on a call that hangs, and deletes the file that it writes later", async () => {
    const { library, mediaLibrary } = await createLibraryFixture();
    const creation = createDeferred<string>();
    mediaLibrary.createVideoThumbnail.mockReturnValueOnce(creation.promise);
    await loadValues(library.thumbnails, [video]);
    expect(library.thumbnails.getValue(video.id)).toBeNull();

    creation.resolve("file:///late.jpg");
    await vi.runAllTimersAsync();
    expect(mediaLibrary.deleteVideoThumbnail).toHaveBeenCalledWith("file:///late.jpg");
  });
});

describe("file info", () => {
  test("keeps the number of stored MediaItem records bounded", async () => {
    const { library, storedEntries } = await createLibraryFixture();
    await loadValues(library.fileInfo, createVideos(MAX_CACHED_MEDIA_ITEMS + 20));
    expect(storedEntries.size).toBe(MAX_CACHED_MEDIA_ITEMS);
  });

  test("gives a stored size at launch, then verifies it", async () => {
    const { library, storedEntries } = await createLibraryFixture();
    await loadValues(library.fileInfo, [video]);

    const relaunch = await createLibraryFixture({}, storedEntries);
    const { fileInfo } = relaunch.library;
    expect(fileInfo.getValue(video.id)).toMatchObject({ sizeBytes: 1_000 });

    relaunch.mediaLibrary.locateFile.mockResolvedValue({ status: "missing" });
    await loadValues(fileInfo, [video]);
    expect(fileInfo.getValue(video.id)).toEqual({ status: "missing" });
  });

  test("never downloads a video that is in iCloud", async () => {
    const { library, mediaLibrary } = await createLibraryFixture();
    mediaLibrary.locateFile.mockResolvedValue({ status: "inCloud" });
    await loadValues(library.fileInfo, [video]);
    expect(library.fileInfo.getValue(video.id)).toEqual({ status: "inCloud" });
    expect(mediaLibrary.downloadFile).not.toHaveBeenCalled();
  });

  test("does not report a failed lookup as a missing file", async () => {
    const { library, mediaLibrary } = await createLibraryFixture();
    mediaLibrary.locateFile.mockRejectedValue(new Error("I/O error"));
    await loadValues(library.fileInfo, [video]);
    expect(library.fileInfo.getValue(video.id)).toEqual({ status: "unknown" });
  });
});
