/** Spellings under which TVs list one container, in order of preference. */
const MIME_TYPE_ALIASES = [
  ["video/x-matroska", "video/x-mkv", "video/matroska"],
  ["video/x-msvideo", "video/avi", "video/x-avi", "video/msvideo"],
  // MP4 derives from QuickTime, and GStreamer-based renderers list it only under that name.
  ["video/mp4", "video/x-m4v", "video/quicktime"],
  ["video/mp2t", "video/mpeg", "video/vnd.dlna.mpeg-tts"],
];

function normalizeMimeType(mimeType: string): string {
  return mimeType.replace(/;.*/s, "").trim().toLowerCase();
}

/** The other spellings of the container that `mimeType` names. */
export function getMimeTypeAliases(mimeType: string): string[] {
  const requestedType = normalizeMimeType(mimeType);
  const spellings = MIME_TYPE_ALIASES.find((group) => group.includes(requestedType)) ?? [];
  return spellings.filter((spelling) => spelling !== requestedType);
}

/**
 * Returns the spelling to send to a TV that lists `sinkMimeTypes`, without parameters,
 * or null when the list does not cover `mimeType`.
 */
export function matchSinkMimeType(
  mimeType: string,
  sinkMimeTypes: readonly string[],
): string | null {
  const requestedType = normalizeMimeType(mimeType);
  const listedTypes = sinkMimeTypes.map(normalizeMimeType);

  for (const candidate of [requestedType, ...getMimeTypeAliases(requestedType)]) {
    const listedSpelling = sinkMimeTypes[listedTypes.indexOf(candidate)];
    if (listedSpelling) return listedSpelling.trim().slice(0, candidate.length);
  }

  const wildcards = ["*", "*/*", requestedType.replace(/\/.*/, "/*")];
  return wildcards.some((wildcard) => listedTypes.includes(wildcard)) ? requestedType : null;
}
