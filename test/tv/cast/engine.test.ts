/** The real cast engine and file server against the simulated receiver. */
import { expect, onTestFinished, test, vi } from "vitest";

import { createHeadlessApp } from "../../../dev/headless/headlessApp";
import { createLoopbackNetwork } from "../../../dev/network/loopbackNetwork";
import { startCastReceiver } from "../../../dev/tv/cast/receiver";
import { createSimulatedTv } from "../../../dev/tv/simulatedTv";
import { WAIT_OPTIONS } from "../gateway/gatewayFixture";

const VIDEO_PATH = "dev/samples/media/Camera/Lake morning.mp4";
const PAUSE_POSITION_MS = 2_000;

async function startPausedSession() {
  const network = createLoopbackNetwork();
  const tv = await createSimulatedTv(network, { name: "Bedroom TV" });
  const receiver = await startCastReceiver(tv);
  const app = await createHeadlessApp({ network });
  onTestFinished(() => app.dispose().then(network.close));
  const waitForSession = (expected: object) =>
    expect.poll(app.engine.session.getState, WAIT_OPTIONS).toMatchObject(expected);

  await app.connectToTv();
  const videos = [await app.mediaLibrary.addFile(VIDEO_PATH)];
  app.videos.castVideos({ videos, index: 0, isHandPicked: false });
  await waitForSession({ status: "playing" });
  app.videos.pause();
  app.videos.seekTo(PAUSE_POSITION_MS);
  await expect
    .poll(tv.player.getPlayback, WAIT_OPTIONS)
    .toMatchObject({ state: "paused", positionMs: PAUSE_POSITION_MS });

  const onRequest = vi.fn();
  receiver.requests.subscribe(onRequest);
  return { app, receiver, onRequest, waitForSession };
}

test("Play resumes at the paused position after the receiver has closed its player", async () => {
  const { app, receiver, onRequest, waitForSession } = await startPausedSession();
  const readStatus = vi.spyOn(app.gateway, "position");
  receiver.closePlayer();
  const closedStatus = expect.objectContaining({ state: "playerClosed" });
  await vi.waitFor(() => expect(readStatus).toHaveResolvedWith(closedStatus), WAIT_OPTIONS);
  await waitForSession({ status: "paused", positionMs: PAUSE_POSITION_MS });

  app.videos.play();
  const load = expect.objectContaining({ type: "LOAD", currentTime: PAUSE_POSITION_MS / 1000 });
  await vi.waitFor(() => expect(onRequest).toHaveBeenCalledWith(load), WAIT_OPTIONS);
  await waitForSession({ status: "playing" });
});

test("a takeover ends the session without a STOP", async () => {
  const { app, receiver, onRequest } = await startPausedSession();
  receiver.launchOtherApp();
  await expect.poll(app.engine.session.getState, WAIT_OPTIONS).toBeNull();
  await app.engine.stop();
  expect(onRequest).not.toHaveBeenCalledWith(expect.objectContaining({ type: "STOP" }));
});
