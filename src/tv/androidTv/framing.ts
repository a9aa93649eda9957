/** Both Android TV ports carry protobuf messages, each prefixed with its length as a varint. */
import { PbfWriter } from "pbf";

import { TvError } from "../errors";
import { createFrameDecoder, type FrameHeader, type StreamDecoder } from "../socket/frames";
import {
  decodeProtobuf,
  encodeProtobuf,
  type ProtobufFields,
  type ProtobufMessage,
} from "../socket/protobuf";

const MAX_HEADER_LENGTH = 4;
const VARINT_CONTINUATION_BIT = 0x80;

function readVarintHeader(bytes: DataView): FrameHeader | null {
  let payloadLength = 0;
  for (let index = 0; index < MAX_HEADER_LENGTH; index++) {
    if (index === bytes.byteLength) return null;
    const byte = bytes.getUint8(index);
    payloadLength |= (byte & ~VARINT_CONTINUATION_BIT) << (7 * index);
    if (!(byte & VARINT_CONTINUATION_BIT)) return { headerLength: index + 1, payloadLength };
  }
  throw new TvError("invalidResponse", `Length prefix exceeds ${MAX_HEADER_LENGTH} bytes`);
}

export function encodeAndroidTvFrame(fields: ProtobufFields): Uint8Array {
  const writer = new PbfWriter();
  writer.writeBytes(encodeProtobuf(fields));
  return writer.finish();
}

export function createAndroidTvDecoder(): StreamDecoder<ProtobufMessage> {
  const decodeFrames = createFrameDecoder(readVarintHeader);
  return (chunk, emit) => decodeFrames(chunk, ({ payload }) => emit(decodeProtobuf(payload)));
}
