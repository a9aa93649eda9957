import { sleep } from "../../../shared/async";

export const LOAD_THROTTLE_MS = 1_500;

export type LoadThrottle = ReturnType<typeof createLoadThrottle>;

/**
 * Renderers hang or fail when a file is replaced while they are still opening it. A load therefore
 * waits until the previous video has started or has had LOAD_THROTTLE_MS to open.
 */
export function createLoadThrottle() {
  let blockedUntil = 0;
  return {
    async waitUntilReady(signal: AbortSignal): Promise<void> {
      const remainingMs = Math.min(blockedUntil - Date.now(), LOAD_THROTTLE_MS);
      if (remainingMs > 0) await sleep(remainingMs, signal);
    },
    recordLoad() {
      blockedUntil = Date.now() + LOAD_THROTTLE_MS;
    },
    recordStart() {
      blockedUntil = 0;
    },
  };
}
