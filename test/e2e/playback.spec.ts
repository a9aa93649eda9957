import { expect, test, type App } from "./support/fixture";
import {
  castFilm,
  castQueue,
  dragSlider,
  expectVideoPlaying,
  FILM_TITLE,
  getButton,
  getMiniBar,
  getSlider,
  getTvPlayback,
  openVideoPicker,
  pauseVideo,
  QUEUE_TITLES,
  tapVideo,
  TV_NAME,
} from "./support/playback";

async function readShownSeconds(app: App): Promise<number> {
  const valueText = await getSlider(app, "Position").getAttribute("aria-valuetext");
  const [, minutes, seconds] = /^(\d+):(\d+) of/.exec(valueText ?? "") ?? [];
  return Number(minutes) * 60 + Number(seconds);
}

async function pauseFilmAtOneMinute(app: App) {
  await castFilm(app);
  await pauseVideo(app);
  await app.simulation.seekTv(TV_NAME, 60_000);
  await expect.poll(() => readShownSeconds(app)).toBe(60);
}

test("acceptance 3: a picked video plays on the TV and its position advances each second", async ({
  app,
}) => {
  await castFilm(app);
  let previousSeconds = await readShownSeconds(app);
  let oneSecondStepCount = 0;
  const countOneSecondSteps = async () => {
    const seconds = await readShownSeconds(app);
    if (seconds === previousSeconds + 1) oneSecondStepCount += 1;
    previousSeconds = seconds;
    return oneSecondStepCount;
  };

  await expect.poll(countOneSecondSteps, { intervals: [100] }).toBe(3);
});

test("acceptance 4: Pause and then Play pause and resume the TV", async ({ app, page }) => {
  await castFilm(app);
  await pauseVideo(app);
  await expect(page.getByText(`Paused on ${TV_NAME}`)).toBeVisible();

  await getButton(app, "Play").click();
  await expect.poll(() => getTvPlayback(app)).toMatchObject({ state: "playing" });
  await expect(page.getByText(`Playing on ${TV_NAME}`)).toBeVisible();
});

test("acceptance 5: Next twice plays the third video, and Next again stops the session", async ({
  app,
  page,
}) => {
  await castQueue(app);
  await getButton(app, "Next").click();
  await getButton(app, "Next").click();
  await expectVideoPlaying(app, QUEUE_TITLES[2]);

  await getButton(app, "Next").click();
  await expect(page.getByRole("heading", { name: "Now Playing" })).toBeHidden();
  await expect.poll(() => getTvPlayback(app)).toMatchObject({ state: "idle" });
});

test("a Cast receiver plays and stops a video", async ({ app }) => {
  await castFilm(app, { tvs: [{ name: TV_NAME, services: { cast: {} } }] });
  await getButton(app, "Stop").click();

  await expect.poll(() => getTvPlayback(app)).toMatchObject({ state: "idle" });
});

test("dragging the seek bar previews the position and seeks once on release", async ({
  app,
  page,
}) => {
  await pauseFilmAtOneMinute(app);
  await dragSlider(getSlider(app, "Position"), 0.33, 135.5 / 180);
  await expect(page.getByText("2:15", { exact: true })).toBeVisible();
  expect(app.getCalls("gateway.seek")).toEqual([]);

  await page.mouse.up();
  await expect.poll(async () => (await getTvPlayback(app)).positionMs).toBeGreaterThan(134_000);
  expect(app.getCalls("gateway.seek")).toHaveLength(1);
});

test("+30 and −10 move the TV's position", async ({ app }) => {
  await pauseFilmAtOneMinute(app);
  await getButton(app, "Forward 30 seconds").click();
  await getButton(app, "Back 10 seconds").click();

  await expect.poll(() => getTvPlayback(app)).toMatchObject({ positionMs: 80_000 });
});

async function resumeFilmAtOneMinute(app: App) {
  await pauseFilmAtOneMinute(app);
  await getButton(app, "Stop").click();
  await tapVideo(app, FILM_TITLE);
  await expect(app.page.getByRole("status").getByText("Resumed from 1:00")).toBeVisible();
}

test("a part-watched video resumes, and Start over returns to its beginning", async ({ app }) => {
  await resumeFilmAtOneMinute(app);
  await getButton(app, "Start over").click();
  await expect
    .poll(() => app.getCalls("gateway.seek").map(([, positionMs]) => positionMs))
    .toEqual([60_000, 0]);
});

test("the resume toast leaves the controls uncovered at 360×640", async ({ app, page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await resumeFilmAtOneMinute(app);
  const toastBox = await page.getByRole("status").boundingBox();
  const seekBarBox = await getSlider(app, "Position").boundingBox();
  expect(toastBox.y + toastBox.height).toBeLessThan(seekBarBox.y);
});

test("Start over is withdrawn when its video stops", async ({ app, page }) => {
  await resumeFilmAtOneMinute(app);
  await getButton(app, "Stop").click();
  await expect(page.getByRole("heading", { name: "Videos" })).toBeVisible();
  expect(await getButton(app, "Start over").count()).toBe(0);
});

test("an unsupported format is named together with the TV", async ({ app, page }) => {
  await openVideoPicker(app);
  await tapVideo(app, "Desert road trip");
  await getButton(app, "Try anyway").click();

  await expect(page.getByRole("heading", { name: "Now Playing" })).toBeVisible();
  await expect(page.getByText(`${TV_NAME} may not play MKV videos`)).toBeVisible();
});

test("on iOS, Now Playing says why the screen stays on", async ({ app, page }) => {
  await castFilm(app, { os: "ios" });

  await expect(page.getByText(/^Keep Sofabeam open/)).toBeVisible();
});

test("the mini bar pauses the video and leads back to Now Playing", async ({ app, page }) => {
  await castFilm(app);
  await getButton(app, "Minimise").click();
  await pauseVideo(app);
  await getMiniBar(app).getByText(FILM_TITLE).click();

  await expect(page.getByText(`Paused on ${TV_NAME}`)).toBeVisible();
});

test("Disconnect in the mini bar stops the TV", async ({ app }) => {
  await castFilm(app);
  await getButton(app, "Minimise").click();
  await getButton(app, "Disconnect").click();

  await expect(getMiniBar(app)).toBeHidden();
  await expect.poll(() => getTvPlayback(app)).toMatchObject({ state: "idle" });
});

test("every control of Now Playing is in view at 360×640", async ({ app, page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await castFilm(app);

  for (const name of ["Minimise", "Pause", "Volume up", /^Up next/, "Stop"]) {
    await expect(getButton(app, name)).toBeInViewport({ ratio: 0.99 });
  }
});

for (const theme of ["light", "dark"] as const) {
  test(`Now Playing, its queue and the mini bar are accessible in the ${theme} theme`, async ({
    app,
  }) => {
    await castFilm(app, { settings: { theme } });
    await app.expectAccessible();
    await getButton(app, "Queue").click();
    await getButton(app, "Edit").click();
    await app.expectAccessible();
    await getButton(app, "Close").click();
    await getButton(app, "Minimise").click();
    await app.expectAccessible();
  });
}
