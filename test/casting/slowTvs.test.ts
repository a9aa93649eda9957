import { describe, expect, it } from "vitest";

import { advanceTime, createCastingHarness, FILM, STARTUP_MS, TIMEOUT_REPLY } from "./harness";

const WATCHED_MS = 60_000;

async function playFilmForOneMinute() {
  const app = await createCastingHarness();
  await app.startVideos([FILM]);
  await advanceTime(WATCHED_MS - app.getSession().positionMs);
  return app;
}

describe.each(["playing", "loading"] as const)("a frozen film that is reported as %s", (state) => {
  async function freezeFilm(durationMs: number) {
    const app = await playFilmForOneMinute();
    app.player.isFrozen = true;
    app.setTvStatus({ state });
    await advanceTime(durationMs);
    app.player.isFrozen = false;
    return app;
  }

  it("is allowed 29 s to buffer", async () => {
    const app = await freezeFilm(29_000);
    expect(app.getSession().status).toBe("playing");
  });

  it("fails after 30 s", async () => {
    const app = await freezeFilm(30_000);
    expect(app.getSession()).toMatchObject({ status: "error", errorCode: "noPicture" });
  });

  it("is loaded at the same position on Retry", async () => {
    const app = await freezeFilm(30_000);
    app.engine.retry();
    await advanceTime(STARTUP_MS);
    expect(app.getCalls("setMedia")[1]?.media?.startPositionMs).toBe(WATCHED_MS);
  });

  it("counts as finished when it freezes 2 s before its end", async () => {
    const app = await playFilmForOneMinute();
    app.player.isFrozen = true;
    app.setTvStatus({ positionMs: app.getSession().durationMs - 2_000 });
    await advanceTime(1_000);
    app.setTvStatus({ state });
    await advanceTime(30_000);
    expect(app.getEndReasons()).toEqual(["finished"]);
  });

  it("does not fail while it is paused", async () => {
    const app = await freezeFilm(10_000);
    app.videos.pause();
    await advanceTime(60_000);
    expect(app.getSession().status).toBe("paused");
  });
});

it("does not add up separate buffering periods on a TV that reports no position", async () => {
  const app = await playFilmForOneMinute();
  for (let periodIndex = 0; periodIndex < 2; periodIndex += 1) {
    app.setTvStatus({ state: "loading", positionMs: null });
    await advanceTime(20_000);
    app.setTvStatus({ state: "playing" });
    await advanceTime(5_000);
  }
  expect(app.getSession().status).toBe("playing");
});

describe("a TV that answers Play only once it has opened the file", () => {
  async function resumeFilmWithPlayTimeout() {
    const app = await playFilmForOneMinute();
    await app.engine.stop();
    app.setReplies({ play: TIMEOUT_REPLY });
    await app.startVideos([FILM]);
    await advanceTime(5_000);
    return app;
  }

  it("can still fetch the file after the timeout", async () => {
    const app = await resumeFilmWithPlayTimeout();
    expect(app.getSession().errorCode).toBe("tvUnreachable");
    expect(app.fileServer.config).not.toBeNull();
  });

  it("is rejoined and moved to the resume point once it plays", async () => {
    const app = await resumeFilmWithPlayTimeout();
    app.setTvStatus({ state: "playing" });
    await advanceTime(6_000);
    expect(app.getSession().status).toBe("playing");
    expect(app.getCalls("seek")).toMatchObject([{ positionMs: WATCHED_MS }]);
  });
});

it("does not repeat a load that has timed out", async () => {
  const app = await createCastingHarness();
  app.setReplies({ setMedia: TIMEOUT_REPLY });
  await app.startVideos([FILM]);
  await advanceTime(60_000);
  expect(app.getCalls("setMedia")).toHaveLength(1);
});
