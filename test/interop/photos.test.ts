import path from "node:path";
import { afterAll, beforeAll, describe, expect, it } from "vitest";

import { sleep } from "../../src/shared/async";
import { RENDERERS, startTvLab, type TvLab } from "./lab/tvLab";

const COLORS = ["red", "lime", "blue"];
const SWIPE_INTERVAL_MS = 150;

describe.each(RENDERERS)("%s", (renderer) => {
  let lab: TvLab<typeof import("./photos.scenario")>;

  const expectColorOnScreen = (color: string) =>
    expect.poll(() => lab.phone.readScreenColor(), { timeout: 30_000 }).toBe(color);

  beforeAll(async () => {
    lab = startTvLab(renderer, path.join(__dirname, "photos.scenario.ts"));
    await lab.phone.castColors(COLORS);
  });
  afterAll(() => lab.close());

  it("shows each photo that is chosen", async () => {
    for (const [index, color] of COLORS.entries()) {
      await lab.phone.showPhoto(index);
      await expectColorOnScreen(color);
    }
  });

  it("ends on the last photo of several fast swipes", async () => {
    for (const index of [1, 2, 1, 2, 1, 2, 1, 0]) {
      await sleep(SWIPE_INTERVAL_MS);
      await lab.phone.showPhoto(index);
    }
    await expectColorOnScreen("red");
  });

  it("shows a slideshow in order", async () => {
    await lab.phone.showPhoto(2);
    await expectColorOnScreen("blue");
    await lab.phone.startSlideshow();

    const seenColors = ["blue"];
    async function recordColor() {
      const color = await lab.phone.readScreenColor();
      if (COLORS.includes(color) && color !== seenColors.at(-1)) seenColors.push(color);
      return seenColors;
    }
    await expect.poll(recordColor, { timeout: 40_000 }).toEqual(["blue", ...COLORS]);
  });
});
