import { concatBytes } from "@noble/hashes/utils.js";

import { createFrameDecoder, type StreamDecoder } from "../socket/frames";
import { decodeProtobuf, encodeProtobuf } from "../socket/protobuf";

export const NAMESPACES = {
  connection: "urn:x-cast:com.google.cast.tp.connection",
  heartbeat: "urn:x-cast:com.google.cast.tp.heartbeat",
  receiver: "urn:x-cast:com.google.cast.receiver",
  media: "urn:x-cast:com.google.cast.media",
} as const;

/** The destination of messages for the device itself rather than for one of its applications. */
export const PLATFORM_ID = "receiver-0";

const HEADER_LENGTH = 4;
const PROTOCOL_VERSION = 0;
const PAYLOAD_TYPE_TEXT = 0;
const FIELDS = {
  protocolVersion: 1,
  sourceId: 2,
  destinationId: 3,
  namespace: 4,
  payloadType: 5,
  payloadText: 6,
} as const;

export interface CastMessage {
  sourceId: string;
  destinationId: string;
  namespace: string;
  /** JSON. Empty for a message with a binary payload. */
  payloadText: string;
}

export function encodeCastFrame(message: CastMessage): Uint8Array {
  const body = encodeProtobuf({
    [FIELDS.protocolVersion]: PROTOCOL_VERSION,
    [FIELDS.sourceId]: message.sourceId,
    [FIELDS.destinationId]: message.destinationId,
    [FIELDS.namespace]: message.namespace,
    [FIELDS.payloadType]: PAYLOAD_TYPE_TEXT,
    [FIELDS.payloadText]: message.payloadText,
  });
  const header = new Uint8Array(HEADER_LENGTH);
  new DataView(header.buffer).setUint32(0, body.length);
  return concatBytes(header, body);
}

export function createCastDecoder(): StreamDecoder<CastMessage> {
  const decodeFrames = createFrameDecoder((bytes) =>
    bytes.byteLength < HEADER_LENGTH
      ? null
      : { headerLength: HEADER_LENGTH, payloadLength: bytes.getUint32(0) },
  );

  return (chunk, emit) =>
    decodeFrames(chunk, ({ payload }) => {
      const message = decodeProtobuf(payload);
      emit({
        sourceId: message.getString(FIELDS.sourceId),
        destinationId: message.getString(FIELDS.destinationId),
        namespace: message.getString(FIELDS.namespace),
        payloadText: message.getString(FIELDS.payloadText),
      });
    });
}
