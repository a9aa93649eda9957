import { mkdtempSync } from "node:fs";
import { open, readFile, rm, writeFile } from "node:fs/promises";
import { connect } from "node:net";
import { tmpdir } from "node:os";
import path from "node:path";
import { text } from "node:stream/consumers";

import { afterAll, beforeAll, describe, expect, it } from "vitest";

import type { ServedFile } from "../../src/features/casting/services";
import { getDlnaHeaders } from "../../src/tv/dlna/contentFeatures";
import { startLighttpd } from "./lighttpdServer";

const URL_PATH = "/0123456789abcdef.mp4";
const CONTENT = "0123456789";

const scratchDirectory = mkdtempSync(path.join(tmpdir(), "sofabeam-lighttpd-"));
const getScratchPath = (fileName: string) => path.join(scratchDirectory, fileName);

function describeFile(fileName: string, urlPath = URL_PATH): ServedFile {
  const headers = getDlnaHeaders("video");
  return { urlPath, filePath: getScratchPath(fileName), mimeType: "video/x-mkv", headers };
}

const serveFile = (fileName: string) => startLighttpd(scratchDirectory, [describeFile(fileName)]);

beforeAll(async () => {
  for (const fileName of ["film.mp4", "film.mp4.bak", "other.mp4"]) {
    await writeFile(getScratchPath(fileName), CONTENT);
  }
});
afterAll(() => rm(scratchDirectory, { recursive: true }));

describe("responses", () => {
  it("answers HEAD with the length, the given type and range support", async () => {
    const server = await serveFile("film.mp4");
    const response = await server.sendRequest(URL_PATH, { method: "HEAD" });
    expect(response.headers).toMatchObject({
      "content-length": "10",
      "content-type": "video/x-mkv",
      "accept-ranges": "bytes",
    });
  });

  it("sends the DLNA headers with their capitalisation", async () => {
    const response = await (await serveFile("film.mp4")).sendRequest(URL_PATH);
    const expectedHeaders = Object.entries(getDlnaHeaders("video")).flat();
    expect(response.rawHeaders).toEqual(expect.arrayContaining(expectedHeaders));
  });

  it("serves a file that has no extra headers", async () => {
    const file = { ...describeFile("film.mp4"), headers: {} };
    const server = await startLighttpd(scratchDirectory, [file]);
    expect(await text(await server.sendRequest(URL_PATH))).toBe(CONTENT);
  });

  it("honours a range in an HTTP/1.0 request", async () => {
    const { host, port } = await serveFile("film.mp4");
    const socket = connect(port, host);
    socket.write(`GET ${URL_PATH} HTTP/1.0\r\nRange: bytes=2-4\r\n\r\n`);
    expect(await text(socket)).toMatch(/^HTTP\/1.0 206.*\r\n\r\n234$/s);
  });

  it("serves a file that is created after a request has missed it", async () => {
    const server = await serveFile("late.jpg");
    expect((await server.sendRequest(URL_PATH)).statusCode).toBe(404);
    await writeFile(getScratchPath("late.jpg"), CONTENT);
    expect(await text(await server.sendRequest(URL_PATH))).toBe(CONTENT);
  });

  it("serves each file of a 200-item queue at its own path", async () => {
    const fileNames = Array.from({ length: 200 }, (_, index) => `queue${index}.mp4`);
    for (const fileName of fileNames) await writeFile(getScratchPath(fileName), fileName);
    const files = fileNames.map((fileName) => describeFile(fileName, `/${fileName}`));
    const server = await startLighttpd(scratchDirectory, files);
    for (const fileName of fileNames) {
      expect(await text(await server.sendRequest(`/${fileName}`))).toBe(fileName);
    }
  });

  it.each([
    'Cats & Dogs: 100% <été> "#2" 日本.MP4',
    'back\\slash \\" quote.mp4',
    '" + var.CWD + ".mp4',
    "$1 %2e%2e ${x} ?a=b 🎬.mp4",
    "line\nbreak.mp4",
    "no extension.. ",
  ])("serves a file named %j", async (fileName) => {
    await writeFile(getScratchPath(fileName), fileName);
    const server = await serveFile(fileName);
    expect(await text(await server.sendRequest(URL_PATH))).toBe(fileName);
  });

  it("does not list the root directory", async () => {
    const server = await serveFile("film.mp4");
    expect((await server.sendRequest("/")).statusCode).toBe(403);
  });

  it.each([
    "/film.mp4",
    "/../lighttpd.conf",
    `${URL_PATH}.bak`,
    `${URL_PATH}/../other.mp4`,
    `${URL_PATH}%2f..%2fother.mp4`,
    URL_PATH.toUpperCase(),
  ])("serves nothing at %s", async (urlPath) => {
    const server = await serveFile("film.mp4");
    expect((await server.sendRequest(urlPath)).statusCode).toBe(404);
  });
});

describe("a sparse 4.5 GB file", () => {
  const SIZE_BYTES = 4_500_000_000;
  const MARKER_OFFSET = 4_400_000_000;

  beforeAll(async () => {
    const file = await open(getScratchPath("large.mp4"), "w");
    await file.truncate(SIZE_BYTES);
    await file.write(CONTENT, MARKER_OFFSET);
    await file.close();
  });

  async function requestRange(range: string) {
    const server = await serveFile("large.mp4");
    const response = await server.sendRequest(URL_PATH, { headers: { Range: `bytes=${range}` } });
    return { server, response };
  }

  it.each([
    ["0-", "0-4499999999"],
    ["4400000000-", "4400000000-4499999999"],
    ["-500", "4499999500-4499999999"],
  ])("answers the range %s with 206", async (range, expectedRange) => {
    const { response } = await requestRange(range);
    response.destroy();
    expect(response.statusCode).toBe(206);
    expect(response.headers["content-range"]).toBe(`bytes ${expectedRange}/${SIZE_BYTES}`);
  });

  it("answers a range past the end with 416", async () => {
    expect((await requestRange(`${SIZE_BYTES}-`)).response.statusCode).toBe(416);
  });

  it("returns the bytes at an offset above 4 GiB", async () => {
    const { response } = await requestRange(`${MARKER_OFFSET}-${MARKER_OFFSET + 9}`);
    expect(await text(response)).toBe(CONTENT);
  });

  it("keeps serving after a request is aborted", async () => {
    const { server, response } = await requestRange("0-");
    response.destroy();
    expect((await server.sendRequest(URL_PATH, { method: "HEAD" })).statusCode).toBe(200);
  });

  it("streams 100 MB in less than 30 MB of memory", async () => {
    const { server, response } = await requestRange(`${MARKER_OFFSET}-`);
    let byteCount = 0;
    for await (const chunk of response) byteCount += chunk.length;
    const processStatus = await readFile(`/proc/${server.processId}/status`, "utf8");
    const peakMemoryKb = Number(/VmHWM:\s*(\d+)/.exec(processStatus)?.[1]);
    expect(byteCount).toBe(SIZE_BYTES - MARKER_OFFSET);
    expect(peakMemoryKb).toBeLessThan(30_000);
  });
});
