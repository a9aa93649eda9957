/** Schema-less Protocol Buffers: the protocols' messages are too small to justify generated code. */
import { Buffer } from "buffer";
import { PbfReader, PbfWriter } from "pbf";

import { TvError } from "../errors";

const WIRE_TYPE_VARINT = 0;
const WIRE_TYPE_BYTES = 2;

/** Values by field number. They are written in ascending field order, zeros included. */
export interface ProtobufFields {
  [fieldNumber: number]: number | string | Uint8Array | ProtobufFields;
}

/** A field that is absent, or has another wire type, reads as its type's default value. */
export interface ProtobufMessage {
  hasField(fieldNumber: number): boolean;
  getNumber(fieldNumber: number): number;
  getBytes(fieldNumber: number): Uint8Array;
  getString(fieldNumber: number): string;
  getMessage(fieldNumber: number): ProtobufMessage;
}

export function encodeProtobuf(fields: ProtobufFields): Uint8Array {
  const writer = new PbfWriter();
  for (const fieldNumber of Object.keys(fields).map(Number)) {
    const value = fields[fieldNumber];
    if (typeof value === "number") writer.writeVarintField(fieldNumber, value);
    else if (typeof value === "string") writer.writeStringField(fieldNumber, value);
    else if (value instanceof Uint8Array) writer.writeBytesField(fieldNumber, value);
    else if (value) writer.writeBytesField(fieldNumber, encodeProtobuf(value));
  }
  return writer.finish();
}

function readFieldValues(bytes: Uint8Array): Map<number, number | Uint8Array> {
  const values = new Map<number, number | Uint8Array>();
  const reader = new PbfReader(bytes);
  try {
    reader.readFields((fieldNumber) => {
      if (reader.type === WIRE_TYPE_VARINT) values.set(fieldNumber, reader.readVarint(true));
      if (reader.type === WIRE_TYPE_BYTES) values.set(fieldNumber, reader.readBytes());
    }, null);
  } catch (cause) {
    throw new TvError("invalidResponse", "Malformed protobuf message", { cause });
  }
  // pbf does not check field lengths against the end of its input.
  if (reader.pos > bytes.length) throw new TvError("invalidResponse", "Truncated protobuf message");
  return values;
}

export function decodeProtobuf(bytes: Uint8Array): ProtobufMessage {
  const values = readFieldValues(bytes);

  function getBytes(fieldNumber: number): Uint8Array {
    const value = values.get(fieldNumber);
    return value instanceof Uint8Array ? value : new Uint8Array();
  }

  return {
    hasField: (fieldNumber) => values.has(fieldNumber),
    getNumber(fieldNumber) {
      const value = values.get(fieldNumber);
      return typeof value === "number" ? value : 0;
    },
    getBytes,
    getString: (fieldNumber) => Buffer.from(getBytes(fieldNumber)).toString("utf8"),
    getMessage: (fieldNumber) => decodeProtobuf(getBytes(fieldNumber)),
  };
}
