import { describe, expect, it, vi } from "vitest";

import { createDeferred } from "../../../src/shared/async";
import { isLocalAddress, resolveDeviceUrl } from "../../../src/tv/addresses";
import { fetchText } from "../../../src/tv/http";
import { createGatewayFixture } from "./gatewayFixture";
import { installFakeClock } from "../socket/support/time";

describe("fetchText", () => {
  it("asks the device to close the connection", async () => {
    const { network, addHttpHost } = createGatewayFixture();
    const { address, url } = await addHttpHost((request, response) =>
      response.end(request.headers.connection),
    );
    expect(await fetchText(network.phone, { host: address, url })).toBe("close");
  });

  it("rejects a response over 1 MB", async () => {
    const { network, addHttpHost } = createGatewayFixture();
    const { address, url } = await addHttpHost((_request, response) =>
      response.end("x".repeat(1024 * 1024 + 1)),
    );
    await expect(fetchText(network.phone, { host: address, url })).rejects.toMatchObject({
      code: "invalidResponse",
    });
  });

  it("does not follow a redirect", async () => {
    const { network, addHttpHost } = createGatewayFixture();
    const target = await addHttpHost((_request, response) => response.end());
    const { address, url } = await addHttpHost((_request, response) =>
      response.writeHead(302, { Location: target.url }).end(),
    );
    await expect(fetchText(network.phone, { host: address, url })).rejects.toMatchObject({
      code: "invalidResponse",
    });
    expect(target.handleRequest).not.toHaveBeenCalled();
  });

  it("times out after 5 s on a body that never ends", async () => {
    installFakeClock();
    const { network, addHttpHost } = createGatewayFixture();
    const responseStarted = createDeferred();
    const { address, url } = await addHttpHost((_request, response) =>
      response.write("<root>", () => responseStarted.resolve()),
    );
    const request = fetchText(network.phone, { host: address, url });
    await responseStarted.promise;
    vi.advanceTimersByTime(5_000);
    await expect(request).rejects.toMatchObject({ code: "unreachable" });
  });
});

describe("isLocalAddress", () => {
  it.each(["10.0.0.1", "172.16.0.9", "172.31.255.1", "192.168.1.20", "169.254.3.4", "100.64.0.2"])(
    "accepts %s",
    (address) => expect(isLocalAddress(address)).toBe(true),
  );

  it.each([
    "203.0.113.5",
    "172.32.0.1",
    "10.0.0.256",
    "010.0.0.1",
    "10.0.0.1.",
    "10.0.0.1.example",
    "10.0.0",
    "::1",
    "",
  ])("rejects %j", (address) => expect(isLocalAddress(address)).toBe(false));
});

describe("resolveDeviceUrl", () => {
  const resolveUrl = (reference: string) =>
    resolveDeviceUrl(reference, "10.0.0.2", "http://10.0.0.2:7676/dev/desc.xml");

  it.each([
    ["avt.xml", "/dev/avt.xml"],
    ["/avt", "/avt"],
    [
      "_urn:schemas-upnp-org:service:AVTransport_control",
      "/dev/_urn:schemas-upnp-org:service:AVTransport_control",
    ],
    ["/host.dll?control=uuid:1+urn:AVTransport", "/host.dll?control=uuid:1+urn:AVTransport"],
  ])("resolves %s", (reference, expectedPath) => {
    expect(resolveUrl(reference)).toBe(`http://10.0.0.2:7676${expectedPath}`);
  });

  it.each([
    "http://10.0.0.3/avt",
    "//tv.example/avt",
    "http://10.0.0.2@tv.example/",
    "file://10.0.0.2/avt",
    "http://[",
  ])("rejects %s", (reference) => expect(resolveUrl(reference)).toBeNull());
});
