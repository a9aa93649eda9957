/** The client side of RFC 6455 framing, without extensions. */
import { concatBytes } from "@noble/hashes/utils.js";
import { Buffer } from "buffer";

import { TvError } from "../errors";
import {
  assertPayloadLength,
  createFrameDecoder,
  MAX_PAYLOAD_BYTES,
  type FrameHeader,
  type StreamDecoder,
} from "./frames";

export const OPCODES = { continuation: 0x0, text: 0x1, close: 0x8, ping: 0x9, pong: 0xa } as const;
export const MASK_LENGTH = 4;

const FINAL_BIT = 0x80;
const OPCODE_BITS = 0x0f;
const MASKED_BIT = 0x80;
const LENGTH_IS_16_BIT = 126;
const LENGTH_IS_64_BIT = 127;

export type WebSocketMessage =
  { type: "text"; text: string } | { type: "ping"; payload: Uint8Array };

/** `payload` must be shorter than 64 KiB. */
export function encodeWebSocketFrame(opcode: number, payload: Uint8Array, mask: Uint8Array) {
  const { length } = payload;
  const lengthBytes =
    length < LENGTH_IS_16_BIT
      ? [MASKED_BIT | length]
      : [MASKED_BIT | LENGTH_IS_16_BIT, length >> 8, length & 0xff];
  const maskedPayload = payload.map((byte, index) => byte ^ (mask[index % MASK_LENGTH] ?? 0));
  return concatBytes(Uint8Array.of(FINAL_BIT | opcode, ...lengthBytes), mask, maskedPayload);
}

function readHeader(bytes: DataView): FrameHeader | null {
  if (bytes.byteLength < 2) return null;
  const lengthByte = bytes.getUint8(1);
  if (lengthByte & MASKED_BIT) {
    throw new TvError("invalidResponse", "The WebSocket server sent a masked frame");
  }
  if (lengthByte === LENGTH_IS_16_BIT) {
    return bytes.byteLength < 4 ? null : { headerLength: 4, payloadLength: bytes.getUint16(2) };
  }
  if (lengthByte === LENGTH_IS_64_BIT) {
    if (bytes.byteLength < 10) return null;
    return { headerLength: 10, payloadLength: bytes.getUint32(2) * 2 ** 32 + bytes.getUint32(6) };
  }
  return { headerLength: 2, payloadLength: lengthByte };
}

/** Reassembles fragmented text, skips binary messages and pongs, and throws on a close frame. */
export function createWebSocketDecoder(): StreamDecoder<WebSocketMessage> {
  const decodeFrames = createFrameDecoder(readHeader);
  const textBuffer = Buffer.alloc(MAX_PAYLOAD_BYTES);
  /** Null between text messages. */
  let textLength: number | null = null;

  return (chunk, emit) =>
    decodeFrames(chunk, ({ header: [firstByte = 0], payload }) => {
      const opcode = firstByte & OPCODE_BITS;
      if (opcode === OPCODES.close) throw new TvError("unreachable", "The TV closed the WebSocket");
      if (opcode === OPCODES.ping) return emit({ type: "ping", payload });

      if (opcode === OPCODES.text) textLength = 0;
      else if (opcode !== OPCODES.continuation || textLength === null) return;

      assertPayloadLength(textLength + payload.length);
      textBuffer.set(payload, textLength);
      textLength += payload.length;
      if (!(firstByte & FINAL_BIT)) return;

      const text = textBuffer.toString("utf8", 0, textLength);
      textLength = null;
      emit({ type: "text", text });
    });
}
