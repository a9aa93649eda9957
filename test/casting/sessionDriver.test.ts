import { describe, expect, it } from "vitest";

import {
  advanceTime,
  createCastingHarness,
  FILM,
  listOpenResources,
  PHONE_ADDRESS,
} from "./harness";
import { startStillImageSession } from "./stillImageSession";

describe("a session kind other than video", () => {
  it("keeps one server running while it serves the same files", async () => {
    const app = await createCastingHarness();
    const driver = startStillImageSession(app);
    await advanceTime(1_000);
    driver?.controls.loadItem(0);
    await advanceTime(1_000);

    expect(app.getCalls("setMedia")).toHaveLength(2);
    expect(app.fileServer.startCount).toBe(1);
  });

  it("is released as soon as Wi-Fi drops, because it cannot rejoin", async () => {
    const app = await createCastingHarness();
    const driver = startStillImageSession(app);
    await advanceTime(1_000);
    app.setPhoneAddress(null);
    await advanceTime(0);

    expect(driver?.isHoldingResources).toBe(false);
    expect(listOpenResources(app)).toEqual([]);
  });

  it("is loaded again on Retry", async () => {
    const app = await createCastingHarness();
    startStillImageSession(app);
    await advanceTime(1_000);
    app.setPhoneAddress(null);
    app.setPhoneAddress(PHONE_ADDRESS);
    app.engine.retry();
    await advanceTime(1_000);

    expect(app.getCalls("setMedia")).toHaveLength(2);
    expect(listOpenResources(app)).toEqual(["file server", "background task", "timer"]);
  });

  it("is released after a preparation that was still running at Stop", async () => {
    const app = await createCastingHarness();
    const driver = startStillImageSession(app);
    await advanceTime(1);
    void app.engine.stop();
    await advanceTime(1_000);

    expect(driver?.isHoldingResources).toBe(false);
  });

  it("cannot affect the session that replaced it", async () => {
    const app = await createCastingHarness();
    const driver = startStillImageSession(app);
    await app.startVideos([FILM]);
    driver?.controls.loadItem(0);
    driver?.controls.fail("captureFailed");
    driver?.controls.end("interrupted");
    await advanceTime(1_000);

    expect(app.getSession()).toMatchObject({ kind: "video", status: "playing" });
    expect(app.getEndReasons()).toEqual(["replaced"]);
  });
});
