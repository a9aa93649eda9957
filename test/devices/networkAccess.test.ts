import { describe, expect, it } from "vitest";

import { sleep } from "../../src/shared/async";
import { createFakeDevice, createFakeGateway } from "../support/fakeGateway";
import {
  advanceTime,
  createPhone,
  flushUpdates,
  launchApp,
  launchConnectedApp,
  relaunchApp,
  type TestApp,
} from "./harness";

function reenterForeground({ foreground }: Pick<TestApp, "foreground">) {
  foreground.setState(false);
  foreground.setState(true);
}

describe("local network permission", () => {
  it("is not requested before the manager starts", async () => {
    const phone = await createPhone(createFakeGateway().gateway);
    reenterForeground(phone);
    expect(phone.localNetworkPermission.checkAccess).not.toHaveBeenCalled();
  });

  it("stops the scan when it is denied", async () => {
    const app = await launchApp([], { access: "denied" });
    expect(app.manager.networkAccess.getState()).toBe("denied");
    expect(app.script.isScanning).toBe(false);
  });

  it("resumes the scan when it was granted while the app was away", async () => {
    const app = await launchApp([createFakeDevice("mediaRenderer")], { access: "denied" });
    app.localNetworkPermission.checkAccess.mockResolvedValue("granted");
    reenterForeground(app);
    await flushUpdates();
    expect(app.getTv().isOnline).toBe(true);
  });

  it("ignores a slow denial that a later check has superseded", async () => {
    const app = await launchApp([]);
    app.localNetworkPermission.checkAccess.mockReturnValueOnce(sleep(5_000).then(() => "denied"));
    reenterForeground(app);
    reenterForeground(app);
    await advanceTime(5_000);
    expect(app.manager.networkAccess.getState()).toBe("granted");
  });

  it("still opens the remote of a known TV when it is denied", async () => {
    const firstApp = await launchConnectedApp([createFakeDevice("tvRemote")]);
    firstApp.settings.updateSettings({ autoReconnect: false });
    const app = await relaunchApp(firstApp, { access: "denied" });
    app.gateway.checkDevice = async () => null;
    await app.tapTv();
    expect(app.getLinkProtocols()).toEqual(["tvRemote"]);
  });

  it("is named as the cause when a known TV cannot be reached", async () => {
    const firstApp = await launchConnectedApp([createFakeDevice("tvRemote")]);
    firstApp.script.devices.length = 0;
    const app = await relaunchApp(firstApp, { access: "denied" });
    await app.tapTv();
    expect(app.failures).toMatchObject([{ reason: "permissionDenied" }]);
  });
});
