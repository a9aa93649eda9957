import { setImmediate as yieldToIo } from "node:timers/promises";

import { onTestFinished, vi } from "vitest";

const CLOCK_STEP_MS = 500;
const IO_TURN_COUNT = 4;
const WAIT_TIMEOUT_MS = 10_000;

async function flushIo(): Promise<void> {
  for (let turn = 0; turn < IO_TURN_COUNT; turn++) await yieldToIo();
}

/** Fakes the clock for the current test. Sockets stay real. */
export function installFakeClock(): void {
  vi.useFakeTimers({
    toFake: ["Date", "setTimeout", "clearTimeout", "setInterval", "clearInterval"],
  });
  onTestFinished(() => void vi.useRealTimers());
}

/** Advances in steps, so that pings and their answers cross the real sockets in between. */
export async function advanceClock(durationMs: number): Promise<void> {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += CLOCK_STEP_MS) {
    await flushIo();
    await vi.advanceTimersByTimeAsync(CLOCK_STEP_MS);
  }
}

/** Moves the wall clock without running any timer, as a suspension of the app does. */
export function suspendApp(durationMs: number): void {
  vi.setSystemTime(Date.now() + durationMs);
}

/** Unlike `vi.waitFor`, this leaves the fake clock alone, so no timeout can satisfy `assertion`. */
export async function waitUntil(assertion: () => unknown): Promise<void> {
  const deadlineMs = performance.now() + WAIT_TIMEOUT_MS;
  for (;;) {
    await flushIo();
    try {
      await assertion();
      return await flushIo();
    } catch (error) {
      if (performance.now() > deadlineMs) throw error;
    }
  }
}
