/** The clock picture served by our live stream server, and by ffmpeg's muxers for comparison. */
import { existsSync, mkdtempSync } from "node:fs";
import { createServer, type RequestListener, type ServerResponse } from "node:http";
import path from "node:path";
import send from "send";

import { nodeCrypto } from "../../../dev/network/nodeCrypto";
import { startServer } from "../../../dev/network/servers";
import { CAPTURE_FORMATS } from "../../../src/features/mirror/captureFormats";
import { createDeferred } from "../../../src/shared/async";
import { getDlnaHeaders } from "../../../src/tv/dlna/contentFeatures";
import { createLiveStreamServer } from "../../../src/tv/live/liveStreamServer";
import type { LiveStreamOptions } from "../../../src/tv/live/types";
import type { TvNetwork } from "../../../src/tv/network";
import { getLabVariable } from "../lab/environment";
import { waitUntil } from "../lab/waitUntil";
import { captureClockFrames, startClockEncoder, type ClockEncoder } from "./clockEncoder";

/** The size of the lab's screen, since its GStreamer renderers crop a larger picture. */
const CAPTURE_FORMAT = { ...CAPTURE_FORMATS.auto, width: 640, height: 360 };
const SPS_START = Buffer.of(0x00, 0x00, 0x00, 0x01, 0x67);

export interface ClockStream {
  url: string;
  mimeType: string;
  encoder: ClockEncoder;
  close(): Promise<void>;
}

export async function startSofabeamStream(
  options: LiveStreamOptions,
  network: TvNetwork,
): Promise<ClockStream> {
  const server = createLiveStreamServer({ network, crypto: nodeCrypto });
  const ready = createDeferred();
  server.subscribe(({ type }) => type === "ready" && ready.resolve());
  const url = await server.start(options);
  const encoder = captureClockFrames(CAPTURE_FORMAT, server.writeFrame);
  await ready.promise;
  const close = () => server.stop().then(encoder.close);
  return { url, mimeType: options.format.mimeType, encoder, close };
}

async function serveEncoder(encoder: ClockEncoder, host: string, listener: RequestListener) {
  const server = await startServer(createServer(listener), host);
  const close = () => server.close().then(encoder.close);
  return { origin: `http://${host}:${server.port}`, close };
}

/** Relays ffmpeg's bytes unchanged. Each reader joins at a key frame, which is its best case. */
export async function startFfmpegMpegTsStream(options: LiveStreamOptions): Promise<ClockStream> {
  const { mimeType } = options.format;
  const outputArguments = ["-f", "mpegts", "-flush_packets", "1", "pipe:1"];
  const encoder = startClockEncoder(CAPTURE_FORMAT, outputArguments);
  const output = encoder.outputs[0].resume();

  function relayOutput(response: ServerResponse) {
    let hasKeyFrame = false;
    const relayChunk = (chunk: Buffer) => {
      hasKeyFrame ||= chunk.includes(SPS_START);
      if (hasKeyFrame) response.write(chunk);
    };
    output.on("data", relayChunk);
    response.on("close", () => output.off("data", relayChunk));
  }

  const { origin, close } = await serveEncoder(
    encoder,
    options.localAddress,
    (request, response) => {
      response.useChunkedEncodingByDefault = false;
      response
        .writeHead(200, { "Content-Type": mimeType, ...getDlnaHeaders("live") })
        .flushHeaders();
      if (request.method === "GET" && request.url === "/clock.ts") relayOutput(response);
      else response.end();
    },
  );
  return { url: `${origin}/clock.ts`, mimeType, encoder, close };
}

export async function startFfmpegHlsStream(options: LiveStreamOptions): Promise<ClockStream> {
  const root = mkdtempSync(path.join(getLabVariable("TVLAB_DIR"), "hls-"));
  const outputArguments = ["-f", "hls", "-hls_time", "1", path.join(root, "clock.m3u8")];
  const encoder = startClockEncoder(CAPTURE_FORMAT, outputArguments);
  // Players need three segments. ffmpeg writes each file when its segment is complete.
  await waitUntil("HLS playlist", () => existsSync(path.join(root, "clock2.ts")));

  // Rygel reads an "mpegurl" type as a list of tracks. The renderers detect HLS from the content.
  const { mimeType } = options.format;
  const { origin, close } = await serveEncoder(encoder, options.localAddress, (request, response) =>
    send(request, request.url ?? "/", { root }).pipe(response.setHeader("Content-Type", mimeType)),
  );
  return { url: `${origin}/clock.m3u8`, mimeType, encoder, close };
}
