import { connect, type Socket } from "node:net";

import type { DnsSdService } from "../../src/tv/network";
import { createHttpAgent } from "./nodeSockets";
import { createSocketSet, LOOPBACK_ADDRESS, startServer, type RunningServer } from "./servers";
import type { VirtualHost } from "./types";

interface VirtualHostOptions {
  address: string;
  isWifiEnabled(): boolean;
  /** Called when DNS-SD browses should see the host's services again. */
  onAnnounce(): void;
  onClose(): void;
}

/** A host, with the members that only its network uses. */
export interface RoutedHost extends VirtualHost {
  isReachable(): boolean;
  getLoopbackPort(virtualPort: number): number | undefined;
  getSsdpResponses(searchTarget: string): string[];
  getDnsSdServices(serviceType: string): DnsSdService[];
  /** Whether this host opened the other end of a socket that the phone accepted. */
  isPeerOf(acceptedSocket: Socket): boolean;
}

export function createConnectError(code: string, host: string, port: number): Error {
  return Object.assign(new Error(`connect ${code} ${host}:${port}`), { code });
}

export function createVirtualHost(options: VirtualHostOptions): RoutedHost {
  const servers = new Map<number, RunningServer>();
  const outgoingSockets = createSocketSet();
  const ssdpResponders = new Set<(searchTarget: string) => string[]>();
  const advertisements = new Set<{ serviceType: string; service: Omit<DnsSdService, "host"> }>();
  let address = options.address;
  let isReachable = true;

  function dropConnections() {
    outgoingSockets.destroySockets();
    for (const server of servers.values()) server.dropConnections();
  }

  return {
    getAddress: () => address,
    isReachable: () => isReachable,
    getLoopbackPort: (virtualPort) => servers.get(virtualPort)?.port,
    getSsdpResponses: (searchTarget) =>
      [...ssdpResponders].flatMap((getResponses) => getResponses(searchTarget)),
    getDnsSdServices: (serviceType) =>
      [...advertisements]
        .filter((advertisement) => advertisement.serviceType === serviceType)
        .map(({ service }) => ({ ...service, host: address })),
    isPeerOf: ({ remotePort }) =>
      outgoingSockets.getOpenSockets().some(({ localPort }) => localPort === remotePort),

    httpAgent: createHttpAgent((host, port) => {
      if (host !== LOOPBACK_ADDRESS || !isReachable || !options.isWifiEnabled()) {
        throw createConnectError("EHOSTUNREACH", host, port);
      }
      return outgoingSockets.addSocket(connect(port, host));
    }),

    setAddress(nextAddress) {
      address = nextAddress;
      dropConnections();
      options.onAnnounce();
    },

    setReachable(nextIsReachable) {
      isReachable = nextIsReachable;
      if (isReachable) options.onAnnounce();
      else dropConnections();
    },

    async listen(server, virtualPort) {
      if (servers.has(virtualPort)) throw new Error(`${address}:${virtualPort} is already in use`);
      const runningServer = await startServer(server);
      servers.set(virtualPort, runningServer);
      return {
        loopbackPort: runningServer.port,
        close() {
          if (servers.get(virtualPort) === runningServer) servers.delete(virtualPort);
          return runningServer.close();
        },
      };
    },

    answerSsdp(getResponses) {
      ssdpResponders.add(getResponses);
      return () => void ssdpResponders.delete(getResponses);
    },

    advertiseDnsSd(serviceType, service) {
      const advertisement = { serviceType, service };
      advertisements.add(advertisement);
      options.onAnnounce();
      return () => void advertisements.delete(advertisement);
    },

    async close() {
      isReachable = false;
      options.onClose();
      dropConnections();
      await Promise.all([...servers.values()].map((server) => server.close()));
      servers.clear();
    },
  };
}
