import { createBirpc, type BirpcReturn } from "birpc";
import { parse, stringify } from "devalue";

import { isTvError, TvError, type TvErrorCode } from "../../src/tv/errors";
import type { RpcChannels } from "./types";

/** What the browser's WebSocket and the `ws` package have in common. */
export interface RpcSocket {
  readyState: number;
  OPEN: number;
  send(data: string): void;
  addEventListener(type: "message", listener: (event: { data: unknown }) => void): void;
}

const errorReducers = {
  TvError: (value: unknown) => isTvError(value) && [value.code, value.message],
  Error: (value: unknown) => value instanceof Error && [value.message],
};

const errorRevivers = {
  TvError: ([code, message]: [TvErrorCode, string]) => new TvError(code, message),
  Error: ([message]: [string]) => new Error(message),
};

/** Channels share one socket, so calls and events keep their order across services. */
function openChannel<Remote extends object, Local extends object>(
  socket: RpcSocket,
  name: string,
  localFunctions: Local,
): BirpcReturn<Remote, Local> {
  const prefix = `${name}:`;
  return createBirpc<Remote, Local>(localFunctions, {
    post(text: string) {
      if (socket.readyState === socket.OPEN) socket.send(prefix + text);
    },
    on: (handleMessage) =>
      socket.addEventListener("message", ({ data }) => {
        const text = String(data);
        if (!text.startsWith(prefix)) return;
        // birpc rejects on a malformed message, which would end the host process.
        Promise.resolve(handleMessage(text.slice(prefix.length))).catch(console.error);
      }),
    serialize: (message) => stringify(message, errorReducers),
    deserialize: (text: string) => parse(text, errorRevivers),
    // The services apply their own timeouts, and a pairing can outlast birpc's default.
    timeout: -1,
  });
}

/** Opens the host's end of a channel and returns the client's functions. */
export function serveChannel<Name extends keyof RpcChannels>(
  socket: RpcSocket,
  name: Name,
  hostFunctions: RpcChannels[Name]["host"],
) {
  return openChannel<RpcChannels[Name]["client"], typeof hostFunctions>(
    socket,
    name,
    hostFunctions,
  );
}

/** Opens the client's end of a channel and returns the host's functions. */
export function connectChannel<Name extends keyof RpcChannels>(
  socket: RpcSocket,
  name: Name,
  clientFunctions: RpcChannels[Name]["client"],
) {
  return openChannel<RpcChannels[Name]["host"], typeof clientFunctions>(
    socket,
    name,
    clientFunctions,
  );
}
