import { createEmitter } from "../../shared/emitter";
import type { DeviceGateway } from "../../tv/deviceGateway";
import type { DiscoveredDevice } from "../../tv/types";
import { toDiscoveredDevice, type Device } from "./deviceRecord";
import { mergeTvs, removeReplacedDevices } from "./mergeTvs";
import type { DeviceRegistry } from "./registry";

const RECENT_SIGHTING_MS = 10_000;

export type Sightings = ReturnType<typeof createSightings>;

function wasSeenRecently(device: Device): boolean {
  return device.isOnline && Date.now() - device.lastSeenAt < RECENT_SIGHTING_MS;
}

/**
 * Records what discovery reports and decides which TV each service belongs to. DHCP reassigns
 * addresses, so a service joins a TV only if that TV answers a direct check at the same address.
 */
export function createSightings(gateway: DeviceGateway, registry: DeviceRegistry) {
  const sightings = createEmitter<Device>();
  const occupantChecks = new Map<string, Promise<Device | undefined>>();

  function updatePresence(discovered: DiscoveredDevice) {
    const { discoveryKey } = discovered;
    registry.updateDevice(discoveryKey, { ...discovered, isOnline: true, lastSeenAt: Date.now() });
    const device = registry.getDevice(discoveryKey);
    if (device) sightings.emit(device);
  }

  /** Asks `device` directly. A reply counts as a sighting. */
  async function checkDevice(device: Device): Promise<DiscoveredDevice | null> {
    const discovered = await gateway.checkDevice(toDiscoveredDevice(device)).catch(() => null);
    if (discovered) updatePresence(discovered);
    return discovered;
  }

  /** Marks `device` offline unless it answers the check or is seen while the check runs. */
  async function verifyOnline(device: Device): Promise<DiscoveredDevice | null> {
    const discovered = await checkDevice(device);
    const wasSeen = registry.getDevice(device.discoveryKey)?.lastSeenAt !== device.lastSeenAt;
    if (!discovered && !wasSeen) {
      registry.updateDevice(device.discoveryKey, { isOnline: false });
      removeReplacedDevices(registry, device.discoveryKey);
    }
    return discovered;
  }

  /** Resolves with the first of `candidates` that answers at `host`. */
  function findOccupant(host: string, candidates: Device[]): Promise<Device | undefined> {
    return new Promise((resolve) => {
      const checks = candidates.map(async (candidate) => {
        if ((await verifyOnline(candidate))?.host === host) resolve(candidate);
      });
      void Promise.all(checks).then(() => resolve(undefined));
    });
  }

  /** Sightings that arrive together share one round of checks. */
  function findOccupantOnce(host: string, candidates: Device[]) {
    const checkKey = candidates.map((candidate) => candidate.id).join();
    const check =
      occupantChecks.get(checkKey) ??
      findOccupant(host, candidates).finally(() => occupantChecks.delete(checkKey));
    occupantChecks.set(checkKey, check);
    return check;
  }

  async function recordSighting(discovered: DiscoveredDevice) {
    const { discoveryKey, host } = discovered;
    const knownDevice = registry.getDevice(discoveryKey);
    // A device on both Ethernet and Wi-Fi answers from two addresses, and keeps the first of them.
    if (knownDevice && knownDevice.host !== host && wasSeenRecently(knownDevice)) {
      if (await checkDevice(knownDevice)) return;
    }
    const tvId = knownDevice?.tvId;
    if (knownDevice) updatePresence(discovered);

    const candidates = registry
      .getDevices()
      .filter((device) => device.host === host && device.isOnline && device.tvId !== tvId);
    const occupant = candidates.length > 0 ? await findOccupantOnce(host, candidates) : undefined;

    // Both records are read again because they can change during the check.
    const sibling = occupant && registry.getDevice(occupant.discoveryKey);
    const device = registry.getDevice(discoveryKey);
    if (!device) {
      registry.addDevice(discovered, sibling);
      updatePresence(discovered);
    } else if (sibling && sibling.tvId !== device.tvId) {
      mergeTvs(registry, device, sibling)
        .filter((mergedDevice) => mergedDevice.isOnline && mergedDevice.host === host)
        .forEach(sightings.emit);
    }
    if (sibling) removeReplacedDevices(registry, discoveryKey);
  }

  return { subscribe: sightings.subscribe, recordSighting, checkDevice, verifyOnline };
}
