import { sleep } from "../../../src/shared/async";

/** Polls `isMet`, for code inside the lab, where Vitest's helpers are not available. */
export async function waitUntil(
  description: string,
  isMet: () => boolean | Promise<boolean>,
  { timeoutMs = 30_000, intervalMs = 20 } = {},
): Promise<void> {
  const deadline = Date.now() + timeoutMs;
  while (!(await isMet())) {
    if (Date.now() > deadline) throw new Error(`No ${description} within ${timeoutMs} ms`);
    await sleep(intervalMs);
  }
}
