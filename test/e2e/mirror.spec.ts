import type { FrameLocator, Page } from "@playwright/test";

import { expect, test, type App } from "./support/fixture";

const DLNA_TV = "Study media centre";
const CAST_TV = "Kitchen display";

type Phone = Page | FrameLocator;

const getButton = (phone: Phone, name: string) => phone.getByRole("button", { name, exact: true });

async function openMirrorScreen(phone: Phone, tvName = DLNA_TV) {
  await phone.getByText(tvName).click();
  await phone.getByRole("button", { name: /^Mirror screen,/ }).click();
}

async function startMirroring(phone: Phone, tvName = DLNA_TV) {
  await getButton(phone, "Start").click();
  await getButton(phone, "Share screen").click();
  await expect(phone.getByText(`Mirroring to ${tvName}`)).toBeVisible({ timeout: 30_000 });
}

async function openLiveSession(app: App) {
  await app.open({ tvs: [DLNA_TV], view: "phone" });
  await openMirrorScreen(app.page);
  await startMirroring(app.page);
}

const getTvState = async (app: App) => (await app.getTv(DLNA_TV)).playback.state;

test("acceptance 7: refusing consent shows a message and creates no session", async ({
  app,
  page,
}) => {
  await app.open({ tvs: [DLNA_TV] });
  await openMirrorScreen(page);
  await getButton(page, "Start").click();
  await getButton(page, "Don’t allow").click();

  await expect(page.getByRole("alert")).toContainText("Mirroring didn’t start");
  await expect(getButton(page, "Start")).toBeVisible();
  expect(await getTvState(app)).toBe("idle");
  expect(Object.keys(await app.readStorage()).join()).not.toContain("sessions/");
  await app.expectAccessible();
});

test("says what mirroring shows before it starts", async ({ app, page }) => {
  await app.open({ tvs: [DLNA_TV] });
  await openMirrorScreen(page);
  for (const text of [
    "Everything is shown",
    "Protected video stays black",
    "Sound stays on the phone",
    "Expect a short delay",
  ]) {
    await expect(page.getByText(text)).toBeInViewport();
  }
});

test("preselects the quality from Settings", async ({ app, page }) => {
  await app.open({ tvs: [DLNA_TV], settings: { mirrorQuality: "1080p" } });
  await openMirrorScreen(page);
  await expect(page.getByRole("radio", { name: "1080p" })).toBeChecked();
});

test("counts the elapsed time until Stop", async ({ app, page }) => {
  await openLiveSession(app);
  const firstReading = await page.getByRole("timer").innerText();
  await expect(page.getByRole("timer")).not.toHaveText(firstReading);
  await app.expectAccessible();

  await getButton(page, "Stop").click();
  await expect(getButton(page, "Start")).toBeVisible();
  await expect.poll(() => getTvState(app)).toBe("idle");
});

test("stops when the phone locks, and says why", async ({ app, page }) => {
  await openLiveSession(app);
  await getButton(page, "Sharing screen").click();
  await getButton(page, "Lock the phone").click();
  await expect(page.getByRole("alert")).toContainText("Your phone locked");
  await expect.poll(() => getTvState(app)).toBe("idle");
});

test("asks for consent again on Retry after a TV error", async ({ app, page }) => {
  await openLiveSession(app);
  await app.simulation.setTvError(DLNA_TV, true);
  await expect(page.getByRole("alert")).toContainText("The TV couldn’t show your screen");
  await app.expectAccessible();

  await app.simulation.setTvError(DLNA_TV, false);
  await getButton(page, "Retry").click();
  await getButton(page, "Share screen").click();
  await expect(page.getByText(`Mirroring to ${DLNA_TV}`)).toBeVisible();
});

test.describe("the picture on the simulated TV", () => {
  test.use({ viewport: { width: 1440, height: 900 }, hasTouch: false });

  async function mirrorToTv(app: App, tvName: string) {
    await app.open({ tvs: [tvName], view: "auto" });
    const phone = app.page.getByTitle("Phone").contentFrame();
    await openMirrorScreen(phone, tvName);
    await startMirroring(phone, tvName);
  }

  /** Width over height of the decoded picture without its black bars. */
  function measureAspectRatio(page: Page) {
    return page.getByRole("img", { name: "Live stream" }).evaluate((canvas: HTMLCanvasElement) => {
      function measureLitSpan(...line: [x: number, y: number, width: number, height: number]) {
        const pixels = canvas.getContext("2d")?.getImageData(...line).data ?? [];
        const isLit = [...pixels].filter((_, index) => index % 4 === 0).map((red) => red > 48);
        return isLit.lastIndexOf(true) - isLit.indexOf(true);
      }
      const { width, height } = canvas;
      return measureLitSpan(0, height / 2, width, 1) / measureLitSpan(width / 2, 0, 1, height);
    });
  }

  function rotatePhone(page: Page) {
    return page.getByTitle("Phone").evaluate((frame: HTMLIFrameElement) => {
      [frame.width, frame.height] = [frame.height, frame.width];
    });
  }

  test("is the phone's screen, through HLS on a Cast receiver", async ({ app, page }) => {
    await mirrorToTv(app, CAST_TV);
    await expect.poll(() => measureAspectRatio(page)).toBeCloseTo(390 / 844, 1);
  });

  test("stays in proportion, on one stream, when the phone rotates twice", async ({
    app,
    page,
  }) => {
    await mirrorToTv(app, DLNA_TV);
    const { media } = (await app.getTv(DLNA_TV)).playback;
    await rotatePhone(page);
    await expect.poll(() => measureAspectRatio(page)).toBeCloseTo(844 / 390, 1);
    await rotatePhone(page);
    await expect.poll(() => measureAspectRatio(page)).toBeCloseTo(390 / 844, 1);
    expect((await app.getTv(DLNA_TV)).playback).toMatchObject({ state: "playing", media });
  });
});
