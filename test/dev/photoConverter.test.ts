import { readdir, writeFile } from "node:fs/promises";
import path from "node:path";
import sharp from "sharp";
import { describe, expect, it } from "vitest";

import { createSharpPhotoConverter } from "../../dev/host/photoConverter";
import type { MediaAsset } from "../../src/features/library/types";
import { createTemporaryDirectory } from "./temporaryDirectory";

const ASSET: MediaAsset = {
  id: "photo",
  type: "photo",
  fileName: "photo.jpg",
  width: null,
  height: null,
  durationMs: null,
  createdAt: null,
};

const createImage = (width: number, height: number) =>
  sharp({ create: { width, height, channels: 3, background: "red" } });

async function createConverter(original: Uint8Array | string) {
  const directory = await createTemporaryDirectory();
  const originalPath = path.join(directory, "original");
  await writeFile(originalPath, original);
  const converter = createSharpPhotoConverter(
    {
      locateFile: async () => ({
        status: "available",
        path: originalPath,
        sizeBytes: original.length,
      }),
    },
    path.join(directory, "output"),
  );
  const outputDirectory = await converter.createOutputDirectory();

  async function convertPhoto(fileName = "1.jpg") {
    const outputPath = path.join(outputDirectory, fileName);
    await converter.convertPhoto({ asset: ASSET, outputPath, maxWidth: 1920, maxHeight: 1080 });
    return sharp(outputPath).metadata();
  }
  return { convertPhoto, outputDirectory };
}

describe("the sharp photo converter", () => {
  it("turns a rotated photo upright and drops its EXIF data", async () => {
    const original = createImage(4000, 3000).withMetadata({ orientation: 6 }).jpeg();
    const metadata = await (await createConverter(await original.toBuffer())).convertPhoto();
    expect(metadata).toMatchObject({ width: 810, height: 1080 });
    expect(metadata.exif).toBeUndefined();
  });

  it("converts a small PNG to a JPEG of the same size", async () => {
    const { convertPhoto } = await createConverter(await createImage(64, 48).png().toBuffer());
    expect(await convertPhoto()).toMatchObject({ format: "jpeg", width: 64, height: 48 });
  });

  it("leaves no file when the original cannot be decoded", async () => {
    const { convertPhoto, outputDirectory } = await createConverter("not a photo");
    await expect(convertPhoto()).rejects.toThrow();
    expect(await readdir(outputDirectory)).toEqual([]);
  });

  it("refuses an output path outside its directory", async () => {
    const { convertPhoto } = await createConverter("");
    await expect(convertPhoto("../original")).rejects.toThrow("is outside");
  });
});
