import { expect, test, type App } from "./support/fixture";
import { getSheet, stopFilmHalfway } from "./support/library";
import { castFilm, FILM_TITLE, getButton, getTvPlayback, TV_NAME } from "./support/playback";

const RESUME_TILE_NAME = `${FILM_TITLE}, 2 min left`;

async function openHubWithHistory(app: App) {
  await castFilm(app);
  await stopFilmHalfway(app);
  await getButton(app, "Go back").click();
  await expect(getButton(app, RESUME_TILE_NAME)).toBeVisible();
}

test("with no connection, each tile opens Devices", async ({ app, page }) => {
  await app.open({ tvs: [] });
  for (const tileName of [/^Video,/, /^Photos,/, /^Mirror screen,/]) {
    await page.getByRole("tab", { name: "Cast" }).click();
    await getButton(app, tileName).click();
    await expect(page.getByRole("tab", { name: "Devices", selected: true })).toBeVisible();
  }
});

test("tiles that the device cannot handle are disabled with a reason", async ({ app }) => {
  await app.open({
    tvs: [{ name: "Speaker", services: { dlna: { sinkMimeTypes: ["audio/mpeg"] } } }],
  });
  await app.connectTv("Speaker");
  await expect(getButton(app, "Video, Speaker can’t play videos")).toBeDisabled();
  await expect(getButton(app, "Photos, Speaker can’t show photos")).toBeDisabled();
  await expect(getButton(app, "Mirror screen, Speaker can’t show your screen")).toBeDisabled();
  await app.expectAccessible();
});

test("on iOS, Mirror points to the system's Screen Mirroring", async ({ app }) => {
  await app.open({ tvs: [], os: "ios", settings: { lastTab: "Cast" } });
  await getButton(app, "Mirror screen, Use Screen Mirroring in Control Centre").click();
  await expect(getSheet(app)).toContainText("Tap Screen Mirroring");
});

test.describe("Continue watching", () => {
  test("resumes a video after a restart", async ({ app, page }) => {
    await openHubWithHistory(app);
    await page.reload();
    await expect(page.getByText(`Play a video on ${TV_NAME}`)).toBeVisible();
    await app.expectAccessible();

    await getButton(app, RESUME_TILE_NAME).click();

    await expect.poll(async () => (await getTvPlayback(app)).positionMs).toBeGreaterThan(90_000);
  });

  test("explains itself once its last video is removed", async ({ app, page }) => {
    await openHubWithHistory(app);
    await getButton(app, `Remove ${FILM_TITLE} from Continue watching`).click();
    await expect(page.getByText("Nothing half-watched yet")).toBeVisible();
  });

  test("disables a video whose file was deleted", async ({ app }) => {
    await openHubWithHistory(app);
    await app.simulation.removeAsset(`${FILM_TITLE}.mp4`);
    await app.simulation.emitLibraryChange();
    await expect(getButton(app, `${FILM_TITLE}, File deleted`)).toBeDisabled();
  });

  test("neither prompts nor reads the library without permission", async ({ app, page }) => {
    await openHubWithHistory(app);
    await app.simulation.setSwitches({ mediaPermission: "undetermined" });
    await expect(page.getByText("Your places are saved")).toBeVisible();
    const countCalls = () =>
      ["requestPermission", "listAssets", "locateFile", "createVideoThumbnail"].map(
        (methodName) => app.getCalls(`mediaLibrary.${methodName}`).length,
      );
    const expectedCounts = countCalls();

    await page.reload();

    await expect(page.getByText("Your places are saved")).toBeVisible();
    await expect(page.getByText(`Play a video on ${TV_NAME}`)).toBeVisible();
    expect(countCalls()).toEqual(expectedCounts);
  });
});
