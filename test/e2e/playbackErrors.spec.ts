import { SYSTEM_BAR_INSETS } from "../../dev/phone/systemBarInsets";
import { expect, test, type App } from "./support/fixture";
import {
  castFilm,
  expectVideoPlaying,
  FILM_TITLE,
  getButton,
  getMiniBar,
  getSlider,
  getTvPlayback,
  openVideoPicker,
  tapVideo,
  TV_NAME,
} from "./support/playback";

async function loseWifiAfterOneMinute(app: App) {
  await app.simulation.seekTv(TV_NAME, 60_000);
  await expect(getSlider(app, "Position")).toHaveAttribute("aria-valuetext", /^1:/);
  await app.simulation.setSwitches({ isWifiOn: false });
  await expect(app.page.getByRole("alert")).toContainText("Wi-Fi connection lost");
}

test("a TV error names the file, and Retry plays it again", async ({ app, page }) => {
  await castFilm(app);
  await app.simulation.setTvError(TV_NAME, true);
  await expect(page.getByRole("alert")).toContainText(`The TV couldn’t show “${FILM_TITLE}”`);

  await app.simulation.setTvError(TV_NAME, false);
  await getButton(app, "Retry").click();
  await expectVideoPlaying(app, FILM_TITLE);
});

test("a TV that is switched off is named, and Choose another opens the videos", async ({
  app,
  page,
}) => {
  await castFilm(app);
  await app.simulation.setTvPower(TV_NAME, false);
  await expect(page.getByRole("alert")).toContainText(`Can’t reach ${TV_NAME}`);
  await app.expectAccessible();

  await getButton(app, "Choose another").click();
  await expect(page.getByRole("heading", { name: "Videos", exact: true })).toBeVisible();
});

test("after a Wi-Fi drop, Retry rejoins the film without loading it again", async ({ app }) => {
  await castFilm(app, { settings: { autoReconnect: false } });
  await loseWifiAfterOneMinute(app);
  await app.simulation.setSwitches({ isWifiOn: true });
  await expect(getButton(app, "Wi-Fi settings")).toBeHidden();
  await getButton(app, "Retry").click();

  await expectVideoPlaying(app, FILM_TITLE);
  expect(app.getCalls("gateway.setMedia")).toHaveLength(1);
});

test("after a Wi-Fi drop that stopped the TV, Retry resumes at the saved position", async ({
  app,
}) => {
  await castFilm(app);
  await loseWifiAfterOneMinute(app);
  await app.simulation.stopTv(TV_NAME);
  await app.simulation.setSwitches({ isWifiOn: true });
  await expect(getButton(app, "Wi-Fi settings")).toBeHidden();
  await getButton(app, "Retry").click();

  await expect.poll(async () => (await getTvPlayback(app)).positionMs).toBeGreaterThan(59_000);
});

test("with auto-reconnect, the session rejoins by itself when Wi-Fi returns", async ({ app }) => {
  await castFilm(app);
  await loseWifiAfterOneMinute(app);
  await app.simulation.setSwitches({ isWifiOn: true });

  await expectVideoPlaying(app, FILM_TITLE);
});

test("the mini bar keeps a failed session within reach while no TV is connected", async ({
  app,
}) => {
  await castFilm(app);
  await loseWifiAfterOneMinute(app);
  await getButton(app, "Minimise").click();
  await getMiniBar(app).getByText("Wi-Fi connection lost").click();

  await expect(getButton(app, "Retry")).toBeVisible();
});

test("stopping on the TV closes Now Playing and says so", async ({ app, page }) => {
  await castFilm(app);
  await app.simulation.stopTv(TV_NAME);

  await expect(page.getByText(`Stopped on ${TV_NAME}.`).filter({ visible: true })).toBeVisible();
  await expect(page.getByRole("heading", { name: "Now Playing" })).toBeHidden();
});

test("with no mini bar, a toast stays above the system's bottom bar", async ({ app, page }) => {
  await openVideoPicker(app, { view: "phone" });
  await getButton(app, "Disconnect").click();
  await tapVideo(app, FILM_TITLE);
  const bottomGap = await page
    .getByRole("status")
    .evaluate((toast) => innerHeight - toast.getBoundingClientRect().bottom);
  expect(bottomGap).toBeGreaterThan(SYSTEM_BAR_INSETS.bottom);
});
