import { describe, expect, test } from "vitest";

import { discoverDevice, waitForDialog } from "../../../dev/tv/socket/viewer";
import { REMOTE_KEYS } from "../../../src/tv/types";
import { ALL_REMOTES, createPairedBed } from "../socket/support/remotes";
import { createTestBed, expectTvError } from "../socket/support/testBed";
import { advanceClock, suspendApp, waitUntil } from "../socket/support/time";

describe.each(ALL_REMOTES)("%s remote", (_name, startSimulator) => {
  test("is discovered under the TV's name", async () => {
    const { device, tv } = await createTestBed(startSimulator);
    expect(device).toMatchObject({
      name: tv.name,
      host: tv.host.getAddress(),
      protocol: "tvRemote",
      capabilities: ["remote"],
    });
  });

  test("answers a direct check", async () => {
    const { gateway, device } = await createTestBed(startSimulator);
    expect(await gateway.checkDevice(device)).toEqual(device);
  });

  test("asks for the kind of pairing that the TV shows", async () => {
    const { gateway, device, tv } = await createTestBed(startSimulator);
    const result = await gateway.connect(device, null);
    expect(result).toEqual({ status: "pairing", method: (await waitForDialog(tv)).kind });
  });

  test("delivers every RemoteKey, in order", async () => {
    const { gateway, discoveryKey, waitForKeys } = await createPairedBed(startSimulator);
    const keys = REMOTE_KEYS.filter((key) => key !== "POWER");
    await Promise.all(keys.map((key) => gateway.sendKey(discoveryKey, key)));
    await waitForKeys(keys);
    // Last, because it turns the TV off.
    await gateway.sendKey(discoveryKey, "POWER");
    await waitForKeys([...keys, "POWER"]);
  });

  test("connects with the issued credential without pairing again", async () => {
    const { connectWithCredential, issuedCredentials } = await createPairedBed(startSimulator);
    const info = { media: null, hasVolume: false, hasKeys: true };
    expect(await connectWithCredential()).toEqual({ status: "connected", info });
    expect(issuedCredentials).toHaveLength(1);
  });

  test("keeps its pairing when the TV moves to another address", async () => {
    const { gateway, network, tv, issuedCredentials } = await createPairedBed(startSimulator);
    tv.host.setAddress("127.0.0.99");
    const movedDevice = await discoverDevice(gateway, network.phoneAddress);
    const result = await gateway.connect(movedDevice, issuedCredentials[0] ?? null);
    expect(result.status).toBe("connected");
  });

  test("reports a damaged credential as rejected", async () => {
    const { gateway, device } = await createTestBed(startSimulator);
    await expectTvError(gateway.connect(device, '{"token":'), "credentialRejected");
  });

  test("keeps its connection through 60 s without a key", async () => {
    const { gateway, discoveryKey, sockets, waitForKeys } = await createPairedBed(startSimulator);
    const connectionCount = sockets.getConnectionCount();
    await advanceClock(60_000);
    await gateway.sendKey(discoveryKey, "OK");
    await waitForKeys(["OK"]);
    expect(sockets.getConnectionCount()).toBe(connectionCount);
  });

  test.each([
    ["suspended", suspendApp],
    ["idle", advanceClock],
  ])("delivers exactly one key after an unreported close while %s", async (_state, passTime) => {
    const { gateway, discoveryKey, sockets, waitForKeys } = await createPairedBed(startSimulator);
    sockets.silenceConnections();
    await passTime(60_000);
    await gateway.sendKey(discoveryKey, "OK");
    await gateway.sendKey(discoveryKey, "HOME");
    await waitForKeys(["OK", "HOME"]);
  });

  test("replaces a dead connection while the viewer keeps pressing keys", async () => {
    const { gateway, discoveryKey, sockets, receivedKeys } = await createPairedBed(startSimulator);
    sockets.silenceConnections();
    for (let pressCount = 0; pressCount < 20; pressCount++) {
      await advanceClock(2_000);
      await gateway.sendKey(discoveryKey, "DOWN");
    }
    await waitUntil(() => expect(receivedKeys).toContain("DOWN"));
  });

  test("never replays a key that failed while the TV was unreachable", async () => {
    const bed = await createPairedBed(startSimulator);
    bed.tv.host.setReachable(false);
    await bed.waitForClosedSockets();
    await expectTvError(bed.gateway.sendKey(bed.discoveryKey, "VOL_UP"), "unreachable");
    bed.tv.host.setReachable(true);
    await bed.gateway.sendKey(bed.discoveryKey, "OK");
    await bed.waitForKeys(["OK"]);
  });

  test("does not reconnect by itself, which would wake some TVs", async () => {
    const { gateway, discoveryKey, sockets } = await createPairedBed(startSimulator);
    const attemptCount = sockets.endpoints.length;
    await gateway.sendKey(discoveryKey, "POWER");
    await advanceClock(60_000);
    expect(sockets.endpoints).toHaveLength(attemptCount);
  });

  test("reconnects after the TV has sent a malformed frame", async () => {
    const { gateway, discoveryKey, sockets, waitForKeys } = await createPairedBed(startSimulator);
    sockets.injectData(Buffer.alloc(16, 0xff));
    await gateway.sendKey(discoveryKey, "OK");
    await waitForKeys(["OK"]);
  });

  test("leaves no socket or timer after a disconnect", async () => {
    const { gateway, discoveryKey, expectNothingOpen } = await createPairedBed(startSimulator);
    await gateway.disconnect(discoveryKey);
    await expectNothingOpen();
  });

  test("leaves no socket, timer or dialog after a cancelled pairing", async () => {
    const { gateway, device, tv, expectNothingOpen } = await createTestBed(startSimulator);
    await gateway.connect(device, null);
    await waitForDialog(tv);
    await gateway.disconnect(device.discoveryKey);
    await expectNothingOpen();
    await waitUntil(() => expect(tv.screen.getState().dialog).toBeNull());
  });

  test("leaves no socket or timer after a disconnect during the handshake", async () => {
    const bed = await createPairedBed(startSimulator);
    const rejection = expectTvError(bed.connectWithCredential(), "unreachable");
    await bed.gateway.disconnect(bed.discoveryKey);
    await rejection;
    await bed.expectNothingOpen();
  });
});
