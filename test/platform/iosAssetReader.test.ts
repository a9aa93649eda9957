import { beforeEach, expect, it, vi } from "vitest";

import { createIosAssetReader } from "../../src/platform/media/iosAssetReader";
import { VIDEO } from "./support/assets";

const { photoKit, extractVideoFrame } = vi.hoisted(() => ({
  photoKit: { openFile: vi.fn(), loadImage: vi.fn() },
  extractVideoFrame: vi.fn(),
}));
vi.mock("expo", () => ({ requireNativeModule: () => photoKit }));
vi.mock("@dr.pogodin/react-native-fs", () => ({ stat: async () => ({ size: 10 }) }));
vi.mock("../../src/platform/media/images", () => ({ extractVideoFrame }));

const PATH = "/Media/DCIM/Été #2.MOV";
const LOCAL_ONLY = { allowDownload: false };

let openFileCount: number;

beforeEach(() => {
  vi.resetAllMocks();
  openFileCount = 0;
  photoKit.openFile.mockImplementation(async () => {
    openFileCount += 1;
    return {
      uri: "file:///Media/DCIM/%C3%89t%C3%A9%20%232.MOV",
      release: () => (openFileCount -= 1),
    };
  });
});

it("returns the decoded path and the size of a file", async () => {
  const file = await createIosAssetReader().findFile(VIDEO, LOCAL_ONLY);
  expect(file).toEqual({ path: PATH, sizeBytes: 10 });
});

it("holds a library file open only while it is retained", async () => {
  const reader = createIosAssetReader();
  await reader.findFile(VIDEO, LOCAL_ONLY);
  const fileAccess = await reader.retainFiles([PATH, "/cache/photo.jpg"]);
  expect(openFileCount).toBe(1);
  fileAccess.release();
  expect(openFileCount).toBe(0);
});

it("tolerates a retained path whose asset has been deleted", async () => {
  const reader = createIosAssetReader();
  await reader.findFile(VIDEO, LOCAL_ONLY);
  photoKit.openFile.mockRejectedValue(new Error("Asset does not exist"));
  await expect(reader.retainFiles([PATH])).resolves.toHaveProperty("release");
});

it("holds the file open while it extracts a frame", async () => {
  extractVideoFrame.mockImplementation(async () => ({ openFileCount }));
  expect(await createIosAssetReader().decodeVideoFrame(VIDEO, 720)).toEqual({ openFileCount: 1 });
  expect(openFileCount).toBe(0);
});

it("uses the poster frame of a video that is only in iCloud", async () => {
  photoKit.openFile.mockResolvedValue(null);
  await createIosAssetReader().decodeVideoFrame(VIDEO, 720);
  expect(photoKit.loadImage).toHaveBeenCalledWith("A1/L0/001", 720);
});
