import { randomUUID } from "node:crypto";
import type { IncomingMessage } from "node:http";

import type { WebSocket } from "ws";

import { createEmitter } from "../../../src/shared/emitter";
import { replaceServerKey } from "../socket/tlsServer";
import type { TokenRemoteSimulator } from "../socket/types";
import { createWebSocketServers } from "../socket/webSocketServer";
import type { SimulatedTv } from "../types";
import { createUdn, startUpnpDevice } from "../upnp";
import { parseButtonMessage } from "./buttons";
import { serveSsap } from "./ssapService";

const CLEARTEXT_PORT = 3000;
const TLS_PORT = 3001;
const UPNP_PORT = 1990;
const CLOSE_POLICY_VIOLATION = 1008;

export interface WebosQuirks {
  /** An old set, which listens only on the cleartext port. */
  hasNoTls?: boolean;
  /** Leaves `deviceUUID` out of the hello reply. */
  omitsDeviceUuid?: boolean;
  /** Names this address, instead of its own, in the URL of the pointer socket. */
  pointerSocketHost?: string;
}

export async function startWebosRemote(
  tv: SimulatedTv,
  quirks: WebosQuirks = {},
): Promise<TokenRemoteSimulator> {
  const udn = createUdn(`webos:${tv.name}`);
  const pointerPath = `/resources/${randomUUID()}/netinput.pointer.sock`;
  const permissionsByClientKey = new Map<string, string[]>();
  const receivedTokens: string[] = [];
  const messages = createEmitter<string>();

  /** Based on the Host header, so that clients on the real loopback port can follow it too. */
  function getPointerSocketUrl({ headers, socket }: IncomingMessage): string {
    const url = new URL(`${"encrypted" in socket ? "wss" : "ws"}://${headers.host}${pointerPath}`);
    if (quirks.pointerSocketHost) url.hostname = quirks.pointerSocketHost;
    return url.href;
  }

  function pressButton(text: string): void {
    const key = parseButtonMessage(text);
    if (key) tv.pressKey(key);
  }

  function acceptClient(socket: WebSocket, request: IncomingMessage): void {
    if (request.headers.origin) return socket.close(CLOSE_POLICY_VIOLATION, "invalid origin");
    socket.on("message", (data) => messages.emit(String(data)));
    if (request.url === pointerPath) {
      socket.on("message", (data) => pressButton(String(data)));
      return;
    }
    serveSsap(socket, {
      tv,
      deviceUuid: quirks.omitsDeviceUuid ? undefined : udn.replace("uuid:", ""),
      permissionsByClientKey,
      onClientKey: (clientKey) => receivedTokens.push(clientKey),
      getPointerSocketUrl: () => getPointerSocketUrl(request),
    });
  }

  const { cleartextServer, tlsServer, dropClients } = await createWebSocketServers(acceptClient);
  const startListening = (isSecure: boolean) =>
    isSecure
      ? tv.host.listen(tlsServer, TLS_PORT)
      : tv.host.listen(cleartextServer, CLEARTEXT_PORT);

  let binding = await startListening(!quirks.hasNoTls);
  await startUpnpDevice(tv, {
    searchTarget: "urn:lge-com:service:webos-second-screen:1",
    deviceType: "urn:schemas-upnp-org:device:Basic:1",
    port: UPNP_PORT,
    udn,
  });

  return {
    loopbackPort: binding.loopbackPort,
    receivedTokens,
    messages,
    forgetClients() {
      permissionsByClientKey.clear();
      dropClients();
    },
    replaceServerKey: () => replaceServerKey(tlsServer),
    async setTlsEnabled(isEnabled) {
      await binding.close();
      binding = await startListening(isEnabled);
    },
  };
}
