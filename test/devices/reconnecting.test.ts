import { describe, expect, it, vi } from "vitest";

import { TvError } from "../../src/tv/errors";
import { createFakeDevice } from "../support/fakeGateway";
import {
  advanceTime,
  BEDROOM,
  flushUpdates,
  launchConnectedApp,
  PHONE_ADDRESS,
  relaunchApp,
  type TestApp,
} from "./harness";

async function launchWithRenderer() {
  const renderer = createFakeDevice("mediaRenderer");
  const app = await launchConnectedApp([renderer, createFakeDevice("mediaRenderer", BEDROOM)]);
  return { app, renderer };
}

function interruptWifi(app: TestApp) {
  app.setWifiAddress(null);
  app.setWifiAddress(PHONE_ADDRESS);
}

describe("Wi-Fi loss", () => {
  it("moves the TV to disconnected without running the disconnect hooks", async () => {
    const { app } = await launchWithRenderer();
    const hook = vi.fn(async () => {});
    app.manager.addDisconnectHook(hook);
    app.setWifiAddress(null);
    expect(app.getConnection()).toBeNull();
    await flushUpdates();
    expect(app.getTv().state).toBe("disconnected");
    expect(hook).not.toHaveBeenCalled();
  });

  it("retries at 2, 4 and 8 s after Wi-Fi returns", async () => {
    const { app } = await launchWithRenderer();
    const returnedAt = Date.now();
    const attemptTimes: number[] = [];
    vi.spyOn(app.gateway, "connect").mockImplementation(async () => {
      attemptTimes.push(Date.now() - returnedAt);
      throw new TvError("unreachable", "Connection refused");
    });
    interruptWifi(app);
    await advanceTime(120_000);
    expect(attemptTimes).toEqual([2_000, 4_000, 8_000]);
  });

  it("stops retrying once it is connected", async () => {
    const { app } = await launchWithRenderer();
    app.script.connectCalls.length = 0;
    interruptWifi(app);
    await advanceTime(20_000);
    expect(app.getTv().state).toBe("connected");
    expect(app.script.connectCalls).toHaveLength(1);
  });

  it("does not retry when auto-reconnect is off", async () => {
    const { app } = await launchWithRenderer();
    app.settings.updateSettings({ autoReconnect: false });
    interruptWifi(app);
    await advanceTime(20_000);
    expect(app.getConnection()).toBeNull();
  });

  it("does not retry after the user has disconnected", async () => {
    const { app } = await launchWithRenderer();
    await app.manager.disconnect();
    interruptWifi(app);
    await advanceTime(20_000);
    expect(app.getConnection()).toBeNull();
  });

  it("does not replace a TV that the user picked before the first retry", async () => {
    const { app } = await launchWithRenderer();
    interruptWifi(app);
    await app.tapTv("Bedroom");
    await advanceTime(20_000);
    expect(app.getConnection()?.name).toBe("Bedroom");
  });

  it("reopens the links when the phone's address changes", async () => {
    const { app } = await launchWithRenderer();
    app.setWifiAddress("192.168.1.6");
    expect(app.script.openKeys.size).toBe(0);
    await advanceTime(2_000);
    expect(app.getConnection()?.name).toBe("Living room TV");
  });

  it("stays connected when only the network name changes", async () => {
    const { app } = await launchWithRenderer();
    app.wifi.setState({ address: PHONE_ADDRESS, networkName: "Maple Street" });
    expect(app.getConnection()).not.toBeNull();
  });
});

describe("launch", () => {
  it("connects to the last TV", async () => {
    const { app } = await launchWithRenderer();
    await app.tapTv("Bedroom");
    expect((await relaunchApp(app)).getConnection()?.name).toBe("Bedroom");
  });

  it("connects as soon as the phone reports its first address", async () => {
    const app = await relaunchApp((await launchWithRenderer()).app, { address: null });
    app.setWifiAddress(PHONE_ADDRESS);
    await flushUpdates();
    expect(app.getConnection()?.name).toBe("Living room TV");
  });

  it("connects to nothing when auto-reconnect is off", async () => {
    const { app } = await launchWithRenderer();
    app.settings.updateSettings({ autoReconnect: false });
    expect((await relaunchApp(app)).script.connectCalls).toEqual([]);
  });

  it("reports no failure when the last TV is off", async () => {
    const { app: firstApp, renderer } = await launchWithRenderer();
    renderer.isReachable = false;
    const app = await relaunchApp(firstApp);
    await advanceTime(6_000);
    expect(app.getTv()).toMatchObject({ state: "disconnected", isOnline: false });
    expect(app.failures).toEqual([]);
  });
});

describe("reconnect", () => {
  it("finds a TV that moved while no scan was running", async () => {
    const { app, renderer } = await launchWithRenderer();
    await advanceTime(60_000);
    renderer.description.host = "192.168.1.99";
    expect(await app.manager.reconnect()).toMatchObject({
      tvId: app.getTv().id,
      host: "192.168.1.99",
    });
  });

  it("shares an automatic attempt that is in flight", async () => {
    const { app, renderer } = await launchWithRenderer();
    app.script.connectCalls.length = 0;
    renderer.connectDelayMs = 1_000;
    interruptWifi(app);
    await advanceTime(2_500);
    const connection = app.manager.reconnect();
    await advanceTime(500);
    expect((await connection).links).toHaveLength(1);
    expect(app.script.connectCalls).toHaveLength(1);
  });

  it("waits for every media link", async () => {
    const receiver = createFakeDevice("castReceiver");
    const app = await launchConnectedApp([createFakeDevice("mediaRenderer"), receiver]);
    receiver.connectDelayMs = 2_000;
    const connection = app.manager.reconnect();
    await advanceTime(2_000);
    expect((await connection).links).toHaveLength(2);
  });

  it("rejects after 5 s when the TV is off", async () => {
    const { app, renderer } = await launchWithRenderer();
    renderer.isReachable = false;
    const result = app.manager.reconnect().catch((error: unknown) => error);
    await advanceTime(5_000);
    expect(await result).toMatchObject({ name: "TvError", code: "unreachable" });
  });

  it("rejects after the user has disconnected", async () => {
    const { app } = await launchWithRenderer();
    await app.manager.disconnect();
    await expect(app.manager.reconnect()).rejects.toMatchObject({ code: "unreachable" });
  });
});
