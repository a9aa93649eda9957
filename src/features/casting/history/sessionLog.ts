import { z, type ZodType } from "zod";

import { createUuid, type GetRandomBytes } from "../../../shared/random";
import type { Database } from "../../../shared/storage/types";
import type { ReadableStore } from "../../../shared/store";
import { SESSION_ERROR_CODES } from "../sessionError";
import { SESSION_KINDS, SESSION_STATUSES, type ActiveSession, type CastSession } from "../types";

export const MAX_HISTORY_LENGTH = 50;
/** The most playback that is lost when the system kills the app. */
const CHECKPOINT_INTERVAL_MS = 5_000;
/** Key presses less than this far apart belong to one "remote" session. */
const REMOTE_IDLE_TIMEOUT_MS = 30 * 60_000;
const REMOTE_SAVE_INTERVAL_MS = 60_000;

const sessionSchema: ZodType<CastSession> = z.object({
  id: z.string(),
  deviceId: z.string(),
  kind: z.enum(SESSION_KINDS),
  mediaItemIds: z.array(z.string()),
  currentIndex: z.int().nonnegative(),
  positionMs: z.int().nonnegative(),
  durationMs: z.int().nonnegative(),
  status: z.enum(SESSION_STATUSES),
  startedAt: z.number(),
  endedAt: z.number().nullable(),
  errorCode: z.enum(SESSION_ERROR_CODES).nullable(),
});

export function hasCrossedCheckpoint(session: ActiveSession, previous: ActiveSession): boolean {
  const getCheckpoint = (positionMs: number) => Math.floor(positionMs / CHECKPOINT_INTERVAL_MS);
  return getCheckpoint(session.positionMs) !== getCheckpoint(previous.positionMs);
}

function needsSave(session: ActiveSession, previous: ActiveSession | null): boolean {
  const storedFields = ["id", "status", "items", "currentIndex", "endedAt", "errorCode"] as const;
  if (!previous || storedFields.some((field) => session[field] !== previous[field])) return true;
  return hasCrossedCheckpoint(session, previous);
}

function convertToRecord(session: ActiveSession): CastSession {
  const { items, tvName, autoAdvance, loadStage, positionMs, durationMs, ...fields } = session;
  return {
    ...fields,
    mediaItemIds: items.map(({ id }) => id),
    positionMs: Math.round(positionMs),
    durationMs: Math.round(durationMs),
  };
}

/** Follows `activeSession` and stores the most recent sessions. */
export function createSessionLog(
  database: Database,
  activeSession: ReadableStore<ActiveSession | null>,
  getRandomBytes: GetRandomBytes,
) {
  const collection = database.openCollection("sessions", sessionSchema);
  const getSessions = () =>
    collection.getAll().sort((first, second) => second.startedAt - first.startedAt);

  function saveSession(session: CastSession) {
    collection.put(session.id, session);
    for (const { id } of getSessions().slice(MAX_HISTORY_LENGTH)) collection.remove(id);
  }

  /** A record without an end was left by an app that was killed. */
  function closeAbandonedSessions() {
    for (const session of getSessions().filter(({ endedAt }) => endedAt === null)) {
      const status = session.status === "error" ? "error" : "stopped";
      saveSession({ ...session, status, endedAt: Date.now() });
    }
  }

  function recordRemoteUse(deviceId: string) {
    if (activeSession.getState()) return;
    const now = Date.now();
    const [latest] = getSessions();
    const idleMs = now - (latest?.endedAt ?? 0);
    if (
      latest?.kind === "remote" &&
      latest.deviceId === deviceId &&
      idleMs < REMOTE_IDLE_TIMEOUT_MS
    ) {
      if (idleMs >= REMOTE_SAVE_INTERVAL_MS) saveSession({ ...latest, endedAt: now });
      return;
    }
    saveSession({
      id: createUuid(getRandomBytes),
      deviceId,
      kind: "remote",
      mediaItemIds: [],
      currentIndex: 0,
      positionMs: 0,
      durationMs: 0,
      status: "stopped",
      startedAt: now,
      endedAt: now,
      errorCode: null,
    });
  }

  closeAbandonedSessions();
  activeSession.subscribe((session, previous) => {
    if (session && needsSave(session, previous)) saveSession(convertToRecord(session));
  });

  return { getSessions, recordRemoteUse, clear: () => collection.clear() };
}
