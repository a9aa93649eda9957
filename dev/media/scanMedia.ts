import { FilePathSource } from "mediabunny";
import { createHash } from "node:crypto";
import { readdir, stat } from "node:fs/promises";
import path from "node:path";
import pLimit from "p-limit";
import sharp from "sharp";

import type { MediaAsset } from "../../src/features/library/types";
import { SAMPLE_PHOTOS, SAMPLE_VIDEOS, type Sample } from "../samples/catalog";
import type { MediaFile, MediaFiles } from "./types";
import { readVideoMetadata } from "./videoMetadata";

const SCAN_CONCURRENCY = 8;

/** Listed even when unreadable here, as a phone would list them: a TV may still play them. */
const VIDEO_EXTENSION_PATTERN = /\.(3gp|avi|flv|m2ts|m4v|mkv|mov|mp4|mpe?g|ogv|webm|wmv)$/i;

async function readMediaProperties(
  filePath: string,
): Promise<Pick<MediaAsset, "type" | "width" | "height" | "durationMs"> | null> {
  const image = await sharp(filePath)
    .metadata()
    .catch(() => null);
  if (image) return { type: "photo", ...image.autoOrient, durationMs: null };
  const video = await readVideoMetadata(new FilePathSource(filePath));
  if (!video && !VIDEO_EXTENSION_PATTERN.test(filePath)) return null;
  return { type: "video", width: null, height: null, durationMs: null, ...video };
}

/** Identifies a file by its content. Null when it is neither a photo nor a video. */
export async function scanMediaFile(inputPath: string): Promise<MediaFile | null> {
  const filePath = path.resolve(inputPath);
  const stats = await stat(filePath);
  const properties = stats.isFile() ? await readMediaProperties(filePath) : null;
  if (!properties) return null;
  const asset = {
    ...properties,
    id: createHash("sha1").update(filePath).digest("hex"),
    fileName: path.basename(filePath),
    createdAt: Math.round(stats.mtimeMs),
  };
  return { asset, filePath, albumName: path.basename(path.dirname(filePath)) };
}

function groupByType(scannedFiles: (MediaFile | null)[]): MediaFiles {
  const files = scannedFiles
    .filter((file) => file !== null)
    .sort((first, second) => (second.asset.createdAt ?? 0) - (first.asset.createdAt ?? 0));
  return {
    video: files.filter(({ asset }) => asset.type === "video"),
    photo: files.filter(({ asset }) => asset.type === "photo"),
  };
}

/** Each directory becomes an album. Hidden and unreadable entries are skipped. */
export async function scanMediaDirectory(directory: string): Promise<MediaFiles> {
  const visiblePaths = (await readdir(directory, { recursive: true })).filter(
    (relativePath) => !relativePath.split(path.sep).some((segment) => segment.startsWith(".")),
  );
  const files = await pLimit(SCAN_CONCURRENCY).map(visiblePaths, (relativePath) =>
    scanMediaFile(path.join(directory, relativePath)).catch(() => null),
  );
  return groupByType(files);
}

async function scanSample({ filePath, createdAt, posterPath }: Sample & { posterPath?: string }) {
  const file = await scanMediaFile(filePath);
  return file && { ...file, posterPath, asset: { ...file.asset, createdAt } };
}

/** Takes dates from the catalog, because Git does not keep modification times. */
export async function scanSamples(): Promise<MediaFiles> {
  return groupByType(await Promise.all([...SAMPLE_VIDEOS, ...SAMPLE_PHOTOS].map(scanSample)));
}
