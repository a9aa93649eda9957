import { Buffer } from "buffer";

import { TvError } from "../errors";

/** The limit of Cast v2. The messages that we read from the other protocols are far smaller. */
export const MAX_PAYLOAD_BYTES = 65_536;

/** Consumes the next chunk of a byte stream and emits each completed message. Throws if malformed. */
export type StreamDecoder<Message> = (chunk: Uint8Array, emit: (message: Message) => void) => void;

export interface FrameHeader {
  headerLength: number;
  payloadLength: number;
}

export interface Frame {
  header: Uint8Array;
  payload: Uint8Array;
}

/**
 * Splits a stream into length-prefixed frames, however its reads are split or joined.
 * `readHeader` returns null while the header at the start of `bytes` is incomplete.
 */
export function createFrameDecoder(
  readHeader: (bytes: DataView) => FrameHeader | null,
): StreamDecoder<Frame> {
  let chunks: Uint8Array[] = [];
  let missingByteCount = 0;

  return (chunk, emit) => {
    chunks.push(chunk);
    missingByteCount -= chunk.length;
    // Concatenating on every read would take quadratic time for a frame that arrives bytewise.
    if (missingByteCount > 0) return;

    let bytes: Uint8Array = Buffer.concat(chunks);
    for (;;) {
      const header = readHeader(new DataView(bytes.buffer, bytes.byteOffset, bytes.length));
      if (!header) break;
      assertPayloadLength(header.payloadLength);

      const frameLength = header.headerLength + header.payloadLength;
      missingByteCount = frameLength - bytes.length;
      if (missingByteCount > 0) break;

      emit({
        header: bytes.subarray(0, header.headerLength),
        payload: bytes.subarray(header.headerLength, frameLength),
      });
      bytes = bytes.subarray(frameLength);
    }
    chunks = [bytes];
  };
}

export function assertPayloadLength(byteCount: number): void {
  if (byteCount <= MAX_PAYLOAD_BYTES) return;
  throw new TvError(
    "invalidResponse",
    `Payload of ${byteCount} bytes exceeds the limit of ${MAX_PAYLOAD_BYTES}`,
  );
}
