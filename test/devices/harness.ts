import { randomBytes } from "node:crypto";

import { onTestFinished, vi } from "vitest";

import { createMemoryStorage } from "../../dev/memoryStorage";
import { createDeviceManager } from "../../src/features/devices/deviceManager";
import type { ConnectionFailure, LocalNetworkAccess, Tv } from "../../src/features/devices/types";
import { createSettingsStore } from "../../src/features/settings/storage";
import { openDatabase } from "../../src/shared/storage/database";
import { createStore } from "../../src/shared/store";
import type { WifiState } from "../../src/shared/system";
import type { DeviceGateway } from "../../src/tv/deviceGateway";
import { createFakeGateway, FAKE_PAIRING_CODE, type FakeDevice } from "../support/fakeGateway";

export const PHONE_ADDRESS = "192.168.1.5";
export const BEDROOM = { name: "Bedroom", host: "192.168.1.21" };

/** Longer than the interval at which list updates are batched. */
const BATCH_FLUSH_MS = 250;

export const advanceTime = (durationMs: number) => vi.advanceTimersByTimeAsync(durationMs);
export const flushUpdates = () => advanceTime(BATCH_FLUSH_MS);

interface PhoneOptions {
  address?: string | null;
  access?: LocalNetworkAccess;
  storedEntries?: Map<string, string>;
  secretEntries?: Map<string, string>;
}

/** A device manager over `gateway`, with in-memory storage and system services. */
export async function createPhone(gateway: DeviceGateway, options: PhoneOptions = {}) {
  const { address = PHONE_ADDRESS, access = "granted" } = options;
  const storedEntries = options.storedEntries ?? new Map<string, string>();
  const secretEntries = options.secretEntries ?? new Map<string, string>();
  const storage = createMemoryStorage(storedEntries);
  const database = await openDatabase(storage);
  const services = {
    gateway,
    database,
    secrets: createMemoryStorage(secretEntries),
    settings: createSettingsStore(database),
    wifi: createStore<WifiState>({ address, networkName: null }),
    foreground: createStore(true),
    localNetworkPermission: { checkAccess: vi.fn(async () => access) },
    getRandomBytes: randomBytes,
  };
  const manager = createDeviceManager(services);
  const failures: ConnectionFailure[] = [];
  manager.failures.subscribe((failure) => failures.push(failure));
  onTestFinished(manager.dispose);

  function getTv(name = "Living room TV"): Tv {
    const tv = manager.tvs.getState().find((candidate) => candidate.name === name);
    if (!tv) throw new Error(`No TV named "${name}" is listed`);
    return tv;
  }

  return {
    ...services,
    manager,
    storage,
    storedEntries,
    secretEntries,
    failures,
    getTv,
    getTvNames: () => manager.tvs.getState().map((tv) => tv.name),
    getConnection: manager.connection.getState,
    getPairingStep: manager.pairing.step.getState,
    getLinkProtocols: () =>
      (manager.connection.getState()?.links ?? []).map((link) => link.protocol).sort(),
    getStoredDeviceKeys: () => [...storedEntries.keys()].filter((key) => key.includes("/devices/")),
    setWifiAddress: (nextAddress: string | null) =>
      services.wifi.setState({ address: nextAddress, networkName: null }),
  };
}

export type TestApp = Awaited<ReturnType<typeof launchApp>>;

/** Starts a device manager on a fake clock, on a network that holds `devices`. */
export async function launchApp(devices: FakeDevice[], options?: PhoneOptions) {
  if (!vi.isFakeTimers()) {
    vi.useFakeTimers();
    onTestFinished(() => void vi.useRealTimers());
  }
  const { gateway, script } = createFakeGateway(devices);
  const phone = await createPhone(gateway, options);
  phone.manager.start();
  await flushUpdates();

  async function tapTv(name?: string) {
    void phone.manager.connectTv(phone.getTv(name).id);
    await flushUpdates();
  }

  async function submitCode(code: string) {
    phone.manager.pairing.submitCode(code);
    await flushUpdates();
  }

  return { ...phone, script, tapTv, submitCode };
}

/** Launches, connects to "Living room TV" and enters the pairing code if it is requested. */
export async function launchConnectedApp(devices: FakeDevice[]): Promise<TestApp> {
  const app = await launchApp(devices);
  await app.tapTv();
  if (app.getPairingStep()) await app.submitCode(FAKE_PAIRING_CODE);
  return app;
}

/** Ends `app` and starts another on the same storage and network. */
export async function relaunchApp(app: TestApp, options?: PhoneOptions): Promise<TestApp> {
  app.manager.dispose();
  await app.database.flush();
  const { storedEntries, secretEntries } = app;
  return launchApp(app.script.devices, { storedEntries, secretEntries, ...options });
}
