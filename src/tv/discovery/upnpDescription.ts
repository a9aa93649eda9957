import { resolveDeviceUrl } from "../addresses";
import { fetchText } from "../http";
import type { TvNetwork } from "../network";
import type { SsdpResponse } from "../protocol";
import { findChildren, findDescendants, getChildText, parseXml, type XmlElement } from "../xml";

const MAX_NAME_LENGTH = 128;

export interface UpnpService {
  /** As declared, such as `urn:schemas-upnp-org:service:AVTransport:2`. */
  type: string;
  controlUrl: string;
  /** The URL of the service description. Null when it is missing or on another host. */
  scpdUrl: string | null;
}

export interface UpnpDevice {
  /** The unique device name, in lower case and without the `uuid:` prefix. */
  udn: string;
  /** The friendly name, or else the model name, or else the host. */
  name: string;
  /** Only services whose control URL is on the host that answered. */
  services: UpnpService[];
}

function readService(element: XmlElement, host: string, baseUrl: string): UpnpService | null {
  const resolveChildUrl = (name: string) => {
    const reference = getChildText(element, name);
    return reference ? resolveDeviceUrl(reference, host, baseUrl) : null;
  };
  const type = getChildText(element, "serviceType");
  const controlUrl = resolveChildUrl("controlURL");
  return controlUrl ? { type, controlUrl, scpdUrl: resolveChildUrl("SCPDURL") } : null;
}

function readDevice(element: XmlElement, host: string, baseUrl: string): UpnpDevice {
  const name = getChildText(element, "friendlyName") || getChildText(element, "modelName") || host;
  return {
    udn: getChildText(element, "UDN")
      .toLowerCase()
      .replace(/^uuid:/, ""),
    name: name.replace(/[ \t\r\n]+/g, " ").slice(0, MAX_NAME_LENGTH),
    services: findChildren(element, "serviceList")
      .flatMap((serviceList) => findChildren(serviceList, "service"))
      .flatMap((service) => readService(service, host, baseUrl) ?? []),
  };
}

/** Returns the root device, then its embedded devices. A device without a UDN is left out. */
export function parseUpnpDescription(xml: string, { host, location }: SsdpResponse): UpnpDevice[] {
  const document = parseXml(xml);
  const urlBase = findDescendants(document, "URLBase")[0]?.text ?? "";
  const baseUrl = URL.parse(urlBase, location)?.href ?? location;
  return findDescendants(document, "device")
    .map((element) => readDevice(element, host, baseUrl))
    .filter((device) => device.udn !== "");
}

export async function fetchUpnpDescription(
  network: TvNetwork,
  response: SsdpResponse,
  signal?: AbortSignal,
): Promise<UpnpDevice[]> {
  const xml = await fetchText(network, { host: response.host, url: response.location, signal });
  return parseUpnpDescription(xml, response);
}

/** Matches the whole `name` of a standard service, at any version. */
export function findUpnpService(device: UpnpDevice, name: string): UpnpService | null {
  const typePattern = new RegExp(`^urn:schemas-upnp-org:service:${name}:[0-9.]+$`, "i");
  return device.services.find(({ type }) => typePattern.test(type)) ?? null;
}
