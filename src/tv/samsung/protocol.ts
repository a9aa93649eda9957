import { TvError } from "../errors";
import type { TvIo } from "../network";
import type { TvProtocol } from "../protocol";
import { connectWithPrompt } from "../socket/promptPairing";
import type { DiscoveredDevice } from "../types";
import { API_PORT, fetchDeviceInfo, type SamsungDeviceInfo } from "./deviceInfo";
import { startHandshake } from "./handshake";

const PROTOCOL_ID = "samsung";

function getDiscoveryKey({ udn }: SamsungDeviceInfo): string {
  return `${PROTOCOL_ID}:${udn}`;
}

async function describeDevice(
  { host }: { host: string },
  { network }: TvIo,
  signal?: AbortSignal,
): Promise<DiscoveredDevice | null> {
  const info = await fetchDeviceInfo(network, host, signal);
  if (!info) return null;
  return {
    discoveryKey: getDiscoveryKey(info),
    name: info.name || host,
    protocol: "tvRemote",
    host,
    port: API_PORT,
    controlUrls: {},
    capabilities: ["remote"],
  };
}

export const samsungProtocol = {
  id: PROTOCOL_ID,
  discovery: {
    kind: "ssdp",
    searchTarget: "urn:samsung.com:device:RemoteControlReceiver:1",
    describeDevice,
    describeKnownDevice: describeDevice,
  },

  connect: ({ host, discoveryKey }, context) =>
    connectWithPrompt(context, async (options) => {
      // Checked with TLS too, because TVs of one brand can share a certificate.
      const info = await fetchDeviceInfo(context.network, host, context.signal);
      if (!info || getDiscoveryKey(info) !== discoveryKey) {
        throw new TvError("unreachable", `The device at ${host} is not ${discoveryKey}`);
      }
      return startHandshake(host, info, options, context);
    }),
} satisfies TvProtocol;
