import { expect, it } from "vitest";

import { advanceTime } from "../casting/harness";
import { createPhotoHarness } from "./harness";

async function startSlideshow(photoCount: number, intervalSeconds = 3) {
  const harness = await createPhotoHarness();
  await harness.startPhotos(photoCount);
  harness.photos.slideshow.updateSlideshow({ isRunning: true, intervalSeconds });
  return harness;
}

it.each([3, 5, 10])("advances after %i s", async (intervalSeconds) => {
  const harness = await startSlideshow(3, intervalSeconds);
  await advanceTime(intervalSeconds * 1000 - 1);
  expect(harness.getSentTitles()).toEqual(["0"]);
  await advanceTime(1);
  expect(harness.getSentTitles()).toEqual(["0", "1"]);
});

it("loops from the last photo to the first", async () => {
  const harness = await startSlideshow(3);
  await advanceTime(12_000);
  expect(harness.getSentTitles()).toEqual(["0", "1", "2", "0", "1"]);
});

it("does not drift when each load takes 200 ms", async () => {
  const harness = await startSlideshow(30);
  harness.setReplies({ setMedia: { delayMs: 200 } });
  await advanceTime(60_000);
  expect(harness.getSession().currentIndex).toBe(20);
});

it("shows each photo on a TV that takes longer than the interval to load one", async () => {
  const harness = await startSlideshow(3);
  harness.setReplies({ setMedia: { delayMs: 4_000 } });
  await advanceTime(3_000 + 4_000 + 2_000);
  expect(harness.getSession()).toMatchObject({ currentIndex: 1, loadStage: null });
});

it("waits for a TV that accepts a photo at once and then loads it for 4 s", async () => {
  const harness = await startSlideshow(3);
  harness.setReplies({ setMedia: { isIgnored: true }, play: { isIgnored: true } });
  harness.setTvStatus({ state: "loading", url: null });
  await advanceTime(3_000 + 4_000);
  harness.setTvStatus({ state: "playing" });
  await advanceTime(2_000);
  expect(harness.getSession()).toMatchObject({ currentIndex: 1, loadStage: null });
});

it("gives a photo that was swiped to a full interval", async () => {
  const harness = await startSlideshow(5);
  await advanceTime(2_900);
  await harness.showPhoto(3);
  await advanceTime(2_900);
  expect(harness.getSentTitles()).toEqual(["0", "3"]);
});

it("stays on the current photo once it is switched off", async () => {
  const harness = await startSlideshow(3);
  harness.photos.slideshow.updateSlideshow({ isRunning: false });
  await advanceTime(30_000);
  expect(harness.getSentTitles()).toEqual(["0"]);
});

it("holds the background task, so that it goes on while the phone is locked", async () => {
  const harness = await startSlideshow(3);
  await advanceTime(7_000);
  expect(harness.backgroundTask.notification).toMatchObject({ description: "3 photos" });
});

it("is off in the next session", async () => {
  const harness = await startSlideshow(3);
  await harness.startPhotos(2);
  expect(harness.photos.slideshow.getState().isRunning).toBe(false);
});
