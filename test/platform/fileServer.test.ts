import { beforeEach, describe, expect, it, vi } from "vitest";

import { createFileServer } from "../../src/platform/fileServer/fileServer";
import { createLighttpdConfig } from "../../src/platform/fileServer/lighttpdConfig";

const { startServer, stopServer } = vi.hoisted(() => ({
  startServer: vi.fn(),
  stopServer: vi.fn(),
}));
vi.mock("@dr.pogodin/react-native-fs", () => ({ CachesDirectoryPath: "/cache", mkdir: vi.fn() }));
vi.mock("@dr.pogodin/react-native-static-server", () => ({
  default: class {
    port = 40_000;
    start = startServer;
    stop = stopServer;
  },
}));

const FILE = { urlPath: "/a1.mp4", filePath: "/media/a.mp4", mimeType: "video/mp4", headers: {} };
const OPTIONS = { host: "127.0.0.1", port: 0, files: [FILE] };

describe("createFileServer", () => {
  const releaseFiles = vi.fn();
  const assetReader = { retainFiles: async () => ({ release: releaseFiles }) };

  beforeEach(() => void vi.resetAllMocks());

  it("runs overlapping starts and stops in order, one instance at a time", async () => {
    const calls: string[] = [];
    startServer.mockImplementation(async () => calls.push("start"));
    stopServer.mockImplementation(async () => calls.push("stop"));
    const server = createFileServer(assetReader);
    await Promise.all([server.start(OPTIONS), server.start(OPTIONS), server.stop(), server.stop()]);
    expect(calls).toEqual(["start", "stop", "start", "stop"]);
  });

  it("keeps the files readable until it stops", async () => {
    const server = createFileServer(assetReader);
    await server.start(OPTIONS);
    expect(releaseFiles).not.toHaveBeenCalled();
    await server.stop();
    expect(releaseFiles).toHaveBeenCalledOnce();
  });

  it("releases the files when the start fails", async () => {
    startServer.mockRejectedValue(new Error("Server crashed"));
    await expect(createFileServer(assetReader).start(OPTIONS)).rejects.toThrow("Server crashed");
    expect(releaseFiles).toHaveBeenCalledOnce();
  });

  it("starts again after a failed start", async () => {
    startServer.mockRejectedValueOnce(new Error("Server crashed"));
    const server = createFileServer(assetReader);
    await expect(server.start(OPTIONS)).rejects.toThrow();
    expect(await server.start(OPTIONS)).toBe(40_000);
  });
});

describe("createLighttpdConfig", () => {
  it.each(["/media/a\\", "/media/a\0.mp4"])("rejects the unquotable path %j", (filePath) => {
    expect(() => createLighttpdConfig([{ ...FILE, filePath }])).toThrow("lighttpd string");
  });

  it("rejects a MIME type that contains a line break", () => {
    const file = { ...FILE, mimeType: "video/mp4\r\nX-Extra: 1" };
    expect(() => createLighttpdConfig([file])).toThrow("printable ASCII");
  });
});
