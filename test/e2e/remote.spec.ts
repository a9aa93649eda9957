import { expect, test, type App } from "./support/fixture";
import { createTouchscreen } from "./support/touchscreen";

const TV = "Living room TV";
const RENDERER = "Study media centre";

const getKey = (app: App, name: string) => app.page.getByRole("button", { name, exact: true });

async function openRemote(app: App, tvName = TV, { settings = {}, skipPairing = false } = {}) {
  await app.open({ tvs: [tvName], settings, view: "phone" });
  await app.connectTv(tvName, { skipPairing });
  await app.page.getByRole("tab", { name: "Remote" }).click();
}

async function openTouchpad({ page }: App) {
  await page.getByRole("radio", { name: "Touchpad" }).click();
  return createTouchscreen(page.getByRole("group", { name: "Touchpad" }));
}

for (const tvName of [TV, "Bedroom", "Den Google TV"]) {
  test(`acceptance 8: Volume + and a swipe right reach ${tvName}`, async ({ app }) => {
    await openRemote(app, tvName);
    const { volume, focus } = await app.getTv(tvName);
    await getKey(app, "Volume +").tap();
    await (await openTouchpad(app)).swipeBy(39);

    await expect
      .poll(() => app.getTv(tvName))
      .toMatchObject({ volume: volume + 1, focus: { ...focus, column: focus.column + 1 } });
  });
}

test("acceptance 9: with no TV the Remote links to Devices", async ({ app, page }) => {
  await app.open({ tvs: [], settings: { lastTab: "Remote" } });
  await expect(page.getByRole("heading", { name: "Connect a compatible TV" })).toBeVisible();
  await app.expectAccessible();
  await page.getByRole("button", { name: "Go to Devices" }).click();
  await expect(page.getByRole("heading", { name: "Devices", exact: true })).toBeVisible();
});

test("each button sends its key", async ({ app }) => {
  // prettier-ignore
  const keysByLabel = {
    Up: "UP", Down: "DOWN", Left: "LEFT", Right: "RIGHT", OK: "OK", Back: "BACK", Home: "HOME",
    Menu: "MENU", "Play/Pause": "PLAY_PAUSE", "Volume +": "VOL_UP", "Volume −": "VOL_DOWN",
    Mute: "MUTE", "Channel +": "CH_UP", "Channel −": "CH_DOWN", Power: "POWER",
  };
  await openRemote(app);
  await app.expectAccessible();
  for (const label of Object.keys(keysByLabel)) await getKey(app, label).tap();
  await expect.poll(() => app.getTvKeys(TV)).toEqual(Object.values(keysByLabel));
});

for (const [width, height] of [
  [390, 844],
  [360, 640],
] as const) {
  test(`fits without scrolling at ${width}×${height}`, async ({ app, page }) => {
    await page.setViewportSize({ width, height });
    await openRemote(app);
    for (const label of ["Up", "Volume −", "Numbers", "Play/Pause"]) {
      await expect(getKey(app, label)).toBeInViewport({ ratio: 1 });
    }
  });
}

test("the number pad sends digits", async ({ app }) => {
  await openRemote(app);
  await getKey(app, "Numbers").click();
  await app.expectAccessible();
  await getKey(app, "4").click();
  await getKey(app, "0").click();
  await expect.poll(() => app.getTvKeys(TV)).toEqual(["NUM_4", "NUM_0"]);
});

test("a held arrow repeats until it is released", async ({ app }) => {
  await openRemote(app);
  const touchscreen = await createTouchscreen(getKey(app, "Down"));
  await touchscreen.dispatchTouch("touchStart", 0);
  await expect.poll(() => app.getTvKeys(TV).length).toBeGreaterThan(2);
  await touchscreen.dispatchTouch("touchEnd");

  for (const label of ["Home", "Menu", "Back"]) await getKey(app, label).click({ delay: 100 });
  await expect.poll(() => app.getTvKeys(TV).slice(-3)).toEqual(["HOME", "MENU", "BACK"]);
});

test("a tap on the touchpad is OK and a two-finger tap is Back", async ({ app }) => {
  await openRemote(app);
  const touchpad = await openTouchpad(app);
  await app.expectAccessible();
  await touchpad.tapWithFingers(0);
  await expect.poll(() => app.getTvKeys(TV)).toEqual(["OK"]);
  await touchpad.tapWithFingers(-30, 30);
  await expect.poll(() => app.getTvKeys(TV)).toEqual(["OK", "BACK"]);
});

test("sensitivity 1 ignores a swipe shorter than 80 px", async ({ app }) => {
  await openRemote(app, TV, { settings: { touchpadSensitivity: 1 } });
  const touchpad = await openTouchpad(app);
  await touchpad.swipeBy(70);
  await touchpad.swipeBy(-90);
  await expect.poll(() => app.getTvKeys(TV)).toEqual(["LEFT"]);
});

test("a key press gives haptic feedback", async ({ app }) => {
  await openRemote(app);
  await getKey(app, "OK").click();
  await expect.poll(() => app.getCalls("haptics.playKeyFeedback")).toHaveLength(1);
});

test("a failed key shows a toast and is not sent later", async ({ app, page }) => {
  await openRemote(app);
  await app.simulation.setTvReachable(TV, false);
  await getKey(app, "Home").click();
  await expect(page.getByRole("status")).toContainText("The TV didn’t get that");

  await app.simulation.setTvReachable(TV, true);
  await getKey(app, "OK").click();
  await expect.poll(() => app.getTvKeys(TV)).toEqual(["OK"]);
});

test("a failed digit shows its toast above the number pad", async ({ app, page }) => {
  await openRemote(app);
  await getKey(app, "Numbers").click();
  await app.simulation.setTvReachable(TV, false);
  await getKey(app, "0").click();
  const toastBox = await page.getByRole("dialog").getByRole("status").boundingBox();
  const keyBox = await getKey(app, "1").boundingBox();
  expect(toastBox.y + toastBox.height).toBeLessThan(keyBox.y);
});

test("a plain renderer gets volume, and a reason for the disabled keys", async ({ app, page }) => {
  await openRemote(app, RENDERER);
  await expect(page.getByText("This TV accepts only volume, mute and Play/Pause.")).toBeVisible();
  await expect(getKey(app, "OK")).toBeDisabled();
  const { volume } = await app.getTv(RENDERER);
  await getKey(app, "Volume +").tap();
  await expect.poll(() => app.getTv(RENDERER)).toMatchObject({ volume: volume + 1 });
});

test("offers to pair after pairing was dismissed", async ({ app }) => {
  await openRemote(app, TV, { skipPairing: true });
  await getKey(app, "Pair").click();
  await expect.poll(() => app.getTv(TV)).toMatchObject({ dialog: { kind: "prompt" } });
  await app.simulation.answerTvPrompt(TV, true);
  await expect(getKey(app, "OK")).toBeEnabled();
});

test("keys leave a cast playing", async ({ app, page }) => {
  await app.open({ tvs: [TV] });
  await app.connectTv(TV);
  await page.getByRole("button", { name: /^Video,/ }).click();
  await page.getByRole("button", { name: /^Sunset at the ridge,/ }).click();
  await page.getByRole("button", { name: "Minimise" }).click();
  await page.getByRole("button", { name: "Go back" }).click();
  await page.getByRole("tab", { name: "Remote" }).click();
  await getKey(app, "Mute").click();
  await expect
    .poll(() => app.getTv(TV))
    .toMatchObject({ isMuted: true, playback: { state: "playing" } });
});
