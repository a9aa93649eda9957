/** A connected TV is switched off and on again while no scan runs. */
import { expect, it } from "vitest";

import { SCAN_DURATION_MS } from "../../src/features/devices/deviceManager";
import { sleep } from "../../src/shared/async";
import { createFakeDevice, SEARCH_INTERVAL_MS, type FakeDevice } from "../support/fakeGateway";
import { advanceTime, flushUpdates, launchApp, launchConnectedApp } from "./harness";

const NEW_PORT = 50_000;

async function launchIdleApp(devices: FakeDevice[]) {
  const app = await launchConnectedApp(devices);
  app.foreground.setState(false);
  await advanceTime(SCAN_DURATION_MS);
  return app;
}

it("reopens the link on the new port when the app returns to the foreground", async () => {
  const renderer = createFakeDevice("mediaRenderer");
  const app = await launchIdleApp([renderer]);
  renderer.description.port = NEW_PORT;
  app.foreground.setState(true);
  await flushUpdates();
  expect(app.script.connectCalls.at(-1)?.device.port).toBe(NEW_PORT);
});

it("does not scan on a return to the foreground while no TV is connected", async () => {
  const app = await launchApp([createFakeDevice("mediaRenderer")]);
  app.foreground.setState(false);
  await advanceTime(SCAN_DURATION_MS);
  app.foreground.setState(true);
  expect(app.script.isScanning).toBe(false);
});

it.each([0, 1_000])(
  "drops the link to a renderer's old id, whose check takes %i ms",
  async (delayMs) => {
    const app = await launchIdleApp([
      createFakeDevice("mediaRenderer"),
      createFakeDevice("castReceiver", { discoveryKey: "cast:same" }),
    ]);
    app.script.devices[0] = createFakeDevice("mediaRenderer", { discoveryKey: "dlna:new" });
    const { checkDevice } = app.gateway;
    app.gateway.checkDevice = async (device) => {
      if (delayMs > 0 && device.protocol === "mediaRenderer") await sleep(delayMs);
      return checkDevice(device);
    };
    app.manager.rescan();
    await advanceTime(SEARCH_INTERVAL_MS);
    const linkKeys = app.getConnection()?.links.map((link) => link.discoveryKey);
    expect(linkKeys).toEqual(["cast:same", "dlna:new"]);
  },
);

it("links a media service that was still starting at the connect", async () => {
  const receiver = createFakeDevice("castReceiver");
  receiver.errorCode = "unreachable";
  const app = await launchConnectedApp([receiver, createFakeDevice("tvRemote")]);
  receiver.errorCode = null;
  await advanceTime(SEARCH_INTERVAL_MS);
  expect(app.getLinkProtocols()).toEqual(["castReceiver", "tvRemote"]);
});
