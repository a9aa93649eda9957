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

export const localNetworkPermission: LocalNetworkPermission = {
  async checkAccess() {
    const zeroconf = new Zeroconf();
    try {
      return await zeroconf.checkLocalNetworkAccess({ type: ACCESS_CHECK_SERVICE_TYPE });
    } catch {
      return "unknown";
    } finally {
      zeroconf.removeDeviceListeners();
    }
  },
};
