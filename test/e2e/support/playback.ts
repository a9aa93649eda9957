import type { Locator } from "@playwright/test";

import { expect, type App } from "./fixture";

export const TV_NAME = "Study media centre";
/** The newest sample video, 3:00 long. */
export const FILM_TITLE = "Sunset at the ridge";
export const QUEUE_TITLES = ["Lake morning", "First snow", FILM_TITLE] as const;

export const getButton = ({ page }: App, name: string | RegExp) =>
  page.getByRole("button", { name, exact: true });
export const getSlider = ({ page }: App, name: string) => page.getByRole("slider", { name });
export const getMiniBar = ({ page }: App) => page.getByTestId("mini-bar").filter({ visible: true });
export const getTvPlayback = async (app: App) => (await app.getTv(TV_NAME)).playback;

export async function openVideoPicker(app: App, options: Parameters<App["open"]>[0] = {}) {
  await app.open({ tvs: [TV_NAME], mediaPermission: "granted", ...options });
  await app.connectTv(TV_NAME);
  await getButton(app, /^Video,/).click();
}

export async function expectVideoPlaying(app: App, title: string) {
  await expect(app.page.getByRole("heading", { name: title })).toBeVisible();
  await expect(app.page.getByText(`Playing on ${TV_NAME}`)).toBeVisible();
  expect(await getTvPlayback(app)).toMatchObject({ state: "playing", media: { title } });
}

export function tapVideo(app: App, title: string): Promise<void> {
  return getButton(app, new RegExp(`^${title},`)).click();
}

export async function castFilm(app: App, options?: Parameters<App["open"]>[0]) {
  await openVideoPicker(app, options);
  await tapVideo(app, FILM_TITLE);
  await expectVideoPlaying(app, FILM_TITLE);
}

export async function castQueue(app: App) {
  await openVideoPicker(app);
  await getButton(app, "Select").click();
  for (const title of QUEUE_TITLES) await app.page.getByRole("checkbox", { name: title }).click();
  await getButton(app, /^Cast 3 videos/).click();
  await expectVideoPlaying(app, QUEUE_TITLES[0]);
}

export async function pauseVideo(app: App) {
  await getButton(app, "Pause").click();
  await expect.poll(() => getTvPlayback(app)).toMatchObject({ state: "paused" });
}

/** Presses at `fromFraction` of the slider's width and moves to `toFraction` without releasing. */
export async function dragSlider(slider: Locator, fromFraction: number, toFraction: number) {
  const box = await slider.boundingBox();
  if (!box) throw new Error("The slider is not visible");
  const { mouse } = slider.page();
  const y = box.y + box.height / 2;
  await mouse.move(box.x + box.width * fromFraction, y);
  await mouse.down();
  await mouse.move(box.x + box.width * toFraction, y, { steps: 20 });
}
