import { expect, test } from "./support/fixture";
import {
  getGrid,
  getTile,
  getTiles,
  openDetails,
  scrollGrid,
  selectOption,
  stopFilmHalfway,
} from "./support/library";
import { castFilm, FILM_TITLE, getButton, openVideoPicker } from "./support/playback";

test("a tile shows the thumbnail, duration, name, size and format", async ({ app }) => {
  await openVideoPicker(app);
  const tile = getTile(app, "Lake morning");
  await expect(tile).toHaveText(/^1:35Lake morning[\d.]+ [KM]B · MP4$/);
  await expect(tile.locator("img")).not.toHaveJSProperty("naturalWidth", 0);
  await app.expectAccessible();
});

test("month headings appear only when sorted by date", async ({ app }) => {
  await openVideoPicker(app);
  const headings = getGrid(app).getByRole("heading");
  await expect(headings).toContainText(["December 2026", "October 2026"]);
  await selectOption(app, "Sort by", "Name");
  await expect(headings).toHaveCount(0);
});

test("a tablet shows four columns", async ({ app, page }) => {
  await page.setViewportSize({ width: 820, height: 1180 });
  await openVideoPicker(app, { library: 1_000 });
  const countColumns = () =>
    getTiles(app).evaluateAll(
      (tiles) => new Set(tiles.map((tile) => tile.getBoundingClientRect().x)).size,
    );
  await expect.poll(countColumns).toBe(4);
});

test("marks the video that is playing", async ({ app }) => {
  await castFilm(app);
  await getButton(app, "Minimise").click();
  await expect(getTiles(app).filter({ hasText: "Now playing" })).toContainText(FILM_TITLE);
});

test("shows how far a video was watched", async ({ app }) => {
  await castFilm(app);
  await stopFilmHalfway(app);
  await expect(getTile(app, FILM_TITLE)).toHaveAccessibleName(/50% watched/);
});

test("follows changes in the library", async ({ app }) => {
  await openVideoPicker(app);
  await expect(getTile(app, "Lake morning")).toBeVisible();

  await app.simulation.addAsset("video", { fileName: "Just recorded.mp4" });
  await app.simulation.removeAsset("Lake morning.mp4");
  await app.simulation.emitLibraryChange();

  await expect(getTile(app, "Just recorded")).toBeVisible();
  await expect(getTile(app, "Lake morning")).toBeHidden();
});

test("keeps its scroll offset and search on return from Now Playing", async ({ app, page }) => {
  await openVideoPicker(app, { library: 1_000 });
  await selectOption(app, "Sort by", "Name");
  await page.getByRole("searchbox").fill("lake");
  await expect(page.getByText("84 videos")).toBeVisible();
  await scrollGrid(app, 3_200);

  await openDetails(app, "Lake morning 482");
  await getButton(app, "Play").click();
  await getButton(app, "Minimise").click();

  await expect(getTile(app, "Lake morning 482")).toBeInViewport();
  await expect(getGrid(app)).toHaveJSProperty("scrollTop", 3_200);
  await expect(page.getByRole("searchbox")).toHaveValue("lake");
});

test("reads sizes and thumbnails only for the tiles on screen", async ({ app, page }) => {
  await openVideoPicker(app, { library: 1_000 });
  await expect(page.getByText("1,000 videos")).toBeVisible();
  await expect(getTiles(app).nth(12)).toBeAttached();
  const visibleTileCount = await getGrid(app).evaluate((grid) => {
    const tiles = [...grid.querySelectorAll('[data-testid="video-tile"]')];
    const { bottom } = grid.getBoundingClientRect();
    return tiles.filter((tile) => tile.getBoundingClientRect().top < bottom).length;
  });

  for (const methodName of ["mediaLibrary.locateFile", "mediaLibrary.createVideoThumbnail"]) {
    await expect.poll(() => app.getCalls(methodName)).toHaveLength(visibleTileCount);
  }
});
