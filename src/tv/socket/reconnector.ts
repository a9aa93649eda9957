export interface Reconnector<Session> {
  /** Resolves with the open session, or opens a new one. Concurrent callers share one attempt. */
  getSession(): Promise<Session>;
  isReconnecting(): boolean;
}

/**
 * Replaces a closed session only when a call needs one: connecting wakes some TVs, and a
 * background retry loop would drain the battery. Nothing that was sent is ever sent again.
 */
export function createReconnector<Session extends { isOpen(): boolean }>(
  initialSession: Session,
  openSession: () => Promise<Session>,
): Reconnector<Session> {
  let session = initialSession;
  let attempt: Promise<Session> | null = null;

  async function reconnect(): Promise<Session> {
    session = await openSession();
    return session;
  }

  return {
    getSession() {
      if (!attempt && session.isOpen()) return Promise.resolve(session);
      attempt ??= reconnect().finally(() => (attempt = null));
      return attempt;
    },
    isReconnecting: () => attempt !== null,
  };
}
