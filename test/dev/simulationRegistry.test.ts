import { afterEach, beforeEach, describe, expect, it, vi } from "vitest";

import { createSimulationRegistry, IDLE_TIMEOUT_MS } from "../../dev/host/simulationRegistry";

const createRegistry = () => createSimulationRegistry({ mediaFiles: { video: [], photo: [] } });

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

describe("the simulation registry", () => {
  it("keeps a simulation whose page reloads", async () => {
    const registry = createRegistry();
    const { simulation, release } = await registry.acquireSimulation("id", []);
    release();
    await registry.acquireSimulation("id", []);
    await vi.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS);
    expect(registry.findSimulation("id")).toBe(simulation);
  });

  it("frees a simulation that has had no client for the idle timeout", async () => {
    const registry = createRegistry();
    (await registry.acquireSimulation("id", [])).release();
    await vi.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS);
    expect(registry.findSimulation("id")).toBeUndefined();
  });
});
