import { expect, test } from "./support/fixture";
import {
  getGrid,
  getSheet,
  getSupportedSwitch,
  getTile,
  getTiles,
  scrollGrid,
  selectOption,
} from "./support/library";
import { expectVideoPlaying, getButton, openVideoPicker, TV_NAME } from "./support/playback";

test("search ignores case and accents, and covers the whole library", async ({ app, page }) => {
  await app.simulation.setSwitches({ library: 10_000 });
  await app.simulation.updateAsset("First snow 9999.mp4", { fileName: "Été à Paris.mp4" });
  await openVideoPicker(app);

  await page.getByRole("searchbox").fill("PARIS ete");

  await expect(getTiles(app)).toHaveText([/Été à Paris/]);
  await expect(page.getByText("1 video", { exact: true })).toBeVisible();
});

test("each sort order covers the whole library", async ({ app }) => {
  await app.simulation.setSwitches({ library: 600 });
  await app.simulation.updateAsset("Lake morning 482.mp4", { fileName: "Aardvark.mp4" });
  await app.simulation.updateAsset("First snow 483.mp4", { durationMs: 7_200_000 });
  await openVideoPicker(app);

  for (const [sortLabel, firstTitle] of [
    ["Oldest", "Moonrise 600"],
    ["Name", "Aardvark"],
    ["Longest", "First snow 483"],
    ["Newest", "Sunset at the ridge 1"],
  ] as const) {
    await selectOption(app, "Sort by", sortLabel);
    await expect(getTiles(app).first()).toHaveAccessibleName(new RegExp(`^${firstTitle},`));
  }
});

test("a new search starts at the top", async ({ app, page }) => {
  await openVideoPicker(app, { library: 1_000 });
  await scrollGrid(app, 2_000);
  await page.getByRole("searchbox").fill("lake");
  await expect(getTile(app, "Lake morning 2")).toBeInViewport();
  await expect(getTile(app, "Lake morning 2").locator("img")).toBeVisible();
});

test("the search field keeps the focus when the grid returns to the top", async ({ app, page }) => {
  await openVideoPicker(app, { library: 1_000 });
  await scrollGrid(app, 2_000);
  await page.getByRole("searchbox").pressSequentially("lake", { delay: 100 });
  await expect(page.getByRole("searchbox")).toHaveValue("lake");
});

test("a tap right after a search casts the video that the tile shows", async ({ app, page }) => {
  await openVideoPicker(app);
  // Clicks as soon as the title changes, before the deferred render of the tile's label.
  await getTiles(app)
    .first()
    .evaluate((tile: HTMLElement) => {
      new MutationObserver((_mutations, observer) => {
        if (!tile.textContent?.includes("Night hike")) return;
        observer.disconnect();
        tile.click();
      }).observe(tile, { characterData: true, childList: true, subtree: true });
    });

  await page.getByRole("searchbox").fill("night hike");

  await expectVideoPlaying(app, "Night hike");
});

test("a search shortens the grid to its matches", async ({ app, page }) => {
  await openVideoPicker(app, { library: 240 });
  await page.getByRole("searchbox").fill("lake");
  await expect(page.getByText("20 videos", { exact: true })).toBeVisible();

  await expect(async () => {
    await getGrid(app).evaluate((grid) => (grid.scrollTop = grid.scrollHeight));
    await expect(getTile(app, "Lake morning 230")).toBeInViewport({ ratio: 1, timeout: 500 });
  }).toPass();
});

test("clearing a search with one match fills the screen again", async ({ app, page }) => {
  await openVideoPicker(app);
  await page.getByRole("searchbox").fill("lake");
  await expect(getTiles(app)).toHaveCount(1);

  await getButton(app, "Clear search").click();

  await expect(getTiles(app).nth(5).locator("img")).toBeInViewport();
});

test("a cancelled press on a sort option keeps the order", async ({ app, page }) => {
  await openVideoPicker(app);
  await getButton(app, "Sort by: Newest").click();
  const heading = page.getByRole("heading", { name: "Sort by" });
  await page.getByRole("radio", { name: "Name" }).dragTo(heading);
  await getButton(app, "Close").click();
  await expect(getSheet(app)).toBeHidden();

  await expect(getTiles(app).first()).toContainText("Sunset at the ridge");
});

test("the album sheet gives each album a cover and a count", async ({ app, page }) => {
  await openVideoPicker(app);
  await getButton(app, "Album: All albums").click();

  const albums = page.getByRole("radio");
  await expect(albums).toContainText([
    "All albums12 videos",
    "Camera5 videos",
    "Road trip1 video",
    "Hiking3 videos",
    "Summer holiday3 videos",
  ]);
  await expect(albums.locator("img")).toHaveCount(5);
  await app.expectAccessible();
});

test("choosing an album shows only its videos", async ({ app }) => {
  await openVideoPicker(app);
  await selectOption(app, "Album", "Hiking");
  await expect(getTiles(app)).toHaveText([/Night hike/, /Autumn woods/, /View from the hut/]);
});

test("Supported only says how many videos it hides", async ({ app }) => {
  await openVideoPicker(app, { library: 1_200 });
  await expect(getTile(app, "Desert road trip 4")).toBeVisible();
  await getSupportedSwitch(app).click();
  await expect(getGrid(app)).toContainText("1,100 videos · 100 unsupported hidden");
  await expect(getTile(app, "Desert road trip 4")).toBeHidden();
});

test("the sort order and filters are remembered after a restart", async ({ app, page }) => {
  await openVideoPicker(app);
  await selectOption(app, "Album", "Camera");
  await selectOption(app, "Sort by", "Name");
  await getSupportedSwitch(app).click();
  await expect(getSupportedSwitch(app)).toBeChecked();

  await page.reload();
  await getButton(app, `Video, Play a video on ${TV_NAME}`).click();

  await expect(getButton(app, "Album: Camera")).toBeVisible();
  await expect(getSupportedSwitch(app)).toBeChecked();
  await expect(getTiles(app).first()).toContainText("First snow");
});

test("no match offers to clear the search and filters", async ({ app, page }) => {
  await openVideoPicker(app);
  await getSupportedSwitch(app).click();
  await page.getByRole("searchbox").fill("desert");
  await expect(page.getByRole("heading", { name: "No videos match" })).toBeVisible();
  await expect(page.getByText("Supported only is hiding 1 video.")).toBeVisible();
  await app.expectAccessible();

  await getButton(app, "Clear search and filters").click();

  await expect(page.getByText("12 videos", { exact: true })).toBeVisible();
  await expect(page.getByRole("searchbox")).toBeEmpty();
});
