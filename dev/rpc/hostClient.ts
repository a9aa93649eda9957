import { createEmitter } from "../../src/shared/emitter";
import { createStore } from "../../src/shared/store";
import { connectChannel } from "./channel";
import type { SimulationEvent } from "./types";

export type HostClient = Awaited<ReturnType<typeof connectToHost>>;

/** Connects the browser to the host process and mirrors the simulation's state. */
export async function connectToHost(socketPath: string) {
  const socket = new WebSocket(`ws://${location.host}${socketPath}`);
  await new Promise((resolve, reject) => {
    socket.addEventListener("open", resolve);
    socket.addEventListener("error", () => reject(new Error(`Cannot open ${socket.url}`)));
  });

  const { emit, subscribe } = createEmitter<SimulationEvent>();
  const controls = connectChannel(socket, "simulation", { emit });
  const state = createStore(await controls.getState());
  subscribe((event) => {
    if (event.type === "stateChanged") state.setState(event.state);
  });
  const isConnected = createStore(true);
  socket.addEventListener("close", () => isConnected.setState(false));
  return { socket, controls, state, subscribe, isConnected };
}
