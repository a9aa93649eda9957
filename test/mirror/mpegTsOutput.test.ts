import { describe, expect, it } from "vitest";

import { createRange, FRAME_RATE } from "./frames";
import { startLiveServer } from "./serverFixture";

async function startWithReader() {
  const fixture = await startLiveServer("mpegts");
  return { ...fixture, client: await fixture.sendRequest() };
}

describe("the endless MPEG-TS response", () => {
  it("answers a range request with 200, the DLNA live flags and no length", async () => {
    const head = (await startWithReader()).client.getHead();
    expect(head).toMatch(/^HTTP\/1\.1 200 OK\r\nContent-Type: video\/mpeg\r\n/);
    expect(head).toMatch(/contentFeatures\.dlna\.org: DLNA\.ORG_OP=00;.*FLAGS=8D500000/);
    expect(head).not.toContain("Content-Length");
  });

  it("answers HEAD with the same headers and closes", async () => {
    const { client, sendRequest } = await startWithReader();
    const probe = await sendRequest("", { method: "HEAD" });
    expect([probe.getHead(), probe.isClosed()]).toEqual([client.getHead(), true]);
  });

  it("sends each frame without waiting for the next", async () => {
    const { client, writeFrames } = await startWithReader();
    await writeFrames(0, 2);
    expect(client.getFrameIndexes()).toEqual([0, 1]);
  });

  it("asks for a key frame when a reader connects", async () => {
    expect((await startWithReader()).eventTypes).toContain("keyFrameNeeded");
  });

  it("starts each reader at a key frame when the TV opens the stream twice", async () => {
    const { client, sendRequest, writeFrames } = await startWithReader();
    await writeFrames(10, 30);
    const secondClient = await sendRequest();
    await writeFrames(30, 55);
    expect(client.getFrameIndexes()).toEqual(createRange(25, 55));
    expect(secondClient.getFrameIndexes()).toEqual(createRange(50, 55));
  });

  it("holds nothing back while the screen is still for a minute", async () => {
    const { client, writeFrames } = await startWithReader();
    await writeFrames(0, 60 * FRAME_RATE, { fillerBytes: 0 });
    expect(client.getFrameIndexes()).toEqual(createRange(0, 60 * FRAME_RATE));
  });

  it("writes nothing more to a reader that has disconnected", async () => {
    const { client, writeFrames } = await startWithReader();
    await writeFrames(0, 3);
    client.disconnect();
    await writeFrames(3, 30);
    expect(client.getFrameIndexes()).toEqual([0, 1, 2]);
  });
});

describe("a TV that reads more slowly than frames are written", () => {
  it("skips ahead to the next key frame", async () => {
    const { client, writeFrames } = await startWithReader();
    client.stopReading();
    await writeFrames(0, 110);
    await client.resumeReading();
    await writeFrames(110, 130);
    expect(client.getFrameIndexes()).toEqual([...createRange(0, 13), ...createRange(125, 130)]);
  });

  it("is reported as congested once, and gets a key frame on request", async () => {
    const { client, writeFrames, eventTypes } = await startWithReader();
    client.stopReading();
    await writeFrames(0, 110);
    eventTypes.length = 0;
    await client.resumeReading();
    expect(eventTypes).toEqual(["congested", "keyFrameNeeded"]);
  });

  it("has less than 3 MB queued for it, however large the frames", async () => {
    const { client, writeFrames } = await startWithReader();
    client.stopReading();
    await writeFrames(0, 100, { fillerBytes: 500_000 });
    expect(client.getBody().length).toBeLessThan(3_000_000);
  });

  it("affects no other reader through a connection that it has abandoned", async () => {
    const { client, sendRequest, writeFrames, eventTypes } = await startWithReader();
    client.stopReading();
    const secondClient = await sendRequest();
    await writeFrames(0, 100);
    expect(secondClient.getFrameIndexes()).toEqual(createRange(0, 100));
    expect(eventTypes).not.toContain("congested");
  });
});
