import { createServer, type SecureContextOptions, type Server, type TLSSocket } from "node:tls";

import { ignoreError } from "../../../src/shared/async";
import type { ClientIdentity } from "../../../src/tv/network";
import type { StreamDecoder } from "../../../src/tv/socket/frames";
import { nodeCrypto } from "../../network/nodeCrypto";

const createServerIdentity = () => nodeCrypto.createClientIdentity("Simulated TV");

let sharedIdentity: ReturnType<typeof createServerIdentity> | undefined;

/** One key for every simulator in the process, because generating it takes up to a second. */
export function getServerIdentity() {
  return (sharedIdentity ??= createServerIdentity());
}

function createTlsOptions({ certificatePem, privateKeyPem }: ClientIdentity): SecureContextOptions {
  return { cert: certificatePem, key: privateKeyPem };
}

export async function getTlsOptions(): Promise<SecureContextOptions> {
  return createTlsOptions(await getServerIdentity());
}

export async function replaceServerKey(...servers: Server[]): Promise<void> {
  const options = createTlsOptions(await createServerIdentity());
  for (const server of servers) server.setSecureContext(options);
}

/** With `requestCert`, any client certificate is accepted and `onConnection` judges it. */
export async function createTlsServer(
  { requestCert }: { requestCert: boolean },
  onConnection: (socket: TLSSocket) => void,
): Promise<Server> {
  const options = { ...(await getTlsOptions()), requestCert, rejectUnauthorized: false };
  return createServer({ ...options, noDelay: true }, (socket) =>
    onConnection(socket.on("error", ignoreError)),
  );
}

/** Drops the connection on a malformed message, as a TV would. */
export function readMessages<Message>(
  socket: TLSSocket,
  decode: StreamDecoder<Message>,
  onMessage: (message: Message) => void,
): void {
  socket.on("data", (chunk) => {
    try {
      decode(chunk, onMessage);
    } catch {
      socket.destroy();
    }
  });
}
