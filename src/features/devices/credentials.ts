import pLimit from "p-limit";

import type { SecretStorage } from "../../shared/storage/types";

export type CredentialStore = ReturnType<typeof createCredentialStore>;

/** Pairing tokens by device id. Operations run in order, so a slow write cannot undo Forget. */
export function createCredentialStore(secrets: SecretStorage) {
  const runInOrder = pLimit(1);
  const getKey = (deviceId: string) => `pairingToken.${deviceId}`;
  return {
    /** An unreadable item, as after a restore onto another phone, counts as not paired. */
    readCredential: (deviceId: string) =>
      runInOrder(() => secrets.getItem(getKey(deviceId))).catch(() => null),
    saveCredential: (deviceId: string, credential: string) =>
      runInOrder(() => secrets.setItem(getKey(deviceId), credential)),
    deleteCredential: (deviceId: string) => runInOrder(() => secrets.removeItem(getKey(deviceId))),
  };
}
