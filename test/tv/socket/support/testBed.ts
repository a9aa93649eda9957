import { expect, onTestFinished, vi } from "vitest";

import { createLoopbackNetwork } from "../../../../dev/network/loopbackNetwork";
import { nodeCrypto } from "../../../../dev/network/nodeCrypto";
import { createSimulatedTv } from "../../../../dev/tv/simulatedTv";
import { discoverDevice } from "../../../../dev/tv/socket/viewer";
import type { SimulatedTv } from "../../../../dev/tv/types";
import { createDeviceGateway } from "../../../../src/tv/createDeviceGateway";
import type { TvErrorCode } from "../../../../src/tv/errors";
import type { RemoteKey } from "../../../../src/tv/types";
import { createFaultyNetwork } from "./faultyNetwork";
import { installFakeClock, waitUntil } from "./time";

let clientIdentity: ReturnType<typeof nodeCrypto.createClientIdentity> | undefined;

/** One RSA key per test file, because generating it is the slowest step of a test. */
export function getClientIdentity() {
  return (clientIdentity ??= nodeCrypto.createClientIdentity("Test client"));
}

/** Starts one simulated TV and lets the real gateway discover it, on a fake clock. */
export async function createTestBed<Simulator>(
  startSimulator: (tv: SimulatedTv) => Promise<Simulator>,
) {
  installFakeClock();
  const network = createLoopbackNetwork();
  const sockets = createFaultyNetwork(network.phone);
  const gateway = createDeviceGateway({
    network: sockets.network,
    crypto: { ...nodeCrypto, createClientIdentity: getClientIdentity },
  });
  const tv = await createSimulatedTv(network, { name: "Tom & Anna's TV" });
  const simulator = await startSimulator(tv);
  const device = await discoverDevice(gateway, network.phoneAddress);
  const { discoveryKey } = device;

  const issuedCredentials: string[] = [];
  gateway.subscribe((event) => {
    if (event.type === "credentialIssued") issuedCredentials.push(event.credential);
  });
  const receivedKeys: RemoteKey[] = [];
  tv.keys.subscribe((key) => receivedKeys.push(key));

  onTestFinished(async () => {
    await gateway.disconnect(discoveryKey);
    await network.close();
  });

  const waitForClosedSockets = () => waitUntil(() => expect(network.countPhoneHandles()).toBe(0));

  return {
    network,
    sockets,
    gateway,
    tv,
    simulator,
    device,
    discoveryKey,
    issuedCredentials,
    receivedKeys,
    waitForClosedSockets,
    waitForKeys: (expectedKeys: readonly RemoteKey[]) =>
      waitUntil(() => expect(receivedKeys).toEqual(expectedKeys)),
    async expectNothingOpen() {
      await waitForClosedSockets();
      await waitUntil(() => expect(vi.getTimerCount()).toBe(0));
    },
  };
}

export async function expectTvError(promise: Promise<unknown>, code: TvErrorCode): Promise<void> {
  await expect(promise).rejects.toMatchObject({ name: "TvError", code });
}
