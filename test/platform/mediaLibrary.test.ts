import { randomBytes } from "node:crypto";

import { beforeEach, describe, expect, it, vi } from "vitest";

import type { MediaLibrary } from "../../src/features/library/types";
import { createMediaLibrary } from "../../src/platform/media/mediaLibrary";
import { VIDEO } from "./support/assets";

const { Platform, expoLibrary, queryRows } = vi.hoisted(() => ({
  Platform: { OS: "ios" },
  queryRows: vi.fn(),
  expoLibrary: {
    getPermissionsAsync: vi.fn(),
    presentPermissionsPicker: vi.fn(),
    addListener: vi.fn(),
    Album: { getAll: vi.fn() },
  },
}));
vi.mock("react-native", () => ({ Platform }));
vi.mock("../../src/platform/media/videoThumbnails", () => ({ createVideoThumbnails: () => ({}) }));
vi.mock("expo-media-library", () => ({
  ...expoLibrary,
  AssetField: { CREATION_TIME: "creationTime", MODIFICATION_TIME: "modificationTime" },
  MediaType: {},
  Query: class {
    eq = () => this;
    orderBy = () => this;
    offset = () => this;
    limit = () => this;
    exeForMetadata = queryRows;
  },
}));

const RESPONSES = {
  undetermined: { status: "undetermined", granted: false, accessPrivileges: "none" },
  denied: { status: "denied", granted: false, accessPrivileges: "none" },
  limited: { status: "granted", granted: true, accessPrivileges: "limited" },
  granted: { status: "granted", granted: true, accessPrivileges: "all" },
};
const QUERY = { type: "video", offset: 0, limit: 10 } as const;

const assetReader = { findFile: vi.fn(), decodeVideoFrame: vi.fn() };
let library: MediaLibrary;

beforeEach(() => {
  vi.resetAllMocks();
  Platform.OS = "ios";
  expoLibrary.getPermissionsAsync.mockResolvedValue(RESPONSES.granted);
  library = createMediaLibrary(assetReader, randomBytes);
});

describe("permissions and change events", () => {
  it.each(Object.entries(RESPONSES))("reports the %s permission", async (expected, response) => {
    expoLibrary.getPermissionsAsync.mockResolvedValue(response);
    expect(await library.getPermission("video")).toBe(expected);
  });

  it("does not observe the library before access is granted", async () => {
    expoLibrary.getPermissionsAsync.mockResolvedValue(RESPONSES.undetermined);
    library.subscribe(vi.fn());
    await library.getPermission("video");
    expect(expoLibrary.addListener).not.toHaveBeenCalled();
  });

  it("forwards each native change once after access is granted", async () => {
    const listener = vi.fn();
    library.subscribe(listener);
    await library.getPermission("video");
    await library.getPermission("photo");
    for (const [emitChange] of expoLibrary.addListener.mock.calls) emitChange();
    expect(listener).toHaveBeenCalledOnce();
  });

  it("reports a change after the limited-access picker", async () => {
    const listener = vi.fn();
    library.subscribe(listener);
    await library.presentAccessPicker("video");
    expect(listener).toHaveBeenCalledOnce();
  });
});

describe("assets and albums", () => {
  it("keeps a row whose metadata is missing", async () => {
    queryRows.mockResolvedValue([{ id: "1", filename: null, width: 0, height: null }]);
    expect(await library.listAssets(QUERY)).toMatchObject([
      { id: "1", fileName: "", width: null, height: null, durationMs: null, createdAt: null },
    ]);
  });

  it("dates a download on Android by its modification time", async () => {
    Platform.OS = "android";
    queryRows.mockResolvedValue([{ id: "1", creationTime: null, modificationTime: 2_000 }]);
    expect(await library.listAssets(QUERY)).toMatchObject([{ createdAt: 2_000 }]);
  });

  it("skips an album whose title cannot be read", async () => {
    expoLibrary.Album.getAll.mockResolvedValue([
      { id: "1", getTitle: () => Promise.reject(new Error("No title")) },
      { id: "2", getTitle: async () => "Camera" },
    ]);
    expect(await library.listAlbums()).toEqual([{ id: "2", name: "Camera" }]);
  });

  it("lists no albums under limited access on iOS", async () => {
    expoLibrary.getPermissionsAsync.mockResolvedValue(RESPONSES.limited);
    expoLibrary.Album.getAll.mockRejectedValue(new Error("Full access required"));
    expect(await library.listAlbums()).toEqual([]);
  });
});

describe("files", () => {
  const file = { path: "/media/a.mov", sizeBytes: 10 };

  it.each([
    ["missing", RESPONSES.granted],
    ["permissionDenied", RESPONSES.denied],
  ])("reports an unreadable file as %s according to the permission", async (status, response) => {
    assetReader.findFile.mockRejectedValue(new Error("Not found"));
    expoLibrary.getPermissionsAsync.mockResolvedValue(response);
    expect(await library.locateFile(VIDEO)).toEqual({ status });
  });

  it("downloads an iCloud original only on request", async () => {
    assetReader.findFile.mockImplementation(async (_asset, { allowDownload }) =>
      allowDownload ? file : null,
    );
    expect(await library.locateFile(VIDEO)).toEqual({ status: "inCloud" });
    expect(await library.downloadFile(VIDEO)).toEqual({ status: "available", ...file });
  });

  it("rejects when the download fails", async () => {
    assetReader.findFile.mockResolvedValue(null);
    await expect(library.downloadFile(VIDEO)).rejects.toThrow("iCloud");
  });
});
