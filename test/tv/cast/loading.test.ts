import { describe, expect, test } from "vitest";

import { waitForDialog } from "../../../dev/tv/socket/viewer";
import { PHOTO_FIELDS, VIDEO_DURATION_MS } from "../socket/support/media";
import { expectTvError } from "../socket/support/testBed";
import { advanceClock } from "../socket/support/time";
import { createCastBed } from "./castBed";

test("launches the player once and needs one LOAD per item", async () => {
  const { playMedia, getCommandTypes } = await createCastBed();
  await playMedia("first.mp4");
  await playMedia("second.jpg", PHOTO_FIELDS);
  expect(getCommandTypes()).toEqual(["LAUNCH", "LOAD", "LOAD"]);
});

test("loads a live stream without autoplay or a position, then plays it", async () => {
  const { playMedia, commands, support } = await createCastBed();
  const { mimeType } = support.liveFormat;
  await playMedia("live.hls", { kind: "live", mimeType, durationMs: null });
  const media = { streamType: "LIVE", contentType: "application/x-mpegURL" };
  expect(commands.slice(1)).toMatchObject([{ autoplay: false, media }, { type: "PLAY" }]);
  expect(commands[1]).not.toHaveProperty("currentTime");
});

test("reports a photo on screen as stopped, with its URL", async () => {
  const { playMedia, getStatus } = await createCastBed();
  const { url } = await playMedia("photo.jpg", PHOTO_FIELDS);
  expect(await getStatus()).toMatchObject({ state: "stopped", url });
});

test("remembers the duration and URL when later statuses omit them", async () => {
  const { playMedia, getStatus } = await createCastBed({ omitsMediaAfterLoad: true });
  const { url } = await playMedia();
  expect(await getStatus()).toMatchObject({ url, durationMs: VIDEO_DURATION_MS });
});

test("closes the player on stop after a failed load", async () => {
  const { gateway, discoveryKey, playMedia, getCommandTypes } = await createCastBed();
  await playMedia();
  await expectTvError(playMedia("missing.mp4"), "mediaRejected");
  await gateway.stop(discoveryKey);
  expect(getCommandTypes().at(-1)).toBe("STOP");
});

describe("a TV that asks before it launches the player", () => {
  const createBed = () => createCastBed({ asksBeforeLaunch: true });

  test("plays when the viewer allows it after 45 s", async () => {
    const { tv, playMedia, getStatus } = await createBed();
    const playback = playMedia();
    await waitForDialog(tv);
    await advanceClock(45_000);
    expect((await getStatus()).state).toBe("loading");
    tv.answerApproval(true);
    await playback;
    expect((await getStatus()).state).toBe("playing");
  });

  test("reports a denial", async () => {
    const { tv, playMedia } = await createBed();
    const playback = playMedia();
    await waitForDialog(tv);
    tv.answerApproval(false);
    await expectTvError(playback, "approvalDenied");
  });

  test("counts 90 s without an answer as a denial", async () => {
    const { tv, playMedia } = await createBed();
    const rejection = expectTvError(playMedia(), "approvalDenied");
    await waitForDialog(tv);
    await advanceClock(90_000);
    await rejection;
  });

  test("closes the player again when the session was stopped during the prompt", async () => {
    const { gateway, discoveryKey, tv, playMedia, getCommandTypes } = await createBed();
    const playback = playMedia();
    await waitForDialog(tv);
    await gateway.stop(discoveryKey);
    tv.answerApproval(true);
    await expectTvError(playback, "commandRejected");
    expect(getCommandTypes()).toEqual(["LAUNCH", "STOP"]);
  });
});
