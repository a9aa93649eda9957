import Zeroconf from "react-native-zeroconf";

import type { LocalNetworkPermission } from "../../features/devices/types";
import type { Unsubscribe } from "../../shared/emitter";
import type { DnsSdService } from "../../tv/network";

/**
 * On iOS the check advertises a service of this type and browses for it, so the type must be listed
 * in NSBonjourServices. A TV's type would announce the phone to the network as a TV.
 */
const ACCESS_CHECK_SERVICE_TYPE = "sofabeam";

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
