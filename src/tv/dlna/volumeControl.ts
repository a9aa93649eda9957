import { TvError } from "../errors";
import type { VolumeControl } from "../protocol";
import { getChildText } from "../xml";
import { awaitOptionalRequest } from "./optionalRequest";
import type { CallAction } from "./soap";
import {
  DEFAULT_VOLUME_RANGE,
  parseVolumeRange,
  readInteger,
  type VolumeRange,
} from "./volumeRange";

const MASTER_CHANNEL = { Channel: "Master" };

function getMaxLevel({ minimum, maximum, step }: VolumeRange): number {
  return Math.floor((maximum - minimum) / step);
}

function clampLevel(level: number, range: VolumeRange): number {
  return Math.min(Math.max(Math.round(level), 0), getMaxLevel(range));
}

/** `fetchScpd` returns the RenderingControl service description. It is called on first use. */
export function createVolumeControl(
  callAction: CallAction,
  fetchScpd: () => Promise<string>,
): VolumeControl {
  let cachedRange: VolumeRange | null = null;

  async function getRange(): Promise<VolumeRange> {
    cachedRange ??=
      (await awaitOptionalRequest(fetchScpd().then(parseVolumeRange))) ?? DEFAULT_VOLUME_RANGE;
    return cachedRange;
  }

  return {
    async getVolume() {
      const range = await getRange();
      const volume = readInteger(await callAction("GetVolume", MASTER_CHANNEL), "CurrentVolume");
      if (volume === null) throw new TvError("invalidResponse", "CurrentVolume is not an integer");
      const mute = await awaitOptionalRequest(callAction("GetMute", MASTER_CHANNEL));
      return {
        level: clampLevel((volume - range.minimum) / range.step, range),
        maxLevel: getMaxLevel(range),
        isMuted: mute !== null && /^(1|true|yes)$/i.test(getChildText(mute, "CurrentMute")),
        isFixed: range.isFixed,
      };
    },
    async setVolume(level) {
      const range = await getRange();
      const volume = range.minimum + clampLevel(level, range) * range.step;
      await callAction("SetVolume", { ...MASTER_CHANNEL, DesiredVolume: volume });
    },
    async setMuted(isMuted) {
      await callAction("SetMute", { ...MASTER_CHANNEL, DesiredMute: isMuted ? 1 : 0 });
    },
  };
}
