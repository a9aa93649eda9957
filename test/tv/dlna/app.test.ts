/** Cases that span the device manager, the cast engine and a DLNA renderer. */
import { setImmediate } from "node:timers/promises";
import { describe, expect, it, onTestFinished, vi } from "vitest";

import { createHeadlessApp } from "../../../dev/headless/headlessApp";
import { SAMPLE_VIDEOS } from "../../../dev/samples/catalog";
import type { DlnaQuirks } from "../../../dev/tv/dlna/quirks";
import { startDlnaRenderer } from "../../../dev/tv/dlna/renderer";
import { createGatewayFixture } from "../gateway/gatewayFixture";
import { installFakeClock } from "../socket/support/time";

const CLOCK_STEP_MS = 100;
const FAKE_TIMEOUT_MS = 100_000;

async function startConnectedApp(quirks: DlnaQuirks = {}) {
  installFakeClock();
  const { network, addRenderer } = createGatewayFixture();
  const { tv, renderer } = await addRenderer(quirks);
  const app = await createHeadlessApp({ network });
  onTestFinished(app.dispose);
  const ioSpies = [
    vi.spyOn(network.phone.http, "request"),
    vi.spyOn(app.mediaLibrary, "locateFile"),
    vi.spyOn(app.fileServer, "start"),
  ];
  const isIoPending = () =>
    ioSpies.some(({ mock }) => mock.settledResults.some(({ type }) => type === "incomplete"));
  const getSession = app.engine.session.getState;

  /** The clock stands still during real I/O, so no request times out on a slow machine. */
  async function advanceUntil(isMet: () => boolean) {
    const deadline = Date.now() + FAKE_TIMEOUT_MS;
    while (!isMet()) {
      if (Date.now() > deadline) throw new Error(`Not met within ${FAKE_TIMEOUT_MS} ms: ${isMet}`);
      await setImmediate();
      if (!isIoPending()) vi.advanceTimersByTime(CLOCK_STEP_MS);
    }
  }

  async function castQueue() {
    const videos = await Promise.all(
      SAMPLE_VIDEOS.slice(0, 3).map(({ filePath }) => app.mediaLibrary.addFile(filePath)),
    );
    app.videos.castVideos({ videos, index: 0, isHandPicked: true });
  }

  async function playQueueFrom(getPositionMs: (durationMs: number) => number) {
    await castQueue();
    await advanceUntil(() => getSession()?.status === "playing");
    const positionMs = getPositionMs(tv.player.getPlayback().durationMs ?? 0);
    tv.player.seek(positionMs);
    await advanceUntil(() => (getSession()?.positionMs ?? 0) >= positionMs);
  }

  await app.connectToTv();
  return {
    app,
    tv,
    renderer,
    quirks,
    addRenderer,
    getSession,
    advanceUntil,
    castQueue,
    playQueueFrom,
  };
}

describe("finding a TV", () => {
  it("keeps a TV online while it ignores searches for 45 s and still serves HTTP", async () => {
    const { app, quirks, advanceUntil } = await startConnectedApp();
    const onlineStates = new Set<boolean | undefined>();
    app.deviceManager.tvs.subscribe((tvs) => onlineStates.add(tvs[0]?.isOnline));
    quirks.ignoresSearches = true;
    app.deviceManager.holdScan();
    const endTime = Date.now() + 45_000;
    await advanceUntil(() => Date.now() >= endTime);
    expect([...onlineStates]).toEqual([true]);
  });

  it("follows a remembered TV to a new port and address, past the TV that took the old one", async () => {
    const { app, tv, renderer, addRenderer, advanceUntil, castQueue, getSession } =
      await startConnectedApp();
    const oldAddress = tv.host.getAddress();
    await renderer.close();
    await startDlnaRenderer(tv, { port: 50_000 });
    tv.host.setAddress("127.0.0.99");
    const otherTv = await addRenderer({}, { name: "Neighbour", address: oldAddress });

    await Promise.all([
      app.deviceManager.reconnect(),
      advanceUntil(() => app.deviceManager.connection.getState()?.host === "127.0.0.99"),
    ]);
    await castQueue();
    await advanceUntil(() => getSession()?.status === "playing");
    expect(tv.player.getPlayback().state).toBe("playing");
    expect(otherTv.renderer.requests.filter(({ action }) => action !== "GetProtocolInfo")).toEqual(
      [],
    );
  });
});

describe("the end of a video", () => {
  it.each(["STOPPED", "NO_MEDIA_PRESENT", "PLAYING"] as const)(
    "advances a hand-picked queue exactly once when the TV ends with %s",
    async (endState) => {
      const { renderer, getSession, advanceUntil, playQueueFrom } = await startConnectedApp({
        endState,
      });
      await playQueueFrom((durationMs) => durationMs - 3_000);
      await advanceUntil(() => getSession()?.currentIndex !== 0);
      await advanceUntil(() => (getSession()?.positionMs ?? 0) > 5_000);
      expect(getSession()).toMatchObject({ status: "playing", currentIndex: 1 });
      expect(renderer.requests.filter(({ action }) => action === "SetAVTransportURI")).toHaveLength(
        2,
      );
    },
  );

  it("ends the session and keeps the position when the TV stops early", async () => {
    const { app, tv, getSession, advanceUntil, playQueueFrom } = await startConnectedApp();
    await playQueueFrom(() => 20_000);
    tv.player.stop();
    await advanceUntil(() => getSession() === null);
    expect(app.history.getSessions()).toMatchObject([
      { status: "stopped", currentIndex: 0, positionMs: expect.closeTo(20_000, -4) },
    ]);
  });
});

describe("the start of a video", () => {
  it("needs no Retry on a TV that restarted on another port while the app was idle", async () => {
    const { tv, renderer, getSession, advanceUntil, castQueue } = await startConnectedApp();
    const idleEndTime = Date.now() + 20_000;
    await advanceUntil(() => Date.now() >= idleEndTime);
    await renderer.close();
    await startDlnaRenderer(tv, { port: 50_000 });

    await castQueue();
    await advanceUntil(() => getSession()?.status !== "starting");
    expect(getSession()?.status).toBe("playing");
  });

  it("fails when the TV says PLAYING but stays at 0:00", async () => {
    const { getSession, advanceUntil, castQueue } = await startConnectedApp({
      isStuckAtStart: true,
    });
    await castQueue();
    await advanceUntil(() => getSession()?.status !== "starting");
    expect(getSession()).toMatchObject({ status: "error", errorCode: "noPicture" });
  });

  it("plays with the phone's duration on a TV that reports no times", async () => {
    const { getSession, advanceUntil, castQueue } = await startConnectedApp({
      reportedTime: "NOT_IMPLEMENTED",
    });
    await castQueue();
    await advanceUntil(() => getSession()?.status !== "starting");
    expect(getSession()).toMatchObject({
      status: "playing",
      durationMs: getSession()?.items[0]?.durationMs,
    });
  });
});
