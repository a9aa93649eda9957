import type { TcpConnection, TvNetwork } from "../../../../src/tv/network";

/** Wraps the phone's network to record its connections and to inject faults into them. */
export function createFaultyNetwork(network: TvNetwork) {
  const endpoints: string[] = [];
  const connections: { isSilent: boolean; receiveData(data: Uint8Array): void }[] = [];
  const faults = {
    /** As on Android, where a reset emits no event. */
    hidesCloseEvents: false,
    failsTlsHandshakes: false,
  };

  function wrapConnection<Connection extends TcpConnection>(connection: Connection): Connection {
    const state = { isSilent: false, receiveData: (_data: Uint8Array) => {} };
    connections.push(state);
    const overrides: Partial<TcpConnection> = {
      setHandlers({ onData, onClose }) {
        state.receiveData = onData;
        connection.setHandlers({
          onData(data) {
            if (!state.isSilent) onData(data);
          },
          onClose(error) {
            if (!state.isSilent && !faults.hidesCloseEvents) onClose(error);
          },
        });
      },
      write: async (data) => (state.isSilent ? undefined : connection.write(data)),
    };
    return { ...connection, ...overrides };
  }

  const wrappedNetwork: TvNetwork = {
    ...network,
    async connectTcp(options) {
      endpoints.push(`tcp://${options.host}:${options.port}`);
      return wrapConnection(await network.connectTcp(options));
    },
    async connectTls(options) {
      endpoints.push(`tls://${options.host}:${options.port}`);
      if (faults.failsTlsHandshakes) throw new Error("sslv3 alert certificate unknown");
      return wrapConnection(await network.connectTls(options));
    },
  };

  return {
    network: wrappedNetwork,
    faults,
    /** The target of every connection attempt, in order. */
    endpoints,
    getConnectionCount: () => connections.length,
    /** The existing connections accept writes and discard them, and report nothing any more. */
    silenceConnections() {
      for (const connection of connections) connection.isSilent = true;
    },
    silenceLatestConnection() {
      const connection = connections.at(-1);
      if (connection) connection.isSilent = true;
    },
    /** Delivers `data` on the latest connection, as if the TV had sent it. */
    injectData: (data: Uint8Array) => connections.at(-1)?.receiveData(data),
  };
}
