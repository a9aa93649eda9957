import { describe, expect, it, vi } from "vitest";

import { advanceTime, createCastingHarness, createVideos, FILM } from "./harness";

describe("the session history", () => {
  it("records a session with its queue, position and end", async () => {
    const app = await createCastingHarness();
    const startedAt = Date.now();
    await app.startVideos(createVideos(2), { index: 1 });
    await advanceTime(11_000);
    await app.engine.stop();

    expect(app.history.getSessions()).toEqual([
      {
        id: expect.any(String),
        deviceId: "mediaRenderer-device",
        kind: "video",
        mediaItemIds: ["video-0", "video-1"],
        currentIndex: 1,
        positionMs: 13_000,
        durationMs: 60_000,
        status: "stopped",
        startedAt,
        endedAt: Date.now(),
        errorCode: null,
      },
    ]);
  });

  it("keeps the last 50 sessions", async () => {
    const app = await createCastingHarness();
    for (const video of createVideos(55)) await app.startVideos([video]);

    const ids = app.history.getSessions().flatMap(({ mediaItemIds }) => mediaItemIds);
    expect([ids.length, ids.at(0), ids.at(-1)]).toEqual([50, "video-54", "video-5"]);
  });

  it("deletes sessions and resume points from storage when it is cleared", async () => {
    const storedEntries = new Map<string, string>();
    const app = await createCastingHarness({ storedEntries });
    await app.startVideos([FILM]);
    await advanceTime(20_000);
    await app.engine.stop();
    app.history.clear();
    await app.database.flush();

    expect(app.history.resumePoints.getState()).toEqual([]);
    expect([...storedEntries.keys()]).toEqual([]);
  });
});

describe("after the app was killed 93 s into a film", () => {
  async function relaunchAfterKill() {
    const storedEntries = new Map<string, string>();
    const killedApp = await createCastingHarness({ storedEntries });
    await killedApp.startVideos([FILM]);
    await advanceTime(91_000);
    vi.clearAllTimers();
    return createCastingHarness({ storedEntries });
  }

  it("no session is left playing", async () => {
    const app = await relaunchAfterKill();

    const expected = { status: "stopped", endedAt: expect.any(Number) };
    expect(app.history.getSessions()).toMatchObject([expected]);
  });

  it("the film resumes at the last checkpoint", async () => {
    const app = await relaunchAfterKill();
    await app.startVideos([FILM]);

    expect(app.player.status.positionMs).toBe(90_000);
  });
});

describe("remote sessions", () => {
  it("records a series of key presses as one session", async () => {
    const app = await createCastingHarness();
    const startedAt = Date.now();
    app.engine.recordRemoteUse("remote-device");
    await advanceTime(300_000);
    app.engine.recordRemoteUse("remote-device");

    const expected = { kind: "remote", startedAt, endedAt: startedAt + 300_000 };
    expect(app.history.getSessions()).toMatchObject([expected]);
  });

  it("records a new session after an hour without keys", async () => {
    const app = await createCastingHarness();
    app.engine.recordRemoteUse("remote-device");
    await advanceTime(3_600_000);
    app.engine.recordRemoteUse("remote-device");

    expect(app.history.getSessions()).toHaveLength(2);
  });

  it("records nothing during a cast, which plays on", async () => {
    const app = await createCastingHarness();
    await app.startVideos([FILM]);
    app.engine.recordRemoteUse("remote-device");

    expect(app.history.getSessions()).toMatchObject([{ kind: "video", status: "playing" }]);
  });
});
