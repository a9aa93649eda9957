import { describe, expect, it } from "vitest";

import { createConnection } from "./fakeServices";
import {
  advanceTime,
  createCastingHarness,
  createVideos,
  FILM,
  listOpenResources,
  TIMEOUT_REPLY,
} from "./harness";

/** Plays the first of three 60 s clips until the phone has seen `positionMs`. */
async function playClipUntil(positionMs: number, { isHandPicked = true } = {}) {
  const app = await createCastingHarness();
  await app.startVideos(createVideos(3), { isHandPicked });
  await advanceTime(positionMs - app.getSession().positionMs);
  return app;
}

describe("the end of a video", () => {
  it.each(["stopped", "finished", "playerClosed"] as const)(
    "advances a hand-picked queue exactly once when the TV reports %s after 0:59",
    async (state) => {
      const app = await playClipUntil(59_000);
      app.setTvStatus({ state, positionMs: 0, url: null });
      await advanceTime(10_000);

      expect(app.getCalls("setMedia")).toHaveLength(2);
      expect(app.getSession()).toMatchObject({ currentIndex: 1, status: "playing" });
    },
  );

  it("ends the session instead of running on through a browsed list", async () => {
    const app = await playClipUntil(59_000, { isHandPicked: false });
    await advanceTime(1_000);

    expect(app.getEndReasons()).toEqual(["finished"]);
    expect(app.getCalls("setMedia")).toHaveLength(1);
  });

  it("ends the session and keeps 0:20 when the TV stops there", async () => {
    const app = await playClipUntil(20_000);
    app.setTvStatus({ state: "stopped", positionMs: 0 });
    await advanceTime(2_000);

    expect(app.getEndReasons()).toEqual(["stoppedOnTv"]);
    expect(app.history.resumePoints.getState()).toMatchObject([{ positionMs: 20_000 }]);
  });

  it("plays on when the TV reports stopped for a single poll", async () => {
    const app = await playClipUntil(20_000);
    app.setTvStatus({ state: "stopped" });
    await advanceTime(1_000);
    app.setTvStatus({ state: "playing" });
    await advanceTime(3_000);

    expect(app.getSession()).toMatchObject({ status: "playing", positionMs: 23_000 });
  });

  it("advances when the TV stands on the last frame and says that it plays", async () => {
    const app = await playClipUntil(59_000);
    app.player.isFrozen = true;
    await advanceTime(2_000);
    expect(app.getSession().currentIndex).toBe(0);

    await advanceTime(1_000);
    expect(app.getSession().currentIndex).toBe(1);
  });

  it("does not advance from a video that is paused in its last second", async () => {
    const app = await playClipUntil(59_000);
    app.videos.pause();
    await advanceTime(60_000);

    expect(app.getSession()).toMatchObject({ currentIndex: 0, status: "paused" });
  });

  it("advances when the TV resets its position before it reports the stop", async () => {
    const app = await playClipUntil(59_000);
    app.player.isFrozen = true;
    app.setTvStatus({ positionMs: 0 });
    await advanceTime(1_000);
    app.setTvStatus({ state: "stopped" });
    await advanceTime(1_000);

    expect(app.getSession().currentIndex).toBe(1);
  });

  it("advances when the polls of the last ten seconds were lost", async () => {
    const app = await playClipUntil(50_000);
    app.setReplies({ position: TIMEOUT_REPLY });
    await advanceTime(10_000);
    app.setReplies({});
    app.setTvStatus({ state: "stopped", positionMs: 0 });
    await advanceTime(2_000);

    expect(app.getSession().currentIndex).toBe(1);
  });

  it("plays a two-hour film to its end with one poll in twenty lost", async () => {
    const app = await createCastingHarness();
    await app.startVideos([FILM]);
    const startedAt = Date.now();
    let pollCount = 0;
    app.player.getReply = ({ method }) => {
      if (method !== "position") return undefined;
      // A real TV plays on while a request is lost.
      app.setTvStatus({ positionMs: Date.now() - startedAt });
      return ++pollCount % 20 === 0 ? TIMEOUT_REPLY : undefined;
    };
    const statuses = new Set<string | undefined>();
    app.engine.session.subscribe((session) => statuses.add(session?.status));
    await advanceTime(2 * 3_600_000 + 10_000);

    expect(statuses).not.toContain("error");
    expect(app.getCommands()).toEqual(["setMedia", "play", "stop"]);
    expect(app.getEndReasons()).toEqual(["finished"]);
    expect(listOpenResources(app)).toEqual([]);
  });
});

describe("the end of a session", () => {
  it("stops the TV and releases everything on Stop", async () => {
    const app = await playClipUntil(10_000);
    await app.engine.stop();

    expect(app.player.status.state).toBe("stopped");
    expect(app.endedEvents).toMatchObject([{ reason: "userStop", session: { status: "stopped" } }]);
    expect(listOpenResources(app)).toEqual([]);
  });

  it("never plays a video that was stopped while it was starting", async () => {
    const app = await createCastingHarness();
    app.setReplies({ setMedia: { delayMs: 3_000 } });
    await app.startVideos([FILM]);
    void app.engine.stop();
    await advanceTime(3_000);

    expect(app.getCommands()).toEqual(["setMedia", "stop"]);
    expect(listOpenResources(app)).toEqual([]);
  });

  it("stops a file server that was still starting at Stop", async () => {
    const app = await createCastingHarness();
    app.fileServer.startDelayMs = 1_000;
    await app.startVideos([FILM]);
    void app.engine.stop();
    await advanceTime(1_000);

    expect(app.getCommands()).toEqual([]);
    expect(listOpenResources(app)).toEqual([]);
  });

  it("lets another TV connect within 2 s while a load is unanswered", async () => {
    const app = await createCastingHarness();
    app.setReplies({ setMedia: { delayMs: 90_000 } });
    await app.startVideos([FILM]);
    void app.connector.changeConnection(createConnection({ tvId: "bedroom" }));
    await advanceTime(2_000);

    expect(app.connector.connection.getState()?.tvId).toBe("bedroom");
    expect(app.getEndReasons()).toEqual(["switchTv"]);
    expect(app.fileServer.config).toBeNull();
  });

  it("stops the TV before Disconnect closes the link", async () => {
    const app = await playClipUntil(10_000);
    await app.connector.changeConnection(null);

    expect(app.player.status.state).toBe("stopped");
    expect(app.getEndReasons()).toEqual(["disconnect"]);
  });

  it.each([{ url: "http://192.168.1.77:8200/other.mp4" }, { state: "takenOver" } as const])(
    "ends without sending Stop when the TV reports %j",
    async (takeover) => {
      const app = await playClipUntil(10_000);
      app.setTvStatus(takeover);
      await advanceTime(1_000);

      expect(app.getEndReasons()).toEqual(["takenOver"]);
      expect(app.getCalls("stop")).toEqual([]);
      expect(listOpenResources(app)).toEqual([]);
    },
  );

  it("recognises its URL when the TV reports it through a proxy", async () => {
    const app = await playClipUntil(10_000);
    const encodedUrl = encodeURIComponent(app.player.status.url ?? "");
    app.setTvStatus({ url: `http://192.168.1.20:9000/proxy?url=${encodedUrl}` });
    await advanceTime(2_000);

    expect(app.getSession()).toMatchObject({ status: "playing", positionMs: 12_000 });
  });
});
