import { z } from "zod";

import { sleep } from "../../shared/async";
import { CLIENT_NAME } from "../constants";
import { TvError, type TvErrorCode } from "../errors";
import type { LinkContext } from "../protocol";
import { closeOnFailure } from "../socket/channel";
import { assertKeyPin } from "../socket/credentials";
import type { KeySession } from "../socket/keySender";
import {
  waitForApproval,
  type Button,
  type Handshake,
  type HandshakeOptions,
} from "../socket/promptPairing";
import { connectWebSocket, selectJson, type WebSocketClient } from "../socket/webSocket";
import { API_PORT, type SamsungDeviceInfo } from "./deviceInfo";
import { createKeyMessage } from "./keys";

const TLS_PORT = 8002;
const CHANNEL_PATH = "/api/v2/channels/samsung.remote.control";
/** The TV does not announce its prompt, so we infer it when a stored token gets no answer. */
const PROMPT_DETECTION_TIMEOUT_MS = 3_000;
/** On a Frame TV, a short press of Power only switches to Art Mode. */
const FRAME_TV_POWER_HOLD_MS = 3_000;

const eventSchema = z.object({
  event: z.string(),
  data: z
    .object({
      token: z
        .union([z.string().min(1), z.number()])
        .transform(String)
        .optional(),
      message: z.string().optional().catch(undefined),
    })
    .catch({}),
});
type ChannelEvent = z.infer<typeof eventSchema>;

function createChannelPath(token: string | null): string {
  const query = new URLSearchParams({ name: btoa(CLIENT_NAME) });
  if (token !== null) query.set("token", token);
  return `${CHANNEL_PATH}?${query}`;
}

function selectConnectEvent(denialCode: TvErrorCode) {
  return selectJson(eventSchema, ({ event, data }) => {
    if (event === "ms.channel.unauthorized") throw new TvError(denialCode, `Received ${event}`);
    if (event === "ms.channel.timeOut") throw new TvError("approvalDenied", `Received ${event}`);
    return event === "ms.channel.connect" ? data : undefined;
  });
}

function createSession(
  socket: WebSocketClient,
  { isFrameTv }: SamsungDeviceInfo,
  saveToken: (token: string) => void,
  signal: AbortSignal,
): KeySession<Button> {
  let acceptsKeys = true;

  function handleEvent({ event, data }: ChannelEvent): undefined {
    if (event === "ms.channel.connect" && data.token) saveToken(data.token);
    // Some 2016 sets accept the connection and reveal only here that they use another protocol.
    if (event === "ms.error" && data.message?.includes("ms.remote.control")) acceptsKeys = false;
  }

  socket.addListener({ onMessage: selectJson(eventSchema, handleEvent) });
  socket.startHeartbeat();

  return {
    isOpen: socket.isOpen,
    async sendKey(button) {
      if (!acceptsKeys) throw new TvError("unsupported", "The TV rejects ms.remote.control");
      if (button !== "POWER" || !isFrameTv) {
        return socket.sendText(createKeyMessage(button, "Click"));
      }
      await socket.sendText(createKeyMessage(button, "Press"));
      await sleep(FRAME_TV_POWER_HOLD_MS, signal);
      // The TV may already have turned off.
      if (socket.isOpen()) await socket.sendText(createKeyMessage(button, "Release"));
    },
  };
}

export async function startHandshake(
  host: string,
  info: SamsungDeviceInfo,
  { credential, saveCredential }: HandshakeOptions,
  context: LinkContext,
): Promise<Handshake> {
  const { token = null, keyPin = null } = credential ?? {};
  // `info` arrived in cleartext, so it must not be able to turn TLS off for a pinned token.
  const isSecure = info.supportsTokens || keyPin !== null;
  const port = isSecure ? TLS_PORT : API_PORT;
  const socket = await connectWebSocket({ host, port, isSecure }, context);

  function saveToken(latestToken: string | null): void {
    saveCredential({ token: latestToken, keyPin: socket.keyPin });
  }

  const immediateApproval = await closeOnFailure(socket, async () => {
    assertKeyPin(keyPin, socket.keyPin);
    await socket.upgrade(createChannelPath(token));
    if (!credential) return null;
    const select = selectConnectEvent("credentialRejected");
    return socket.waitForMessage(select, PROMPT_DETECTION_TIMEOUT_MS);
  });

  return {
    isPromptShown: immediateApproval === null,
    openSession: () =>
      closeOnFailure(socket, async () => {
        const approval =
          immediateApproval ??
          (await waitForApproval(socket, selectConnectEvent("approvalDenied")));
        saveToken(approval.token ?? token);
        return createSession(socket, info, saveToken, context.signal);
      }),
  };
}
