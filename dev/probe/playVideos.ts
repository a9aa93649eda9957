import { createDeferred } from "../../src/shared/async";
import type { MediaAsset } from "../../src/features/library/types";
import type { HeadlessApp } from "../headless/headlessApp";

export async function addVideoFile(app: HeadlessApp, filePath: string): Promise<MediaAsset> {
  const asset = await app.mediaLibrary.addFile(filePath);
  if (asset.type !== "video") throw new Error(`"${filePath}" is not a video`);
  return asset;
}

/** Runs `videos` as a hand-picked queue. Resolves when the session stops; rejects on its error. */
export async function playVideos(
  app: HeadlessApp,
  videos: MediaAsset[],
  tvName?: string,
): Promise<void> {
  const { pairing } = app.deviceManager;
  // Casting needs no pairing, and the prompt for the remote would cover the picture.
  pairing.step.subscribe((step) => {
    if (step) queueMicrotask(pairing.cancelPairing);
  });
  const tv = await app.connectToTv(tvName);

  const outcome = createDeferred();
  app.engine.session.subscribe((session) => {
    if (session?.status === "stopped") outcome.resolve();
    if (session?.status === "error") {
      outcome.reject(new Error(`The session on "${tv.name}" failed with ${session.errorCode}`));
    }
  });
  const hasStarted = app.videos.castVideos({ videos, index: 0, isHandPicked: true });
  if (!hasStarted) throw new Error(`"${tv.name}" has no open link that plays video`);
  await outcome.promise;
}
