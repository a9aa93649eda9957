import type { MediaStatus } from "./payloads";

/** Accumulates the status of a player's latest item. It outlives the connection. */
export interface MediaTracker {
  recordStatus(transportId: string, status: MediaStatus): void;
  getLatestItem(transportId: string): MediaStatus | null;
}

/**
 * A status often omits `media`, and the end of an item is broadcast only once: later polls return
 * an empty list. Both facts therefore have to be remembered.
 */
export function createMediaTracker(): MediaTracker {
  let latest: { transportId: string; item: MediaStatus } | null = null;

  function getLatestItem(transportId: string): MediaStatus | null {
    return latest?.transportId === transportId ? latest.item : null;
  }

  return {
    getLatestItem,
    recordStatus(transportId, status) {
      const previous = getLatestItem(transportId);
      const isSameItem = status.mediaSessionId === previous?.mediaSessionId;
      const isLateEndOfEarlierItem =
        previous &&
        status.mediaSessionId < previous.mediaSessionId &&
        status.playerState === "IDLE";
      if (isLateEndOfEarlierItem) return;

      const knownMedia = isSameItem ? previous.media : {};
      const media = {
        contentId: status.media.contentId ?? knownMedia.contentId,
        duration: status.media.duration ?? knownMedia.duration,
      };
      latest = { transportId, item: { ...status, media } };
    },
  };
}
