import type { RemoteKey } from "../types";
import { encodeAndroidTvFrame } from "./framing";

/** Top-level fields. The single-use fields of each body are named in comments. */
export const REMOTE_FIELDS = {
  configure: 1,
  setActive: 2,
  error: 3,
  ping: 8,
  pong: 9,
  key: 10,
  start: 40,
} as const;

/** Ping, keys, power, volume and app links. Claiming the keyboard would hide the TV's own. */
export const CLIENT_FEATURES = 1 | 2 | 32 | 64 | 512;

const DIRECTION_TAP = 3;

/** The values of android.view.KeyEvent. */
const KEY_CODES: Record<RemoteKey, number> = {
  POWER: 26,
  VOL_UP: 24,
  VOL_DOWN: 25,
  MUTE: 164,
  CH_UP: 166,
  CH_DOWN: 167,
  UP: 19,
  DOWN: 20,
  LEFT: 21,
  RIGHT: 22,
  OK: 23,
  BACK: 4,
  HOME: 3,
  MENU: 82,
  PLAY_PAUSE: 85,
  NUM_0: 7,
  NUM_1: 8,
  NUM_2: 9,
  NUM_3: 10,
  NUM_4: 11,
  NUM_5: 12,
  NUM_6: 13,
  NUM_7: 14,
  NUM_8: 15,
  NUM_9: 16,
};

/** 1 features, 2 device_info (3 and 4 undocumented, 5 package_name, 6 app_version). */
export function encodeConfigure(features: number): Uint8Array {
  const deviceInfo = { 3: 1, 4: "1", 5: "atvremote", 6: "1.0.0" };
  return encodeAndroidTvFrame({ [REMOTE_FIELDS.configure]: { 1: features, 2: deviceInfo } });
}

export function encodeSetActive(features: number): Uint8Array {
  return encodeAndroidTvFrame({ [REMOTE_FIELDS.setActive]: { 1: features } });
}

export function encodePong(pingValue: number): Uint8Array {
  return encodeAndroidTvFrame({ [REMOTE_FIELDS.pong]: { 1: pingValue } });
}

export function encodeKeyPress(key: RemoteKey): Uint8Array {
  return encodeAndroidTvFrame({ [REMOTE_FIELDS.key]: { 1: KEY_CODES[key], 2: DIRECTION_TAP } });
}
