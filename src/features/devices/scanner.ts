import type { Unsubscribe } from "../../shared/emitter";
import { createStore, type ReadableStore } from "../../shared/store";
import type { ForegroundMonitor, WifiMonitor } from "../../shared/system";
import type { DeviceGateway } from "../../tv/deviceGateway";
import { toDiscoveredDevice } from "./deviceRecord";
import type { DeviceRegistry } from "./registry";
import type { LocalNetworkAccess } from "./types";

interface ScannerDependencies {
  gateway: DeviceGateway;
  registry: DeviceRegistry;
  wifi: WifiMonitor;
  foreground: ForegroundMonitor;
  networkAccess: ReadableStore<LocalNetworkAccess>;
}

export type Scanner = ReturnType<typeof createScanner>;

/** Keeps the gateway's discovery running for as long as anything requests it. */
export function createScanner(dependencies: ScannerDependencies) {
  const { gateway, registry, wifi, foreground, networkAccess } = dependencies;
  const isScanning = createStore(false);
  const holds = new Set<symbol>();
  const timers = new Set<ReturnType<typeof setTimeout>>();
  let scanAddress: string | null = null;

  function startDiscovery(localAddress: string) {
    const rememberedDevices = registry.getDevices().filter((device) => device.remembered);
    void gateway.discover({
      localAddress,
      knownDevices: rememberedDevices.map(toDiscoveredDevice),
    });
  }

  function updateDiscovery() {
    const isRequested = timers.size > 0 || (holds.size > 0 && foreground.getState());
    const isAllowed = networkAccess.getState() !== "denied";
    const nextAddress = isRequested && isAllowed ? wifi.getState().address : null;
    if (nextAddress === scanAddress) return;
    scanAddress = nextAddress;
    if (scanAddress === null) {
      void gateway.stopDiscovery();
      registry.saveLastSeenTimes();
    } else {
      startDiscovery(scanAddress);
    }
    isScanning.setState(scanAddress !== null);
  }

  /** Scans while the app is in the foreground, until the returned function is called. */
  function holdScan(): Unsubscribe {
    const hold = Symbol();
    holds.add(hold);
    updateDiscovery();
    return () => {
      holds.delete(hold);
      updateDiscovery();
    };
  }

  /** Also runs in the background, where a reconnect may have to find a TV that has moved. */
  function startTimedScan(durationMs: number) {
    const timer = setTimeout(() => {
      timers.delete(timer);
      updateDiscovery();
    }, durationMs);
    timers.add(timer);
    updateDiscovery();
  }

  /** Sends a new burst of searches if a scan is running. */
  function restartScan() {
    if (scanAddress !== null) startDiscovery(scanAddress);
  }

  const subscriptions = [wifi, foreground, networkAccess].map((store) =>
    store.subscribe(updateDiscovery),
  );

  function dispose() {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    timers.forEach((timer) => clearTimeout(timer));
    timers.clear();
    holds.clear();
    updateDiscovery();
  }

  return { isScanning, holdScan, startTimedScan, restartScan, dispose };
}
