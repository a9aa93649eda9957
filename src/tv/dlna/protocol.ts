import type { TvIo } from "../network";
import type { SsdpResponse, TvProtocol } from "../protocol";
import type { DiscoveredDevice } from "../types";
import { openRendererLink } from "./link";
import { fetchRenderer, fetchSinkMimeTypes, PROTOCOL_ID } from "./renderer";
import { getCapabilities } from "./sinkList";

const DEFAULT_HTTP_PORT = 80;

async function describeDevice(
  { host, location }: SsdpResponse,
  { network }: TvIo,
  signal?: AbortSignal,
): Promise<DiscoveredDevice | null> {
  const target = { network, host, signal };
  const renderer = await fetchRenderer(target, location);
  if (!renderer) return null;
  return {
    discoveryKey: renderer.discoveryKey,
    name: renderer.name,
    protocol: "mediaRenderer",
    host,
    port: Number(new URL(location).port) || DEFAULT_HTTP_PORT,
    controlUrls: { description: location },
    capabilities: getCapabilities(await fetchSinkMimeTypes(target, renderer)),
  };
}

export const dlnaProtocol: TvProtocol = {
  id: PROTOCOL_ID,
  discovery: {
    kind: "ssdp",
    searchTarget: "urn:schemas-upnp-org:device:MediaRenderer:1",
    describeDevice,
    describeKnownDevice: ({ host, controlUrls }, io, signal) =>
      describeDevice({ host, location: controlUrls.description ?? "" }, io, signal),
  },
  async connect(device, context) {
    return { status: "connected", link: await openRendererLink(device, context) };
  },
};
