import { ignoreError } from "../../shared/async";
import type { WifiMonitor } from "../../shared/system";
import type { SettingsStore } from "../settings/storage";
import type { ActiveConnection } from "./activeConnection";
import type { Connector } from "./connector";

/** Measured from the moment at which Wi-Fi returns. */
const RETRY_TIMES_MS = [2_000, 4_000, 8_000];

interface AutoReconnectDependencies {
  active: ActiveConnection;
  connector: Connector;
  settings: SettingsStore;
  wifi: WifiMonitor;
}

/** Closes the connection when the phone loses or changes its address, and reopens it afterwards. */
export function startAutoReconnect({
  active,
  connector,
  settings,
  wifi,
}: AutoReconnectDependencies) {
  let timers: ReturnType<typeof setTimeout>[] = [];
  let hasHadAddress = wifi.getState().address !== null;

  function reconnectIfIdle() {
    if (!settings.getState().autoReconnect || active.getAttempt()) return;
    connector.reconnect().catch(ignoreError);
  }

  function cancelRetries() {
    timers.forEach((timer) => clearTimeout(timer));
  }

  const unsubscribe = wifi.subscribe(({ address }, previousState) => {
    if (address === previousState.address) return;
    cancelRetries();
    active.closeAttempt();
    if (address === null) return;
    // The phone reports its first address just after launch, which is not a return of Wi-Fi.
    if (!hasHadAddress) reconnectIfIdle();
    hasHadAddress = true;
    timers = RETRY_TIMES_MS.map((delayMs) => setTimeout(reconnectIfIdle, delayMs));
  });

  return {
    reconnectIfIdle,
    dispose() {
      unsubscribe();
      cancelRetries();
    },
  };
}
