/** Runs on the lab's phone, where multicast reaches no real network. */
import { Bonjour } from "bonjour-service";

import { createLanNetwork } from "../../dev/network/lanNetwork";
import type { DnsSdService } from "../../src/tv/network";

export { getLabVariable } from "./lab/environment";

export const getPhoneAddress = () => createLanNetwork().phoneAddress;

export function publishService(
  type: string,
  { instanceName, port, txt }: Omit<DnsSdService, "host">,
) {
  new Bonjour().publish({ type, name: instanceName, port, txt });
}

export function findService(type: string): Promise<DnsSdService> {
  return new Promise((resolve) => createLanNetwork().phone.browseDnsSd(type, resolve));
}
