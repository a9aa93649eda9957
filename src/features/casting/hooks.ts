import { replaceEqualDeep } from "@tanstack/react-query";
import { useState } from "react";

import { useStore } from "../../shared/react/useStore";
import { useStoreQuery } from "../../shared/react/useStoreQuery";
import { useCasting } from "./context";
import type { ActiveSession, CastKind, ResumePoint } from "./types";

export type SessionProgress = Pick<ActiveSession, "positionMs" | "durationMs">;
export type SessionSummary = Omit<ActiveSession, keyof SessionProgress>;

/** Returns a selector whose result keeps its identity while only the progress changes. */
function createSummarySelector() {
  let summary: SessionSummary | null = null;
  return (session: ActiveSession | null) => {
    if (!session) return null;
    const { positionMs, durationMs, ...nextSummary } = session;
    summary = replaceEqualDeep(summary, nextSummary);
    return summary;
  };
}

function selectProgress(session: ActiveSession | null): SessionProgress {
  return { positionMs: session?.positionMs ?? 0, durationMs: session?.durationMs ?? 0 };
}

/** The active session without its progress, so a position tick causes no re-render. */
export function useSession(): SessionSummary | null {
  const [selectSummary] = useState(createSummarySelector);
  return useStore(useCasting().engine.session, selectSummary);
}

/** Re-renders on every tick, so call it only in the component that shows the time. */
export function useSessionProgress(): SessionProgress {
  return useStoreQuery("castSession", useCasting().engine.session, selectProgress);
}

export function useSessionKind(): CastKind | null {
  return useStore(useCasting().engine.session, (session) => session?.kind ?? null);
}

export function usePlayingVideoId(): string | null {
  return useStore(useCasting().engine.session, (session) =>
    session?.kind === "video" && session.status !== "error"
      ? (session.items[session.currentIndex]?.id ?? null)
      : null,
  );
}

/** Part-watched videos, newest first. */
export function useResumePoints(): readonly ResumePoint[] {
  return useStore(useCasting().history.resumePoints);
}

export function useResumePoint(videoId: string): ResumePoint | undefined {
  return useStore(useCasting().history.resumePoints, (resumePoints) =>
    resumePoints.find(({ video }) => video.id === videoId),
  );
}
