import { createEmitter } from "../../shared/emitter";
import { createUuid, type GetRandomBytes } from "../../shared/random";
import type { Database } from "../../shared/storage/types";
import type { DiscoveredDevice } from "../../tv/types";
import {
  deviceRecordSchema,
  isPersistent,
  toDeviceRecord,
  type Device,
  type DeviceRecord,
} from "./deviceRecord";

const MAX_DEVICE_COUNT = 200;

/** The fields that hold the same value on every device of a TV. */
type TvFields = Pick<Device, "tvId" | "customName" | "remembered" | "state" | "failureReason">;

export type DeviceRegistry = ReturnType<typeof createDeviceRegistry>;

export const NEW_TV_FIELDS = {
  customName: null,
  remembered: false,
  state: "discovered",
  failureReason: null,
} as const;

export function getTvFields(device: Device): TvFields {
  const { tvId, customName, remembered, state, failureReason } = device;
  return { tvId, customName, remembered, state, failureReason };
}

/** Leaves out `lastSeenAt`, which changes with every sighting. */
function serializeStableFields(record: DeviceRecord): string {
  return JSON.stringify({ ...record, lastSeenAt: undefined });
}

/** All known devices by discovery key, in the order in which they were first seen. */
export function createDeviceRegistry(database: Database, getRandomBytes: GetRandomBytes) {
  const collection = database.openCollection("devices", deviceRecordSchema);
  const changes = createEmitter();
  const devices = new Map<string, Device>();

  const records = collection.getAll();
  records.sort((first, second) => first.firstSeenAt - second.firstSeenAt);
  for (const record of records) {
    const state = record.remembered ? "disconnected" : "discovered";
    devices.set(record.discoveryKey, { ...record, state, isOnline: false, failureReason: null });
  }

  const getDevices = () => [...devices.values()];
  const getTvDevices = (tvId: string) => getDevices().filter((device) => device.tvId === tvId);

  /** Also resolves the id of a TV that has since been merged into another. */
  function findTvId(id: string | null): string | null {
    return getDevices().find((device) => device.tvId === id || device.id === id)?.tvId ?? null;
  }

  function storeDevice(device: Device) {
    devices.set(device.discoveryKey, device);
    if (!isPersistent(device)) return collection.remove(device.id);
    const record = toDeviceRecord(device);
    const storedRecord = collection.get(device.id);
    if (!storedRecord || serializeStableFields(storedRecord) !== serializeStableFields(record)) {
      collection.put(device.id, record);
    }
  }

  function removeDevice(device: Device) {
    devices.delete(device.discoveryKey);
    collection.remove(device.id);
    changes.emit();
  }

  /** Adds a service to the TV of `sibling`, or as a new TV. Does nothing if the registry is full. */
  function addDevice(discovered: DiscoveredDevice, sibling?: Device) {
    if (devices.size >= MAX_DEVICE_COUNT) {
      const evictable = getDevices().find((device) => !device.isOnline && !isPersistent(device));
      if (!evictable) return;
      removeDevice(evictable);
    }
    const id = createUuid(getRandomBytes);
    const tvFields = sibling ? getTvFields(sibling) : { ...NEW_TV_FIELDS, tvId: id };
    const timestamps = { firstSeenAt: Date.now(), lastSeenAt: Date.now() };
    storeDevice({ id, ...tvFields, ...discovered, ...timestamps, isOnline: true });
    changes.emit();
  }

  function updateDevice(discoveryKey: string, fields: Partial<Omit<Device, keyof TvFields>>) {
    const device = devices.get(discoveryKey);
    if (!device) return;
    storeDevice({ ...device, ...fields });
    changes.emit();
  }

  function updateTv(tvId: string, fields: Partial<TvFields>) {
    for (const device of getTvDevices(tvId)) storeDevice({ ...device, ...fields });
    changes.emit();
  }

  function saveLastSeenTimes() {
    for (const device of getDevices().filter(isPersistent)) {
      const isSaved = collection.get(device.id)?.lastSeenAt === device.lastSeenAt;
      if (!isSaved) collection.put(device.id, toDeviceRecord(device));
    }
  }

  return {
    subscribe: changes.subscribe,
    getDevice: (discoveryKey: string) => devices.get(discoveryKey),
    getDevices,
    getTvDevices,
    findTvId,
    addDevice,
    removeDevice,
    updateDevice,
    updateTv,
    saveLastSeenTimes,
    /** Also deletes the records that failed validation. */
    clearStorage: collection.clear,
  };
}
