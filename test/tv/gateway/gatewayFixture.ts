import { createServer, type RequestListener } from "node:http";
import { onTestFinished, vi } from "vitest";

import { createLoopbackNetwork } from "../../../dev/network/loopbackNetwork";
import { nodeCrypto } from "../../../dev/network/nodeCrypto";
import type { DlnaQuirks } from "../../../dev/tv/dlna/quirks";
import { startDlnaRenderer } from "../../../dev/tv/dlna/renderer";
import { createSimulatedTv } from "../../../dev/tv/simulatedTv";
import { createDeviceGateway } from "../../../src/tv/createDeviceGateway";
import { dlnaProtocol } from "../../../src/tv/dlna/protocol";
import type { DiscoveredDevice } from "../../../src/tv/types";

export const WAIT_OPTIONS = { timeout: 20_000, interval: 10 };

/** The real gateway on a simulated network, which is closed when the test finishes. */
export function createGatewayFixture(protocols = [dlnaProtocol]) {
  const network = createLoopbackNetwork();
  const gateway = createDeviceGateway({ network: network.phone, crypto: nodeCrypto }, protocols);
  const sightings: DiscoveredDevice[] = [];
  gateway.subscribe((event) => {
    if (event.type === "deviceSeen") sightings.push(event.device);
  });
  onTestFinished(async () => {
    await gateway.stopDiscovery();
    await network.close();
  });

  async function addRenderer(
    quirks: DlnaQuirks = {},
    options: Partial<Parameters<typeof createSimulatedTv>[1]> = {},
  ) {
    const tv = await createSimulatedTv(network, { name: "Living room TV", ...options });
    onTestFinished(() => tv.player.stop());
    return { tv, quirks, renderer: await startDlnaRenderer(tv, quirks) };
  }

  /** Adds a host that answers HTTP on port 80 with `listener`. */
  async function addHttpHost(listener: RequestListener) {
    const host = await network.addHost();
    const handleRequest = vi.fn(listener);
    await host.listen(createServer(handleRequest), 80);
    return { host, handleRequest, address: host.getAddress(), url: `http://${host.getAddress()}/` };
  }

  function startScan(knownDevices: DiscoveredDevice[] = []) {
    return gateway.discover({ localAddress: network.phoneAddress, knownDevices });
  }

  /** Resolves on the next sighting, without the help of timers. */
  function waitForSighting(): Promise<DiscoveredDevice> {
    return new Promise((resolve) => {
      gateway.subscribe((event) => {
        if (event.type === "deviceSeen") resolve(event.device);
      });
    });
  }

  async function findDevice(knownDevices?: DiscoveredDevice[]): Promise<DiscoveredDevice> {
    const [device] = await Promise.all([waitForSighting(), startScan(knownDevices)]);
    await gateway.stopDiscovery();
    return device;
  }

  return {
    network,
    gateway,
    sightings,
    addRenderer,
    addHttpHost,
    startScan,
    waitForSighting,
    findDevice,
  };
}
