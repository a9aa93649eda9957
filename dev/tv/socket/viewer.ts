/** What a person does to connect a phone to a simulated TV, for tests and benchmarks. */
import { createDeferred } from "../../../src/shared/async";
import type { DeviceGateway } from "../../../src/tv/deviceGateway";
import type { DiscoveredDevice, LinkInfo } from "../../../src/tv/types";
import type { SimulatedTv, TvDialog } from "../types";

/** Scans until the first device answers. */
export async function discoverDevice(gateway: DeviceGateway, localAddress: string) {
  const { promise, resolve } = createDeferred<DiscoveredDevice>();
  const unsubscribe = gateway.subscribe((event) => {
    if (event.type === "deviceSeen") resolve(event.device);
  });
  await gateway.discover({ localAddress, knownDevices: [] });
  const device = await promise.finally(unsubscribe);
  await gateway.stopDiscovery();
  return device;
}

export function waitForDialog({ screen }: SimulatedTv): Promise<TvDialog> {
  const { promise, resolve } = createDeferred<TvDialog>();
  function checkScreen(): void {
    const { dialog } = screen.getState();
    if (dialog) resolve(dialog);
  }
  checkScreen();
  return promise.finally(screen.subscribe(checkScreen));
}

/** Types the code that the TV shows, or accepts its prompt. */
export async function acceptPairing(
  gateway: DeviceGateway,
  discoveryKey: string,
  tv: SimulatedTv,
): Promise<LinkInfo> {
  const dialog = await waitForDialog(tv);
  if (dialog.kind === "code") return gateway.pair(discoveryKey, dialog.code);
  tv.answerApproval(true);
  return gateway.pair(discoveryKey, null);
}
