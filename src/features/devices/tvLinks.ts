import { ignoreError } from "../../shared/async";
import { createStore } from "../../shared/store";
import type { DeviceGateway } from "../../tv/deviceGateway";
import type { LinkInfo } from "../../tv/types";
import type { CredentialStore } from "./credentials";
import { toDiscoveredDevice, type Device } from "./deviceRecord";
import {
  getPairingLossReason,
  PairingCancelledError,
  type Pairing,
  type PairingLossReason,
  type PairingStart,
} from "./pairing";
import type { DeviceRegistry } from "./registry";
import { summarizeTv } from "./tvList";
import type { DeviceLink } from "./types";

export interface LinkDependencies {
  gateway: DeviceGateway;
  registry: DeviceRegistry;
  credentials: CredentialStore;
  pairing: Pairing;
}

/** The gateway links to the services of one TV. All of them close when `signal` aborts. */
export function createTvLinks(dependencies: LinkDependencies, signal: AbortSignal) {
  const { gateway, registry, credentials, pairing } = dependencies;
  const links = createStore<DeviceLink[]>([]);
  /** Discovery keys of the links that are open or opening. */
  const activeKeys = new Set<string>();

  function getOtherLinks(discoveryKey: string) {
    return links.getState().filter((link) => link.discoveryKey !== discoveryKey);
  }

  function closeLink(discoveryKey: string) {
    if (!activeKeys.delete(discoveryKey)) return;
    gateway.disconnect(discoveryKey).catch(ignoreError);
    links.setState(getOtherLinks(discoveryKey));
  }

  function pairDevice(device: Device, start: PairingStart) {
    const tvName = summarizeTv(registry.getTvDevices(device.tvId))?.name ?? device.name;
    return pairing.pairDevice({ device: toDiscoveredDevice(device), tvName, start }, signal);
  }

  /** Resolves with null when the device needs pairing and `allowsPairing` is false. */
  async function connectDevice(device: Device, allowsPairing: boolean): Promise<LinkInfo | null> {
    const isRemote = device.protocol === "tvRemote";
    const credential = isRemote ? await credentials.readCredential(device.id) : null;
    if (signal.aborted || (isRemote && credential === null && !allowsPairing)) return null;

    let start: PairingStart;
    try {
      const result = await gateway.connect(toDiscoveredDevice(device), credential);
      if (result.status === "connected") return result.info;
      start = { method: result.method };
    } catch (error) {
      const lossReason = getPairingLossReason(error);
      if (!lossReason) throw error;
      start = { lossReason };
    }
    return allowsPairing ? pairDevice(device, start) : null;
  }

  async function trackLink(device: Device, connect: () => Promise<LinkInfo | null>) {
    const { id: deviceId, discoveryKey, protocol, capabilities } = device;
    if (signal.aborted) return;
    activeKeys.add(discoveryKey);
    try {
      const info = await connect();
      if (!info || signal.aborted) return closeLink(discoveryKey);
      const link = { ...info, deviceId, discoveryKey, protocol, capabilities };
      links.setState([...getOtherLinks(discoveryKey), link]);
    } catch (error) {
      closeLink(discoveryKey);
      if (!(error instanceof PairingCancelledError)) throw error;
    }
  }

  signal.addEventListener("abort", () => [...activeKeys].forEach(closeLink));

  return {
    links,
    /** Resolves without a link if pairing is not allowed or is cancelled. */
    openLink: (device: Device, allowsPairing: boolean) =>
      trackLink(device, () => connectDevice(device, allowsPairing)),
    /** Closes the link and asks the user whether to pair again. */
    offerPairing(device: Device, lossReason: PairingLossReason) {
      closeLink(device.discoveryKey);
      return trackLink(device, () => pairDevice(device, { lossReason }));
    },
  };
}
