import * as fc from "fast-check";
import { describe, expect, test } from "vitest";

import { isTvError } from "../../../src/tv/errors";
import {
  createWebSocketDecoder,
  encodeWebSocketFrame,
  OPCODES,
} from "../../../src/tv/socket/webSocketFrames";
import {
  createUpgradeDecoder,
  encodeUpgradeRequest,
} from "../../../src/tv/socket/webSocketHandshake";
import {
  chunkSizesArbitrary,
  createMangledArbitrary,
  decodeInChunks,
  encodeServerFrame,
  encodeTextFrame,
  PROPERTY_OPTIONS,
} from "./support/streams";

/** The example of RFC 6455, section 1.3. */
const NONCE = "dGhlIHNhbXBsZSBub25jZQ==";
const ACCEPT = "s3pPLMBiTxaQ9kYGzzhZRbK+xOo=";
const RESPONSE = `HTTP/1.1 101 Switching Protocols\r\nSec-WebSocket-Accept: ${ACCEPT}\r\n\r\n`;

function readAfterUpgrade(response: string | Buffer, chunkSizes?: number[]): string {
  const chunks = decodeInChunks(createUpgradeDecoder(NONCE), Buffer.from(response), chunkSizes);
  return Buffer.concat(chunks).toString();
}

function decodeFrames(...frames: Buffer[]) {
  return decodeInChunks(createWebSocketDecoder(), Buffer.concat(frames));
}

describe("handshake", () => {
  test("sends no Origin header", () => {
    const request = encodeUpgradeRequest({ host: "127.0.0.2", port: 3001, path: "/" }, NONCE);
    expect(Buffer.from(request).toString()).not.toMatch(/^origin:/im);
  });

  test("passes on the bytes after the response, however the stream is split", () => {
    const property = fc.property(chunkSizesArbitrary, (chunkSizes) => {
      expect(readAfterUpgrade(`${RESPONSE}frames\r\n\r\n`, chunkSizes)).toBe("frames\r\n\r\n");
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test("accepts header names in any case and spacing", () => {
    expect(readAfterUpgrade(`HTTP/1.1 101\r\nsec-websocket-accept:${ACCEPT} \r\n\r\nx`)).toBe("x");
  });

  test.each([
    ["another status", "HTTP/1.1 403 Forbidden\r\n\r\n", /HTTP status 403/],
    ["a wrong accept value", RESPONSE.replace("s3pP", "AAAA"), /does not match/],
    ["a header that never ends", "HTTP/1.1 101\r\n" + "X: y\r\n".repeat(2_000), /exceeds/],
  ])("rejects %s", (_name, response, expectedMessage) => {
    expect(() => readAfterUpgrade(response, [100])).toThrow(expectedMessage);
  });

  test("throws nothing but a TvError on a mangled response", () => {
    const property = fc.property(createMangledArbitrary(Buffer.from(RESPONSE)), (response) => {
      try {
        readAfterUpgrade(response, [7]);
      } catch (error) {
        expect(isTvError(error, "invalidResponse")).toBe(true);
      }
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe("frames", () => {
  test("encodes the masked example of RFC 6455, section 5.7", () => {
    const mask = Buffer.from("37fa213d", "hex");
    const frame = encodeWebSocketFrame(OPCODES.text, Buffer.from("Hello"), mask);
    expect(Buffer.from(frame).toString("hex")).toBe("818537fa213d7f9f4d5158");
  });

  test("reassembles text that is fragmented inside a character and around a ping", () => {
    const bytes = Buffer.from("日本");
    const messages = decodeFrames(
      encodeServerFrame(0x01, bytes.subarray(0, 2)),
      encodeServerFrame(0x89, "ping"),
      encodeServerFrame(0x80, bytes.subarray(2)),
    );
    expect(messages).toMatchObject([{ type: "ping" }, { type: "text", text: "日本" }]);
  });

  test("skips a fragmented binary message", () => {
    const binaryFrames = [encodeServerFrame(0x02, "a"), encodeServerFrame(0x80, "b")];
    expect(decodeFrames(...binaryFrames, encodeTextFrame("c"))).toEqual([
      { type: "text", text: "c" },
    ]);
  });

  test("limits the total size of a fragmented message", () => {
    const fragment = "x".repeat(40_000);
    const frames = [encodeServerFrame(0x01, fragment), encodeServerFrame(0x00, fragment)];
    expect(() => decodeFrames(...frames)).toThrow(/exceeds/);
  });

  test("ends the stream at a close frame", () => {
    expect(() => decodeFrames(encodeServerFrame(0x88, ""))).toThrow(/closed the WebSocket/);
  });
});
