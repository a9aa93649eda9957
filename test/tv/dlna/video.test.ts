import { describe, expect, it } from "vitest";

import { connectRenderer, VIDEO_DURATION_MS } from "./rendererFixture";

const SET = "SetAVTransportURI";

describe("playback control", () => {
  it("reports the playing video's URL and duration", async () => {
    const { gateway, key, origin, playVideo } = await connectRenderer();
    await playVideo("film");
    expect(await gateway.position(key)).toMatchObject({
      state: "playing",
      url: `${origin}/film`,
      durationMs: VIDEO_DURATION_MS,
    });
  });

  it("pauses and resumes", async () => {
    const { gateway, key, playVideo } = await connectRenderer();
    await playVideo();
    await gateway.pause(key);
    expect((await gateway.position(key)).state).toBe("paused");
    await gateway.play(key);
    expect((await gateway.position(key)).state).toBe("playing");
  });

  it("seeks on a TV that requires the byte seek flag in the header and the metadata", async () => {
    const { gateway, key, playVideo } = await connectRenderer({ requiresSeekFlag: true });
    await playVideo();
    await gateway.pause(key);
    await gateway.seek(key, 3_723_000);
    expect((await gateway.position(key)).positionMs).toBe(3_723_000);
  });

  it("stops", async () => {
    const { gateway, key, tv, playVideo } = await connectRenderer();
    await playVideo();
    await gateway.stop(key);
    expect(tv.player.getPlayback().state).toBe("idle");
  });

  it("treats 701 to Stop on an idle TV as success", async () => {
    const { gateway, key } = await connectRenderer({ rejectsIdleStop: true });
    await expect(gateway.stop(key)).resolves.toBeUndefined();
  });

  it("reports a declined Pause or Seek as a rejected command", async () => {
    const { gateway, key, playVideo } = await connectRenderer({
      faults: { Pause: 701, Seek: 711 },
    });
    await playVideo();
    await expect(gateway.pause(key)).rejects.toMatchObject({ code: "commandRejected" });
    await expect(gateway.seek(key, 1_000)).rejects.toMatchObject({ code: "commandRejected" });
  });

  it("does not depend on a reused connection", async () => {
    const { playVideo, getPlayingTitle } = await connectRenderer({ dropsReusedConnections: true });
    await playVideo("film");
    expect(getPlayingTitle()).toBe("film");
  });
});

describe("switching videos", () => {
  it("sends no Stop to a TV that takes the next video directly", async () => {
    const { playVideo, getCommands } = await connectRenderer();
    await playVideo("first");
    await playVideo("second");
    expect(getCommands()).toEqual([SET, "Play", SET, "Play"]);
  });

  it.each([
    ["answers 705 until it gets Stop", { loadBeforeStop: 705 }],
    ["answers 701 until it gets Stop", { loadBeforeStop: 701 }],
    ["ignores a new URI until it gets Stop", { loadBeforeStop: "ignored" }],
    ["answers 701 until its Stop has finished", { loadBeforeStop: 701, stopDurationMs: 300 }],
    ["answers 701 to Play while it loads", { loadDurationMs: 300 }],
    ["starts by itself and answers 701 to Play", { playsOnLoad: true }],
  ] as const)("works on a TV that %s", async (_description, quirks) => {
    const { playVideo, getPlayingTitle } = await connectRenderer(quirks);
    await playVideo("first");
    await playVideo("second");
    expect(getPlayingTitle()).toBe("second");
  });

  it("remembers that a TV needs Stop", async () => {
    const { renderer, playVideo, getCommands } = await connectRenderer({ loadBeforeStop: 705 });
    await playVideo("first");
    await playVideo("second");
    renderer.requests.length = 0;
    await playVideo("third");
    expect(getCommands()).toEqual(["Stop", SET, "Play"]);
  });

  it("plays on a TV that needs Stop but answers it with 701 when idle", async () => {
    const { tv, playVideo, getPlayingTitle } = await connectRenderer({
      loadBeforeStop: 705,
      rejectsIdleStop: true,
    });
    await playVideo("first");
    await playVideo("second");
    tv.player.stop();
    await playVideo("third");
    expect(getPlayingTitle()).toBe("third");
  });

  it("replaces a paused video on a TV that would resume it", async () => {
    const { tv, playVideo, getPlayingTitle } = await connectRenderer({
      ignoresLoadWhilePaused: true,
    });
    await playVideo("first");
    tv.player.pause();
    await playVideo("second");
    expect(getPlayingTitle()).toBe("second");
  });

  it("gives up on a TV that stays locked after Stop", async () => {
    const { playVideo } = await connectRenderer({ faults: { [SET]: 705 } });
    await expect(playVideo()).rejects.toMatchObject({ code: "commandRejected" });
  });
});

