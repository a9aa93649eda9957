import { z } from "zod";

import { CAPABILITIES, DEVICE_PROTOCOLS, type DiscoveredDevice } from "../../tv/types";
import { DEVICE_STATES, type FailureReason } from "./types";

/** The stored form of one service of a TV. Its pairing token is in secure storage under `id`. */
export const deviceRecordSchema = z.object({
  id: z.uuid(),
  /** Shared by all services of one TV: the `id` of the service that was found first. */
  tvId: z.uuid(),
  discoveryKey: z.string(),
  name: z.string(),
  customName: z.string().nullable(),
  protocol: z.enum(DEVICE_PROTOCOLS),
  host: z.ipv4(),
  port: z.int(),
  controlUrls: z.record(z.string(), z.string()),
  capabilities: z.array(z.enum(CAPABILITIES)),
  remembered: z.boolean(),
  firstSeenAt: z.number(),
  lastSeenAt: z.number(),
  state: z.enum(DEVICE_STATES),
});

export type DeviceRecord = z.infer<typeof deviceRecordSchema>;

/** A record plus the state that lasts only while the app runs. */
export interface Device extends DeviceRecord {
  isOnline: boolean;
  failureReason: FailureReason | null;
}

export function toDeviceRecord({ isOnline, failureReason, ...record }: Device): DeviceRecord {
  return record;
}

export function toDiscoveredDevice(device: DiscoveredDevice): DiscoveredDevice {
  const { discoveryKey, name, protocol, host, port, controlUrls, capabilities } = device;
  return { discoveryKey, name, protocol, host, port, controlUrls, capabilities };
}

/** Devices that the user never connected to or renamed stay in memory. */
export function isPersistent(device: DeviceRecord): boolean {
  return device.remembered || device.customName !== null;
}
