import { expect, test, vi } from "vitest";

import type { MediaCatalog } from "../../src/features/library/catalog";
import { createLibraryFixture, createVideo, createVideos, ignoreChange } from "./libraryFixture";

const albums = {
  Camera: createVideos(3_000),
  Hiking: [
    createVideo("Summit.mp4", { createdAt: Date.UTC(2026, 11, 1) }),
    createVideo("Trail.jpg", { type: "photo" }),
  ],
  Screenshots: [createVideo("Ticket.png", { type: "photo" })],
};

async function listNamesAndCovers(catalog: MediaCatalog) {
  return (await catalog.listAlbums()).map(({ album, cover }) => [album.name, cover.id]);
}

test("lists the albums that hold videos, with the newest cover first", async () => {
  const { library } = await createLibraryFixture({ albums });
  expect(await listNamesAndCovers(library.videos)).toEqual([
    ["Hiking", "Summit.mp4"],
    ["Camera", "Clip 1.mp4"],
  ]);
});

test("the photo catalog lists only the albums that hold photos", async () => {
  const { library } = await createLibraryFixture({ albums });
  expect(await listNamesAndCovers(library.photos)).toEqual([
    ["Hiking", "Trail.jpg"],
    ["Screenshots", "Ticket.png"],
  ]);
});

test("counts an album of several pages", async () => {
  const { library } = await createLibraryFixture({ albums });
  const count = library.videos.countAlbumAssets("Camera", new AbortController().signal);
  await vi.runAllTimersAsync();
  expect(await count).toBe(3_000);
});

test("stops counting when the signal aborts", async () => {
  const { library, mediaLibrary } = await createLibraryFixture({ albums });
  const controller = new AbortController();
  void library.videos.countAlbumAssets("Camera", controller.signal);
  await vi.advanceTimersByTimeAsync(0);

  controller.abort();
  await vi.runAllTimersAsync();

  expect(mediaLibrary.listAssets).toHaveBeenCalledOnce();
});

test("an album's index holds all of that album", async () => {
  const { library } = await createLibraryFixture({ albums });
  const index = library.videos.getIndex("Camera");
  index.subscribe(ignoreChange);
  await vi.runAllTimersAsync();
  expect(index.getState().assets).toHaveLength(3_000);
});
