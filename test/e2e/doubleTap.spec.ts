import { expect, test, type App } from "./support/fixture";
import {
  castFilm,
  expectVideoPlaying,
  FILM_TITLE,
  getButton,
  getMiniBar,
  getTvPlayback,
  openVideoPicker,
  TV_NAME,
} from "./support/playback";

/** Runs in the page, so that a slow machine cannot stretch the time between the two taps. */
async function doubleTapButton(app: App, name: string | RegExp) {
  const button = getButton(app, name);
  await button.click({ trial: true });
  await button.evaluate(async (element: HTMLElement) => {
    const { right, bottom } = element.getBoundingClientRect();
    const edgeDistance = 20;
    element.click();
    await new Promise((resolve) => setTimeout(resolve));
    document
      .elementFromPoint(right - edgeDistance, bottom - edgeDistance)
      ?.dispatchEvent(new MouseEvent("click", { bubbles: true }));
  });
}

test("a double tap on Cast does not press Stop", async ({ app, page }) => {
  await openVideoPicker(app);
  await getButton(app, "Select").click();
  await page.getByRole("checkbox", { name: FILM_TITLE }).click();
  await doubleTapButton(app, /^Cast 1 video/);
  await expectVideoPlaying(app, FILM_TITLE);
});

test("a double tap on Stop does not press Disconnect", async ({ app }) => {
  await castFilm(app);
  await doubleTapButton(app, "Stop");
  await expect.poll(() => getTvPlayback(app)).not.toMatchObject({ state: "playing" });
  await expect(getMiniBar(app)).toContainText("Connected");
});

test("a double tap leaves the sheet that it opened open", async ({ app, page }) => {
  await app.open({ tvs: [TV_NAME] });
  await doubleTapButton(app, `Options for ${TV_NAME}`);
  await expect(page.getByRole("dialog", { name: TV_NAME })).toBeVisible();
});
