import { randomBytes } from "node:crypto";

import type { WebSocket } from "ws";
import { z } from "zod";

import { parseJson } from "../../../src/shared/json";
import { CLIENT_NAME } from "../../../src/tv/constants";
import { askViewer } from "../socket/approval";
import type { SimulatedTv } from "../types";

const POINTER_SOCKET_URI = "ssap://com.webos.service.networkinput/getPointerInputSocket";
const TURN_OFF_URI = "ssap://system/turnOff";

const REQUIRED_PERMISSIONS = new Map([
  [POINTER_SOCKET_URI, ["CONTROL_MOUSE_AND_KEYBOARD", "CONTROL_INPUT_TEXT"]],
  [TURN_OFF_URI, ["CONTROL_POWER"]],
]);

const requestSchema = z.object({
  id: z.string(),
  type: z.string(),
  uri: z.string().default(""),
  payload: z
    .object({
      "client-key": z.string(),
      manifest: z.object({ permissions: z.array(z.string()), signed: z.unknown().optional() }),
    })
    .partial()
    .default({}),
});
type SsapRequest = z.infer<typeof requestSchema>;

export interface SsapOptions {
  tv: SimulatedTv;
  /** Undefined for a TV that leaves it out of its hello. */
  deviceUuid: string | undefined;
  permissionsByClientKey: Map<string, string[]>;
  onClientKey(clientKey: string): void;
  getPointerSocketUrl(): string;
}

/** Serves one client of the main socket, with the rules of webOS 26. */
export function serveSsap(socket: WebSocket, options: SsapOptions): void {
  const { tv, permissionsByClientKey } = options;
  let grantedPermissions: string[] = [];

  const sendReply = (reply: object) => socket.send(JSON.stringify(reply));
  const sendError = (id: string, error: string) =>
    sendReply({ type: "error", id, error, payload: {} });

  async function registerClient({ id, payload }: SsapRequest): Promise<void> {
    let clientKey = payload["client-key"] ?? "";
    if (clientKey) options.onClientKey(clientKey);
    if (payload.manifest?.signed) {
      return sendError(id, "403 Pairing rejected: blacklisted certificate detected");
    }

    if (!permissionsByClientKey.has(clientKey)) {
      sendReply({ type: "response", id, payload: { pairingType: "PROMPT", returnValue: true } });
      // An unsigned manifest carries no application name.
      const isAllowed = await askViewer(tv, CLIENT_NAME, socket);
      if (!isAllowed) return sendError(id, "403 User denied access");
      clientKey = randomBytes(16).toString("hex");
      permissionsByClientKey.set(clientKey, payload.manifest?.permissions ?? []);
    }
    grantedPermissions = permissionsByClientKey.get(clientKey) ?? [];
    sendReply({ type: "registered", id, payload: { "client-key": clientKey } });
  }

  function callMethod({ id, uri }: SsapRequest): void {
    const requiredPermissions = REQUIRED_PERMISSIONS.get(uri);
    if (!requiredPermissions) return sendError(id, "404 no such service or method");
    if (!requiredPermissions.every((permission) => grantedPermissions.includes(permission))) {
      return sendError(id, "401 insufficient permissions");
    }
    if (uri === TURN_OFF_URI) return tv.pressKey("POWER");
    const payload = { returnValue: true, socketPath: options.getPointerSocketUrl() };
    sendReply({ type: "response", id, payload });
  }

  socket.on("message", (data) => {
    const request = parseJson(String(data), requestSchema);
    if (request?.type === "hello") {
      const payload = { deviceUUID: options.deviceUuid, pairingTypes: ["PIN", "PROMPT"] };
      sendReply({ type: "hello", payload });
    } else if (request?.type === "register") {
      void registerClient(request);
    } else if (request) {
      callMethod(request);
    }
  });
}
