/**
 * A simulated Wi-Fi network on real loopback sockets. Every host has a virtual address
 * (127.0.0.x), and each of its virtual ports maps to a free port on 127.0.0.1.
 */
import type { Agent } from "node:http";
import type { Server } from "node:net";

import type { Unsubscribe } from "../../src/shared/emitter";
import type { DnsSdService, TvNetwork } from "../../src/tv/network";

interface PortBinding {
  /** The real port on 127.0.0.1, for third-party clients. */
  loopbackPort: number;
  /** Closes the server and its open connections. */
  close(): Promise<void>;
}

export interface VirtualHost {
  /** The current virtual address. */
  getAddress(): string;
  /** Moves the host, as a new DHCP lease would. Open connections are dropped. */
  setAddress(address: string): void;
  /** While false, open connections are dropped and the host answers nothing. */
  setReachable(isReachable: boolean): void;
  /** Starts `server` (TCP, TLS or HTTP) so that the phone reaches it at `virtualPort`. */
  listen(server: Server, virtualPort: number): Promise<PortBinding>;
  /** `getResponses` receives the ST of each M-SEARCH and returns the datagrams to send back. */
  answerSsdp(getResponses: (searchTarget: string) => string[]): Unsubscribe;
  advertiseDnsSd(serviceType: string, service: Omit<DnsSdService, "host">): Unsubscribe;
  /** Requests made through this agent reach the phone from this host's virtual address. */
  httpAgent: Agent;
  close(): Promise<void>;
}

/** The phone's side of a network, simulated or real. */
export interface PhoneNetwork {
  phoneAddress: string;
  phone: TvNetwork;
}

/** The phone's sockets refuse every address that is not a host of this network. */
export interface LoopbackNetwork extends PhoneNetwork {
  /** While false, the phone's open connections are dropped and it reaches no host. */
  setWifiEnabled(isEnabled: boolean): void;
  /** Takes the next free address unless `address` is given. */
  addHost(address?: string): Promise<VirtualHost>;
  /** The number of sockets, servers and browses that the phone has open. */
  countPhoneHandles(): number;
  /** Closes every host. */
  close(): Promise<void>;
}
