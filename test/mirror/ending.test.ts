import { describe, expect, it } from "vitest";

import { advanceTime, FILM, TIMEOUT_REPLY } from "../casting/harness";
import { createMirrorHarness, POLL_MS } from "./harness";

async function createLiveHarness() {
  const harness = await createMirrorHarness();
  await harness.startLiveSession();
  return harness;
}

describe("a live mirror session", () => {
  it("leaves nothing running after Stop", async () => {
    const { engine, emitStreamEvents, listLeakedResources } = await createLiveHarness();
    await emitStreamEvents("congested");
    await engine.stop();
    expect(await listLeakedResources()).toEqual([]);
  });

  it("sends no frame after Stop, even while the TV is slow to answer", async () => {
    const { engine, screenCapture, liveStreamServer, setReplies } = await createLiveHarness();
    setReplies({ stop: TIMEOUT_REPLY });
    screenCapture.emitFrames(0, 1);
    void engine.stop();
    screenCapture.emitFrames(1, 5);
    expect(liveStreamServer.writeFrame).toHaveBeenCalledOnce();
  });

  it.each([
    ["screenLocked", "interrupted", "screenLocked"],
    ["system", "interrupted", "endedBySystem"],
    ["notification", "userStop", null],
  ] as const)("ends when the capture stops with reason %s", async (reason, endReason, notice) => {
    const { screenCapture, getEndReasons, getNotice } = await createLiveHarness();
    screenCapture.endCapture(reason);
    expect([getEndReasons(), getNotice()]).toEqual([[endReason], notice]);
  });

  it("ends when the viewer stops it on the TV", async () => {
    const { setTvStatus, getEndReasons } = await createLiveHarness();
    setTvStatus({ state: "stopped" });
    await advanceTime(POLL_MS);
    expect(getEndReasons()).toEqual(["stoppedOnTv"]);
  });

  it.each([
    ["loading", "playing"],
    ["paused", "paused"],
    ["failed", "error"],
  ] as const)("when the TV reports %s, has the status %s", async (state, expectedStatus) => {
    const { setTvStatus, getSession } = await createLiveHarness();
    setTvStatus({ state });
    await advanceTime(POLL_MS);
    expect(getSession().status).toBe(expectedStatus);
  });

  it("fails when the encoder fails", async () => {
    const { screenCapture, getSession } = await createLiveHarness();
    screenCapture.endCapture("encoderError");
    expect(getSession().errorCode).toBe("captureFailed");
  });

  it("stops capturing when Wi-Fi drops", async () => {
    const { setPhoneAddress, listLeakedResources } = await createLiveHarness();
    setPhoneAddress(null);
    expect(await listLeakedResources()).toEqual([]);
  });

  it("stops capturing when a video replaces it", async () => {
    const { screenCapture, startVideos } = await createLiveHarness();
    await startVideos([FILM]);
    expect(screenCapture.options).toBeNull();
  });
});

describe("Retry of a failed mirror session", () => {
  it("takes a new consent and serves on the phone's new address", async () => {
    const harness = await createLiveHarness();
    harness.setPhoneAddress("192.168.1.11");
    await harness.mirror.retryMirroring();
    await harness.emitStreamEvents("ready", "requested");
    expect(harness.getSession().status).toBe("playing");
    expect(harness.liveStreamServer.options?.localAddress).toBe("192.168.1.11");
  });

  it("stays in the error state when consent is refused", async () => {
    const { mirror, screenCapture, getSession, getNotice } = await createLiveHarness();
    screenCapture.endCapture("encoderError");
    screenCapture.requestConsent.mockResolvedValue(false);
    await mirror.retryMirroring();
    expect([getSession().status, getNotice()]).toEqual(["error", "consentRefused"]);
  });
});
