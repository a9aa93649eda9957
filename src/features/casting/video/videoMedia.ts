import { waitForAbort } from "../../../shared/async";
import { createPathToken, type GetRandomBytes } from "../../../shared/random";
import { getDlnaHeaders } from "../../../tv/dlna/contentFeatures";
import { matchSinkMimeType } from "../../../tv/mimeTypes";
import type { TvMedia } from "../../../tv/types";
import { getFileExtension, getMediaTitle, getVideoMimeType } from "../../library/mediaFormat";
import type { FileLookup, MediaAsset, MediaLibrary } from "../../library/types";
import type { MediaRequest, SessionControls } from "../sessionDriver";
import { SessionError } from "../sessionError";
import { getCurrentVideo } from "./videoQueue";

const LOOKUP_ERROR_CODES = {
  missing: "fileMissing",
  permissionDenied: "permissionDenied",
  inCloud: "downloadFailed",
} as const;

export interface VideoMediaServices {
  mediaLibrary: Pick<MediaLibrary, "locateFile" | "downloadFile">;
  getRandomBytes: GetRandomBytes;
}

/** The system cannot cancel the download, so an abort only stops the wait. */
async function downloadVideo(
  { mediaLibrary }: VideoMediaServices,
  video: MediaAsset,
  signal: AbortSignal,
): Promise<FileLookup> {
  try {
    const file = await Promise.race([mediaLibrary.downloadFile(video), waitForAbort(signal)]);
    return file ?? { status: "inCloud" };
  } catch (cause) {
    throw new SessionError("downloadFailed", { cause });
  }
}

/**
 * Serves the current video alone, at a new random path. The length of the queue therefore costs
 * nothing, the queue can change during playback, and no other file is reachable.
 */
export async function prepareVideo(
  services: VideoMediaServices,
  controls: SessionControls,
  { session, link, signal, serveFiles }: MediaRequest,
): Promise<TvMedia> {
  const video = getCurrentVideo(session);
  let file = await services.mediaLibrary.locateFile(video);
  if (file.status === "inCloud" && !signal.aborted) {
    controls.dispatch({ type: "loadStageChanged", loadStage: "downloading" });
    file = await downloadVideo(services, video, signal);
    controls.dispatch({ type: "loadStageChanged", loadStage: "loading" });
  }
  if (file.status !== "available") throw new SessionError(LOOKUP_ERROR_CODES[file.status]);
  // Restarting the server would cut off the video that the TV is playing or opening.
  if (signal.aborted) throw new Error(`The load of video "${video.id}" was superseded`);

  const fileMimeType = getVideoMimeType(video.fileName);
  const mimeType = matchSinkMimeType(fileMimeType, link.media.sinkMimeTypes) ?? fileMimeType;
  const extension = getFileExtension(video.fileName) || "mp4";
  const urlPath = `/${createPathToken(services.getRandomBytes)}.${extension}`;
  const origin = await serveFiles([
    { urlPath, filePath: file.path, mimeType, headers: getDlnaHeaders("video") },
  ]);
  return {
    kind: "video",
    url: origin + urlPath,
    mimeType,
    title: getMediaTitle(video.fileName),
    durationMs: video.durationMs,
    sizeBytes: file.sizeBytes,
    startPositionMs: controls.getSession().positionMs,
  };
}
