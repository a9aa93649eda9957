import { fromByteArray } from "react-native-quick-base64";
import type TcpSockets from "react-native-tcp-socket";

import { createDeferred, type Deferred } from "../../shared/async";
import type { TcpConnection, TcpHandlers } from "../../tv/network";

type SocketEvent = (handlers: TcpHandlers) => void;

/** Call before the socket connects: Android can emit data ahead of the "connect" event. */
export function wrapSocket(socket: TcpSockets.Socket, remoteAddress: string): TcpConnection {
  const pendingEvents: SocketEvent[] = [];
  const pendingWrites = new Set<Deferred<void>>();
  let handlers: TcpHandlers | undefined;
  let isClosed = false;
  let isDestroyed = false;

  function deliverEvent(event: SocketEvent) {
    if (isDestroyed) return;
    if (handlers) event(handlers);
    else pendingEvents.push(event);
  }

  function createClosedError() {
    return new Error(`Connection to ${remoteAddress} is closed`);
  }

  function closeSocket(error?: Error) {
    if (isClosed) return;
    isClosed = true;
    socket.destroy();
    // The library never calls back a write that is in flight when the socket closes.
    for (const pendingWrite of pendingWrites) pendingWrite.reject(error ?? createClosedError());
    deliverEvent((target) => target.onClose(error));
  }

  socket.on("data", (data) => {
    // `data` is a string only after setEncoding.
    if (!isClosed) deliverEvent((target) => target.onData(data as Uint8Array));
  });
  socket.on("error", closeSocket);
  socket.on("close", () => closeSocket());
  // On "end" Android discards the native socket, and a later write would crash the app.
  socket.on("end", () => closeSocket());

  return {
    remoteAddress,
    setHandlers(nextHandlers) {
      handlers = nextHandlers;
      pendingEvents.splice(0).forEach(deliverEvent);
    },
    async write(data) {
      if (isClosed) throw createClosedError();
      const written = createDeferred();
      pendingWrites.add(written);
      // Data crosses to native code as base64, which the library would encode in JavaScript.
      socket.write(fromByteArray(data), "base64", (error) => {
        pendingWrites.delete(written);
        if (error) written.reject(error);
        else written.resolve();
      });
      await written.promise;
    },
    destroy() {
      isDestroyed = true;
      closeSocket();
    },
  };
}
