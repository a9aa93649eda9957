import { expect, it } from "vitest";

import { createMemoryStorage } from "../../dev/memoryStorage";
import { createSettingsStore } from "../../src/features/settings/storage";
import { openDatabase } from "../../src/shared/storage/database";

async function openSettings(entries = new Map()) {
  const database = await openDatabase(createMemoryStorage(entries));
  return { database, settings: createSettingsStore(database) };
}

it("starts with the specified defaults", async () => {
  const { settings } = await openSettings();
  expect(settings.getState()).toMatchObject({
    autoReconnect: true,
    mirrorQuality: "auto",
    touchpadSensitivity: 3,
    haptics: true,
    onboardingDone: false,
  });
});

it("persists successive changes", async () => {
  const entries = new Map();
  const { database, settings } = await openSettings(entries);
  settings.updateSettings({ theme: "dark" });
  settings.updateSettings({ touchpadSensitivity: 5 });
  await database.flush();

  const reopened = await openSettings(entries);
  expect(reopened.settings.getState()).toMatchObject({ theme: "dark", touchpadSensitivity: 5 });
});

it("resets only the field that is invalid", async () => {
  const data = { touchpadSensitivity: 99, language: "zh-Hans" };
  const entries = new Map([["sofabeam/settings/app", JSON.stringify({ version: 1, data })]]);
  const { settings } = await openSettings(entries);
  expect(settings.getState()).toMatchObject({ touchpadSensitivity: 3, language: "zh-Hans" });
});
