import { describe, expect, it } from "vitest";

import { LOAD_THROTTLE_MS } from "../../src/features/casting/video/loadThrottle";
import { createConnection, createMediaLink } from "./fakeServices";
import {
  advanceTime,
  createCastingHarness,
  createVideo,
  createVideos,
  FILM,
  STARTUP_MS,
  type CastingHarness,
} from "./harness";

const getQueueIds = (app: CastingHarness) => app.getSession().items.map(({ id }) => id);
const getLoadedTitles = (app: CastingHarness) =>
  app.getCalls("setMedia").map(({ media }) => media?.title);

async function startQueue(videoCount: number, { index = 0, isHandPicked = true } = {}) {
  const app = await createCastingHarness();
  await app.startVideos(createVideos(videoCount), { index, isHandPicked });
  return app;
}

describe("moving through the queue", () => {
  it("loads the neighbouring video on Next and on Previous", async () => {
    const app = await startQueue(3, { index: 1, isHandPicked: false });
    app.videos.skipToNext();
    await advanceTime(STARTUP_MS);
    app.videos.skipToPrevious();
    await advanceTime(STARTUP_MS);

    expect(getLoadedTitles(app)).toEqual(["video-1", "video-2", "video-1"]);
  });

  it("stops the session on Next at the last video", async () => {
    const app = await startQueue(3, { index: 2 });
    app.videos.skipToNext();

    expect(app.getEndReasons()).toEqual(["userStop"]);
  });

  it("restarts the first video on Previous", async () => {
    const app = await startQueue(3);
    await advanceTime(20_000);
    app.videos.skipToPrevious();
    await advanceTime(1_000);

    expect(app.getSession()).toMatchObject({ currentIndex: 0, positionMs: 1_000 });
  });

  it("plays the last choice when Next is tapped ten times in a second", async () => {
    const app = await startQueue(20);
    app.setReplies({ setMedia: { delayMs: 450 } });
    for (let tapCount = 0; tapCount < 10; tapCount += 1) {
      app.videos.skipToNext();
      await advanceTime(100);
    }
    await advanceTime(2_000);

    expect(app.getSession()).toMatchObject({
      currentIndex: 10,
      status: "playing",
      loadStage: null,
    });
    expect(app.getCalls("play")).toHaveLength(2);
    expect(app.fileServer.config?.files).toMatchObject([{ filePath: "/media/video-10.mp4" }]);
  });

  it("gives the TV time to open a video before it replaces the file", async () => {
    const app = await createCastingHarness();
    app.player.isFrozen = true;
    await app.startVideos(createVideos(2));
    app.videos.skipToNext();
    await advanceTime(LOAD_THROTTLE_MS - STARTUP_MS - 1);
    expect(app.fileServer.startCount).toBe(1);

    await advanceTime(1);
    expect(getLoadedTitles(app)).toEqual(["video-0", "video-1"]);
  });

  it.each([
    [3, "video-0"],
    [500, "video-400"],
    [998, "video-800"],
  ])("keeps 200 videos around index %d of a longer list", async (index, expectedFirstId) => {
    const app = await startQueue(1_000, { index, isHandPicked: false });
    const ids = getQueueIds(app);

    expect([ids.length, ids[0]]).toEqual([200, expectedFirstId]);
    expect(ids[app.getSession().currentIndex]).toBe(`video-${index}`);
  });

  it("keeps the rest of the queue usable after a deleted file", async () => {
    const app = await startQueue(3);
    app.mediaLibrary.lookups.set("video-1", { status: "missing" });
    app.videos.skipToNext();
    await advanceTime(STARTUP_MS);
    expect(app.getSession().errorCode).toBe("fileMissing");

    app.videos.skipToNext();
    await advanceTime(STARTUP_MS);
    expect(app.getSession()).toMatchObject({ currentIndex: 2, status: "playing", errorCode: null });
  });

  it("names the TV and the current video in the notification", async () => {
    const app = await startQueue(2);
    app.videos.skipToNext();
    await advanceTime(STARTUP_MS);

    const expected = { title: "Casting to Living room TV", description: "video-1" };
    expect(app.backgroundTask.notification).toEqual(expected);
  });

  it("switches to a tapped video without stopping the TV or the background task", async () => {
    const app = await startQueue(1);
    await app.startVideos([FILM]);

    expect(app.getEndReasons()).toEqual(["replaced"]);
    expect(app.getCommands()).toEqual(["setMedia", "play", "setMedia", "play"]);
    expect(app.backgroundTask.stopCount).toBe(0);
  });
});

