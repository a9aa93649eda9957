import { expect, test, type App } from "./support/fixture";
import { createTouchscreen } from "./support/touchscreen";

const TV = "Study media centre";
const TITLES = ["New Year sunrise", "Ridge at dusk", "Still water", "Frosty pines", "Red rocks"];

async function openPicker(app: App, options = {}, tvName = TV) {
  await app.open({ tvs: [tvName], ...options });
  await app.connectTv(tvName);
  await app.page.getByRole("button", { name: /^Photos,/ }).click();
}

function expectPhotoOnTv(app: App, title: string, tvName = TV) {
  return expect
    .poll(async () => (await app.getTv(tvName)).playback, { intervals: [100] })
    .toMatchObject({ state: "playing", media: { kind: "photo", title } });
}

async function castFivePhotos(app: App, tvName = TV) {
  await openPicker(app, {}, tvName);
  for (const name of TITLES) await app.page.getByRole("checkbox", { name }).click();
  await app.page.getByRole("button", { name: "Cast 5 photos" }).click();
  await expectPhotoOnTv(app, TITLES[0], tvName);
}

for (const tvName of [TV, "Kitchen display"]) {
  test(`acceptance 6: a 3 s slideshow runs on ${tvName} until Stop`, async ({ app, page }) => {
    await castFivePhotos(app, tvName);
    await page.getByRole("radio", { name: "3 s" }).click();
    await page.getByRole("switch", { name: "Slideshow" }).click();
    await expectPhotoOnTv(app, TITLES[1], tvName);
    await expectPhotoOnTv(app, TITLES[2], tvName);

    await page.getByRole("button", { name: "Stop" }).click();
    await expect.poll(() => app.getTv(tvName)).toMatchObject({ playback: { state: "idle" } });
    await expect(page.getByRole("button", { name: "Cast 5 photos" })).toBeVisible();
  });
}

test("acceptance 10: denied photo permission offers Open settings", async ({ app, page }) => {
  await openPicker(app, { mediaPermission: "denied" });
  await expect(page.getByRole("heading", { name: "No access to your photos" })).toBeVisible();
  await app.expectAccessible();
  await page.getByRole("button", { name: "Open settings" }).click();
  await expect.poll(() => app.getCalls("systemSettings.openAppSettings")).toHaveLength(1);
});

test("an empty library says so", async ({ app, page }) => {
  await openPicker(app, { library: 0 });
  await expect(page.getByRole("heading", { name: "No photos on this phone." })).toBeVisible();
});

test("limited access offers Choose more", async ({ app, page }) => {
  await openPicker(app, { mediaPermission: "limited" });
  await page.getByRole("button", { name: "Choose more" }).click();
  await expect.poll(() => app.getCalls("mediaLibrary.presentAccessPicker")).toEqual([["photo"]]);
});

test("numbers photos in the order picked, across albums", async ({ app, page }) => {
  await openPicker(app);
  await page.getByRole("checkbox", { name: "Still water" }).click();
  await page.getByRole("button", { name: /^Album:/ }).click();
  await page.getByRole("radio", { name: /^Hiking/ }).click();
  await expect(page.getByRole("checkbox")).toHaveCount(5);
  await page.getByRole("checkbox", { name: "The summit" }).click();
  await expect(page.getByRole("checkbox", { name: "The summit, Number 2" })).toBeChecked();
  await app.expectAccessible();
});

test("Select all takes the first 100, and one more is refused", async ({ app, page }) => {
  await openPicker(app, { library: 102 });
  await page.getByRole("button", { name: "Select all" }).click();
  const unselectedPhoto = page.getByRole("checkbox", { checked: false }).last();
  await expect(async () => {
    await page.getByTestId("media-grid").evaluate((grid) => grid.scrollBy(0, 2000));
    await unselectedPhoto.click({ timeout: 500 });
  }).toPass();

  await expect(page.getByRole("status")).toHaveText("You can cast up to 100 photos at a time.");
  await expect(page.getByRole("button", { name: "Cast 100 photos" })).toBeVisible();
});

test("a swipe changes the photo on the TV", async ({ app, page }) => {
  await castFivePhotos(app);
  await app.expectAccessible();
  await (await createTouchscreen(page.getByTestId("photo-pager"))).swipeBy(-180);
  await expect(page.getByRole("heading", { name: "2 of 5" })).toBeVisible();
  await expectPhotoOnTv(app, TITLES[1]);
});

test("the filmstrip and Previous change the photo on the TV", async ({ app, page }) => {
  await castFivePhotos(app);
  await page.getByRole("button", { name: /^Photo 4:/ }).click();
  await page.getByRole("button", { name: "Previous" }).click();
  await expectPhotoOnTv(app, TITLES[2]);
});

test("a broken photo is skipped with a note", async ({ app, page }) => {
  await app.simulation.updateAsset(`${TITLES[1]}.jpg`, { condition: "corrupt" });
  await castFivePhotos(app);
  await page.getByRole("button", { name: "Next" }).click();
  await expect(page.getByRole("status")).toContainText(`Skipped “${TITLES[1]}”`);
  await expectPhotoOnTv(app, TITLES[2]);
});

test("the mini bar leads back to the viewer", async ({ app, page }) => {
  await castFivePhotos(app);
  await page.getByRole("button", { name: "Go back" }).click();
  await page.getByRole("button", { name: "Clear" }).click();
  await page.getByRole("button", { name: /Photo 1 of 5/ }).click();
  await expect(page.getByRole("heading", { name: "1 of 5" })).toBeVisible();
});
