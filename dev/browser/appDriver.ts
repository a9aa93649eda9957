import { expect, type Page } from "@playwright/test";
import { randomUUID } from "node:crypto";

import type { Settings } from "../../src/features/settings/types";
import { SECRETS_PREFIX, STORAGE_PREFIX } from "../phone/browserStorage";
import { SIMULATION_COOKIE } from "../rpc/endpoints";
import type { Switches } from "../rpc/types";
import { DEFAULT_TVS, type TvConfig } from "../tv/tvConfigs";
import { readBrowserStorage, seedAppStorage } from "./appStorage";
import { connectToTv } from "./connectToTv";
import { connectToSimulation } from "./simulationClient";

const LAUNCH_TIMEOUT_MS = 30_000;

const VIEW_PATHS = { app: "/?view=app", phone: "/?view=phone", auto: "/" };

interface OpenOptions extends Partial<Switches> {
  /** `onboardingDone` defaults to true. */
  settings?: Partial<Settings>;
  /** Raw AsyncStorage entries. */
  storage?: Record<string, string>;
  /** Names of default TVs, or configurations. Defaults to all the default TVs. */
  tvs?: (string | TvConfig)[];
  /** "phone" adds system bars and insets. "auto" is what `npm run dev` shows at this width. */
  view?: keyof typeof VIEW_PATHS;
}

export type AppDriver = Awaited<ReturnType<typeof createAppDriver>>;

function getTvConfig(configs: TvConfig[], tvName: string): TvConfig {
  const config = configs.find(({ name }) => name === tvName);
  if (!config) throw new Error(`No TV configuration is named "${tvName}"`);
  return config;
}

/** Gives `page` a simulation of its own on the server at `serverUrl`. */
export async function createAppDriver(page: Page, serverUrl: string) {
  const simulationId = randomUUID();
  await page
    .context()
    .addCookies([{ name: SIMULATION_COOKIE, value: simulationId, url: serverUrl }]);
  const client = await connectToSimulation(serverUrl, simulationId);
  const tvConfigs: TvConfig[] = [];

  async function addTv(tv: string | TvConfig) {
    const config = typeof tv === "string" ? getTvConfig(DEFAULT_TVS, tv) : tv;
    tvConfigs.push(config);
    await client.simulation.addTv(config);
  }

  return {
    ...client,
    page,
    addTv,
    readStorage: () => readBrowserStorage(page, STORAGE_PREFIX),
    readSecrets: () => readBrowserStorage(page, SECRETS_PREFIX),

    /** Call once per page; `page.reload()` then restarts the app. */
    async open({
      settings,
      storage = {},
      tvs = DEFAULT_TVS,
      view = "app",
      ...switches
    }: OpenOptions = {}) {
      await client.simulation.setSwitches(switches);
      for (const tv of tvs) await addTv(tv);
      await seedAppStorage(page, { onboardingDone: true, ...settings }, storage);
      await page.goto(new URL(VIEW_PATHS[view], serverUrl).href);
      await expect(page.getByRole("heading").first()).toBeVisible({ timeout: LAUNCH_TIMEOUT_MS });
    },

    /** Connects from the Devices tab, and pairs the remote unless `skipPairing` is set. */
    connectTv: (tvName: string, { skipPairing = false } = {}) =>
      connectToTv(page, client, getTvConfig(tvConfigs, tvName), skipPairing),
  };
}
