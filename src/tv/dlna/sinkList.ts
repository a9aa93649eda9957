import { matchSinkMimeType } from "../mimeTypes";
import type { Capability, MediaSupport } from "../types";

/** The spelling of MPEG-TS that most renderers accept. */
const LIVE_MIME_TYPE = "video/mpeg";
const PHOTO_MIME_TYPE = "image/jpeg";

/** Returns the MIME types that a `protocol:network:mimeType:features,...` list accepts over HTTP. */
export function parseSinkList(sink: string): string[] {
  const mimeTypes = sink.split(",").flatMap((entry) => {
    const [protocol = "", , mimeType] = entry.split(":").map((field) => field.trim());
    return /^(http-get|\*)$/i.test(protocol) && mimeType ? [mimeType] : [];
  });
  return [...new Set(mimeTypes)];
}

/** An empty list means unknown, which rules nothing out. */
export function getCapabilities(sinkMimeTypes: string[]): Capability[] {
  if (sinkMimeTypes.length === 0) return ["video", "photo", "mirror"];
  const capabilities: Capability[] = [];
  if (sinkMimeTypes.some((mimeType) => /^(video\/|\*)/i.test(mimeType))) capabilities.push("video");
  if (matchSinkMimeType(PHOTO_MIME_TYPE, sinkMimeTypes)) capabilities.push("photo");
  if (matchSinkMimeType(LIVE_MIME_TYPE, sinkMimeTypes)) capabilities.push("mirror");
  return capabilities;
}

export function getMediaSupport(sinkMimeTypes: string[]): MediaSupport {
  const mimeType = matchSinkMimeType(LIVE_MIME_TYPE, sinkMimeTypes) ?? LIVE_MIME_TYPE;
  return { sinkMimeTypes, liveFormat: { container: "mpegts", mimeType } };
}
