import type { DnsSdService } from "../network";
import type { LinkContext, TvLink, TvProtocol } from "../protocol";
import { parseCredential } from "../socket/credentials";
import { createKeySender } from "../socket/keySender";
import type { DiscoveredDevice } from "../types";
import { startPairing } from "./pairing";
import { credentialSchema, openRemoteSession, type AndroidTvCredential } from "./session";

const PROTOCOL_ID = "androidTv";

function describeDevice({ host, port, instanceName, txt }: DnsSdService): DiscoveredDevice {
  // Without a Bluetooth address the instance name has to do; DNS-SD keeps it unique on a network.
  const deviceId = txt.bt?.toLowerCase() || instanceName;
  return {
    discoveryKey: `${PROTOCOL_ID}:${deviceId}`,
    name: instanceName,
    protocol: "tvRemote",
    host,
    port,
    controlUrls: {},
    capabilities: ["remote"],
  };
}

async function openLink(
  device: DiscoveredDevice,
  credential: AndroidTvCredential,
  context: LinkContext,
): Promise<TvLink> {
  const openSession = () => openRemoteSession(device, credential, context);
  return { keys: { sendKey: createKeySender(await openSession(), openSession) } };
}

export const androidTvProtocol = {
  id: PROTOCOL_ID,
  discovery: { kind: "dnsSd", serviceType: "androidtvremote2", describeDevice },

  async connect(device, context) {
    if (context.credential !== null) {
      const credential = parseCredential(context.credential, credentialSchema);
      return { status: "connected", link: await openLink(device, credential, context) };
    }

    const submitCode = await startPairing(device.host, context);

    async function completePairing(code: string | null): Promise<TvLink> {
      const credential = await submitCode(code ?? "");
      context.onCredentialIssued(JSON.stringify(credential));
      return openLink(device, credential, context);
    }

    return { status: "pairing", pairing: { method: "code", completePairing } };
  },
} satisfies TvProtocol;
