import type { KeyValueStorage, SecretStorage } from "../../src/shared/storage/types";

export const STORAGE_PREFIX = "storage:";
export const SECRETS_PREFIX = "secrets:";

/** The part of localStorage whose keys start with `prefix`. */
export function createBrowserStorage(prefix: string): KeyValueStorage & SecretStorage {
  return {
    getAllKeys: async () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
    multiGet: async (keys) => keys.map((key) => [key, localStorage.getItem(prefix + key)]),
    getItem: async (key) => localStorage.getItem(prefix + key),
    setItem: async (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: async (key) => localStorage.removeItem(prefix + key),
  };
}
