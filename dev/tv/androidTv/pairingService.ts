/** Field numbers and the secret are written out again here, so that the client's are checked. */
import { createHash, randomBytes } from "node:crypto";
import type { PeerCertificate, TLSSocket } from "node:tls";

import { createAndroidTvDecoder, encodeAndroidTvFrame } from "../../../src/tv/androidTv/framing";
import type { ProtobufFields } from "../../../src/tv/socket/protobuf";
import { readMessages } from "../socket/tlsServer";
import type { SimulatedTv } from "../types";

const FIELDS = {
  protocolVersion: 1,
  status: 2,
  request: 10,
  requestAck: 11,
  options: 20,
  configuration: 30,
  configurationAck: 31,
  secret: 40,
  secretAck: 41,
};
const STATUS_OK = 200;
const STATUS_BAD_SECRET = 402;
/** 2 output_encodings (hexadecimal, six symbols), 3 preferred_role. */
const OPTIONS = { 2: { 1: 3, 2: 6 }, 3: 1 };

export interface PairingQuirks {
  /** Answers a wrong secret by closing the connection, without status 402. */
  closesOnWrongSecret?: boolean;
  /** The first two hexadecimal digits of every code, in upper case. */
  codePrefix?: string;
}

interface Challenge {
  code: string;
  secret: Buffer;
}

function createChallenge(socket: TLSSocket, codePrefix = ""): Challenge {
  const certificates = [socket.getPeerCertificate(), socket.getCertificate() as PeerCertificate];
  const keysHex = certificates
    .map(({ modulus, exponent }) => `${modulus}${Number(exponent).toString(16).padStart(6, "0")}`)
    .join("");

  for (;;) {
    const nonce = randomBytes(2);
    const secret = createHash("sha256").update(keysHex, "hex").update(nonce).digest();
    const code = `${secret.toString("hex", 0, 1)}${nonce.toString("hex")}`.toUpperCase();
    if (code.startsWith(codePrefix)) return { code, secret };
  }
}

export function createPairingService(
  tv: SimulatedTv,
  quirks: PairingQuirks,
  onPaired: (socket: TLSSocket) => void,
): (socket: TLSSocket) => void {
  let shownChallenge: Challenge | null = null;

  function showChallenge(challenge: Challenge | null): void {
    shownChallenge = challenge;
    tv.showPairingCode(challenge?.code ?? null);
  }

  return (socket) => {
    let challenge: Challenge | null = null;

    function sendMessage(body: ProtobufFields, status = STATUS_OK): void {
      const header = { [FIELDS.protocolVersion]: 2, [FIELDS.status]: status };
      socket.write(encodeAndroidTvFrame({ ...header, ...body }));
    }

    /** A later connection may already have replaced the code. */
    function hideOwnCode(): void {
      if (challenge && challenge === shownChallenge) showChallenge(null);
    }

    function checkSecret(secret: Uint8Array): void {
      hideOwnCode();
      if (challenge?.secret.equals(secret)) {
        onPaired(socket);
        sendMessage({ [FIELDS.secretAck]: { 1: secret } });
      } else if (!quirks.closesOnWrongSecret) {
        sendMessage({}, STATUS_BAD_SECRET);
      }
      socket.end();
    }

    socket.once("close", hideOwnCode);
    readMessages(socket, createAndroidTvDecoder(), (message) => {
      if (message.hasField(FIELDS.request)) {
        sendMessage({ [FIELDS.requestAck]: {} });
      } else if (message.hasField(FIELDS.options)) {
        sendMessage({ [FIELDS.options]: OPTIONS });
      } else if (message.hasField(FIELDS.configuration)) {
        challenge = createChallenge(socket, quirks.codePrefix);
        showChallenge(challenge);
        sendMessage({ [FIELDS.configurationAck]: {} });
      } else if (message.hasField(FIELDS.secret)) {
        checkSecret(message.getMessage(FIELDS.secret).getBytes(1));
      }
    });
  };
}
