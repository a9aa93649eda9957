import { describe, expect, it, vi } from "vitest";

import { advanceTime, listOpenResources } from "../casting/harness";
import { createPhotoHarness } from "./harness";

it("sends a JPEG copy at a random path", async () => {
  const harness = await createPhotoHarness();
  await harness.startPhotos(3);
  expect(harness.getCalls("setMedia")[0].media).toMatchObject({
    kind: "photo",
    mimeType: "image/jpeg",
    url: expect.stringMatching(/\/[\da-f]{32}\.jpg$/),
  });
});

it("converts only the current and the next photo of 100", async () => {
  const harness = await createPhotoHarness();
  await harness.startPhotos(100);
  expect(harness.photoConverter.convertedIds).toEqual(["0", "1"]);
});

it("converts each photo once", async () => {
  const harness = await createPhotoHarness();
  await harness.startPhotos(3);
  for (const index of [1, 2, 1, 0]) await harness.showPhoto(index);
  expect(harness.photoConverter.convertedIds).toEqual(["0", "1", "2"]);
});

it("starts the server once for the whole session", async () => {
  const harness = await createPhotoHarness();
  const startServer = vi.spyOn(harness.fileServer, "start");
  await harness.startPhotos(3);
  await harness.showPhoto(2);
  expect(startServer).toHaveBeenCalledOnce();
});

it("sends only the last photo of several fast swipes", async () => {
  const harness = await createPhotoHarness();
  await harness.startPhotos(20);
  harness.photoConverter.delayMs = 400;
  for (let index = 2; index <= 10; index += 1) await harness.showPhoto(index);
  await advanceTime(800);
  expect(harness.getSentTitles()).toEqual(["0", "10"]);
});

it("goes on while the TV reports a displayed photo as stopped", async () => {
  const harness = await createPhotoHarness();
  harness.setReplies({ play: { isIgnored: true } });
  await harness.startPhotos(2);
  await advanceTime(60_000);
  expect(harness.player.status.state).toBe("stopped");
  expect(harness.getSession().status).toBe("playing");
});

it("shows the same photo again on Retry after Wi-Fi was lost", async () => {
  const harness = await createPhotoHarness();
  await harness.startPhotos(3);
  await harness.showPhoto(2);
  harness.setPhoneAddress(null);
  harness.setPhoneAddress("192.168.1.11");
  harness.engine.retry();
  await advanceTime(0);
  expect(harness.getSentTitles()).toEqual(["0", "2", "2"]);
  expect([...harness.photoConverter.copies.values()]).toContain("2");
});

describe("an unreadable photo", () => {
  it("is skipped with a note", async () => {
    const harness = await createPhotoHarness();
    harness.photoConverter.unreadableIds = ["1"];
    await harness.startPhotos(3);
    await harness.showPhoto(1);
    expect(harness.getSentTitles()).toEqual(["0", "2"]);
    expect(harness.skippedTitles).toEqual(["1"]);
  });

  it("is skipped backwards when the viewer goes back", async () => {
    const harness = await createPhotoHarness();
    harness.photoConverter.unreadableIds = ["1"];
    await harness.startPhotos(4);
    await harness.showPhoto(2);
    await harness.showPhoto(1);
    expect(harness.getSentTitles()).toEqual(["0", "2", "0"]);
  });

  it("fails the session when no other photo is readable", async () => {
    const harness = await createPhotoHarness();
    harness.photoConverter.unreadableIds = ["0", "1"];
    await harness.startPhotos(2);
    expect(harness.getSession()).toMatchObject({ status: "error", errorCode: "photoUnreadable" });
  });
});

describe("copies", () => {
  it("left by a crash are deleted at launch", async () => {
    const harness = await createPhotoHarness();
    expect(harness.photoConverter.copies.size).toBe(0);
  });

  it("are deleted with everything else when the session stops", async () => {
    const harness = await createPhotoHarness();
    await harness.startPhotos(3);
    harness.photos.slideshow.updateSlideshow({ isRunning: true });
    await harness.engine.stop();
    expect(harness.photoConverter.copies.size).toBe(0);
    expect(listOpenResources(harness)).toEqual([]);
  });

  it("in progress do not delay Stop", async () => {
    const harness = await createPhotoHarness();
    harness.photoConverter.delayMs = 60_000;
    await harness.startPhotos(1);
    await harness.engine.stop();
    expect(harness.fileServer.config).toBeNull();
  });
});
