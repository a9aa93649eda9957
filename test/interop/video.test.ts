import path from "node:path";
import { afterAll, beforeAll, describe, expect, it } from "vitest";

import { sleep } from "../../src/shared/async";
import type { ColorName } from "./lab/screen";
import { RENDERERS, startTvLab, type TvLab } from "./lab/tvLab";

type Scenario = typeof import("./video.scenario");

const SCENARIO_PATH = path.join(__dirname, "video.scenario.ts");
const WIFI_OUTAGE_MS = 10_000;
const RESUME_TIMEOUT_MS = 20_000;

const pollValue = <Value>(getValue: () => Promise<Value>) =>
  expect.poll(() => getValue(), { timeout: 40_000 });

describe.each(RENDERERS)("%s", (renderer) => {
  let lab: TvLab<Scenario>;

  beforeAll(async () => {
    lab = startTvLab<Scenario>(renderer, SCENARIO_PATH);
    await lab.phone.connectToRenderer();
  });
  afterAll(() => lab.close());

  /** Renderers say PLAYING before there is a picture, so the proof is a picture that moves. */
  async function expectMovingPicture(color: ColorName) {
    await pollValue(lab.phone.getSession).toMatchObject({ status: "playing", loadStage: null });
    await pollValue(lab.phone.readScreenColor).toBe(color);
    const positionMs = await lab.phone.readClipPositionMs();
    await pollValue(lab.phone.readClipPositionMs).toBeGreaterThan(positionMs);
  }

  async function playQueue(firstColor: ColorName, ...otherColors: ColorName[]) {
    const colors = [firstColor, ...otherColors];
    await lab.phone.castClips(
      colors.map((color) => ({ color, durationSeconds: 60, hasSound: true })),
    );
    await expectMovingPicture(firstColor);
  }

  async function pauseVideo() {
    await lab.phone.pauseVideo();
    await pollValue(lab.phone.getTransportStatus).toMatchObject({ state: "paused" });
  }

  it("is listed with its name and capabilities", async () => {
    expect(await lab.phone.getTvs()).toMatchObject([
      { name: `Lab ${renderer}`, capabilities: ["video", "photo", "mirror"] },
    ]);
  });

  it("plays a video and reports its progress", async () => {
    await playQueue("red");
    await pollValue(async () => (await lab.phone.getSession())?.positionMs).toBeGreaterThan(2_000);
    expect((await lab.phone.getTransportStatus()).durationMs).toBeCloseTo(60_000, -3);
  });

  it("holds the picture while paused and then resumes", async () => {
    await playQueue("blue");
    await pauseVideo();
    await sleep(500);
    const pausedPositionMs = await lab.phone.readClipPositionMs();
    await sleep(1_000);
    expect(await lab.phone.readClipPositionMs()).toBe(pausedPositionMs);
    await lab.phone.resumeVideo();
    await expectMovingPicture("blue");
  });

  it("seeks forwards and backwards", async () => {
    await playQueue("red");
    await lab.phone.seekTo(45_000);
    await pollValue(lab.phone.readClipPositionMs).toBeGreaterThanOrEqual(45_000);
    await lab.phone.seekTo(10_000);
    await pollValue(lab.phone.readClipPositionMs).toBeCloseTo(12_000, -4);
  });

  it("switches to the next video", async () => {
    await playQueue("blue", "red");
    await lab.phone.skipToNext();
    await expectMovingPicture("red");
  });

  it("switches to the next video while paused", async () => {
    await playQueue("blue", "red");
    await pauseVideo();
    await lab.phone.skipToNext();
    await expectMovingPicture("red");
  });

  it("shows the last video after ten quick taps on Next", async () => {
    await playQueue("blue", ...Array<ColorName>(9).fill("red"), "lime");
    for (let tapCount = 0; tapCount < 10; tapCount++) {
      await lab.phone.skipToNext();
      await sleep(100);
    }
    await expectMovingPicture("lime");
  });

  it("shows a video that is cast straight after Stop", async () => {
    await playQueue("blue");
    await lab.phone.stopSession();
    await playQueue("red");
  });

  it("sets the volume", async () => {
    await playQueue("blue");
    await lab.phone.setVolume(37);
    // Rygel rounds this level down.
    await pollValue(lab.phone.getVolumeLevel).toBeOneOf([36, 37]);
  });

  it("raises the volume with each single step", async () => {
    await lab.phone.setVolume(30);
    await pollValue(lab.phone.getVolumeLevel).toBeLessThanOrEqual(30);
    for (let stepCount = 0; stepCount < 10; stepCount++) {
      const level = await lab.phone.getVolumeLevel();
      await lab.phone.setVolume(level + 1);
      await pollValue(lab.phone.getVolumeLevel).toBeGreaterThan(level);
    }
  });

  it("stops", async () => {
    await playQueue("red");
    await lab.phone.stopSession();
    await pollValue(lab.phone.getTransportStatus).toMatchObject({ state: "stopped" });
  });

  it("plays through a hand-picked queue by itself", async () => {
    const colors = ["yellow", "magenta", "cyan"] as const;
    await lab.phone.castClips(colors.map((color) => ({ color, durationSeconds: 4 })));
    for (const color of colors) await pollValue(lab.phone.readScreenColor).toBe(color);
    await pollValue(lab.phone.getLastSession).toMatchObject({ status: "stopped", currentIndex: 2 });
  });

  it.each([
    ["plays on from its buffer", false],
    ["runs out of data", true],
  ])(
    "is at most 5 s behind on Retry after a 10 s outage in which it %s",
    async (_description, isHighBitRate) => {
      const color = isHighBitRate ? "blue" : "lime";
      await lab.phone.castClips([{ color, durationSeconds: 60, hasSound: true, isHighBitRate }]);
      await expectMovingPicture(color);
      await lab.phone.seekTo(25_000);
      await pollValue(lab.phone.readClipPositionMs).toBeGreaterThan(27_000);
      const outagePositionMs = await lab.phone.readClipPositionMs();

      await lab.phone.setWifi(false);
      await sleep(WIFI_OUTAGE_MS);
      expect(await lab.phone.getSession()).toMatchObject({
        status: "error",
        errorCode: "wifiLost",
      });
      await lab.phone.setWifi(true);
      await lab.phone.retrySession();

      // The picture has to pass the frame at which it stands, in less time than a restart would take.
      const retryPositionMs = await lab.phone.readClipPositionMs();
      await expect
        .poll(() => lab.phone.readClipPositionMs(), { timeout: RESUME_TIMEOUT_MS })
        .toBeGreaterThan(Math.max(retryPositionMs, outagePositionMs - 5_000));
      await expectMovingPicture(color);
    },
  );

  // Last, because it ends the renderer.
  it("gives the error state when the renderer is killed", async () => {
    await playQueue("red");
    await lab.phone.killRenderer();
    await pollValue(lab.phone.getSession).toMatchObject({
      status: "error",
      errorCode: "tvUnreachable",
    });
  });
});
