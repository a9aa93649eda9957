import { afterEach, beforeEach, expect, it, vi } from "vitest";

import { createMemoryStorage } from "../../dev/memoryStorage";
import { startInterstitialRule } from "../../src/features/ads/interstitialRule";
import { createSettingsStore } from "../../src/features/settings/storage";
import { createEmitter } from "../../src/shared/emitter";
import { openDatabase } from "../../src/shared/storage/database";
import { createStore } from "../../src/shared/store";
import { createRecordingAdSlot } from "../support/recordingAdSlot";

const MINUTE_MS = 60_000;

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

async function startRule(entries = new Map()) {
  const adSlot = createRecordingAdSlot();
  const ended = createEmitter();
  const foreground = createStore(true);
  const settings = createSettingsStore(await openDatabase(createMemoryStorage(entries)));
  startInterstitialRule({ adSlot, engine: { ended }, settings, foreground });

  async function endSession(reason = "userStop", status = "stopped") {
    ended.emit({ session: { status }, reason });
    await vi.advanceTimersByTimeAsync(0);
  }
  return { adSlot, foreground, settings, endSession };
}

it.each(["userStop", "finished", "stoppedOnTv", "disconnect"])(
  "requests an interstitial after a session ends with %s",
  async (reason) => {
    const { adSlot, endSession } = await startRule();
    await endSession(reason);
    expect(adSlot.interstitialRequestCount).toBe(1);
  },
);

it.each(["replaced", "switchTv", "takenOver", "interrupted"])(
  "requests none after a session ends with %s",
  async (reason) => {
    const { adSlot, endSession } = await startRule();
    await endSession(reason);
    expect(adSlot.interstitialRequestCount).toBe(0);
  },
);

it("requests none when a failed session is stopped", async () => {
  const { adSlot, endSession } = await startRule();
  await endSession("userStop", "error");
  expect(adSlot.interstitialRequestCount).toBe(0);
});

it("requests none over the Remote", async () => {
  const { adSlot, settings, endSession } = await startRule();
  settings.updateSettings({ lastTab: "Remote" });
  await endSession();
  expect(adSlot.interstitialRequestCount).toBe(0);
});

it("requests none in the background", async () => {
  const { adSlot, foreground, endSession } = await startRule();
  foreground.setState(false);
  await endSession("finished");
  expect(adSlot.interstitialRequestCount).toBe(0);
});

it.each([
  [10 * MINUTE_MS - 1, 1],
  [10 * MINUTE_MS, 2],
])("with stops %i ms apart makes %i requests", async (intervalMs, expectedCount) => {
  const { adSlot, endSession } = await startRule();
  await endSession();
  vi.advanceTimersByTime(intervalMs);
  await endSession();
  expect(adSlot.interstitialRequestCount).toBe(expectedCount);
});

it("keeps the interval across a restart", async () => {
  const entries = new Map();
  await (await startRule(entries)).endSession();
  vi.advanceTimersByTime(4 * MINUTE_MS);

  const restarted = await startRule(entries);
  await restarted.endSession();
  expect(restarted.adSlot.interstitialRequestCount).toBe(0);
});

it.each([
  ["has no ad", async () => false],
  ["fails", () => Promise.reject(new Error("vendor error"))],
])("does not start the interval when the vendor %s", async (_, getResult) => {
  const { adSlot, settings, endSession } = await startRule();
  adSlot.getInterstitialResult = getResult;
  await endSession();
  expect(settings.getState().lastAdShownAt).toBeNull();
});

it("requests none while one is still open", async () => {
  const { adSlot, endSession } = await startRule();
  adSlot.getInterstitialResult = () => new Promise(() => undefined);
  await endSession();
  await endSession();
  expect(adSlot.interstitialRequestCount).toBe(1);
});
