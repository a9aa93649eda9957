import axios from "axios";

import { parseUpnpTime } from "../../../src/tv/dlna/time";
import type { MediaKind } from "../../../src/tv/types";
import { findDescendants, parseXml } from "../../../src/tv/xml";
import type { SimulatedMedia, SimulatedTv } from "../types";

const BYTE_SEEK_FLAG = "DLNA.ORG_OP=01";
/** The highest flag bit marks a sender-paced stream. */
const SENDER_PACED_PATTERN = /DLNA\.ORG_FLAGS=[89A-F]/i;

function getMediaKind(upnpClass: string, protocolInfo: string): MediaKind {
  if (upnpClass.startsWith("object.item.imageItem")) return "photo";
  return SENDER_PACED_PATTERN.test(protocolInfo) ? "live" : "video";
}

/** Reads the DIDL-Lite `metadata` that came with `url`, which may be empty. */
export function readMediaMetadata(url: string, metadata: string): SimulatedMedia {
  const document = parseXml(metadata);
  const getText = (name: string) => findDescendants(document, name)[0]?.text ?? "";
  const getResourceAttribute = (name: string) =>
    new RegExp(`<res [^>]*\\b${name}="([^"]*)"`).exec(metadata)?.[1] ?? "";
  const protocolInfo = getResourceAttribute("protocolInfo");
  return {
    url,
    kind: getMediaKind(getText("class"), protocolInfo),
    title: getText("title"),
    mimeType: protocolInfo.split(":")[2] ?? "",
    durationMs: parseUpnpTime(getResourceAttribute("duration")),
  };
}

/** Whether both `metadata` and the server of `url` announce that the file supports ranges. */
export async function checkSeekFlags(
  tv: SimulatedTv,
  url: string,
  metadata: string,
): Promise<boolean> {
  const { headers } = await axios.head(url, {
    headers: { "getcontentFeatures.dlna.org": "1" },
    httpAgent: tv.host.httpAgent,
    proxy: false,
  });
  const contentFeatures = String(headers["contentfeatures.dlna.org"]);
  return contentFeatures.includes(BYTE_SEEK_FLAG) && metadata.includes(BYTE_SEEK_FLAG);
}
