/**
 * A WebSocket client over an injected socket. React Native's own client cannot be used: it always
 * sends an Origin header, rejects self-signed certificates and does not expose the peer's key.
 */
import { utf8ToBytes } from "@noble/hashes/utils.js";
import { Buffer } from "buffer";
import type { ZodType } from "zod";

import { parseJson } from "../../shared/json";
import { REQUEST_TIMEOUT_MS } from "../constants";
import type { LinkContext } from "../protocol";
import { closeOnFailure, createChannel, type Channel } from "./channel";
import { createKeyPin } from "./credentials";
import type { MessageSelector } from "./inbox";
import {
  createWebSocketDecoder,
  encodeWebSocketFrame,
  MASK_LENGTH,
  OPCODES,
} from "./webSocketFrames";
import { createUpgradeDecoder, encodeUpgradeRequest } from "./webSocketHandshake";

const NONCE_LENGTH = 16;

export interface WebSocketEndpoint {
  host: string;
  port: number;
  isSecure: boolean;
}

type WebSocketEvent = { type: "upgraded" } | { type: "text"; text: string };

export interface WebSocketClient extends Pick<
  Channel<WebSocketEvent>,
  "addListener" | "waitForMessage" | "waitForReply" | "isOpen" | "close"
> {
  /** The pin of the server's public key; null without TLS. */
  keyPin: string | null;
  /** Separate from connecting, so that the caller can check `keyPin` before it sends a token. */
  upgrade(path: string): Promise<void>;
  sendText(text: string): Promise<void>;
  startHeartbeat(): void;
}

/** Opens the underlying socket and sends nothing. */
export async function connectWebSocket(
  { host, port, isSecure }: WebSocketEndpoint,
  { network, crypto: { getRandomBytes }, signal }: LinkContext,
): Promise<WebSocketClient> {
  const options = { host, port, timeoutMs: REQUEST_TIMEOUT_MS };
  const tlsConnection = isSecure ? await network.connectTls(options) : null;
  const connection = tlsConnection ?? (await network.connectTcp(options));

  const nonce = Buffer.from(getRandomBytes(NONCE_LENGTH)).toString("base64");
  const decodeUpgrade = createUpgradeDecoder(nonce);
  const decodeMessages = createWebSocketDecoder();
  let isUpgraded = false;

  function encodeFrame(opcode: number, payload: Uint8Array): Uint8Array {
    return encodeWebSocketFrame(opcode, payload, getRandomBytes(MASK_LENGTH));
  }

  function decodeEvents(chunk: Uint8Array, emit: (event: WebSocketEvent) => void): void {
    decodeUpgrade(chunk, (frameBytes) => {
      if (!isUpgraded) emit({ type: "upgraded" });
      isUpgraded = true;
      decodeMessages(frameBytes, (message) => {
        if (message.type === "ping") channel.post(encodeFrame(OPCODES.pong, message.payload));
        else emit(message);
      });
    });
  }

  const channel = createChannel(connection, decodeEvents, signal);
  const keyPin =
    tlsConnection &&
    createKeyPin(await closeOnFailure(channel, () => tlsConnection.getPeerPublicKey()));

  return {
    ...channel,
    keyPin,
    async upgrade(path) {
      channel.post(encodeUpgradeRequest({ host, port, path }, nonce));
      await channel.waitForReply((event) => (event.type === "upgraded" ? event : undefined));
    },
    sendText: (text) => channel.write(encodeFrame(OPCODES.text, utf8ToBytes(text))),
    startHeartbeat: () => void channel.startHeartbeat(encodeFrame(OPCODES.ping, new Uint8Array())),
  };
}

/** Applies `select` to the text messages that are JSON matching `schema`, and skips the others. */
export function selectJson<Message, Result>(
  schema: ZodType<Message>,
  select: MessageSelector<Message, Result>,
): MessageSelector<WebSocketEvent, Result> {
  return (event) => {
    const message = event.type === "text" ? parseJson(event.text, schema) : undefined;
    return message === undefined ? undefined : select(message);
  };
}
