import * as fc from "fast-check";

import type { StreamDecoder } from "../../../../src/tv/socket/frames";

export const PROPERTY_OPTIONS = { seed: 20_270_108, numRuns: 300 };

export const chunkSizesArbitrary = fc.array(fc.integer({ min: 1, max: 40 }), { minLength: 1 });

/** Feeds `bytes` to `decode` in chunks whose sizes cycle through `chunkSizes`. */
export function decodeInChunks<Message>(
  decode: StreamDecoder<Message>,
  bytes: Uint8Array,
  chunkSizes = [Infinity],
): Message[] {
  const messages: Message[] = [];
  for (let offset = 0, index = 0; offset < bytes.length; index++) {
    const end = offset + (chunkSizes[index % chunkSizes.length] ?? Infinity);
    decode(bytes.subarray(offset, end), (message) => messages.push(message));
    offset = end;
  }
  return messages;
}

/** Yields `original` with a few runs of bytes deleted, inserted or replaced. */
export function createMangledArbitrary(original: Uint8Array): fc.Arbitrary<Buffer> {
  const editArbitrary = fc.record({
    offset: fc.nat(original.length),
    deleteCount: fc.nat(4),
    insertion: fc.uint8Array({ maxLength: 4 }),
  });
  return fc.array(editArbitrary, { minLength: 1, maxLength: 4 }).map((edits) => {
    const bytes = [...original];
    for (const edit of edits) bytes.splice(edit.offset, edit.deleteCount, ...edit.insertion);
    return Buffer.from(bytes);
  });
}

/** Yields `original` as JSON, with one of its values, at any depth, replaced or removed. */
export function createMangledJsonArbitrary(original: object): fc.Arbitrary<string> {
  const keys = [...JSON.stringify(original).matchAll(/"([\w-]+)":/g)].map((match) => match[1]);
  return fc
    .tuple(fc.constantFrom(...keys), fc.option(fc.jsonValue(), { nil: undefined }))
    .map(([mangledKey, replacement]) =>
      JSON.stringify(original, (key, value) => (key === mangledKey ? replacement : value)),
    );
}

/** An unmasked WebSocket frame, as a server sends it. */
export function encodeServerFrame(firstByte: number, payload: Uint8Array | string): Buffer {
  const body = Buffer.from(payload);
  const { length } = body;
  const lengthBytes = length < 126 ? [length] : [126, length >> 8, length & 0xff];
  return Buffer.concat([Buffer.from([firstByte, ...lengthBytes]), body]);
}

export function encodeTextFrame(text: string): Buffer {
  return encodeServerFrame(0x81, text);
}
