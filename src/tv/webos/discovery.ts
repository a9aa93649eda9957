import { fetchUpnpDescription } from "../discovery/upnpDescription";
import type { TvIo } from "../network";
import type { SsdpDiscovery, SsdpResponse } from "../protocol";
import type { DiscoveredDevice } from "../types";

export const PROTOCOL_ID = "webos";
export const TLS_PORT = 3001;

export function createDiscoveryKey(deviceUuid: string): string {
  return `${PROTOCOL_ID}:${deviceUuid.toLowerCase()}`;
}

async function describeDevice(
  response: SsdpResponse,
  { network }: TvIo,
  signal?: AbortSignal,
): Promise<DiscoveredDevice | null> {
  const [rootDevice] = await fetchUpnpDescription(network, response, signal);
  if (!rootDevice) return null;
  return {
    discoveryKey: createDiscoveryKey(rootDevice.udn),
    name: rootDevice.name,
    protocol: "tvRemote",
    host: response.host,
    port: TLS_PORT,
    controlUrls: { description: response.location },
    capabilities: ["remote"],
  };
}

export const webosDiscovery: SsdpDiscovery = {
  kind: "ssdp",
  searchTarget: "urn:lge-com:service:webos-second-screen:1",
  describeDevice,
  describeKnownDevice: ({ host, controlUrls }, io, signal) =>
    describeDevice({ host, location: controlUrls.description ?? "" }, io, signal),
};
