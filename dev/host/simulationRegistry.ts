import type { TvConfig } from "../tv/tvConfigs";
import { createSimulation, type Simulation, type SimulationOptions } from "./simulation";

/** Long enough for a page to reload after a rebuild. */
export const IDLE_TIMEOUT_MS = 60_000;

interface RegistryEntry {
  simulation: Simulation;
  ready: Promise<unknown>;
  clientCount: number;
  idleTimer?: NodeJS.Timeout;
}

export type SimulationRegistry = ReturnType<typeof createSimulationRegistry>;

export function createSimulationRegistry(options: SimulationOptions) {
  const entries = new Map<string, RegistryEntry>();

  function createEntry(id: string, tvConfigs: TvConfig[]): RegistryEntry {
    const simulation = createSimulation(options);
    const ready = Promise.all(tvConfigs.map(simulation.controls.addTv));
    const entry = { simulation, ready, clientCount: 0 };
    entries.set(id, entry);
    return entry;
  }

  async function closeSimulation(id: string) {
    const entry = entries.get(id);
    entries.delete(id);
    clearTimeout(entry?.idleTimer);
    await entry?.simulation.close();
  }

  return {
    /** Creates the simulation with `tvConfigs` if it is new, and keeps it until `release`. */
    async acquireSimulation(id: string, tvConfigs: TvConfig[]) {
      const entry = entries.get(id) ?? createEntry(id, tvConfigs);
      clearTimeout(entry.idleTimer);
      entry.clientCount += 1;
      await entry.ready;
      return {
        simulation: entry.simulation,
        release() {
          entry.clientCount -= 1;
          if (entry.clientCount > 0) return;
          entry.idleTimer = setTimeout(() => closeSimulation(id), IDLE_TIMEOUT_MS).unref();
        },
      };
    },
    findSimulation: (id: string) => entries.get(id)?.simulation,
    close: () => Promise.all([...entries.keys()].map(closeSimulation)),
  };
}
