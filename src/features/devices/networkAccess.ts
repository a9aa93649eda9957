import { createStore } from "../../shared/store";
import type { ForegroundMonitor } from "../../shared/system";
import type { LocalNetworkAccess, LocalNetworkPermission } from "./types";

/** Tracks the local network permission, which the user can change while the app is away. */
export function createNetworkAccessMonitor(
  permission: LocalNetworkPermission,
  foreground: ForegroundMonitor,
) {
  const networkAccess = createStore<LocalNetworkAccess>("unknown");
  let checkCount = 0;

  async function checkAccess() {
    const checkNumber = ++checkCount;
    const access = await permission.checkAccess().catch(() => "unknown" as const);
    // iOS takes 5 s to report a denial, so an earlier check can finish after a later one.
    if (checkNumber === checkCount) networkAccess.setState(access);
  }

  // The first check can show the system prompt, so it is left to the caller.
  const dispose = foreground.subscribe((isForeground) => {
    if (isForeground && checkCount > 0) void checkAccess();
  });

  return { networkAccess, checkAccess, dispose };
}
