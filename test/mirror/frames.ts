import { TSDemuxer } from "ts-demuxer";

import type { VideoFrame } from "../../src/tv/live/types";

export const FRAME_RATE = 25;
export const DELIMITER = Buffer.from("0000000109f0", "hex");
const KEY_FRAME_PREFIX = Buffer.from("000000016742c01f0000000168ce3c800000000165", "hex");
const DELTA_FRAME_PREFIX = Buffer.from("0000000141", "hex");
const INDEX_BYTES = 4;

/** The NAL unit headers of an access unit, then filler that ends with `index`. */
export function createFrame(
  index: number,
  { isKeyFrame = index % FRAME_RATE === 0, fillerBytes = 500 } = {},
): VideoFrame {
  const body = Buffer.alloc(fillerBytes + INDEX_BYTES, "filler");
  body.writeUInt32BE(index, fillerBytes);
  const data = Buffer.concat([isKeyFrame ? KEY_FRAME_PREFIX : DELTA_FRAME_PREFIX, body]);
  return { data, isKeyFrame, timestampUs: (index * 1_000_000) / FRAME_RATE };
}

/** Reads MPEG-TS with a third-party demuxer. */
export function demuxFrames(chunks: Uint8Array[]) {
  const frames: { data: Buffer; pts: number; index: number }[] = [];
  const demuxer = new TSDemuxer(({ data, pts }) => {
    const bytes = Buffer.from(data);
    frames.push({ data: bytes, pts, index: bytes.readUInt32BE(bytes.length - INDEX_BYTES) });
  });
  const errorCode = demuxer.process(Buffer.concat(chunks));
  if (errorCode !== 0) throw new Error(`ts-demuxer returned error code ${errorCode}`);
  demuxer.finalize();
  return frames;
}

/** The integers from `start` up to, but not including, `end`. */
export function createRange(start: number, end: number): number[] {
  return Array.from({ length: end - start }, (_, offset) => start + offset);
}
