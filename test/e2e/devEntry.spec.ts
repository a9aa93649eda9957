import type { FrameLocator, Page } from "@playwright/test";

import { expect, test } from "./support/fixture";
import { watchPage } from "./support/pageProblems";

const TV_NAME = "Study media centre";

const getPhone = (page: Page) => page.getByTitle("Phone").contentFrame();
const getTvPanel = (page: Page) => page.getByRole("region", { name: "Simulated TV" });

function setSwitch(page: Page, label: string, option: string) {
  return page.getByRole("radiogroup", { name: label, exact: true }).getByText(option).click();
}

function getVideoTime(page: Page) {
  return page.locator("video").evaluate((video: HTMLVideoElement) => video.currentTime);
}

async function castVideo(phone: FrameLocator) {
  await phone.getByText(TV_NAME).click();
  await phone.getByRole("button", { name: /^Video,/ }).click();
  await phone.getByRole("button", { name: /^Sunset at the ridge,/ }).click();
}

test.describe("the dev page in a wide window", () => {
  test.use({ viewport: { width: 1440, height: 900 }, hasTouch: false });

  test("shows the cast video at the position of the TV's clock", async ({ app, page }) => {
    await app.open({ view: "auto" });
    await castVideo(getPhone(page));
    await expect(page.locator("video")).toHaveJSProperty("videoWidth", 960);
    await app.simulation.seekTv(TV_NAME, 120_000);
    await expect.poll(() => getVideoTime(page)).toBeGreaterThan(120);
  });

  test("shows the photo that the TV fetched", async ({ app, page }) => {
    await app.open({ view: "auto", tvs: [TV_NAME] });
    const phone = getPhone(page);
    await phone.getByText(TV_NAME).click();
    await phone.getByRole("button", { name: /^Photos,/ }).click();
    await phone.getByRole("checkbox").first().click();
    await phone.getByRole("button", { name: /^Cast 1/ }).click();
    await expect(getTvPanel(page).locator("img")).toHaveJSProperty("naturalHeight", 1080);
  });

  test("fails the video when the TV error switch is set", async ({ app, page }) => {
    await app.open({ view: "auto", tvs: [TV_NAME] });
    await setSwitch(page, "TV playback", "Error");
    await castVideo(getPhone(page));
    await expect(getPhone(page).getByRole("button", { name: "Retry" })).toBeVisible();
  });

  test("moves the focus of the home menu when the TV receives a key", async ({ app, page }) => {
    await app.open({ view: "auto", tvs: [TV_NAME] });
    await app.simulation.pressTvKey(TV_NAME, "RIGHT");
    await expect(getTvPanel(page).locator("[aria-current=true]")).toContainText("Films");
  });

  test("turns the phone's Wi-Fi off", async ({ app, page }) => {
    await app.open({ view: "auto" });
    await setSwitch(page, "Wi-Fi", "Off");
    await expect(getPhone(page).getByText("Wi-Fi is off")).toBeVisible();
  });

  test("relaunches the app when the phone's system changes", async ({ app, page }) => {
    await app.open({ view: "auto" });
    await expect(getPhone(page).getByText(TV_NAME)).toBeVisible();
    const navigation = page.waitForEvent("framenavigated");
    await setSwitch(page, "Phone", "iOS");
    expect((await navigation).url()).toContain("view=phone");
  });

  test("has no serious accessibility problem", async ({ app }) => {
    await app.open({ view: "auto" });
    await app.expectAccessible();
  });
});

test.describe("the dev page at phone width", () => {
  test("lets the viewer answer the TV's prompt over the app's sheet", async ({ app, page }) => {
    await app.open({ view: "auto" });
    await page.getByText("Living room TV").click();
    await expect(page.getByRole("dialog")).toBeVisible();
    await page.getByRole("button", { name: "Allow" }).click();
    await expect.poll(async () => Object.keys(await app.readSecrets())).not.toEqual([]);
  });

  test("offers the phone's switches when the app opens the system settings", async ({
    app,
    page,
  }) => {
    await app.open({ view: "auto", isWifiOn: false });
    await page.getByRole("button", { name: "Wi-Fi settings" }).click();
    await setSwitch(page, "Wi-Fi", "On");
    await expect(page.getByText(TV_NAME)).toBeVisible();
  });

  test("keeps the TV's pairing across a reload", async ({ app, page }) => {
    await app.open();
    await app.connectTv("Den Google TV");
    await page.reload();
    await expect(page.getByRole("button", { name: "Disconnect" })).toBeVisible();
    await page.getByRole("tab", { name: "Remote" }).click();
    await page.getByRole("button", { name: "Home" }).click();
    await expect.poll(() => app.getTvKeys("Den Google TV")).toEqual(["HOME"]);
  });
});

test.describe("the fixture's page watcher", () => {
  test("reports a console error", async ({ page }) => {
    const problems = await watchPage(page);
    await page.evaluate(() => console.error("broken"));
    await expect.poll(() => problems).toEqual([expect.stringContaining("broken")]);
  });

  test("reports a request to another host name", async ({ page }) => {
    const problems = await watchPage(page);
    const aliasUrl = `${process.env.SOFABEAM_URL?.replace("localhost", "alias.localhost")}/`;
    await expect(page.goto(aliasUrl)).rejects.toThrow();
    expect(problems).toContain(`External request: ${aliasUrl}`);
  });
});
