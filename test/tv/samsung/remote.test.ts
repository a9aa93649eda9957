import * as fc from "fast-check";
import { expect, test } from "vitest";

import { startSamsungRemote, type SamsungQuirks } from "../../../dev/tv/samsung/remote";
import { waitForDialog } from "../../../dev/tv/socket/viewer";
import { createPairedBed } from "../socket/support/remotes";
import {
  createMangledJsonArbitrary,
  encodeTextFrame,
  PROPERTY_OPTIONS,
} from "../socket/support/streams";
import { createTestBed, expectTvError } from "../socket/support/testBed";
import { advanceClock, waitUntil } from "../socket/support/time";

const createBed = (quirks?: SamsungQuirks) =>
  createPairedBed((tv) => startSamsungRemote(tv, quirks));

test("the TV's prompt names the app", async () => {
  const { gateway, device, tv } = await createTestBed(startSamsungRemote);
  await gateway.connect(device, null);
  expect(await waitForDialog(tv)).toEqual({ kind: "prompt", clientName: "Sofabeam" });
});

test("saves a numeric token that the TV issues on an open connection as a string", async () => {
  const { sockets, issuedCredentials } = await createBed();
  sockets.injectData(encodeTextFrame('{"event":"ms.channel.connect","data":{"token":1234}}'));
  expect(issuedCredentials.at(-1)).toContain('"token":"1234"');
});

test("keeps its connection through mangled events", async () => {
  const { gateway, discoveryKey, sockets, waitForKeys } = await createBed();
  const event = { event: "ms.channel.connect", data: { token: "1234", message: "text" } };
  const jsonArbitrary = fc.oneof(createMangledJsonArbitrary(event), fc.json(), fc.string());
  const messages = fc.sample(jsonArbitrary, PROPERTY_OPTIONS);
  sockets.injectData(Buffer.concat(messages.map(encodeTextFrame)));
  await gateway.sendKey(discoveryKey, "OK");
  await waitForKeys(["OK"]);
  expect(sockets.getConnectionCount()).toBe(1);
});

test("turns a Frame TV off by holding Power", async () => {
  const { gateway, discoveryKey, waitForKeys } = await createBed({ isFrameTv: true });
  await Promise.all([gateway.sendKey(discoveryKey, "POWER"), advanceClock(4_000)]);
  await waitForKeys(["POWER"]);
});

test("reports keys as unsupported once the TV has rejected the method", async () => {
  const { gateway, discoveryKey } = await createBed({ rejectsKeys: true });
  await waitUntil(() => expectTvError(gateway.sendKey(discoveryKey, "OK"), "unsupported"));
});
