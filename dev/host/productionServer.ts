import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { scanSamples } from "../media/scanMedia";
import { exportWebBuild } from "./expoCli";
import { startHostServer, type HostServer } from "./hostServer";

/**
 * Exports a production build of the dev entry and serves it on a free port.
 * If SOFABEAM_URL is set, returns that running server instead.
 */
export async function startProductionServer(): Promise<HostServer> {
  const runningUrl = process.env.SOFABEAM_URL;
  if (runningUrl) return { url: runningUrl, close: async () => {} };

  const buildDirectory = await mkdtemp(path.join(tmpdir(), "sofabeam-web-"));
  const deleteBuild = () => rm(buildDirectory, { recursive: true, force: true });
  try {
    await exportWebBuild(buildDirectory);
    const mediaFiles = await scanSamples();
    const server = await startHostServer({ port: 0, page: { buildDirectory }, mediaFiles });
    return { url: server.url, close: () => server.close().finally(deleteBuild) };
  } catch (error) {
    await deleteBuild();
    throw error;
  }
}
