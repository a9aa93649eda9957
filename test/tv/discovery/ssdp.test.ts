import type { RequestListener } from "node:http";
import { describe, expect, it, vi } from "vitest";

import { startDlnaRenderer } from "../../../dev/tv/dlna/renderer";
import { buildSsdpReply } from "../../../dev/tv/upnp";
import { createGatewayFixture, WAIT_OPTIONS } from "../gateway/gatewayFixture";
import { installFakeClock } from "../socket/support/time";

const SEARCH_TARGET = "urn:schemas-upnp-org:device:MediaRenderer:1";

const buildReply = (location: string) =>
  buildSsdpReply({ searchTarget: SEARCH_TARGET, udn: "uuid:responder", location });

describe("searching", () => {
  it("describes a renderer that answers", async () => {
    const { addRenderer, findDevice } = createGatewayFixture();
    await addRenderer({ udn: "uuid:ABC-1", port: 7676 }, { address: "127.0.0.9" });
    expect(await findDevice()).toEqual({
      discoveryKey: "dlna:abc-1",
      name: "Living room TV",
      protocol: "mediaRenderer",
      host: "127.0.0.9",
      port: 7676,
      controlUrls: { description: "http://127.0.0.9:7676/dev/desc.xml" },
      capabilities: ["video", "photo", "mirror"],
    });
  });

  it("sends a short burst and then repeats every 3 s", async () => {
    installFakeClock();
    const { network, startScan } = createGatewayFixture();
    const startedAt = Date.now();
    const searchTimes: number[] = [];
    (await network.addHost()).answerSsdp(() => {
      searchTimes.push(Date.now() - startedAt);
      return [];
    });
    await startScan();
    await vi.advanceTimersByTimeAsync(8_000);
    expect(searchTimes.filter((timeMs) => timeMs <= 100).length).toBeGreaterThanOrEqual(5);
    expect(searchTimes.filter((timeMs) => timeMs > 100)).toEqual([1_000, 4_000, 7_000]);
  });

  it("counts a later reply as a sighting without fetching the description again", async () => {
    const { network, addRenderer, startScan, sightings } = createGatewayFixture();
    const { renderer } = await addRenderer();
    const request = vi.spyOn(network.phone.http, "request");
    await startScan();
    await vi.waitUntil(() => sightings.length >= 3, WAIT_OPTIONS);
    expect(request.mock.calls.filter(([config]) => config.method === "GET")).toHaveLength(1);
    expect(renderer.requests).toHaveLength(1);
  });

  it("finds a TV that serves its description only after its first replies", async () => {
    const { network, addRenderer, findDevice } = createGatewayFixture();
    await addRenderer();
    vi.spyOn(network.phone.http, "request").mockRejectedValueOnce(new Error("ECONNREFUSED"));
    expect((await findDevice()).name).toBe("Living room TV");
  });

  it("keeps the discovery key when a TV moves to another port and address", async () => {
    const { addRenderer, findDevice } = createGatewayFixture();
    const { tv, renderer } = await addRenderer();
    const device = await findDevice();
    await renderer.close();
    await startDlnaRenderer(tv, { port: 50_000 });
    tv.host.setAddress("127.0.0.99");
    expect(await findDevice([device])).toMatchObject({
      discoveryKey: device.discoveryKey,
      host: "127.0.0.99",
      port: 50_000,
    });
  });

  it("keeps searching after opening the socket and sending have thrown", async () => {
    const { network, addRenderer, findDevice } = createGatewayFixture();
    await addRenderer();
    const brokenSocket = {
      send: () => {
        throw new Error("ENETUNREACH");
      },
      close: vi.fn(),
    };
    vi.spyOn(network.phone, "openUdp")
      .mockRejectedValueOnce(new Error("EADDRNOTAVAIL"))
      .mockResolvedValueOnce(brokenSocket);
    expect((await findDevice()).name).toBe("Living room TV");
    expect(brokenSocket.close).toHaveBeenCalledOnce();
  });

  it("leaves no socket or timer when it stops during a description request", async () => {
    installFakeClock();
    const { network, gateway, addHttpHost, startScan } = createGatewayFixture();
    const responder = await addHttpHost(() => void gateway.stopDiscovery());
    responder.host.answerSsdp(() => [buildReply(responder.url)]);
    await startScan();
    await startScan();
    await vi.waitUntil(() => responder.handleRequest.mock.calls.length > 0, WAIT_OPTIONS);
    expect(network.countPhoneHandles()).toBe(0);
    expect(vi.getTimerCount()).toBe(0);
  });
});

