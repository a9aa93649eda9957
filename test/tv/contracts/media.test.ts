import { describe, expect, test } from "vitest";

import { startCastReceiver } from "../../../dev/tv/cast/receiver";
import { startDlnaRenderer } from "../../../dev/tv/dlna/renderer";
import type { SimulatedTv } from "../../../dev/tv/types";
import { matchSinkMimeType } from "../../../src/tv/mimeTypes";
import { createMediaBed, PHOTO_FIELDS, VIDEO_DURATION_MS } from "../socket/support/media";
import { expectTvError } from "../socket/support/testBed";
import { advanceClock } from "../socket/support/time";

describe.each<[string, (tv: SimulatedTv) => Promise<unknown>]>([
  ["DLNA", startDlnaRenderer],
  ["Cast", startCastReceiver],
])("%s media link", (_name, startSimulator) => {
  const createBed = () => createMediaBed(startSimulator);

  test.each(["video/mp4", "image/jpeg"])("lists %s as supported", async (mimeType) => {
    const { support } = await createBed();
    expect(matchSinkMimeType(mimeType, support.sinkMimeTypes)).toBe(mimeType);
  });

  test("reports stopped before anything is loaded", async () => {
    const { getStatus } = await createBed();
    expect(await getStatus()).toMatchObject({ state: "stopped", url: null });
  });

  test("reports the URL, position and duration of a playing video", async () => {
    const { playMedia, getStatus } = await createBed();
    const { url } = await playMedia();
    await advanceClock(3_000);
    const expected = { state: "playing", url, positionMs: 3_000, durationMs: VIDEO_DURATION_MS };
    expect(await getStatus()).toEqual(expected);
  });

  test("shows a title with markup and non-ASCII characters unchanged", async () => {
    const { playMedia, tv } = await createBed();
    const title = 'Cats & Dogs: 100% <été> "#2" 日本 🐈';
    await playMedia("video.mp4", { title });
    expect(tv.player.getPlayback().media?.title).toBe(title);
  });

  test("holds the position while paused and continues from it", async () => {
    const { gateway, discoveryKey, playMedia, getStatus } = await createBed();
    await playMedia();
    await advanceClock(2_000);
    await gateway.pause(discoveryKey);
    await advanceClock(5_000);
    expect(await getStatus()).toMatchObject({ state: "paused", positionMs: 2_000 });
    await gateway.play(discoveryKey);
    await advanceClock(1_000);
    expect(await getStatus()).toMatchObject({ state: "playing", positionMs: 3_000 });
  });

  test("seeks without resuming a paused video", async () => {
    const { gateway, discoveryKey, playMedia, getStatus } = await createBed();
    await playMedia();
    await gateway.pause(discoveryKey);
    await gateway.seek(discoveryKey, 90_000);
    expect(await getStatus()).toMatchObject({ state: "paused", positionMs: 90_000 });
  });

  test("replaces a playing video with the next one", async () => {
    const { playMedia, getStatus } = await createBed();
    await playMedia("first.mp4");
    const { url } = await playMedia("second.mp4");
    expect(await getStatus()).toMatchObject({ state: "playing", url });
  });

  test("reports the end of a video", async () => {
    const { playMedia, getStatus } = await createBed();
    await playMedia("short.mp4", { durationMs: 2_000 });
    await advanceClock(3_000);
    expect((await getStatus()).state).toBeOneOf(["finished", "stopped"]);
  });

  test("stops playback on the TV", async () => {
    const { gateway, discoveryKey, tv, playMedia, getStatus } = await createBed();
    await playMedia();
    await gateway.stop(discoveryKey);
    expect(tv.player.getPlayback().state).toBe("idle");
    expect((await getStatus()).state).toBe("stopped");
  });

  test("shows one photo after another", async () => {
    const { playMedia, tv } = await createBed();
    await playMedia("first.jpg", PHOTO_FIELDS);
    await advanceClock(1_000);
    const { url } = await playMedia("second.jpg", PHOTO_FIELDS);
    const expected = { state: "playing", media: { kind: "photo", url } };
    expect(tv.player.getPlayback()).toMatchObject(expected);
  });

  test("plays a live stream in the format that it asked for", async () => {
    const { playMedia, tv, support } = await createBed();
    const { container, mimeType } = support.liveFormat;
    await playMedia(`live.${container}`, { kind: "live", mimeType, durationMs: null });
    expect(tv.player.getPlayback()).toMatchObject({ state: "playing", media: { kind: "live" } });
  });

  test("rejects a URL that the TV cannot fetch, and plays the next one", async () => {
    const { playMedia, getStatus } = await createBed();
    await expectTvError(playMedia("missing.mp4"), "mediaRejected");
    await playMedia();
    expect((await getStatus()).state).toBe("playing");
  });

  test("reads a volume that was set on the TV", async () => {
    const { gateway, discoveryKey, tv } = await createBed();
    tv.setVolume(12);
    const expected = { level: 12, maxLevel: 100, isMuted: false, isFixed: false };
    expect(await gateway.getVolume(discoveryKey)).toEqual(expected);
  });

  test("sets the level and the mute state independently", async () => {
    const { gateway, discoveryKey, tv } = await createBed();
    await gateway.setVolume(discoveryKey, 13);
    await gateway.setMuted(discoveryKey, true);
    expect(tv.screen.getState()).toMatchObject({ volume: 13, isMuted: true });
  });

  test("reports unreachable while the TV is cut off, then the position that it reached", async () => {
    const { tv, playMedia, getStatus } = await createBed();
    const { url } = await playMedia();
    tv.host.setReachable(false);
    await expectTvError(getStatus(), "unreachable");
    await advanceClock(10_000);
    tv.host.setReachable(true);
    expect(await getStatus()).toMatchObject({ state: "playing", url, positionMs: 10_000 });
  });

  test("controls a video that an earlier link loaded", async () => {
    const { gateway, device, discoveryKey, playMedia, getStatus } = await createBed();
    const { url } = await playMedia();
    await gateway.connect(device, null);
    await gateway.pause(discoveryKey);
    expect(await getStatus()).toMatchObject({ state: "paused", url });
  });

  test("leaves no socket or timer after a disconnect", async () => {
    const { gateway, discoveryKey, playMedia, expectNothingOpen } = await createBed();
    await playMedia();
    await gateway.pause(discoveryKey);
    await gateway.disconnect(discoveryKey);
    await expectNothingOpen();
  });
});
