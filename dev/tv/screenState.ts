import type { RemoteKey } from "../../src/tv/types";
import type { TvScreenState } from "./types";

export const HOME_MENU_ROWS = [
  ["Live TV", "Films", "Series", "Nature"],
  ["Music", "Photos", "Inputs", "Set-up"],
] as const;

const MAX_CHANNEL = 99;

const clampValue = (value: number, min: number, max: number) => Math.min(Math.max(value, min), max);

export function applyVolume(screen: TvScreenState, level: number): TvScreenState {
  return { ...screen, volume: clampValue(Math.round(level), 0, screen.maxVolume) };
}

function applyChannel(screen: TvScreenState, channel: number): TvScreenState {
  return { ...screen, channel: clampValue(channel, 1, MAX_CHANNEL) };
}

function moveFocus(screen: TvScreenState, rowStep: number, columnStep: number): TvScreenState {
  const row = clampValue(screen.focus.row + rowStep, 0, HOME_MENU_ROWS.length - 1);
  const column = clampValue(screen.focus.column + columnStep, 0, HOME_MENU_ROWS[0].length - 1);
  return { ...screen, focus: { row, column } };
}

/** Returns `screen` itself for a key that changes nothing on it. */
export function applyKey(screen: TvScreenState, key: RemoteKey): TvScreenState {
  if (key.startsWith("NUM_")) return applyChannel(screen, Number(key.at(-1)));
  switch (key) {
    case "VOL_UP":
      return applyVolume({ ...screen, isMuted: false }, screen.volume + 1);
    case "VOL_DOWN":
      return applyVolume({ ...screen, isMuted: false }, screen.volume - 1);
    case "MUTE":
      return { ...screen, isMuted: !screen.isMuted };
    case "CH_UP":
      return applyChannel(screen, screen.channel + 1);
    case "CH_DOWN":
      return applyChannel(screen, screen.channel - 1);
    case "UP":
      return moveFocus(screen, -1, 0);
    case "DOWN":
      return moveFocus(screen, 1, 0);
    case "LEFT":
      return moveFocus(screen, 0, -1);
    case "RIGHT":
      return moveFocus(screen, 0, 1);
    case "HOME":
      return { ...screen, focus: { row: 0, column: 0 } };
    default:
      return screen;
  }
}
