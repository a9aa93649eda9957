/** The media index gives no MIME type, so everything here derives from the file name. */

const VIDEO_MIME_TYPES = new Map(
  Object.entries({
    "3g2": "video/3gpp2",
    "3gp": "video/3gpp",
    avi: "video/x-msvideo",
    flv: "video/x-flv",
    m2ts: "video/mp2t",
    m4v: "video/mp4",
    mkv: "video/x-matroska",
    mov: "video/quicktime",
    mp4: "video/mp4",
    mpeg: "video/mpeg",
    mpg: "video/mpeg",
    mts: "video/mp2t",
    ogv: "video/ogg",
    ts: "video/mp2t",
    webm: "video/webm",
    wmv: "video/x-ms-wmv",
  }),
);

// Requires a letter, so the ".2024" of "Holiday 12.08.2024" stays part of the title.
const EXTENSION_PATTERN = /(?<=.)\.(?=\d*[a-z])([a-z\d]{2,4})$/i;

/** Lower case, without the dot; empty when `fileName` has none. */
export function getFileExtension(fileName: string): string {
  return EXTENSION_PATTERN.exec(fileName)?.[1]?.toLowerCase() ?? "";
}

export function getMediaTitle(fileName: string): string {
  return fileName.replace(EXTENSION_PATTERN, "");
}

/** An unknown extension counts as MP4, the container that phones record. */
export function getVideoMimeType(fileName: string): string {
  return VIDEO_MIME_TYPES.get(getFileExtension(fileName)) ?? "video/mp4";
}

/** The format as users know it, such as "MKV". */
export function getVideoFormatName(fileName: string): string {
  const extension = getFileExtension(fileName);
  return (extension === "" ? "mp4" : extension).toUpperCase();
}
