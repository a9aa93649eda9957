import { ignoreError } from "../../shared/async";
import { createEmitter } from "../../shared/emitter";
import { createPathToken } from "../../shared/random";
import type { TcpServer, TvIo } from "../network";
import { createHlsOutput } from "./hlsOutput";
import { startHttpServer } from "./httpServer";
import { createMpegTsOutput } from "./mpegTsOutput";
import type { LiveStreamEvent, LiveStreamOptions, LiveStreamServer, StreamOutput } from "./types";

const OUTPUT_FACTORIES = { mpegts: createMpegTsOutput, hls: createHlsOutput };

export function createLiveStreamServer({ network, crypto }: TvIo): LiveStreamServer {
  const { emit, subscribe } = createEmitter<LiveStreamEvent>();
  let stream: { output: StreamOutput; listening: Promise<TcpServer> } | null = null;

  async function stop() {
    const listening = stream?.listening;
    stream = null;
    // A failure to listen has already rejected `start`.
    await listening?.then((server) => server.close(), ignoreError);
  }

  async function start({ localAddress, tvAddress, format }: LiveStreamOptions) {
    void stop();
    const directory = `/${createPathToken(crypto.getRandomBytes)}/`;
    const output = OUTPUT_FACTORIES[format.container](format.mimeType, emit);
    const listening = startHttpServer({
      network,
      localAddress,
      clientAddress: tvAddress,
      getResource: (path) =>
        path.startsWith(directory) ? output.getResource(path.slice(directory.length)) : null,
    });
    stream = { output, listening };
    const { port } = await listening;
    return `http://${localAddress}:${port}${directory}${output.entryFileName}`;
  }

  return { subscribe, start, stop, writeFrame: (frame) => stream?.output.writeFrame(frame) };
}
