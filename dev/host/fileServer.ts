import { createServer, type RequestListener } from "node:http";
import pLimit from "p-limit";

import type { FileServer, ServedFile } from "../../src/features/casting/services";
import { startServer, type RunningServer } from "../network/servers";
import { sendFile } from "./sendFile";

function createRequestListener(files: ServedFile[]): RequestListener {
  const filesByUrlPath = new Map(files.map((file) => [file.urlPath, file]));
  return (request, response) => {
    const file = filesByUrlPath.get(request.url?.split("?")[0] ?? "");
    if (!file) return response.writeHead(404).end();
    if (request.method !== "GET" && request.method !== "HEAD") {
      return response.writeHead(405, { Allow: "GET, HEAD" }).end();
    }
    response.setHeader("Content-Type", file.mimeType);
    for (const [name, value] of Object.entries(file.headers)) response.setHeader(name, value);
    sendFile(request, response, file.filePath);
  };
}

/** Stand-in for the phone's lighttpd. */
export function createNodeFileServer(): FileServer {
  const runExclusively = pLimit(1);
  let server: RunningServer | undefined;
  return {
    start: ({ host, port, files }) =>
      runExclusively(async () => {
        await server?.close();
        server = await startServer(createServer(createRequestListener(files)), host, port);
        return server.port;
      }),
    stop: () => runExclusively(async () => server?.close()),
  };
}
