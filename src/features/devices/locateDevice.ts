import { createDeferred, withTimeout } from "../../shared/async";
import type { ReadableStore } from "../../shared/store";
import { REQUEST_TIMEOUT_MS } from "../../tv/constants";
import { TvError } from "../../tv/errors";
import type { Device } from "./deviceRecord";
import type { Scanner } from "./scanner";
import type { Sightings } from "./sightings";
import type { LocalNetworkAccess } from "./types";

export interface LocatorDependencies {
  scanner: Scanner;
  sightings: Sightings;
  networkAccess: ReadableStore<LocalNetworkAccess>;
}

/**
 * Resolves with `device` at its current address. A stored address may now belong to another TV,
 * so a remembered device has to answer under its discovery key before it is sent anything.
 */
export async function locateDevice(
  { scanner, sightings, networkAccess }: LocatorDependencies,
  device: Device,
  signal: AbortSignal,
): Promise<Device> {
  // The scan finds a device that has moved, and services of the TV that have not answered yet.
  scanner.startTimedScan(REQUEST_TIMEOUT_MS);
  if (!device.remembered && device.isOnline) return device;
  // Discovery cannot run without the permission. The remote protocol's pinned key identifies the TV.
  if (device.protocol === "tvRemote" && networkAccess.getState() === "denied") return device;

  const createError = () =>
    new TvError("unreachable", `Device "${device.discoveryKey}" was not found on the network`);
  const location = createDeferred<Device>();
  const rejectLocation = () => location.reject(createError());
  const unsubscribe = sightings.subscribe((seenDevice) => {
    if (seenDevice.discoveryKey === device.discoveryKey) location.resolve(seenDevice);
  });
  signal.addEventListener("abort", rejectLocation);
  void sightings.checkDevice(device);
  try {
    return await withTimeout(location.promise, REQUEST_TIMEOUT_MS, createError);
  } finally {
    unsubscribe();
    signal.removeEventListener("abort", rejectLocation);
  }
}
