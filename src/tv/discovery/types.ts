import type { TvIo } from "../network";
import type { DiscoveredDevice } from "../types";

export interface ScanContext {
  io: TvIo;
  /** Ends the scan. The scanner then releases its sockets and timers. */
  signal: AbortSignal;
  onDevice(device: DiscoveredDevice): void;
}
