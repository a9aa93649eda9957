import { Router } from "express";
import type { IncomingMessage } from "node:http";

import { createProxy } from "./proxy";
import { getSimulationId } from "./requests";
import { sendFile } from "./sendFile";
import type { SimulationRegistry } from "./simulationRegistry";

// Media that is gone is a normal state of the simulation, and browsers log a 404 as an error.
const NO_CONTENT = 204;

/** Serves the phone's library, and what each TV has loaded, to the page. */
export function createMediaRoutes(simulations: SimulationRegistry): Router {
  const router = Router();
  const proxy = createProxy({ ignorePath: true, changeOrigin: true });
  const findSimulation = (request: IncomingMessage) =>
    simulations.findSimulation(getSimulationId(request));

  router.get("/host/assets/:assetId/:variant", (request, response) => {
    const file = findSimulation(request)?.mediaIndex.findFile(request.params.assetId);
    const filePath = request.params.variant === "poster" ? file?.posterPath : file?.filePath;
    if (filePath && file?.condition !== "missing") sendFile(request, response, filePath);
    else response.sendStatus(NO_CONTENT);
  });

  router.get("/host/tvs/:tvName/media", (request, response) => {
    const entry = findSimulation(request)?.tvs.findEntry(request.params.tvName);
    const media = entry?.tv.player.getPlayback().media;
    if (!entry || !media) return response.sendStatus(NO_CONTENT);
    if (media.kind === "photo") return response.type(media.mimeType).send(entry.lastPhoto);
    // The page gets the video as the TV does: from the phone's file server, over the TV's network.
    proxy.web(request, response, { target: media.url, agent: entry.tv.host.httpAgent }, () => {
      if (response.headersSent) response.destroy();
      else response.sendStatus(NO_CONTENT);
    });
  });

  return router;
}
