import { buildXmlElements } from "../../../src/tv/xml";
import type { SimulatedTv } from "../types";
import { buildDescriptionDocument, buildDeviceElement, createUdn } from "../upnp";
import type { DlnaQuirks } from "./quirks";

export const DESCRIPTION_PATH = "/dev/desc.xml";

/** Each service's actions, with the names of their results. */
const SERVICE_ACTIONS = {
  AVTransport: {
    SetAVTransportURI: [],
    Play: [],
    Pause: [],
    Seek: [],
    Stop: [],
    GetPositionInfo: ["Track", "TrackDuration", "TrackURI", "RelTime", "AbsTime"],
    GetTransportInfo: ["CurrentTransportState", "CurrentTransportStatus", "CurrentSpeed"],
  },
  RenderingControl: {
    GetVolume: ["CurrentVolume"],
    SetVolume: [],
    GetMute: ["CurrentMute"],
    SetMute: [],
  },
  ConnectionManager: { GetProtocolInfo: ["Source", "Sink"] },
};

export type ServiceName = keyof typeof SERVICE_ACTIONS;
export const SERVICE_NAMES = Object.keys(SERVICE_ACTIONS) as ServiceName[];

/** The directory that control URLs of each style resolve to. */
const CONTROL_DIRECTORIES = {
  relative: "/dev/",
  rooted: "/",
  absolute: "/control/",
  urlBase: "/base/",
};

export function getDeviceType({ version = 1 }: DlnaQuirks): string {
  return `urn:schemas-upnp-org:device:MediaRenderer:${version}`;
}

export function getServiceType(serviceName: ServiceName, { version = 1 }: DlnaQuirks): string {
  return `urn:schemas-upnp-org:service:${serviceName}:${version}`;
}

export function getControlPath(serviceName: ServiceName, quirks: DlnaQuirks): string {
  return CONTROL_DIRECTORIES[quirks.controlUrlStyle ?? "rooted"] + serviceName;
}

export function getScpdPath(serviceName: ServiceName): string {
  return `/scpd/${serviceName}.xml`;
}

export function buildRendererDescription(
  tv: SimulatedTv,
  quirks: DlnaQuirks & { udn: string; port: number },
): string {
  const { udn, port, controlUrlStyle = "rooted", controlHost = tv.host.getAddress() } = quirks;
  const origin = `http://${controlHost}:${port}`;
  const directory = CONTROL_DIRECTORIES[controlUrlStyle];
  const controlUrlPrefixes = {
    relative: "",
    rooted: directory,
    absolute: origin + directory,
    urlBase: "",
  };

  const rendererXml = buildDeviceElement(tv.name, {
    udn,
    deviceType: getDeviceType(quirks),
    services: SERVICE_NAMES.map((serviceName) => ({
      serviceType: getServiceType(serviceName, quirks),
      serviceId: `urn:upnp-org:serviceId:${serviceName}`,
      controlURL: controlUrlPrefixes[controlUrlStyle] + serviceName,
      SCPDURL: getScpdPath(serviceName),
    })),
  });
  const parentDevice = { udn: createUdn(udn), deviceType: "urn:schemas-upnp-org:device:Basic:1" };
  const deviceXml = quirks.isEmbedded
    ? buildDeviceElement("Media hub", parentDevice, rendererXml)
    : rendererXml;
  const urlBaseXml =
    controlUrlStyle === "urlBase" ? buildXmlElements({ URLBase: origin + directory }) : "";
  return buildDescriptionDocument(deviceXml + urlBaseXml);
}

function buildActionElement(name: string, resultNames: string[]): string {
  const results = resultNames.map(
    (resultName) =>
      `<argument>${buildXmlElements({ name: resultName, direction: "out" })}</argument>`,
  );
  return `<action><name>${name}</name><argumentList>${results.join("")}</argumentList></action>`;
}

export function buildScpd(serviceName: ServiceName, tv: SimulatedTv, quirks: DlnaQuirks): string {
  const actions = Object.entries<string[]>(SERVICE_ACTIONS[serviceName])
    .filter(([name]) => !(name === "SetVolume" && quirks.hasFixedVolume))
    .map(([name, resultNames]) => buildActionElement(name, resultNames));
  const range = buildXmlElements({ minimum: 0, maximum: tv.screen.getState().maxVolume, step: 1 });
  const volumeVariable =
    "<stateVariable><name>Volume</name><dataType>ui2</dataType>" +
    `<allowedValueRange>${range}</allowedValueRange></stateVariable>`;
  return (
    '<?xml version="1.0"?><scpd xmlns="urn:schemas-upnp-org:service-1-0">' +
    `<actionList>${actions.join("")}</actionList><serviceStateTable>` +
    (serviceName === "RenderingControl" ? volumeVariable : "") +
    "</serviceStateTable></scpd>"
  );
}
