import { cp, stat, symlink, writeFile } from "node:fs/promises";
import path from "node:path";
import { describe, expect, it } from "vitest";

import { scanMediaDirectory, scanSamples } from "../../dev/media/scanMedia";
import { SAMPLE_MEDIA_DIRECTORY, SAMPLE_PHOTOS, SAMPLE_VIDEOS } from "../../dev/samples/catalog";
import { createTemporaryDirectory } from "./temporaryDirectory";

const VIDEO_PATH = path.join(SAMPLE_MEDIA_DIRECTORY, "Camera/Moonrise.mp4");
const PHOTO_PATH = path.join(SAMPLE_MEDIA_DIRECTORY, "Camera/Midsummer.jpg");

async function scanCopy(sourcePath: string, relativePath: string) {
  const directory = await createTemporaryDirectory();
  await cp(sourcePath, path.join(directory, relativePath));
  return scanMediaDirectory(directory);
}

describe("scanning a media directory", () => {
  it.each(['Cats & Dogs: 100% <été> "#2" 日本.MP4', "no extension", "mislabelled.jpg"])(
    "reads a video named %s",
    async (fileName) => {
      const { video } = await scanCopy(VIDEO_PATH, fileName);
      expect(video).toMatchObject([{ asset: { fileName, durationMs: 20_000, width: 960 } }]);
    },
  );

  it("names an album after the directory of its files", async () => {
    const { photo } = await scanCopy(PHOTO_PATH, "2026/Wedding/IMG_1.JPEG");
    expect(photo).toMatchObject([{ albumName: "Wedding", asset: { width: 1200, height: 1600 } }]);
  });

  it("lists a video in an unreadable container without a duration", async () => {
    const { video } = await scanCopy(__filename, "old.avi");
    expect(video).toMatchObject([{ asset: { durationMs: null } }]);
  });

  it("skips documents, hidden files and broken links", async () => {
    const directory = await createTemporaryDirectory();
    await writeFile(path.join(directory, "notes.txt"), "text");
    await cp(PHOTO_PATH, path.join(directory, ".thumbnails/small.jpg"));
    await symlink("absent.mp4", path.join(directory, "link.mp4"));
    expect(await scanMediaDirectory(directory)).toEqual({ video: [], photo: [] });
  });
});

describe("the sample media", () => {
  it("has the durations that the catalog states", async () => {
    const { video } = await scanSamples();
    const durationsSeconds = video.map(({ asset }) => Math.round(Number(asset.durationMs) / 1000));
    expect(durationsSeconds).toEqual(SAMPLE_VIDEOS.map((sample) => sample.durationSeconds));
  });

  it("is under 6 MB in all", async () => {
    const filePaths = [
      ...SAMPLE_PHOTOS.map((photo) => photo.filePath),
      ...SAMPLE_VIDEOS.flatMap((video) => [video.filePath, video.posterPath]),
    ];
    const stats = await Promise.all(filePaths.map((filePath) => stat(filePath)));
    expect(stats.reduce((total, { size }) => total + size, 0)).toBeLessThan(6_000_000);
  });
});
