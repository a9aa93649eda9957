import pLimit from "p-limit";

import type { FileServer } from "../../features/casting/services";
import { ignoreError } from "../../shared/async";
import type { ForegroundMonitor, WifiMonitor } from "../../shared/system";
import type { TvNetwork } from "../../tv/network";

const PROBE_TIMEOUT_MS = 2_000;

/**
 * iOS closes the listening socket of a suspended app, and lighttpd does not notice. The library's
 * `stopInBackground` option would also cut a stream that survives a short switch to another app,
 * so this restarts `server`, with the same URLs, only when it no longer accepts connections.
 */
export function addAutoRestart(
  server: FileServer,
  network: Pick<TvNetwork, "connectTcp">,
  { foreground, wifi }: { foreground: ForegroundMonitor; wifi: WifiMonitor },
): FileServer {
  const runInOrder = pLimit(1);
  let activeOptions: Parameters<FileServer["start"]>[0] | null = null;

  async function restartIfUnreachable() {
    if (!foreground.getState() || activeOptions?.host !== wifi.getState().address) return;
    const { host, port } = activeOptions;
    try {
      const probe = await network.connectTcp({ host, port, timeoutMs: PROBE_TIMEOUT_MS });
      probe.destroy();
    } catch {
      await server.start(activeOptions);
    }
  }

  // Wi-Fi can reconnect later than the app returns to the foreground.
  for (const store of [foreground, wifi]) {
    store.subscribe(() => void runInOrder(restartIfUnreachable).catch(ignoreError));
  }

  return {
    start: (options) =>
      runInOrder(async () => {
        activeOptions = null;
        const port = await server.start(options);
        activeOptions = { ...options, port };
        return port;
      }),
    stop: () =>
      runInOrder(() => {
        activeOptions = null;
        return server.stop();
      }),
  };
}