describe("misbehaving responders", () => {
  it.each<[string, RequestListener]>([
    ["returns plain text", (_request, response) => response.end("Hello")],
    ["returns 2 MB", (_request, response) => response.end("<a/>".repeat(500_000))],
    ["never answers", () => {}],
  ])(
    "lists a good TV while the clock stands still, beside a responder that %s",
    async (_description, listener) => {
      installFakeClock();
      const { addHttpHost, addRenderer, findDevice } = createGatewayFixture();
      const responder = await addHttpHost(listener);
      responder.host.answerSsdp(() => [buildReply(responder.url)]);
      await addRenderer();
      expect((await findDevice()).name).toBe("Living room TV");
    },
  );

  it("lists a good TV beside a responder that floods distinct locations", async () => {
    const { addHttpHost, addRenderer, findDevice } = createGatewayFixture();
    const responder = await addHttpHost(() => {});
    const replies = Array.from({ length: 2_000 }, (_, index) => buildReply(responder.url + index));
    responder.host.answerSsdp(() => replies);
    await addRenderer();
    expect((await findDevice()).name).toBe("Living room TV");
    expect(responder.handleRequest.mock.calls.length).toBeLessThanOrEqual(16);
  });

  it.each([
    ["LOCATION", { locationHost: "127.0.0.77" }],
    ["control URL", { controlHost: "127.0.0.77", controlUrlStyle: "absolute" }],
    ["URLBase", { controlHost: "127.0.0.77", controlUrlStyle: "urlBase" }],
  ] as const)("does not follow a %s to another host", async (_description, quirks) => {
    const { network, addRenderer, startScan, sightings } = createGatewayFixture();
    await addRenderer(quirks, { name: "Misdirecting TV" });
    await addRenderer();
    const request = vi.spyOn(network.phone.http, "request");
    await startScan();
    await vi.waitUntil(
      () => sightings.length > 0 && network.countPhoneHandles() === 1,
      WAIT_OPTIONS,
    );

    expect(request.mock.calls.map(([{ url }]) => url).join()).not.toContain("127.0.0.77");
    expect(sightings.map(({ name }) => name)).not.toContain("Misdirecting TV");
  });
});

describe("known devices", () => {
  it("lists a remembered TV that ignores searches", async () => {
    const { addRenderer, findDevice } = createGatewayFixture();
    const { quirks } = await addRenderer();
    const device = await findDevice();
    quirks.ignoresSearches = true;
    expect(await findDevice([device])).toEqual(device);
  });

  it("confirms a TV that ignores searches and still serves HTTP", async () => {
    const { gateway, addRenderer, findDevice } = createGatewayFixture();
    const { quirks } = await addRenderer();
    const device = await findDevice();
    quirks.ignoresSearches = true;
    expect(await gateway.checkDevice(device)).toEqual(device);
  });

  it("does not confirm a TV that is off", async () => {
    const { gateway, addRenderer, findDevice } = createGatewayFixture();
    const { tv } = await addRenderer();
    const device = await findDevice();
    tv.setPower(false);
    expect(await gateway.checkDevice(device)).toBeNull();
  });

  it("does not confirm a TV whose address another TV has taken", async () => {
    const { gateway, addRenderer, findDevice } = createGatewayFixture();
    const { tv } = await addRenderer();
    const device = await findDevice();
    tv.setPower(false);
    await addRenderer({}, { name: "Neighbour", address: device.host });
    expect(await gateway.checkDevice(device)).toBeNull();
  });
});
