import { createServer, type IncomingMessage } from "node:http";
import type { Socket } from "node:net";
import { text } from "node:stream/consumers";

import type { HttpResponse } from "../../../src/tv/http";
import type { SimulatedTv } from "../types";
import { buildSsdpReply, createUdn } from "../upnp";
import {
  ActionFault,
  buildActionResponse,
  buildFaultResponse,
  parseActionRequest,
  type ActionRequest,
} from "./actions";
import {
  buildRendererDescription,
  buildScpd,
  DESCRIPTION_PATH,
  getControlPath,
  getDeviceType,
  getScpdPath,
  getServiceType,
  SERVICE_NAMES,
  type ServiceName,
} from "./description";
import type { DlnaQuirks } from "./quirks";
import { createServices } from "./services";

const DEFAULT_PORT = 49152;
const MAX_RECORDED_REQUESTS = 1_000;

export interface DlnaRenderer {
  /** The most recent SOAP requests, oldest first. */
  requests: ActionRequest[];
  /** The description's URL on 127.0.0.1, for third-party clients. */
  loopbackLocation: string;
  close(): Promise<void>;
}

/** Makes `tv` a DLNA media renderer. */
export async function startDlnaRenderer(
  tv: SimulatedTv,
  quirks: DlnaQuirks = {},
): Promise<DlnaRenderer> {
  const { port = DEFAULT_PORT, udn = createUdn(`dlna/${tv.name}`) } = quirks;
  const services = createServices(tv, quirks);
  const requests: ActionRequest[] = [];
  const usedSockets = new WeakSet<Socket>();

  async function runAction(serviceName: ServiceName, request: IncomingMessage): Promise<string> {
    const serviceType = getServiceType(serviceName, quirks);
    const soapAction = String(request.headers.soapaction);
    const { action, args } = parseActionRequest(serviceType, soapAction, await text(request));
    requests.push({ action, args });
    if (requests.length > MAX_RECORDED_REQUESTS) requests.shift();

    const handleAction = services[serviceName][action];
    const errorCode = quirks.faults?.[action];
    if (errorCode || !handleAction) throw new ActionFault(errorCode ?? 401);
    return buildActionResponse(serviceType, action, (await handleAction(args)) ?? {});
  }

  /** Null for an unknown path. */
  async function getResponseBody(request: IncomingMessage): Promise<string | null> {
    if (request.url === DESCRIPTION_PATH)
      return buildRendererDescription(tv, { ...quirks, udn, port });
    for (const name of SERVICE_NAMES) {
      if (request.url === getScpdPath(name)) return buildScpd(name, tv, quirks);
      if (request.url === getControlPath(name, quirks)) return runAction(name, request);
    }
    return null;
  }

  async function handleRequest(request: IncomingMessage): Promise<HttpResponse> {
    try {
      const body = await getResponseBody(request);
      return body === null ? { status: 404, body: "" } : { status: 200, body };
    } catch (error) {
      return {
        status: 500,
        body: buildFaultResponse(error instanceof ActionFault ? error.errorCode : 501),
      };
    }
  }

  const server = createServer(async (request, response) => {
    if (quirks.dropsReusedConnections && usedSockets.has(request.socket))
      return void request.socket.destroy();
    usedSockets.add(request.socket);
    const { status, body } = await handleRequest(request);
    response.writeHead(status, { "Content-Type": 'text/xml; charset="utf-8"' }).end(body);
  });
  const binding = await tv.host.listen(server, port);

  const stopAnswering = tv.host.answerSsdp((searchTarget) => {
    if (quirks.ignoresSearches || searchTarget !== getDeviceType({ version: 1 })) return [];
    const location = `http://${quirks.locationHost ?? tv.host.getAddress()}:${port}${DESCRIPTION_PATH}`;
    return [buildSsdpReply({ searchTarget: getDeviceType(quirks), udn, location })];
  });

  return {
    requests,
    loopbackLocation: `http://127.0.0.1:${binding.loopbackPort}${DESCRIPTION_PATH}`,
    async close() {
      stopAnswering();
      await binding.close();
    },
  };
}
