import { CLIENT_NAME, REQUEST_TIMEOUT_MS } from "../constants";
import { TvError } from "../errors";
import type { ClientIdentity, RsaPublicKey } from "../network";
import type { LinkContext } from "../protocol";
import { closeOnFailure, createChannel, type Channel } from "../socket/channel";
import { createKeyPin } from "../socket/credentials";
import type { ProtobufMessage } from "../socket/protobuf";
import { createAndroidTvDecoder } from "./framing";
import {
  encodePairingConfiguration,
  encodePairingOptions,
  encodePairingRequest,
  encodePairingSecret,
  PAIRING_FIELDS,
  STATUS_OK,
} from "./pairingMessages";
import { createPairingSecret } from "./pairingSecret";
import type { AndroidTvCredential } from "./session";

const PAIRING_PORT = 6467;

/** The TV shows its code for as long as the channel stays open. */
interface CodeRequest {
  channel: Channel<ProtobufMessage>;
  serverKey: RsaPublicKey;
}

function sendRequest(channel: Channel<ProtobufMessage>, frame: Uint8Array, replyField: number) {
  channel.post(frame);
  return channel.waitForReply((message) => {
    const status = message.getNumber(PAIRING_FIELDS.status);
    if (status !== STATUS_OK) {
      throw new TvError("commandRejected", `Pairing failed with status ${status}`);
    }
    return message.hasField(replyField) ? message : undefined;
  });
}

async function requestCode(
  host: string,
  identity: ClientIdentity,
  { network, signal }: LinkContext,
): Promise<CodeRequest> {
  const options = { host, port: PAIRING_PORT, identity, timeoutMs: REQUEST_TIMEOUT_MS };
  const connection = await network.connectTls(options);
  const channel = createChannel(connection, createAndroidTvDecoder(), signal);

  return closeOnFailure(channel, async () => {
    const serverKey = await connection.getPeerPublicKey();
    if (!serverKey) throw new TvError("unsupported", "The TV's certificate has no RSA key");
    await sendRequest(channel, encodePairingRequest(CLIENT_NAME), PAIRING_FIELDS.requestAck);
    await sendRequest(channel, encodePairingOptions(), PAIRING_FIELDS.options);
    await sendRequest(channel, encodePairingConfiguration(), PAIRING_FIELDS.configurationAck);
    return { channel, serverKey };
  });
}

/** TVs reject a secret with status 402 or by closing, and a close can go unreported on Android. */
async function submitSecret(channel: Channel<ProtobufMessage>, secret: Uint8Array) {
  try {
    await sendRequest(channel, encodePairingSecret(secret), PAIRING_FIELDS.secretAck);
    return "accepted";
  } catch {
    return "rejected";
  } finally {
    channel.close();
  }
}

/** Makes the TV show a code, and returns the function that submits the viewer's attempts. */
export async function startPairing(
  host: string,
  context: LinkContext,
): Promise<(code: string) => Promise<AndroidTvCredential>> {
  const { publicKey, ...identity } = await context.crypto.createClientIdentity(CLIENT_NAME);
  let codeRequest = await requestCode(host, identity, context);

  return async (code) => {
    const { channel, serverKey } = codeRequest;
    const secret = createPairingSecret(code, publicKey, serverKey);
    if (secret && (await submitSecret(channel, secret)) === "accepted") {
      return { identity, keyPin: createKeyPin(serverKey) };
    }
    // The old code left the screen with the connection, so the next attempt needs a new one.
    if (!channel.isOpen()) codeRequest = await requestCode(host, identity, context);
    throw new TvError("codeRejected", "The pairing code was not accepted");
  };
}
