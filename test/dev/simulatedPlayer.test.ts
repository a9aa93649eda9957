import { copyFile, truncate } from "node:fs/promises";
import { Agent, createServer, type RequestListener } from "node:http";
import path from "node:path";
import { afterEach, beforeEach, describe, expect, it, onTestFinished, vi } from "vitest";

import { sendFile } from "../../dev/host/sendFile";
import { startServer } from "../../dev/network/servers";
import { SAMPLE_MEDIA_DIRECTORY } from "../../dev/samples/catalog";
import { createSimulatedPlayer } from "../../dev/tv/player";
import type { SimulatedMedia } from "../../dev/tv/types";
import { createTemporaryDirectory } from "./temporaryDirectory";

const VIDEO_PATH = path.join(SAMPLE_MEDIA_DIRECTORY, "Camera/Moonrise.mp4");
const VIDEO_DURATION_MS = 20_000;

const serveFile =
  (filePath: string): RequestListener =>
  (request, response) =>
    sendFile(request, response, filePath);

async function createPlayer(listener: RequestListener, overrides: Partial<SimulatedMedia> = {}) {
  const server = await startServer(createServer(listener));
  const player = createSimulatedPlayer(new Agent());
  onTestFinished(server.close);
  onTestFinished(player.stop);
  const chunks: Uint8Array[] = [];
  player.receivedData.subscribe(({ data }) => chunks.push(data));
  const url = `http://127.0.0.1:${server.port}/media`;
  const media = { kind: "video", url, mimeType: "video/mp4", title: "", durationMs: null } as const;
  return {
    player,
    loadMedia: () => player.load({ ...media, ...overrides }),
    getReceivedText: () => Buffer.concat(chunks).toString(),
  };
}

describe("the simulated player with a video", () => {
  beforeEach(() => void vi.useFakeTimers({ toFake: ["Date"] }));
  afterEach(() => void vi.useRealTimers());

  it("advances only while it plays", async () => {
    const { player, loadMedia } = await createPlayer(serveFile(VIDEO_PATH));
    await loadMedia();
    player.play();
    vi.advanceTimersByTime(3_000);
    player.pause();
    vi.advanceTimersByTime(5_000);
    expect(player.getPlayback()).toMatchObject({ state: "paused", positionMs: 3_000 });
  });

  it("ends at the duration in the file, not the one that the sender states", async () => {
    const { player, loadMedia } = await createPlayer(serveFile(VIDEO_PATH), { durationMs: 90_000 });
    await loadMedia();
    player.play();
    vi.advanceTimersByTime(VIDEO_DURATION_MS + 1_000);
    expect(player.getPlayback()).toMatchObject({ state: "ended", positionMs: VIDEO_DURATION_MS });
  });

  it("reads the duration of a 4.5 GB file, which no buffer could hold", async () => {
    const filePath = path.join(await createTemporaryDirectory(), "film.mp4");
    await copyFile(VIDEO_PATH, filePath);
    await truncate(filePath, 4_500_000_000);
    const { player, loadMedia } = await createPlayer(serveFile(filePath));
    await loadMedia();
    expect(player.getPlayback().durationMs).toBe(VIDEO_DURATION_MS);
  });

  it("fails when the URL answers 404", async () => {
    const { player, loadMedia } = await createPlayer((_, response) =>
      response.writeHead(404).end(),
    );
    await expect(loadMedia()).rejects.toThrow("404");
    expect(player.getPlayback().state).toBe("failed");
  });
});

describe("the simulated player with a live stream", () => {
  it("reports the bytes of a response that has not ended", async () => {
    const { loadMedia, getReceivedText } = await createPlayer(
      (_, response) => response.write("packets"),
      { kind: "live" },
    );
    await loadMedia();
    await expect.poll(getReceivedText).toBe("packets");
  });

  it("fetches each segment of a sliding HLS playlist once", async () => {
    const playlists = ["#EXTM3U\n#EXT-X-STREAM-INF:BANDWIDTH=1\nvariant", "#EXTM3U\n1.ts\n2.ts"];
    const { loadMedia, getReceivedText } = await createPlayer(
      ({ url }, response) =>
        response.end(url?.endsWith(".ts") ? url : (playlists.shift() ?? "#EXTM3U\n2.ts\n3.ts")),
      { kind: "live", mimeType: "application/x-mpegURL" },
    );
    await loadMedia();
    await expect.poll(getReceivedText, { timeout: 20_000 }).toBe("/1.ts/2.ts/3.ts");
  });
});
