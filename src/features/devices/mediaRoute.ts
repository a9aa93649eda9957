import { matchSinkMimeType } from "../../tv/mimeTypes";
import { DEVICE_PROTOCOLS, type Capability, type MediaSupport } from "../../tv/types";
import type { DeviceLink, TvConnection } from "./types";

export type MediaLink = DeviceLink & { media: MediaSupport };

export interface MediaRoute {
  link: MediaLink;
  /** In the spelling that the link's device expects. */
  mimeType: string;
  /** False only when every sink list is known and none covers the type. */
  isSupported: boolean;
}

/** The links that can carry `capability`, DLNA first. */
export function getMediaLinks(connection: TvConnection, capability: Capability): MediaLink[] {
  const getRank = (link: DeviceLink) => DEVICE_PROTOCOLS.indexOf(link.protocol);
  return connection.links
    .filter((link): link is MediaLink => link.media !== null)
    .filter((link) => link.capabilities.includes(capability))
    .sort((first, second) => getRank(first) - getRank(second));
}

/** Chooses the first of `links` that lists `mimeType`. Null when `links` is empty. */
export function selectMediaRoute(links: MediaLink[], mimeType: string): MediaRoute | null {
  for (const link of links) {
    const sinkMimeType = matchSinkMimeType(mimeType, link.media.sinkMimeTypes);
    if (sinkMimeType) return { link, mimeType: sinkMimeType, isSupported: true };
  }
  const linkWithoutSinkList = links.find((link) => link.media.sinkMimeTypes.length === 0);
  const link = linkWithoutSinkList ?? links[0];
  return link ? { link, mimeType, isSupported: link === linkWithoutSinkList } : null;
}
