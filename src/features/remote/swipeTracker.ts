import debounce from "lodash.debounce";

import { REPEAT_INTERVAL_MS } from "./keyRepeater";

const BASE_THRESHOLD = 80;

/** A resting finger jitters by less than this, so it does not count as a continuing swipe. */
const MIN_REPEAT_DISTANCE = 4;

export type ArrowKey = "UP" | "DOWN" | "LEFT" | "RIGHT";

function getSwipeThreshold(sensitivity: number): number {
  return BASE_THRESHOLD / sensitivity;
}

function getArrowKey(deltaX: number, deltaY: number): ArrowKey {
  if (Math.abs(deltaX) >= Math.abs(deltaY)) return deltaX > 0 ? "RIGHT" : "LEFT";
  return deltaY > 0 ? "DOWN" : "UP";
}

/** Turns the positions of a finger into arrow keys. */
export function createSwipeTracker(sensitivity: number, onKey: (key: ArrowKey) => void) {
  const threshold = getSwipeThreshold(sensitivity);
  const emitKey = debounce(onKey, REPEAT_INTERVAL_MS, {
    leading: true,
    trailing: false,
    maxWait: REPEAT_INTERVAL_MS,
  });
  let anchor: { x: number; y: number } | null = null;
  let activeKey: ArrowKey | null = null;

  return {
    startSwipe(x: number, y: number) {
      anchor = { x, y };
      activeKey = null;
    },
    /** Starting a direction takes the full threshold; continuing it takes any real movement. */
    updateSwipe(x: number, y: number) {
      if (!anchor) return;
      const deltaX = x - anchor.x;
      const deltaY = y - anchor.y;
      const key = getArrowKey(deltaX, deltaY);
      const distance = Math.max(Math.abs(deltaX), Math.abs(deltaY));
      if (distance < (key === activeKey ? MIN_REPEAT_DISTANCE : threshold)) return;
      anchor = { x, y };
      activeKey = key;
      emitKey(key);
    },
    endSwipe() {
      anchor = null;
      emitKey.cancel();
    },
  };
}
