import { randomInt } from "node:crypto";
import type { IncomingMessage, ServerResponse } from "node:http";

import type { WebSocket } from "ws";

import { createEmitter } from "../../../src/shared/emitter";
import { escapeXmlText } from "../../../src/tv/xml";
import { askViewer } from "../socket/approval";
import { replaceServerKey } from "../socket/tlsServer";
import type { TokenRemoteSimulator } from "../socket/types";
import { createWebSocketServers } from "../socket/webSocketServer";
import type { SimulatedTv } from "../types";
import { createUdn, startUpnpDevice } from "../upnp";
import { createKeyHandler } from "./keys";

const API_PORT = 8001;
const TLS_PORT = 8002;
const UPNP_PORT = 7676;
const DEVICE_TYPE = "urn:samsung.com:device:RemoteControlReceiver:1";
const CHANNEL_PATH = "/api/v2/channels/samsung.remote.control";

export interface SamsungQuirks {
  modelName?: string;
  /** A 2016 set: no TLS and no token. It remembers the names of the clients it allowed. */
  hasNoTls?: boolean;
  isFrameTv?: boolean;
  /** Answers every key with ms.error, like the 2016 sets that use the encrypted protocol. */
  rejectsKeys?: boolean;
}

export async function startSamsungRemote(
  tv: SimulatedTv,
  quirks: SamsungQuirks = {},
): Promise<TokenRemoteSimulator> {
  const { modelName = "QE55Q80T", isFrameTv = false } = quirks;
  /** Tokens, or client names when there is no TLS. */
  const allowedClients = new Set<string | null>();
  const receivedTokens: string[] = [];
  const messages = createEmitter<string>();

  function serveDeviceInfo(_request: IncomingMessage, response: ServerResponse): void {
    const device = {
      type: "Samsung SmartTV",
      udn: createUdn(`samsung-api:${tv.name}`),
      name: escapeXmlText(tv.name),
      modelName,
      TokenAuthSupport: tlsBinding ? "true" : undefined,
      FrameTVSupport: String(isFrameTv),
    };
    response.setHeader("Content-Type", "application/json; charset=utf-8");
    response.end(JSON.stringify({ device }));
  }

  async function acceptClient(socket: WebSocket, request: IncomingMessage): Promise<void> {
    const sendEvent = (event: string, data?: object) =>
      socket.send(JSON.stringify({ event, data }));
    const { pathname, searchParams } = new URL(request.url ?? "", "ws://tv");
    const clientName = Buffer.from(searchParams.get("name") ?? "", "base64").toString();
    const token = searchParams.get("token");
    const isSecure = "encrypted" in request.socket;
    if (token) receivedTokens.push(token);

    function refuseClient(): void {
      sendEvent("ms.channel.unauthorized");
      socket.close();
    }

    if (pathname !== CHANNEL_PATH || (tlsBinding && !isSecure)) return refuseClient();
    // Real sets send unrelated events before the connect event.
    sendEvent("ed.edenTV.update", { update_type: "ed.edenApp.update" });

    let issuedToken: string | undefined;
    if (!allowedClients.has(isSecure ? token : clientName)) {
      if (!(await askViewer(tv, clientName, socket))) return refuseClient();
      if (isSecure) issuedToken = String(randomInt(10_000_000, 100_000_000));
      allowedClients.add(issuedToken ?? clientName);
    }

    const handleKeyMessage = createKeyHandler(tv, isFrameTv);
    socket.on("message", (data) => {
      messages.emit(String(data));
      if (!quirks.rejectsKeys) return handleKeyMessage(String(data));
      sendEvent("ms.error", { message: "unrecognized method value : ms.remote.control" });
    });
    sendEvent("ms.channel.connect", { clients: [], token: issuedToken });
  }

  const { cleartextServer, tlsServer, dropClients } = await createWebSocketServers(acceptClient);
  const apiBinding = await tv.host.listen(cleartextServer.on("request", serveDeviceInfo), API_PORT);
  let tlsBinding = quirks.hasNoTls ? null : await tv.host.listen(tlsServer, TLS_PORT);
  await startUpnpDevice(tv, {
    searchTarget: DEVICE_TYPE,
    deviceType: DEVICE_TYPE,
    port: UPNP_PORT,
    udn: createUdn(`samsung-upnp:${tv.name}`),
    modelName,
  });

  return {
    loopbackPort: (tlsBinding ?? apiBinding).loopbackPort,
    receivedTokens,
    messages,
    forgetClients() {
      allowedClients.clear();
      dropClients();
    },
    replaceServerKey: () => replaceServerKey(tlsServer),
    async setTlsEnabled(isEnabled) {
      dropClients();
      await tlsBinding?.close();
      tlsBinding = isEnabled ? await tv.host.listen(tlsServer, TLS_PORT) : null;
    },
  };
}
