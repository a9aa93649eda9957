import express from "express";
import { randomUUID } from "node:crypto";
import { createServer } from "node:http";

import { LOOPBACK_ADDRESS, startServer } from "../network/servers";
import { SIMULATION_COOKIE } from "../rpc/endpoints";
import { DEFAULT_TVS } from "../tv/tvConfigs";
import { createMediaRoutes } from "./mediaRoutes";
import { createProxy } from "./proxy";
import { getSimulationId, isTrustedRequest } from "./requests";
import { createRpcServer } from "./rpcServer";
import type { SimulationOptions } from "./simulation";
import { createSimulationRegistry } from "./simulationRegistry";

interface HostServerOptions extends SimulationOptions {
  /** 0 picks a free port. */
  port: number;
  /** Where the page comes from: a running Metro, or an exported build. */
  page: { metroUrl: string } | { buildDirectory: string };
}

export interface HostServer {
  url: string;
  close(): Promise<void>;
}

/** Serves the page, its media and its RPC sockets from one loopback origin. */
export async function startHostServer({
  port,
  page,
  ...simulationOptions
}: HostServerOptions): Promise<HostServer> {
  const simulations = createSimulationRegistry(simulationOptions);
  const rpcServer = createRpcServer(simulations, simulationOptions.lanNetwork ? [] : DEFAULT_TVS);
  const metroProxy = "metroUrl" in page ? createProxy({ target: page.metroUrl }) : null;

  const app = express();
  app.use((request, response, next) => {
    if (!isTrustedRequest(request)) return response.sendStatus(403);
    if (!getSimulationId(request)) {
      response.cookie(SIMULATION_COOKIE, randomUUID(), { httpOnly: true, sameSite: "lax" });
    }
    next();
  });
  app.use(createMediaRoutes(simulations));
  if ("buildDirectory" in page) app.use(express.static(page.buildDirectory));
  else app.use((request, response, next) => metroProxy?.web(request, response, next));

  const httpServer = createServer(app).on("upgrade", (request, socket, head) => {
    if (!isTrustedRequest(request)) socket.end("HTTP/1.1 403 Forbidden\r\n\r\n");
    else if (rpcServer.isRpcRequest(request)) void rpcServer.handleUpgrade(request, socket, head);
    else if (metroProxy) metroProxy.ws(request, socket, head, () => socket.destroy());
    else socket.destroy();
  });

  const server = await startServer(httpServer, LOOPBACK_ADDRESS, port);
  return {
    url: `http://localhost:${server.port}`,
    async close() {
      await server.close();
      await rpcServer.waitForClientsToClose();
      await simulations.close();
    },
  };
}
