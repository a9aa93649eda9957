import { describe, expect, it, vi } from "vitest";

import { sleep } from "../../src/shared/async";
import { createFakeDevice, SEARCH_INTERVAL_MS } from "../support/fakeGateway";
import { advanceTime, BEDROOM, flushUpdates, launchApp, launchConnectedApp } from "./harness";

const KITCHEN = { name: "Kitchen", host: "192.168.1.22" };

function createThreeTvs() {
  return [{}, BEDROOM, KITCHEN].map((fields) => createFakeDevice("mediaRenderer", fields));
}

describe("connecting", () => {
  it("moves a TV from discovered through connecting to connected", async () => {
    const app = await launchApp([{ ...createFakeDevice("mediaRenderer"), connectDelayMs: 1_000 }]);
    expect(app.getTv().state).toBe("discovered");
    await app.tapTv();
    expect(app.getTv().state).toBe("connecting");
    await advanceTime(1_000);
    expect(app.getTv().state).toBe("connected");
  });

  it("is usable before a slow service has connected", async () => {
    const slowReceiver = { ...createFakeDevice("castReceiver"), connectDelayMs: 4_000 };
    const app = await launchApp([slowReceiver, createFakeDevice("mediaRenderer")]);
    expect(await app.manager.connectTv(app.getTv().id)).toBe(true);
    expect(app.getLinkProtocols()).toEqual(["mediaRenderer"]);
    await advanceTime(4_000);
    expect(app.getLinkProtocols()).toEqual(["castReceiver", "mediaRenderer"]);
  });

  it("connects when only one of two media services works", async () => {
    const renderer = createFakeDevice("mediaRenderer");
    renderer.errorCode = "invalidResponse";
    const app = await launchConnectedApp([renderer, createFakeDevice("castReceiver")]);
    expect(app.getLinkProtocols()).toEqual(["castReceiver"]);
    expect(app.failures).toEqual([]);
  });

  it("links a service that is discovered after the connect", async () => {
    const app = await launchConnectedApp([createFakeDevice("mediaRenderer")]);
    app.script.devices.push(createFakeDevice("castReceiver"));
    await advanceTime(SEARCH_INTERVAL_MS);
    expect(app.getLinkProtocols()).toEqual(["castReceiver", "mediaRenderer"]);
  });

  it("does not notify connection subscribers of sightings", async () => {
    const app = await launchConnectedApp(createThreeTvs());
    const listener = vi.fn();
    app.manager.connection.subscribe(listener);
    await advanceTime(9_000);
    expect(listener).not.toHaveBeenCalled();
  });

  it("marks an unreachable TV failed and reports it", async () => {
    const app = await launchApp([createFakeDevice("mediaRenderer")]);
    app.script.devices.length = 0;
    await app.tapTv();
    expect(app.getTv()).toMatchObject({ state: "failed", isRemembered: false });
    expect(app.failures).toEqual([{ tvName: "Living room TV", reason: "unreachable" }]);
  });

  it("retries when a failed TV is tapped", async () => {
    const renderer = createFakeDevice("mediaRenderer");
    renderer.errorCode = "unreachable";
    const app = await launchApp([renderer]);
    await app.tapTv();
    renderer.errorCode = null;
    await app.tapTv();
    expect(app.getTv()).toMatchObject({ state: "connected", failureReason: null });
  });

  it("names Wi-Fi as the cause when it is off", async () => {
    const app = await launchConnectedApp([createFakeDevice("mediaRenderer")]);
    app.setWifiAddress(null);
    await app.tapTv();
    expect(app.failures).toMatchObject([{ reason: "noWifi" }]);
  });

  it("opens one link for a double tap", async () => {
    const app = await launchApp([{ ...createFakeDevice("mediaRenderer"), connectDelayMs: 1_000 }]);
    await app.tapTv();
    await app.tapTv();
    await advanceTime(1_000);
    expect(app.script.connectCalls).toHaveLength(1);
  });

  it("connects to the TV that was tapped last", async () => {
    const slowRenderer = { ...createFakeDevice("mediaRenderer"), connectDelayMs: 2_000 };
    const app = await launchApp([slowRenderer, createFakeDevice("mediaRenderer", BEDROOM)]);
    const firstResult = app.manager.connectTv(app.getTv().id);
    await flushUpdates();
    await app.tapTv("Bedroom");
    await advanceTime(2_000);
    expect(await firstResult).toBe(false);
    expect(app.getConnection()?.name).toBe("Bedroom");
    expect([...app.script.openKeys]).toEqual(["mediaRenderer:Bedroom"]);
  });
});

describe("disconnecting", () => {
  it("awaits the hooks before it closes the links", async () => {
    const app = await launchConnectedApp(createThreeTvs());
    const hook = vi.fn(() => sleep(1_000));
    app.manager.addDisconnectHook(hook);
    void app.manager.disconnect();
    await advanceTime(999);
    expect(hook).toHaveBeenCalledExactlyOnceWith("disconnect");
    expect(app.script.openKeys.size).toBe(1);
    await flushUpdates();
    expect(app.script.openKeys.size).toBe(0);
    expect(app.getTv().state).toBe("disconnected");
  });

  it("closes the links when a hook rejects", async () => {
    const app = await launchConnectedApp(createThreeTvs());
    app.manager.addDisconnectHook(() => Promise.reject(new Error("Stop failed")));
    await app.manager.disconnect();
    expect(app.getConnection()).toBeNull();
  });

  it("runs the hooks once when two other TVs are tapped in quick succession", async () => {
    const app = await launchConnectedApp(createThreeTvs());
    const hook = vi.fn(() => sleep(1_000));
    app.manager.addDisconnectHook(hook);
    await app.tapTv("Bedroom");
    await app.tapTv("Kitchen");
    await advanceTime(1_000);
    expect(hook).toHaveBeenCalledExactlyOnceWith("switchTv");
    const states = app.manager.tvs.getState().map((tv) => tv.state);
    expect(states).toEqual(["disconnected", "disconnected", "connected"]);
  });

  it("runs no hook when the connected TV is tapped", async () => {
    const app = await launchConnectedApp(createThreeTvs());
    const hook = vi.fn(async () => {});
    app.manager.addDisconnectHook(hook);
    expect(await app.manager.connectTv(app.getTv().id)).toBe(true);
    expect(hook).not.toHaveBeenCalled();
  });

  it("runs the hooks when another TV is tapped after a Wi-Fi drop", async () => {
    const app = await launchConnectedApp(createThreeTvs());
    const hook = vi.fn(async () => {});
    app.manager.addDisconnectHook(hook);
    app.setWifiAddress("192.168.1.6");
    await app.tapTv("Bedroom");
    expect(hook).toHaveBeenCalledExactlyOnceWith("switchTv");
  });

  it("leaves no link, scan or timer after dispose", async () => {
    const app = await launchConnectedApp(createThreeTvs());
    app.manager.dispose();
    expect(app.script.openKeys.size).toBe(0);
    expect(app.script.isScanning).toBe(false);
    expect(vi.getTimerCount()).toBe(0);
  });
});
