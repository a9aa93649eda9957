import TcpSockets from "react-native-tcp-socket";

import type { TcpConnection, TcpServer } from "../../tv/network";
import { wrapSocket } from "./tcpConnection";

export async function listenTcp(
  host: string,
  onConnection: (connection: TcpConnection) => void,
): Promise<TcpServer> {
  const server = TcpSockets.createServer({ noDelay: true }, (socket) => {
    onConnection(wrapSocket(socket, socket.remoteAddress ?? ""));
  });
  await new Promise<void>((resolve, reject) => {
    server.once("error", reject);
    server.listen({ host, port: 0 }, resolve);
  });
  const address = server.address();
  if (!address) throw new Error(`TCP server on ${host} closed while starting`);

  return {
    port: address.port,
    close() {
      // A second native close crashes on Android, and the library closes the server on an error.
      if (server.listening) server.close();
    },
  };
}
