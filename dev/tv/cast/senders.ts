import type { TLSSocket } from "node:tls";

import { parseJson } from "../../../src/shared/json";
import {
  createCastDecoder,
  encodeCastFrame,
  NAMESPACES,
  PLATFORM_ID,
} from "../../../src/tv/cast/framing";
import { startHeartbeat } from "../socket/heartbeat";
import { readMessages } from "../socket/tlsServer";
import { requestSchema, type ReceiverReply, type SenderRequest } from "./requests";

const BROADCAST_ID = "*";

export interface IncomingRequest {
  socket: TLSSocket;
  destinationId: string;
  namespace: string;
  request: SenderRequest;
  sendReply(reply: ReceiverReply): void;
}

/** The transport of a receiver: sockets, their virtual connections, and the heartbeat. */
export function createSenderRegistry(onRequest: (incoming: IncomingRequest) => void) {
  const connectedIdsBySocket = new Map<TLSSocket, Set<string>>();

  function sendMessage(
    socket: TLSSocket,
    route: { sourceId: string; destinationId: string; namespace: string },
    payload: ReceiverReply,
  ): void {
    socket.write(encodeCastFrame({ ...route, payloadText: JSON.stringify(payload) }));
  }

  function acceptSender(socket: TLSSocket): void {
    const connectedIds = new Set<string>();
    connectedIdsBySocket.set(socket, connectedIds);
    socket.once("close", () => connectedIdsBySocket.delete(socket));

    const heartbeatRoute = {
      sourceId: PLATFORM_ID,
      destinationId: BROADCAST_ID,
      namespace: NAMESPACES.heartbeat,
    };
    const recordPong = startHeartbeat(socket, {
      sendPing: () => sendMessage(socket, heartbeatRoute, { type: "PING" }),
      dropClient: () => socket.destroy(),
    });

    readMessages(socket, createCastDecoder(), (message) => {
      const { sourceId, destinationId, namespace } = message;
      const request = parseJson(message.payloadText, requestSchema);
      if (!request) return;
      const replyRoute = { sourceId: destinationId, destinationId: sourceId, namespace };

      if (namespace === NAMESPACES.heartbeat) {
        if (request.type === "PING") sendMessage(socket, replyRoute, { type: "PONG" });
        else recordPong();
      } else if (namespace === NAMESPACES.connection) {
        if (request.type === "CONNECT") connectedIds.add(destinationId);
        else connectedIds.delete(destinationId);
      } else if (connectedIds.has(destinationId)) {
        const sendReply = (reply: ReceiverReply) =>
          sendMessage(socket, replyRoute, { requestId: request.requestId, ...reply });
        onRequest({ socket, destinationId, namespace, request, sendReply });
      }
    });
  }

  /** Sends `payload` to every sender that has a virtual connection to `sourceId`. */
  function broadcast(sourceId: string, namespace: string, payload: ReceiverReply): void {
    const route = { sourceId, destinationId: BROADCAST_ID, namespace };
    for (const [socket, connectedIds] of connectedIdsBySocket) {
      if (connectedIds.has(sourceId)) sendMessage(socket, route, { requestId: 0, ...payload });
    }
  }

  return { acceptSender, broadcast };
}
