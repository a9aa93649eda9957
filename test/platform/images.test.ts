import { randomBytes } from "node:crypto";

import { beforeEach, describe, expect, it, vi } from "vitest";

import { androidAssetReader } from "../../src/platform/media/androidAssetReader";
import { createPhotoConverter } from "../../src/platform/media/photoConverter";
import {
  createVideoThumbnails,
  MAX_THUMBNAIL_AGE_MS,
} from "../../src/platform/media/videoThumbnails";
import { PHOTO, VIDEO } from "./support/assets";
import { files, Image, liveObjects, moveFile, resetFakeImages } from "./support/fakeImageModules";

vi.mock("@dr.pogodin/react-native-fs", () => import("./support/fakeImageModules"));
vi.mock("expo-image", () => import("./support/fakeImageModules"));
vi.mock("expo-image-manipulator", () => import("./support/fakeImageModules"));
vi.mock("expo-video-thumbnails", () => import("./support/fakeImageModules"));

const OUTPUT_PATH = "/cache/cast-photos/1.jpg";

beforeEach(() => resetFakeImages({ width: 3840, height: 2160 }));

describe("convertPhoto", () => {
  const convertPhoto = () =>
    createPhotoConverter(androidAssetReader).convertPhoto({
      asset: PHOTO,
      outputPath: OUTPUT_PATH,
      maxWidth: 1920,
      maxHeight: 1080,
    });

  it.each([
    [16320, 12240, 1440, 1080],
    [12000, 2000, 1920, 320],
    [3000, 4000, 810, 1080],
    [640, 480, 640, 480],
    [1, 5000, 1, 1080],
  ])("writes a %i×%i photo as %i×%i", async (originalWidth, originalHeight, width, height) => {
    resetFakeImages({ width: originalWidth, height: originalHeight });
    await convertPhoto();
    expect(files.get(OUTPUT_PATH)).toMatchObject({ width, height });
  });

  it("bounds the size at which the original is decoded", async () => {
    await convertPhoto();
    expect(Image.loadAsync).toHaveBeenCalledWith(PHOTO.id, { maxWidth: 1920, maxHeight: 1920 });
  });

  it("converts the first frame of an animated image", async () => {
    resetFakeImages({ width: 320, height: 240, isAnimated: true });
    await convertPhoto();
    expect(files.get(OUTPUT_PATH)).toMatchObject({ width: 320, height: 240 });
  });

  it("releases every native bitmap", async () => {
    await convertPhoto();
    expect(liveObjects.size).toBe(0);
  });

  it("leaves no copy when the output directory has been deleted meanwhile", async () => {
    moveFile.mockRejectedValueOnce(new Error("ENOENT"));
    await expect(convertPhoto()).rejects.toThrow("ENOENT");
    expect(files.size).toBe(0);
  });
});

describe("video thumbnails", () => {
  it("keeps a small thumbnail and deletes the full-size frame", async () => {
    await createVideoThumbnails(androidAssetReader, randomBytes).createVideoThumbnail(VIDEO);
    expect([...files.values()]).toMatchObject([{ width: 720, height: 405 }]);
  });

  it("deletes a thumbnail by the URI that it returned", async () => {
    const thumbnails = createVideoThumbnails(androidAssetReader, randomBytes);
    await thumbnails.deleteVideoThumbnail(await thumbnails.createVideoThumbnail(VIDEO));
    expect(files.size).toBe(0);
  });

  it("deletes only stale thumbnails at launch", async () => {
    const staleTime = new Date(Date.now() - MAX_THUMBNAIL_AGE_MS - 1);
    files.set("/cache/video-thumbnails/recent.jpg", { width: 1, height: 1, mtime: new Date() });
    files.set("/cache/video-thumbnails/stale.jpg", { width: 1, height: 1, mtime: staleTime });
    createVideoThumbnails(androidAssetReader, randomBytes);
    await expect.poll(() => [...files.keys()]).toEqual(["/cache/video-thumbnails/recent.jpg"]);
  });
});
