import { sleep } from "../../shared/async";
import { resolveDeviceUrl } from "../addresses";
import type { UdpSocket } from "../network";
import type { SsdpDiscovery } from "../protocol";
import { createDescriptionCache } from "./descriptionCache";
import {
  buildSearchRequest,
  matchesSearchTarget,
  parseSearchReply,
  SSDP_ADDRESS,
  SSDP_PORT,
} from "./ssdpMessages";
import type { ScanContext } from "./types";

/**
 * The pauses after the first searches. A device draws a new random delay for each search, so a
 * burst brings its earliest reply forward. It also covers multicast datagrams that Wi-Fi loses.
 */
const BURST_INTERVALS_MS = [10, 10, 10, 20, 50, 900];
const REPEAT_INTERVAL_MS = 3_000;

/** Searches until `signal` aborts. Never rejects. */
export async function scanSsdp(
  discoveries: SsdpDiscovery[],
  localAddress: string,
  { io, signal, onDevice }: ScanContext,
): Promise<void> {
  const descriptions = createDescriptionCache();
  let socket: UdpSocket | null = null;

  async function handleDatagram(datagram: Uint8Array, host: string) {
    const reply = parseSearchReply(datagram);
    if (!reply) return;
    const location = resolveDeviceUrl(reply.location, host);
    const discovery = discoveries.find(({ searchTarget }) =>
      matchesSearchTarget(reply, searchTarget),
    );
    if (!location || !discovery) return;

    const cacheKey = [discovery.searchTarget, location, reply.usn].join(" ");
    const device = await descriptions.getDevice(host, cacheKey, () =>
      discovery.describeDevice({ host, location }, io, signal),
    );
    if (device) onDevice(device);
  }

  async function sendSearches() {
    socket ??= await io.network.openUdp({ localAddress, onMessage: handleDatagram });
    for (const { searchTarget } of discoveries) {
      if (signal.aborted) return;
      await socket.send(buildSearchRequest(searchTarget), SSDP_PORT, SSDP_ADDRESS);
    }
  }

  function closeSocket() {
    socket?.close();
    socket = null;
  }

  for (let searchIndex = 0; !signal.aborted; searchIndex++) {
    descriptions.removeExpiredEntries();
    // A VPN or a network change makes the socket fail. The next search opens a new one.
    await sendSearches().catch(closeSocket);
    await sleep(BURST_INTERVALS_MS[searchIndex] ?? REPEAT_INTERVAL_MS, signal);
  }
  closeSocket();
}
