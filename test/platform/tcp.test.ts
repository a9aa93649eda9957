import { createPrivateKey, generateKeyPairSync } from "node:crypto";

import { afterEach, beforeEach, describe, expect, it, vi } from "vitest";

import { connectTcp, connectTls } from "../../src/platform/network/tcpClient";
import { listenTcp } from "../../src/platform/network/tcpServer";
import { emitNativeEvent, Platform, tcpModule } from "./support/fakeTcpModule";

vi.mock("react-native", () => import("./support/fakeTcpModule"));
// Mirrors the package's main file, which mixes ES and CommonJS exports as only Metro allows.
vi.mock("react-native-tcp-socket", async () => {
  const { default: Socket } = await import("react-native-tcp-socket/src/Socket.js");
  const { default: TlsSocket } = await import("react-native-tcp-socket/src/TLSSocket.js");
  const { default: Server } = await import("react-native-tcp-socket/src/Server.js");
  const createServer = (options: object, listener: () => void) => new Server(options, listener);
  function connectTLS(options: object) {
    const socket = new Socket();
    const tlsSocket = new TlsSocket(socket, options);
    socket.connect(options);
    return tlsSocket;
  }
  return { default: { Socket, createServer, connectTLS } };
});
vi.mock("react-native-quick-base64", () => ({
  fromByteArray: (data: Uint8Array) => Buffer.from(data).toString("base64"),
}));
const deleteIdentity = vi.hoisted(() => vi.fn());
vi.mock("../../modules/keychain", () => ({ getKeychain: () => ({ deleteIdentity }) }));

const OPTIONS = { host: "127.0.0.2", port: 8009, timeoutMs: 5_000 };

async function getLatestSocketId() {
  await vi.advanceTimersByTimeAsync(0);
  return tcpModule.connect.mock.lastCall![0];
}

async function completeConnect<Connection>(pendingConnection: Promise<Connection>) {
  const socketId = await getLatestSocketId();
  emitNativeEvent("connect", socketId, { connection: {} });
  return { socketId, connection: await pendingConnection };
}

function createHandlers() {
  return { onData: vi.fn(), onClose: vi.fn() };
}

beforeEach(() => {
  vi.useFakeTimers();
  vi.resetAllMocks();
  Platform.OS = "android";
});
afterEach(() => vi.useRealTimers());

describe.each([
  { name: "connectTcp", connect: connectTcp },
  { name: "connectTls", connect: connectTls },
])("$name", ({ connect }) => {
  it("rejects with the native error", async () => {
    const pendingConnection = connect(OPTIONS);
    emitNativeEvent("error", await getLatestSocketId(), { error: "ECONNREFUSED" });
    await expect(pendingConnection).rejects.toThrow("ECONNREFUSED");
  });

  it("destroys a socket that does not connect within the timeout", async () => {
    const rejection = expect(connect(OPTIONS)).rejects.toThrow("timed out");
    const socketId = await getLatestSocketId();
    await vi.advanceTimersByTimeAsync(OPTIONS.timeoutMs);
    await rejection;
    expect(tcpModule.destroy).toHaveBeenCalledWith(socketId);
  });

  it("occupies at most one of Android's connect threads", async () => {
    const [first, second] = [connect(OPTIONS), connect(OPTIONS)];
    await vi.advanceTimersByTimeAsync(0);
    expect(tcpModule.connect).toHaveBeenCalledOnce();
    await completeConnect(first);
    await completeConnect(second);
  });

  it("delivers data and a close that arrived before setHandlers, in order", async () => {
    const pendingConnection = connect(OPTIONS);
    emitNativeEvent("data", await getLatestSocketId(), { data: btoa("greeting") });
    const { connection, socketId } = await completeConnect(pendingConnection);
    emitNativeEvent("close", socketId);

    const events: string[] = [];
    connection.setHandlers({
      onData: (data) => events.push(Buffer.from(data).toString()),
      onClose: () => events.push("close"),
    });
    expect(events).toEqual(["greeting", "close"]);
  });

  it("resolves a write only when the native write has completed", async () => {
    const { connection, socketId } = await completeConnect(connect(OPTIONS));
    const onWritten = vi.fn();
    const write = connection.write(Buffer.from("key")).then(onWritten);
    await vi.advanceTimersByTimeAsync(0);
    expect(tcpModule.write).toHaveBeenCalledWith(socketId, btoa("key"), 0);
    expect(onWritten).not.toHaveBeenCalled();
    emitNativeEvent("written", socketId, { msgId: 0 });
    await write;
  });

  it("rejects a write that is in flight when the socket closes", async () => {
    const { connection, socketId } = await completeConnect(connect(OPTIONS));
    const write = connection.write(Buffer.from("key"));
    emitNativeEvent("close", socketId);
    await expect(write).rejects.toThrow("closed");
  });

  it("makes no native write after the peer has ended the connection", async () => {
    const { connection, socketId } = await completeConnect(connect(OPTIONS));
    emitNativeEvent("end", socketId);
    await expect(connection.write(Buffer.from("key"))).rejects.toThrow("closed");
    expect(tcpModule.write).not.toHaveBeenCalled();
  });

  it("reports an error that is followed by a close only once", async () => {
    const { connection, socketId } = await completeConnect(connect(OPTIONS));
    const handlers = createHandlers();
    connection.setHandlers(handlers);
    emitNativeEvent("error", socketId, { error: "ECONNRESET" });
    emitNativeEvent("close", socketId);
    expect(handlers.onClose.mock.calls).toEqual([[new Error("ECONNRESET")]]);
  });

  it("does not report a local destroy as a close", async () => {
    const { connection, socketId } = await completeConnect(connect(OPTIONS));
    const handlers = createHandlers();
    connection.setHandlers(handlers);
    connection.destroy();
    emitNativeEvent("close", socketId);
    expect(handlers.onClose).not.toHaveBeenCalled();
  });
});

