import type {
  BackgroundTask,
  FileServer,
  SessionNotification,
} from "../../src/features/casting/services";
import type { MediaLink } from "../../src/features/devices/mediaRoute";
import type { TvConnection, TvConnector } from "../../src/features/devices/types";
import type { FileLookup, MediaAsset } from "../../src/features/library/types";
import { sleep } from "../../src/shared/async";
import { createStore } from "../../src/shared/store";
import { TvError } from "../../src/tv/errors";

export const DOWNLOAD_DURATION_MS = 45_000;

export function createMediaLink(
  protocol: "mediaRenderer" | "castReceiver",
  sinkMimeTypes = ["video/mp4", "image/jpeg"],
): MediaLink {
  return {
    deviceId: `${protocol}-device`,
    discoveryKey: `${protocol}:living-room`,
    protocol,
    capabilities: ["video", "photo", "mirror"],
    media: { sinkMimeTypes, liveFormat: { container: "mpegts", mimeType: "video/mpeg" } },
    hasVolume: true,
    hasKeys: false,
  };
}

export function createConnection(changes: Partial<TvConnection> = {}): TvConnection {
  return {
    tvId: "living-room",
    name: "Living room TV",
    host: "192.168.1.20",
    capabilities: ["video", "photo", "mirror"],
    links: [createMediaLink("mediaRenderer")],
    ...changes,
  };
}

export function createFakeConnector(initialConnection: TvConnection) {
  type DisconnectHook = Parameters<TvConnector["addDisconnectHook"]>[0];
  const hooks = new Set<DisconnectHook>();
  const connection = createStore<TvConnection | null>(initialConnection);
  let lastConnection = initialConnection;
  connection.subscribe((current) => (lastConnection = current ?? lastConnection));

  const connector = {
    connection,
    canReconnect: true,
    reconnectCount: 0,
    async reconnect() {
      connector.reconnectCount += 1;
      connection.setState(null);
      if (!connector.canReconnect) throw new TvError("unreachable", "The scripted TV is off");
      connection.setState(lastConnection);
      return lastConnection;
    },
    addDisconnectHook(hook: DisconnectHook) {
      hooks.add(hook);
      return () => void hooks.delete(hook);
    },
    /** Runs the hooks, then connects to `nextConnection`, or disconnects when it is null. */
    async changeConnection(nextConnection: TvConnection | null) {
      for (const hook of hooks) await hook(nextConnection ? "switchTv" : "disconnect");
      connection.setState(nextConnection);
    },
  };
  return connector;
}

export function createFakeFileServer() {
  const server = {
    /** Null while the server is stopped. */
    config: null as Parameters<FileServer["start"]>[0] | null,
    startCount: 0,
    startDelayMs: 0,
    canStart: true,
    async start(config: Parameters<FileServer["start"]>[0]) {
      server.config = null;
      if (server.startDelayMs) await sleep(server.startDelayMs);
      if (!server.canStart) throw new Error("Scripted failure of the file server");
      server.startCount += 1;
      server.config = { ...config, port: config.port || 40_000 + server.startCount };
      return server.config.port;
    },
    async stop() {
      server.config = null;
    },
  };
  return server;
}

export function createFakeBackgroundTask() {
  const task = {
    /** Null while the task is not running. */
    notification: null as SessionNotification | null,
    stopCount: 0,
    async start(notification: SessionNotification) {
      task.notification = notification;
    },
    async stop() {
      task.notification = null;
      task.stopCount += 1;
    },
  };
  return task satisfies BackgroundTask;
}

export function createFakeFileLocator() {
  const findLocalFile = ({ fileName }: MediaAsset): FileLookup => ({
    status: "available",
    path: `/media/${fileName}`,
    sizeBytes: 1_000_000,
  });
  const locator = {
    /** The result for each asset id that is not an ordinary local file. */
    lookups: new Map<string, FileLookup>(),
    locatedIds: [] as string[],
    canDownload: true,
    async locateFile(asset: MediaAsset) {
      locator.locatedIds.push(asset.id);
      return locator.lookups.get(asset.id) ?? findLocalFile(asset);
    },
    async downloadFile(asset: MediaAsset) {
      await sleep(DOWNLOAD_DURATION_MS);
      if (!locator.canDownload) throw new Error("Scripted failure of the download");
      return findLocalFile(asset);
    },
  };
  return locator;
}
