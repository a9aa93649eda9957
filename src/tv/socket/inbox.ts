import { createDeferred } from "../../shared/async";
import { REQUEST_TIMEOUT_MS } from "../constants";
import { TvError } from "../errors";

const MAX_BACKLOG_LENGTH = 64;

/** Returns undefined to skip `message`. An exception rejects the read. */
export type MessageSelector<Message, Result> = (message: Message) => Result | undefined;

interface InboxListener<Message> {
  onMessage?(message: Message): void;
  onClose?(error: TvError): void;
}

export interface InboxReader<Message> {
  /** The listener stays subscribed until the close, and consumes the backlog. */
  addListener(listener: InboxListener<Message>): void;
  /** Resolves with the first result of `select`, or with null after `timeoutMs`. */
  waitForMessage<Result>(
    select: MessageSelector<Message, Result>,
    timeoutMs: number,
  ): Promise<Result | null>;
  /** Like `waitForMessage`, but a timeout rejects with "unreachable". */
  waitForReply<Result>(
    select: MessageSelector<Message, Result>,
    timeoutMs?: number,
  ): Promise<Result>;
}

interface Inbox<Message> {
  reader: InboxReader<Message>;
  push(message: Message): void;
  /** Rejects pending reads. A later read sees the backlog first and then `error`. */
  close(error: TvError): void;
}

/**
 * Messages that arrive while there is no listener are kept in a backlog, so a handshake written
 * as a sequence of `await`s misses none when several arrive in one read.
 */
export function createInbox<Message>(): Inbox<Message> {
  const listeners = new Set<InboxListener<Message>>();
  const backlog: Message[] = [];
  let closeError: TvError | null = null;

  function notifyListeners(): void {
    while (listeners.size > 0) {
      const message = backlog.shift();
      if (message === undefined) break;
      for (const listener of [...listeners]) listener.onMessage?.(message);
    }
    if (!closeError) return;
    for (const listener of [...listeners]) {
      listeners.delete(listener);
      listener.onClose?.(closeError);
    }
  }

  function addListener(listener: InboxListener<Message>): void {
    listeners.add(listener);
    notifyListeners();
  }

  function waitForMessage<Result>(select: MessageSelector<Message, Result>, timeoutMs: number) {
    const { promise, resolve, reject } = createDeferred<Result | null>();
    const timer = setTimeout(() => finishRead(resolve, null), timeoutMs);
    const listener: InboxListener<Message> = {
      onMessage(message) {
        try {
          const result = select(message);
          if (result !== undefined) finishRead(resolve, result);
        } catch (error) {
          finishRead(reject, error);
        }
      },
      onClose: (error) => finishRead(reject, error),
    };

    function finishRead<Outcome>(settle: (outcome: Outcome) => void, outcome: Outcome): void {
      clearTimeout(timer);
      listeners.delete(listener);
      settle(outcome);
    }

    addListener(listener);
    return promise;
  }

  return {
    reader: {
      addListener,
      waitForMessage,
      async waitForReply(select, timeoutMs = REQUEST_TIMEOUT_MS) {
        const result = await waitForMessage(select, timeoutMs);
        if (result === null) throw new TvError("unreachable", `No reply within ${timeoutMs} ms`);
        return result;
      },
    },
    push(message) {
      if (backlog.length === MAX_BACKLOG_LENGTH) backlog.shift();
      backlog.push(message);
      notifyListeners();
    },
    close(error) {
      closeError = error;
      notifyListeners();
    },
  };
}
