import { createRecordingAdSlot } from "../support/recordingAdSlot";
import { expect, test, type App } from "./support/fixture";

const TV = "Study media centre";
const MINUTE_MS = 60_000;

async function playVideo({ page }: App) {
  await page.getByRole("button", { name: /^Video,/ }).click();
  await page.getByRole("button", { name: /^Lake morning,/ }).click();
  await expect(page.getByText(`Playing on ${TV}`)).toBeVisible();
}

async function countInterstitialsAfterStop(app: App, minutesSinceLastAd: number) {
  const { page } = app;
  await page.addInitScript(`sofabeamServiceOverrides = { adSlot: (${createRecordingAdSlot})() }`);
  const lastAdShownAt = Date.now() - minutesSinceLastAd * MINUTE_MS;
  await app.open({ tvs: [TV], settings: { lastAdShownAt } });
  await app.connectTv(TV);
  await playVideo(app);
  await page.getByRole("button", { name: "Stop" }).click();
  await expect(page.getByRole("heading", { name: "Videos" })).toBeVisible();
  return page.evaluate("sofabeamServiceOverrides.adSlot.interstitialRequestCount");
}

test("acceptance 11: no interstitial appears 4 minutes after the last", async ({ app }) => {
  expect(await countInterstitialsAfterStop(app, 4)).toBe(0);
});

test("an interstitial appears 11 minutes after the last", async ({ app }) => {
  expect(await countInterstitialsAfterStop(app, 11)).toBe(1);
});

test("banners appear on Devices, Cast and Settings only", async ({ app, page }) => {
  // Covered screens stay in the DOM but leave the accessibility tree.
  const hasBanner = async () =>
    (await page.locator("body").ariaSnapshot()).includes("Advertisement");
  await app.open({ tvs: [TV] });
  await app.connectTv(TV);
  for (const name of ["Devices", "Remote", "Settings", "Cast"]) {
    await page.getByRole("tab", { name }).click();
    await expect.poll(hasBanner, name).toBe(name !== "Remote");
  }
  await playVideo(app);
  expect(await hasBanner()).toBe(false);
});
