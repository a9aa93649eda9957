import type { TransportState, TransportStatus } from "../types";
import type { MediaStatus } from "./payloads";

function getIdleState(idleReason: string | undefined): TransportState {
  switch (idleReason) {
    case undefined:
      // Receivers report IDLE without a reason while they fetch the first bytes.
      return "loading";
    case "FINISHED":
      return "finished";
    case "ERROR":
      return "failed";
    case "INTERRUPTED":
      return "takenOver";
    default:
      return "stopped";
  }
}

function getTransportState({ playerState, idleReason }: MediaStatus): TransportState {
  switch (playerState) {
    case "PLAYING":
      return "playing";
    case "PAUSED":
      return "paused";
    case "IDLE":
      return getIdleState(idleReason);
    default:
      return "loading";
  }
}

export function createEmptyStatus(state: TransportState): TransportStatus {
  return { state, positionMs: null, durationMs: null, url: null };
}

export function createItemStatus(item: MediaStatus, isPhoto: boolean): TransportStatus {
  const { currentTime, media } = item;
  const state = getTransportState(item);
  // Depending on the receiver, a photo on screen counts as playing, paused or finished.
  const isShowingPhoto = isPhoto && ["playing", "paused", "finished"].includes(state);
  return {
    state: isShowingPhoto ? "stopped" : state,
    positionMs: currentTime === undefined ? null : Math.round(currentTime * 1000),
    durationMs: media.duration ? Math.round(media.duration * 1000) : null,
    url: media.contentId ?? null,
  };
}
