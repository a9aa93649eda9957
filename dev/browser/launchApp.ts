import { chromium, type BrowserContextOptions } from "@playwright/test";

import { startProductionServer } from "../host/productionServer";
import { createAppDriver } from "./appDriver";
import { findChromiumPath, PHONE_CONTEXT_OPTIONS } from "./chromium";

/** Starts the production server and Chromium outside the test runner, for benchmarks and scripts. */
export async function launchApp() {
  const executablePath = findChromiumPath();
  const server = await startProductionServer();
  const browser = await chromium.launch({ executablePath });
  return {
    /** Each driver has its own browser context and simulation. Call its `open` next. */
    async createDriver(contextOptions: BrowserContextOptions = {}) {
      const context = await browser.newContext({ ...PHONE_CONTEXT_OPTIONS, ...contextOptions });
      const driver = await createAppDriver(await context.newPage(), server.url);
      context.once("close", driver.close);
      return { ...driver, close: () => context.close() };
    },
    async close() {
      await browser.close();
      await server.close();
    },
  };
}
