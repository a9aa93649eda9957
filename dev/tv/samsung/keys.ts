import { z } from "zod";

import { parseJson } from "../../../src/shared/json";
import type { RemoteKey } from "../../../src/tv/types";
import { createDigitEntries } from "../socket/digitKeys";
import type { SimulatedTv } from "../types";

/** Slightly below the client's 3 s, because timers and `Date.now()` can disagree. */
const LONG_PRESS_MS = 2_500;

const KEYS_BY_NAME = new Map<string, RemoteKey>([
  ["KEY_POWER", "POWER"],
  ["KEY_VOLUP", "VOL_UP"],
  ["KEY_VOLDOWN", "VOL_DOWN"],
  ["KEY_MUTE", "MUTE"],
  ["KEY_CHUP", "CH_UP"],
  ["KEY_CHDOWN", "CH_DOWN"],
  ["KEY_UP", "UP"],
  ["KEY_DOWN", "DOWN"],
  ["KEY_LEFT", "LEFT"],
  ["KEY_RIGHT", "RIGHT"],
  ["KEY_ENTER", "OK"],
  ["KEY_RETURN", "BACK"],
  ["KEY_HOME", "HOME"],
  ["KEY_MENU", "MENU"],
  ["KEY_PLAY", "PLAY_PAUSE"],
  ["KEY_PAUSE", "PLAY_PAUSE"],
  ...createDigitEntries((digit) => `KEY_${digit}`),
]);

const keyMessageSchema = z.object({
  method: z.literal("ms.remote.control"),
  params: z.object({
    Cmd: z.enum(["Click", "Press", "Release"]),
    DataOfCmd: z.string(),
    TypeOfRemote: z.literal("SendRemoteKey"),
  }),
});

/** Returns the handler of one client's messages. A Frame TV turns off only on a long press. */
export function createKeyHandler(tv: SimulatedTv, isFrameTv: boolean): (text: string) => void {
  let pressedAtMs = Infinity;

  return (text) => {
    const params = parseJson(text, keyMessageSchema)?.params;
    const key = params && KEYS_BY_NAME.get(params.DataOfCmd);
    if (!key) return;
    if (params.Cmd === "Press") {
      pressedAtMs = Date.now();
      return;
    }
    const isLongPress = params.Cmd === "Release" && Date.now() - pressedAtMs >= LONG_PRESS_MS;
    if (isLongPress || key !== "POWER" || !isFrameTv) tv.pressKey(key);
  };
}
