import type { RemoteKey } from "../../../src/tv/types";
import { createDigitEntries } from "../socket/digitKeys";

const BUTTON_MESSAGE_PATTERN = /^type:button\nname:(\w+)\n\n$/;

const KEYS_BY_NAME = new Map<string | undefined, RemoteKey>([
  ["VOLUMEUP", "VOL_UP"],
  ["VOLUMEDOWN", "VOL_DOWN"],
  ["MUTE", "MUTE"],
  ["CHANNELUP", "CH_UP"],
  ["CHANNELDOWN", "CH_DOWN"],
  ["UP", "UP"],
  ["DOWN", "DOWN"],
  ["LEFT", "LEFT"],
  ["RIGHT", "RIGHT"],
  ["ENTER", "OK"],
  ["BACK", "BACK"],
  ["HOME", "HOME"],
  ["MENU", "MENU"],
  ["PLAY", "PLAY_PAUSE"],
  ["PAUSE", "PLAY_PAUSE"],
  ...createDigitEntries(String),
]);

export function parseButtonMessage(text: string): RemoteKey | undefined {
  return KEYS_BY_NAME.get(BUTTON_MESSAGE_PATTERN.exec(text)?.[1]);
}
