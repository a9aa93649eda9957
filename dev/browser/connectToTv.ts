import { expect, type Page } from "@playwright/test";

import type { TvConfig } from "../tv/tvConfigs";
import type { connectToSimulation } from "./simulationClient";

const CONNECT_TIMEOUT = { timeout: 30_000 };

type SimulationClient = Awaited<ReturnType<typeof connectToSimulation>>;

async function pairRemote(page: Page, client: SimulationClient, tvName: string) {
  const getTvDialog = async () => (await client.getTv(tvName)).dialog;
  await expect.poll(getTvDialog, CONNECT_TIMEOUT).not.toBeNull();
  const tvDialog = await getTvDialog();
  if (tvDialog?.kind !== "code") return client.simulation.answerTvPrompt(tvName, true);
  const codeField = page.getByRole("dialog").getByRole("textbox");
  await codeField.fill(tvDialog.code);
  await codeField.press("Enter");
}

/** Finds controls by role and not by label, so that it works in either language. */
export async function connectToTv(
  page: Page,
  client: SimulationClient,
  { name, services }: TvConfig,
  skipPairing: boolean,
) {
  const devicesTab = page.getByRole("tab").first();
  await devicesTab.click();
  await page.getByRole("button").getByText(name, { exact: true }).first().click();

  if (services.androidTv || services.samsung || services.webos) {
    await expect(page.getByRole("dialog")).toBeVisible(CONNECT_TIMEOUT);
    const closeButton = page.getByRole("dialog").getByRole("button").first();
    await (skipPairing ? closeButton.click() : pairRemote(page, client, name));
    await expect(page.getByRole("dialog")).toBeHidden(CONNECT_TIMEOUT);
  }
  await expect(devicesTab).toHaveAttribute("aria-selected", "false", CONNECT_TIMEOUT);
}
