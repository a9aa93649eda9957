import { describe, expect, test, vi } from "vitest";

import type { TcpConnection } from "../../../src/tv/network";
import { createChannel } from "../../../src/tv/socket/channel";
import type { StreamDecoder } from "../../../src/tv/socket/frames";
import { expectTvError } from "./support/testBed";
import { installFakeClock, suspendApp } from "./support/time";

const PING = Uint8Array.of(9);
const MALFORMED_BYTE = 0xff;

const decodeBytes: StreamDecoder<number> = (chunk, emit) => {
  if (chunk.includes(MALFORMED_BYTE)) throw new RangeError("Malformed byte");
  for (const byte of chunk) emit(byte);
};

const selectAny = (message: number) => message;

function openChannel(controller = new AbortController()) {
  installFakeClock();
  const connection = {
    remoteAddress: "127.0.0.2",
    setHandlers: vi.fn<TcpConnection["setHandlers"]>(),
    write: vi.fn<TcpConnection["write"]>().mockResolvedValue(),
    destroy: vi.fn(),
  };
  const channel = createChannel(connection, decodeBytes, controller.signal);
  const handlers = connection.setHandlers.mock.lastCall?.[0];
  return {
    channel,
    connection,
    receiveBytes: (...bytes: number[]) => handlers?.onData(Uint8Array.from(bytes)),
    receiveClose: () => handlers?.onClose(),
  };
}

describe("reading", () => {
  test("keeps a message that arrives between two reads", async () => {
    const { channel, receiveBytes } = openChannel();
    const firstRead = channel.waitForReply(selectAny);
    receiveBytes(1, 2);
    expect([await firstRead, await channel.waitForReply(selectAny)]).toEqual([1, 2]);
  });

  test("delivers the last message before it reports the close", async () => {
    const { channel, receiveBytes, receiveClose } = openChannel();
    receiveBytes(1);
    receiveClose();
    expect(await channel.waitForReply(selectAny)).toBe(1);
    await expectTvError(channel.waitForReply(selectAny), "unreachable");
  });

  test("keeps only the latest 64 unread messages", () => {
    const { channel, receiveBytes } = openChannel();
    const bytes = [...Array(200).keys()];
    receiveBytes(...bytes);
    const messages: number[] = [];
    channel.addListener({ onMessage: (message) => messages.push(message) });
    expect(messages).toEqual(bytes.slice(-64));
  });

  test("closes with invalidResponse when the decoder throws", async () => {
    const { channel, connection, receiveBytes } = openChannel();
    receiveBytes(MALFORMED_BYTE);
    await expectTvError(channel.waitForReply(selectAny), "invalidResponse");
    expect(connection.destroy).toHaveBeenCalledOnce();
  });
});

describe("closing", () => {
  test("destroys a connection that opened after the abort", () => {
    const controller = new AbortController();
    controller.abort();
    expect(openChannel(controller).connection.destroy).toHaveBeenCalledOnce();
  });

  test("closes when a write does not complete within 5 s", async () => {
    const { channel, connection } = openChannel();
    connection.write.mockReturnValue(new Promise(() => {}));
    const rejection = expectTvError(channel.write(PING), "unreachable");
    await vi.advanceTimersByTimeAsync(5_000);
    await rejection;
    expect(channel.isOpen()).toBe(false);
  });
});

describe("heartbeat", () => {
  test("closes after three unanswered pings", async () => {
    const { channel, connection } = openChannel();
    channel.startHeartbeat(PING);
    await vi.advanceTimersByTimeAsync(60_000);
    expect(connection.write).toHaveBeenCalledTimes(3);
    expect(connection.destroy).toHaveBeenCalledOnce();
  });

  test("stays open through a short suspension", () => {
    const { channel } = openChannel();
    channel.startHeartbeat(PING);
    suspendApp(10_000);
    expect(channel.isOpen()).toBe(true);
  });

  test("does not count data that was buffered during a long suspension", () => {
    const { channel, receiveBytes } = openChannel();
    channel.startHeartbeat(PING);
    suspendApp(60_000);
    receiveBytes(1);
    expect(channel.isOpen()).toBe(false);
  });
});
