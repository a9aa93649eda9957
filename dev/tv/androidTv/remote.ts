import { createHash } from "node:crypto";
import type { TLSSocket } from "node:tls";

import { createSocketSet } from "../../network/servers";
import { createTlsServer, replaceServerKey } from "../socket/tlsServer";
import type { RemoteSimulator } from "../socket/types";
import type { SimulatedTv } from "../types";
import { serveKeys } from "./keyService";
import { createPairingService, type PairingQuirks } from "./pairingService";

const REMOTE_PORT = 6466;
const PAIRING_PORT = 6467;

export interface AndroidTvRemote extends RemoteSimulator {
  pairingLoopbackPort: number;
  /** Simulates the viewer dismissing the code on the TV. */
  cancelPairing(): void;
}

function createMacAddress(seed: string): string {
  const hex = createHash("sha256").update(seed).digest("hex").slice(0, 12);
  return hex.replace(/..(?!$)/g, "$&:").toUpperCase();
}

function getClientModulus(socket: TLSSocket): string | undefined {
  return socket.getPeerCertificate().modulus;
}

export async function startAndroidTvRemote(
  tv: SimulatedTv,
  quirks: PairingQuirks = {},
): Promise<AndroidTvRemote> {
  const pairedModuli = new Set<string | undefined>();
  const pairingSockets = createSocketSet();
  const remoteSockets = createSocketSet();
  const servePairing = createPairingService(tv, quirks, (socket) =>
    pairedModuli.add(getClientModulus(socket)),
  );

  const pairingServer = await createTlsServer({ requestCert: true }, (socket) => {
    pairingSockets.addSocket(socket);
    if (getClientModulus(socket)) servePairing(socket);
    else socket.destroy();
  });
  const remoteServer = await createTlsServer({ requestCert: true }, (socket) => {
    remoteSockets.addSocket(socket);
    if (pairedModuli.has(getClientModulus(socket))) serveKeys(tv, socket);
    else socket.destroy();
  });

  const pairingBinding = await tv.host.listen(pairingServer, PAIRING_PORT);
  const remoteBinding = await tv.host.listen(remoteServer, REMOTE_PORT);
  tv.host.advertiseDnsSd("androidtvremote2", {
    instanceName: tv.name,
    port: REMOTE_PORT,
    txt: { bt: createMacAddress(tv.name) },
  });

  return {
    loopbackPort: remoteBinding.loopbackPort,
    pairingLoopbackPort: pairingBinding.loopbackPort,
    cancelPairing: pairingSockets.destroySockets,
    forgetClients() {
      pairedModuli.clear();
      remoteSockets.destroySockets();
    },
    replaceServerKey: () => replaceServerKey(pairingServer, remoteServer),
  };
}
