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
import type { DiscoveredDevice } from "../types";
import { createDiscoveryKey, TLS_PORT, webosDiscovery } from "./discovery";
import {
  createButtonMessage,
  createRegisterRequest,
  HELLO_REQUEST,
  replySchema,
  TURN_OFF_REQUEST,
} from "./messages";
import { openPointerSocket } from "./pointerSocket";

const CLEARTEXT_PORT = 3000;

/** New firmware has only the TLS port, and old sets have only the cleartext one. */
async function connectMainSocket(host: string, isTlsRequired: boolean, context: LinkContext) {
  try {
    return await connectWebSocket({ host, port: TLS_PORT, isSecure: true }, context);
  } catch (error) {
    if (isTlsRequired || context.signal.aborted) throw error;
    return connectWebSocket({ host, port: CLEARTEXT_PORT, isSecure: false }, context);
  }
}

/** Checked with TLS too, because TVs of one brand can share a certificate. */
async function assertDeviceIdentity(
  socket: WebSocketClient,
  device: DiscoveredDevice,
  context: LinkContext,
): Promise<void> {
  await socket.sendText(JSON.stringify(HELLO_REQUEST));
  const { deviceUUID } = await socket.waitForReply(
    selectJson(replySchema, (reply) => reply.payload),
  );
  const actualKey = deviceUUID
    ? createDiscoveryKey(deviceUUID)
    : (await webosDiscovery.describeKnownDevice(device, context, context.signal))?.discoveryKey;
  if (actualKey === device.discoveryKey) return;
  throw new TvError("unreachable", `The device at ${device.host} is not ${device.discoveryKey}`);
}

function selectRegistration(denialCode: TvErrorCode) {
  return selectJson(replySchema, ({ type, error, payload }) => {
    if (type === "error") {
      const status = Number.parseInt(error, 10);
      const code = status === 401 || status === 403 ? denialCode : "commandRejected";
      throw new TvError(code, `Registration failed with status ${status}`);
    }
    if (type === "registered") return { isRegistered: true, clientKey: payload["client-key"] };
    return payload.pairingType ? { isRegistered: false } : undefined;
  });
}

function waitForRegistration(socket: WebSocketClient) {
  const select = selectRegistration("approvalDenied");
  return waitForApproval(socket, (event) => {
    const registration = select(event);
    return registration?.isRegistered ? registration : undefined;
  });
}

function createSession(
  socket: WebSocketClient,
  pointerSocket: WebSocketClient,
): KeySession<Button> {
  socket.addListener({ onClose: pointerSocket.close });
  pointerSocket.addListener({ onClose: socket.close });
  socket.startHeartbeat();
  pointerSocket.startHeartbeat();
  return {
    isOpen: socket.isOpen,
    sendKey: (button) =>
      button === "POWER"
        ? socket.sendText(JSON.stringify(TURN_OFF_REQUEST))
        : pointerSocket.sendText(createButtonMessage(button)),
  };
}

export async function startHandshake(
  device: DiscoveredDevice,
  { credential, saveCredential }: HandshakeOptions,
  context: LinkContext,
): Promise<Handshake> {
  const { token = null, keyPin = null } = credential ?? {};
  const socket = await connectMainSocket(device.host, keyPin !== null, context);

  const firstReply = await closeOnFailure(socket, async () => {
    await socket.upgrade("/");
    // In this order, another TV at the address is not reported as our TV with a new key.
    await assertDeviceIdentity(socket, device, context);
    assertKeyPin(keyPin, socket.keyPin);
    await socket.sendText(JSON.stringify(createRegisterRequest(token)));
    return socket.waitForReply(selectRegistration(token ? "credentialRejected" : "approvalDenied"));
  });

  return {
    isPromptShown: !firstReply.isRegistered,
    openSession: () =>
      closeOnFailure(socket, async () => {
        const { clientKey } = firstReply.isRegistered
          ? firstReply
          : await waitForRegistration(socket);
        saveCredential({ token: clientKey ?? token, keyPin: socket.keyPin });
        return createSession(socket, await openPointerSocket(socket, device.host, context));
      }),
  };
}
