import path from "node:path";
import { expect, it, onTestFinished } from "vitest";

import { RENDERERS, startTvLab } from "../lab/tvLab";

const SCENARIO_PATH = path.join(__dirname, "scenario.ts");

it.each(RENDERERS)("%s shows the live stream as a moving picture", async (renderer) => {
  const { phone, close } = startTvLab<typeof import("./scenario")>(renderer, SCENARIO_PATH);
  onTestFinished(close);
  await phone.castClock("sofabeam");

  const countPictures = async () => (await phone.watchScreen(2_000)).pictureCount;
  await expect.poll(countPictures, { timeout: 30_000 }).toBeGreaterThan(5);
});
