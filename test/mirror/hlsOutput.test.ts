import { describe, expect, it } from "vitest";

import { createRange, FRAME_RATE } from "./frames";
import { startLiveServer } from "./serverFixture";

async function startWithSegments(segmentCount: number) {
  const fixture = await startLiveServer("hls");
  await fixture.writeFrames(0, segmentCount * FRAME_RATE + 1);
  const fetchText = async (name: string) => String((await fixture.sendRequest(name)).getBody());
  return { ...fixture, fetchText };
}

describe("the HLS output", () => {
  it.each([
    [2, false],
    [3, true],
  ])("with %i segments, reports ready: %s", async (segmentCount, isReady) => {
    const { eventTypes } = await startWithSegments(segmentCount);
    expect(eventTypes.includes("ready")).toBe(isReady);
  });

  it("declares a video-only stream with the encoder's profile and level", async () => {
    const { fetchText } = await startWithSegments(3);
    expect(await fetchText("")).toMatch(/BANDWIDTH=\d+,CODECS="avc1\.42c01f"\nvideo\.m3u8\n$/);
  });

  it("lists a sliding window of 1 s segments", async () => {
    const { fetchText } = await startWithSegments(6);
    expect((await fetchText("video.m3u8")).trim().split("\n")).toEqual([
      "#EXTM3U",
      "#EXT-X-VERSION:3",
      "#EXT-X-TARGETDURATION:1",
      "#EXT-X-MEDIA-SEQUENCE:2",
      ...[2, 3, 4, 5].flatMap((sequenceNumber) => ["#EXTINF:1.000,", `${sequenceNumber}.ts`]),
    ]);
  });

  it("starts a segment at a key frame", async () => {
    const { writeFrames, sendRequest } = await startLiveServer("hls");
    await writeFrames(10, 60);
    expect((await sendRequest("0.ts")).getFrameIndexes()).toEqual(createRange(25, 50));
  });

  it("still cuts segments when the encoder stops producing key frames", async () => {
    const { writeFrames, fetchText } = await startWithSegments(0);
    await writeFrames(1, 10 * FRAME_RATE, { isKeyFrame: false });
    expect((await fetchText("video.m3u8")).match(/#EXTINF:3\.000/g)).toHaveLength(3);
  });

  it("discards old segments", async () => {
    const { sendRequest } = await startWithSegments(20);
    expect((await sendRequest("10.ts")).getHead()).toContain(" 404 ");
    expect((await sendRequest("11.ts")).getHead()).toContain(" 200 ");
  });

  it.each([
    ["6.ts", false],
    ["5.ts", true],
  ])("on a request for %s of ten segments, reports congestion: %s", async (name, isCongested) => {
    const { sendRequest, eventTypes } = await startWithSegments(10);
    await sendRequest(name);
    expect(eventTypes.includes("congested")).toBe(isCongested);
  });

  it.each(["screen.m3u8", "video.m3u8", "0.ts", "99.ts"])("allows CORS on %s", async (name) => {
    const { sendRequest } = await startWithSegments(3);
    expect((await sendRequest(name)).getHead()).toContain("Access-Control-Allow-Origin: *\r\n");
  });

  it("answers a CORS preflight", async () => {
    const { sendRequest } = await startWithSegments(3);
    expect((await sendRequest("0.ts", { method: "OPTIONS" })).getHead()).toContain(
      "Access-Control-Allow-Headers: Content-Type, Accept-Encoding, Range\r\n",
    );
  });
});
