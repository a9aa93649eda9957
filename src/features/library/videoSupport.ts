import { getMediaLinks, selectMediaRoute } from "../devices/mediaRoute";
import type { TvConnection } from "../devices/types";

export type SupportCheck = (mimeType: string) => boolean;

/**
 * Returns a memoised check of whether `connection` plays a MIME type, fast enough to run on every
 * video. With no TV to judge by, every type passes.
 */
export function createSupportCheck(connection: TvConnection | null): SupportCheck {
  const links = connection ? getMediaLinks(connection, "video") : [];
  const resultsByMimeType = new Map<string, boolean>();
  return (mimeType) => {
    let isSupported = resultsByMimeType.get(mimeType);
    if (isSupported === undefined) {
      isSupported = selectMediaRoute(links, mimeType)?.isSupported ?? true;
      resultsByMimeType.set(mimeType, isSupported);
    }
    return isSupported;
  };
}
