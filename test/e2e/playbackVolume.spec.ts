import { expect, test, type App } from "./support/fixture";
import { castFilm, dragSlider, getButton, getSlider, TV_NAME } from "./support/playback";

const INITIAL_VOLUME = 20;

const getTvVolume = async (app: App) => (await app.getTv(TV_NAME)).volume;

async function findVolumeSlider(app: App) {
  const slider = getSlider(app, "TV volume");
  await expect(slider).toHaveAttribute("aria-valuetext", String(INITIAL_VOLUME));
  return slider;
}

test("a drag changes the TV's volume by its distance, wherever it begins", async ({
  app,
  page,
}) => {
  await castFilm(app);
  await dragSlider(await findVolumeSlider(app), 0.7, 1);
  await page.mouse.up();

  await expect.poll(() => getTvVolume(app)).toBeGreaterThanOrEqual(INITIAL_VOLUME + 25);
  expect(await getTvVolume(app)).toBeLessThanOrEqual(INITIAL_VOLUME + 30);
});

test("a stray tap at the end of the slider raises the volume by one step", async ({
  app,
  page,
}) => {
  await castFilm(app);
  const box = await (await findVolumeSlider(app)).boundingBox();
  if (!box) throw new Error("The volume slider is not visible");
  await page.touchscreen.tap(box.x + box.width * 0.9, box.y + box.height / 2);

  await expect.poll(() => getTvVolume(app)).toBe(INITIAL_VOLUME + 1);
});

test("a TV with a fixed level gets volume keys through its remote", async ({ app }) => {
  const services = { dlna: { hasFixedVolume: true }, samsung: {} };
  await castFilm(app, { tvs: [{ name: TV_NAME, services }] });
  await expect(getSlider(app, "TV volume")).toBeHidden();
  await getButton(app, "Volume up").click();

  await expect.poll(() => app.getTvKeys(TV_NAME)).toEqual(["VOL_UP"]);
});

test("without a level or keys, the volume control is disabled with a reason", async ({
  app,
  page,
}) => {
  await castFilm(app, { tvs: [{ name: TV_NAME, services: { dlna: { hasFixedVolume: true } } }] });

  await expect(page.getByText("Use the TV’s own remote to change the volume")).toBeVisible();
  await expect(getButton(app, "Volume up")).toBeDisabled();
});
