import type { IncomingMessage } from "node:http";
import { finished, type Duplex } from "node:stream";
import { WebSocketServer, type WebSocket } from "ws";

import { ignoreError } from "../../src/shared/async";
import { serveChannel } from "../rpc/channel";
import { CONTROL_SOCKET_PATH, PHONE_SOCKET_PATH, TEST_SOCKET_PATH } from "../rpc/endpoints";
import type { SimulationEvent } from "../rpc/types";
import type { TvConfig } from "../tv/tvConfigs";
import { servePhoneServices } from "./phoneServices";
import { getSimulationId } from "./requests";
import type { Simulation } from "./simulation";
import type { SimulationRegistry } from "./simulationRegistry";

const EVENT_TYPES_BY_PATH = new Map<string | undefined, SimulationEvent["type"][]>([
  [PHONE_SOCKET_PATH, ["stateChanged"]],
  [CONTROL_SOCKET_PATH, ["stateChanged", "keyReceived", "liveDataReceived"]],
  [TEST_SOCKET_PATH, ["keyReceived", "serviceCalled"]],
]);

/** Resolves once `socket` has closed and its services are released. */
async function serveClient(socket: WebSocket, urlPath: string | undefined, simulation: Simulation) {
  const client = serveChannel(socket, "simulation", simulation.controls);
  const unsubscribe = simulation.subscribe((event) => {
    if (EVENT_TYPES_BY_PATH.get(urlPath)?.includes(event.type)) void client.emit.asEvent(event);
  });
  const releaseServices =
    urlPath === PHONE_SOCKET_PATH ? servePhoneServices(socket, simulation) : null;
  // An error is always followed by "close".
  await new Promise((resolve) => socket.on("error", ignoreError).once("close", resolve));
  unsubscribe();
  await releaseServices?.();
}

export function createRpcServer(simulations: SimulationRegistry, defaultTvs: TvConfig[]) {
  const webSocketServer = new WebSocketServer({ noServer: true });
  const activeClients = new Set<Promise<void>>();

  return {
    isRpcRequest: (request: IncomingMessage) => EVENT_TYPES_BY_PATH.has(request.url),

    async handleUpgrade(request: IncomingMessage, tcpSocket: Duplex, head: Buffer) {
      const tvConfigs = request.url === TEST_SOCKET_PATH ? [] : defaultTvs;
      const { simulation, release } = await simulations.acquireSimulation(
        getSimulationId(request),
        tvConfigs,
      );
      finished(tcpSocket, release);
      webSocketServer.handleUpgrade(request, tcpSocket, head, (socket) => {
        const client = serveClient(socket, request.url, simulation);
        activeClients.add(client);
        void client.then(() => activeClients.delete(client));
      });
    },

    waitForClientsToClose: () => Promise.all(activeClients),
  };
}