describe("TLS keys", () => {
  const { privateKey } = generateKeyPairSync("rsa", { modulusLength: 2048 });
  const privateKeyPem = privateKey.export({ type: "pkcs8", format: "pem" }).toString();
  const identity = { certificatePem: "certificate", privateKeyPem };

  it.each([
    ["android", "BEGIN PRIVATE KEY"],
    ["ios", "BEGIN RSA PRIVATE KEY"],
  ])("passes the client key to %s as %s", async (os, expectedHeader) => {
    Platform.OS = os;
    await completeConnect(connectTls({ ...OPTIONS, identity }));
    const { key = "" } = tcpModule.startTLS.mock.lastCall![1];
    expect(key).toContain(expectedHeader);
    expect(createPrivateKey(key).equals(privateKey)).toBe(true);
  });

  it("deletes the identity from the iOS keychain once the handshake has completed", async () => {
    Platform.OS = "ios";
    const pendingConnection = connectTls({ ...OPTIONS, identity });
    await vi.advanceTimersByTimeAsync(0);
    expect(deleteIdentity).not.toHaveBeenCalled();
    await completeConnect(pendingConnection);
    const { keyAlias, certAlias } = tcpModule.startTLS.mock.lastCall![1];
    expect(deleteIdentity).toHaveBeenCalledExactlyOnceWith(keyAlias, certAlias);
  });

  it("deletes the identity from the iOS keychain when the handshake fails", async () => {
    Platform.OS = "ios";
    const pendingConnection = connectTls({ ...OPTIONS, identity });
    emitNativeEvent("error", await getLatestSocketId(), { error: "Handshake failed" });
    await expect(pendingConnection).rejects.toThrow("Handshake failed");
    expect(deleteIdentity).toHaveBeenCalledOnce();
  });

  it("normalizes the peer's public key", async () => {
    tcpModule.getPeerCertificate.mockResolvedValue({ modulus: "9F9B", exponent: "0x10001" });
    const { connection } = await completeConnect(connectTls(OPTIONS));
    const publicKey = await connection.getPeerPublicKey();
    expect(publicKey).toEqual({ modulusHex: "9f9b", exponentHex: "010001" });
  });

  it("returns null when Android cannot read the peer's key as RSA", async () => {
    tcpModule.getPeerCertificate.mockRejectedValue(new Error("Error processing certificate"));
    const { connection } = await completeConnect(connectTls(OPTIONS));
    expect(await connection.getPeerPublicKey()).toBeNull();
  });

  it("does not mistake a closed socket for a key of another type", async () => {
    tcpModule.getPeerCertificate.mockRejectedValue(new Error("No socket with id 1"));
    const { connection } = await completeConnect(connectTls(OPTIONS));
    await expect(connection.getPeerPublicKey()).rejects.toThrow("No socket");
  });
});

describe("listenTcp", () => {
  async function startServer(onConnection = vi.fn()) {
    const pendingServer = listenTcp("127.0.0.1", onConnection);
    const [serverId] = tcpModule.listen.mock.lastCall!;
    const connection = { localAddress: "127.0.0.1", localPort: 40_000 };
    emitNativeEvent("listening", serverId, { connection });
    return { serverId, server: await pendingServer };
  }

  it("reports the port that the system chose", async () => {
    expect((await startServer()).server.port).toBe(40_000);
  });

  it("reports the address of an accepted connection", async () => {
    const onConnection = vi.fn();
    const { serverId } = await startServer(onConnection);
    const info = { id: -1, connection: { remoteAddress: "127.0.0.2" } };
    emitNativeEvent("connection", serverId, { info });
    expect(onConnection.mock.lastCall?.[0].remoteAddress).toBe("127.0.0.2");
  });

  it("closes the native server only once while a connection is open", async () => {
    const { server, serverId } = await startServer();
    emitNativeEvent("connection", serverId, { info: { id: -2, connection: {} } });
    server.close();
    server.close();
    expect(tcpModule.close).toHaveBeenCalledOnce();
  });
});
