import { createServer } from "node:http";

import { onTestFinished } from "vitest";

import { LOOPBACK_ADDRESS, startServer } from "../../../../dev/network/servers";
import type { SimulatedTv } from "../../../../dev/tv/types";
import { getContentFeatures } from "../../../../src/tv/dlna/contentFeatures";
import type { TvMedia } from "../../../../src/tv/types";
import { createTestBed } from "./testBed";

export const VIDEO_DURATION_MS = 3_600_000;

/** The simulated player decodes nothing, so any bytes will do for a file. */
export async function startMediaServer(): Promise<string> {
  const server = createServer(({ url }, response) => {
    response.setHeader("contentFeatures.dlna.org", getContentFeatures("video"));
    if (url === "/missing.mp4") response.writeHead(404).end();
    else if (url === "/live.mpegts") response.flushHeaders();
    else response.end(url === "/live.hls" ? "#EXTM3U\n" : "content");
  });
  const { port, close } = await startServer(server);
  onTestFinished(close);
  return `http://${LOOPBACK_ADDRESS}:${port}`;
}

/** A test bed with an open media link and a server for its media. */
export async function createMediaBed<Simulator>(start: (tv: SimulatedTv) => Promise<Simulator>) {
  const bed = await createTestBed(start);
  const { gateway, device, discoveryKey } = bed;
  const origin = await startMediaServer();
  const result = await gateway.connect(device, null);
  if (result.status !== "connected" || !result.info.media) throw new Error("Expected a media link");

  function createMedia(fileName: string, overrides: Partial<TvMedia> = {}): TvMedia {
    return {
      kind: "video",
      url: `${origin}/${fileName}`,
      mimeType: "video/mp4",
      title: "Holiday",
      durationMs: VIDEO_DURATION_MS,
      sizeBytes: null,
      startPositionMs: 0,
      ...overrides,
    };
  }

  return {
    ...bed,
    support: result.info.media,
    createMedia,
    getStatus: () => gateway.position(discoveryKey),
    async playMedia(fileName = "video.mp4", overrides?: Partial<TvMedia>): Promise<TvMedia> {
      const media = createMedia(fileName, overrides);
      await gateway.setMedia(discoveryKey, media);
      await gateway.play(discoveryKey);
      return media;
    },
  };
}

export const PHOTO_FIELDS = { kind: "photo", mimeType: "image/jpeg", durationMs: null } as const;
