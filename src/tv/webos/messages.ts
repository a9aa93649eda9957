/** SSAP, the JSON protocol of LG's main socket, and the text protocol of its pointer socket. */
import { z } from "zod";

import type { Button } from "../socket/promptPairing";

/** Unsigned: webOS 26 rejects the signature of LG's test application, which other clients copy. */
const MANIFEST = {
  manifestVersion: 1,
  permissions: [
    "LAUNCH",
    "CONTROL_AUDIO",
    "CONTROL_POWER",
    "CONTROL_INPUT_TV",
    "CONTROL_INPUT_MEDIA_PLAYBACK",
    "CONTROL_INPUT_JOYSTICK",
    "CONTROL_INPUT_TEXT",
    "CONTROL_MOUSE_AND_KEYBOARD",
    "READ_POWER_STATE",
    "READ_NETWORK_STATE",
  ],
};

/** Buttons whose name differs from ours. */
const BUTTON_NAMES: Partial<Record<Button, string>> = {
  VOL_UP: "VOLUMEUP",
  VOL_DOWN: "VOLUMEDOWN",
  CH_UP: "CHANNELUP",
  CH_DOWN: "CHANNELDOWN",
  OK: "ENTER",
};

const optionalString = z.string().min(1).optional().catch(undefined);

export const replySchema = z.object({
  id: optionalString,
  type: z.string(),
  /** Starts with a status code, such as "403 User denied access". */
  error: z.string().catch(""),
  payload: z
    .object({
      deviceUUID: optionalString,
      pairingType: optionalString,
      "client-key": optionalString,
      socketPath: optionalString,
    })
    .catch({}),
});

export const HELLO_REQUEST = { id: "hello", type: "hello", payload: {} };

export const POINTER_SOCKET_REQUEST = {
  id: "pointer",
  type: "request",
  uri: "ssap://com.webos.service.networkinput/getPointerInputSocket",
  payload: {},
};

export const TURN_OFF_REQUEST = {
  id: "turnOff",
  type: "request",
  uri: "ssap://system/turnOff",
  payload: {},
};

export function createRegisterRequest(clientKey: string | null) {
  return {
    id: "register",
    type: "register",
    payload: {
      forcePairing: false,
      pairingType: "PROMPT",
      manifest: MANIFEST,
      "client-key": clientKey ?? undefined,
    },
  };
}

export function createButtonMessage(button: Button): string {
  return `type:button\nname:${BUTTON_NAMES[button] ?? button.replace("NUM_", "")}\n\n`;
}
