import { createCasting } from "../../src/features/casting/createCasting";
import { createDeviceManager, SCAN_DURATION_MS } from "../../src/features/devices/deviceManager";
import type { Tv } from "../../src/features/devices/types";
import { createSettingsStore } from "../../src/features/settings/storage";
import { createDeferred, withTimeout } from "../../src/shared/async";
import { openDatabase } from "../../src/shared/storage/database";
import type { KeyValueStorage } from "../../src/shared/storage/types";
import { createStore } from "../../src/shared/store";
import type { WifiState } from "../../src/shared/system";
import { createDeviceGateway } from "../../src/tv/createDeviceGateway";
import { createMemoryStorage } from "../memoryStorage";
import { nodeCrypto } from "../network/nodeCrypto";
import type { PhoneNetwork } from "../network/types";
import { createNodeFileServer } from "../host/fileServer";
import { createFileLibrary } from "./fileLibrary";

interface HeadlessAppOptions {
  network: PhoneNetwork;
  /** Pass the storage of an earlier instance to start with its remembered TVs. */
  storage?: KeyValueStorage;
}

export type HeadlessApp = Awaited<ReturnType<typeof createHeadlessApp>>;

/** The app's discovery, connection and casting code under Node, with no user interface. */
export async function createHeadlessApp({
  network,
  storage = createMemoryStorage(),
}: HeadlessAppOptions) {
  const io = { network: network.phone, crypto: nodeCrypto };
  const database = await openDatabase(storage);
  const services = {
    database,
    gateway: createDeviceGateway(io),
    settings: createSettingsStore(database),
    secrets: createMemoryStorage(),
    wifi: createStore<WifiState>({ address: network.phoneAddress, networkName: null }),
    foreground: createStore(true),
    localNetworkPermission: { checkAccess: async () => "granted" as const },
    fileServer: createNodeFileServer(),
    backgroundTask: { start: async () => {}, stop: async () => {} },
    mediaLibrary: createFileLibrary(),
    getRandomBytes: nodeCrypto.getRandomBytes,
  };
  const deviceManager = createDeviceManager(services);
  const casting = createCasting({ ...services, connector: deviceManager });

  /** Scans for the first TV that plays video and whose name contains `name`, in any case. */
  async function findTv(name = ""): Promise<Tv> {
    const match = createDeferred<Tv>();
    const isMatch = (tv: Tv) =>
      tv.isOnline &&
      tv.capabilities.includes("video") &&
      tv.name.toLowerCase().includes(name.toLowerCase());
    const checkTvs = (tvs: Tv[]) => tvs.filter(isMatch).forEach(match.resolve);
    const createTimeoutError = () =>
      new Error(
        `No TV ${name && `named "${name}" `}that plays video answered within ${SCAN_DURATION_MS} ms`,
      );

    const unsubscribe = deviceManager.tvs.subscribe(checkTvs);
    const releaseScan = deviceManager.holdScan();
    checkTvs(deviceManager.tvs.getState());
    try {
      return await withTimeout(match.promise, SCAN_DURATION_MS, createTimeoutError);
    } finally {
      unsubscribe();
      releaseScan();
    }
  }

  async function connectToTv(name?: string): Promise<Tv> {
    const tv = await findTv(name);
    if (!(await deviceManager.connectTv(tv.id))) throw new Error(`Cannot connect to "${tv.name}"`);
    return tv;
  }

  async function dispose() {
    await casting.engine.stop();
    deviceManager.dispose();
    await database.flush();
  }

  return { ...services, ...casting, io, deviceManager, findTv, connectToTv, dispose };
}
