import pLimit from "p-limit";

import { ignoreError } from "../../../shared/async";
import type { BackgroundTask, FileServer, ServedFile, SessionNotification } from "../services";

type ServerConfig = Parameters<FileServer["start"]>[0];

export interface BackgroundTaskHold {
  started: Promise<void>;
  /** Ends the task, unless a later hold has taken it over. */
  release(): Promise<void>;
}

export type SessionResources = ReturnType<typeof createSessionResources>;

/** The phone has one file server and one background task, which pass from session to session. */
export function createSessionResources(fileServer: FileServer, backgroundTask: BackgroundTask) {
  const runTaskUpdate = pLimit(1);
  let latestHold: { notification: SessionNotification } | null = null;
  let serverConfig: ServerConfig | null = null;
  let isServing = false;

  async function startServer(config: ServerConfig): Promise<ServerConfig> {
    isServing = false;
    serverConfig = { ...config, port: await fileServer.start(config) };
    isServing = true;
    return serverConfig;
  }

  /** A cast works in the foreground without the task, so its failure does not fail the session. */
  function updateBackgroundTask(hold: typeof latestHold): Promise<void> {
    latestHold = hold;
    return runTaskUpdate(async () => {
      if (hold !== latestHold) return;
      await (hold ? backgroundTask.start(hold.notification) : backgroundTask.stop());
    }).catch(ignoreError);
  }

  return {
    /** Serialises acquisition and release. The server methods must be called inside it. */
    runExclusive: pLimit(1),

    async serveFiles(host: string, files: ServedFile[]): Promise<string> {
      const runningConfig = isServing ? serverConfig : null;
      const isUnchanged = runningConfig?.host === host && runningConfig.files === files;
      const { port } = isUnchanged ? runningConfig : await startServer({ host, port: 0, files });
      return `http://${host}:${port}`;
    },

    /** Makes the most recently served URLs work again. False when that is not possible on `host`. */
    async restoreServer(host: string): Promise<boolean> {
      if (serverConfig?.host !== host) return false;
      if (!isServing) await startServer(serverConfig).catch(ignoreError);
      return isServing;
    },

    async stopServer(): Promise<void> {
      isServing = false;
      await fileServer.stop().catch(ignoreError);
    },

    holdBackgroundTask(notification: SessionNotification): BackgroundTaskHold {
      const hold = { notification };
      return {
        started: updateBackgroundTask(hold),
        async release() {
          if (latestHold === hold) await updateBackgroundTask(null);
        },
      };
    },
  };
}
