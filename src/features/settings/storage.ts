import type { Database } from "../../shared/storage/types";
import { createStore, type ReadableStore } from "../../shared/store";
import { settingsSchema, type Settings } from "./types";

const RECORD_ID = "app";

export interface SettingsStore extends ReadableStore<Settings> {
  updateSettings(changes: Partial<Settings>): void;
}

export function createSettingsStore(database: Database): SettingsStore {
  const collection = database.openCollection("settings", settingsSchema);
  const { getState, setState, subscribe } = createStore(
    collection.get(RECORD_ID) ?? settingsSchema.parse({}),
  );
  return {
    getState,
    subscribe,
    updateSettings(changes) {
      const settings = { ...getState(), ...changes };
      collection.put(RECORD_ID, settings);
      setState(settings);
    },
  };
}
