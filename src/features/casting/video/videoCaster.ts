import { createEmitter } from "../../../shared/emitter";
import { getMediaLinks, selectMediaRoute } from "../../devices/mediaRoute";
import type { TvConnector } from "../../devices/types";
import { getVideoMimeType } from "../../library/mediaFormat";
import type {
  CastEngine,
  CastVideosRequest,
  VideoCaster,
  VideoControls,
  VideoNotice,
} from "../types";
import { createLoadThrottle } from "./loadThrottle";
import { createVideoDriver, type VideoDriverServices } from "./videoDriver";
import { createQueue, getCurrentVideo } from "./videoQueue";

interface VideoCasterOptions extends Omit<VideoDriverServices, "loadThrottle" | "onNotice"> {
  engine: Pick<CastEngine, "startSession">;
  connector: Pick<TvConnector, "connection">;
}

/** Starts video sessions and forwards the controls to the latest one. */
export function createVideoCaster(options: VideoCasterOptions): VideoCaster {
  const { engine, connector, resumePoints } = options;
  const notices = createEmitter<VideoNotice>();
  const services = { ...options, loadThrottle: createLoadThrottle(), onNotice: notices.emit };
  let driver: VideoControls | null = null;

  function castVideos(request: CastVideosRequest): boolean {
    const queue = createQueue(request);
    const video = getCurrentVideo(queue);
    const connection = connector.connection.getState();
    const links = connection ? getMediaLinks(connection, "video") : [];
    const route = selectMediaRoute(links, getVideoMimeType(video.fileName));
    if (!route) return false;

    const positionMs = request.fromStart ? 0 : resumePoints.getPosition(video.id);
    driver = engine.startSession(
      { kind: "video", link: route.link, positionMs, ...queue },
      (controls) => createVideoDriver(services, controls),
    );
    return true;
  }

  return {
    notices,
    castVideos,
    play: () => driver?.play(),
    pause: () => driver?.pause(),
    seekTo: (positionMs) => driver?.seekTo(positionMs),
    seekBy: (offsetMs) => driver?.seekBy(offsetMs),
    skipToNext: () => driver?.skipToNext(),
    skipToPrevious: () => driver?.skipToPrevious(),
    skipToIndex: (index) => driver?.skipToIndex(index),
    addToQueue: (video) => driver?.addToQueue(video) ?? "noSession",
    moveInQueue: (fromIndex, toIndex) => driver?.moveInQueue(fromIndex, toIndex),
    removeFromQueue: (index) => driver?.removeFromQueue(index),
  };
}
