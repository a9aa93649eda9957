import { TvError } from "../errors";
import type { LinkContext } from "../protocol";
import { closeOnFailure } from "../socket/channel";
import { assertKeyPin } from "../socket/credentials";
import { connectWebSocket, selectJson, type WebSocketClient } from "../socket/webSocket";
import { POINTER_SOCKET_REQUEST, replySchema } from "./messages";

const selectSocketUrl = selectJson(replySchema, ({ id, error, payload }) => {
  if (id !== POINTER_SOCKET_REQUEST.id) return undefined;
  if (payload.socketPath) return payload.socketPath;
  // 401: the key was issued without the input permissions, which only a new pairing can grant.
  const code = error.startsWith("401") ? "credentialRejected" : "commandRejected";
  throw new TvError(code, "The reply to getPointerInputSocket has no socketPath");
});

/** The error omits `socketPath`, whose path is a session secret. */
export function parseSocketUrl(socketPath: string, host: string) {
  const url = URL.parse(socketPath);
  if (url?.hostname !== host || !["ws:", "wss:"].includes(url.protocol)) {
    throw new TvError("invalidResponse", `socketPath is not a WebSocket URL on ${host}`);
  }
  const isSecure = url.protocol === "wss:";
  const defaultPort = isSecure ? 443 : 80;
  return { host, port: Number(url.port) || defaultPort, isSecure, path: url.pathname + url.search };
}

/** Buttons travel over a second WebSocket, whose address the TV issues for each connection. */
export async function openPointerSocket(
  mainSocket: WebSocketClient,
  host: string,
  context: LinkContext,
): Promise<WebSocketClient> {
  await mainSocket.sendText(JSON.stringify(POINTER_SOCKET_REQUEST));
  const { path, ...endpoint } = parseSocketUrl(
    await mainSocket.waitForReply(selectSocketUrl),
    host,
  );

  const socket = await connectWebSocket(endpoint, context);
  await closeOnFailure(socket, async () => {
    // The pinned TV chose the scheme, and the client key is never sent on this socket.
    if (endpoint.isSecure) assertKeyPin(mainSocket.keyPin, socket.keyPin);
    await socket.upgrade(path);
  });
  return socket;
}
