import { createStore, type ReadableStore } from "../../shared/store";
import type { ActiveSession } from "../casting/types";

export const SLIDESHOW_INTERVALS_SECONDS = [3, 5, 10] as const;

/** Load time up to this is deducted from the interval. A slower TV shows each photo for longer. */
const MAX_LOAD_COMPENSATION_MS = 500;

interface SlideshowState {
  isRunning: boolean;
  intervalSeconds: (typeof SLIDESHOW_INTERVALS_SECONDS)[number];
}

export interface Slideshow extends ReadableStore<SlideshowState> {
  updateSlideshow(changes: Partial<SlideshowState>): void;
}

function isPhotoShown(session: ActiveSession | null): boolean {
  return session?.kind === "photo" && session.status === "playing" && !session.loadStage;
}

/** Counts each interval from when the TV shows the photo, so a slow TV skips none. */
export function createSlideshow(
  session: ReadableStore<ActiveSession | null>,
  onAdvance: () => void,
): Slideshow {
  const store = createStore<SlideshowState>({ isRunning: false, intervalSeconds: 5 });
  let timer: ReturnType<typeof setTimeout> | undefined;
  /** When the timer was due; null unless the timer started the current load. */
  let advancedAt: number | null = null;

  function scheduleAdvance() {
    clearTimeout(timer);
    const { isRunning, intervalSeconds } = store.getState();
    if (!isRunning || !isPhotoShown(session.getState())) return;

    const loadTimeMs = advancedAt === null ? 0 : Math.max(Date.now() - advancedAt, 0);
    const delayMs = intervalSeconds * 1000 - Math.min(loadTimeMs, MAX_LOAD_COMPENSATION_MS);
    const dueAt = Date.now() + delayMs;
    advancedAt = null;
    timer = setTimeout(() => {
      advancedAt = dueAt;
      onAdvance();
    }, delayMs);
  }

  function updateSlideshow(changes: Partial<SlideshowState>) {
    store.setState({ ...store.getState(), ...changes });
    advancedAt = null;
    scheduleAdvance();
  }

  session.subscribe((current, previous) => {
    if (previous?.kind === "photo" && current?.id !== previous.id) {
      updateSlideshow({ isRunning: false });
    } else if (isPhotoShown(current) !== isPhotoShown(previous)) {
      scheduleAdvance();
    }
  });

  return { getState: store.getState, subscribe: store.subscribe, updateSlideshow };
}
