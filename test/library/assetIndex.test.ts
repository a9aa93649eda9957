import { expect, test, vi } from "vitest";

import { FIRST_PAGE_SIZE } from "../../src/features/library/assetPages";
import { createLibraryFixture, createVideo, createVideos, ignoreChange } from "./libraryFixture";

/** Returns once the first page has arrived. */
async function subscribeToIndex(videoCount: number) {
  const fixture = await createLibraryFixture({ assets: createVideos(videoCount) });
  const index = fixture.library.videos.getIndex();
  const publishedCounts: number[] = [];
  const unsubscribe = index.subscribe(({ assets }) => publishedCounts.push(assets.length));
  await vi.advanceTimersByTimeAsync(0);
  const getIds = () => index.getState().assets.map(({ id }) => id);
  return { ...fixture, index, publishedCounts, unsubscribe, getIds };
}

test("publishes a small first page before it requests the rest", async () => {
  const { index, mediaLibrary } = await subscribeToIndex(10_000);
  expect(mediaLibrary.listAssets).toHaveBeenCalledOnce();
  expect(index.getState().status).toBe("loading");
  expect(index.getState().assets).toHaveLength(FIRST_PAGE_SIZE);
});

test.each([0, FIRST_PAGE_SIZE, 10_000])("reads all of %i assets in order", async (videoCount) => {
  const { index, phone, getIds } = await subscribeToIndex(videoCount);
  await vi.runAllTimersAsync();
  expect(index.getState().status).toBe("complete");
  expect(getIds()).toEqual(phone.assets.map(({ id }) => id));
});

test("publishes 50,000 assets in fewer than ten steps", async () => {
  const { publishedCounts } = await subscribeToIndex(50_000);
  await vi.runAllTimersAsync();
  expect(publishedCounts.at(-1)).toBe(50_000);
  expect(publishedCounts.length).toBeLessThan(10);
});

test("lists no asset twice when one is added between two pages", async () => {
  const { phone, getIds } = await subscribeToIndex(500);
  phone.assets.unshift(createVideo("New.mp4"));
  await vi.runAllTimersAsync();
  expect(getIds()).toEqual([...new Set(getIds())]);
});

test("reloads after a change that happened during a load", async () => {
  const { library, phone, getIds } = await subscribeToIndex(500);
  phone.assets.unshift(createVideo("New.mp4"));
  void library.refresh();
  await vi.runAllTimersAsync();
  expect(getIds()).toEqual(phone.assets.map(({ id }) => id));
});

test("replaces a complete index in one step", async () => {
  const { phone, emitChange, publishedCounts } = await subscribeToIndex(5_000);
  await vi.runAllTimersAsync();
  publishedCounts.length = 0;

  phone.assets.pop();
  emitChange();
  await vi.runAllTimersAsync();

  expect(publishedCounts).toEqual([4_999]);
});

test("reloads once for a burst of change events", async () => {
  const { mediaLibrary, emitChange } = await subscribeToIndex(5);
  mediaLibrary.listAssets.mockClear();
  for (let count = 0; count < 20; count++) emitChange();
  await vi.runAllTimersAsync();
  expect(mediaLibrary.listAssets).toHaveBeenCalledOnce();
});

test("refresh resolves with the index reloaded, even without a change event", async () => {
  const { library, phone, getIds } = await subscribeToIndex(0);
  phone.assets.push(createVideo("New.mp4"));
  await library.refresh();
  expect(getIds()).toEqual(["New.mp4"]);
});

test("defers a reload until the index has a subscriber again", async () => {
  const { index, phone, mediaLibrary, emitChange, unsubscribe, getIds } = await subscribeToIndex(5);
  unsubscribe();
  phone.assets = [createVideo("New.mp4")];
  emitChange();
  await vi.runAllTimersAsync();
  expect(mediaLibrary.listAssets).toHaveBeenCalledOnce();

  index.subscribe(ignoreChange);
  await vi.runAllTimersAsync();
  expect(getIds()).toEqual(["New.mp4"]);
});

test("a failed page fails the index until the next refresh", async () => {
  const { library, index, mediaLibrary } = await subscribeToIndex(500);
  mediaLibrary.listAssets.mockRejectedValueOnce(new Error("Cursor closed"));
  await vi.runAllTimersAsync();
  expect(index.getState().status).toBe("failed");

  void library.refresh();
  await vi.runAllTimersAsync();
  expect(index.getState().status).toBe("complete");
});
