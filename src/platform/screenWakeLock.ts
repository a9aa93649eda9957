import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

import type { BackgroundTask } from "../features/casting/services";

const WAKE_LOCK_TAG = "CastSession";

/** iOS suspends an app, and its file server, when the phone locks; this prevents auto-lock. */
export const screenWakeLock: BackgroundTask = {
  start: () => activateKeepAwakeAsync(WAKE_LOCK_TAG),
  stop: () => deactivateKeepAwake(WAKE_LOCK_TAG),
};
