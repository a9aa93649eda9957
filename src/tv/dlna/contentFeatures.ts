import type { MediaKind } from "../types";

const RESERVED_FLAG_DIGITS = "0".repeat(24);

// Video has no DLNA.ORG_PN profile, because some TVs reject a profile that they do not know.
const DLNA_PARAMETERS = {
  video: { profile: "", operations: "01", flags: "01700000", transferMode: "Streaming" },
  photo: {
    profile: "DLNA.ORG_PN=JPEG_LRG;",
    operations: "00",
    flags: "00D00000",
    transferMode: "Interactive",
  },
  live: { profile: "", operations: "00", flags: "8D500000", transferMode: "Streaming" },
} satisfies Record<MediaKind, object>;

/** The fourth field of a DLNA protocolInfo. Metadata and HTTP headers must carry the same value. */
export function getContentFeatures(kind: MediaKind): string {
  const { profile, operations, flags } = DLNA_PARAMETERS[kind];
  return `${profile}DLNA.ORG_OP=${operations};DLNA.ORG_CI=0;DLNA.ORG_FLAGS=${flags}${RESERVED_FLAG_DIGITS}`;
}

/** Response headers for served media. Some TVs match the header names case-sensitively. */
export function getDlnaHeaders(kind: MediaKind): Record<string, string> {
  return {
    "transferMode.dlna.org": DLNA_PARAMETERS[kind].transferMode,
    "contentFeatures.dlna.org": getContentFeatures(kind),
  };
}
