import * as fc from "fast-check";
import { describe, expect, test } from "vitest";

import { createAndroidTvDecoder, encodeAndroidTvFrame } from "../../../src/tv/androidTv/framing";
import { createCastDecoder, encodeCastFrame } from "../../../src/tv/cast/framing";
import { isTvError } from "../../../src/tv/errors";
import type { StreamDecoder } from "../../../src/tv/socket/frames";
import { createWebSocketDecoder } from "../../../src/tv/socket/webSocketFrames";
import {
  chunkSizesArbitrary,
  createMangledArbitrary,
  decodeInChunks,
  encodeTextFrame,
  PROPERTY_OPTIONS,
} from "./support/streams";

function createTextReader<Message>(
  createDecoder: () => StreamDecoder<Message>,
  getText: (message: Message) => string,
) {
  return (bytes: Uint8Array, chunkSizes?: number[]) =>
    decodeInChunks(createDecoder(), bytes, chunkSizes).map(getText);
}

describe.each([
  {
    name: "Cast",
    encodeText: (payloadText: string) =>
      encodeCastFrame({ sourceId: "a", destinationId: "b", namespace: "c", payloadText }),
    readTexts: createTextReader(createCastDecoder, (message) => message.payloadText),
    oversizedHeaders: ["00010001", "ffffffff"],
  },
  {
    name: "Android TV",
    encodeText: (text: string) => encodeAndroidTvFrame({ 1: 2, 40: { 1: text } }),
    readTexts: createTextReader(createAndroidTvDecoder, (message) =>
      message.getMessage(40).getString(1),
    ),
    oversizedHeaders: ["818004", "ffffffff"],
  },
  {
    name: "WebSocket",
    encodeText: encodeTextFrame,
    readTexts: createTextReader(createWebSocketDecoder, (message) =>
      message.type === "text" ? message.text : "",
    ),
    oversizedHeaders: ["817f0000000000010001", "817f0000000100000000", "817fffffffffffffffff"],
  },
])("$name decoder", ({ encodeText, readTexts, oversizedHeaders }) => {
  const validStream = Buffer.concat(["", '{"type":"PING"}', "日本".repeat(30)].map(encodeText));

  function decodeAllowingTvError(bytes: Uint8Array, chunkSizes: number[]): void {
    try {
      readTexts(bytes, chunkSizes);
    } catch (error) {
      if (!isTvError(error)) throw error;
    }
  }

  test("yields the same messages however the stream is split", () => {
    const textsArbitrary = fc.array(fc.string({ unit: "grapheme", maxLength: 100, size: "max" }));
    const property = fc.property(textsArbitrary, chunkSizesArbitrary, (texts, chunkSizes) => {
      expect(readTexts(Buffer.concat(texts.map(encodeText)), chunkSizes)).toEqual(texts);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test("decodes a frame near the size limit that arrives bytewise", () => {
    const text = "x".repeat(65_000);
    expect(readTexts(encodeText(text), [1])).toEqual([text]);
  });

  test.each([
    ["mangled", createMangledArbitrary(validStream)],
    ["random", fc.uint8Array({ maxLength: 200, size: "max" })],
  ])("throws nothing but a TvError on %s input", (_kind, bytesArbitrary) => {
    const property = fc.property<[Uint8Array, number[]]>(
      bytesArbitrary,
      chunkSizesArbitrary,
      (bytes, chunkSizes) => {
        expect(() => decodeAllowingTvError(bytes, chunkSizes)).not.toThrow();
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test.each(oversizedHeaders)("rejects the oversized header %s before any payload", (hex) => {
    expect(() => readTexts(Buffer.from(hex, "hex"))).toThrow(/exceeds/);
  });
});
