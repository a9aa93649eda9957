import { expect, test } from "./support/fixture";

test("onboarding covers Wi-Fi, the permission and independence", async ({ app, page }) => {
  await app.open({ tvs: [], settings: { onboardingDone: false } });
  await expect(page.getByText("on the same Wi‑Fi")).toBeInViewport();
  await app.expectAccessible();
  await page.getByRole("button", { name: "Next" }).click();
  await expect(page.getByText("local network access")).toBeInViewport();
  await page.getByRole("button", { name: "Next" }).click();
  await expect(page.getByText("not affiliated with any TV brand")).toBeInViewport();
  expect(app.getCalls("gateway.discover")).toEqual([]);
});

test("scrolling to the last onboarding panel offers Start", async ({ app, page }) => {
  await app.open({ tvs: [], settings: { onboardingDone: false } });
  await page.getByText("not affiliated with any TV brand").scrollIntoViewIfNeeded();
  await expect(page.getByRole("button", { name: "Start" })).toBeVisible();
});

test("onboarding is shown only on the first launch", async ({ app, page }) => {
  await app.open({ tvs: [], settings: { onboardingDone: false } });
  for (const name of ["Next", "Next", "Start"]) await page.getByRole("button", { name }).click();
  await page.reload();
  await expect(page.getByRole("heading", { name: "Devices", exact: true })).toBeVisible();
});

test("a failed start shows the error screen, which can try again", async ({ app, page }) => {
  await page.addInitScript(() => {
    // React logs the error that this test causes.
    console.error = () => undefined;
    let readCount = 0;
    const storage = {
      getAllKeys: async () => (readCount++ === 0 ? Promise.reject(new Error("Locked")) : []),
      multiGet: async () => [],
    };
    globalThis.sofabeamServiceOverrides = { storage };
  });
  await app.open({ tvs: [] });
  await expect(page.getByRole("heading", { name: "Something went wrong" })).toBeVisible();
  await app.expectAccessible();
  await page.getByRole("button", { name: "Try again" }).click();
  await expect(page.getByRole("button", { name: "Next" })).toBeVisible();
});
