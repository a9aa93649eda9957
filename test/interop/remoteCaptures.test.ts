/** Replies of real TVs, read from the directory that SOFABEAM_CAPTURES names. */
import { readFile } from "node:fs/promises";
import { createServer } from "node:http";
import { join } from "node:path";

import { describe, expect, onTestFinished, test } from "vitest";

import { createLoopbackNetwork } from "../../dev/network/loopbackNetwork";
import { nodeCrypto } from "../../dev/network/nodeCrypto";
import type { SsdpDiscovery } from "../../src/tv/protocol";
import { API_PORT } from "../../src/tv/samsung/deviceInfo";
import { samsungProtocol } from "../../src/tv/samsung/protocol";
import { webosProtocol } from "../../src/tv/webos/protocol";

const CAPTURES_DIRECTORY = process.env.SOFABEAM_CAPTURES ?? "";
const TV_HOST = "127.0.0.2";
const IPV4_PATTERN = /\b\d{1,3}(\.\d{1,3}){3}\b/g;

/** Serves the capture, with its addresses replaced, from a simulated host and describes that host. */
async function describeCapture(discovery: SsdpDiscovery, fileName: string) {
  const capture = await readFile(join(CAPTURES_DIRECTORY, fileName), "utf8");
  const body = capture.replace(IPV4_PATTERN, TV_HOST);
  const network = createLoopbackNetwork();
  onTestFinished(network.close);
  const host = await network.addHost(TV_HOST);
  await host.listen(
    createServer((_request, response) => response.end(body)),
    API_PORT,
  );

  const response = { host: TV_HOST, location: `http://${TV_HOST}:${API_PORT}/` };
  return discovery.describeDevice(response, { network: network.phone, crypto: nodeCrypto });
}

describe.skipIf(!CAPTURES_DIRECTORY)("remote captures", () => {
  test("a Samsung Frame of 2017 is offered as a remote", async () => {
    const device = await describeCapture(
      samsungProtocol.discovery,
      "samsung-ue43ls003-api-v2.json",
    );
    expect(device).toMatchObject({
      discoveryKey: "samsung:be9554b9-c9fb-41f4-8920-22da015376a4",
      name: "[TV] Samsung Frame (43)",
    });
  });

  test("a Samsung of 2015, which needs the encrypted protocol, is not offered", async () => {
    const fileName = "samsung-ue48ju6400-api-v2.json";
    expect(await describeCapture(samsungProtocol.discovery, fileName)).toBeNull();
  });

  test("an LG 42LB6300 is offered as a remote", async () => {
    const device = await describeCapture(webosProtocol.discovery, "lg-webos-second-screen.xml");
    expect(device).toMatchObject({
      discoveryKey: "webos:44186fd2-e0cd-eaf0-efef-efc9ff8c8a4d",
      name: "MR",
    });
  });
});
