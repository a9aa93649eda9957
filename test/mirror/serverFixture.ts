/** The live stream server over in-memory connections whose reading speed the test controls. */
import { setImmediate as flushPromises } from "node:timers/promises";

import { nodeCrypto } from "../../dev/network/nodeCrypto";
import { createDeferred, type Deferred } from "../../src/shared/async";
import { createLiveStreamServer } from "../../src/tv/live/liveStreamServer";
import type { LiveStreamEvent } from "../../src/tv/live/types";
import type { TcpConnection, TcpHandlers, TvNetwork } from "../../src/tv/network";
import type { LiveStreamFormat } from "../../src/tv/types";
import { createFrame, createRange, demuxFrames } from "./frames";

const TV_ADDRESS = "192.168.1.20";
const MIME_TYPES = { mpegts: "video/mpeg", hls: "application/x-mpegURL" };

function createFakeClient(remoteAddress: string) {
  const chunks: Uint8Array[] = [];
  let handlers: TcpHandlers | undefined;
  let stall: Deferred<void> | undefined;
  let isClosed = false;

  const connection: TcpConnection = {
    remoteAddress,
    setHandlers: (nextHandlers) => void (handlers = nextHandlers),
    async write(data) {
      chunks.push(data);
      await stall?.promise;
    },
    destroy: () => void (isClosed = true),
  };

  return {
    connection,
    isClosed: () => isClosed,
    getHead: () => Buffer.concat(chunks.slice(0, 1)).toString(),
    getBody: () => Buffer.concat(chunks.slice(1)),
    getFrameIndexes: () => demuxFrames(chunks.slice(1)).map(({ index }) => index),
    sendText: (text: string) => handlers?.onData(Buffer.from(text)),
    disconnect: () => handlers?.onClose(),
    stopReading: () => void (stall = createDeferred()),
    async resumeReading() {
      stall?.resolve();
      await flushPromises();
    },
  };
}

export async function startLiveServer(container: LiveStreamFormat["container"]) {
  const listeners = new Set<(connection: TcpConnection) => void>();
  const listenTcp: TvNetwork["listenTcp"] = async (_host, onConnection) => {
    listeners.add(onConnection);
    return { port: 4000, close: () => void listeners.delete(onConnection) };
  };
  const network = { listenTcp } as TvNetwork;
  const server = createLiveStreamServer({ network, crypto: nodeCrypto });
  const eventTypes: LiveStreamEvent["type"][] = [];
  server.subscribe(({ type }) => eventTypes.push(type));

  const format = { container, mimeType: MIME_TYPES[container] };
  const options = { localAddress: "192.168.1.10", tvAddress: TV_ADDRESS, format };
  const url = await server.start(options);

  return {
    server,
    options,
    url,
    eventTypes,
    countListeners: () => listeners.size,
    /** `reference` is resolved against the stream's URL. */
    async sendRequest(reference = "", { method = "GET", address = TV_ADDRESS } = {}) {
      const client = createFakeClient(address);
      for (const listener of listeners) listener(client.connection);
      const { pathname } = new URL(reference, url);
      client.sendText(`${method} ${pathname} HTTP/1.1\r\nRange: bytes=0-\r\n\r\n`);
      await flushPromises();
      return client;
    },
    async writeFrames(start: number, end: number, shape?: Parameters<typeof createFrame>[1]) {
      for (const index of createRange(start, end)) {
        server.writeFrame(createFrame(index, shape));
        await flushPromises();
      }
    },
  };
}
