import { AxeBuilder } from "@axe-core/playwright";
import { test as baseTest, expect, type Page } from "@playwright/test";

import { createAppDriver, type AppDriver } from "../../../dev/browser/appDriver";
import { watchPage } from "./pageProblems";

const IDLE_CALLBACK_TIMEOUT_MS = 500;

export type App = AppDriver & {
  /** Fails on any serious or critical axe finding. */
  expectAccessible(): Promise<void>;
};

async function findAccessibilityProblems(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    // The simulated status bar is not part of the app, and axe misreads its blended colour.
    .exclude("#system-bars")
    .exclude(["iframe", "#system-bars"])
    .options({ resultTypes: ["violations"] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
}

/**
 * Runs in the page. Headless Chromium can hold an idle callback while nothing is drawn, and
 * react-native-web's FlatList waits for one before it mounts more rows.
 */
function addIdleCallbackTimeout(timeout: number) {
  const requestOriginalCallback = window.requestIdleCallback;
  window.requestIdleCallback = (callback, options) =>
    requestOriginalCallback(callback, { timeout, ...options });
}

export const test = baseTest.extend<{ app: App }>({
  app: async ({ page }, runTest) => {
    const problems = await watchPage(page);
    await page.addInitScript(addIdleCallbackTimeout, IDLE_CALLBACK_TIMEOUT_MS);
    const driver = await createAppDriver(page, process.env.SOFABEAM_URL ?? "");
    // Polled because text that is still fading in fails the contrast rule.
    const expectAccessible = () => expect.poll(() => findAccessibilityProblems(page)).toEqual([]);
    await runTest({ ...driver, expectAccessible });
    driver.close();
    expect(problems, "console errors and requests that left loopback").toEqual([]);
  },
});

export { expect };
