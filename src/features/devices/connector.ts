import type { WifiMonitor } from "../../shared/system";
import { TvError } from "../../tv/errors";
import type { SettingsStore } from "../settings/storage";
import type { ActiveConnection } from "./activeConnection";
import { getPairingLossReason } from "./pairing";
import type { DeviceRegistry } from "./registry";
import type { DisconnectHook, DisconnectReason, TvConnection } from "./types";

interface ConnectorDependencies {
  active: ActiveConnection;
  registry: DeviceRegistry;
  settings: SettingsStore;
  wifi: WifiMonitor;
}

export type Connector = ReturnType<typeof createConnector>;

/** Decides which TV is connected when taps, Disconnect and reconnects overlap. */
export function createConnector({ active, registry, settings, wifi }: ConnectorDependencies) {
  const disconnectHooks = new Set<DisconnectHook>();
  /** The TV that `reconnect` opens. Null after the user has disconnected from it. */
  let reconnectTvId = settings.getState().lastDeviceId;
  let latestRequest: { tvId: string } | null = null;
  let pendingRelease: Promise<void> | null = null;

  const hasWifi = () => wifi.getState().address !== null;
  const isKnownTv = (tvId: string) => registry.getTvDevices(tvId).length > 0;

  active.connection.subscribe((connection, previousConnection) => {
    if (!connection || previousConnection) return;
    reconnectTvId = connection.tvId;
    settings.updateSettings({ lastDeviceId: connection.tvId });
  });

  /** Lets the hooks stop the session over the open links, then closes the links. */
  function releaseTv(reason: DisconnectReason): Promise<void> {
    reconnectTvId = null;
    if (!active.getAttempt()?.isConnected()) active.closeAttempt();
    pendingRelease ??= Promise.allSettled([...disconnectHooks].map((hook) => hook(reason))).then(
      () => {
        pendingRelease = null;
        active.closeAttempt();
      },
    );
    return pendingRelease;
  }

  /** Returns the outcome of the attempt that a repeated tap on `tvId` can use, if there is one. */
  function reuseAttempt(tvId: string): Promise<boolean> | null {
    const attempt = active.getAttempt();
    if (attempt?.tvId !== tvId) return null;
    if (!attempt.isConnected()) return attempt.isUserInitiated ? attempt.outcome : null;
    if (!registry.getTvDevices(tvId).some((device) => device.isOnline)) return null;
    registry.updateTv(tvId, { state: "connected" });
    void attempt.openMediaLinks();
    void attempt.openRemoteLink();
    return attempt.outcome;
  }

  /** Resolves with true at the first link, and with false on failure or after a later request. */
  async function connectTv(tvId: string): Promise<boolean> {
    if (!isKnownTv(tvId)) return false;
    if (!hasWifi()) {
      active.markFailed(tvId, "noWifi");
      return false;
    }
    const request = { tvId };
    latestRequest = request;

    const currentTvId = active.getAttempt()?.tvId ?? registry.findTvId(reconnectTvId);
    if (pendingRelease || (currentTvId !== null && currentTvId !== tvId)) {
      registry.updateTv(tvId, { state: "connecting" });
      await releaseTv("switchTv");
      if (latestRequest !== request || !isKnownTv(tvId)) {
        registry.updateTv(tvId, { state: "disconnected" });
        return false;
      }
    }
    const isConnected = await (reuseAttempt(tvId) ?? active.startAttempt(tvId, true).outcome);
    return isConnected && latestRequest === request;
  }

  function disconnect(): Promise<void> {
    latestRequest = null;
    return releaseTv("disconnect");
  }

  /** Disconnects if `tvId` is connected, is being connected or is waiting for a reconnect. */
  async function disconnectTv(tvId: string) {
    if (tvId === registry.findTvId(latestRequest?.tvId ?? reconnectTvId)) await disconnect();
    else await pendingRelease;
  }

  async function reconnect(): Promise<TvConnection> {
    const tvId = registry.findTvId(reconnectTvId);
    if (tvId === null) throw new TvError("unreachable", "No TV to reconnect to");
    if (!hasWifi()) throw new TvError("unreachable", "Cannot reconnect without a Wi-Fi address");
    const currentAttempt = active.getAttempt();
    const attempt = currentAttempt?.isInFlight()
      ? currentAttempt
      : active.startAttempt(tvId, false);
    // A session stays on the protocol that began it, so the first link may not be the one it needs.
    await Promise.all([attempt.outcome, attempt.mediaLinksSettled]);
    const connection = active.connection.getState();
    if (connection?.tvId !== tvId) throw new TvError("unreachable", `No link to TV "${tvId}"`);
    return connection;
  }

  return {
    connectTv,
    disconnect,
    disconnectTv,
    reconnect,
    connectRemote: async () => active.getAttempt()?.openRemoteLink(),
    reportPairingLost(discoveryKey: string, error: unknown) {
      const device = registry.getDevice(discoveryKey);
      const lossReason = getPairingLossReason(error);
      if (device && lossReason) active.getAttempt()?.offerPairing(device, lossReason);
    },
    addDisconnectHook(hook: DisconnectHook) {
      disconnectHooks.add(hook);
      return () => void disconnectHooks.delete(hook);
    },
  };
}
