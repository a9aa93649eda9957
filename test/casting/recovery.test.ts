import { describe, expect, it } from "vitest";

import { createConnection } from "./fakeServices";
import {
  advanceTime,
  createCastingHarness,
  FILM,
  listOpenResources,
  PHONE_ADDRESS,
  STARTUP_MS,
} from "./harness";

const TWO_MINUTES_MS = 120_000;
const NEW_PHONE_ADDRESS = "192.168.1.99";

async function playFilmForTwoMinutes() {
  const app = await createCastingHarness();
  await app.startVideos([FILM]);
  await advanceTime(TWO_MINUTES_MS - app.getSession().positionMs);
  return app;
}

/** As on the phone, the TV is disconnected together with Wi-Fi. */
async function loseWifiAfterTwoMinutes() {
  const app = await playFilmForTwoMinutes();
  app.setPhoneAddress(null);
  app.connector.connection.setState(null);
  return app;
}

describe("a lost connection", () => {
  it("moves the session to error as soon as Wi-Fi drops", async () => {
    const app = await loseWifiAfterTwoMinutes();

    expect(app.getSession()).toMatchObject({ status: "error", errorCode: "wifiLost" });
  });

  it("keeps the server and the background task for two minutes", async () => {
    const app = await loseWifiAfterTwoMinutes();
    await advanceTime(TWO_MINUTES_MS - 1);
    expect(listOpenResources(app)).toEqual(["file server", "background task", "timer"]);

    await advanceTime(1);
    expect(listOpenResources(app)).toEqual([]);
  });

  it("shows 4:00 without a load or seek when a link that was cut at 2:00 returns", async () => {
    const app = await playFilmForTwoMinutes();
    app.setReplies({ position: { errorCode: "unreachable", delayMs: 5_000 } });
    await advanceTime(TWO_MINUTES_MS);
    expect(app.getSession().status).toBe("error");

    app.setReplies({});
    app.setTvStatus({ state: "paused", positionMs: 240_000 });
    await advanceTime(10_000);
    expect(app.getSession()).toMatchObject({ status: "paused", positionMs: 240_000 });
    expect(app.getCommands()).toEqual(["setMedia", "play"]);
  });

  it("keeps serving a film that it has rejoined", async () => {
    const app = await loseWifiAfterTwoMinutes();
    app.setPhoneAddress(PHONE_ADDRESS);
    await app.connector.reconnect();
    await advanceTime(2 * TWO_MINUTES_MS);

    expect(app.getSession().status).toBe("playing");
    expect(app.fileServer).toMatchObject({ startCount: 1, config: { host: PHONE_ADDRESS } });
  });

  it("does not reconnect a disconnected TV by itself", async () => {
    const app = await loseWifiAfterTwoMinutes();
    app.setPhoneAddress(PHONE_ADDRESS);
    await advanceTime(TWO_MINUTES_MS);

    expect(app.connector.reconnectCount).toBe(0);
    expect(app.getSession().status).toBe("error");
  });

  it("ends the failed session when another TV connects", async () => {
    const app = await loseWifiAfterTwoMinutes();
    app.connector.connection.setState(createConnection({ tvId: "bedroom" }));
    await advanceTime(0);

    expect(app.getEndReasons()).toEqual(["switchTv"]);
    expect(listOpenResources(app)).toEqual([]);
  });
});

describe("a link that became stale while the app was idle", () => {
  it("is reopened by the first cast, which plays without an error", async () => {
    const app = await createCastingHarness();
    app.player.getReply = () => (app.connector.reconnectCount ? {} : { errorCode: "unreachable" });
    await app.startVideos([FILM]);
    expect(app.getSession().status).toBe("playing");
  });

  it("is reopened only once when the TV refuses the load again", async () => {
    const app = await createCastingHarness();
    app.setReplies({ setMedia: { errorCode: "unreachable" } });
    await app.startVideos([FILM]);
    expect(app.getSession().errorCode).toBe("tvUnreachable");
    expect(app.connector.reconnectCount).toBe(1);
  });
});

