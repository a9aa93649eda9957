import type { Page } from "@playwright/test";

import { expect, test } from "./support/fixture";

const RENDERER = "Study media centre";

const getTab = (page: Page, name: string) => page.getByRole("tab", { name });
const getButton = (page: Page, name: string) => page.getByRole("button", { name, exact: true });
const getHeading = (page: Page, name: string) => page.getByRole("heading", { name });
const getTvRow = (page: Page, name: string) =>
  page.getByTestId("tv-row").filter({ has: page.getByText(name, { exact: true }) });

test("acceptance 1: the TV appears on Devices within 10 seconds of onboarding", async ({
  app,
  page,
}) => {
  await app.open({ settings: { onboardingDone: false }, tvs: ["Living room TV"] });
  for (const label of ["Next", "Next", "Start"]) await getButton(page, label).click();
  await expect(getTvRow(page, "Living room TV")).toBeVisible({ timeout: 10_000 });
});

test("acceptance 2: without Wi-Fi, Devices shows a banner and the checklist", async ({
  app,
  page,
}) => {
  await app.open({ isWifiOn: false, tvs: [RENDERER] });
  await expect(page.getByRole("alert")).toContainText("Wi-Fi is off");
  await expect(getHeading(page, "No devices found")).toBeVisible();
  for (const item of ["Same Wi-Fi", "No guest network or VPN", "TV is on", "Network permission"]) {
    await expect(page.getByText(item)).toBeVisible();
  }
  await app.expectAccessible();
  await getButton(page, "Wi-Fi settings").click();
  await expect.poll(() => app.getCalls("systemSettings.openWifiSettings")).toHaveLength(1);
});

test("lists each TV once with the capabilities of all its services", async ({ app, page }) => {
  await app.open();
  await expect(page.getByText("Maple Street")).toBeVisible();
  for (const name of ["Living room TV", "Bedroom", "Den Google TV"]) {
    await expect(getTvRow(page, name)).toContainText(
      /Seen just now.*Video.*Photos.*Mirror.*Remote/,
    );
  }
  await expect(page.getByTestId("tv-row")).toHaveCount(5);
  await app.expectAccessible();
});

test("searches again from the empty state", async ({ app, page }) => {
  await page.clock.install();
  await app.open({ tvs: [] });
  await expect(page.getByText("Looking for TVs…")).toBeVisible();
  await page.clock.fastForward(10_000);
  await expect(getHeading(page, "No devices found")).toBeVisible();
  const scanCount = app.getCalls("gateway.discover").length;
  await getButton(page, "Rescan").click();
  await expect(page.getByText("Looking for TVs…")).toBeVisible();
  await expect.poll(() => app.getCalls("gateway.discover")).toHaveLength(scanCount + 1);
});

test("opens Cast after the first connect and pins the TV", async ({ app, page }) => {
  await app.open({ tvs: [RENDERER] });
  await getTvRow(page, RENDERER).click();
  await expect(getTab(page, "Cast")).toHaveAttribute("aria-selected", "true");
  await getTab(page, "Devices").click();
  await expect(getHeading(page, "Your TVs")).toBeVisible();
  await expect(getTvRow(page, RENDERER)).toContainText("Connected · seen just now");
});

test("returns to the previous tab after connecting", async ({ app, page }) => {
  await app.open({ tvs: [RENDERER] });
  for (const name of ["Settings", "Remote", "Devices"]) await getTab(page, name).click();
  await getTvRow(page, RENDERER).click();
  await expect(getTab(page, "Remote")).toHaveAttribute("aria-selected", "true");
});

test("names the cause of a failed connect and retries on a tap", async ({ app, page }) => {
  await app.open({ tvs: [RENDERER] });
  await expect(getTvRow(page, RENDERER)).toBeVisible();
  await app.simulation.setTvPower(RENDERER, false);
  await getTvRow(page, RENDERER).click();
  await expect(page.getByRole("status")).toContainText(`Couldn’t reach ${RENDERER}`);
  await expect(getTvRow(page, RENDERER)).toContainText("Couldn’t connect");
  await app.simulation.setTvPower(RENDERER, true);
  await getTvRow(page, RENDERER).click();
  await expect(page.getByTestId("mini-bar")).toContainText(RENDERER);
});

