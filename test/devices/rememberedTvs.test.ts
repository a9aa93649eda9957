import { describe, expect, it, vi } from "vitest";

import { sleep } from "../../src/shared/async";
import { createFakeDevice, createFakeGateway } from "../support/fakeGateway";
import {
  advanceTime,
  BEDROOM,
  createPhone,
  flushUpdates,
  launchApp,
  launchConnectedApp,
  relaunchApp,
} from "./harness";

async function launchPairedApp() {
  const remote = createFakeDevice("tvRemote");
  const bedroom = createFakeDevice("mediaRenderer", BEDROOM);
  const app = await launchConnectedApp([createFakeDevice("mediaRenderer"), remote, bedroom]);
  return { app, remote, tvId: app.getTv().id };
}

it("lists a remembered TV as online without waiting for the batch interval", async () => {
  const app = await launchConnectedApp([createFakeDevice("mediaRenderer")]);
  await app.database.flush();
  const { gateway } = createFakeGateway(app.script.devices);
  const phone = await createPhone(gateway, { storedEntries: app.storedEntries });
  phone.manager.start();
  await advanceTime(1);
  expect(phone.getTv().isOnline).toBe(true);
});

describe("stored records", () => {
  it("remembers a TV at its first successful connect", async () => {
    const app = await launchApp([createFakeDevice("mediaRenderer")]);
    expect(app.getStoredDeviceKeys()).toHaveLength(0);
    await app.tapTv();
    expect(app.getStoredDeviceKeys()).toHaveLength(1);
    expect(app.getTv().isRemembered).toBe(true);
  });

  it("saves the last seen time when the scan ends", async () => {
    const { app } = await launchPairedApp();
    await advanceTime(20_000);
    const nextApp = await launchApp([], { storedEntries: new Map(app.storedEntries) });
    expect(nextApp.getTv().lastSeenAt).toBe(app.getTv().lastSeenAt);
  });

  it("reads a TV that was connected when the app was killed as disconnected", async () => {
    const { app } = await launchPairedApp();
    const storedEntries = new Map(app.storedEntries);
    const nextApp = await launchApp([], { storedEntries, address: null });
    expect(nextApp.getTv().state).toBe("disconnected");
  });

  it("opens the other records when one is invalid", async () => {
    const { app } = await launchPairedApp();
    app.storedEntries.set("sofabeam/devices/invalid", '{"version":1,"data":{"name":7}}');
    app.script.devices.length = 0;
    expect((await relaunchApp(app)).getTvNames()).toEqual(["Living room TV"]);
  });
});

describe("pairing tokens", () => {
  it("stores a token only in secure storage, under the device id", async () => {
    const { app } = await launchPairedApp();
    const deviceId = app.getConnection()?.links.find((link) => link.hasKeys)?.deviceId;
    expect([...app.secretEntries]).toEqual([[`pairingToken.${deviceId}`, "secret-token-1"]]);
    expect([...app.storedEntries.values()].join()).not.toContain("secret-token");
  });

  it("stores the token that the TV issues as a replacement", async () => {
    const { app, remote } = await launchPairedApp();
    app.script.issueCredential(remote);
    await flushUpdates();
    expect([...app.secretEntries.values()]).toEqual(["secret-token-2"]);
  });

  it("reports a token that cannot be stored", async () => {
    const { app, remote } = await launchPairedApp();
    vi.spyOn(app.secrets, "setItem").mockRejectedValue(new Error("Keystore is unavailable"));
    app.script.issueCredential(remote);
    await flushUpdates();
    expect(app.failures).toMatchObject([{ reason: "credentialNotSaved" }]);
  });

  it("pairs again when the stored token cannot be read", async () => {
    const { app } = await launchPairedApp();
    await app.manager.disconnect();
    vi.spyOn(app.secrets, "getItem").mockRejectedValue(new Error("Decryption failed"));
    await app.tapTv();
    expect(app.getPairingStep()?.kind).toBe("code");
  });
});

describe("rename", () => {
  it("changes the name of the connection", async () => {
    const { app, tvId } = await launchPairedApp();
    app.manager.renameTv(tvId, "  Cinema 客厅 ");
    expect(app.getConnection()?.name).toBe("Cinema 客厅");
  });

  it("restores the announced name when the new name is blank", async () => {
    const { app, tvId } = await launchPairedApp();
    app.manager.renameTv(tvId, "Cinema");
    app.manager.renameTv(tvId, " ");
    expect(app.getConnection()?.name).toBe("Living room TV");
  });

  it("keeps the name of a TV that was never connected", async () => {
    const { app } = await launchPairedApp();
    app.manager.renameTv(app.getTv("Bedroom").id, "Upstairs");
    expect((await relaunchApp(app)).getTv("Upstairs").isRemembered).toBe(false);
  });
});

describe("forget", () => {
  it("deletes every record and token of the TV", async () => {
    const { app, tvId } = await launchPairedApp();
    await app.manager.forgetTv(tvId);
    await flushUpdates();
    expect(app.getStoredDeviceKeys()).toEqual([]);
    expect(app.secretEntries.size).toBe(0);
    expect(app.settings.getState().lastDeviceId).toBeNull();
  });

  it("lists the TV as nearby under its announced name", async () => {
    const { app, tvId } = await launchPairedApp();
    app.manager.renameTv(tvId, "Cinema");
    await app.manager.forgetTv(tvId);
    await flushUpdates();
    expect(app.getTv()).toMatchObject({ isRemembered: false, isOnline: true, state: "discovered" });
  });

  it("disconnects through the hooks", async () => {
    const { app, tvId } = await launchPairedApp();
    const hook = vi.fn(async () => {});
    app.manager.addDisconnectHook(hook);
    await app.manager.forgetTv(tvId);
    expect(hook).toHaveBeenCalledExactlyOnceWith("disconnect");
    expect(app.script.openKeys.size).toBe(0);
  });

  it("leaves the connection to another TV open", async () => {
    const { app, tvId } = await launchPairedApp();
    await app.tapTv("Bedroom");
    await app.manager.forgetTv(tvId);
    expect(app.getConnection()?.name).toBe("Bedroom");
  });

  it("deletes a token whose write is still in progress", async () => {
    const { app, remote, tvId } = await launchPairedApp();
    vi.spyOn(app.secrets, "setItem").mockImplementation(async (key, value) => {
      await sleep(1_000);
      app.secretEntries.set(key, value);
    });
    app.script.issueCredential(remote);
    await Promise.all([app.manager.forgetTv(tvId), advanceTime(2_000)]);
    expect(app.secretEntries.size).toBe(0);
  });

  it("ignores a token that arrives afterwards", async () => {
    const { app, remote, tvId } = await launchPairedApp();
    await app.manager.forgetTv(tvId);
    app.script.issueCredential(remote);
    await flushUpdates();
    expect(app.secretEntries.size).toBe(0);
  });

  it("keeps the TV remembered when its token cannot be deleted", async () => {
    const { app, tvId } = await launchPairedApp();
    vi.spyOn(app.secrets, "removeItem").mockRejectedValue(new Error("Keystore is unavailable"));
    await expect(app.manager.forgetTv(tvId)).rejects.toThrow("Keystore is unavailable");
    await flushUpdates();
    expect(app.getTv().isRemembered).toBe(true);
  });

  it("forgets all TVs", async () => {
    const { app } = await launchPairedApp();
    await app.tapTv("Bedroom");
    await app.manager.forgetAllTvs();
    await flushUpdates();
    expect(app.getStoredDeviceKeys()).toEqual([]);
    expect(app.secretEntries.size).toBe(0);
    expect(app.getConnection()).toBeNull();
  });
});
