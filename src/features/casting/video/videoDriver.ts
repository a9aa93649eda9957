import { i18n } from "../../../i18n/instance";
import { getMediaTitle } from "../../library/mediaFormat";
import type { ResumePoints } from "../history/resumePoints";
import type { SessionControls, SessionDriver } from "../sessionDriver";
import type { VideoControls, VideoNotice } from "../types";
import type { LoadThrottle } from "./loadThrottle";
import { prepareVideo, type VideoMediaServices } from "./videoMedia";
import { createVideoPlayback } from "./videoPlayback";
import {
  appendVideo,
  getCurrentVideo,
  moveVideo,
  removeVideo,
  type VideoQueue,
} from "./videoQueue";

export interface VideoDriverServices extends VideoMediaServices {
  resumePoints: ResumePoints;
  loadThrottle: LoadThrottle;
  onNotice(notice: VideoNotice): void;
}

/** The video session kind: a queue around the playback of one video. */
export function createVideoDriver(
  services: VideoDriverServices,
  controls: SessionControls,
): SessionDriver & VideoControls {
  const { resumePoints, loadThrottle, onNotice } = services;
  const { getSession } = controls;
  const playback = createVideoPlayback(controls, {
    onNotice,
    onStarted: handleStart,
    onFinished: finishVideo,
  });
  let isResuming = getSession().positionMs > 0;

  function handleStart() {
    loadThrottle.recordStart();
    const session = getSession();
    const { positionMs } = session;
    if (isResuming) onNotice({ type: "resumed", videoId: getCurrentVideo(session).id, positionMs });
    isResuming = false;
  }

  function seekTo(positionMs: number) {
    isResuming = false;
    playback.seekTo(positionMs);
  }

  function skipToIndex(index: number) {
    const { items, currentIndex } = getSession();
    const video = items[index];
    if (!video || index === currentIndex) return;
    const positionMs = resumePoints.getPosition(video.id);
    isResuming = positionMs > 0;
    playback.loadVideo(index, positionMs);
  }

  function finishVideo() {
    const session = getSession();
    const nextIndex = session.currentIndex + 1;
    if (session.autoAdvance && nextIndex < session.items.length) skipToIndex(nextIndex);
    else controls.end("finished");
    resumePoints.remove(getCurrentVideo(session).id);
  }

  function setQueue(queue: VideoQueue) {
    controls.dispatch({ type: "queueChanged", queue });
  }

  return {
    ...playback,
    seekTo,
    skipToIndex,
    async prepareMedia(request) {
      await loadThrottle.waitUntilReady(request.signal);
      const media = await prepareVideo(services, controls, request);
      if (!request.signal.aborted) loadThrottle.recordLoad();
      return media;
    },
    getNotification: (session) => ({
      title: i18n.t("playback.notificationTitle", { tv: session.tvName }),
      description: getMediaTitle(getCurrentVideo(session).fileName),
    }),
    seekBy: (offsetMs) => seekTo(getSession().positionMs + offsetMs),
    skipToNext() {
      const { items, currentIndex } = getSession();
      if (currentIndex + 1 < items.length) skipToIndex(currentIndex + 1);
      else controls.end("userStop");
    },
    skipToPrevious() {
      const { currentIndex } = getSession();
      if (currentIndex > 0) skipToIndex(currentIndex - 1);
      else seekTo(0);
    },
    addToQueue(video) {
      if (getSession().endedAt !== null) return "noSession";
      const result = appendVideo(getSession(), video);
      if (typeof result === "string") return result;
      setQueue(result);
      return "added";
    },
    moveInQueue: (fromIndex, toIndex) => setQueue(moveVideo(getSession(), fromIndex, toIndex)),
    removeFromQueue: (index) => setQueue(removeVideo(getSession(), index)),
  };
}
