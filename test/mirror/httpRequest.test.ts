import * as fc from "fast-check";
import { describe, expect, it } from "vitest";

import { createRequestParser } from "../../src/tv/live/httpRequest";

const RUN_OPTIONS = { seed: 7, numRuns: 300 };
const REQUEST = "GET /a/screen.ts HTTP/1.1\r\nHost: phone\r\nRange: bytes=0-\r\n\r\n";

function parseChunks(chunks: Uint8Array[]) {
  const parseChunk = createRequestParser();
  return chunks.map(parseChunk).find((result) => result !== "incomplete") ?? "incomplete";
}

const parseText = (text: string) => parseChunks([Buffer.from(text)]);

function splitBytes(bytes: Uint8Array, offsets: number[]): Uint8Array[] {
  const starts = [0, ...offsets].sort((first, second) => first - second);
  return starts.map((start, index) => bytes.subarray(start, starts[index + 1]));
}

const mutatedRequests = fc
  .array(fc.tuple(fc.nat(REQUEST.length - 1), fc.nat(255)), { maxLength: 4 })
  .map((mutations) => {
    const bytes = Buffer.from(REQUEST);
    for (const [offset, value] of mutations) bytes[offset] = value;
    return bytes;
  });

describe("the live server's request parser", () => {
  it.each([
    ["an ordinary request", REQUEST],
    ["HTTP/1.0 without headers", "GET /a/screen.ts HTTP/1.0\r\n\r\n"],
    ["bare line feeds", "GET /a/screen.ts HTTP/1.1\nHost: phone\n\n"],
    ["leading blank lines", `\r\n\r\n${REQUEST}`],
    ["a lower-case method", "get /a/screen.ts HTTP/1.1\r\n\r\n"],
    ["a query", "GET /a/screen.ts?time=1 HTTP/1.1\r\n\r\n"],
    ["an absolute URL", "GET http://192.168.1.10:4000/a/screen.ts HTTP/1.1\r\n\r\n"],
    ["a header that is not ASCII", "GET /a/screen.ts HTTP/1.1\r\nFriendlyName: 客厅\r\n\r\n"],
  ])("reads %s", (_description, text) => {
    expect(parseText(text)).toEqual({ method: "GET", path: "/a/screen.ts" });
  });

  it("waits for the blank line", () => {
    expect(parseText(REQUEST.slice(0, -1))).toBe("incomplete");
  });

  it("rejects another protocol", () => {
    expect(parseText("DESCRIBE /a/screen.ts RTSP/1.0\r\n\r\n")).toBe("invalid");
  });

  it("gives the same result however the bytes are split", () => {
    const offsetLists = fc.array(fc.nat(REQUEST.length));
    const property = fc.property(mutatedRequests, offsetLists, (bytes, offsets) => {
      expect(parseChunks(splitBytes(bytes, offsets))).toEqual(parseChunks([bytes]));
    });
    fc.assert(property, RUN_OPTIONS);
  });

  it("reaches a result within 8 KB of any input", () => {
    const property = fc.property(fc.uint8Array({ minLength: 1 }), (pattern) => {
      expect(parseChunks([Buffer.alloc(8_192, pattern)])).not.toBe("incomplete");
    });
    fc.assert(property, RUN_OPTIONS);
  });
});
