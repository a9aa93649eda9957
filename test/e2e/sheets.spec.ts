import type { Locator } from "@playwright/test";

import { expect, test } from "./support/fixture";
import { selectOption } from "./support/library";
import { getButton, openVideoPicker, TV_NAME } from "./support/playback";

const CODE_TV = "Den Google TV";

/** Clicks in one task, so that the sheet opens before the TV can answer. */
function connectAndOpenOptions(tvRow: Locator) {
  return tvRow.evaluate((row: HTMLElement) => {
    row.click();
    row.parentElement?.querySelector<HTMLElement>("[aria-label^='Options for']")?.click();
  });
}

test("the pairing sheet replaces a sheet that is already open", async ({ app, page }) => {
  await app.open({ tvs: [CODE_TV] });
  await connectAndOpenOptions(page.getByTestId("tv-row").filter({ hasText: "Remote" }));
  await expect(page.getByRole("dialog", { name: "Enter the code" })).toBeVisible();
  await expect(getButton(app, "Rename")).toBeHidden();
});

test("a sheet closes when the app leaves its screen", async ({ app, page }) => {
  await app.open({ tvs: [TV_NAME] });
  await connectAndOpenOptions(page.getByTestId("tv-row"));
  await expect(page.getByRole("heading", { name: "Cast", exact: true })).toBeVisible();
  await expect(page.getByRole("dialog")).toBeHidden();
});

for (const reducedMotion of ["no-preference", "reduce"] as const) {
  test(`a choice closes its sheet with reduced motion set to ${reducedMotion}`, async ({
    app,
    page,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await openVideoPicker(app);
    await selectOption(app, "Sort by", "Name");
    await expect(page.getByRole("dialog")).toBeHidden();
  });
}

test("Escape, which stands for the system's Back, closes a sheet", async ({ app, page }) => {
  await app.open({ tvs: [TV_NAME] });
  await getButton(app, `Options for ${TV_NAME}`).click();
  // Waits for the entry animation. The modal adds its key listener only after it appears.
  await getButton(app, "Rename").click({ trial: true });
  await page.keyboard.press("Escape");
  await expect(page.getByRole("dialog")).toBeHidden();
});

test("a closing sheet ignores a second choice", async ({ app, page }) => {
  await openVideoPicker(app);
  await getButton(app, "Sort by: Newest").click();
  const options = page.getByRole("radio", { name: /Name|Longest/ });
  await expect(options).toHaveCount(2);

  await options.evaluateAll((rows: HTMLElement[]) => rows.forEach((row) => row.click()));

  await expect(getButton(app, "Sort by: Name")).toBeVisible();
});

test.describe("the rename sheet", () => {
  test.beforeEach(async ({ app }) => {
    await app.open({ tvs: [TV_NAME] });
    await getButton(app, `Options for ${TV_NAME}`).click();
    await getButton(app, "Rename").click();
  });

  test("focuses its text field", async ({ page }) => {
    await expect(page.getByRole("textbox", { name: "Name" })).toBeFocused();
  });

  test("stays in view when a drag down asks to discard the name", async ({ app, page }) => {
    await page.getByRole("textbox", { name: "Name" }).fill("Cinema");
    const heading = page.getByRole("heading", { name: "Rename TV" });
    await heading.dragTo(getButton(app, "Save"), { force: true, steps: 10 });
    await expect(page.getByRole("heading", { name: "Discard the new name?" })).toBeVisible();
    await expect(getButton(app, "Cancel")).toBeInViewport({ ratio: 1 });
  });

  test("closes on a second dismissal after asking to discard the name", async ({ app, page }) => {
    await page.getByRole("textbox", { name: "Name" }).fill("Cinema");
    await getButton(app, "Close").click();
    await expect(page.getByRole("heading", { name: "Discard the new name?" })).toBeVisible();
    await getButton(app, "Close").click();
    await expect(page.getByRole("dialog")).toBeHidden();
  });
});
