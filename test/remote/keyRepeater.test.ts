import { afterEach, beforeEach, expect, it, vi } from "vitest";

import { getRepeatDelay, startKeyRepeat } from "../../src/features/remote/keyRepeater";
import { sleep } from "../../src/shared/async";
import { REMOTE_KEYS } from "../../src/tv/types";

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

it("repeats only arrow and volume keys", () => {
  const repeatableKeys = REMOTE_KEYS.filter((key) => getRepeatDelay(key) !== null);
  expect(repeatableKeys).toEqual(["VOL_UP", "VOL_DOWN", "UP", "DOWN", "LEFT", "RIGHT"]);
});

it("presses every 150 ms until it is stopped", async () => {
  const pressKey = vi.fn(async () => true);
  const stopRepeat = startKeyRepeat("UP", pressKey);
  await vi.advanceTimersByTimeAsync(450);
  stopRepeat();
  await vi.advanceTimersByTimeAsync(1000);
  expect(pressKey).toHaveBeenCalledTimes(4);
});

it("builds no backlog while the TV is slow", async () => {
  const pressKey = vi.fn(() => sleep(2000).then(() => true));
  const stopRepeat = startKeyRepeat("VOL_UP", pressKey);
  await vi.advanceTimersByTimeAsync(1900);
  stopRepeat();
  await vi.runAllTimersAsync();
  expect(pressKey).toHaveBeenCalledOnce();
});

it("stops at the first failed press", async () => {
  const pressKey = vi.fn(async () => false);
  startKeyRepeat("UP", pressKey);
  await vi.advanceTimersByTimeAsync(1000);
  expect(pressKey).toHaveBeenCalledOnce();
});
