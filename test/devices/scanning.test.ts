import { describe, expect, it, vi } from "vitest";

import { selectTvSections } from "../../src/features/devices/tvList";
import { createFakeDevice } from "../support/fakeGateway";
import {
  advanceTime,
  BEDROOM,
  flushUpdates,
  launchApp,
  launchConnectedApp,
  relaunchApp,
} from "./harness";

function createRenderers(count: number) {
  return Array.from({ length: count }, (_, index) =>
    createFakeDevice("mediaRenderer", { name: `TV ${index}`, host: `10.0.0.${index}` }),
  );
}

describe("scan schedule", () => {
  it("scans for 10 s after launch", async () => {
    const { script } = await launchApp([]);
    await advanceTime(9_000);
    expect(script.isScanning).toBe(true);
    await advanceTime(1_000);
    expect(script.isScanning).toBe(false);
  });

  it("scans until the Devices screen releases its hold", async () => {
    const { manager, script } = await launchApp([]);
    const releaseScan = manager.holdScan();
    await advanceTime(60_000);
    expect(script.isScanning).toBe(true);
    releaseScan();
    expect(script.isScanning).toBe(false);
  });

  it("pauses a held scan in the background", async () => {
    const { manager, script, foreground } = await launchApp([]);
    manager.holdScan();
    await advanceTime(10_000);
    foreground.setState(false);
    expect(script.isScanning).toBe(false);
    foreground.setState(true);
    expect(script.isScanning).toBe(true);
  });

  it("searches again and scans for 10 s on rescan", async () => {
    const { manager, script } = await launchApp([]);
    await advanceTime(5_000);
    manager.rescan();
    expect(script.discoveryRequests).toHaveLength(2);
    await advanceTime(9_999);
    expect(script.isScanning).toBe(true);
    await advanceTime(1);
    expect(script.isScanning).toBe(false);
  });

  it("binds each scan to the phone's current address", async () => {
    const { script, setWifiAddress } = await launchApp([], { address: null });
    setWifiAddress("10.0.0.2");
    setWifiAddress("10.0.0.3");
    const addresses = script.discoveryRequests.map((request) => request.localAddress);
    expect(addresses).toEqual(["10.0.0.2", "10.0.0.3"]);
  });

  it("finds a remembered TV that ignores searches", async () => {
    const renderer = createFakeDevice("mediaRenderer");
    const firstApp = await launchConnectedApp([renderer]);
    firstApp.settings.updateSettings({ autoReconnect: false });
    renderer.answersSearches = false;
    expect((await relaunchApp(firstApp)).getTv().isOnline).toBe(true);
  });
});

describe("offline TVs", () => {
  it("marks a TV offline after 30 s of silence", async () => {
    const renderer = createFakeDevice("mediaRenderer");
    const app = await launchApp([renderer]);
    app.manager.holdScan();
    renderer.isReachable = false;
    await advanceTime(29_000);
    expect(app.getTv().isOnline).toBe(true);
    await advanceTime(1_000);
    expect(app.getTv().isOnline).toBe(false);
  });

  it("counts silence only while scanning", async () => {
    const renderer = createFakeDevice("mediaRenderer");
    const app = await launchApp([renderer]);
    renderer.isReachable = false;
    await advanceTime(600_000);
    app.manager.holdScan();
    await advanceTime(18_000);
    expect(app.getTv().isOnline).toBe(true);
    await advanceTime(4_000);
    expect(app.getTv().isOnline).toBe(false);
  });

  it("keeps a TV online and in its row while it ignores searches but answers directly", async () => {
    const renderer = createFakeDevice("mediaRenderer");
    const app = await launchApp([renderer, createFakeDevice("mediaRenderer", BEDROOM)]);
    const firstRows = new Set<string>();
    app.manager.tvs.subscribe(([tv]) => firstRows.add(`${tv?.name} ${tv?.isOnline}`));
    app.manager.holdScan();
    renderer.answersSearches = false;
    await advanceTime(100_000);
    expect([...firstRows]).toEqual(["Living room TV true"]);
  });

  it("marks an offline TV online when it answers again", async () => {
    const renderer = createFakeDevice("mediaRenderer");
    const app = await launchApp([renderer]);
    app.manager.holdScan();
    renderer.isReachable = false;
    await advanceTime(31_000);
    renderer.isReachable = true;
    await advanceTime(4_000);
    expect(app.manager.tvs.getState()).toMatchObject([{ isOnline: true }]);
  });

  it("shows only remembered TVs, as offline, without Wi-Fi", async () => {
    const devices = [createFakeDevice("mediaRenderer"), createFakeDevice("castReceiver", BEDROOM)];
    const app = await launchConnectedApp(devices);
    app.setWifiAddress(null);
    await flushUpdates();
    expect(selectTvSections(app.manager.tvs.getState())).toMatchObject([
      { key: "remembered", data: [{ name: "Living room TV", isOnline: false }] },
    ]);
  });
});

describe("many responders", () => {
  it("keeps at most 200 devices", async () => {
    const app = await launchApp(createRenderers(250));
    expect(app.getTvNames()).toHaveLength(200);
  });

  it("publishes 200 sightings in two list updates", async () => {
    const app = await launchApp([]);
    const listener = vi.fn();
    app.manager.tvs.subscribe(listener);
    app.script.devices.push(...createRenderers(200));
    app.manager.rescan();
    await flushUpdates();
    expect(app.getTvNames()).toHaveLength(200);
    expect(listener).toHaveBeenCalledTimes(2);
  });

  it("keeps the row order when responders answer in another order", async () => {
    const app = await launchApp(createRenderers(200));
    const expectedNames = app.getTvNames();
    app.script.devices.reverse();
    await advanceTime(9_000);
    expect(app.getTvNames()).toEqual(expectedNames);
  });

  it("evicts an offline device to list a new one", async () => {
    const app = await launchApp(createRenderers(200));
    app.manager.holdScan();
    app.script.devices.splice(0, 200, createFakeDevice("mediaRenderer"));
    await advanceTime(34_000);
    expect(app.getTvNames()).toHaveLength(200);
    expect(app.getTv().isOnline).toBe(true);
  });

  it("writes nothing to storage for a sighting", async () => {
    const app = await launchConnectedApp([createFakeDevice("mediaRenderer")]);
    const setItem = vi.spyOn(app.storage, "setItem");
    app.script.devices.push(...createRenderers(199));
    app.manager.holdScan();
    await advanceTime(60_000);
    expect(setItem).not.toHaveBeenCalled();
  });
});
