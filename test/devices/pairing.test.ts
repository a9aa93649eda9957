import { describe, expect, it } from "vitest";

import { TvError } from "../../src/tv/errors";
import type { PairingMethod } from "../../src/tv/types";
import { createFakeDevice, FAKE_PAIRING_CODE, SEARCH_INTERVAL_MS } from "../support/fakeGateway";
import { advanceTime, flushUpdates, launchApp, relaunchApp, type TestApp } from "./harness";

async function startPairing(pairingMethod: PairingMethod = "code") {
  const remote = { ...createFakeDevice("tvRemote"), pairingMethod };
  const app = await launchApp([createFakeDevice("mediaRenderer"), remote]);
  await app.tapTv();
  return { app, remote };
}

async function completePairing() {
  const { app, remote } = await startPairing();
  await app.submitCode(FAKE_PAIRING_CODE);
  return { app, remote };
}

async function dismissPairing(app: TestApp) {
  app.manager.pairing.cancelPairing();
  await flushUpdates();
}

async function submitThreeWrongCodes(app: TestApp) {
  for (const code of ["111111", "222222", "333333"]) await app.submitCode(code);
}

describe("pairing by code", () => {
  it("asks for the code while casting is already usable", async () => {
    const { app } = await startPairing();
    expect(app.getPairingStep()).toMatchObject({ kind: "code", tvName: "Living room TV" });
    expect(app.getLinkProtocols()).toEqual(["mediaRenderer"]);
  });

  it.each(["0A3F9C", "0a3f9c", " 0a3 F9c "])("accepts %j after a wrong code", async (code) => {
    const { app } = await startPairing();
    await app.submitCode("111111");
    expect(app.getPairingStep()).toMatchObject({ rejectedCount: 1, isBusy: false });
    await app.submitCode(code);
    expect(app.getPairingStep()).toBeNull();
    expect(app.getLinkProtocols()).toEqual(["mediaRenderer", "tvRemote"]);
  });

  it("marks the TV failed at the third wrong code", async () => {
    const { app } = await startPairing();
    await submitThreeWrongCodes(app);
    expect(app.getPairingStep()).toBeNull();
    expect(app.getTv()).toMatchObject({ state: "failed", failureReason: "codeRejected" });
  });

  it("keeps the media link open after the third wrong code", async () => {
    const { app } = await startPairing();
    await submitThreeWrongCodes(app);
    expect(app.getLinkProtocols()).toEqual(["mediaRenderer"]);
  });

  it("allows three new attempts when the failed TV is tapped", async () => {
    const { app } = await startPairing();
    await submitThreeWrongCodes(app);
    await app.tapTv();
    expect(app.getPairingStep()).toMatchObject({ kind: "code", rejectedCount: 0 });
  });

  it("reports three wrong codes once for a TV that has only a remote", async () => {
    const app = await launchApp([createFakeDevice("tvRemote")]);
    await app.tapTv();
    await submitThreeWrongCodes(app);
    expect(app.getConnection()).toBeNull();
    expect(app.failures).toMatchObject([{ reason: "codeRejected" }]);
  });
});

describe("pairing by prompt", () => {
  it("waits 20 s for Allow with one prompt", async () => {
    const { app } = await startPairing("prompt");
    await advanceTime(20_000);
    expect(app.getPairingStep()?.kind).toBe("prompt");
    app.script.answerPrompt(true);
    await flushUpdates();
    expect(app.getLinkProtocols()).toEqual(["mediaRenderer", "tvRemote"]);
    expect(app.script.connectCalls).toHaveLength(2);
  });

  it("reports a denial and stays connected", async () => {
    const { app } = await startPairing("prompt");
    app.script.answerPrompt(false);
    await flushUpdates();
    expect(app.failures).toMatchObject([{ reason: "approvalDenied" }]);
    expect(app.getTv().state).toBe("connected");
  });
});

