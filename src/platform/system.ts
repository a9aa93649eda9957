import Constants from "expo-constants";
import { Appearance, AppState, Linking, Platform } from "react-native";

import type { Settings } from "../features/settings/types";
import type { SystemServices } from "../shared/react/systemContext";
import { createStore } from "../shared/store";
import type { ForegroundMonitor, SystemSettings } from "../shared/system";
import { createWifiMonitor } from "./wifiMonitor";

const systemSettings: SystemSettings = {
  openAppSettings: () => Linking.openSettings(),
  // iOS has no public link to its Wi-Fi settings.
  openWifiSettings: () =>
    Platform.OS === "android"
      ? Linking.sendIntent("android.settings.WIFI_SETTINGS")
      : Linking.openSettings(),
};

/** "inactive" counts as background, so that closing a permission prompt triggers a new check. */
function createForegroundMonitor(): ForegroundMonitor {
  const store = createStore(AppState.currentState === "active");
  AppState.addEventListener("change", (state) => store.setState(state === "active"));
  return store;
}

export function setSystemTheme(theme: Settings["theme"]): void {
  Appearance.setColorScheme(theme === "system" ? "unspecified" : theme);
}

export function createSystemServices(): SystemServices {
  const foreground = createForegroundMonitor();
  return {
    appInfo: {
      version: Constants.expoConfig?.version ?? "",
      os: Platform.OS === "ios" ? "ios" : "android",
    },
    foreground,
    wifi: createWifiMonitor(foreground),
    systemSettings,
  };
}
