import {
  fetchUpnpDescription,
  findUpnpService,
  type UpnpDevice,
  type UpnpService,
} from "../discovery/upnpDescription";
import { getChildText } from "../xml";
import { awaitOptionalRequest } from "./optionalRequest";
import { parseSinkList } from "./sinkList";
import { callSoapAction, type SoapTarget } from "./soap";

export const PROTOCOL_ID = "dlna";

export interface Renderer {
  discoveryKey: string;
  name: string;
  avTransport: UpnpService;
  renderingControl: UpnpService | null;
  connectionManager: UpnpService | null;
}

/** Takes every service from the device that owns AVTransport; a sibling server has its own. */
export function findRenderer(devices: UpnpDevice[]): Renderer | null {
  for (const device of devices) {
    const avTransport = findUpnpService(device, "AVTransport");
    if (!avTransport) continue;
    return {
      discoveryKey: `${PROTOCOL_ID}:${device.udn}`,
      name: device.name,
      avTransport,
      renderingControl: findUpnpService(device, "RenderingControl"),
      connectionManager: findUpnpService(device, "ConnectionManager"),
    };
  }
  return null;
}

export async function fetchRenderer(
  { network, host, signal }: SoapTarget,
  location: string,
): Promise<Renderer | null> {
  return findRenderer(await fetchUpnpDescription(network, { host, location }, signal));
}

/** Empty when the renderer gives no sink list. */
export async function fetchSinkMimeTypes(
  target: SoapTarget,
  renderer: Renderer,
): Promise<string[]> {
  if (!renderer.connectionManager) return [];
  const result = await awaitOptionalRequest(
    callSoapAction(target, renderer.connectionManager, "GetProtocolInfo"),
  );
  return result ? parseSinkList(getChildText(result, "Sink")) : [];
}
