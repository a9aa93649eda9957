import { sleep } from "../../shared/async";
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
/** Time that a renderer gets to report a level that it has accepted. */
const VOLUME_SETTLE_MS = 300;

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
  signal: AbortSignal,
): VolumeControl {
  let cachedRange: VolumeRange | null = null;
  let reportedLevel: number | null = null;

  async function getRange(): Promise<VolumeRange> {
    cachedRange ??=
      (await awaitOptionalRequest(fetchScpd().then(parseVolumeRange))) ?? DEFAULT_VOLUME_RANGE;
    return cachedRange;
  }

  async function readLevel(range: VolumeRange): Promise<number> {
    const volume = readInteger(await callAction("GetVolume", MASTER_CHANNEL), "CurrentVolume");
    if (volume === null) throw new TvError("invalidResponse", "CurrentVolume is not an integer");
    return clampLevel((volume - range.minimum) / range.step, range);
  }

  async function writeLevel(level: number, range: VolumeRange) {
    const volume = range.minimum + clampLevel(level, range) * range.step;
    await callAction("SetVolume", { ...MASTER_CHANNEL, DesiredVolume: volume });
  }

  async function staysAtLevel(level: number, range: VolumeRange): Promise<boolean> {
    if ((await readLevel(range)) !== level) return false;
    await sleep(VOLUME_SETTLE_MS, signal);
    return (await readLevel(range)) === level;
  }

  return {
    async getVolume() {
      const range = await getRange();
      const level = await readLevel(range);
      reportedLevel = level;
      const mute = await awaitOptionalRequest(callAction("GetMute", MASTER_CHANNEL));
      const isMuted = mute !== null && /^(1|true|yes)$/i.test(getChildText(mute, "CurrentMute"));
      return { level, maxLevel: getMaxLevel(range), isMuted, isFixed: range.isFixed };
    },
    async setVolume(level) {
      const isSingleStepUp = reportedLevel === level - 1;
      reportedLevel = null;
      const range = await getRange();
      await writeLevel(level, range);
      // Rygel rounds some levels down by one, so single steps would never get past them.
      if (isSingleStepUp && (await staysAtLevel(level - 1, range)))
        await writeLevel(level + 1, range);
    },
    async setMuted(isMuted) {
      await callAction("SetMute", { ...MASTER_CHANNEL, DesiredMute: isMuted ? 1 : 0 });
    },
  };
}
