import { expect, test } from "./support/fixture";
import { getSheet, getTile, getTiles, openDetails, stopFilmHalfway } from "./support/library";
import {
  castFilm,
  expectVideoPlaying,
  FILM_TITLE,
  getButton,
  getTvPlayback,
  openVideoPicker,
  tapVideo,
  TV_NAME,
} from "./support/playback";

test.describe("a tap", () => {
  test("switches video during a cast", async ({ app }) => {
    await castFilm(app);
    await getButton(app, "Minimise").click();
    await tapVideo(app, "Lake morning");
    await expectVideoPlaying(app, "Lake morning");
  });

  test("on the playing video returns to it without loading it again", async ({ app }) => {
    await castFilm(app);
    await getButton(app, "Minimise").click();
    await getTile(app, FILM_TITLE).click();
    await expectVideoPlaying(app, FILM_TITLE);
    expect(app.getCalls("gateway.setMedia")).toHaveLength(1);
  });

  test("on an unsupported video names the format and the TV, and can try it", async ({ app }) => {
    await openVideoPicker(app);
    await expect(getTile(app, "Desert road trip")).toContainText("May not play");
    await tapVideo(app, "Desert road trip");
    await expect(getSheet(app)).toContainText(`${TV_NAME} may not play MKV videos`);

    await getButton(app, "Try anyway").click();

    await expect
      .poll(() => app.getCalls("gateway.setMedia")[0]?.[1])
      .toMatchObject({ title: "Desert road trip" });
  });

  test("with no TV connected offers Devices", async ({ app, page }) => {
    await openVideoPicker(app);
    await getButton(app, "Disconnect").click();
    await expect(getButton(app, "Disconnect")).toBeHidden();
    await tapVideo(app, FILM_TITLE);
    await getButton(app, "Devices").click();
    await expect(page.getByRole("heading", { name: "Devices", exact: true })).toBeVisible();
  });
});

test.describe("select mode", () => {
  test("numbers the videos in the order picked and adds up their time", async ({ app, page }) => {
    await openVideoPicker(app);
    await getButton(app, "Select").click();
    await getTile(app, "First snow").click();
    await getTile(app, FILM_TITLE).click();

    await expect(page.getByRole("heading", { name: "2 selected" })).toBeVisible();
    await expect(getTile(app, "First snow").getByText("1", { exact: true })).toBeVisible();
    await expect(getTile(app, FILM_TITLE).getByText("2", { exact: true })).toBeVisible();
    await expect(getButton(app, "Cast 2 videos · 4 min")).toBeEnabled();
    await app.expectAccessible();
  });

  test("starts with a long press", async ({ app, page }) => {
    await openVideoPicker(app);
    await getTile(app, "Lake morning").hover();
    await page.mouse.down();
    await expect(page.getByRole("heading", { name: "1 selected" })).toBeVisible();
    await page.mouse.up();
    await expect(getTile(app, "Lake morning")).toBeChecked();
  });

  test("keeps the selection across searches and casts it in order", async ({ app, page }) => {
    await openVideoPicker(app);
    await getButton(app, "Select").click();
    for (const title of ["Lake morning", "Moonrise"]) {
      await page.getByRole("searchbox").fill(title);
      await expect(getTiles(app)).toHaveText([new RegExp(title)]);
      await getTile(app, title).click();
    }
    await getButton(app, /^Cast 2 videos/).click();

    await expectVideoPlaying(app, "Lake morning");
    await expect(getButton(app, /Up next/)).toContainText("Moonrise");
  });

  test("Cancel discards the selection", async ({ app, page }) => {
    await openVideoPicker(app);
    await getButton(app, "Select").click();
    await getTile(app, FILM_TITLE).click();
    await getButton(app, "Cancel").click();
    await getButton(app, "Select").click();
    await expect(page.getByRole("heading", { name: "Select videos" })).toBeVisible();
    await expect(getButton(app, "Pick videos to cast")).toBeDisabled();
  });

  test("says so past 200 videos", async ({ app, page }) => {
    await openVideoPicker(app, { library: 201 });
    await getButton(app, "Select").click();
    // Mounts every tile, so that the first 200 can be clicked in one round trip.
    await page.setViewportSize({ width: 1_400, height: 4_400 });
    await expect(getTiles(app)).toHaveCount(201);
    await getTiles(app).evaluateAll((tiles: HTMLElement[]) => {
      for (const tile of tiles.slice(1)) tile.click();
    });

    await getTiles(app).first().click();

    await expect(page.getByText("A queue holds up to 200 videos.")).toBeVisible();
    await expect(page.getByRole("heading", { name: "200 selected" })).toBeVisible();
  });
});

test.describe("the details sheet", () => {
  test("gives the resolution, size, date and format", async ({ app }) => {
    await openVideoPicker(app);
    await openDetails(app, "Lake morning");
    await expect(getSheet(app)).toContainText(
      /Resolution\d+ × \d+Size[\d.]+ [KM]BDate.*Dec.*2026.*FormatMP4/,
    );
    await app.expectAccessible();
  });

  test("plays a part-watched video from where it stopped", async ({ app }) => {
    await castFilm(app);
    await stopFilmHalfway(app);
    await openDetails(app, FILM_TITLE);
    await getButton(app, "Play from 1:30").click();
    await expect.poll(async () => (await getTvPlayback(app)).positionMs).toBeGreaterThan(90_000);
  });

  test("plays a part-watched video from the start", async ({ app }) => {
    await castFilm(app);
    await stopFilmHalfway(app);
    await openDetails(app, FILM_TITLE);
    await getButton(app, "Play from start").click();
    await expectVideoPlaying(app, FILM_TITLE);
    expect((await getTvPlayback(app)).positionMs).toBeLessThan(60_000);
  });

  test("adds to the queue without interrupting the film", async ({ app, page }) => {
    await castFilm(app);
    await getButton(app, "Minimise").click();
    await openDetails(app, "First snow");
    await getButton(app, "Add to queue").click();
    await expect(page.getByText("Added “First snow” to the queue")).toBeVisible();

    await getTile(app, FILM_TITLE).click();

    await expect(getButton(app, /Up next/)).toContainText("First snow");
    expect(app.getCalls("gateway.setMedia")).toHaveLength(1);
    expect(app.getCalls("fileServer.start")).toHaveLength(1);
  });

  test("starts a selection when there is no queue to add to", async ({ app }) => {
    await openVideoPicker(app);
    await openDetails(app, "First snow");
    await getButton(app, "Add to queue").click();
    await expect(getTile(app, "First snow")).toBeChecked();
  });
});
