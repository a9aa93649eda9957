import { ignoreError, sleep } from "../../shared/async";
import { isLocalAddress } from "../addresses";
import type { TvIo } from "../network";
import type { DnsSdDiscovery } from "../protocol";
import type { DiscoveredDevice } from "../types";
import type { ScanContext } from "./types";

/** A browse reports each service once, so only a new browse shows that it is still there. */
const BROWSE_DURATION_MS = 8_000;
const CHECK_DURATION_MS = 3_000;

async function browseServices(
  discovery: DnsSdDiscovery,
  durationMs: number,
  { io, signal, onDevice }: ScanContext,
): Promise<void> {
  const stopBrowsing = io.network.browseDnsSd(discovery.serviceType, (service) => {
    const device = isLocalAddress(service.host) ? discovery.describeDevice(service) : null;
    if (device) onDevice(device);
  });
  await sleep(durationMs, signal);
  stopBrowsing();
}

/** Browses until the context's signal aborts. Never rejects. */
export async function scanDnsSd(discovery: DnsSdDiscovery, context: ScanContext): Promise<void> {
  const waitBeforeRetry = () => sleep(BROWSE_DURATION_MS, context.signal);
  while (!context.signal.aborted) {
    await browseServices(discovery, BROWSE_DURATION_MS, context).catch(waitBeforeRetry);
  }
}

/** Browses briefly for one device. Null when it does not answer. */
export async function findDnsSdDevice(
  discovery: DnsSdDiscovery,
  discoveryKey: string,
  io: TvIo,
): Promise<DiscoveredDevice | null> {
  const controller = new AbortController();
  let foundDevice: DiscoveredDevice | null = null;
  await browseServices(discovery, CHECK_DURATION_MS, {
    io,
    signal: controller.signal,
    onDevice(device) {
      if (device.discoveryKey !== discoveryKey) return;
      foundDevice = device;
      controller.abort();
    },
  }).catch(ignoreError);
  return foundDevice;
}
