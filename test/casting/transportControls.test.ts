import { describe, expect, it } from "vitest";

import { advanceTime, createCastingHarness, FILM, STARTUP_MS, TIMEOUT_REPLY } from "./harness";

async function startFilm() {
  const app = await createCastingHarness();
  await app.startVideos([FILM]);
  return app;
}

describe("pause and play", () => {
  it("pauses the TV and resumes it", async () => {
    const app = await startFilm();
    app.videos.pause();
    await advanceTime(5_000);
    expect([app.player.status.state, app.getSession().status]).toEqual(["paused", "paused"]);

    app.videos.play();
    await advanceTime(5_000);
    expect([app.player.status.state, app.getSession().status]).toEqual(["playing", "playing"]);
  });

  it("follows a pause from the TV's own remote", async () => {
    const app = await startFilm();
    app.setTvStatus({ state: "paused" });
    await advanceTime(1_000);

    expect(app.getSession().status).toBe("paused");
  });

  it("stays paused while the TV briefly goes on reporting that it plays", async () => {
    const app = await startFilm();
    app.setReplies({ pause: { isIgnored: true } });
    app.videos.pause();
    await advanceTime(2_000);

    expect(app.getSession().status).toBe("paused");
  });

  it("returns to playing when the TV accepts Pause and never applies it", async () => {
    const app = await startFilm();
    app.setReplies({ pause: { isIgnored: true } });
    app.videos.pause();
    await advanceTime(3_000);

    expect(app.getSession().status).toBe("playing");
  });

  it("reports a declined Pause as a notice and plays on", async () => {
    const app = await startFilm();
    app.setReplies({ pause: { errorCode: "commandRejected" } });
    app.videos.pause();
    await advanceTime(0);

    expect(app.notices).toEqual([{ type: "pauseDeclined" }]);
    expect(app.getSession().status).toBe("playing");
  });

  it("sends Pause at once while a poll is unanswered", async () => {
    const app = await startFilm();
    app.setReplies({ position: TIMEOUT_REPLY });
    await advanceTime(1_000);
    app.videos.pause();
    await advanceTime(0);

    expect(app.player.status.state).toBe("paused");
  });

  it("stays paused at 47:10 when a Cast receiver closes its player, and resumes there", async () => {
    const positionMs = (47 * 60 + 10) * 1_000;
    const app = await startFilm();
    app.setTvStatus({ state: "paused", positionMs });
    await advanceTime(1_000);
    app.setTvStatus({ state: "playerClosed", positionMs: null, url: null });
    await advanceTime(600_000);
    expect(app.getSession()).toMatchObject({ status: "paused", positionMs });

    app.videos.play();
    await advanceTime(STARTUP_MS);
    expect(app.player.status).toMatchObject({ state: "playing", positionMs });
  });

  it("loads the video again at its position when the TV declines Play", async () => {
    const app = await startFilm();
    app.setTvStatus({ state: "paused", positionMs: 90_000 });
    await advanceTime(1_000);
    app.player.getReply = ({ method }) =>
      method === "play" && app.getCalls("setMedia").length === 1
        ? { errorCode: "commandRejected" }
        : undefined;
    app.videos.play();
    await advanceTime(STARTUP_MS);

    expect(app.player.status).toMatchObject({ state: "playing", positionMs: 90_000 });
  });
});

describe("seeking", () => {
  it("holds the target until the TV catches up", async () => {
    const app = await startFilm();
    app.setReplies({ seek: { isIgnored: true } });
    app.videos.seekTo(600_000);
    await advanceTime(3_000);
    expect(app.getSession().positionMs).toBe(600_000);

    app.setTvStatus({ positionMs: 597_000 });
    await advanceTime(1_000);
    expect(app.getSession().positionMs).toBe(598_000);
  });

  it("shows the TV's position again when the TV never applies the seek", async () => {
    const app = await startFilm();
    app.setReplies({ seek: { isIgnored: true } });
    app.videos.seekTo(600_000);
    await advanceTime(6_000);

    expect(app.getSession().positionMs).toBe(8_000);
  });

  it("drops the late answer to a poll that was sent before the seek", async () => {
    const app = await startFilm();
    app.setTvStatus({ state: "failed" });
    app.setReplies({ position: { delayMs: 3_000 } });
    await advanceTime(1_000);
    app.setTvStatus({ state: "playing" });
    app.videos.seekTo(600_000);
    await advanceTime(3_000);

    expect(app.getSession()).toMatchObject({ status: "playing", positionMs: 600_000 });
  });

  it("adds up quick taps on +30 and skips the targets in between", async () => {
    const app = await startFilm();
    app.setReplies({ seek: { delayMs: 500 } });
    for (let tapCount = 0; tapCount < 4; tapCount += 1) {
      app.videos.seekBy(30_000);
      await advanceTime(100);
    }
    await advanceTime(1_000);

    expect(app.getCalls("seek").map(({ positionMs }) => positionMs)).toEqual([32_000, 122_000]);
  });

  it.each([
    [-10_000, 0],
    [9_000_000, 7_199_000],
  ])("limits a seek by %d ms to %d ms", async (offsetMs, expectedMs) => {
    const app = await startFilm();
    app.videos.seekBy(offsetMs);
    await advanceTime(0);

    expect(app.player.status.positionMs).toBe(expectedMs);
  });

  it("reports a declined Seek as a notice and restores the position", async () => {
    const app = await startFilm();
    app.setReplies({ seek: { errorCode: "commandRejected" } });
    app.videos.seekTo(600_000);
    await advanceTime(0);

    expect(app.notices).toEqual([{ type: "seekDeclined" }]);
    expect(app.getSession()).toMatchObject({ status: "playing", positionMs: 2_000 });
  });

  it("defers a seek made during loading until the position moves", async () => {
    const app = await createCastingHarness();
    app.player.isFrozen = true;
    await app.startVideos([FILM]);
    app.videos.seekTo(600_000);
    await advanceTime(2_000);
    expect(app.getCalls("seek")).toEqual([]);

    app.player.isFrozen = false;
    await advanceTime(STARTUP_MS);
    expect(app.player.status.positionMs).toBe(600_000);
  });
});
