import type { WifiMonitor } from "../../../shared/system";
import { getMediaLinks } from "../../devices/mediaRoute";
import type { TvConnection, TvConnector } from "../../devices/types";
import type { MediaRequest, SessionPlan } from "../sessionDriver";
import { SessionError } from "../sessionError";

export type CastConnector = Pick<TvConnector, "connection" | "reconnect" | "addDisconnectHook">;
export type SessionTarget = Pick<MediaRequest, "link" | "tvAddress" | "localAddress">;

/** Returns a function that finds the session's link and both addresses as they are now. */
export function createTargetResolver(
  connector: CastConnector,
  wifi: WifiMonitor,
  plan: SessionPlan,
) {
  let pendingReconnect: Promise<TvConnection> | null = null;

  function reconnectTv(): Promise<TvConnection> {
    pendingReconnect ??= connector.reconnect().finally(() => (pendingReconnect = null));
    return pendingReconnect;
  }

  return async function resolveTarget(needsReconnect: boolean): Promise<SessionTarget> {
    const localAddress = wifi.getState().address;
    if (localAddress === null) throw new SessionError("wifiLost");

    const openConnection = needsReconnect ? null : connector.connection.getState();
    const connection = openConnection ?? (await reconnectTv());
    const link = getMediaLinks(connection, plan.kind).find(
      ({ discoveryKey }) => discoveryKey === plan.link.discoveryKey,
    );
    if (!link) throw new SessionError("tvUnreachable");
    return { link, tvAddress: connection.host, localAddress };
  };
}
