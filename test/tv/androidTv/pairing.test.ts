import { describe, expect, test } from "vitest";

import type { PairingQuirks } from "../../../dev/tv/androidTv/pairingService";
import { startAndroidTvRemote } from "../../../dev/tv/androidTv/remote";
import { getServerIdentity } from "../../../dev/tv/socket/tlsServer";
import { acceptPairing } from "../../../dev/tv/socket/viewer";
import { createPairingSecret } from "../../../src/tv/androidTv/pairingSecret";
import { createPairedBed } from "../socket/support/remotes";
import { createTestBed, expectTvError, getClientIdentity } from "../socket/support/testBed";
import { advanceClock, waitUntil } from "../socket/support/time";

async function startPairing(quirks?: PairingQuirks) {
  const bed = await createTestBed((tv) => startAndroidTvRemote(tv, quirks));
  await bed.gateway.connect(bed.device, null);
  return {
    ...bed,
    submitCode: (code: string) => bed.gateway.pair(bed.discoveryKey, code),
    getShownCode() {
      const { dialog } = bed.tv.screen.getState();
      if (dialog?.kind !== "code") throw new Error("The TV shows no code");
      return dialog.code;
    },
  };
}

/** Finds one of the wrong codes that pass the phone's own check and so reach the TV. */
async function findCollidingCode(shownCode: string): Promise<string> {
  const [client, server] = await Promise.all([getClientIdentity(), getServerIdentity()]);
  for (let value = 0; ; value++) {
    const code = value.toString(16).toUpperCase().padStart(6, "0");
    const isAccepted = createPairingSecret(code, client.publicKey, server.publicKey) !== null;
    if (isAccepted && code !== shownCode) return code;
  }
}

describe("code entry", () => {
  test("rejects a wrong code, then accepts the same shown code in lower case", async () => {
    const { submitCode, getShownCode } = await startPairing({ codePrefix: "0A" });
    const code = getShownCode();
    await expectTvError(submitCode(code.replace("0A", "0B")), "codeRejected");
    expect(await submitCode(code.toLowerCase())).toMatchObject({ hasKeys: true });
  });

  test.each([
    ["status 402", false],
    ["a close", true],
  ])("gets a new code when the TV answers a wrong one with %s", async (_name, closes) => {
    const bed = await startPairing({ closesOnWrongSecret: closes });
    const wrongCode = await findCollidingCode(bed.getShownCode());
    await expectTvError(bed.submitCode(wrongCode), "codeRejected");
    expect(bed.issuedCredentials).toEqual([]);
    expect(await bed.submitCode(bed.getShownCode())).toMatchObject({ hasKeys: true });
  });

  test("gets a new code when the TV has withdrawn the old one", async () => {
    const { simulator, submitCode, getShownCode, waitForClosedSockets } = await startPairing();
    const withdrawnCode = getShownCode();
    simulator.cancelPairing();
    await waitForClosedSockets();
    await expectTvError(submitCode(withdrawnCode), "codeRejected");
    expect(await submitCode(getShownCode())).toMatchObject({ hasKeys: true });
  });

  test("does not blame the code when the TV has been turned off", async () => {
    const { tv, submitCode, getShownCode } = await startPairing();
    const code = getShownCode();
    tv.setPower(false);
    await expectTvError(submitCode(code), "unreachable");
  });
});

describe("a TV that has forgotten the phone", () => {
  async function createForgottenBed() {
    const bed = await createPairedBed(startAndroidTvRemote);
    bed.simulator.forgetClients();
    await bed.waitForClosedSockets();
    return bed;
  }

  test("rejects the credential on the next key", async () => {
    const { gateway, discoveryKey } = await createForgottenBed();
    await expectTvError(gateway.sendKey(discoveryKey, "OK"), "credentialRejected");
  });

  test("is recognised by a close after the TLS handshake", async () => {
    const { connectWithCredential } = await createForgottenBed();
    await expectTvError(connectWithCredential(), "credentialRejected");
  });

  test("is recognised by a failed TLS handshake on an open port", async () => {
    const { sockets, connectWithCredential, expectNothingOpen } = await createForgottenBed();
    sockets.faults.failsTlsHandshakes = true;
    await expectTvError(connectWithCredential(), "credentialRejected");
    await expectNothingOpen();
  });

  test("is recognised by its silence when the phone does not report the reset", async () => {
    const { sockets, connectWithCredential } = await createForgottenBed();
    sockets.faults.hidesCloseEvents = true;
    const connectionCount = sockets.getConnectionCount();
    const rejection = expectTvError(connectWithCredential(), "credentialRejected");
    await waitUntil(() => expect(sockets.getConnectionCount()).toBe(connectionCount + 1));
    await advanceClock(5_000);
    await rejection;
  });

  test("can be paired again", async () => {
    const { gateway, device, discoveryKey, tv, waitForKeys } = await createForgottenBed();
    await gateway.connect(device, null);
    await acceptPairing(gateway, discoveryKey, tv);
    await gateway.sendKey(discoveryKey, "OK");
    await waitForKeys(["OK"]);
  });
});

test("refuses a TV whose public key has changed", async () => {
  const bed = await createPairedBed(startAndroidTvRemote);
  await bed.simulator.replaceServerKey();
  await expectTvError(bed.connectWithCredential(), "publicKeyChanged");
  await bed.expectNothingOpen();
});

test("keeps its connection while a steady stream of keys suppresses the TV's pings", async () => {
  const { gateway, discoveryKey, sockets } = await createPairedBed(startAndroidTvRemote);
  const connectionCount = sockets.getConnectionCount();
  for (let pressCount = 0; pressCount < 15; pressCount++) {
    await gateway.sendKey(discoveryKey, "DOWN");
    await advanceClock(2_000);
  }
  expect(sockets.getConnectionCount()).toBe(connectionCount);
});

test("replaces a dead connection after one missed ping, before the next key", async () => {
  const { gateway, discoveryKey, sockets, waitForKeys } =
    await createPairedBed(startAndroidTvRemote);
  sockets.silenceConnections();
  await gateway.sendKey(discoveryKey, "DOWN");
  await advanceClock(9_000);
  await gateway.sendKey(discoveryKey, "OK");
  await waitForKeys(["OK"]);
});
