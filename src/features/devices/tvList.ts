import debounce from "lodash.debounce";

import { createStore } from "../../shared/store";
import { CAPABILITIES, type DeviceProtocol } from "../../tv/types";
import type { Device } from "./deviceRecord";
import type { DeviceRegistry } from "./registry";
import type { Tv } from "./types";

const BATCH_INTERVAL_MS = 100;

/** A Cast name is chosen by the owner; the other services often announce a model number. */
const NAME_PRIORITY: DeviceProtocol[] = ["castReceiver", "mediaRenderer", "tvRemote"];
const KIND_PRIORITY: DeviceProtocol[] = ["tvRemote", "castReceiver", "mediaRenderer"];

function findByPriority(devices: Device[], priority: DeviceProtocol[]): Device | undefined {
  return priority.flatMap((protocol) =>
    devices.filter((device) => device.protocol === protocol),
  )[0];
}

/** Combines the devices that share a `tvId`. Null when `devices` is empty. */
export function summarizeTv(devices: Device[]): Tv | null {
  const nameSource = findByPriority(devices, NAME_PRIORITY);
  const kindSource = findByPriority(devices, KIND_PRIORITY);
  if (!nameSource || !kindSource) return null;
  const lastSeen = devices.reduce((latest, device) =>
    device.lastSeenAt > latest.lastSeenAt ? device : latest,
  );
  const capabilities = devices.flatMap((device) => device.capabilities);
  return {
    id: nameSource.tvId,
    name: nameSource.customName ?? nameSource.name,
    announcedName: nameSource.name,
    primaryProtocol: kindSource.protocol,
    host: lastSeen.host,
    capabilities: CAPABILITIES.filter((capability) => capabilities.includes(capability)),
    isRemembered: nameSource.remembered,
    isOnline: devices.some((device) => device.isOnline),
    lastSeenAt: lastSeen.lastSeenAt,
    state: nameSource.state,
    failureReason: nameSource.state === "failed" ? nameSource.failureReason : null,
  };
}

function listTvs(devices: Device[]): Tv[] {
  const devicesByTvId = new Map<string, Device[]>();
  for (const device of devices) {
    devicesByTvId.set(device.tvId, [...(devicesByTvId.get(device.tvId) ?? []), device]);
  }
  return [...devicesByTvId.values()].flatMap((tvDevices) => summarizeTv(tvDevices) ?? []);
}

/** Remembered TVs stay listed while offline; others are listed only while they answer. */
export function selectTvSections(tvs: Tv[]) {
  const sections = [
    { key: "remembered", data: tvs.filter((tv) => tv.isRemembered) },
    { key: "nearby", data: tvs.filter((tv) => !tv.isRemembered && tv.isOnline) },
  ] as const;
  return sections.filter((section) => section.data.length > 0);
}

/** Publishes the first change at once and batches the changes that follow it. */
export function createTvList(registry: DeviceRegistry) {
  const tvs = createStore(listTvs(registry.getDevices()));
  const publishTvs = debounce(
    () => tvs.setState(listTvs(registry.getDevices())),
    BATCH_INTERVAL_MS,
    { leading: true, maxWait: BATCH_INTERVAL_MS },
  );
  const hasComeOnline = (tv: Tv) =>
    tv.isRemembered &&
    !tv.isOnline &&
    registry.getTvDevices(tv.id).some(({ isOnline }) => isOnline);
  const unsubscribe = registry.subscribe(() => {
    publishTvs();
    // A remembered TV answers within the batch that its own reconnect has started.
    if (tvs.getState().some(hasComeOnline)) publishTvs.flush();
  });
  return {
    tvs,
    dispose() {
      unsubscribe();
      publishTvs.cancel();
    },
  };
}
