/** The I/O that src/tv runs on. The phone injects native adapters; Node injects its built-ins. */
import type { AxiosInstance } from "axios";

import type { Unsubscribe } from "../shared/emitter";
import type { GetRandomBytes } from "../shared/random";

export interface UdpSocket {
  send(data: Uint8Array, port: number, host: string): Promise<void>;
  /** Idempotent. */
  close(): void;
}

export interface UdpOptions {
  /** The Wi-Fi address to bind to, on an ephemeral port. */
  localAddress: string;
  onMessage(data: Uint8Array, remoteAddress: string): void;
}

export interface TcpHandlers {
  onData(data: Uint8Array): void;
  /** Called once, on any close other than a local `destroy`. */
  onClose(error?: Error): void;
}

export interface TcpConnection {
  remoteAddress: string;
  /** Call once. Data and a close that arrived before the call are delivered, in order. */
  setHandlers(handlers: TcpHandlers): void;
  /** Resolves once the system has accepted `data`; rejects if the connection is closed. */
  write(data: Uint8Array): Promise<void>;
  /** Idempotent. */
  destroy(): void;
}

/** Lower-case hexadecimal of even length, with no leading zero byte. */
export interface RsaPublicKey {
  modulusHex: string;
  exponentHex: string;
}

export interface TlsConnection extends TcpConnection {
  /** Null when the peer's certificate does not hold an RSA key. */
  getPeerPublicKey(): Promise<RsaPublicKey | null>;
}

export interface ConnectOptions {
  host: string;
  port: number;
  /** Covers the TLS handshake too. */
  timeoutMs: number;
}

export interface ClientIdentity {
  certificatePem: string;
  /** PKCS#8. */
  privateKeyPem: string;
}

export interface TlsOptions extends ConnectOptions {
  identity?: ClientIdentity;
}

export interface TcpServer {
  port: number;
  /** Stops accepting. The caller destroys the connections that it accepted. */
  close(): void;
}

export interface DnsSdService {
  instanceName: string;
  /** IPv4 address. */
  host: string;
  port: number;
  txt: Record<string, string>;
}

export interface TvNetwork {
  /** Uses no proxy, and honours `signal`, `maxContentLength` and `maxRedirects: 0`. */
  http: AxiosInstance;
  openUdp(options: UdpOptions): Promise<UdpSocket>;
  connectTcp(options: ConnectOptions): Promise<TcpConnection>;
  /** Accepts any certificate, since TVs sign their own. Callers pin the public key. */
  connectTls(options: TlsOptions): Promise<TlsConnection>;
  /** Listens on an ephemeral port of `host`. */
  listenTcp(host: string, onConnection: (connection: TcpConnection) => void): Promise<TcpServer>;
  /**
   * Browses `_<serviceType>._tcp`. Each service is reported at least once per browse; there is no
   * keep-alive event. Several browses of one type may run at once.
   */
  browseDnsSd(serviceType: string, onService: (service: DnsSdService) => void): Unsubscribe;
}

export interface TvCrypto {
  getRandomBytes: GetRandomBytes;
  /** Creates a self-signed RSA-2048 certificate without blocking the JavaScript thread. */
  createClientIdentity(commonName: string): Promise<ClientIdentity & { publicKey: RsaPublicKey }>;
}

export interface TvIo {
  network: TvNetwork;
  crypto: TvCrypto;
}
