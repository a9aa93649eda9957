import type { Subscribable, Unsubscribe } from "../../shared/emitter";
import type { GetRandomBytes } from "../../shared/random";
import type { Database, SecretStorage } from "../../shared/storage/types";
import type { ReadableStore } from "../../shared/store";
import type { ForegroundMonitor, WifiMonitor } from "../../shared/system";
import type { DeviceGateway } from "../../tv/deviceGateway";
import type { SettingsStore } from "../settings/storage";
import { createActiveConnection } from "./activeConnection";
import { startAutoReconnect } from "./autoReconnect";
import { createConnector } from "./connector";
import { createCredentialStore } from "./credentials";
import { createNetworkAccessMonitor } from "./networkAccess";
import { startOfflineMonitor } from "./offlineMonitor";
import { createPairing, type PairingStep } from "./pairing";
import { createDeviceRegistry } from "./registry";
import { createRememberedTvs } from "./rememberedTvs";
import { createScanner } from "./scanner";
import { createSightings } from "./sightings";
import { createTvList } from "./tvList";
import type {
  ConnectionFailure,
  LocalNetworkAccess,
  LocalNetworkPermission,
  Tv,
  TvConnector,
} from "./types";

/** Duration of the scan at launch, on a return to the foreground and on pull to refresh. */
export const SCAN_DURATION_MS = 10_000;

interface DeviceManagerServices {
  gateway: DeviceGateway;
  database: Database;
  secrets: SecretStorage;
  settings: SettingsStore;
  wifi: WifiMonitor;
  foreground: ForegroundMonitor;
  localNetworkPermission: LocalNetworkPermission;
  getRandomBytes: GetRandomBytes;
}

export interface DeviceManager extends TvConnector {
  /** Every known TV, offline ones included, in the order of first discovery. */
  tvs: ReadableStore<Tv[]>;
  networkAccess: ReadableStore<LocalNetworkAccess>;
  failures: Subscribable<ConnectionFailure>;
  pairing: {
    /** Null when no pairing is in progress. */
    step: ReadableStore<PairingStep | null>;
    acceptOffer(): void;
    submitCode(code: string): void;
    cancelPairing(): void;
  };
  /** Checks the permission, scans for 10 s and reconnects to the last TV. */
  start(): void;
  /** Scans while the app is in the foreground, until the returned function is called. */
  holdScan(): Unsubscribe;
  /** True as soon as one link is open; false on failure or when a later request supersedes it. */
  connectTv(tvId: string): Promise<boolean>;
  disconnect(): Promise<void>;
  renameTv(tvId: string, name: string): void;
  /** Rejects if a pairing token cannot be deleted, as does `forgetAllTvs`. */
  forgetTv(tvId: string): Promise<void>;
  forgetAllTvs(): Promise<void>;
  dispose(): void;
}

export function createDeviceManager(services: DeviceManagerServices): DeviceManager {
  const { gateway, settings, wifi, foreground } = services;
  const accessMonitor = createNetworkAccessMonitor(services.localNetworkPermission, foreground);
  const { networkAccess } = accessMonitor;
  const registry = createDeviceRegistry(services.database, services.getRandomBytes);
  const credentials = createCredentialStore(services.secrets);
  const tvList = createTvList(registry);

  const scanner = createScanner({ gateway, registry, wifi, foreground, networkAccess });
  const sightings = createSightings(gateway, registry);
  const discovery = { registry, scanner, sightings, networkAccess };

  const pairing = createPairing(gateway);
  const active = createActiveConnection({ ...discovery, gateway, credentials, pairing });
  const connector = createConnector({ active, registry, settings, wifi });
  const rememberedTvs = createRememberedTvs({ active, connector, credentials, registry, settings });
  const autoReconnect = startAutoReconnect({ active, connector, settings, wifi });
  const stopOfflineMonitor = startOfflineMonitor({ ...discovery, wifi });

  // A TV that was switched off and on in the meantime may be on another port or address.
  const unsubscribeForeground = foreground.subscribe((isForeground) => {
    if (isForeground && active.connection.getState()) scanner.startTimedScan(SCAN_DURATION_MS);
  });
  const unsubscribeGateway = gateway.subscribe((event) => {
    if (event.type === "deviceSeen") void sightings.recordSighting(event.device);
    else rememberedTvs.saveCredential(event.discoveryKey, event.credential);
  });

  return {
    tvs: tvList.tvs,
    connection: active.connection,
    failures: active.failures,
    networkAccess,
    pairing,
    start() {
      void accessMonitor.checkAccess();
      scanner.startTimedScan(SCAN_DURATION_MS);
      autoReconnect.reconnectIfIdle();
    },
    holdScan: scanner.holdScan,
    rescan() {
      scanner.restartScan();
      scanner.startTimedScan(SCAN_DURATION_MS);
      if (networkAccess.getState() !== "granted") void accessMonitor.checkAccess();
    },
    connectTv: connector.connectTv,
    disconnect: connector.disconnect,
    reconnect: connector.reconnect,
    connectRemote: connector.connectRemote,
    reportPairingLost: connector.reportPairingLost,
    addDisconnectHook: connector.addDisconnectHook,
    renameTv: rememberedTvs.renameTv,
    forgetTv: rememberedTvs.forgetTv,
    forgetAllTvs: rememberedTvs.forgetAllTvs,
    dispose() {
      unsubscribeForeground();
      unsubscribeGateway();
      stopOfflineMonitor();
      active.closeAttempt();
      for (const part of [autoReconnect, accessMonitor, scanner, tvList]) part.dispose();
    },
  };
}
