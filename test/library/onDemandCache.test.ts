import { afterEach, beforeEach, expect, test, vi } from "vitest";

import { createOnDemandCache } from "../../src/features/library/onDemandCache";
import { sleep } from "../../src/shared/async";
import { createVideo } from "./libraryFixture";

const LOAD_DURATION_MS = 100;

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** A cache whose values count the loads so far. */
function createCountingCache() {
  const loadedIds: string[] = [];
  const evictedIds: string[] = [];
  const cache = createOnDemandCache<number>({
    capacity: 3,
    concurrency: 2,
    initialValues: [],
    async loadValue({ id }) {
      const loadCount = loadedIds.push(id);
      await sleep(LOAD_DURATION_MS);
      return loadCount;
    },
    onEvict: (assetId) => evictedIds.push(assetId),
  });
  const subscribe = (id: string, listener = () => {}) => cache.subscribe(createVideo(id), listener);

  async function readInTurn(...ids: string[]) {
    for (const id of ids) {
      const unsubscribe = subscribe(id);
      await vi.runAllTimersAsync();
      unsubscribe();
    }
  }

  return { cache, loadedIds, evictedIds, subscribe, readInTurn };
}

test("runs no more loads at once than its concurrency", async () => {
  const { subscribe, loadedIds } = createCountingCache();
  for (const id of ["a", "b", "c"]) subscribe(id);
  await vi.advanceTimersByTimeAsync(LOAD_DURATION_MS - 1);
  expect(loadedIds).toEqual(["a", "b"]);
});

test("skips a queued load whose subscriber has left", async () => {
  const { subscribe, loadedIds } = createCountingCache();
  subscribe("a");
  subscribe("b");
  const unsubscribe = subscribe("c");
  subscribe("d");
  unsubscribe();
  await vi.runAllTimersAsync();
  expect(loadedIds).toEqual(["a", "b", "d"]);
});

test("shares one load among the subscribers of an asset", async () => {
  const { subscribe, loadedIds } = createCountingCache();
  const listeners = [vi.fn(), vi.fn()];
  for (const listener of listeners) subscribe("a", listener);
  await vi.runAllTimersAsync();
  expect(loadedIds).toEqual(["a"]);
  for (const listener of listeners) expect(listener).toHaveBeenCalledOnce();
});

test("does not load a cached value again", async () => {
  const { readInTurn, loadedIds } = createCountingCache();
  await readInTurn("a", "a");
  expect(loadedIds).toEqual(["a"]);
});

test("evicts the least recently used value", async () => {
  const { readInTurn, evictedIds } = createCountingCache();
  await readInTurn("a", "b", "c", "a", "d");
  expect(evictedIds).toEqual(["b"]);
});

test("never evicts a value that has a subscriber", async () => {
  const { subscribe, readInTurn, evictedIds } = createCountingCache();
  subscribe("a");
  await readInTurn("b", "c", "d", "e");
  expect(evictedIds).toEqual(["b", "c"]);
});

test("keeps an invalidated value readable until its reload finishes", async () => {
  const { cache, subscribe } = createCountingCache();
  subscribe("a");
  await vi.runAllTimersAsync();

  cache.invalidate(() => true);
  expect(cache.getValue("a")).toBe(1);
  await vi.runAllTimersAsync();
  expect(cache.getValue("a")).toBe(2);
});

test("reloads an invalidated value only when it has a subscriber again", async () => {
  const { cache, readInTurn, loadedIds } = createCountingCache();
  await readInTurn("a", "b");
  cache.invalidate(() => true);
  await readInTurn("b");
  expect(loadedIds).toEqual(["a", "b", "b"]);
});
