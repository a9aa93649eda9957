import { version } from "../../package.json";
import type { Services } from "../../src/app/services";
import type { MediaPermission } from "../../src/features/library/types";
import { createDeferred, type Deferred } from "../../src/shared/async";
import { createStore } from "../../src/shared/store";
import type { WifiState } from "../../src/shared/system";
import { createScreenCaptureStandIn } from "../mirror/screenCapture";
import type { HostClient } from "../rpc/hostClient";
import type { SimulationState } from "../rpc/types";
import { createBrowserStorage, SECRETS_PREFIX, STORAGE_PREFIX } from "./browserStorage";
import { connectHostServices } from "./hostServices";
import { createMediaLibraryStandIn } from "./mediaLibrary";
import { placeholderAdSlot } from "./placeholderAdSlot";

declare global {
  /** Set by a browser test before the page loads, to hand in a stand-in of its own. */
  var sofabeamServiceOverrides: Partial<Services> | undefined;
}

export type Phone = ReturnType<typeof createPhone>;

function getWifiState({ switches, phoneAddress }: SimulationState): WifiState {
  return switches.isWifiOn
    ? { address: phoneAddress, networkName: switches.networkName }
    : { address: null, networkName: null };
}

function createSystemMonitors(host: HostClient) {
  const wifi = createStore(getWifiState(host.state.getState()));
  const foreground = createStore(host.state.getState().switches.isForeground);

  host.state.subscribe((state, previousState) => {
    const hasChanged = (name: keyof typeof state.switches) =>
      state.switches[name] !== previousState.switches[name];
    if (hasChanged("os")) location.reload();
    if (hasChanged("isWifiOn") || hasChanged("networkName")) wifi.setState(getWifiState(state));
    // On a phone a permission changes only while a system screen or dialog covers the app.
    if (hasChanged("mediaPermission") || hasChanged("localNetworkAccess"))
      foreground.setState(false);
    foreground.setState(state.switches.isForeground);
  });
  return { wifi, foreground };
}

/** Builds the app's services, and the state of the system dialogs that they open. */
export function createPhone(host: HostClient, screenElement: HTMLElement) {
  const { reportCall } = host.controls;
  const { os } = host.state.getState().switches;
  const { liveStreamServer, ...hostServices } = connectHostServices(host.socket);
  const screenCapture = createScreenCaptureStandIn(() => screenElement);
  const permissionRequest = createStore<Deferred<MediaPermission> | null>(null);
  const isSettingsOpen = createStore(false);

  function openSystemSettings(methodName: string) {
    isSettingsOpen.setState(true);
    return reportCall(methodName, []);
  }

  function showPermissionDialog() {
    const answer = permissionRequest.getState() ?? createDeferred<MediaPermission>();
    permissionRequest.setState(answer);
    return answer.promise.finally(() => permissionRequest.setState(null));
  }

  const services: Services = {
    ...hostServices,
    ...createSystemMonitors(host),
    appInfo: { version, os },
    storage: createBrowserStorage(STORAGE_PREFIX),
    secrets: createBrowserStorage(SECRETS_PREFIX),
    mediaLibrary: createMediaLibraryStandIn(host, showPermissionDialog),
    localNetworkPermission: {
      checkAccess: async () => host.state.getState().switches.localNetworkAccess,
    },
    systemSettings: {
      openAppSettings: () => openSystemSettings("systemSettings.openAppSettings"),
      openWifiSettings: () => openSystemSettings("systemSettings.openWifiSettings"),
    },
    backgroundTask: {
      start: (notification) => reportCall("backgroundTask.start", [notification]),
      stop: () => reportCall("backgroundTask.stop", []),
    },
    haptics: { playKeyFeedback: () => void reportCall("haptics.playKeyFeedback", []) },
    getRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
    setSystemTheme(theme) {
      document.documentElement.style.colorScheme = theme === "system" ? "light dark" : theme;
    },
    mirror: os === "android" ? { screenCapture, liveStreamServer } : undefined,
    adSlot: placeholderAdSlot,
    ...globalThis.sofabeamServiceOverrides,
  };
  return { services, screenCapture, permissionRequest, isSettingsOpen };
}
