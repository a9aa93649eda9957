import { afterEach, beforeEach, expect, it, vi } from "vitest";

import { createSwipeTracker } from "../../src/features/remote/swipeTracker";

const SAMPLE_INTERVAL_MS = 10;

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function startTrackedSwipe(sensitivity = 3) {
  const keys: string[] = [];
  const timestamps: number[] = [];
  const tracker = createSwipeTracker(sensitivity, (key) => {
    keys.push(key);
    timestamps.push(Date.now());
  });
  const position = { x: 0, y: 0 };
  tracker.startSwipe(0, 0);

  /** Moves by `stepX` and `stepY` at every sample for `durationMs`. */
  function moveFinger(stepX: number, stepY: number, durationMs = SAMPLE_INTERVAL_MS) {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += SAMPLE_INTERVAL_MS) {
      vi.advanceTimersByTime(SAMPLE_INTERVAL_MS);
      position.x += stepX;
      position.y += stepY;
      tracker.updateSwipe(position.x, position.y);
    }
  }
  return { tracker, keys, timestamps, moveFinger };
}

it.each([
  [1, 80],
  [3, 27],
  [5, 16],
])("at sensitivity %i sends the first key after %i px", (sensitivity, distance) => {
  const { keys, moveFinger } = startTrackedSwipe(sensitivity);
  moveFinger(distance - 1, 0);
  expect(keys).toEqual([]);
  moveFinger(1, 0);
  expect(keys).toEqual(["RIGHT"]);
});

it.each([
  [40, 10, "RIGHT"],
  [-40, 10, "LEFT"],
  [10, 40, "DOWN"],
  [10, -40, "UP"],
])("maps a movement of (%i, %i) to %s", (deltaX, deltaY, expected) => {
  const { keys, moveFinger } = startTrackedSwipe();
  moveFinger(deltaX, deltaY);
  expect(keys).toEqual([expected]);
});

it("sends one key for a quick flick, however long", () => {
  const { keys, moveFinger } = startTrackedSwipe();
  moveFinger(30, 0, 100);
  expect(keys).toEqual(["RIGHT"]);
});

it("repeats the key every 150 ms during a continuous swipe", () => {
  const { timestamps, moveFinger } = startTrackedSwipe();
  moveFinger(5, 0, 600);
  expect(timestamps.map((timestamp) => timestamp - timestamps[0])).toEqual([0, 150, 300, 450]);
});

it("does not repeat while the finger rests", () => {
  const { keys, moveFinger } = startTrackedSwipe();
  moveFinger(30, 0);
  moveFinger(0, 0, 1000);
  expect(keys).toEqual(["RIGHT"]);
});

it("changes direction without lifting", () => {
  const { keys, moveFinger } = startTrackedSwipe();
  moveFinger(30, 0);
  moveFinger(0, 5, 200);
  expect(keys).toEqual(["RIGHT", "DOWN"]);
});

it("sends nothing after the finger lifts", () => {
  const { tracker, keys, moveFinger } = startTrackedSwipe();
  moveFinger(30, 0, 140);
  tracker.endSwipe();
  moveFinger(30, 0, 1000);
  expect(keys).toEqual(["RIGHT"]);
});
