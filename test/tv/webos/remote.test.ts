import * as fc from "fast-check";
import { describe, expect, test } from "vitest";

import { acceptPairing } from "../../../dev/tv/socket/viewer";
import { startWebosRemote } from "../../../dev/tv/webos/remote";
import { parseJson } from "../../../src/shared/json";
import { replySchema } from "../../../src/tv/webos/messages";
import { parseSocketUrl } from "../../../src/tv/webos/pointerSocket";
import { createPairedBed } from "../socket/support/remotes";
import { createMangledJsonArbitrary, PROPERTY_OPTIONS } from "../socket/support/streams";
import { createTestBed, expectTvError } from "../socket/support/testBed";
import { advanceClock } from "../socket/support/time";

const TV_HOST = "127.0.0.2";
const OTHER_HOST = "127.0.0.99";

test("registers with an unsigned manifest", async () => {
  const { gateway, device, simulator } = await createTestBed(startWebosRemote);
  const messages: string[] = [];
  simulator.messages.subscribe((message) => messages.push(message));
  await gateway.connect(device, null);
  const { manifest } = JSON.parse(messages.at(-1) ?? "").payload;
  expect(Object.keys(manifest)).toEqual(["manifestVersion", "permissions"]);
});

test("moves a cleartext pairing to TLS after a firmware update, and never back", async () => {
  const bed = await createPairedBed((tv) => startWebosRemote(tv, { hasNoTls: true }));
  await bed.simulator.setTlsEnabled(true);
  expect((await bed.connectWithCredential()).status).toBe("connected");
  await bed.simulator.setTlsEnabled(false);
  await expectTvError(bed.connectWithCredential(), "unreachable");
});

test("reads the type of a reply whatever its payload holds", () => {
  const payload = { deviceUUID: "a", pairingType: "PROMPT", "client-key": "b", socketPath: "c" };
  const property = fc.property(createMangledJsonArbitrary(payload), (json) => {
    const reply = parseJson(`{"type":"response","payload":${json}}`, replySchema);
    expect(reply?.type).toBe("response");
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

describe("pointer socket", () => {
  test("is replaced when it dies unreported while the main socket stays open", async () => {
    const { gateway, discoveryKey, sockets, waitForKeys } = await createPairedBed(startWebosRemote);
    sockets.silenceLatestConnection();
    await advanceClock(60_000);
    await gateway.sendKey(discoveryKey, "OK");
    await waitForKeys(["OK"]);
  });

  test("is not opened on another host", async () => {
    const bed = await createTestBed((tv) =>
      startWebosRemote(tv, { pointerSocketHost: OTHER_HOST }),
    );
    await bed.gateway.connect(bed.device, null);
    await expectTvError(acceptPairing(bed.gateway, bed.discoveryKey, bed.tv), "invalidResponse");
    expect(bed.sockets.endpoints).toEqual([`tls://${bed.device.host}:3001`]);
  });

  test.each([
    `wss://${TV_HOST}@${OTHER_HOST}:3001/socket`,
    `wss://${TV_HOST}0:3001/socket`,
    `https://${TV_HOST}:3001/socket`,
    "/socket",
  ])("refuses the URL %s", (url) => {
    expect(() => parseSocketUrl(url, TV_HOST)).toThrow(/not a WebSocket URL/);
  });

  test("has a path that cannot break out of the request line", () => {
    const characterArbitrary = fc.constantFrom(..."a/?#% \t\r\n\0é");
    const property = fc.property(fc.string({ unit: characterArbitrary }), (path) => {
      expect(parseSocketUrl(`ws://${TV_HOST}:3000/${path}`, TV_HOST).path).toMatch(/^\/[!-~]*$/);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
