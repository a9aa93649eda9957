import { connect, type Socket } from "node:net";

import { createEmitter } from "../../src/shared/emitter";
import type { TvNetwork } from "../../src/tv/network";
import { createNodeSockets } from "./nodeSockets";
import { createSocketSet, LOOPBACK_ADDRESS } from "./servers";
import type { LoopbackNetwork } from "./types";
import { createConnectError, createVirtualHost, type RoutedHost } from "./virtualHost";

const SSDP_GROUP_ADDRESS = "239.255.255.250";
const SSDP_PORT = 1900;
const SEARCH_TARGET_PATTERN = /^M-SEARCH .*?\r\nST:[ \t]*([^\r]*)\r\n/is;
const FIRST_HOST_NUMBER = 2;

/** TCP runs on real sockets. Multicast is delivered in memory, so it cannot reach an interface. */
export function createLoopbackNetwork(): LoopbackNetwork {
  const hosts = new Set<RoutedHost>();
  const phoneSockets = createSocketSet();
  /** The phone's UDP sockets, TCP servers and DNS-SD browses. */
  const phoneListeners = new Set<object>();
  const announcements = createEmitter<RoutedHost>();
  let isWifiEnabled = true;
  let nextHostNumber = FIRST_HOST_NUMBER;

  const canReachHost = (host: RoutedHost) => isWifiEnabled && host.isReachable();

  function allocateAddress(): string {
    const hostNumber = nextHostNumber++;
    const address = `127.0.${Math.floor(hostNumber / 256)}.${hostNumber % 256}`;
    return [...hosts].some((host) => host.getAddress() === address) ? allocateAddress() : address;
  }

  function openSocket(address: string, virtualPort: number): Socket {
    const host = [...hosts].find((host) => canReachHost(host) && host.getAddress() === address);
    if (!host) throw createConnectError("EHOSTUNREACH", address, virtualPort);
    const loopbackPort = host.getLoopbackPort(virtualPort);
    if (!loopbackPort) throw createConnectError("ECONNREFUSED", address, virtualPort);
    return phoneSockets.addSocket(connect(loopbackPort, LOOPBACK_ADDRESS));
  }

  function acceptSocket(socket: Socket): string {
    phoneSockets.addSocket(socket);
    return [...hosts].find((host) => host.isPeerOf(socket))?.getAddress() ?? LOOPBACK_ADDRESS;
  }

  function getSsdpReplies(datagram: Uint8Array, port: number, destination: string) {
    const searchTarget = SEARCH_TARGET_PATTERN.exec(Buffer.from(datagram).toString())?.[1];
    if (port !== SSDP_PORT || !searchTarget) return [];
    return [...hosts]
      .filter(canReachHost)
      .filter((host) => [SSDP_GROUP_ADDRESS, host.getAddress()].includes(destination))
      .flatMap((host) =>
        host.getSsdpResponses(searchTarget).map((text) => ({ text, address: host.getAddress() })),
      );
  }

  const sockets = createNodeSockets({ openSocket, acceptSocket });
  const phone: TvNetwork = {
    ...sockets,

    async listenTcp(address, onConnection) {
      if (address !== LOOPBACK_ADDRESS) throw new Error(`${address} is not the phone's address`);
      const server = await sockets.listenTcp(address, onConnection);
      phoneListeners.add(server);
      return {
        port: server.port,
        close() {
          phoneListeners.delete(server);
          server.close();
        },
      };
    },

    async openUdp({ onMessage }) {
      const socket = {
        async send(datagram: Uint8Array, port: number, destination: string) {
          if (!phoneListeners.has(socket)) throw new Error("The UDP socket is closed");
          for (const { text, address } of getSsdpReplies(datagram, port, destination)) {
            process.nextTick(() => {
              if (phoneListeners.has(socket)) onMessage(Buffer.from(text), address);
            });
          }
        },
        close: (): void => void phoneListeners.delete(socket),
      };
      phoneListeners.add(socket);
      return socket;
    },

    browseDnsSd(serviceType, onService) {
      function reportServices(host: RoutedHost) {
        process.nextTick(() => {
          if (!phoneListeners.has(reportServices) || !canReachHost(host)) return;
          for (const service of host.getDnsSdServices(serviceType)) onService(service);
        });
      }
      phoneListeners.add(reportServices);
      hosts.forEach(reportServices);
      const unsubscribe = announcements.subscribe(reportServices);
      return () => {
        phoneListeners.delete(reportServices);
        unsubscribe();
      };
    },
  };

  return {
    phoneAddress: LOOPBACK_ADDRESS,
    phone,
    countPhoneHandles: () => phoneListeners.size + phoneSockets.getOpenSockets().length,

    setWifiEnabled(isEnabled) {
      if (isEnabled === isWifiEnabled) return;
      isWifiEnabled = isEnabled;
      if (isEnabled) return hosts.forEach((host) => announcements.emit(host));
      phoneSockets.destroySockets();
      hosts.forEach((host) => host.httpAgent.destroy());
    },

    async addHost(address = allocateAddress()) {
      const host: RoutedHost = createVirtualHost({
        address,
        isWifiEnabled: () => isWifiEnabled,
        onAnnounce: () => announcements.emit(host),
        onClose: () => hosts.delete(host),
      });
      hosts.add(host);
      return host;
    },

    async close() {
      phoneSockets.destroySockets();
      await Promise.all([...hosts].map((host) => host.close()));
    },
  };
}
