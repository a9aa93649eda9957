import type { KeyValueStorage, SecretStorage } from "../src/shared/storage/types";

/** In-memory stand-in for AsyncStorage and the secure store. `entries` is used in place. */
export function createMemoryStorage(
  entries = new Map<string, string>(),
): KeyValueStorage & SecretStorage {
  return {
    getAllKeys: async () => [...entries.keys()],
    multiGet: async (keys) => keys.map((key) => [key, entries.get(key) ?? null]),
    getItem: async (key) => entries.get(key) ?? null,
    setItem: async (key, value) => void entries.set(key, value),
    removeItem: async (key) => void entries.delete(key),
  };
}
