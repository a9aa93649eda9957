/** The SSDP reply and device description of a simulated UPnP device. */
import { createServer } from "node:http";

import { v5 as createNameUuid } from "uuid";

import { buildXmlElements } from "../../src/tv/xml";
import type { SimulatedTv } from "./types";

export interface UpnpDeviceOptions {
  /** With its `uuid:` prefix. */
  udn: string;
  deviceType: string;
  modelName?: string;
  services?: { serviceType: string; serviceId: string; controlURL: string; SCPDURL: string }[];
}

/** Derives a UDN from `seed`, so that a simulated TV keeps its identity across restarts. */
export function createUdn(seed: string): string {
  return `uuid:${createNameUuid(seed, createNameUuid.URL)}`;
}

export function buildSsdpReply(reply: {
  searchTarget: string;
  udn: string;
  location: string;
}): string {
  const lines = [
    "HTTP/1.1 200 OK",
    "CACHE-CONTROL: max-age=1800",
    "EXT:",
    `LOCATION: ${reply.location}`,
    "SERVER: Linux/6 UPnP/1.0 SimulatedTv/1",
    `ST: ${reply.searchTarget}`,
    `USN: ${reply.udn}::${reply.searchTarget}`,
  ];
  return `${lines.join("\r\n")}\r\n\r\n`;
}

export function buildDeviceElement(
  friendlyName: string,
  { udn, deviceType, modelName = "Simulated TV", services = [] }: UpnpDeviceOptions,
  embeddedDeviceXml = "",
): string {
  const serviceElements = services.map(
    (service) => `<service>${buildXmlElements({ ...service, eventSubURL: "" })}</service>`,
  );
  return [
    "<device>",
    buildXmlElements({ deviceType, friendlyName, manufacturer: "Sofabeam", modelName, UDN: udn }),
    `<serviceList>${serviceElements.join("")}</serviceList>`,
    embeddedDeviceXml && `<deviceList>${embeddedDeviceXml}</deviceList>`,
    "</device>",
  ].join("");
}

export function buildDescriptionDocument(contentXml: string): string {
  return (
    '<?xml version="1.0" encoding="utf-8"?><root xmlns="urn:schemas-upnp-org:device-1-0">' +
    `<specVersion><major>1</major><minor>0</minor></specVersion>${contentXml}</root>`
  );
}

/** Answers searches for `searchTarget` and serves the device description on `port`. */
export async function startUpnpDevice(
  tv: SimulatedTv,
  options: UpnpDeviceOptions & { searchTarget: string; port: number },
): Promise<{ close(): Promise<void> }> {
  const { searchTarget, udn, port } = options;
  const server = createServer((_request, response) => {
    response.setHeader("Content-Type", 'text/xml; charset="utf-8"');
    response.end(buildDescriptionDocument(buildDeviceElement(tv.name, options)));
  });
  const binding = await tv.host.listen(server, port);
  const stopAnswering = tv.host.answerSsdp((requestedTarget) => {
    const location = `http://${tv.host.getAddress()}:${port}/description.xml`;
    return requestedTarget === searchTarget
      ? [buildSsdpReply({ searchTarget, udn, location })]
      : [];
  });
  return {
    async close() {
      stopAnswering();
      await binding.close();
    },
  };
}
