import type { Subscribable } from "../../../src/shared/emitter";

export interface RemoteSimulator {
  /** The real port on 127.0.0.1, for third-party clients. */
  loopbackPort: number;
  /** Revokes every pairing and drops the connected clients, as a reset of the TV would. */
  forgetClients(): void;
  /** Later connections get a certificate with a new key. */
  replaceServerKey(): Promise<void>;
}

/** A remote that shows a prompt and issues tokens. */
export interface TokenRemoteSimulator extends RemoteSimulator {
  /** Every token that a client has presented, in order. */
  receivedTokens: string[];
  /** Emits every WebSocket message from a client. */
  messages: Subscribable<string>;
  /** Makes the TV offer only TLS, or only cleartext, as a firmware change or an impostor would. */
  setTlsEnabled(isEnabled: boolean): Promise<void>;
}
