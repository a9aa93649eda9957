/** The TCP, TLS and HTTP half of TvNetwork, shared by the loopback and LAN networks. */
import { create as createAxios } from "axios";
import { once } from "node:events";
import { Agent } from "node:http";
import { createServer, type Socket } from "node:net";
import { connect as startTls } from "node:tls";

import { ignoreError, withTimeout } from "../../src/shared/async";
import { createRsaPublicKey } from "../../src/tv/clientCertificate";
import type { ConnectOptions, TcpConnection, TvNetwork } from "../../src/tv/network";
import { listenOnPort } from "./servers";

/** Starts a TCP connection. Throws when `host` is unreachable. */
type OpenSocket = (host: string, port: number) => Socket;

interface SocketRouting {
  openSocket: OpenSocket;
  /** Called for each accepted socket. Returns the address to report for its peer. */
  acceptSocket(socket: Socket): string;
}

/** An agent without keep-alive whose connections come from `openSocket`. */
export function createHttpAgent(openSocket: OpenSocket): Agent {
  return Object.assign(new Agent(), {
    createConnection(options: { host: string; port: number }, onError: (error: unknown) => void) {
      try {
        return openSocket(options.host, Number(options.port));
      } catch (error) {
        onError(error);
      }
    },
  });
}

function wrapSocket(socket: Socket, remoteAddress: string): TcpConnection {
  let isDestroyedLocally = false;
  const earlyChunks: Uint8Array[] = [];
  let deliverData = (data: Uint8Array): void => void earlyChunks.push(data);
  const closed = new Promise((resolve) => socket.once("close", resolve));
  // An error is always followed by "close", which reports it.
  socket.on("error", ignoreError).on("data", (data) => deliverData(data));
  socket.setNoDelay(true);

  return {
    remoteAddress,
    setHandlers({ onData, onClose }) {
      deliverData = (data) => {
        if (!isDestroyedLocally) onData(data);
      };
      for (const chunk of earlyChunks.splice(0)) deliverData(chunk);
      void closed.then(() => {
        if (!isDestroyedLocally) onClose(socket.errored ?? undefined);
      });
    },
    write: (data) =>
      new Promise((resolve, reject) => {
        socket.write(data, (error) => (error ? reject(error) : resolve()));
      }),
    destroy() {
      isDestroyedLocally = true;
      socket.destroy();
    },
  };
}

async function waitForConnect(socket: Socket, eventName: string, options: ConnectOptions) {
  const { host, port, timeoutMs } = options;
  const createError = () => new Error(`Connect to ${host}:${port} timed out after ${timeoutMs} ms`);
  try {
    await withTimeout(once(socket, eventName), timeoutMs, createError);
  } catch (error) {
    socket.destroy();
    throw error;
  }
}

export function createNodeSockets({
  openSocket,
  acceptSocket,
}: SocketRouting): Pick<TvNetwork, "http" | "connectTcp" | "connectTls" | "listenTcp"> {
  return {
    http: createAxios({
      proxy: false,
      httpAgent: createHttpAgent(openSocket),
      // An http agent makes Node reject https URLs, which would otherwise bypass `openSocket`.
      httpsAgent: new Agent(),
    }),

    async connectTcp(options) {
      const socket = openSocket(options.host, options.port);
      const connection = wrapSocket(socket, options.host);
      await waitForConnect(socket, "connect", options);
      return connection;
    },

    async connectTls(options) {
      const socket = startTls({
        socket: openSocket(options.host, options.port).setNoDelay(true),
        rejectUnauthorized: false,
        cert: options.identity?.certificatePem,
        key: options.identity?.privateKeyPem,
      });
      const connection = wrapSocket(socket, options.host);
      await waitForConnect(socket, "secureConnect", options);
      const { modulus, exponent } = socket.getPeerCertificate();
      const publicKey = modulus && exponent ? createRsaPublicKey(modulus, exponent) : null;
      return { ...connection, getPeerPublicKey: async () => publicKey };
    },

    async listenTcp(host, onConnection) {
      const server = createServer((socket) =>
        onConnection(wrapSocket(socket, acceptSocket(socket))),
      );
      return { port: await listenOnPort(server, host), close: () => void server.close() };
    },
  };
}
