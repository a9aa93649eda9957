import { describe, expect, it } from "vitest";

import { createMuxer } from "../../src/tv/live/muxer";
import { createFrame, createRange, DELIMITER, demuxFrames, FRAME_RATE } from "./frames";

const PACKET_SIZE = 188;
const FRAMES_PER_HOUR = 3600 * FRAME_RATE;

function splitPackets(stream: Uint8Array): Buffer[] {
  return createRange(0, stream.length / PACKET_SIZE).map((index) =>
    Buffer.from(stream.subarray(index * PACKET_SIZE, (index + 1) * PACKET_SIZE)),
  );
}

const getPid = (packet: Buffer) => packet.readUInt16BE(1) & 0x1fff;

function muxFrames(indexes: number[]): Uint8Array[] {
  return indexes.map((index) => createFrame(index)).map(createMuxer().muxFrame);
}

describe("the MPEG-TS muxer", () => {
  it("returns a frame complete and unchanged, whatever its size", () => {
    const fillerSizes = [...createRange(0, 400), ...createRange(65_505, 65_520), 300_000];
    const damagedSizes = fillerSizes.filter((fillerBytes) => {
      const frame = createFrame(0, { fillerBytes });
      const [demuxedFrame] = demuxFrames([createMuxer().muxFrame(frame)]);
      return !demuxedFrame?.data.equals(Buffer.concat([DELIMITER, frame.data]));
    });
    expect(damagedSizes).toEqual([]);
  });

  it("adds no second delimiter to a frame that has one", () => {
    const data = Buffer.concat([DELIMITER, createFrame(0).data]);
    const stream = createMuxer().muxFrame({ ...createFrame(0), data });
    expect(demuxFrames([stream])[0]?.data).toEqual(data);
  });

  it("puts the program tables before key frames only", () => {
    const pids = muxFrames([0, 1, 25]).map((stream) =>
      splitPackets(stream).slice(0, 2).map(getPid),
    );
    expect(pids).toEqual([
      [0x0000, 0x1000],
      [0x0100, 0x0100],
      [0x0000, 0x1000],
    ]);
  });

  it.each([0x0000, 0x1000, 0x0100])("numbers the packets of PID %i without gaps", (pid) => {
    const packets = muxFrames(createRange(0, 20 * FRAME_RATE)).flatMap(splitPackets);
    const counters = packets
      .filter((packet) => getPid(packet) === pid)
      .map((packet) => packet.readUInt8(3) & 0x0f);
    expect(counters.slice(0, 20)).toEqual([...createRange(0, 16), 0, 1, 2, 3]);
  });

  it("starts its clock at the first frame, however long the phone has been on", () => {
    const firstIndex = 1000 * FRAMES_PER_HOUR;
    const frames = demuxFrames(muxFrames([firstIndex, firstIndex + 1]));
    expect(frames.map(({ pts }) => pts)).toEqual([18_000, 21_600]);
  });

  it.each([1, 7, 14, 26, 27])("keeps the PTS 200 ms ahead of the PCR after %i hours", (hours) => {
    const [, stream = new Uint8Array()] = muxFrames([0, hours * FRAMES_PER_HOUR]);
    const expectedPcr = (hours * 3600 * 90_000) % 2 ** 33;
    const pcrField = Buffer.from(stream).readUIntBE(2 * PACKET_SIZE + 6, 6);
    expect(Math.floor(pcrField / 2 ** 15)).toBe(expectedPcr);
    expect(demuxFrames([stream])[0]?.pts).toBe(expectedPcr + 18_000);
  });
});
