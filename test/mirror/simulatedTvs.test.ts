/** The whole path on real sockets: controller, engine, gateway, live server and a simulated TV. */
import { describe, expect, it, onTestFinished } from "vitest";

import { createHeadlessApp } from "../../dev/headless/headlessApp";
import { createLoopbackNetwork } from "../../dev/network/loopbackNetwork";
import { createSimulatedTv } from "../../dev/tv/simulatedTv";
import { startTvServices, type TvServices } from "../../dev/tv/tvServices";
import { createMirrorController } from "../../src/features/mirror/controller";
import { createLiveStreamServer } from "../../src/tv/live/liveStreamServer";
import { createFakeScreenCapture } from "./fakeScreenCapture";
import { createRange, demuxFrames } from "./frames";

const POLL_OPTIONS = { timeout: 15_000 };

/** Resolves once the session is live and frames 0 to 79 have been captured. */
async function startMirroringTo(tvServices: TvServices) {
  const network = createLoopbackNetwork();
  const tv = await createSimulatedTv(network, { name: "Living room TV" });
  await startTvServices(tv, tvServices);
  const app = await createHeadlessApp({ network });
  onTestFinished(async () => {
    await app.dispose();
    await tv.close();
  });
  const receivedChunks: Uint8Array[] = [];
  tv.player.receivedData.subscribe(({ data }) => receivedChunks.push(data));

  const screenCapture = createFakeScreenCapture();
  const mirror = createMirrorController({
    services: { screenCapture, liveStreamServer: createLiveStreamServer(app.io) },
    engine: app.engine,
    connector: app.deviceManager,
  });
  await app.connectToTv();
  await mirror.startMirroring("auto");
  await expect.poll(() => screenCapture.options, POLL_OPTIONS).not.toBeNull();
  screenCapture.emitFrames(0, 80);
  await expect.poll(() => app.engine.session.getState()?.status, POLL_OPTIONS).toBe("playing");

  const getReceivedIndexes = () => demuxFrames(receivedChunks).map(({ index }) => index);
  return { screenCapture, getReceivedIndexes };
}

describe("mirroring to a simulated TV", () => {
  it("asks the encoder for a key frame when a DLNA renderer opens the stream", async () => {
    const { screenCapture } = await startMirroringTo({ dlna: {} });
    expect(screenCapture.requestKeyFrame).toHaveBeenCalled();
  });

  it("gives a DLNA renderer every frame from the next key frame", async () => {
    const { screenCapture, getReceivedIndexes } = await startMirroringTo({ dlna: {} });
    screenCapture.emitFrames(80, 110);
    await expect.poll(getReceivedIndexes, POLL_OPTIONS).toEqual(createRange(100, 110));
  });

  it("gives a Cast receiver every complete HLS segment", async () => {
    const { screenCapture, getReceivedIndexes } = await startMirroringTo({ cast: {} });
    screenCapture.emitFrames(80, 110);
    await expect.poll(getReceivedIndexes, POLL_OPTIONS).toEqual(createRange(0, 100));
  });
});
