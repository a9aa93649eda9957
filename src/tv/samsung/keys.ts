import type { Button } from "../socket/promptPairing";

/** Buttons whose name differs from ours by more than the prefix. */
const KEY_NAMES: Partial<Record<Button, string>> = {
  VOL_UP: "VOLUP",
  VOL_DOWN: "VOLDOWN",
  CH_UP: "CHUP",
  CH_DOWN: "CHDOWN",
  OK: "ENTER",
  BACK: "RETURN",
};

export function createKeyMessage(button: Button, action: "Click" | "Press" | "Release"): string {
  return JSON.stringify({
    method: "ms.remote.control",
    params: {
      Cmd: action,
      DataOfCmd: `KEY_${KEY_NAMES[button] ?? button.replace("NUM_", "")}`,
      Option: "false",
      TypeOfRemote: "SendRemoteKey",
    },
  });
}
