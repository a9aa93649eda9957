import dgram from "react-native-udp";

import { createDeferred } from "../../shared/async";
import type { UdpOptions, UdpSocket } from "../../tv/network";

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
    send: (data, port, host) =>
      new Promise((resolve, reject) => {
        if (isClosed) return reject(new Error("UDP socket is closed"));
        socket.send(data, undefined, undefined, port, host, (error) =>
          error ? reject(error) : resolve(),
        );
      }),
    close,
  };
}
