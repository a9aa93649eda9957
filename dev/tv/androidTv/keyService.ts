import type { TLSSocket } from "node:tls";

import { createAndroidTvDecoder, encodeAndroidTvFrame } from "../../../src/tv/androidTv/framing";
import type { ProtobufFields } from "../../../src/tv/socket/protobuf";
import type { RemoteKey } from "../../../src/tv/types";
import { createDigitEntries } from "../socket/digitKeys";
import { startHeartbeat } from "../socket/heartbeat";
import { readMessages } from "../socket/tlsServer";
import type { SimulatedTv } from "../types";

const FIELDS = { configure: 1, setActive: 2, ping: 8, key: 10, start: 40 };
const OFFERED_FEATURES = 623;
const DIRECTION_TAP = 3;

const KEYS_BY_CODE = new Map<number, RemoteKey>([
  [3, "HOME"],
  [4, "BACK"],
  ...createDigitEntries((digit) => 7 + digit),
  [19, "UP"],
  [20, "DOWN"],
  [21, "LEFT"],
  [22, "RIGHT"],
  [23, "OK"],
  [24, "VOL_UP"],
  [25, "VOL_DOWN"],
  [26, "POWER"],
  [82, "MENU"],
  [85, "PLAY_PAUSE"],
  [164, "MUTE"],
  [166, "CH_UP"],
  [167, "CH_DOWN"],
]);

export function serveKeys(tv: SimulatedTv, socket: TLSSocket): void {
  const sendMessage = (fields: ProtobufFields) => socket.write(encodeAndroidTvFrame(fields));
  let pingCount = 0;
  const recordActivity = startHeartbeat(socket, {
    sendPing: () => sendMessage({ [FIELDS.ping]: { 1: ++pingCount } }),
    dropClient: () => socket.destroy(),
  });

  readMessages(socket, createAndroidTvDecoder(), (message) => {
    recordActivity();
    if (message.hasField(FIELDS.configure)) {
      sendMessage({ [FIELDS.setActive]: {} });
    } else if (message.hasField(FIELDS.setActive)) {
      sendMessage({ [FIELDS.start]: { 1: 1 } });
    } else if (message.hasField(FIELDS.key)) {
      const keyPress = message.getMessage(FIELDS.key);
      const key = KEYS_BY_CODE.get(keyPress.getNumber(1));
      if (key && keyPress.getNumber(2) === DIRECTION_TAP) tv.pressKey(key);
    }
  });

  const deviceInfo = { 1: "Simulated TV", 2: "Sofabeam" };
  sendMessage({ [FIELDS.configure]: { 1: OFFERED_FEATURES, 2: deviceInfo } });
}
