import type { MediaKind, TvMedia } from "../types";
import { buildXmlElements, escapeXmlAttribute, escapeXmlText } from "../xml";
import { getContentFeatures } from "./contentFeatures";
import { formatUpnpTime } from "./time";

const UPNP_CLASSES: Record<MediaKind, string> = {
  video: "object.item.videoItem",
  photo: "object.item.imageItem.photo",
  live: "object.item.videoItem",
};

function buildResource({ kind, url, mimeType, sizeBytes, durationMs }: TvMedia): string {
  const protocolInfo = `http-get:*:${mimeType}:${getContentFeatures(kind)}`;
  const attributes = [`protocolInfo="${escapeXmlAttribute(protocolInfo)}"`];
  if (sizeBytes) attributes.push(`size="${sizeBytes}"`);
  if (durationMs) attributes.push(`duration="${formatUpnpTime(durationMs)}"`);
  return `<res ${attributes.join(" ")}>${escapeXmlText(url)}</res>`;
}

/** Returns the CurrentURIMetaData document for `media`. */
export function buildDidlLite(media: TvMedia): string {
  return (
    '<DIDL-Lite xmlns="urn:schemas-upnp-org:metadata-1-0/DIDL-Lite/"' +
    ' xmlns:dc="http://purl.org/dc/elements/1.1/"' +
    ' xmlns:upnp="urn:schemas-upnp-org:metadata-1-0/upnp/">' +
    '<item id="0" parentID="-1" restricted="1">' +
    buildXmlElements({ "dc:title": media.title, "upnp:class": UPNP_CLASSES[media.kind] }) +
    buildResource(media) +
    "</item></DIDL-Lite>"
  );
}
