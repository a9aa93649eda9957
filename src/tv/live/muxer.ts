/**
 * An MPEG-TS muxer that returns each frame's packets at once. General-purpose muxers such as
 * mediabunny hold frames back until the next key frame in order to derive decode timestamps.
 */
import { createPesPacket } from "./pesPacket";
import { PROGRAM_ASSOCIATION_TABLE, PROGRAM_MAP_TABLE, VIDEO_PID } from "./programTables";
import type { VideoFrame } from "./types";

const PACKET_SIZE = 188;
const HEADER_SIZE = 4;
const BODY_SIZE = PACKET_SIZE - HEADER_SIZE;
const SYNC_BYTE = 0x47;
const STUFFING_BYTE = 0xff;
const UNIT_START_FLAG = 0x40;
const ADAPTATION_FIELD_FLAG = 0x20;
const PAYLOAD_FLAG = 0x10;
const RANDOM_ACCESS_FLAG = 0x40;
const PCR_FLAG = 0x10;

const TICKS_PER_MS = 90;
/** The time that a decoder locked to the PCR has to receive a frame before it is due. */
const PRESENTATION_DELAY_MS = 200;

/** A table or PES packet, which starts a new transport packet and may span several. */
interface PayloadUnit {
  pid: number;
  payload: Uint8Array;
  /** The first packet's adaptation field, after its length byte. */
  adaptationField?: number[];
}

/** Tables are padded after the section, since some demuxers expect no adaptation field there. */
const TABLE_UNITS = [PROGRAM_ASSOCIATION_TABLE, PROGRAM_MAP_TABLE].map((table): PayloadUnit => {
  const payload = new Uint8Array(BODY_SIZE).fill(STUFFING_BYTE);
  payload.set(table.payload);
  return { pid: table.pid, payload };
});

/** The flags, then a 33-bit PCR base, 6 reserved bits and an extension of zero. */
function createAdaptationField(pcrTicks: number, isKeyFrame: boolean): number[] {
  const upperBits = Math.floor(pcrTicks / 2);
  const upperBytes = [24, 16, 8, 0].map((shift) => (upperBits >>> shift) & 0xff);
  const flags = PCR_FLAG | (isKeyFrame ? RANDOM_ACCESS_FLAG : 0);
  return [flags, ...upperBytes, ((pcrTicks & 1) << 7) | 0x7e, 0x00];
}

function getAdaptationSize({ adaptationField }: PayloadUnit): number {
  return adaptationField ? 1 + adaptationField.length : 0;
}

function countPackets(unit: PayloadUnit): number {
  return Math.ceil((getAdaptationSize(unit) + unit.payload.length) / BODY_SIZE);
}

/** The stream's clock starts at the first frame. Key frames are preceded by the program tables. */
export function createMuxer() {
  const continuityCounters = new Map<number, number>();
  let firstTimestampUs: number | undefined;

  /** Writes `unit` at `startOffset` of `output` and returns the offset after its last packet. */
  function writeUnit(unit: PayloadUnit, output: Uint8Array, startOffset: number): number {
    const { pid, payload, adaptationField } = unit;
    let counter = continuityCounters.get(pid) ?? 0;
    let offset = startOffset;

    for (let readOffset = 0; readOffset < payload.length; offset += PACKET_SIZE) {
      const isFirst = readOffset === 0;
      const capacity = isFirst ? BODY_SIZE - getAdaptationSize(unit) : BODY_SIZE;
      const chunk = payload.subarray(readOffset, readOffset + capacity);
      const adaptationSize = BODY_SIZE - chunk.length;
      const bodyOffset = offset + HEADER_SIZE;

      output[offset] = SYNC_BYTE;
      output[offset + 1] = (isFirst ? UNIT_START_FLAG : 0) | (pid >> 8);
      output[offset + 2] = pid & 0xff;
      output[offset + 3] = (adaptationSize ? ADAPTATION_FIELD_FLAG : 0) | PAYLOAD_FLAG | counter;
      if (adaptationSize > 0) {
        const fields = isFirst && adaptationField ? adaptationField : [0x00];
        output.fill(STUFFING_BYTE, bodyOffset, bodyOffset + adaptationSize);
        output.set([adaptationSize - 1, ...fields].slice(0, adaptationSize), bodyOffset);
      }
      output.set(chunk, bodyOffset + adaptationSize);

      readOffset += chunk.length;
      counter = (counter + 1) & 0x0f;
    }

    continuityCounters.set(pid, counter);
    return offset;
  }

  function muxFrame({ data, timestampUs, isKeyFrame }: VideoFrame): Uint8Array {
    firstTimestampUs ??= timestampUs;
    const clockTicks = Math.round(((timestampUs - firstTimestampUs) * TICKS_PER_MS) / 1000);
    const videoUnit: PayloadUnit = {
      pid: VIDEO_PID,
      payload: createPesPacket(data, clockTicks + PRESENTATION_DELAY_MS * TICKS_PER_MS),
      adaptationField: createAdaptationField(clockTicks, isKeyFrame),
    };
    const units = isKeyFrame ? [...TABLE_UNITS, videoUnit] : [videoUnit];

    const packetCount = units.reduce((count, unit) => count + countPackets(unit), 0);
    const output = new Uint8Array(packetCount * PACKET_SIZE);
    let offset = 0;
    for (const unit of units) offset = writeUnit(unit, output, offset);
    return output;
  }

  return { muxFrame };
}
