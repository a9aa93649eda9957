import { REQUEST_TIMEOUT_MS } from "../constants";
import { TvError } from "../errors";
import type { LinkContext } from "../protocol";
import { closeOnFailure, createChannel, type Channel } from "../socket/channel";
import type { StreamDecoder } from "../socket/frames";
import type { DiscoveredDevice } from "../types";
import { createCastDecoder, encodeCastFrame, NAMESPACES, PLATFORM_ID } from "./framing";
import {
  parseCastPayload,
  type CastPayload,
  type MediaStatus,
  type ReceiverStatus,
} from "./payloads";

const SENDER_ID = "sender-0";

export interface CastRequest {
  type: string;
  [field: string]: unknown;
}

interface CastEvent {
  sourceId: string;
  payload: CastPayload;
}

/** One TLS connection to a receiver, which carries a virtual connection to each destination. */
export interface CastSession extends Pick<Channel<CastEvent>, "isOpen" | "waitForMessage"> {
  /** Returns the `requestId`. */
  sendToReceiver(request: CastRequest): number;
  requestReceiver(request: CastRequest): Promise<ReceiverStatus>;
  /** The status in the reply also goes to `onMediaStatus`. */
  requestMedia(
    transportId: string,
    request: CastRequest,
    timeoutMs?: number,
  ): Promise<MediaStatus[]>;
  /** The latest status, requested or broadcast. */
  getReceiverStatus(): ReceiverStatus;
}

function createEventDecoder(): StreamDecoder<CastEvent> {
  const decodeMessages = createCastDecoder();
  return (chunk, emit) =>
    decodeMessages(chunk, ({ sourceId, payloadText }) => {
      const payload = parseCastPayload(payloadText);
      if (payload) emit({ sourceId, payload });
    });
}

function encodeRequest(namespace: string, destinationId: string, request: CastRequest) {
  const payloadText = JSON.stringify(request);
  return encodeCastFrame({ sourceId: SENDER_ID, destinationId, namespace, payloadText });
}

function createRejectionError(request: CastRequest, reply: CastPayload): TvError {
  const code = request.type === "LOAD" ? "mediaRejected" : "commandRejected";
  return new TvError(code, `Cast ${request.type} was answered with ${JSON.stringify(reply)}`);
}

export async function openCastSession(
  { host, port }: DiscoveredDevice,
  { network, signal }: LinkContext,
  onMediaStatus: (transportId: string, status: MediaStatus) => void,
): Promise<CastSession> {
  const connection = await network.connectTls({ host, port, timeoutMs: REQUEST_TIMEOUT_MS });
  const channel = createChannel(connection, createEventDecoder(), signal);
  const connectedIds = new Set<string>();
  let receiverStatus: ReceiverStatus = { applications: [], volume: {} };
  let lastRequestId = 0;

  function handleEvent({ sourceId, payload }: CastEvent): void {
    if (payload.type === "PING") {
      channel.post(encodeRequest(NAMESPACES.heartbeat, PLATFORM_ID, { type: "PONG" }));
    } else if (payload.type === "CLOSE") {
      connectedIds.delete(sourceId);
    } else if (payload.type === "RECEIVER_STATUS") {
      receiverStatus = payload.status;
    } else if (payload.type === "MEDIA_STATUS") {
      for (const status of payload.status) onMediaStatus(sourceId, status);
    }
  }

  function sendRequest(namespace: string, destinationId: string, request: CastRequest): number {
    if (!connectedIds.has(destinationId)) {
      connectedIds.add(destinationId);
      const connect = { type: "CONNECT", origin: {} };
      channel.post(encodeRequest(NAMESPACES.connection, destinationId, connect));
    }
    const requestId = ++lastRequestId;
    channel.post(encodeRequest(namespace, destinationId, { ...request, requestId }));
    return requestId;
  }

  const session: CastSession = {
    isOpen: channel.isOpen,
    waitForMessage: channel.waitForMessage,
    getReceiverStatus: () => receiverStatus,
    sendToReceiver: (request) => sendRequest(NAMESPACES.receiver, PLATFORM_ID, request),

    async requestReceiver(request) {
      const requestId = session.sendToReceiver(request);
      let isSilent = true;
      try {
        return await channel.waitForReply(({ sourceId, payload }) => {
          isSilent = false;
          if (sourceId !== PLATFORM_ID || payload.requestId !== requestId) return undefined;
          if (payload.type !== "RECEIVER_STATUS") throw createRejectionError(request, payload);
          return payload.status;
        });
      } finally {
        // Not even a PONG arrived. Closing now lets the next poll try a new connection.
        if (isSilent) channel.close();
      }
    },

    requestMedia(transportId, request, timeoutMs) {
      const requestId = sendRequest(NAMESPACES.media, transportId, request);
      return channel.waitForReply(({ sourceId, payload }) => {
        if (sourceId !== transportId) return undefined;
        if (payload.requestId !== requestId && payload.type !== "CLOSE") return undefined;
        if (payload.type !== "MEDIA_STATUS") throw createRejectionError(request, payload);
        // The end of the replaced item can be reported under the `requestId` of the LOAD.
        const isAboutReplacedItem =
          request.type === "LOAD" &&
          payload.status.every(
            (status) => status.playerState === "IDLE" && status.idleReason === "INTERRUPTED",
          );
        return isAboutReplacedItem ? undefined : payload.status;
      }, timeoutMs);
    },
  };

  channel.addListener({ onMessage: handleEvent });
  channel.startHeartbeat(encodeRequest(NAMESPACES.heartbeat, PLATFORM_ID, { type: "PING" }));
  await closeOnFailure(channel, () => session.requestReceiver({ type: "GET_STATUS" }));
  return session;
}
