import { describe, expect, it } from "vitest";

import { createRange } from "./frames";
import { startLiveServer } from "./serverFixture";

describe("the live stream server", () => {
  it("serves each stream under a new path of 128 random bits", async () => {
    const { server, options, url } = await startLiveServer("mpegts");
    expect(url).toMatch(/^http:\/\/192\.168\.1\.10:4000\/[\da-f]{32}\/screen\.ts$/);
    expect(await server.start(options)).not.toBe(url);
  });

  it("closes a connection from any address but the TV's without answering", async () => {
    const { sendRequest } = await startLiveServer("mpegts");
    const client = await sendRequest("", { address: "192.168.1.99" });
    expect([client.getHead(), client.isClosed()]).toEqual(["", true]);
  });

  it.each(["/", ".", "/screen.ts", "screen.ts.bak"])("answers 404 to %s", async (reference) => {
    const { sendRequest } = await startLiveServer("mpegts");
    expect((await sendRequest(reference)).getHead()).toMatch(/^HTTP\/1\.1 404 /);
  });

  it.each([
    [405, "POST"],
    [400, "\u0016\u0003"],
  ])("answers %i to the method %j", async (status, method) => {
    const { sendRequest } = await startLiveServer("mpegts");
    expect((await sendRequest("", { method })).getHead()).toContain(`HTTP/1.1 ${status} `);
  });

  it("closes its listener and its readers on stop", async () => {
    const { server, sendRequest, countListeners } = await startLiveServer("mpegts");
    const client = await sendRequest();
    await server.stop();
    expect([countListeners(), client.isClosed()]).toEqual([0, true]);
  });

  it("leaves no listener when it is stopped while starting", async () => {
    const { server, options, countListeners } = await startLiveServer("mpegts");
    await Promise.all([server.start(options), server.stop()]);
    expect(countListeners()).toBe(0);
  });

  it("closes abandoned connections beyond its limit, and keeps the one being read", async () => {
    const { sendRequest, writeFrames } = await startLiveServer("mpegts");
    const activeClient = await sendRequest();
    const abandonedClients = [];
    for (const index of createRange(0, 20)) {
      const client = await sendRequest();
      client.stopReading();
      abandonedClients.push(client);
      await writeFrames(index, index + 1);
    }
    expect(abandonedClients.filter((client) => !client.isClosed())).toHaveLength(7);
    expect(activeClient.isClosed()).toBe(false);
  });
});
