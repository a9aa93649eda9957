import { createBirpc, type BirpcReturn } from "birpc";
import { spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import type { Duplex } from "node:stream";

import { ignoreError } from "../../../src/shared/async";
import { CHANNEL_FD, createLineChannel } from "./channel";

export const RENDERERS = ["gmediarender", "rygel", "kodi"] as const;
export type RendererName = (typeof RENDERERS)[number];

const TV_LAB_PATH = path.join(__dirname, "../tv-lab");
const SCENARIO_HOST_PATH = path.join(__dirname, "scenarioHost.ts");

export interface TvLab<Scenario extends object> {
  /** The scenario module's exported functions. Each call runs on the lab's phone. */
  phone: BirpcReturn<Scenario>;
  /** Ends the renderer and removes the lab's network. */
  close(): Promise<void>;
}

/**
 * Starts `renderer` on a private network, and loads the module at `scenarioPath` in a process on
 * that network. The first call waits for the renderer to start.
 */
export function startTvLab<Scenario extends object>(
  renderer: RendererName,
  scenarioPath: string,
): TvLab<Scenario> {
  const command = [process.execPath, "--require", "tsx/cjs", SCENARIO_HOST_PATH, scenarioPath];
  const labProcess = spawn(TV_LAB_PATH, [renderer, "--", ...command], {
    stdio: ["ignore", "inherit", "inherit", "ignore", "pipe"],
  });
  // A broken channel means that the lab has exited, which is reported with its status below.
  const stream = (labProcess.stdio[CHANNEL_FD] as Duplex).on("error", ignoreError);
  const phone = createBirpc<Scenario>({}, { ...createLineChannel(stream), timeout: -1 });
  const exited = once(labProcess, "exit").then(([status]) =>
    phone.$close(new Error(`tv-lab ${renderer} exited with status ${status}`)),
  );
  return {
    phone,
    async close() {
      stream.end();
      await exited;
    },
  };
}
