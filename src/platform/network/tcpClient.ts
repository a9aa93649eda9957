import forge from "node-forge";
import pLimit from "p-limit";
import { Platform } from "react-native";
import TcpSockets from "react-native-tcp-socket";

import { getKeychain } from "../../../modules/keychain";
import { ignoreError, withTimeout } from "../../shared/async";
import { createRsaPublicKey } from "../../tv/clientCertificate";
import type {
  ClientIdentity,
  ConnectOptions,
  RsaPublicKey,
  TcpConnection,
  TlsConnection,
  TlsOptions,
} from "../../tv/network";
import { wrapSocket } from "./tcpConnection";

// On Android, connects and destroys share two threads, and a TLS handshake has no timeout: two
// stalled handshakes would block the destroy that ends them. TCP and TLS each get one thread.
const CONNECT_CONCURRENCY = Platform.OS === "android" ? 1 : Infinity;
const limitTcpConnects = pLimit(CONNECT_CONCURRENCY);
const limitTlsConnects = pLimit(CONNECT_CONCURRENCY);

const CLIENT_KEY_ALIAS = "tv-client-key";
const CLIENT_CERTIFICATE_ALIAS = "tv-client-cert";

/** Android rejects with this message when the certificate's key is not RSA. */
const NON_RSA_KEY_MESSAGE = "Error processing certificate";

async function waitForConnection(
  socket: TcpSockets.Socket,
  { host, port, timeoutMs }: ConnectOptions,
): Promise<TcpConnection> {
  const connection = wrapSocket(socket, host);
  const connected = new Promise<void>((resolve, reject) => {
    // A TLS socket emits "connect" after its handshake.
    socket.once("connect", resolve);
    socket.once("error", reject);
    socket.once("close", () => reject(new Error(`${host}:${port} closed the connection`)));
  });
  try {
    await withTimeout(
      connected,
      timeoutMs,
      () => new Error(`Connecting to ${host}:${port} timed out after ${timeoutMs} ms`),
    );
  } catch (error) {
    connection.destroy();
    throw error;
  }
  // Android throws a native exception for any call on a destroyed socket.
  if (!socket.destroyed) socket.setNoDelay(true);
  return connection;
}

function getConnectOptions({ host, port, timeoutMs }: ConnectOptions) {
  // iOS truncates the timeout to whole seconds.
  return { host, port, connectTimeout: Math.ceil(timeoutMs / 1000) * 1000 };
}

function getIdentityOptions({ certificatePem, privateKeyPem }: ClientIdentity) {
  // Android parses only PKCS#8. iOS parses PKCS#1, and PKCS#8 of only one exact byte length.
  const key =
    Platform.OS === "ios"
      ? forge.pki.privateKeyToPem(forge.pki.privateKeyFromPem(privateKeyPem))
      : privateKeyPem;
  return {
    key,
    cert: certificatePem,
    keyAlias: CLIENT_KEY_ALIAS,
    certAlias: CLIENT_CERTIFICATE_ALIAS,
  };
}

/** On iOS each handshake copies the identity into the keychain, where it would outlive Forget. */
async function deleteIdentityCopy(): Promise<void> {
  if (Platform.OS !== "ios") return;
  await getKeychain().deleteIdentity(CLIENT_KEY_ALIAS, CLIENT_CERTIFICATE_ALIAS);
}

async function readPeerPublicKey(socket: TcpSockets.TLSSocket): Promise<RsaPublicKey | null> {
  try {
    const certificate: { modulus?: string; exponent?: string } | null =
      await socket.getPeerCertificate();
    if (!certificate?.modulus || !certificate.exponent) return null;
    return createRsaPublicKey(certificate.modulus, certificate.exponent);
  } catch (error) {
    if (error instanceof Error && error.message === NON_RSA_KEY_MESSAGE) return null;
    throw error;
  }
}

export function connectTcp(options: ConnectOptions): Promise<TcpConnection> {
  return limitTcpConnects(() => {
    const socket = new TcpSockets.Socket().connect(getConnectOptions(options));
    return waitForConnection(socket, options);
  });
}

export function connectTls(options: TlsOptions): Promise<TlsConnection> {
  return limitTlsConnects(async () => {
    const tlsOptions = {
      ...getConnectOptions(options),
      ...(options.identity && getIdentityOptions(options.identity)),
      rejectUnauthorized: false,
    };
    const socket = TcpSockets.connectTLS(tlsOptions);
    try {
      const connection = await waitForConnection(socket, options);
      return { ...connection, getPeerPublicKey: () => readPeerPublicKey(socket) };
    } finally {
      if (options.identity) deleteIdentityCopy().catch(ignoreError);
    }
  });
}
