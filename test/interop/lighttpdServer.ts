import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdir, mkdtemp, writeFile } from "node:fs/promises";
import { request, type IncomingMessage, type RequestOptions } from "node:http";
import { createServer, type AddressInfo } from "node:net";
import path from "node:path";

import { onTestFinished, vi } from "vitest";

import type { ServedFile } from "../../src/features/casting/services";
import { createLighttpdConfig } from "../../src/platform/fileServer/lighttpdConfig";

const HOST = "127.0.0.1";
const START_TIMEOUT_MS = 30_000;

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, HOST);
  await once(server, "listening");
  const { port } = server.address() as AddressInfo;
  await once(server.close(), "close");
  return port;
}

/** Runs the system's lighttpd with the phone's configuration until the current test ends. */
export async function startLighttpd(scratchDirectory: string, files: ServedFile[]) {
  const serverDirectory = await mkdtemp(path.join(scratchDirectory, "server-"));
  const documentRoot = path.join(serverDirectory, "root");
  const configPath = path.join(serverDirectory, "lighttpd.conf");
  const port = await findFreePort();
  await mkdir(documentRoot);
  // The directives that react-native-static-server puts ahead of `extraConfig`, less its logging.
  const libraryConfig = `
    server.document-root = "${documentRoot}"
    server.bind = "${HOST}"
    server.upload-dirs = ("${serverDirectory}")
    server.port = ${port}
    index-file.names += ("index.xhtml", "index.html", "index.htm", "default.htm", "index.php")`;
  await writeFile(configPath, libraryConfig + createLighttpdConfig(files));

  const child = spawn("lighttpd", ["-D", "-f", configPath]);
  const exited = once(child, "exit");
  let errorLog = "";
  child.stderr.on("data", (data) => (errorLog += data));

  // The phone stops gracefully, but before 1.4.77 that waits forever for a stalled connection.
  onTestFinished(async () => {
    child.kill("SIGTERM");
    await exited;
  });

  /** Unlike fetch, this sends `urlPath` without normalizing it. */
  async function sendRequest(urlPath: string, options: RequestOptions = {}) {
    const pendingRequest = request({ host: HOST, port, path: urlPath, agent: false, ...options });
    const [response] = await once(pendingRequest.end(), "response");
    return response as IncomingMessage;
  }

  await vi.waitFor(
    () => {
      if (!errorLog.includes("server started")) throw new Error(`lighttpd log: ${errorLog}`);
    },
    { timeout: START_TIMEOUT_MS },
  );
  return { host: HOST, port, processId: child.pid, sendRequest };
}
