import { createRequiredContext } from "../../shared/react/createRequiredContext";
import { useStore } from "../../shared/react/useStore";
import type { SettingsStore } from "./storage";
import type { Settings } from "./types";

export const [SettingsStoreProvider, useSettingsStore] =
  createRequiredContext<SettingsStore>("Settings");

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useStore(useSettingsStore(), (settings) => settings[name]);
}
