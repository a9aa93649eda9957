import { Bonjour } from "bonjour-service";
import { createSocket } from "node:dgram";
import { once } from "node:events";
import { connect, isIPv4 } from "node:net";
import { networkInterfaces } from "node:os";

import { ignoreError } from "../../src/shared/async";
import type { TvNetwork, UdpOptions, UdpSocket } from "../../src/tv/network";
import { createNodeSockets } from "./nodeSockets";
import type { PhoneNetwork } from "./types";

/** Container bridges and VPN tunnels, which have no TVs on them. */
const VIRTUAL_INTERFACE_PATTERN = /^(docker|br-|virbr|bridge|vmnet|vboxnet|u?tun|tailscale|wg)/;

function getLanAddress(): string {
  const lanInterface = Object.entries(networkInterfaces())
    .filter(([name]) => !VIRTUAL_INTERFACE_PATTERN.test(name))
    .flatMap(([, addresses]) => addresses ?? [])
    .find(({ family, internal }) => family === "IPv4" && !internal);
  if (!lanInterface) throw new Error("--lan needs a network interface with an IPv4 address");
  return lanInterface.address;
}

async function openUdp({ localAddress, onMessage }: UdpOptions): Promise<UdpSocket> {
  const closeController = new AbortController();
  const socket = createSocket({ type: "udp4", signal: closeController.signal });
  socket.on("message", (data, { address }) => onMessage(data, address));
  await once(socket.bind(0, localAddress), "listening");
  // Send errors reach the caller through the callback of `send`.
  socket.on("error", ignoreError);
  socket.setMulticastInterface(localAddress);
  return {
    send: (data, port, host) =>
      new Promise((resolve, reject) => {
        socket.send(data, port, host, (error) => (error ? reject(error) : resolve()));
      }),
    close: () => closeController.abort(),
  };
}

const browseDnsSd: TvNetwork["browseDnsSd"] = (serviceType, onService) => {
  // A query that cannot be sent finds nothing, and the next browse sends it again.
  const bonjour = new Bonjour({}, ignoreError);
  const browser = bonjour.find({ type: serviceType }, ({ name, addresses, port, txt }) => {
    const host = addresses?.find((address) => isIPv4(address));
    if (host) onService({ instanceName: name, host, port, txt: { ...txt } });
  });
  return () => {
    browser.stop();
    bonjour.destroy();
  };
};

/** The computer's own network, for casting to a real TV. */
export function createLanNetwork(phoneAddress = getLanAddress()): PhoneNetwork {
  const sockets = createNodeSockets({
    openSocket: (host, port) => connect(port, host),
    acceptSocket: (socket) => socket.remoteAddress ?? "",
  });
  return { phoneAddress, phone: { ...sockets, openUdp, browseDnsSd } };
}
