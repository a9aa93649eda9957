import type { Device } from "./deviceRecord";
import { getTvFields, type DeviceRegistry } from "./registry";

/** Links, settings and history refer to a TV by id, so the TV that is most in use keeps its id. */
function getMergePriority(device: Device): number {
  if (device.state === "connected" || device.state === "connecting") return 2;
  return device.remembered ? 1 : 0;
}

/** Makes one TV of the TVs of two devices and returns all its devices. */
export function mergeTvs(registry: DeviceRegistry, first: Device, second: Device): Device[] {
  const [target, source] =
    getMergePriority(first) > getMergePriority(second) ? [first, second] : [second, first];
  const fields = {
    ...getTvFields(target),
    customName: target.customName ?? source.customName,
    remembered: target.remembered || source.remembered,
  };
  registry.updateTv(source.tvId, fields);
  registry.updateTv(target.tvId, fields);
  return registry.getTvDevices(target.tvId);
}

/**
 * Philips TVs give their renderer a new UDN at every power-on. Once the TV of `discoveryKey` has
 * an online renderer, this removes its offline ones, which would otherwise accumulate.
 */
export function removeReplacedDevices(registry: DeviceRegistry, discoveryKey: string) {
  const tvId = registry.getDevice(discoveryKey)?.tvId;
  const renderers = registry
    .getDevices()
    .filter((device) => device.tvId === tvId && device.protocol === "mediaRenderer");
  if (!renderers.some((renderer) => renderer.isOnline)) return;
  renderers.filter((renderer) => !renderer.isOnline).forEach(registry.removeDevice);
}
