import { defineConfig } from "@playwright/test";

import { findChromiumPath, PHONE_CONTEXT_OPTIONS } from "./dev/browser/chromium";

export default defineConfig({
  testDir: "test/e2e",
  globalSetup: "./test/e2e/support/globalSetup.ts",
  fullyParallel: true,
  workers: "100%",
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    launchOptions: { executablePath: findChromiumPath() },
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
  },
});
