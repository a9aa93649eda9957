import { once } from "node:events";
import { createServer, type RequestListener } from "node:http";
import type { AddressInfo } from "node:net";
import { text } from "node:stream/consumers";

import { expect, it, onTestFinished, vi } from "vitest";

import { http } from "../../src/platform/network/http";
import { sendHttpRequest, type HttpRequest } from "../../src/tv/http";
import type { TvNetwork } from "../../src/tv/network";

// Node's fetch implements the same standard as expo/fetch.
vi.mock("expo/fetch", () => ({ fetch: globalThis.fetch }));

const HOST = "127.0.0.1";

async function requestFromServer(listener: RequestListener, request: Partial<HttpRequest> = {}) {
  const server = createServer(listener).listen(0, HOST);
  onTestFinished(() => server.close().closeAllConnections());
  await once(server, "listening");
  const url = `http://${HOST}:${(server.address() as AddressInfo).port}/control`;
  return sendHttpRequest({ http } as TvNetwork, { host: HOST, url, ...request });
}

it("posts the body and headers unchanged", async () => {
  const contentType = 'text/xml; charset="utf-8"';
  const response = await requestFromServer(
    async (request, reply) =>
      reply.end(`${request.method} ${request.headers["content-type"]} ${await text(request)}`),
    { headers: { "Content-Type": contentType }, body: "<title>日本</title>" },
  );
  expect(response.body).toBe(`POST ${contentType} <title>日本</title>`);
});

it("returns the body of an error status", async () => {
  const response = await requestFromServer((_request, reply) => reply.writeHead(500).end("fault"));
  expect(response).toEqual({ status: 500, body: "fault" });
});

it("bypasses the system's HTTP cache", async () => {
  const response = await requestFromServer((request, reply) => {
    reply.end(request.headers["cache-control"]);
  });
  expect(response.body).toContain("no-cache");
});

it("does not follow a redirect", async () => {
  const response = await requestFromServer((_request, reply) => {
    reply.writeHead(302, { Location: "/elsewhere" }).end();
  });
  expect(response.status).toBe(302);
});

it("closes the connection once an unfinished body exceeds the size limit", async () => {
  const onClose = vi.fn();
  const response = requestFromServer((_request, reply) => {
    reply.on("close", onClose).write(Buffer.alloc(2 * 1024 * 1024));
  });
  await expect(response).rejects.toMatchObject({ code: "invalidResponse" });
  await vi.waitFor(() => expect(onClose).toHaveBeenCalled(), { timeout: 10_000 });
});

it("closes the connection when the caller aborts", async () => {
  const controller = new AbortController();
  const onClose = vi.fn();
  const response = requestFromServer(
    (_request, reply) => reply.on("close", onClose).write("partial", () => controller.abort()),
    { signal: controller.signal },
  );
  await expect(response).rejects.toMatchObject({ code: "unreachable" });
  await vi.waitFor(() => expect(onClose).toHaveBeenCalled(), { timeout: 10_000 });
});
