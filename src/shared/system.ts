/** Operating system services that several features use. */
import type { ReadableStore } from "./store";

export interface WifiState {
  /** The phone's IPv4 address on Wi-Fi; null when Wi-Fi is off or not connected. */
  address: string | null;
  /** The SSID; null when the system withholds it. */
  networkName: string | null;
}

export type WifiMonitor = ReadableStore<WifiState>;

/** True while the app is in the foreground. */
export type ForegroundMonitor = ReadableStore<boolean>;

export interface SystemSettings {
  openAppSettings(): Promise<void>;
  openWifiSettings(): Promise<void>;
}

export interface AppInfo {
  version: string;
  os: "android" | "ios";
}
