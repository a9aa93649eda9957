import { describe, expect, it } from "vitest";

import { createConnection, createMediaLink, DOWNLOAD_DURATION_MS } from "./fakeServices";
import {
  advanceTime,
  createCastingHarness,
  createVideo,
  createVideos,
  FILM,
  PHONE_ADDRESS,
  STARTUP_MS,
} from "./harness";

describe("starting a video", () => {
  it("loads the video, plays it and follows its position each second", async () => {
    const app = await createCastingHarness();
    await app.startVideos([FILM]);
    await advanceTime(3_000);

    expect(app.getCommands()).toEqual(["setMedia", "play"]);
    expect(app.getSession()).toMatchObject({ status: "playing", positionMs: 5_000 });
  });

  it("starts no session without a connected TV", async () => {
    const app = await createCastingHarness();
    await app.connector.changeConnection(null);

    expect(app.videos.castVideos({ videos: [FILM], index: 0, isHandPicked: false })).toBe(false);
    expect(app.engine.session.getState()).toBeNull();
  });

  it("locates and serves only the tapped video of a long list", async () => {
    const app = await createCastingHarness();
    await app.startVideos(createVideos(10_000), { index: 5_000, isHandPicked: false });

    expect(app.mediaLibrary.locatedIds).toEqual(["video-5000"]);
    expect(app.fileServer.config?.files).toMatchObject([{ filePath: "/media/video-5000.mp4" }]);
  });

  it("sends an unusual file name as the title and keeps it out of the URL", async () => {
    const title = 'Cats & Dogs: 100% <été> "#2" 日本';
    const app = await createCastingHarness();
    await app.startVideos([createVideo("cats", { fileName: `${title}.MP4` })]);

    expect(app.getCalls("setMedia")[0]?.media).toMatchObject({
      title,
      url: expect.stringMatching(new RegExp(`^http://${PHONE_ADDRESS}:\\d+/[0-9a-f]{32}\\.mp4$`)),
    });
  });

  it("serves the file with the header that lets a TV seek", async () => {
    const app = await createCastingHarness();
    await app.startVideos([FILM]);

    const headers = app.fileServer.config?.files[0]?.headers;
    expect(headers?.["contentFeatures.dlna.org"]).toContain("DLNA.ORG_OP=01");
  });

  it.each([
    [["video/x-mkv"], "video/x-mkv"],
    [["*"], "video/x-matroska"],
    [[], "video/x-matroska"],
    [["video/mp4"], "video/x-matroska"],
  ])("sends an MKV to a TV that lists %j as %s", async (sinkMimeTypes, expectedMimeType) => {
    const links = [createMediaLink("mediaRenderer", sinkMimeTypes)];
    const app = await createCastingHarness({ connection: createConnection({ links }) });
    await app.startVideos([createVideo("trip", { fileName: "Trip.mkv" })]);

    expect(app.getCalls("setMedia")[0]?.media?.mimeType).toBe(expectedMimeType);
    expect(app.fileServer.config?.files[0]?.mimeType).toBe(expectedMimeType);
  });

  it("waits for an iCloud download longer than it waits for the TV", async () => {
    const app = await createCastingHarness();
    app.mediaLibrary.lookups.set(FILM.id, { status: "inCloud" });
    await app.startVideos([FILM]);
    expect(app.getSession().loadStage).toBe("downloading");

    await advanceTime(DOWNLOAD_DURATION_MS);
    expect(app.getSession().status).toBe("playing");
  });

  it("plays another video without waiting for an abandoned download", async () => {
    const app = await createCastingHarness();
    app.mediaLibrary.lookups.set(FILM.id, { status: "inCloud" });
    await app.startVideos([FILM]);
    await app.startVideos(createVideos(1));

    expect(app.getSession()).toMatchObject({ status: "playing", loadStage: null });
  });

  it("casts even when the system refuses the background task", async () => {
    const app = await createCastingHarness();
    app.backgroundTask.start = () => Promise.reject(new Error("Foreground service not allowed"));
    await app.startVideos([FILM]);

    expect(app.getSession().status).toBe("playing");
  });
});

describe("waiting for the first picture", () => {
  async function startFrozenVideo(video = FILM) {
    const app = await createCastingHarness();
    app.player.isFrozen = true;
    await app.startVideos([video]);
    return app;
  }

  it("plays on a TV that needs 25 s to start", async () => {
    const app = await startFrozenVideo();
    await advanceTime(25_000);
    expect(app.getSession().status).toBe("starting");

    app.player.isFrozen = false;
    await advanceTime(STARTUP_MS);
    expect(app.getSession().status).toBe("playing");
  });

  it("fails when the TV says that it plays but stays at 0:00", async () => {
    const app = await startFrozenVideo();
    await advanceTime(30_000);

    expect(app.getSession()).toMatchObject({ status: "error", errorCode: "noPicture" });
  });

  it("fails within seconds when the TV gives up on the file", async () => {
    const app = await startFrozenVideo();
    app.setTvStatus({ state: "stopped" });
    await advanceTime(3_000);

    expect(app.getSession().errorCode).toBe("mediaRejected");
  });

  it("counts a one-second clip as finished although its position never moved", async () => {
    const app = await startFrozenVideo(createVideo("blink", { durationMs: 1_000 }));
    await advanceTime(750);
    app.setTvStatus({ state: "stopped" });
    await advanceTime(STARTUP_MS);

    expect(app.getEndReasons()).toEqual(["finished"]);
  });

  it("ignores the previous item's duration just after a load", async () => {
    const app = await startFrozenVideo();
    app.setTvStatus({ durationMs: 6_000 });
    await advanceTime(500);

    expect(app.getSession().durationMs).toBe(FILM.durationMs);
  });

  it("takes the previous item's URL for neither progress nor a takeover", async () => {
    const app = await createCastingHarness();
    await app.startVideos(createVideos(2));
    app.setReplies({ setMedia: { isIgnored: true } });
    app.videos.skipToNext();
    await advanceTime(2_000);

    expect(app.getSession()).toMatchObject({
      currentIndex: 1,
      loadStage: "loading",
      positionMs: 0,
    });
  });

  it("takes the duration from the TV when the phone has none", async () => {
    const app = await createCastingHarness();
    await app.startVideos([createVideo("unknown", { durationMs: null })]);
    app.setTvStatus({ durationMs: 103_666 });
    await advanceTime(1_000);

    expect(app.getSession().durationMs).toBe(103_666);
  });

  it("keeps time on the phone for a TV that reports no times", async () => {
    const app = await startFrozenVideo();
    app.setTvStatus({ positionMs: null, durationMs: null });
    await advanceTime(11_000);

    const expected = { status: "playing", positionMs: 10_000, durationMs: FILM.durationMs };
    expect(app.getSession()).toMatchObject(expected);
  });
});
