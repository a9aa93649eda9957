import type { EventEmitter } from "node:events";

import type { SimulatedTv } from "../types";

/** Shows the TV's prompt until the viewer answers or `connection` closes. */
export function askViewer(tv: SimulatedTv, clientName: string, connection: EventEmitter) {
  const controller = new AbortController();
  const hidePrompt = () => controller.abort();
  connection.once("close", hidePrompt);
  return tv
    .requestApproval(clientName, controller.signal)
    .finally(() => connection.off("close", hidePrompt));
}
