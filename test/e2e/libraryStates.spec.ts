import { PHONE_SOCKET_PATH } from "../../dev/rpc/endpoints";
import { createDeferred } from "../../src/shared/async";
import { expect, test } from "./support/fixture";
import { getSheet, getTile, getTiles, openDetails } from "./support/library";
import {
  castFilm,
  expectVideoPlaying,
  FILM_TITLE,
  getButton,
  openVideoPicker,
  tapVideo,
} from "./support/playback";

const FILM_FILE_NAME = `${FILM_TITLE}.mp4`;

test.describe("permission", () => {
  test("is explained before the system asks for it", async ({ app, page }) => {
    await openVideoPicker(app, { mediaPermission: "undetermined" });
    await expect(page.getByRole("heading", { name: "Choose from your videos" })).toBeVisible();
    expect(app.getCalls("mediaLibrary.requestPermission")).toEqual([]);

    await getButton(app, "Allow access").click();
    await getButton(app, "Allow all").click();

    await expect(getTile(app, FILM_TITLE)).toBeVisible();
  });

  test("when denied links to the settings and is checked again on return", async ({
    app,
    page,
  }) => {
    await openVideoPicker(app, { mediaPermission: "denied" });
    await expect(page.getByRole("heading", { name: "No access to your videos" })).toBeVisible();
    await app.expectAccessible();
    await getButton(app, "Open settings").click();
    await expect.poll(() => app.getCalls("systemSettings.openAppSettings")).toHaveLength(1);

    await app.simulation.setSwitches({ mediaPermission: "granted" });

    await expect(getTile(app, FILM_TITLE)).toBeVisible();
  });

  test("when limited offers to choose more", async ({ app }) => {
    await openVideoPicker(app, { mediaPermission: "limited" });
    await expect(getTiles(app)).toHaveCount(3);
    await getButton(app, "Choose more").click();
    await expect(getTiles(app)).toHaveCount(6);
  });
});

test("a skeleton shows until the first page arrives", async ({ app, page }) => {
  const firstPage = createDeferred();
  await page.routeWebSocket(`**${PHONE_SOCKET_PATH}`, (socket) => {
    const server = socket.connectToServer();
    socket.onMessage(async (message) => {
      if (message.includes("listAssets")) await firstPage.promise;
      server.send(message);
    });
  });
  await openVideoPicker(app);
  const skeleton = page.getByRole("progressbar", { name: "Loading" });
  await expect(skeleton).toBeVisible();

  firstPage.resolve();

  await expect(getTile(app, FILM_TITLE)).toBeVisible();
  await expect(skeleton).toBeHidden();
});

test("an empty library says so", async ({ app, page }) => {
  await openVideoPicker(app, { library: 0 });
  await expect(page.getByRole("heading", { name: "No videos on this phone." })).toBeVisible();
  await expect(getButton(app, "Select")).toBeHidden();
  await app.expectAccessible();
});

test("a library that cannot be read offers Retry", async ({ app, page }) => {
  await app.simulation.setCallFailing("mediaLibrary.listAssets", true);
  await openVideoPicker(app);
  await expect(page.getByRole("heading", { name: "Couldn’t read your videos" })).toBeVisible();

  await app.simulation.setCallFailing("mediaLibrary.listAssets", false);
  await getButton(app, "Retry").click();

  await expect(getTile(app, FILM_TITLE)).toBeVisible();
});

test("a video in iCloud is marked, and downloads only when it is played", async ({ app }) => {
  await app.simulation.updateAsset(FILM_FILE_NAME, { condition: "inCloud" });
  await openVideoPicker(app);
  await expect(getTile(app, FILM_TITLE)).toContainText("In iCloud");
  await openDetails(app, FILM_TITLE);
  await expect(getSheet(app)).toContainText("This video is in iCloud");
  expect(app.getCalls("mediaLibrary.downloadFile")).toEqual([]);

  await getButton(app, "Play").click();

  await expectVideoPlaying(app, FILM_TITLE);
});

test("a downloaded video loses its iCloud mark", async ({ app }) => {
  await app.simulation.updateAsset(FILM_FILE_NAME, { condition: "inCloud" });
  await castFilm(app);
  await getButton(app, "Minimise").click();
  await expect(getTile(app, FILM_TITLE)).toContainText("B · MP4");
});

test("a deleted file is marked, and a tap explains instead of casting", async ({ app }) => {
  await app.simulation.updateAsset(FILM_FILE_NAME, { condition: "missing" });
  await openVideoPicker(app);
  await expect(getTile(app, FILM_TITLE)).toContainText("File deleted");
  await tapVideo(app, FILM_TITLE);
  await expect(getSheet(app)).toContainText("This video is no longer on this phone");
  await expect(getButton(app, "Play")).toBeHidden();
});

test("a failed thumbnail falls back to an icon", async ({ app }) => {
  await app.simulation.updateAsset(FILM_FILE_NAME, { condition: "brokenThumbnail" });
  await openVideoPicker(app);
  await expect(getTile(app, FILM_TITLE).locator("[aria-hidden=true]")).toBeVisible();
  await expect(getTile(app, FILM_TITLE).locator("img")).toHaveCount(0);
});

test("a thumbnail whose file is gone is recreated", async ({ app, page }) => {
  await page.route("**/poster*", (route) => route.fulfill({ status: 204 }), { times: 1 });
  await openVideoPicker(app, { library: 1 });
  await expect.poll(() => app.getCalls("mediaLibrary.createVideoThumbnail")).toHaveLength(2);
});

test("a video without duration, dimensions or date still plays", async ({ app, page }) => {
  const title = `${FILM_TITLE} 1`;
  await app.simulation.setSwitches({ library: 1 });
  await app.simulation.updateAsset(`${title}.mp4`, {
    durationMs: null,
    width: null,
    height: null,
    createdAt: null,
  });
  await openVideoPicker(app);
  await expect(page.getByRole("heading", { name: "No date" })).toBeVisible();
  await openDetails(app, title);
  await expect(getSheet(app)).toContainText(/ResolutionUnknown.*DateUnknown/);

  await getButton(app, "Play").click();

  await expectVideoPlaying(app, title);
});
