import { describe, expect, it, vi } from "vitest";

import {
  advanceTime,
  createCastingHarness,
  createVideos,
  FILM,
  STARTUP_MS,
  type CastingHarness,
} from "./harness";

const getResumePositions = ({ history }: CastingHarness) =>
  history.resumePoints.getState().map(({ video, positionMs }) => [video.id, positionMs]);

async function watchFilmFor90Seconds() {
  const app = await createCastingHarness();
  await app.startVideos([FILM]);
  await advanceTime(88_000);
  await app.engine.stop();
  return app;
}

describe("resuming a part-watched video", () => {
  it("starts where it stopped and announces that", async () => {
    const app = await watchFilmFor90Seconds();
    await app.startVideos([FILM]);

    expect(app.player.status.positionMs).toBe(90_000);
    expect(app.notices).toEqual([{ type: "resumed", videoId: FILM.id, positionMs: 90_000 }]);
  });

  it("does not seek until the TV's position moves", async () => {
    const app = await watchFilmFor90Seconds();
    app.player.isFrozen = true;
    await app.startVideos([FILM]);
    await advanceTime(3_000);

    expect(app.getCalls("seek")).toEqual([]);
  });

  it("does not seek on a TV that loads at the requested position", async () => {
    const app = await watchFilmFor90Seconds();
    app.player.getReply = ({ method }) => {
      if (method === "play") app.setTvStatus({ positionMs: 90_000 });
      return undefined;
    };
    await app.startVideos([FILM]);

    expect(app.getSession()).toMatchObject({ status: "playing", positionMs: 92_000 });
    expect(app.getCalls("seek")).toEqual([]);
  });

  it("plays from the start on request", async () => {
    const app = await watchFilmFor90Seconds();
    await app.startVideos([FILM], { fromStart: true });

    expect(app.getSession().positionMs).toBe(2_000);
    expect(app.notices).toEqual([]);
  });

  it("continues at the current position when the playing video is tapped again", async () => {
    const app = await createCastingHarness();
    await app.startVideos([FILM]);
    await advanceTime(31_000);
    await app.startVideos([FILM]);

    expect(app.player.status.positionMs).toBe(33_000);
  });
});

describe("resume points", () => {
  it("keeps the position of each part-watched video of a queue, newest first", async () => {
    const app = await createCastingHarness();
    await app.startVideos(createVideos(2));
    await advanceTime(20_000);
    app.videos.skipToNext();
    await advanceTime(STARTUP_MS + 10_000);
    await app.engine.stop();

    expect(getResumePositions(app)).toEqual([
      ["video-1", 12_000],
      ["video-0", 22_000],
    ]);
  });

  it.each([
    ["barely begun", 1_000],
    ["watched to its end", 60_000],
  ])("keeps none for a video that was %s", async (_, watchedMs) => {
    const app = await createCastingHarness();
    await app.startVideos(createVideos(1));
    await advanceTime(watchedMs);
    await app.engine.stop();

    expect(getResumePositions(app)).toEqual([]);
  });

  it("keeps the position when a later cast from the start fails to load", async () => {
    const app = await watchFilmFor90Seconds();
    app.setReplies({ setMedia: { errorCode: "unreachable" } });
    await app.startVideos([FILM], { fromStart: true });
    await app.engine.stop();

    expect(getResumePositions(app)).toEqual([[FILM.id, 90_000]]);
  });

  it("forgets a video whose file has been deleted", async () => {
    const app = await watchFilmFor90Seconds();
    app.mediaLibrary.lookups.set(FILM.id, { status: "missing" });
    await app.startVideos([FILM]);

    expect(getResumePositions(app)).toEqual([]);
  });

  it("notifies no subscriber while the position ticks", async () => {
    const app = await createCastingHarness();
    await app.startVideos([FILM]);
    const listener = vi.fn();
    app.history.resumePoints.subscribe(listener);
    await advanceTime(60_000);

    expect(listener).not.toHaveBeenCalled();
  });

  it("keeps the 50 most recent", async () => {
    const app = await createCastingHarness();
    await app.startVideos(createVideos(52));
    while (app.engine.session.getState()) {
      await advanceTime(10_000);
      app.videos.skipToNext();
    }

    const ids = getResumePositions(app).map(([id]) => id);
    expect([ids.length, ids.at(0), ids.at(-1)]).toEqual([50, "video-51", "video-2"]);
  });

  it("are not displaced by remote sessions", async () => {
    const app = await watchFilmFor90Seconds();
    for (let index = 0; index < 60; index += 1) {
      await advanceTime(1_000);
      app.engine.recordRemoteUse(`device-${index}`);
    }

    expect(getResumePositions(app)).toEqual([[FILM.id, 90_000]]);
  });
});
