import { once } from "node:events";
import { WebSocket } from "ws";

import { connectChannel } from "../rpc/channel";
import { SIMULATION_COOKIE, TEST_SOCKET_PATH } from "../rpc/endpoints";
import type { SimulationEvent } from "../rpc/types";

/** Controls one simulation from Node and records what happens in it. */
export async function connectToSimulation(serverUrl: string, simulationId: string) {
  const headers = { Cookie: `${SIMULATION_COOKIE}=${simulationId}` };
  const socket = new WebSocket(new URL(TEST_SOCKET_PATH, serverUrl), { headers });
  await once(socket, "open");
  const events: SimulationEvent[] = [];
  const simulation = connectChannel(socket, "simulation", {
    emit: (event) => void events.push(event),
  });

  function getEvents<Type extends SimulationEvent["type"]>(type: Type) {
    return events.filter(
      (event): event is Extract<SimulationEvent, { type: Type }> => event.type === type,
    );
  }

  return {
    simulation,

    async getTv(tvName: string) {
      const tv = (await simulation.getState()).tvs.find(({ name }) => name === tvName);
      if (!tv) throw new Error(`No simulated TV is named "${tvName}"`);
      return tv;
    },

    getTvKeys: (tvName: string) =>
      getEvents("keyReceived")
        .filter((event) => event.tvName === tvName)
        .map((event) => event.key),

    /** The arguments of each call of `methodName`, such as "haptics.playKeyFeedback". */
    getCalls: (methodName: string) =>
      getEvents("serviceCalled")
        .filter((event) => event.methodName === methodName)
        .map((event) => event.args),

    close: () => socket.close(),
  };
}
