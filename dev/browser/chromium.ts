import type { BrowserContextOptions } from "@playwright/test";
import { sync as findExecutable } from "which";

const EXECUTABLE_NAMES = [
  "chromium",
  "chromium-browser",
  "google-chrome",
  "/Applications/Chromium.app/Contents/MacOS/Chromium",
  "/Applications/Google Chrome.app/Contents/MacOS/Google Chrome",
];

export const PHONE_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: "en-GB",
  timezoneId: "UTC",
} satisfies BrowserContextOptions;

/** Finds an installed browser, so that Playwright never downloads one. */
export function findChromiumPath(): string {
  const candidates = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : EXECUTABLE_NAMES;
  const executablePath = candidates
    .map((name) => findExecutable(name, { nothrow: true }))
    .find(Boolean);
  if (!executablePath)
    throw new Error("Chromium not found: put it on PATH or set CHROMIUM_PATH to its executable");
  return executablePath;
}
