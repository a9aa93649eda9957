import { describe, expect, it, vi } from "vitest";

import { CAPABILITIES, type DeviceProtocol } from "../../src/tv/types";
import { createFakeDevice, SEARCH_INTERVAL_MS, type FakeDevice } from "../support/fakeGateway";
import { advanceTime, BEDROOM, launchApp, launchConnectedApp, relaunchApp } from "./harness";

const NEW_HOST = "192.168.1.99";

function createTvServices(name = "Living room TV"): FakeDevice[] {
  return [createFakeDevice("mediaRenderer", { name }), createFakeDevice("tvRemote", { name })];
}

function moveDevices(devices: FakeDevice[], changes: { host?: string; port?: number }) {
  for (const device of devices) Object.assign(device.description, changes);
}

describe("one row per TV", () => {
  it.each<DeviceProtocol[]>([
    ["mediaRenderer", "castReceiver", "tvRemote"],
    ["mediaRenderer", "tvRemote", "castReceiver"],
    ["castReceiver", "mediaRenderer", "tvRemote"],
    ["castReceiver", "tvRemote", "mediaRenderer"],
    ["tvRemote", "mediaRenderer", "castReceiver"],
    ["tvRemote", "castReceiver", "mediaRenderer"],
  ])("unites services that arrive as %s, %s, %s", async (...protocols) => {
    const app = await launchApp([]);
    const listedIds = new Set<string>();
    app.manager.tvs.subscribe((tvs) => tvs.forEach((tv) => listedIds.add(tv.id)));
    for (const protocol of protocols) {
      app.script.devices.push(createFakeDevice(protocol, { name: `${protocol} name` }));
      await advanceTime(SEARCH_INTERVAL_MS);
    }
    expect(app.getTv("castReceiver name").capabilities).toEqual(CAPABILITIES);
    expect(listedIds.size).toBe(1);
  });

  it("lists two TVs that share a name separately", async () => {
    const app = await launchApp([
      createFakeDevice("mediaRenderer"),
      createFakeDevice("mediaRenderer", { host: BEDROOM.host, discoveryKey: "dlna:second" }),
    ]);
    expect(app.getTvNames()).toEqual(["Living room TV", "Living room TV"]);
  });

  it("adds a new service to a remembered TV when the new service answers first", async () => {
    const firstApp = await launchConnectedApp([createFakeDevice("mediaRenderer")]);
    const { id } = firstApp.getTv();
    firstApp.manager.renameTv(id, "Cinema");
    firstApp.script.devices.unshift(createFakeDevice("tvRemote"));
    const app = await relaunchApp(firstApp);
    expect(app.manager.tvs.getState()).toMatchObject([
      { id, name: "Cinema", capabilities: CAPABILITIES },
    ]);
  });

  it("unites services at the next sighting after a lost direct check", async () => {
    const app = await launchApp([createFakeDevice("mediaRenderer")]);
    vi.spyOn(app.gateway, "checkDevice").mockResolvedValueOnce(null);
    app.script.devices.push(createFakeDevice("tvRemote"));
    await advanceTime(2 * SEARCH_INTERVAL_MS);
    expect(app.manager.tvs.getState()).toMatchObject([{ capabilities: CAPABILITIES }]);
  });

  it("keeps a remembered TV in one row while it is offline", async () => {
    const firstApp = await launchConnectedApp(createTvServices());
    firstApp.script.devices.length = 0;
    const app = await relaunchApp(firstApp);
    expect(app.manager.tvs.getState()).toMatchObject([
      { isRemembered: true, isOnline: false, capabilities: CAPABILITIES },
    ]);
  });

  it("replaces the record of a renderer that changed its id", async () => {
    const firstApp = await launchConnectedApp(createTvServices());
    firstApp.script.devices[0] = createFakeDevice("mediaRenderer", { discoveryKey: "dlna:new" });
    const app = await relaunchApp(firstApp);
    expect(app.getLinkProtocols()).toEqual(["mediaRenderer", "tvRemote"]);
    expect(app.getStoredDeviceKeys()).toHaveLength(2);
  });
});

describe("address changes", () => {
  it.each([{ port: 9000 }, { host: NEW_HOST }])(
    "keeps the name and pairing of a TV that moves to %o",
    async (changes) => {
      const firstApp = await launchConnectedApp(createTvServices());
      firstApp.manager.renameTv(firstApp.getTv().id, "Cinema");
      moveDevices(firstApp.script.devices, changes);
      const app = await relaunchApp(firstApp);
      expect(app.getTvNames()).toEqual(["Cinema"]);
      expect(app.getLinkProtocols()).toEqual(["mediaRenderer", "tvRemote"]);
    },
  );

  it("reopens the links of a connected TV at its new address", async () => {
    const app = await launchConnectedApp(createTvServices());
    app.script.connectCalls.length = 0;
    moveDevices(app.script.devices, { host: NEW_HOST });
    await advanceTime(SEARCH_INTERVAL_MS);
    expect(app.script.connectCalls.map((call) => call.device.host)).toEqual([NEW_HOST, NEW_HOST]);
    expect(app.getConnection()).toMatchObject({ tvId: app.getTv().id, host: NEW_HOST });
  });

  it("keeps one address and link for a TV that answers from two addresses", async () => {
    const app = await launchConnectedApp([createFakeDevice("mediaRenderer")]);
    const { host } = app.getTv();
    app.script.devices.push(createFakeDevice("mediaRenderer", { host: NEW_HOST }));
    await advanceTime(3 * SEARCH_INTERVAL_MS);
    expect(app.manager.tvs.getState()).toMatchObject([{ host }]);
    expect(app.script.connectCalls).toHaveLength(1);
  });

  it("sends nothing to another TV at a remembered TV's address", async () => {
    const firstApp = await launchConnectedApp(createTvServices());
    firstApp.script.devices.splice(0, 2, ...createTvServices("Other TV"));
    const app = await relaunchApp(firstApp);
    await app.tapTv();
    await advanceTime(10_000);
    expect(app.script.connectCalls).toEqual([]);
  });

  it("lists a TV separately when it takes the address of a TV that was just seen", async () => {
    const app = await launchConnectedApp(createTvServices());
    moveDevices(app.script.devices, { host: NEW_HOST });
    app.script.devices.unshift(...createTvServices("Other TV"));
    await advanceTime(2 * SEARCH_INTERVAL_MS);
    expect(app.manager.tvs.getState()).toMatchObject([
      { name: "Living room TV", host: NEW_HOST, isRemembered: true, isOnline: true },
      { name: "Other TV", isRemembered: false, capabilities: CAPABILITIES },
    ]);
  });

  it("closes the links when another TV takes the connected TV's address", async () => {
    const app = await launchConnectedApp(createTvServices());
    app.script.devices.splice(0, 2, ...createTvServices("Other TV"));
    await advanceTime(SEARCH_INTERVAL_MS);
    expect(app.getConnection()).toBeNull();
    expect(app.script.openKeys.size).toBe(0);
  });
});
