import { z, type ZodType } from "zod";

import type { Database } from "../../../shared/storage/types";
import { createStore, type ReadableStore } from "../../../shared/store";
import type { ActiveSession, ResumePoint } from "../types";
import { isNearEnd } from "../video/progressTracker";
import { getCurrentVideo } from "../video/videoQueue";
import { hasCrossedCheckpoint, MAX_HISTORY_LENGTH } from "./sessionLog";

const MIN_RESUME_POSITION_MS = 5_000;

const resumePointSchema: ZodType<ResumePoint> = z.object({
  video: z.object({
    id: z.string(),
    type: z.literal("video"),
    fileName: z.string(),
    width: z.number().nullable(),
    height: z.number().nullable(),
    durationMs: z.number().nullable(),
    createdAt: z.number().nullable(),
  }),
  positionMs: z.number().nonnegative(),
  durationMs: z.number().nonnegative(),
  updatedAt: z.number(),
});

export type ResumePoints = ReturnType<typeof createResumePoints>;

/** The id of the video that is on the TV. Before that, `positionMs` is only a request. */
function getWatchedVideoId(session: ActiveSession | null): string | null {
  if (session?.kind !== "video" || session.loadStage) return null;
  const isWatching = session.status === "playing" || session.status === "paused";
  return isWatching ? getCurrentVideo(session).id : null;
}

/**
 * Follows `activeSession` and keeps one position per video. They are stored apart from the session
 * log, so that neither a later item of a queue nor sessions of other kinds displace them.
 */
export function createResumePoints(
  database: Database,
  activeSession: ReadableStore<ActiveSession | null>,
) {
  const collection = database.openCollection("resumePoints", resumePointSchema);
  const readNewestFirst = () =>
    collection.getAll().sort((first, second) => second.updatedAt - first.updatedAt);
  const store = createStore<readonly ResumePoint[]>(readNewestFirst());
  const publishChanges = () => store.setState(readNewestFirst());

  function savePosition(session: ActiveSession) {
    const { positionMs, durationMs } = session;
    const video = getCurrentVideo(session);
    const isAtEnd = isNearEnd(positionMs, durationMs);
    if (positionMs < MIN_RESUME_POSITION_MS || isAtEnd) return collection.remove(video.id);

    // Parsing drops the fields that the library's index adds to an asset.
    const { data } = resumePointSchema.safeParse({
      video,
      positionMs,
      durationMs,
      updatedAt: Date.now(),
    });
    if (data) collection.put(video.id, data);
    for (const resumePoint of readNewestFirst().slice(MAX_HISTORY_LENGTH)) {
      collection.remove(resumePoint.video.id);
    }
  }

  function remove(videoId: string) {
    collection.remove(videoId);
    publishChanges();
  }

  activeSession.subscribe((session, previous) => {
    if (!session || !previous) return;
    if (session.kind === "video" && session.errorCode === "fileMissing") {
      return remove(getCurrentVideo(session).id);
    }
    const previousVideoId = getWatchedVideoId(previous);
    if (previousVideoId === null) return;

    if (getWatchedVideoId(session) !== previousVideoId || session.status !== previous.status) {
      savePosition(previous);
      publishChanges();
    } else if (hasCrossedCheckpoint(session, previous)) {
      savePosition(session);
    }
  });

  return {
    store,
    remove,
    /** 0 for a video that is not part-watched. */
    getPosition(videoId: string): number {
      const session = activeSession.getState();
      if (session && getWatchedVideoId(session) === videoId) savePosition(session);
      return collection.get(videoId)?.positionMs ?? 0;
    },
    clear() {
      collection.clear();
      publishChanges();
    },
  };
}
