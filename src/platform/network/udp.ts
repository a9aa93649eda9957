import dgram from "react-native-udp";

import { createDeferred, withTimeout } from "../../shared/async";
import type { UdpOptions, UdpSocket } from "../../tv/network";

/**
 * When a send fails on iOS, as it does until local network access is granted, the library closes
 * the native socket and neither calls back nor emits an error.
 */
export const SEND_TIMEOUT_MS = 1_000;

/** Binding to the Wi-Fi address selects the interface; `setMulticastInterface` is a no-op. */
export async function openUdp({ localAddress, onMessage }: UdpOptions): Promise<UdpSocket> {
  const socket = dgram.createSocket({ type: "udp4" });
  const bound = createDeferred();
  let isClosed = false;

  function close() {
    if (isClosed) return;
    isClosed = true;
    socket.close();
  }

  socket.on("message", (data: Uint8Array, remote: { address: string }) => {
    onMessage(data, remote.address);
  });
  socket.on("error", (error: Error) => {
    close();
    bound.reject(error);
  });
  socket.once("listening", bound.resolve);
  socket.bind(0, localAddress);
  await bound.promise;

  return {
    async send(data, port, host) {
      if (isClosed) throw new Error("UDP socket is closed");
      const sent = createDeferred();
      socket.send(data, undefined, undefined, port, host, (error) =>
        error ? sent.reject(error) : sent.resolve(),
      );
      await withTimeout(
        sent.promise,
        SEND_TIMEOUT_MS,
        () => new Error(`Sending to ${host}:${port} timed out after ${SEND_TIMEOUT_MS} ms`),
      );
    },
    close,
  };
}