describe("Retry", () => {
  async function retryAfterWifiReturns(app: Awaited<ReturnType<typeof loseWifiAfterTwoMinutes>>) {
    app.setPhoneAddress(PHONE_ADDRESS);
    app.engine.retry();
    await advanceTime(STARTUP_MS);
  }

  it("rejoins without a load or seek when the TV still plays the film", async () => {
    const app = await loseWifiAfterTwoMinutes();
    app.setTvStatus({ positionMs: 129_000 });
    await retryAfterWifiReturns(app);

    expect(app.getSession()).toMatchObject({
      status: "playing",
      positionMs: app.player.status.positionMs,
    });
    expect(app.getCommands()).toEqual(["setMedia", "play"]);
  });

  it("serves the same URL again when it rejoins after the server has stopped", async () => {
    const app = await loseWifiAfterTwoMinutes();
    const originalConfig = app.fileServer.config;
    await advanceTime(TWO_MINUTES_MS);
    await retryAfterWifiReturns(app);

    expect(app.fileServer.config).toEqual(originalConfig);
    expect(app.getCalls("setMedia")).toHaveLength(1);
  });

  it("loads at the saved position when the TV has stopped", async () => {
    const app = await loseWifiAfterTwoMinutes();
    app.setTvStatus({ state: "stopped", positionMs: 0 });
    await retryAfterWifiReturns(app);

    expect(app.player.status).toMatchObject({ state: "playing", positionMs: TWO_MINUTES_MS });
  });

  it.each([0, TWO_MINUTES_MS])(
    "loads at the saved position when the rejoined TV stands still at %d ms",
    async (positionMs) => {
      const app = await loseWifiAfterTwoMinutes();
      app.player.isFrozen = true;
      app.setTvStatus({ positionMs });
      await retryAfterWifiReturns(app);
      await advanceTime(5_000);

      expect(app.getCalls("setMedia")[1]?.media?.startPositionMs).toBe(TWO_MINUTES_MS);
    },
  );

  it("stops a rejoined TV that stands still before it loads again", async () => {
    const app = await loseWifiAfterTwoMinutes();
    app.player.isFrozen = true;
    await retryAfterWifiReturns(app);
    await advanceTime(5_000);

    expect(app.getCommands()).toEqual(["setMedia", "play", "stop", "setMedia", "play"]);
  });

  it("loads from the phone's new address, at the TV's position", async () => {
    const app = await playFilmForTwoMinutes();
    app.setPhoneAddress(NEW_PHONE_ADDRESS);
    expect(app.getSession().errorCode).toBe("addressChanged");

    app.setTvStatus({ positionMs: 129_000 });
    app.engine.retry();
    await advanceTime(STARTUP_MS);
    const url = expect.stringContaining(NEW_PHONE_ADDRESS);
    expect(app.player.status).toMatchObject({ url, positionMs: 130_000 });
  });

  it("names Wi-Fi as the cause again while it is still off", async () => {
    const app = await loseWifiAfterTwoMinutes();
    app.engine.retry();
    await advanceTime(0);

    expect(app.getSession().errorCode).toBe("wifiLost");
  });

  it("keeps the position when the TV cannot be reconnected", async () => {
    const app = await loseWifiAfterTwoMinutes();
    app.connector.canReconnect = false;
    await retryAfterWifiReturns(app);

    const expected = { errorCode: "tvUnreachable", positionMs: TWO_MINUTES_MS };
    expect(app.getSession()).toMatchObject(expected);
  });

  it("reopens the link to a TV that stopped answering", async () => {
    const app = await playFilmForTwoMinutes();
    app.setReplies({ position: { errorCode: "unreachable" } });
    await advanceTime(3_000);
    app.engine.retry();

    expect(app.connector.reconnectCount).toBe(1);
  });
});
