import { expect, test, type App } from "./support/fixture";

const TV = "Living room TV";

const openSettings = (app: App) => app.open({ tvs: [], settings: { lastTab: "Settings" } });
const listStorageKeys = async (app: App) => Object.keys(await app.readStorage()).join();

test("settings and the last tab survive a restart", async ({ app, page }) => {
  await app.open({ tvs: [] });
  await page.getByRole("tab", { name: "Settings" }).click();
  await app.expectAccessible();
  await page.getByRole("switch", { name: "Auto-reconnect" }).click();
  await page.getByRole("radio", { name: "1080p" }).click();
  await page.getByRole("switch", { name: "Haptics" }).click();
  await page.getByRole("radio", { name: "5", exact: true }).click();
  await page.reload();

  await expect(page.getByRole("switch", { checked: false })).toHaveCount(2);
  await expect(page.getByRole("radio", { checked: true })).toHaveText(["1080p", "5"]);
});

test("the theme applies at once", async ({ app, page }) => {
  await openSettings(app);
  await page.getByRole("button", { name: "Theme" }).click();
  await app.expectAccessible();
  await page.getByRole("radio", { name: "Dark" }).click();
  const heading = page.getByRole("heading", { name: "Settings" });
  await expect(heading).toHaveCSS("color", "rgb(248, 239, 230)");
  await app.expectAccessible();
});

test("the language applies at once and survives a restart", async ({ app, page }) => {
  await openSettings(app);
  await page.getByRole("button", { name: "Language" }).click();
  await page.getByRole("radio", { name: "简体中文" }).click();
  await expect(page.getByRole("tab", { name: "遥控器" })).toBeVisible();
  await page.reload();
  await expect(page.getByRole("heading", { name: "设置" })).toBeVisible();
});

test.describe("on a Chinese phone", () => {
  test.use({ locale: "zh-CN" });
  test("the app starts in Chinese", async ({ app, page }) => {
    await app.open({ tvs: [], settings: { onboardingDone: false } });
    await expect(page.getByRole("button", { name: "下一步" })).toBeVisible();
  });
});

test("Clear remembered devices deletes records and secrets", async ({ app, page }) => {
  await app.open({ tvs: [TV] });
  await app.connectTv(TV);
  await page.getByRole("tab", { name: "Settings" }).click();
  await page.getByRole("button", { name: "Clear remembered devices" }).click();
  await app.expectAccessible();
  expect(await app.readSecrets()).not.toEqual({});

  await page.getByRole("button", { name: "Clear devices" }).click();
  await expect.poll(app.readSecrets).toEqual({});
  await expect.poll(() => listStorageKeys(app)).not.toContain("/devices/");
});

test("Clear history deletes the sessions", async ({ app, page }) => {
  await app.open({ tvs: [TV] });
  await app.connectTv(TV);
  await page.getByRole("tab", { name: "Remote" }).click();
  await page.getByRole("button", { name: "Home" }).click();
  await page.getByRole("tab", { name: "Settings" }).click();
  await page.getByRole("button", { name: "Clear history" }).click();
  await expect.poll(() => listStorageKeys(app)).toContain("/sessions/");

  await page.getByRole("dialog").getByRole("button", { name: "Clear history" }).click();
  await expect.poll(() => listStorageKeys(app)).not.toContain("/sessions/");
});

test("a failed save is shown", async ({ app, page }) => {
  await openSettings(app);
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error("Storage is full");
    };
  });
  await page.getByRole("switch", { name: "Haptics" }).click();
  await expect(page.getByRole("status")).toContainText("Couldn’t save your changes");
});

test("About gives the version and the independence notice", async ({ app, page }) => {
  await openSettings(app);
  await page.getByRole("button", { name: /^About Version \d+\.\d+\.\d+/ }).click();
  await expect(page.getByText("not affiliated with any TV brand")).toBeVisible();
  await app.expectAccessible();
});
