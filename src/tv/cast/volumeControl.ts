import { TvError } from "../errors";
import type { VolumeControl } from "../protocol";
import type { VolumeStatus } from "../types";
import type { ReceiverStatus } from "./payloads";
import type { CastSession } from "./session";

const DEFAULT_STEP_INTERVAL = 0.05;
const MAX_STEP_COUNT = 100;

/** Converts Cast's level from 0 to 1 into the receiver's own steps. */
export function createVolumeStatus({ volume }: ReceiverStatus): VolumeStatus {
  const stepCount = Math.round(1 / (volume.stepInterval || DEFAULT_STEP_INTERVAL));
  const maxLevel = Math.min(Math.max(stepCount, 1), MAX_STEP_COUNT);
  return {
    level: Math.round(Math.min(volume.level ?? 0, 1) * maxLevel),
    maxLevel,
    isMuted: volume.muted ?? false,
    isFixed: volume.controlType === "FIXED",
  };
}

export function createVolumeControl(getSession: () => Promise<CastSession>): VolumeControl {
  return {
    async getVolume() {
      const session = await getSession();
      return createVolumeStatus(await session.requestReceiver({ type: "GET_STATUS" }));
    },
    async setVolume(level) {
      const session = await getSession();
      const { maxLevel, isFixed } = createVolumeStatus(session.getReceiverStatus());
      if (isFixed) throw new TvError("unsupported", "The receiver's volume controlType is fixed");
      const volume = { level: Math.min(Math.max(level / maxLevel, 0), 1) };
      await session.requestReceiver({ type: "SET_VOLUME", volume });
    },
    async setMuted(isMuted) {
      const session = await getSession();
      await session.requestReceiver({ type: "SET_VOLUME", volume: { muted: isMuted } });
    },
  };
}
