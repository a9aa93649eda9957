import type { AppInfo, ForegroundMonitor, SystemSettings, WifiMonitor } from "../system";
import { createRequiredContext } from "./createRequiredContext";

export interface SystemServices {
  appInfo: AppInfo;
  wifi: WifiMonitor;
  foreground: ForegroundMonitor;
  systemSettings: SystemSettings;
}

export const [SystemProvider, useSystem] = createRequiredContext<SystemServices>("System");
