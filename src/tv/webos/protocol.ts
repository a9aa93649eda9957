import type { TvProtocol } from "../protocol";
import { connectWithPrompt } from "../socket/promptPairing";
import { PROTOCOL_ID, webosDiscovery } from "./discovery";
import { startHandshake } from "./handshake";

export const webosProtocol = {
  id: PROTOCOL_ID,
  discovery: webosDiscovery,
  connect: (device, context) =>
    connectWithPrompt(context, (options) => startHandshake(device, options, context)),
} satisfies TvProtocol;
