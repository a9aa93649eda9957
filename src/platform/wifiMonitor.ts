import NetInfo, { NetInfoStateType } from "@react-native-community/netinfo";

import { ignoreError } from "../shared/async";
import { createStore } from "../shared/store";
import type { ForegroundMonitor, WifiMonitor, WifiState } from "../shared/system";

/** NetInfo emits no event when only the address changes, or when Wi-Fi is not the default route. */
export const WIFI_POLL_INTERVAL_MS = 3_000;

async function readWifiState(): Promise<WifiState> {
  // Without the argument, a VPN or a Wi-Fi network with no internet access reads as another type.
  const state = await NetInfo.fetch(NetInfoStateType.wifi);
  const details = state.type === NetInfoStateType.wifi ? state.details : null;
  if (!details?.ipAddress || details.ipAddress === "0.0.0.0") {
    return { address: null, networkName: null };
  }
  return { address: details.ipAddress, networkName: details.ssid ?? null };
}

/** Runs for the lifetime of the JavaScript runtime. */
export function createWifiMonitor(foreground: ForegroundMonitor): WifiMonitor {
  // By default, NetInfo on iOS polls a Google server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const store = createStore<WifiState>({ address: null, networkName: null });

  function storeChangedState(nextState: WifiState) {
    const { address, networkName } = store.getState();
    if (nextState.address !== address || nextState.networkName !== networkName) {
      store.setState(nextState);
    }
  }

  function refreshState() {
    readWifiState().then(storeChangedState, ignoreError);
  }

  refreshState();
  NetInfo.addEventListener(refreshState);
  foreground.subscribe(refreshState);
  setInterval(refreshState, WIFI_POLL_INTERVAL_MS);
  return store;
}
