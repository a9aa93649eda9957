import { describe, expect, it, vi } from "vitest";

import { createDeferred, sleep } from "../../src/shared/async";
import { advanceTime, FILM } from "../casting/harness";
import { createMirrorHarness, STREAM_URL } from "./harness";

describe("consent to mirror", () => {
  it("when refused, gives a notice and creates no session", async () => {
    const { mirror, screenCapture, engine, history, getNotice } = await createMirrorHarness();
    screenCapture.requestConsent.mockResolvedValue(false);
    await mirror.startMirroring("auto");
    expect(getNotice()).toBe("consentRefused");
    expect([engine.session.getState(), history.getSessions()]).toEqual([null, []]);
  });

  it("when refused, leaves a video playing", async () => {
    const { mirror, screenCapture, startVideos, getSession } = await createMirrorHarness();
    await startVideos([FILM]);
    screenCapture.requestConsent.mockResolvedValue(false);
    await mirror.startMirroring("auto");
    expect(getSession()).toMatchObject({ kind: "video", status: "playing" });
  });

  it("gives a notice when the system cannot show its dialog", async () => {
    const { mirror, screenCapture, getNotice } = await createMirrorHarness();
    screenCapture.requestConsent.mockRejectedValue(new Error("No activity handles the intent"));
    await mirror.startMirroring("auto");
    expect(getNotice()).toBe("captureUnavailable");
  });

  it("is asked on every start", async () => {
    const { screenCapture, engine, startLiveSession } = await createMirrorHarness();
    await startLiveSession();
    await engine.stop();
    await startLiveSession();
    expect(screenCapture.requestConsent).toHaveBeenCalledTimes(2);
  });

  it("is asked once when Start is tapped twice", async () => {
    const { mirror, screenCapture } = await createMirrorHarness();
    await Promise.all([mirror.startMirroring("auto"), mirror.startMirroring("auto")]);
    expect(screenCapture.requestConsent).toHaveBeenCalledOnce();
  });

  it("starts nothing if the TV disconnects while the dialog is open", async () => {
    const { mirror, screenCapture, connector, engine } = await createMirrorHarness();
    const answer = createDeferred<boolean>();
    screenCapture.requestConsent.mockReturnValue(answer.promise);
    const starting = mirror.startMirroring("auto");
    await connector.changeConnection(null);
    answer.resolve(true);
    await starting;
    expect(engine.session.getState()).toBeNull();
  });
});

describe("starting to mirror", () => {
  it.each([
    ["auto", 1280, 720],
    ["720p", 1280, 720],
    ["1080p", 1920, 1080],
  ] as const)("captures %s at %i by %i", async (quality, width, height) => {
    const { screenCapture, startLiveSession } = await createMirrorHarness();
    await startLiveSession(quality);
    expect(screenCapture.options).toMatchObject({ width, height });
  });

  it("posts the notification with Stop after the background task's, which it replaces", async () => {
    const { mirror, screenCapture, backgroundTask } = await createMirrorHarness();
    vi.spyOn(backgroundTask, "start").mockImplementation(() => sleep(500));
    await mirror.startMirroring("auto");
    await advanceTime(499);
    expect(screenCapture.options).toBeNull();
    await advanceTime(1);
    expect(screenCapture.options?.notification).toMatchObject({
      title: "Mirroring to Living room TV",
      stopLabel: "Stop",
    });
  });

  it("sends the URL to the TV only once the stream is ready", async () => {
    const { mirror, emitStreamEvents, getCalls } = await createMirrorHarness();
    await mirror.startMirroring("auto");
    await advanceTime(3_000);
    expect(getCalls("setMedia")).toEqual([]);
    await emitStreamEvents("ready");
    expect(getCalls("setMedia")).toMatchObject([
      { media: { kind: "live", url: STREAM_URL, mimeType: "video/mpeg" } },
    ]);
  });

  it("is live once the TV has requested the stream, even if its position stays at zero", async () => {
    const { player, startLiveSession, getSession } = await createMirrorHarness();
    player.isFrozen = true;
    await startLiveSession();
    expect(getSession()).toMatchObject({ kind: "mirror", status: "playing" });
  });

  it("fails if the TV reports playing but never requests the stream", async () => {
    const { mirror, emitStreamEvents, getSession } = await createMirrorHarness();
    await mirror.startMirroring("auto");
    await emitStreamEvents("ready");
    await advanceTime(30_000);
    expect(getSession().errorCode).toBe("noPicture");
  });

  it("fails if the capture cannot start", async () => {
    const { screenCapture, startLiveSession, getSession } = await createMirrorHarness();
    screenCapture.start.mockRejectedValue(new Error("The encoder is in use"));
    await startLiveSession();
    expect(getSession().errorCode).toBe("captureFailed");
  });

  it("fails if the encoder produces no frame", async () => {
    const { mirror, getSession } = await createMirrorHarness();
    await mirror.startMirroring("auto");
    await advanceTime(15_000);
    expect(getSession().errorCode).toBe("captureFailed");
  });

  it("leaves nothing running after Stop while starting", async () => {
    const { mirror, engine, listLeakedResources } = await createMirrorHarness();
    await mirror.startMirroring("auto");
    await advanceTime(100);
    await engine.stop();
    expect(await listLeakedResources()).toEqual([]);
  });
});
