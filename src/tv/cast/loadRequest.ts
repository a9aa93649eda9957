import type { MediaSupport, TvMedia } from "../types";

const METADATA_TYPE_GENERIC = 0;
const METADATA_TYPE_PHOTO = 4;
const HLS_MIME_TYPE = "application/x-mpegURL";

/** Cast has no sink list. These are the formats that Google documents; codecs vary by model. */
export const CAST_MEDIA_SUPPORT: MediaSupport = {
  sinkMimeTypes: [
    "video/mp4",
    "video/webm",
    "video/mp2t",
    HLS_MIME_TYPE,
    "image/jpeg",
    "image/png",
    "image/apng",
    "image/gif",
    "image/bmp",
    "image/webp",
  ],
  liveFormat: { container: "hls", mimeType: HLS_MIME_TYPE },
};

export function createLoadRequest(media: TvMedia, sessionId: string) {
  const isLive = media.kind === "live";
  return {
    type: "LOAD",
    sessionId,
    // With autoplay, receivers buffer 20 s or more of a live stream before they show it.
    autoplay: !isLive,
    // Without `currentTime`, a live stream starts at its live edge.
    currentTime: isLive ? undefined : media.startPositionMs / 1000,
    media: {
      contentId: media.url,
      contentType: media.mimeType,
      streamType: isLive ? "LIVE" : "BUFFERED",
      duration: media.durationMs === null ? undefined : media.durationMs / 1000,
      metadata: {
        metadataType: media.kind === "photo" ? METADATA_TYPE_PHOTO : METADATA_TYPE_GENERIC,
        title: media.title,
      },
    },
  };
}
