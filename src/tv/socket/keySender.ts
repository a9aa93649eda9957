import { withTimeout } from "../../shared/async";
import { REQUEST_TIMEOUT_MS } from "../constants";
import { TvError } from "../errors";
import { createReconnector } from "./reconnector";

/** How long a key waits for a reconnection that an earlier key started. */
const FOLLOWING_KEY_TIMEOUT_MS = 1_000;

export interface KeySession<Key> {
  isOpen(): boolean;
  sendKey(key: Key): Promise<void>;
}

/**
 * Sends each key at most once, reconnecting first if necessary. A key that times out is dropped,
 * so presses made during a slow reconnection do not reach the TV later in a burst.
 */
export function createKeySender<Key>(
  initialSession: KeySession<Key>,
  openSession: () => Promise<KeySession<Key>>,
): (key: Key) => Promise<void> {
  const reconnector = createReconnector(initialSession, openSession);

  return async (key) => {
    const timeoutMs = reconnector.isReconnecting() ? FOLLOWING_KEY_TIMEOUT_MS : REQUEST_TIMEOUT_MS;
    const session = await withTimeout(
      reconnector.getSession(),
      timeoutMs,
      () => new TvError("unreachable", `Key dropped: no connection within ${timeoutMs} ms`),
    );
    await session.sendKey(key);
  };
}
