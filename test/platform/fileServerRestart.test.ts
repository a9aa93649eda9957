import { setImmediate as flushPromises } from "node:timers/promises";

import { expect, it, vi } from "vitest";

import { addAutoRestart } from "../../src/platform/fileServer/autoRestart";
import { createStore } from "../../src/shared/store";
import type { WifiState } from "../../src/shared/system";

const HOST = "127.0.0.1";
const PORT = 40_000;
const FILE = { urlPath: "/a1.mp4", filePath: "/media/a.mp4", mimeType: "video/mp4", headers: {} };
const RESTART_OPTIONS = { host: HOST, port: PORT, files: [FILE] };

/** Starts a server and suspends the app, after which the server refuses connections. */
async function createSuspendedServer() {
  const startServer = vi.fn().mockResolvedValue(PORT);
  const connectTcp = vi.fn().mockRejectedValue(new Error("ECONNREFUSED"));
  const foreground = createStore(true);
  const wifi = createStore<WifiState>({ address: HOST, networkName: null });
  const nativeServer = { start: startServer, stop: vi.fn() };
  const server = addAutoRestart(nativeServer, { connectTcp }, { foreground, wifi });
  await server.start({ ...RESTART_OPTIONS, port: 0 });
  startServer.mockClear();
  foreground.setState(false);
  await flushPromises();

  return {
    server,
    startServer,
    connectTcp,
    async resumeApp() {
      foreground.setState(true);
      await flushPromises();
    },
    async setWifiAddress(address: string | null) {
      wifi.setState({ address, networkName: null });
      await flushPromises();
    },
  };
}

it("restarts a closed server on the same port when the app resumes", async () => {
  const { startServer, resumeApp } = await createSuspendedServer();
  await resumeApp();
  expect(startServer).toHaveBeenCalledExactlyOnceWith(RESTART_OPTIONS);
});

it("does not restart a server that still accepts connections", async () => {
  const { startServer, connectTcp, resumeApp } = await createSuspendedServer();
  connectTcp.mockResolvedValue({ destroy: vi.fn() });
  await resumeApp();
  expect(startServer).not.toHaveBeenCalled();
});

it("does not restart a server that was stopped", async () => {
  const { server, startServer, resumeApp } = await createSuspendedServer();
  await server.stop();
  await resumeApp();
  expect(startServer).not.toHaveBeenCalled();
});

it("defers the restart until Wi-Fi has reconnected", async () => {
  const { startServer, resumeApp, setWifiAddress } = await createSuspendedServer();
  await setWifiAddress(null);
  await resumeApp();
  expect(startServer).not.toHaveBeenCalled();
  await setWifiAddress(HOST);
  expect(startServer).toHaveBeenCalledExactlyOnceWith(RESTART_OPTIONS);
});
