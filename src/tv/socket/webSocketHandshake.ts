import { sha1 } from "@noble/hashes/legacy.js";
import { utf8ToBytes } from "@noble/hashes/utils.js";
import { Buffer } from "buffer";

import { TvError } from "../errors";
import type { StreamDecoder } from "./frames";

/** RFC 6455, section 1.3. */
const ACCEPT_GUID = "258EAFA5-E914-47DA-95CA-C5AB0DC85B11";
const HEADER_TERMINATOR = "\r\n\r\n";
const MAX_RESPONSE_HEADER_BYTES = 8_192;

export interface WebSocketTarget {
  host: string;
  port: number;
  /** Percent-encoded, including the query. */
  path: string;
}

/** Has no Origin header: LG TVs close a connection that has one. */
export function encodeUpgradeRequest({ host, port, path }: WebSocketTarget, nonce: string) {
  const lines = [
    `GET ${path} HTTP/1.1`,
    `Host: ${host}:${port}`,
    "Upgrade: websocket",
    "Connection: Upgrade",
    `Sec-WebSocket-Key: ${nonce}`,
    "Sec-WebSocket-Version: 13",
  ];
  return utf8ToBytes(lines.join("\r\n") + HEADER_TERMINATOR);
}

function assertUpgradeResponse(header: string, nonce: string): void {
  const status = /^HTTP\/1\.[01] +(\d{3})/.exec(header)?.[1] ?? "none";
  if (status !== "101") {
    throw new TvError("invalidResponse", `WebSocket upgrade failed with HTTP status ${status}`);
  }
  const expectedAccept = Buffer.from(sha1(utf8ToBytes(nonce + ACCEPT_GUID))).toString("base64");
  if (/^sec-websocket-accept:(.*)$/im.exec(header)?.[1]?.trim() !== expectedAccept) {
    throw new TvError("invalidResponse", "Sec-WebSocket-Accept does not match Sec-WebSocket-Key");
  }
}

/** Verifies the upgrade response, then emits the rest of the stream, starting with any remainder. */
export function createUpgradeDecoder(nonce: string): StreamDecoder<Uint8Array> {
  let response: Buffer | null = Buffer.alloc(0);

  return (chunk, emit) => {
    if (!response) return emit(chunk);

    response = Buffer.concat([response, chunk]);
    const headerLength = response.indexOf(HEADER_TERMINATOR);
    if (headerLength === -1) {
      if (response.length <= MAX_RESPONSE_HEADER_BYTES) return;
      const message = `WebSocket response header exceeds ${MAX_RESPONSE_HEADER_BYTES} bytes`;
      throw new TvError("invalidResponse", message);
    }

    assertUpgradeResponse(response.toString("latin1", 0, headerLength), nonce);
    const remainder = response.subarray(headerLength + HEADER_TERMINATOR.length);
    response = null;
    emit(remainder);
  };
}
