import type { SettingsStore } from "../settings/storage";
import type { ActiveConnection } from "./activeConnection";
import type { Connector } from "./connector";
import type { CredentialStore } from "./credentials";
import { isPersistent } from "./deviceRecord";
import { NEW_TV_FIELDS, type DeviceRegistry } from "./registry";

interface RememberedTvDependencies {
  active: ActiveConnection;
  connector: Connector;
  credentials: CredentialStore;
  registry: DeviceRegistry;
  settings: SettingsStore;
}

/** Writes and deletes what the app keeps about a TV: its records, name and pairing tokens. */
export function createRememberedTvs(dependencies: RememberedTvDependencies) {
  const { active, connector, credentials, registry, settings } = dependencies;

  function saveCredential(discoveryKey: string, credential: string) {
    const device = registry.getDevice(discoveryKey);
    if (!device) return;
    const { id, tvId, remembered } = device;
    // A token that arrives after Forget must not be stored.
    if (!remembered && active.getAttempt()?.tvId !== tvId) return;
    // The stored record holds the id under which Forget finds the token.
    registry.updateTv(tvId, { remembered: true });
    credentials
      .saveCredential(id, credential)
      .catch(() => active.reportFailure(tvId, "credentialNotSaved"));
  }

  /** A blank `name` restores the name that the TV announces. */
  function renameTv(tvId: string, name: string) {
    registry.updateTv(tvId, { customName: name.trim() || null });
  }

  /** If a token cannot be deleted, this rejects and the TV stays remembered for another try. */
  async function forgetTv(tvId: string) {
    await connector.disconnectTv(tvId);
    const devices = registry.getTvDevices(tvId);
    await Promise.all(devices.map((device) => credentials.deleteCredential(device.id)));
    registry.updateTv(tvId, NEW_TV_FIELDS);
    if (settings.getState().lastDeviceId === tvId) settings.updateSettings({ lastDeviceId: null });
  }

  async function forgetAllTvs() {
    await connector.disconnect();
    const storedDevices = registry.getDevices().filter(isPersistent);
    await Promise.all([...new Set(storedDevices.map((device) => device.tvId))].map(forgetTv));
    registry.clearStorage();
  }

  return { saveCredential, renameTv, forgetTv, forgetAllTvs };
}
