import pLimit from "p-limit";

import type { Unsubscribe } from "../../shared/emitter";
import type { ReadableStore } from "../../shared/store";
import type { WifiMonitor } from "../../shared/system";
import type { DeviceRegistry } from "./registry";
import type { Scanner } from "./scanner";
import type { Sightings } from "./sightings";
import type { LocalNetworkAccess } from "./types";

const OFFLINE_TIMEOUT_MS = 30_000;
const TICK_INTERVAL_MS = 1_000;
const MAX_CONCURRENT_CHECKS = 16;

interface OfflineMonitorDependencies {
  registry: DeviceRegistry;
  scanner: Scanner;
  sightings: Sightings;
  networkAccess: ReadableStore<LocalNetworkAccess>;
  wifi: WifiMonitor;
}

/**
 * Marks a device offline after 30 s of scanning without a sighting and a failed direct check,
 * and marks all devices offline when the phone loses access to their network.
 */
export function startOfflineMonitor(dependencies: OfflineMonitorDependencies): Unsubscribe {
  const { registry, scanner, sightings, networkAccess, wifi } = dependencies;
  const limitConcurrency = pLimit(MAX_CONCURRENT_CHECKS);
  const silentMsByKey = new Map<string, number>();
  let timer: ReturnType<typeof setInterval> | undefined;

  async function verifyDevice(discoveryKey: string) {
    const device = registry.getDevice(discoveryKey);
    if (device?.isOnline) await sightings.verifyOnline(device);
    silentMsByKey.delete(discoveryKey);
  }

  function countSilence() {
    for (const { discoveryKey, isOnline } of registry.getDevices()) {
      if (!isOnline) continue;
      const silentMs = (silentMsByKey.get(discoveryKey) ?? 0) + TICK_INTERVAL_MS;
      silentMsByKey.set(discoveryKey, silentMs);
      if (silentMs === OFFLINE_TIMEOUT_MS) void limitConcurrency(verifyDevice, discoveryKey);
    }
  }

  function markAllOffline() {
    for (const { discoveryKey } of registry.getDevices()) {
      registry.updateDevice(discoveryKey, { isOnline: false });
    }
    silentMsByKey.clear();
  }

  const subscriptions = [
    wifi.subscribe(({ address }, previousState) => {
      if (address !== previousState.address) markAllOffline();
    }),
    networkAccess.subscribe((access) => {
      if (access === "denied") markAllOffline();
    }),
    sightings.subscribe((device) => silentMsByKey.delete(device.discoveryKey)),
    scanner.isScanning.subscribe((isScanning) => {
      if (isScanning) timer = setInterval(countSilence, TICK_INTERVAL_MS);
      else clearInterval(timer);
    }),
  ];

  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    clearInterval(timer);
    limitConcurrency.clearQueue();
  };
}
