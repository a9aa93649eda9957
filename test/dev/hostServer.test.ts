import { once } from "node:events";
import { writeFile } from "node:fs/promises";
import { createServer, get, type IncomingMessage, type OutgoingHttpHeaders } from "node:http";
import { Server } from "node:net";
import path from "node:path";
import { describe, expect, it, onTestFinished, vi } from "vitest";
import { WebSocket, WebSocketServer } from "ws";

import { connectToSimulation } from "../../dev/browser/simulationClient";
import { startHostServer } from "../../dev/host/hostServer";
import { startServer } from "../../dev/network/servers";
import { connectHostServices } from "../../dev/phone/hostServices";
import { PHONE_SOCKET_PATH } from "../../dev/rpc/endpoints";
import { isTvError } from "../../src/tv/errors";
import { createTemporaryDirectory } from "./temporaryDirectory";

async function startHost(metroUrl?: string) {
  const buildDirectory = await createTemporaryDirectory();
  await writeFile(path.join(buildDirectory, "index.html"), "page");
  const server = await startHostServer({
    port: 0,
    page: metroUrl ? { metroUrl } : { buildDirectory },
    mediaFiles: { video: [], photo: [] },
  });
  onTestFinished(server.close);
  return server.url;
}

async function getStatus(url: string, headers: OutgoingHttpHeaders = {}) {
  const response: IncomingMessage = (
    await once(get(url, { headers, agent: false }), "response")
  )[0];
  return response.resume().statusCode;
}

async function openPhoneSocket(url: string, origin = url) {
  const socket = new WebSocket(url + PHONE_SOCKET_PATH, { origin });
  await once(socket, "open");
  return socket;
}

describe("the dev host's guards", () => {
  it("listens on the loopback address only", async () => {
    const listen = vi.spyOn(Server.prototype, "listen");
    onTestFinished(() => listen.mockRestore());
    await openPhoneSocket(await startHost());
    const addresses = (listen.mock.contexts as Server[]).map((server) => server.address());
    expect(addresses.length).toBeGreaterThan(1);
    for (const address of addresses) expect(address).toMatchObject({ address: "127.0.0.1" });
  });

  it("serves its own origin", async () => {
    const url = await startHost();
    expect(await getStatus(url, { Origin: url })).toBe(200);
  });

  it("serves a link that is followed from another site", async () => {
    const headers = { "Sec-Fetch-Site": "cross-site", "Sec-Fetch-Dest": "document" };
    expect(await getStatus(await startHost(), headers)).toBe(200);
  });

  it.each([
    ["another origin", { Origin: "https://other.example" }],
    ["another local port", { Origin: "http://localhost:1" }],
    ["an opaque origin", { Origin: "null" }],
    ["another host name", { Host: "other.example" }],
    ["an image on another site", { "Sec-Fetch-Site": "cross-site", "Sec-Fetch-Dest": "image" }],
  ])("refuses a request from %s", async (_description, headers) => {
    expect(await getStatus(await startHost(), headers)).toBe(403);
  });

  it("refuses a socket from another origin", async () => {
    await expect(openPhoneSocket(await startHost(), "https://other.example")).rejects.toThrow(
      "403",
    );
  });
});

describe("the dev host", () => {
  it("keeps the code of a TvError across the socket", async () => {
    const { gateway } = connectHostServices(await openPhoneSocket(await startHost()));
    await expect(gateway.play("dlna:unknown")).rejects.toSatisfy((error) =>
      isTvError(error, "unreachable"),
    );
  });

  it("stops the file server when the phone's page closes", async () => {
    const socket = await openPhoneSocket(await startHost());
    const port = await connectHostServices(socket).fileServer.start({
      host: "127.0.0.1",
      port: 0,
      files: [],
    });
    const fileServerUrl = `http://127.0.0.1:${port}/`;
    expect(await getStatus(fileServerUrl)).toBe(404);
    socket.close();
    await expect
      .poll(() => getStatus(fileServerUrl).catch((error) => error.code))
      .toBe("ECONNREFUSED");
  });

  it("keeps serving after a browser resets its hot reload socket", async () => {
    const metroServer = createServer((_, response) => response.end());
    const metroSocket = once(new WebSocketServer({ server: metroServer }), "connection");
    const metro = await startServer(metroServer);
    onTestFinished(metro.close);
    const url = await startHost(`http://127.0.0.1:${metro.port}`);
    const [response] = await once(new WebSocket(`${url}/hot`), "upgrade");
    response.socket.resetAndDestroy();
    await once((await metroSocket)[0], "close");
    expect(await getStatus(url)).toBe(200);
  });

  it("gives each cookie a simulation of its own", async () => {
    const url = await startHost();
    const first = await connectToSimulation(url, "first");
    const second = await connectToSimulation(url, "second");
    await first.simulation.addTv({ name: "Attic", services: { dlna: {} } });
    expect((await first.simulation.getState()).tvs).toHaveLength(1);
    expect((await second.simulation.getState()).tvs).toEqual([]);
  });
});
