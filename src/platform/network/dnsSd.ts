import Zeroconf from "react-native-zeroconf";

import type { LocalNetworkPermission } from "../../features/devices/types";
import type { Unsubscribe } from "../../shared/emitter";
import type { DnsSdService } from "../../tv/network";

/** iOS tests the permission by browsing, so this type must be listed in NSBonjourServices. */
const ACCESS_CHECK_SERVICE_TYPE = "googlecast";

/** Each Zeroconf instance has its own native scan, so overlapping browses do not interfere. */
export function browseDnsSd(
  serviceType: string,
  onService: (service: DnsSdService) => void,
): Unsubscribe {
  const zeroconf = new Zeroconf();
  zeroconf.on("resolved", ({ name, ipv4: [host], port, txt }) => {
    if (host) onService({ instanceName: name, host, port, txt });
  });
  zeroconf.scan({ type: serviceType, protocol: "tcp" });
  return () => {
    zeroconf.stop();
    zeroconf.removeDeviceListeners();
  };
}

let hasCheckedAccess = false;

export const localNetworkPermission: LocalNetworkPermission = {
  async checkAccess() {
    // Android's prompt pauses and resumes the app, which triggers another check; prompt only once.
    const request = !hasCheckedAccess;
    hasCheckedAccess = true;
    const zeroconf = new Zeroconf();
    try {
      return await zeroconf.checkLocalNetworkAccess({ type: ACCESS_CHECK_SERVICE_TYPE, request });
    } catch {
      return "unknown";
    } finally {
      zeroconf.removeDeviceListeners();
    }
  },
};
