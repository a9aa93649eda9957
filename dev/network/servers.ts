import { once } from "node:events";
import type { AddressInfo, Server, Socket } from "node:net";

import { ignoreError } from "../../src/shared/async";

export const LOOPBACK_ADDRESS = "127.0.0.1";

/** Resolves with the bound port. `port` 0 picks a free one. */
export async function listenOnPort(server: Server, host = LOOPBACK_ADDRESS, port = 0) {
  await once(server.listen(port, host), "listening");
  return (server.address() as AddressInfo).port;
}

export function createSocketSet() {
  const sockets = new Set<Socket>();
  return {
    addSocket(socket: Socket): Socket {
      sockets.add(socket);
      return socket.once("close", () => sockets.delete(socket));
    },
    getOpenSockets: () => [...sockets].filter((socket) => !socket.destroyed),
    destroySockets: () => sockets.forEach((socket) => socket.destroy()),
  };
}

export interface RunningServer {
  port: number;
  dropConnections(): void;
  /** Idempotent. Closes the open connections too. */
  close(): Promise<void>;
}

export async function startServer(
  server: Server,
  host?: string,
  port?: number,
): Promise<RunningServer> {
  const connections = createSocketSet();
  // A peer that resets its connection must not crash the process.
  server.on("connection", (socket) => connections.addSocket(socket).on("error", ignoreError));
  return {
    port: await listenOnPort(server, host, port),
    dropConnections: connections.destroySockets,
    close: () =>
      new Promise((resolve) => {
        server.close(() => resolve());
        connections.destroySockets();
      }),
  };
}
