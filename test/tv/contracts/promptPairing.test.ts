import { describe, expect, test, vi } from "vitest";

import { createSimulatedTv } from "../../../dev/tv/simulatedTv";
import { acceptPairing, waitForDialog } from "../../../dev/tv/socket/viewer";
import { createPairedBed, TLS_TOKEN_REMOTES, TOKEN_REMOTES } from "../socket/support/remotes";
import { createTestBed, expectTvError } from "../socket/support/testBed";
import { advanceClock } from "../socket/support/time";

describe.each(TOKEN_REMOTES)("%s prompt", (_name, startSimulator) => {
  test("reports the viewer's denial", async () => {
    const { gateway, device, tv, expectNothingOpen } = await createTestBed(startSimulator);
    await gateway.connect(device, null);
    await waitForDialog(tv);
    tv.answerApproval(false);
    await expectTvError(gateway.pair(device.discoveryKey, null), "approvalDenied");
    await expectNothingOpen();
  });

  test("counts 60 s without an answer as a denial", async () => {
    const { gateway, device, expectNothingOpen } = await createTestBed(startSimulator);
    await gateway.connect(device, null);
    const rejection = expectTvError(gateway.pair(device.discoveryKey, null), "approvalDenied");
    await advanceClock(60_000);
    await rejection;
    await expectNothingOpen();
  });

  test("rejects the credential when the viewer denies a prompt that a key caused", async () => {
    const bed = await createPairedBed(startSimulator);
    bed.simulator.forgetClients();
    await bed.waitForClosedSockets();
    const keyPress = bed.gateway.sendKey(bed.discoveryKey, "OK");
    await waitForDialog(bed.tv);
    bed.tv.answerApproval(false);
    await expectTvError(keyPress, "credentialRejected");
  });

  test("sends no token or key to another TV that took the address", async () => {
    const bed = await createPairedBed(startSimulator);
    bed.tv.host.setAddress("127.0.0.99");
    const otherTv = await createSimulatedTv(bed.network, {
      name: "Other",
      address: bed.device.host,
    });
    const otherSimulator = await startSimulator(otherTv);
    const requestApproval = vi.spyOn(otherTv, "requestApproval");
    await bed.waitForClosedSockets();

    await expectTvError(bed.gateway.sendKey(bed.discoveryKey, "OK"), "unreachable");
    await expectTvError(bed.connectWithCredential(), "unreachable");
    expect(otherSimulator.receivedTokens).toEqual([]);
    expect(requestApproval).not.toHaveBeenCalled();
  });
});

describe.each(TLS_TOKEN_REMOTES)("%s token", (_name, startSimulator) => {
  test("is replaced, with one prompt, when the TV asks again and the viewer takes 20 s", async () => {
    const bed = await createPairedBed(startSimulator);
    bed.simulator.forgetClients();
    const requestApproval = vi.spyOn(bed.tv, "requestApproval");

    const result = bed.connectWithCredential();
    await waitForDialog(bed.tv);
    await advanceClock(4_000);
    expect(await result).toEqual({ status: "pairing", method: "prompt" });
    const pairing = bed.gateway.pair(bed.discoveryKey, null);
    await advanceClock(16_000);
    bed.tv.answerApproval(true);
    await pairing;

    expect(new Set(bed.issuedCredentials).size).toBe(2);
    expect((await bed.connectWithCredential()).status).toBe("connected");
    expect(requestApproval).toHaveBeenCalledOnce();
  });

  test("is replaced, with one prompt and no late key, when a key makes the TV ask again", async () => {
    const bed = await createPairedBed(startSimulator);
    bed.simulator.forgetClients();
    await bed.waitForClosedSockets();
    const requestApproval = vi.spyOn(bed.tv, "requestApproval");

    const rejection = expectTvError(bed.gateway.sendKey(bed.discoveryKey, "UP"), "unreachable");
    await waitForDialog(bed.tv);
    await advanceClock(20_000);
    await rejection;
    bed.tv.answerApproval(true);
    await bed.gateway.sendKey(bed.discoveryKey, "OK");

    await bed.waitForKeys(["OK"]);
    expect(new Set(bed.issuedCredentials).size).toBe(2);
    expect(requestApproval).toHaveBeenCalledOnce();
  });

  test("is not sent after the TV's public key has changed", async () => {
    const bed = await createPairedBed(startSimulator);
    await bed.simulator.replaceServerKey();
    await expectTvError(bed.connectWithCredential(), "publicKeyChanged");
    expect(bed.simulator.receivedTokens).toEqual([]);
    await bed.expectNothingOpen();
  });

  test("is pinned to the new key by pairing again", async () => {
    const bed = await createPairedBed(startSimulator);
    await bed.simulator.replaceServerKey();
    await bed.gateway.connect(bed.device, null);
    await acceptPairing(bed.gateway, bed.discoveryKey, bed.tv);
    expect((await bed.connectWithCredential()).status).toBe("connected");
  });

  test("is never sent in cleartext when the TV stops offering TLS", async () => {
    const { simulator, sockets, connectWithCredential } = await createPairedBed(startSimulator);
    await simulator.setTlsEnabled(false);
    await expectTvError(connectWithCredential(), "unreachable");
    expect(sockets.endpoints.filter((endpoint) => endpoint.startsWith("tcp:"))).toEqual([]);
    expect(simulator.receivedTokens).toEqual([]);
  });
});

test.each(TLS_TOKEN_REMOTES)(
  "%s alternates Pause and Play for PLAY_PAUSE",
  async (_name, start) => {
    const { gateway, discoveryKey, simulator, waitForKeys } = await createPairedBed(start);
    const messages: string[] = [];
    simulator.messages.subscribe((message) => messages.push(message));
    const keys = ["PLAY_PAUSE", "PLAY_PAUSE", "PLAY_PAUSE"] as const;
    for (const key of keys) await gateway.sendKey(discoveryKey, key);
    await waitForKeys(keys);
    expect(messages.join().match(/PLAY|PAUSE/g)).toEqual(["PAUSE", "PLAY", "PAUSE"]);
  },
);
