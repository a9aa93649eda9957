import { hasAccessUnitDelimiter } from "./h264";

const VIDEO_START_CODE = [0x00, 0x00, 0x01, 0xe0];
/** Data-aligned, with a 5-byte PTS. Without B-frames the DTS equals the PTS and is left out. */
const HEADER_FLAGS = [0x84, 0x80, 0x05];
/** MPEG-TS requires one before each access unit, and most encoders write none. */
const ACCESS_UNIT_DELIMITER = [0x00, 0x00, 0x00, 0x01, 0x09, 0xf0];
const MAX_PACKET_LENGTH = 0xffff;
const UNBOUNDED_PACKET_LENGTH = 0;

/** 33 bits in groups of 3, 15 and 15, each followed by a marker bit. Larger values wrap. */
function encodePts(ticks: number): number[] {
  const high = (Math.floor(ticks / 2 ** 30) & 0x07) << 1;
  const middle = ((ticks >>> 15) << 1) | 1;
  const low = (ticks << 1) | 1;
  return [0x21 | high, (middle >> 8) & 0xff, middle & 0xff, (low >> 8) & 0xff, low & 0xff];
}

/** Wraps one H.264 access unit in a PES packet. `ptsTicks` is in 90 kHz units. */
export function createPesPacket(accessUnit: Uint8Array, ptsTicks: number): Uint8Array {
  const delimiter = hasAccessUnitDelimiter(accessUnit) ? [] : ACCESS_UNIT_DELIMITER;
  const fields = [...HEADER_FLAGS, ...encodePts(ptsTicks), ...delimiter];
  const byteCount = fields.length + accessUnit.length;
  // A stated length lets the demuxer pass the frame on without waiting for the next one.
  const length = byteCount <= MAX_PACKET_LENGTH ? byteCount : UNBOUNDED_PACKET_LENGTH;
  const header = [...VIDEO_START_CODE, length >> 8, length & 0xff, ...fields];

  const packet = new Uint8Array(header.length + accessUnit.length);
  packet.set(header);
  packet.set(accessUnit, header.length);
  return packet;
}