describe("metadata", () => {
  it("shows a title that contains markup and non-ASCII characters", async () => {
    const title = 'Cats & Dogs: 100% <été> "#2" 日本';
    const { playVideo, getPlayingTitle } = await connectRenderer();
    await playVideo("film", { title });
    expect(getPlayingTitle()).toBe(title);
  });

  it("retries with an alias when the TV answers 714", async () => {
    const { tv, playVideo } = await connectRenderer({ acceptedMimeTypes: ["video/x-mkv"] });
    await playVideo("film", { mimeType: "video/x-matroska" });
    expect(tv.player.getPlayback().media?.mimeType).toBe("video/x-mkv");
  });

  it("retries without metadata when the TV answers 714 to every alias", async () => {
    const { tv, playVideo } = await connectRenderer({ acceptedMimeTypes: [] });
    await playVideo();
    expect(tv.player.getPlayback()).toMatchObject({ state: "playing", media: { title: "" } });
  });

  it("announces a live stream as sender-paced", async () => {
    const { tv, playVideo } = await connectRenderer();
    await playVideo("live.mpegts", { kind: "live", mimeType: "video/mpeg", durationMs: null });
    expect(tv.player.getPlayback()).toMatchObject({ state: "playing", media: { kind: "live" } });
  });

  it("reports a file that the TV cannot fetch as rejected media", async () => {
    const { playVideo } = await connectRenderer();
    await expect(playVideo("missing.mp4")).rejects.toMatchObject({ code: "mediaRejected" });
  });
});

describe("status", () => {
  it.each([
    ["0:01:43.666", 103_666],
    ["01:02:03", 3_723_000],
    ["NOT_IMPLEMENTED", null],
    ["", null],
  ])("reads the time %j as %s", async (reportedTime, timeMs) => {
    const { gateway, key, playVideo } = await connectRenderer({ reportedTime });
    await playVideo();
    expect(await gateway.position(key)).toMatchObject({
      state: "playing",
      positionMs: timeMs,
      durationMs: timeMs,
    });
  });

  it("plays on a TV that has no GetPositionInfo", async () => {
    const { gateway, key, playVideo } = await connectRenderer({ faults: { GetPositionInfo: 401 } });
    await playVideo();
    expect(await gateway.position(key)).toEqual({
      state: "playing",
      positionMs: null,
      durationMs: null,
      url: null,
    });
  });

  it.each(["STOPPED", "NO_MEDIA_PRESENT"] as const)("reads %s as stopped", async (endState) => {
    const { gateway, key, tv, playVideo } = await connectRenderer({ endState });
    await playVideo();
    tv.player.seek(VIDEO_DURATION_MS);
    expect(await gateway.position(key)).toMatchObject({ state: "stopped", durationMs: null });
  });

  it("reads ERROR_OCCURRED as failed", async () => {
    const { gateway, key, tv, playVideo } = await connectRenderer();
    await playVideo();
    tv.player.fail();
    expect((await gateway.position(key)).state).toBe("failed");
  });
});
