import type { MediaAsset } from "../../library/types";
import { MAX_QUEUE_LENGTH, type ActiveSession, type CastVideosRequest } from "../types";

export type VideoQueue = Pick<ActiveSession, "items" | "currentIndex" | "autoAdvance">;

export function getCurrentVideo({ items, currentIndex }: VideoQueue): MediaAsset {
  const video = items[currentIndex];
  if (!video) throw new RangeError(`currentIndex ${currentIndex} exceeds ${items.length} items`);
  return video;
}

/** Keeps at most MAX_QUEUE_LENGTH videos, centred on `index` where the list allows. */
export function createQueue({ videos, index, isHandPicked }: CastVideosRequest): VideoQueue {
  const lastStartIndex = videos.length - MAX_QUEUE_LENGTH;
  const startIndex = Math.max(Math.min(index - MAX_QUEUE_LENGTH / 2, lastStartIndex), 0);
  return {
    items: videos.slice(startIndex, startIndex + MAX_QUEUE_LENGTH),
    currentIndex: index - startIndex,
    autoAdvance: isHandPicked,
  };
}

function replaceItems(queue: VideoQueue, items: MediaAsset[]): VideoQueue {
  const currentIndex = items.indexOf(getCurrentVideo(queue));
  return { items, currentIndex, autoAdvance: queue.autoAdvance };
}

/** A video that has already played moves to the end, so each video appears once. */
export function appendVideo(
  queue: VideoQueue,
  video: MediaAsset,
): VideoQueue | "alreadyQueued" | "queueFull" {
  // The rest of a browsed list was never chosen, so it must not start to play automatically.
  const pickedQueue = queue.autoAdvance
    ? queue
    : { items: [getCurrentVideo(queue)], currentIndex: 0, autoAdvance: true };
  const { items, currentIndex } = pickedQueue;
  if (items.findIndex(({ id }) => id === video.id) >= currentIndex) return "alreadyQueued";

  const otherVideos = items.filter(({ id }) => id !== video.id);
  if (otherVideos.length >= MAX_QUEUE_LENGTH) return "queueFull";
  return replaceItems(pickedQueue, [...otherVideos, video]);
}

export function moveVideo(queue: VideoQueue, fromIndex: number, toIndex: number): VideoQueue {
  const items = [...queue.items];
  if (fromIndex in items && toIndex in items) {
    items.splice(toIndex, 0, ...items.splice(fromIndex, 1));
  }
  return replaceItems(queue, items);
}

export function removeVideo(queue: VideoQueue, removedIndex: number): VideoQueue {
  const isKept = (index: number) => index !== removedIndex || index === queue.currentIndex;
  const items = queue.items.filter((_, index) => isKept(index));
  return replaceItems(queue, items);
}
