import { once } from "node:events";
import { open, writeFile } from "node:fs/promises";
import { request, type IncomingMessage, type RequestOptions } from "node:http";
import path from "node:path";
import { text } from "node:stream/consumers";
import { describe, expect, it, onTestFinished } from "vitest";

import { createNodeFileServer } from "../../dev/host/fileServer";
import { getDlnaHeaders } from "../../src/tv/dlna/contentFeatures";
import { createTemporaryDirectory } from "./temporaryDirectory";

const HOST = "127.0.0.1";
const URL_PATH = "/0123abcd.mp4";
const SPARSE_SIZE_BYTES = 4_500_000_000;

async function serveFile(fileName = "clip.mp4") {
  const filePath = path.join(await createTemporaryDirectory(), fileName);
  const server = createNodeFileServer();
  onTestFinished(server.stop);
  const files = [
    { urlPath: URL_PATH, filePath, mimeType: "video/x-mkv", headers: getDlnaHeaders("video") },
  ];
  const port = await server.start({ host: HOST, port: 0, files });
  await writeFile(filePath, "0123456789");

  async function sendRequest(options: RequestOptions = {}): Promise<IncomingMessage> {
    const clientRequest = request({ host: HOST, port, path: URL_PATH, agent: false, ...options });
    return (await once(clientRequest.end(), "response"))[0];
  }
  return { server, port, files, filePath, sendRequest };
}

async function serveSparseFile() {
  const served = await serveFile();
  const file = await open(served.filePath, "w");
  await file.write("end", SPARSE_SIZE_BYTES - 3);
  await file.close();
  const requestRange = (range: string) =>
    served.sendRequest({ headers: { Range: `bytes=${range}` } });
  return { ...served, requestRange };
}

describe("the Node file server", () => {
  it("answers HEAD with the given type and case-sensitive DLNA headers", async () => {
    const response = await (await serveFile()).sendRequest({ method: "HEAD" });
    expect(response.headers).toMatchObject({
      "content-type": "video/x-mkv",
      "content-length": "10",
      "accept-ranges": "bytes",
    });
    expect(response.rawHeaders).toContain("contentFeatures.dlna.org");
  });

  it.each(['Cats & Dogs: 100% <été> "#2" 日本.MP4', ".hidden.mp4", "a%20b?.mp4"])(
    "serves a file named %s",
    async (fileName) => {
      const { sendRequest } = await serveFile(fileName);
      expect(await text(await sendRequest())).toBe("0123456789");
    },
  );

  it.each(["/", "/clip.mp4", `${URL_PATH}.bak`, `${URL_PATH}/../clip.mp4`])(
    "answers 404 for the unlisted path %s",
    async (urlPath) => {
      const { sendRequest } = await serveFile();
      expect((await sendRequest({ path: urlPath })).statusCode).toBe(404);
    },
  );

  it("restarts on the port that it was using", async () => {
    const { server, port, files, sendRequest } = await serveFile();
    await server.start({ host: HOST, port, files });
    expect((await sendRequest()).statusCode).toBe(200);
  });
});

describe("the Node file server with a sparse 4.5 GB file", () => {
  it.each([
    ["0-", 206, "bytes 0-4499999999/4500000000"],
    ["4400000000-", 206, "bytes 4400000000-4499999999/4500000000"],
    ["-500", 206, "bytes 4499999500-4499999999/4500000000"],
    ["4500000000-", 416, "bytes */4500000000"],
  ])("answers range %s with %i", async (range, expectedStatus, expectedContentRange) => {
    const response = await (await serveSparseFile()).requestRange(range);
    response.destroy();
    expect(response.statusCode).toBe(expectedStatus);
    expect(response.headers["content-range"]).toBe(expectedContentRange);
  });

  it("serves the last bytes after an aborted request", async () => {
    const { requestRange } = await serveSparseFile();
    (await requestRange("0-")).destroy();
    expect(await text(await requestRange("-3"))).toBe("end");
  });

  it("closes a stalled connection when it stops", async () => {
    const { server, requestRange } = await serveSparseFile();
    const response = await requestRange("0-");
    await server.stop();
    await expect(text(response)).rejects.toThrow("aborted");
  });
});
