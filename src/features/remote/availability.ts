import type { RemoteKey } from "../../tv/types";
import type { DeviceLink, TvConnection } from "../devices/types";
import type { VolumeState } from "./volumeController";

/** "level": an absolute level can be set. "keys": only Volume + and − work. */
export type VolumeMode = "level" | "keys" | "unavailable";

/**
 * "full": every key. "unpaired": the TV has a remote service whose link is not open.
 * "basic": a renderer or Cast receiver. "none": no TV is connected.
 */
export type RemoteMode = "full" | "unpaired" | "basic" | "none";

export function findKeyLink(connection: TvConnection | null): DeviceLink | undefined {
  return connection?.links.find(({ hasKeys }) => hasKeys);
}

export function getRemoteMode(connection: TvConnection | null): RemoteMode {
  if (!connection) return "none";
  if (findKeyLink(connection)) return "full";
  return connection.capabilities.includes("remote") ? "unpaired" : "basic";
}

export function getVolumeMode(connection: TvConnection | null, volume: VolumeState): VolumeMode {
  const hasLevel = connection?.links.some(({ hasVolume }) => hasVolume);
  if (hasLevel && !volume.status?.isFixed && volume.appliesLevels !== false) return "level";
  return findKeyLink(connection) ? "keys" : "unavailable";
}

export function isKeyAvailable(
  key: RemoteKey,
  connection: TvConnection | null,
  volumeMode: VolumeMode,
): boolean {
  if (findKeyLink(connection)) return true;
  if (key === "VOL_UP" || key === "VOL_DOWN" || key === "MUTE") return volumeMode === "level";
  return key === "PLAY_PAUSE" && Boolean(connection?.links.some(({ media }) => media));
}
