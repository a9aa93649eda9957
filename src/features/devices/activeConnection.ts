import { createEmitter } from "../../shared/emitter";
import { createStore } from "../../shared/store";
import { isTvError } from "../../tv/errors";
import {
  createConnectionAttempt,
  type AttemptDependencies,
  type ConnectionAttempt,
} from "./connectionAttempt";
import { summarizeTv } from "./tvList";
import type { ConnectionFailure, FailureReason, Tv, TvConnection } from "./types";

export type ActiveConnection = ReturnType<typeof createActiveConnection>;

/** Holds the one connection attempt, and reflects it in the TV's state and in `connection`. */
export function createActiveConnection(dependencies: AttemptDependencies) {
  const { registry, networkAccess } = dependencies;
  const connection = createStore<TvConnection | null>(null);
  const failures = createEmitter<ConnectionFailure>();
  let attempt: ConnectionAttempt | null = null;

  const getTv = (tvId: string) => summarizeTv(registry.getTvDevices(tvId));

  function getFailureReason(error: unknown, defaultReason: FailureReason): FailureReason {
    if (isTvError(error, "codeRejected")) return "codeRejected";
    if (isTvError(error, "approvalDenied")) return "approvalDenied";
    return networkAccess.getState() === "denied" ? "permissionDenied" : defaultReason;
  }

  function reportFailure(tvId: string, reason: FailureReason) {
    const tv = getTv(tvId);
    if (tv) failures.emit({ tvName: tv.name, reason });
  }

  function markFailed(tvId: string, reason: FailureReason) {
    registry.updateTv(tvId, { state: "failed", failureReason: reason });
    reportFailure(tvId, reason);
  }

  function isAddressReassigned(tv: Tv): boolean {
    if (tv.isOnline) return false;
    return registry.getDevices().some((device) => device.isOnline && device.host === tv.host);
  }

  function publishConnection() {
    const tv = attempt?.isConnected() ? getTv(attempt.tvId) : null;
    if (!attempt || !tv) return connection.setState(null);
    if (isAddressReassigned(tv)) return closeAttempt();
    const { id: tvId, name, host, capabilities } = tv;
    // A renderer that has changed its UDN has no record under the key of its old link.
    const links = attempt.getLinks().filter((link) => registry.getDevice(link.discoveryKey));
    const nextConnection = { tvId, name, host, capabilities, links };
    // Every sighting changes the registry; subscribers are notified only of a real change.
    if (JSON.stringify(nextConnection) !== JSON.stringify(connection.getState())) {
      connection.setState(nextConnection);
    }
  }

  function closeAttempt(): void {
    if (!attempt) return;
    const { tvId, close } = attempt;
    attempt = null;
    close();
    registry.updateTv(tvId, { state: "disconnected" });
  }

  function startAttempt(tvId: string, isUserInitiated: boolean): ConnectionAttempt {
    closeAttempt();
    registry.updateTv(tvId, { state: "connecting" });
    attempt = createConnectionAttempt(dependencies, {
      tvId,
      isUserInitiated,
      onLinksChanged: () => registry.updateTv(tvId, { state: "connected", remembered: true }),
      onFailed(error) {
        closeAttempt();
        if (error && isUserInitiated) markFailed(tvId, getFailureReason(error, "unreachable"));
      },
      onRemoteFailed(error) {
        // The media links stay open in both cases, since pairing must never interrupt a cast.
        const reason = getFailureReason(error, "remoteUnreachable");
        if (reason === "codeRejected") markFailed(tvId, reason);
        else reportFailure(tvId, reason);
      },
    });
    return attempt;
  }

  registry.subscribe(publishConnection);

  return {
    connection,
    failures,
    getAttempt: () => attempt,
    startAttempt,
    closeAttempt,
    markFailed,
    reportFailure,
  };
}