test("reconnects to the last TV at launch", async ({ app, page }) => {
  await app.open({ tvs: [RENDERER, "Kitchen display"] });
  await app.connectTv("Kitchen display");
  await page.reload();
  await expect(page.getByTestId("mini-bar")).toContainText("Kitchen display");
});

test("shows the TV offline without Wi-Fi and reconnects when it returns", async ({ app, page }) => {
  await app.open({ tvs: [RENDERER] });
  await app.connectTv(RENDERER);
  await getTab(page, "Devices").click();
  await app.simulation.setSwitches({ isWifiOn: false });
  await expect(getTvRow(page, RENDERER)).toContainText("Offline");
  await app.expectAccessible();
  await app.simulation.setSwitches({ isWifiOn: true });
  await expect(getTvRow(page, RENDERER)).toContainText("Connected");
});

test("links to settings when local network access is denied", async ({ app, page }) => {
  await app.open({ localNetworkAccess: "denied", tvs: [RENDERER] });
  await expect(page.getByRole("alert")).toContainText("Allow local network access");
  await getButton(page, "Open settings").click();
  await expect.poll(() => app.getCalls("systemSettings.openAppSettings")).toHaveLength(1);
  await app.simulation.setSwitches({ isForeground: false, localNetworkAccess: "granted" });
  await app.simulation.setSwitches({ isForeground: true });
  await expect(getTvRow(page, RENDERER)).toBeVisible();
});

test("renames a TV from a long press and keeps the name after a restart", async ({ app, page }) => {
  await app.open({ tvs: [RENDERER] });
  await app.connectTv(RENDERER);
  await getTab(page, "Devices").click();
  await getTvRow(page, RENDERER).hover();
  await page.mouse.down();
  await expect(page.getByRole("dialog")).toBeVisible();
  await page.mouse.up();
  await getButton(page, "Rename").click();
  await page.getByRole("textbox", { name: "Name" }).fill("Cinema & <Co>");
  await app.expectAccessible();
  await getButton(page, "Save").click();
  await expect(page.getByTestId("mini-bar")).toContainText("Cinema & <Co>");
  await page.reload();
  await expect(getTvRow(page, "Cinema & <Co>")).toBeVisible();
});

test("asks before it discards a typed name", async ({ app, page }) => {
  await app.open({ tvs: [RENDERER] });
  await getButton(page, `Options for ${RENDERER}`).click();
  await getButton(page, "Rename").click();
  await page.getByRole("textbox", { name: "Name" }).fill("Cinema");
  await getButton(page, "Close").click();
  await expect(getHeading(page, "Discard the new name?")).toBeVisible();
  await getButton(page, "Cancel").click();
  await expect(page.getByRole("textbox", { name: "Name" })).toHaveValue("Cinema");
});

test("acceptance 12: Forget unpins the TV and deletes its pairing token", async ({ app, page }) => {
  await app.open({ tvs: ["Living room TV"] });
  await app.connectTv("Living room TV");
  await expect.poll(async () => Object.keys(await app.readSecrets())).toHaveLength(1);
  await getTab(page, "Devices").click();
  await expect(getHeading(page, "Your TVs")).toBeVisible();

  await getButton(page, "Options for Living room TV").click();
  await getButton(page, "Forget").click();
  await expect(getHeading(page, "Forget Living room TV?")).toBeVisible();
  await getButton(page, "Forget").click();

  await expect(getHeading(page, "Nearby")).toBeVisible();
  await expect(getHeading(page, "Your TVs")).toBeHidden();
  expect(await app.readSecrets()).toEqual({});
});

test("renders only part of a list of 200 TVs and connects to the last", async ({ app, page }) => {
  const tvs = Array.from({ length: 200 }, (_, index) => ({
    name: `TV ${index + 1}`,
    services: { cast: {} },
  }));
  await app.open({ tvs });
  await getTvRow(page, "TV 1").hover();
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    expect(await getTvRow(page, "TV 200").count()).toBe(1);
  }).toPass({ intervals: [100] });
  expect(await page.getByTestId("tv-row").count()).toBeLessThan(60);
  await getTvRow(page, "TV 200").click();
  await expect(page.getByTestId("mini-bar")).toContainText("TV 200");
});
