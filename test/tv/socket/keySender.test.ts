import { expect, test, vi } from "vitest";

import { sleep } from "../../../src/shared/async";
import { createKeySender, type KeySession } from "../../../src/tv/socket/keySender";
import { installFakeClock } from "./support/time";

const CLOSED_SESSION: KeySession<string> = {
  isOpen: () => false,
  sendKey: () => Promise.reject(new Error("The session is closed")),
};

async function sendKeysDuringReconnection(keys: string[], reconnectionMs: number) {
  installFakeClock();
  const sentKeys: string[] = [];
  const openSession = vi.fn(async (): Promise<KeySession<string>> => {
    await sleep(reconnectionMs);
    return { isOpen: () => true, sendKey: async (key) => void sentKeys.push(key) };
  });
  const sendKey = createKeySender(CLOSED_SESSION, openSession);
  const results = Promise.allSettled(keys.map(sendKey));
  await vi.runAllTimersAsync();
  return { openSession, sentKeys, statuses: (await results).map((result) => result.status) };
}

test("keys pressed during a quick reconnection share it and keep their order", async () => {
  const { openSession, sentKeys } = await sendKeysDuringReconnection(["UP", "LEFT", "OK"], 300);
  expect(sentKeys).toEqual(["UP", "LEFT", "OK"]);
  expect(openSession).toHaveBeenCalledOnce();
});

test("a slow reconnection delivers only the key that started it", async () => {
  const { sentKeys, statuses } = await sendKeysDuringReconnection(["UP", "LEFT", "OK"], 3_000);
  expect(sentKeys).toEqual(["UP"]);
  expect(statuses).toEqual(["fulfilled", "rejected", "rejected"]);
});

test("a key that timed out is not sent when the connection opens later", async () => {
  const { sentKeys, statuses } = await sendKeysDuringReconnection(["OK"], 6_000);
  expect(sentKeys).toEqual([]);
  expect(statuses).toEqual(["rejected"]);
});

test("a key whose write failed is not retried", async () => {
  const openSession = vi.fn();
  const sendKey = createKeySender({ ...CLOSED_SESSION, isOpen: () => true }, openSession);
  await expect(sendKey("OK")).rejects.toThrow("The session is closed");
  expect(openSession).not.toHaveBeenCalled();
});