describe("a TV with two media protocols", () => {
  const dlnaLink = createMediaLink("mediaRenderer", ["video/mp4"]);
  const castLink = createMediaLink("castReceiver", ["video/mp4", "video/webm"]);
  const connection = createConnection({ links: [dlnaLink, castLink] });
  const webmVideo = createVideo("clip", { fileName: "Clip.webm" });

  it("stays on the protocol that began the session", async () => {
    const app = await createCastingHarness({ connection });
    await app.startVideos([webmVideo, FILM]);
    app.videos.skipToNext();
    await advanceTime(STARTUP_MS);

    const usedKeys = app.getCalls("setMedia").map(({ discoveryKey }) => discoveryKey);
    expect(usedKeys).toEqual([castLink.discoveryKey, castLink.discoveryKey]);
  });

  it("stops the old protocol when a new session uses the other", async () => {
    const app = await createCastingHarness({ connection });
    await app.startVideos([webmVideo]);
    await app.startVideos([FILM]);

    expect(app.getCalls("stop")).toMatchObject([{ discoveryKey: castLink.discoveryKey }]);
    expect(app.getSession()).toMatchObject({ deviceId: dlnaLink.deviceId, status: "playing" });
  });
});

describe("editing the queue", () => {
  it("adds a video without touching the TV or the server", async () => {
    const app = await startQueue(1);

    expect(app.videos.addToQueue(FILM)).toBe("added");
    await advanceTime(5_000);
    expect(app.getCommands()).toEqual(["setMedia", "play"]);
    expect(app.fileServer.startCount).toBe(1);
  });

  it("plays an added video next, instead of the rest of a browsed list", async () => {
    const app = await startQueue(5, { index: 2, isHandPicked: false });
    app.videos.addToQueue(FILM);
    await advanceTime(60_000);

    expect(getQueueIds(app)).toEqual(["video-2", "film"]);
    expect(getLoadedTitles(app)).toEqual(["video-2", "film"]);
  });

  it.each(["video-1", "video-2"])("does not add the unplayed %s twice", async (id) => {
    const app = await startQueue(3, { index: 1 });

    expect(app.videos.addToQueue(createVideo(id))).toBe("alreadyQueued");
  });

  it("moves a video that has played to the end when it is added again", async () => {
    const app = await startQueue(3, { index: 1 });
    app.videos.addToQueue(createVideo("video-0"));

    expect(getQueueIds(app)).toEqual(["video-1", "video-2", "video-0"]);
    expect(app.getSession().currentIndex).toBe(0);
  });

  it("refuses a 201st video", async () => {
    const app = await startQueue(200);

    expect(app.videos.addToQueue(FILM)).toBe("queueFull");
  });

  it("has no queue to add to after the session has ended", async () => {
    const app = await startQueue(1);
    await app.engine.stop();

    expect(app.videos.addToQueue(FILM)).toBe("noSession");
  });

  it("keeps the current video when another moves in front of it", async () => {
    const app = await startQueue(3);
    app.videos.moveInQueue(2, 0);

    expect(getQueueIds(app)).toEqual(["video-2", "video-0", "video-1"]);
    expect(app.getSession().currentIndex).toBe(1);
  });

  it("keeps the current video when an earlier one is removed", async () => {
    const app = await startQueue(3, { index: 1 });
    app.videos.removeFromQueue(0);

    expect(getQueueIds(app)).toEqual(["video-1", "video-2"]);
    expect(app.getSession().currentIndex).toBe(0);
  });

  it("does not remove the current video", async () => {
    const app = await startQueue(2);
    app.videos.removeFromQueue(0);

    expect(getQueueIds(app)).toEqual(["video-0", "video-1"]);
  });
});
