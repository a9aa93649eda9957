import type { ChannelOptions } from "birpc";
import { createInterface } from "node:readline";
import type { Duplex } from "node:stream";
import { deserialize, serialize } from "node:v8";

/** The file descriptor of the channel inside the lab. tv-lab uses descriptor 3 itself. */
export const CHANNEL_FD = 4;

/** Carries RPC messages over `stream`, one per line. V8's format preserves errors and buffers. */
export function createLineChannel(stream: Duplex): ChannelOptions {
  return {
    post: (line: string) => stream.write(`${line}\n`),
    on: (listener) => createInterface({ input: stream }).on("line", listener),
    serialize: (message) => serialize(message).toString("base64"),
    deserialize: (line: string) => deserialize(Buffer.from(line, "base64")),
  };
}
