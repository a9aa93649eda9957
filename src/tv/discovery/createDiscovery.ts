import type { DeviceGateway, DiscoveryRequest } from "../deviceGateway";
import { findProtocol } from "../findProtocol";
import type { TvIo } from "../network";
import type { TvProtocol } from "../protocol";
import type { DiscoveredDevice } from "../types";
import { findDnsSdDevice, scanDnsSd } from "./dnsSdScanner";
import { scanSsdp } from "./ssdpScanner";
import type { ScanContext } from "./types";

/** Per scan. Known devices count towards the limit but are never dropped. */
const MAX_DEVICES = 200;

type Discovery = Pick<DeviceGateway, "discover" | "stopDiscovery" | "checkDevice">;

export function createDiscovery(
  io: TvIo,
  protocols: readonly TvProtocol[],
  onDeviceSeen: (device: DiscoveredDevice) => void,
): Discovery {
  const discoveries = protocols.map((protocol) => protocol.discovery);
  const ssdpDiscoveries = discoveries.filter((discovery) => discovery.kind === "ssdp");
  const dnsSdDiscoveries = discoveries.filter((discovery) => discovery.kind === "dnsSd");
  let scanController: AbortController | null = null;

  function createScanContext(knownDevices: DiscoveredDevice[], signal: AbortSignal): ScanContext {
    const discoveryKeys = new Set(knownDevices.map((device) => device.discoveryKey));
    return {
      io,
      signal,
      onDevice(device) {
        if (discoveryKeys.size < MAX_DEVICES) discoveryKeys.add(device.discoveryKey);
        if (discoveryKeys.has(device.discoveryKey) && !signal.aborted) onDeviceSeen(device);
      },
    };
  }

  /** Null when `device` is silent, is not an SSDP device, or another device has its address. */
  async function checkSsdpDevice(device: DiscoveredDevice, signal?: AbortSignal) {
    const discovery = findProtocol(protocols, device)?.discovery;
    if (discovery?.kind !== "ssdp") return null;
    const responder = await discovery.describeKnownDevice(device, io, signal).catch(() => null);
    return responder?.discoveryKey === device.discoveryKey ? responder : null;
  }

  async function discover({ localAddress, knownDevices }: DiscoveryRequest) {
    scanController?.abort();
    scanController = new AbortController();
    const context = createScanContext(knownDevices, scanController.signal);

    void scanSsdp(ssdpDiscoveries, localAddress, context);
    for (const discovery of dnsSdDiscoveries) void scanDnsSd(discovery, context);
    for (const knownDevice of knownDevices) {
      void checkSsdpDevice(knownDevice, context.signal).then((device) => {
        if (device) context.onDevice(device);
      });
    }
  }

  async function checkDevice(device: DiscoveredDevice) {
    const discovery = findProtocol(protocols, device)?.discovery;
    return discovery?.kind === "dnsSd"
      ? findDnsSdDevice(discovery, device.discoveryKey, io)
      : checkSsdpDevice(device);
  }

  return { discover, checkDevice, stopDiscovery: async () => scanController?.abort() };
}
