import { ignoreError, sleep } from "../../../shared/async";

const RECOVERY_TIMEOUT_MS = 120_000;
const RECOVERY_POLL_INTERVAL_MS = 5_000;

/**
 * A TV often plays on through a lost connection while the phone is in a pocket, where nobody can
 * tap Retry. Resolves with true once `isRecoverable` does, and with false on timeout or abort.
 */
export async function waitForRecovery(
  isRecoverable: () => Promise<boolean>,
  signal: AbortSignal,
): Promise<boolean> {
  const waiting = new AbortController();
  const stopWaiting = () => waiting.abort();
  signal.addEventListener("abort", stopWaiting);

  async function pollUntilRecoverable(): Promise<boolean> {
    for (;;) {
      await sleep(RECOVERY_POLL_INTERVAL_MS, waiting.signal);
      if (waiting.signal.aborted) return false;
      if (await isRecoverable().catch(ignoreError)) return true;
    }
  }

  const timeout = sleep(RECOVERY_TIMEOUT_MS, waiting.signal).then(() => false);
  return Promise.race([pollUntilRecoverable(), timeout]).finally(stopWaiting);
}
