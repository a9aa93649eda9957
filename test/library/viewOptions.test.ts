import { expect, test, vi } from "vitest";

import { createLibraryFixture } from "./libraryFixture";

test("starts with the newest of all videos", async () => {
  const { library } = await createLibraryFixture();
  const expectedOptions = { sortOrder: "newest", supportedOnly: false, album: null };
  expect(library.videoViewOptions.getState()).toEqual(expectedOptions);
});

test("keeps the sort order and filters across a relaunch", async () => {
  const options = {
    sortOrder: "name",
    supportedOnly: true,
    album: { id: "7", name: "Hiking" },
  } as const;
  const { library, storedEntries } = await createLibraryFixture();
  library.videoViewOptions.updateOptions(options);
  await vi.runAllTimersAsync();

  const relaunch = await createLibraryFixture({}, storedEntries);

  expect(relaunch.library.videoViewOptions.getState()).toEqual(options);
});

test("an unknown stored sort order loses no other option", async () => {
  const record = JSON.stringify({ version: 1, data: { sortOrder: "size", supportedOnly: true } });
  const storedEntries = new Map([["sofabeam/viewOptions/video", record]]);
  const { library } = await createLibraryFixture({}, storedEntries);
  const expectedOptions = { sortOrder: "newest", supportedOnly: true, album: null };
  expect(library.videoViewOptions.getState()).toEqual(expectedOptions);
});
