import type { Page } from "@playwright/test";

import { createSettingsStore } from "../../src/features/settings/storage";
import type { Settings } from "../../src/features/settings/types";
import { openDatabase } from "../../src/shared/storage/database";
import { createMemoryStorage } from "../memoryStorage";
import { STORAGE_PREFIX } from "../phone/browserStorage";

/** Fills the app's storage before its first launch. A reload keeps what the app has written. */
export async function seedAppStorage(
  page: Page,
  settings: Partial<Settings>,
  rawEntries: Record<string, string>,
) {
  const settingsEntries = new Map<string, string>();
  const database = await openDatabase(createMemoryStorage(settingsEntries));
  createSettingsStore(database).updateSettings(settings);
  await database.flush();

  await page.addInitScript(
    ({ prefix, entries }) => {
      if (localStorage.length > 0) return;
      for (const [key, value] of entries) localStorage.setItem(prefix + key, value);
    },
    { prefix: STORAGE_PREFIX, entries: [...settingsEntries, ...Object.entries(rawEntries)] },
  );
}

export async function readBrowserStorage(
  page: Page,
  prefix: string,
): Promise<Record<string, string>> {
  const entries = await page.evaluate(() => Object.entries<string>(localStorage));
  return Object.fromEntries(
    entries
      .filter(([key]) => key.startsWith(prefix))
      .map(([key, value]) => [key.slice(prefix.length), value]),
  );
}
