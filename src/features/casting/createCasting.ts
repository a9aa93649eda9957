import type { Database } from "../../shared/storage/types";
import { createCastEngine, type CastEngineOptions } from "./engine/castEngine";
import { createResumePoints } from "./history/resumePoints";
import { createSessionLog } from "./history/sessionLog";
import type { Casting } from "./types";
import { createVideoCaster } from "./video/videoCaster";
import type { VideoMediaServices } from "./video/videoMedia";

export interface CastingOptions extends CastEngineOptions, VideoMediaServices {
  database: Database;
}

/** Lives outside React, because a film outlives screens and the lock screen. */
export function createCasting(options: CastingOptions): Casting {
  const { database, getRandomBytes } = options;
  const engine = createCastEngine(options);
  const sessionLog = createSessionLog(database, engine.session, getRandomBytes);
  const resumePoints = createResumePoints(database, engine.session);

  return {
    engine: { ...engine, recordRemoteUse: sessionLog.recordRemoteUse },
    videos: createVideoCaster({ ...options, engine, resumePoints }),
    history: {
      resumePoints: resumePoints.store,
      removeResumePoint: resumePoints.remove,
      getSessions: sessionLog.getSessions,
      clear() {
        sessionLog.clear();
        resumePoints.clear();
      },
    },
  };
}
