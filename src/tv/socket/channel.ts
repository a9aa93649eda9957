import { ignoreError, withTimeout } from "../../shared/async";
import { REQUEST_TIMEOUT_MS } from "../constants";
import { isTvError, TvError } from "../errors";
import type { TcpConnection } from "../network";
import type { StreamDecoder } from "./frames";
import { createInbox, type InboxReader } from "./inbox";
import { startWatchdog, type Watchdog } from "./watchdog";

/** A socket as a stream of decoded messages. Any fault closes it, and it never reopens. */
export interface Channel<Message> extends InboxReader<Message> {
  /** Resolves once the system has accepted `data`. */
  write(data: Uint8Array): Promise<void>;
  /** Writes without waiting. A failure closes the channel, which rejects its pending reads. */
  post(data: Uint8Array): void;
  /** From now on, silence closes the channel. `ping` is omitted when the TV sends the pings. */
  startHeartbeat(ping?: Uint8Array): Pick<Watchdog, "recordActivity">;
  isOpen(): boolean;
  /** Idempotent. */
  close(): void;
}

/** Takes ownership of `connection`, and destroys it when `signal` aborts. */
export function createChannel<Message>(
  connection: TcpConnection,
  decode: StreamDecoder<Message>,
  signal: AbortSignal,
): Channel<Message> {
  const inbox = createInbox<Message>();
  let closeError: TvError | null = null;
  let watchdog: Watchdog | null = null;

  function closeWithError(error: TvError): void {
    if (closeError) return;
    closeError = error;
    watchdog?.stop();
    signal.removeEventListener("abort", close);
    connection.destroy();
    inbox.close(error);
  }

  function closeAsUnreachable(reason: string, cause?: unknown): void {
    const message = `Connection to ${connection.remoteAddress} ${reason}`;
    closeWithError(new TvError("unreachable", message, { cause }));
  }

  function close(): void {
    closeAsUnreachable("was closed locally");
  }

  function handleData(chunk: Uint8Array): void {
    watchdog?.recordActivity();
    if (closeError) return;
    try {
      decode(chunk, inbox.push);
    } catch (cause) {
      closeWithError(
        isTvError(cause) ? cause : new TvError("invalidResponse", "Malformed message", { cause }),
      );
    }
  }

  async function write(data: Uint8Array): Promise<void> {
    if (closeError) throw closeError;
    try {
      await withTimeout(connection.write(data), REQUEST_TIMEOUT_MS, () => new Error("Timed out"));
    } catch (cause) {
      closeAsUnreachable("failed on write", cause);
      throw closeError;
    }
  }

  signal.addEventListener("abort", close);
  connection.setHandlers({
    onData: handleData,
    onClose: (cause) => closeAsUnreachable("was closed by the peer", cause),
  });
  if (signal.aborted) close();

  return {
    ...inbox.reader,
    write,
    post: (data) => void write(data).catch(ignoreError),
    startHeartbeat(ping) {
      if (closeError) throw closeError;
      watchdog = startWatchdog({
        sendPing: ping && (() => void write(ping).catch(ignoreError)),
        onExpired: (timeoutMs) => closeAsUnreachable(`was silent for ${timeoutMs} ms`),
      });
      return watchdog;
    },
    isOpen() {
      watchdog?.checkExpiry();
      return closeError === null;
    },
    close,
  };
}

/** Runs a handshake step, and closes `channel` if the step fails. */
export async function closeOnFailure<Result>(
  channel: { close(): void },
  runStep: () => Promise<Result>,
): Promise<Result> {
  try {
    return await runStep();
  } catch (error) {
    channel.close();
    throw error;
  }
}
