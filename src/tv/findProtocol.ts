import type { TvProtocol } from "./protocol";
import type { DiscoveredDevice } from "./types";

/** Returns the protocol whose id is the prefix of the device's discovery key. */
export function findProtocol(
  protocols: readonly TvProtocol[],
  { discoveryKey }: DiscoveredDevice,
): TvProtocol | undefined {
  return protocols.find((protocol) => discoveryKey.startsWith(`${protocol.id}:`));
}
