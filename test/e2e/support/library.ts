import { expect, type App } from "./fixture";
import { getButton, pauseVideo, TV_NAME } from "./playback";

export const getGrid = ({ page }: App) => page.getByTestId("media-grid");
export const getTiles = ({ page }: App) => page.getByTestId("video-tile");
export const getSheet = ({ page }: App) => page.getByRole("dialog");
export const getSupportedSwitch = ({ page }: App) =>
  page.getByRole("switch", { name: "Supported only" });

export function getTile(app: App, title: string) {
  return getTiles(app).filter({ has: app.page.getByText(title, { exact: true }) });
}

export function openDetails(app: App, title: string): Promise<void> {
  return getButton(app, `Details for ${title}`).click();
}

export async function selectOption(app: App, chipName: "Album" | "Sort by", optionName: string) {
  await getButton(app, new RegExp(`^${chipName}:`)).click();
  await app.page.getByRole("radio", { name: optionName }).click();
}

export async function scrollGrid(app: App, offset: number) {
  const scrollToOffset = () =>
    getGrid(app).evaluate((grid, scrollTop) => {
      grid.scrollTop = scrollTop;
      return grid.scrollTop;
    }, offset);
  // Polled because the content grows while the index loads.
  await expect.poll(scrollToOffset).toBe(offset);
}

/** Stops the sample film, which must be playing, at 1:30 of its 3:00. Leaves the picker open. */
export async function stopFilmHalfway(app: App) {
  await pauseVideo(app);
  await app.simulation.seekTv(TV_NAME, 90_000);
  await expect(app.page.getByText("1:30", { exact: true })).toBeVisible();
  await getButton(app, "Stop").click();
  await expect(app.page.getByRole("heading", { name: "Videos" })).toBeVisible();
}
