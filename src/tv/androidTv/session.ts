import { z } from "zod";

import { REQUEST_TIMEOUT_MS } from "../constants";
import { isTvError, TvError } from "../errors";
import type { TlsConnection, TlsOptions, TvNetwork } from "../network";
import type { LinkContext } from "../protocol";
import { closeOnFailure, createChannel, type Channel } from "../socket/channel";
import { assertKeyPin, createKeyPin } from "../socket/credentials";
import type { KeySession } from "../socket/keySender";
import type { ProtobufMessage } from "../socket/protobuf";
import type { DiscoveredDevice, RemoteKey } from "../types";
import { createAndroidTvDecoder } from "./framing";
import {
  CLIENT_FEATURES,
  encodeConfigure,
  encodeKeyPress,
  encodePong,
  encodeSetActive,
  REMOTE_FIELDS,
} from "./remoteMessages";

/** How long after the TV's last message our own keys still count as activity on the link. */
const MAX_UNCONFIRMED_ACTIVITY_MS = 30_000;

export const credentialSchema = z.object({
  identity: z.object({ certificatePem: z.string(), privateKeyPem: z.string() }),
  keyPin: z.string(),
});
export type AndroidTvCredential = z.infer<typeof credentialSchema>;

function createUnpairedError(cause: unknown): TvError {
  return new TvError("credentialRejected", "The TV rejected the client certificate", { cause });
}

/**
 * Under TLS 1.2, a TV rejects an unknown certificate during the handshake. The phone's library
 * gives no usable error code, so a plain connection tells that case from a closed port.
 */
async function connectWithIdentity(network: TvNetwork, options: TlsOptions) {
  const deadlineMs = Date.now() + options.timeoutMs;
  try {
    return await network.connectTls(options);
  } catch (error) {
    const timeoutMs = deadlineMs - Date.now();
    const isFastFailure = timeoutMs > options.timeoutMs / 2;
    if (!isFastFailure) throw error;
    const probe = await network.connectTcp({ host: options.host, port: options.port, timeoutMs });
    probe.destroy();
    throw createUnpairedError(error);
  }
}

/**
 * Under TLS 1.3, the rejection is a reset after the handshake, which Android does not report.
 * A TV always greets a known client, so both a close and silence mean that we are unpaired.
 */
async function readOfferedFeatures(
  connection: TlsConnection,
  channel: Channel<ProtobufMessage>,
  keyPin: string,
): Promise<number> {
  try {
    assertKeyPin(keyPin, createKeyPin(await connection.getPeerPublicKey()));
    return await channel.waitForReply((message) =>
      message.hasField(REMOTE_FIELDS.configure)
        ? message.getMessage(REMOTE_FIELDS.configure).getNumber(1)
        : undefined,
    );
  } catch (error) {
    throw isTvError(error, "publicKeyChanged", "invalidResponse")
      ? error
      : createUnpairedError(error);
  }
}

function createReply(message: ProtobufMessage, features: number): Uint8Array | null {
  if (message.hasField(REMOTE_FIELDS.setActive)) return encodeSetActive(features);
  if (!message.hasField(REMOTE_FIELDS.ping)) return null;
  return encodePong(message.getMessage(REMOTE_FIELDS.ping).getNumber(1));
}

export async function openRemoteSession(
  { host, port }: DiscoveredDevice,
  { identity, keyPin }: AndroidTvCredential,
  { network, signal }: LinkContext,
): Promise<KeySession<RemoteKey>> {
  const options = { host, port, identity, timeoutMs: REQUEST_TIMEOUT_MS };
  const connection = await connectWithIdentity(network, options);
  const channel = createChannel(connection, createAndroidTvDecoder(), signal);

  return closeOnFailure(channel, async () => {
    const features = CLIENT_FEATURES & (await readOfferedFeatures(connection, channel, keyPin));
    let lastMessageAtMs = Date.now();

    function answerMessage(message: ProtobufMessage): void {
      lastMessageAtMs = Date.now();
      const reply = createReply(message, features);
      if (reply) channel.post(reply);
    }

    channel.post(encodeConfigure(features));
    await channel.waitForReply((message) => {
      if (message.hasField(REMOTE_FIELDS.error)) {
        throw new TvError("commandRejected", "The TV rejected the remote configuration");
      }
      answerMessage(message);
      return message.hasField(REMOTE_FIELDS.start) ? message : undefined;
    });
    channel.addListener({ onMessage: answerMessage });
    const heartbeat = channel.startHeartbeat();

    return {
      isOpen: channel.isOpen,
      sendKey(key) {
        // The TV pings only while the link is idle in both directions.
        if (Date.now() - lastMessageAtMs < MAX_UNCONFIRMED_ACTIVITY_MS) heartbeat.recordActivity();
        return channel.write(encodeKeyPress(key));
      },
    };
  });
}
