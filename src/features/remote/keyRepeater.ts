import type { RemoteKey } from "../../tv/types";

const REPEAT_DELAY_MS = 400;
export const REPEAT_INTERVAL_MS = 150;

const REPEATABLE_KEYS = new Set<RemoteKey>(["UP", "DOWN", "LEFT", "RIGHT", "VOL_UP", "VOL_DOWN"]);

/** Resolves with whether the key was sent. Never rejects. */
export type PressKey = (key: RemoteKey) => Promise<boolean>;

export function getRepeatDelay(key: RemoteKey): number | null {
  return REPEATABLE_KEYS.has(key) ? REPEAT_DELAY_MS : null;
}

/**
 * Presses `key` now and then repeatedly, until the returned function is called or a press fails.
 * A repeat is skipped while the previous press is in flight, so a slow TV builds no backlog.
 */
export function startKeyRepeat(key: RemoteKey, pressKey: PressKey): () => void {
  let isInFlight = false;
  const timer = setInterval(repeatKey, REPEAT_INTERVAL_MS);
  const stopRepeat = () => clearInterval(timer);

  async function repeatKey() {
    if (isInFlight) return;
    isInFlight = true;
    if (!(await pressKey(key))) stopRepeat();
    isInFlight = false;
  }

  void repeatKey();
  return stopRepeat;
}
