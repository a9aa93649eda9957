import { expect, test, vi } from "vitest";

import type { MediaCatalog } from "../../src/features/library/catalog";
import { createLibraryFixture, createVideo, createVideos, ignoreChange } from "./libraryFixture";

const albums = {
  Hiking: [createVideo("Summit.mp4"), createVideo("Trail.jpg", { type: "photo" })],
  Screenshots: [createVideo("Ticket.png", { type: "photo" })],
  Camera: createVideos(3_000),
};

async function listSummaries(catalog: MediaCatalog) {
  const summaries = catalog.listAlbumSummaries(new AbortController().signal);
  await vi.runAllTimersAsync();
  return (await summaries).map(({ name, assetCount, cover }) => [name, assetCount, cover.id]);
}

test("lists the albums that hold videos, largest first, with count and cover", async () => {
  const { library } = await createLibraryFixture({ albums });
  expect(await listSummaries(library.videos)).toEqual([
    ["Camera", 3_000, "Clip 1.mp4"],
    ["Hiking", 1, "Summit.mp4"],
  ]);
});

test("the photo catalog counts only photos", async () => {
  const { library } = await createLibraryFixture({ albums });
  expect(await listSummaries(library.photos)).toEqual([
    ["Hiking", 1, "Trail.jpg"],
    ["Screenshots", 1, "Ticket.png"],
  ]);
});

test("stops counting when the signal aborts", async () => {
  const { library, mediaLibrary } = await createLibraryFixture({ albums });
  const controller = new AbortController();
  void library.videos.listAlbumSummaries(controller.signal);
  await vi.advanceTimersByTimeAsync(0);
  mediaLibrary.listAssets.mockClear();

  controller.abort();
  await vi.runAllTimersAsync();

  expect(mediaLibrary.listAssets).not.toHaveBeenCalled();
});

test("an album's index holds all of that album", async () => {
  const { library } = await createLibraryFixture({ albums });
  const index = library.videos.getIndex("Camera");
  index.subscribe(ignoreChange);
  await vi.runAllTimersAsync();
  expect(index.getState().assets).toHaveLength(3_000);
});
