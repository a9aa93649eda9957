import { z } from "zod";

import { parseJson } from "../../shared/json";
import { fetchText } from "../http";
import type { TvNetwork } from "../network";
import { parseXml } from "../xml";

export const API_PORT = 8001;

const TV_DEVICE_TYPE = "samsung smarttv";
/** The letter after the screen size is the model year: H is 2014 and J is 2015. */
const LEGACY_MODEL_PATTERN = /^[a-z]{2}\d+[hj]/i;

const textSchema = z.string().trim().catch("");
/** The API writes its booleans as strings. */
const flagSchema = z.union([z.boolean(), z.stringbool()]).catch(false);

const apiResponseSchema = z.object({
  device: z.object({
    type: textSchema,
    udn: z.string().trim().min(1),
    name: textSchema,
    modelName: textSchema,
    TokenAuthSupport: flagSchema,
    FrameTVSupport: flagSchema,
  }),
});

export interface SamsungDeviceInfo {
  /** Lower case, without the `uuid:` prefix. It can differ from the UDN that SSDP announces. */
  udn: string;
  name: string;
  supportsTokens: boolean;
  isFrameTv: boolean;
}

function decodeXmlEntities(text: string): string {
  return parseXml(`<name>${text.replaceAll("<", "&lt;")}</name>`).children[0]?.text ?? "";
}

/** Null for anything other than a TV that speaks the Tizen remote protocol. */
export function parseDeviceInfo(json: string): SamsungDeviceInfo | null {
  const device = parseJson(json, apiResponseSchema)?.device;
  if (device?.type.toLowerCase() !== TV_DEVICE_TYPE) return null;
  // These sets answer the API but need an encrypted protocol. Later models reuse their letters.
  if (LEGACY_MODEL_PATTERN.test(device.modelName) && !device.TokenAuthSupport) return null;
  return {
    udn: device.udn.toLowerCase().replace(/^uuid:/, ""),
    name: decodeXmlEntities(device.name) || device.modelName,
    supportsTokens: device.TokenAuthSupport,
    isFrameTv: device.FrameTVSupport,
  };
}

export async function fetchDeviceInfo(network: TvNetwork, host: string, signal?: AbortSignal) {
  const url = `http://${host}:${API_PORT}/api/v2/`;
  return parseDeviceInfo(await fetchText(network, { host, url, signal }));
}
