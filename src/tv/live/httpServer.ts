/** A minimal HTTP server, one request per connection. lighttpd cannot serve an endless body. */
import { Buffer } from "buffer";

import type { TcpConnection, TcpServer, TvNetwork } from "../network";
import { createRequestParser, type HttpRequest } from "./httpRequest";

/** TVs abandon connections without closing them, so one more than this closes the oldest idle one. */
const MAX_CONNECTIONS = 8;

const ALLOWED_METHODS = "GET, HEAD, OPTIONS";
const COMMON_HEADERS = {
  "Access-Control-Allow-Origin": "*",
  "Cache-Control": "no-store",
  Connection: "close",
};
const PREFLIGHT_HEADERS = {
  "Access-Control-Allow-Methods": ALLOWED_METHODS,
  "Access-Control-Allow-Headers": "Content-Type, Accept-Encoding, Range",
};

export interface BodyWriter extends Pick<TcpConnection, "write"> {
  /** Aborts when the connection closes. */
  signal: AbortSignal;
}

export interface HttpResource {
  headers: Record<string, string>;
  /** A function writes a body of unknown length, which ends when the connection closes. */
  body: Uint8Array | ((writer: BodyWriter) => void);
}

interface HttpResponse extends HttpResource {
  status: string;
}

interface HttpServerOptions {
  network: TvNetwork;
  localAddress: string;
  /** Connections from any other address are closed unanswered. */
  clientAddress: string;
  getResource(path: string): HttpResource | null;
}

function createEmptyResponse(status: string, headers: HttpResource["headers"] = {}): HttpResponse {
  return { status, headers, body: new Uint8Array(0) };
}

function encodeHead({ status, headers, body }: HttpResponse): Uint8Array {
  const lengthHeader = typeof body === "function" ? {} : { "Content-Length": body.length };
  const headerLines = Object.entries({ ...headers, ...lengthHeader, ...COMMON_HEADERS }).map(
    ([name, value]) => `${name}: ${value}\r\n`,
  );
  return Buffer.from(`HTTP/1.1 ${status}\r\n${headerLines.join("")}\r\n`);
}

/** Closing the returned server also closes its connections. */
export async function startHttpServer(options: HttpServerOptions): Promise<TcpServer> {
  /** Ordered by last completed write, oldest first. Aborting one closes its connection. */
  const lifetimes = new Set<AbortController>();

  function getResponse({ method, path }: HttpRequest): HttpResponse {
    const resource = options.getResource(path);
    if (!resource) return createEmptyResponse("404 Not Found");
    if (method === "GET" || method === "HEAD") return { status: "200 OK", ...resource };
    if (method === "OPTIONS") return createEmptyResponse("200 OK", PREFLIGHT_HEADERS);
    return createEmptyResponse("405 Method Not Allowed", { Allow: ALLOWED_METHODS });
  }

  function acceptConnection(connection: TcpConnection) {
    if (connection.remoteAddress !== options.clientAddress) return connection.destroy();
    if (lifetimes.size >= MAX_CONNECTIONS) [...lifetimes][0]?.abort();

    const lifetime = new AbortController();
    const closeConnection = () => lifetime.abort();
    lifetimes.add(lifetime);
    lifetime.signal.addEventListener("abort", () => {
      lifetimes.delete(lifetime);
      connection.destroy();
    });

    async function write(data: Uint8Array) {
      await connection.write(data);
      if (lifetimes.delete(lifetime)) lifetimes.add(lifetime);
    }

    async function sendResponse(response: HttpResponse, includesBody: boolean) {
      await write(encodeHead(response));
      const { body } = response;
      if (includesBody) {
        if (typeof body === "function") return body({ write, signal: lifetime.signal });
        if (body.length > 0) await write(body);
      }
      closeConnection();
    }

    const parseRequest = createRequestParser();
    let isAnswered = false;
    connection.setHandlers({
      onClose: closeConnection,
      onData(chunk) {
        if (isAnswered) return;
        const request = parseRequest(chunk);
        if (request === "incomplete") return;
        isAnswered = true;
        const responseSent =
          request === "invalid"
            ? sendResponse(createEmptyResponse("400 Bad Request"), false)
            : sendResponse(getResponse(request), request.method !== "HEAD");
        responseSent.catch(closeConnection);
      },
    });
  }

  const server = await options.network.listenTcp(options.localAddress, acceptConnection);
  return {
    port: server.port,
    close() {
      server.close();
      for (const lifetime of [...lifetimes]) lifetime.abort();
    },
  };
}
