import { expect, test } from "./support/fixture";
import {
  castQueue,
  expectVideoPlaying,
  getButton,
  QUEUE_TITLES,
  TV_NAME,
} from "./support/playback";

const [, SECOND_TITLE, THIRD_TITLE] = QUEUE_TITLES;

test.beforeEach(({ app }) => castQueue(app));

test("a hand-picked queue moves on when a video ends", async ({ app }) => {
  await app.simulation.seekTv(TV_NAME, 90_000);

  await expectVideoPlaying(app, SECOND_TITLE);
});

test("Up next opens the queue, where a tap jumps to a video", async ({ app, page }) => {
  await getButton(app, /^Up next · 2 of 3/).click();
  await page.getByRole("dialog").getByRole("button", { name: THIRD_TITLE }).click();

  await expectVideoPlaying(app, THIRD_TITLE);
});

test("moving a video up makes it the next one", async ({ app }) => {
  await getButton(app, "Queue").click();
  await getButton(app, "Edit").click();
  await getButton(app, `Move ${THIRD_TITLE} up`).click();
  await getButton(app, "Close").click();

  await expect(getButton(app, /^Up next · 2 of 3/)).toContainText(THIRD_TITLE);
});

test("removing a video shortens the queue", async ({ app }) => {
  await getButton(app, "Queue").click();
  await getButton(app, "Edit").click();
  await getButton(app, `Remove ${SECOND_TITLE}`).click();
  await getButton(app, "Close").click();

  await expect(getButton(app, /^Up next · 2 of 2/)).toContainText(THIRD_TITLE);
});

test("a deleted file is named, and the rest of the queue still plays", async ({ app, page }) => {
  await app.simulation.updateAsset(`${SECOND_TITLE}.mp4`, { condition: "missing" });
  await getButton(app, "Next").click();
  await expect(page.getByRole("alert")).toContainText(`“${SECOND_TITLE}” was moved or deleted`);

  await getButton(app, "Next").click();
  await expectVideoPlaying(app, THIRD_TITLE);
});
