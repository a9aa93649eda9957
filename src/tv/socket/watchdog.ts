const HEARTBEAT_INTERVAL_MS = 5_000;

/** Three missed heartbeats and a margin. TVs drop a client after the same number. */
const SILENCE_TIMEOUT_MS = 16_000;

/** One missed ping from the TV and a margin. Keys restart this timeout, so it has to be short. */
const TV_PING_TIMEOUT_MS = 8_000;

export interface Watchdog {
  recordActivity(): void;
  /** Calls `onExpired` synchronously if the silence has exceeded the timeout. */
  checkExpiry(): void;
  stop(): void;
}

interface WatchdogOptions {
  /** Omitted when the TV sends the pings. */
  sendPing?: () => void;
  onExpired(timeoutMs: number): void;
}

/**
 * Detects a dead connection, for which Android's sockets emit no event. Silence is measured in
 * wall-clock time, because timers do not run while the system suspends the app.
 */
export function startWatchdog({ sendPing, onExpired }: WatchdogOptions): Watchdog {
  const timeoutMs = sendPing ? SILENCE_TIMEOUT_MS : TV_PING_TIMEOUT_MS;
  let lastActivityAtMs = Date.now();
  let isRunning = true;

  const timer = setInterval(() => {
    checkExpiry();
    if (isRunning) sendPing?.();
  }, HEARTBEAT_INTERVAL_MS);

  function stop(): void {
    isRunning = false;
    clearInterval(timer);
  }

  function checkExpiry(): void {
    // The absolute value keeps a clock that was set back from postponing the expiry.
    if (!isRunning || Math.abs(Date.now() - lastActivityAtMs) <= timeoutMs) return;
    stop();
    onExpired(timeoutMs);
  }

  return {
    recordActivity() {
      // Data that the system buffered during a suspension does not prove that the TV is still there.
      checkExpiry();
      lastActivityAtMs = Date.now();
    },
    checkExpiry,
    stop,
  };
}