describe("dismissed pairing", () => {
  it("closes only the remote link and reports no failure", async () => {
    const { app } = await startPairing();
    await dismissPairing(app);
    expect([...app.script.openKeys]).toEqual(["mediaRenderer:Living room TV"]);
    expect(app.getTv().state).toBe("connected");
    expect(app.failures).toEqual([]);
  });

  it("does not start again at the next sighting", async () => {
    const { app } = await startPairing();
    await dismissPairing(app);
    await advanceTime(SEARCH_INTERVAL_MS);
    expect(app.getPairingStep()).toBeNull();
  });

  it("starts again from Remote", async () => {
    const { app } = await startPairing();
    await dismissPairing(app);
    void app.manager.connectRemote();
    await flushUpdates();
    await app.submitCode(FAKE_PAIRING_CODE);
    expect(app.getLinkProtocols()).toEqual(["mediaRenderer", "tvRemote"]);
  });

  it("leaves a TV that has only a remote disconnected", async () => {
    const app = await launchApp([createFakeDevice("tvRemote")]);
    await app.tapTv();
    await dismissPairing(app);
    expect(app.getTv()).toMatchObject({ state: "disconnected", isRemembered: false });
  });

  it("closes the sheet when Wi-Fi drops", async () => {
    const { app } = await startPairing();
    app.setWifiAddress(null);
    await flushUpdates();
    expect(app.getPairingStep()).toBeNull();
  });
});

describe("lost pairing", () => {
  it.each(["credentialRejected", "publicKeyChanged"] as const)(
    "offers to pair again when connecting fails with %s",
    async (reason) => {
      const { app, remote } = await completePairing();
      await app.manager.disconnect();
      remote.validCredential = null;
      remote.credentialErrorCode = reason;
      await app.tapTv();
      expect(app.getPairingStep()).toMatchObject({ kind: "offer", reason });
    },
  );

  it("replaces the token after a key press finds the pairing lost", async () => {
    const { app, remote } = await completePairing();
    const error = new TvError("credentialRejected", "Unknown certificate");
    app.manager.reportPairingLost(remote.description.discoveryKey, error);
    await flushUpdates();
    expect(app.getLinkProtocols()).toEqual(["mediaRenderer"]);
    app.manager.pairing.acceptOffer();
    await flushUpdates();
    await app.submitCode(FAKE_PAIRING_CODE);
    expect([...app.secretEntries.values()]).toEqual(["secret-token-2"]);
  });
});

describe("automatic connects", () => {
  it("do not contact a remote that is not paired", async () => {
    const app = await relaunchApp((await startPairing()).app);
    expect(app.script.connectCalls).toMatchObject([{ device: { protocol: "mediaRenderer" } }]);
  });

  it("show no sheet or failure for a rejected credential", async () => {
    const { app: firstApp, remote } = await completePairing();
    remote.validCredential = null;
    const app = await relaunchApp(firstApp);
    expect(app.getLinkProtocols()).toEqual(["mediaRenderer"]);
    expect(app.getPairingStep()).toBeNull();
    expect(app.failures).toEqual([]);
  });

  it("do not discard a pairing request that is made while they run", async () => {
    const { app: firstApp, remote } = await completePairing();
    remote.validCredential = null;
    remote.connectDelayMs = 1_000;
    const app = await relaunchApp(firstApp);
    void app.manager.connectRemote();
    await advanceTime(2_000);
    expect(app.getPairingStep()?.kind).toBe("offer");
  });

  it("do not pair with a remote that is discovered long after the tap", async () => {
    const app = await launchApp([createFakeDevice("mediaRenderer")]);
    await app.tapTv();
    await advanceTime(60_000);
    app.script.devices.push(createFakeDevice("tvRemote"));
    app.manager.rescan();
    await flushUpdates();
    expect(app.getConnection()?.capabilities).toContain("remote");
    expect(app.getPairingStep()).toBeNull();
  });
});
