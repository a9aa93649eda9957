import type { EventEmitter } from "node:events";

const PING_INTERVAL_MS = 5_000;
const MAX_MISSED_PING_COUNT = 3;

interface HeartbeatOptions {
  sendPing(): void;
  dropClient(): void;
}

/** Pings until `connection` closes. Returns the function to call for each answer. */
export function startHeartbeat(
  connection: EventEmitter,
  { sendPing, dropClient }: HeartbeatOptions,
): () => void {
  let missedPingCount = 0;
  let timer = setInterval(pingClient, PING_INTERVAL_MS);
  connection.once("close", () => clearInterval(timer));

  function pingClient(): void {
    if (missedPingCount++ < MAX_MISSED_PING_COUNT) sendPing();
    else dropClient();
  }

  return () => {
    missedPingCount = 0;
    clearInterval(timer);
    timer = setInterval(pingClient, PING_INTERVAL_MS);
  };
}
