import { createServer as createHttpServer, type IncomingMessage } from "node:http";
import { createServer as createHttpsServer } from "node:https";

import { WebSocketServer, type WebSocket } from "ws";

import { ignoreError } from "../../../src/shared/async";
import { startHeartbeat } from "./heartbeat";
import { getTlsOptions } from "./tlsServer";

/** Creates a cleartext and a TLS server, neither listening yet, that share `onConnection`. */
export async function createWebSocketServers(
  onConnection: (socket: WebSocket, request: IncomingMessage) => void,
) {
  const cleartextServer = createHttpServer();
  const tlsServer = createHttpsServer(await getTlsOptions());
  const webSocketServer = new WebSocketServer({ noServer: true });

  function acceptClient(socket: WebSocket, request: IncomingMessage): void {
    const recordPong = startHeartbeat(socket, {
      sendPing: () => socket.ping(),
      dropClient: () => socket.terminate(),
    });
    onConnection(socket.on("pong", recordPong).on("error", ignoreError), request);
  }

  for (const server of [cleartextServer, tlsServer]) {
    server.on("upgrade", (request, socket, head) =>
      webSocketServer.handleUpgrade(request, socket, head, acceptClient),
    );
  }

  return {
    cleartextServer,
    tlsServer,
    dropClients: () => webSocketServer.clients.forEach((socket) => socket.terminate()),
  };
}
