import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { getThumbnailAsync } from "expo-video-thumbnails";

import type { NativeImage, Releasable } from "./assetReader";
import { convertFileUriToPath, deleteCachedPath, moveTemporaryFile } from "./files";

/** Films often open on black, so the frame comes from this fraction of the duration. */
const FRAME_POSITION_RATIO = 0.1;
const FRAME_JPEG_QUALITY = 0.9;

interface JpegOptions {
  outputPath: string;
  maxWidth: number;
  maxHeight: number;
  /** From 0 to 1. */
  quality: number;
}

export async function decodeAtFullSize(uri: string): Promise<NativeImage> {
  const context = ImageManipulator.manipulate(uri);
  try {
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

export async function extractVideoFrame(
  videoUri: string,
  durationMs: number | null,
): Promise<NativeImage> {
  const frame = await getThumbnailAsync(videoUri, {
    time: Math.round((durationMs ?? 0) * FRAME_POSITION_RATIO),
    quality: FRAME_JPEG_QUALITY,
  });
  try {
    return await decodeAtFullSize(frame.uri);
  } finally {
    await deleteCachedPath(convertFileUriToPath(frame.uri));
  }
}

/** Encodes the pixels of `image` upright and within the bounds, then releases `image`. */
export async function writeJpeg(
  image: NativeImage,
  { outputPath, maxWidth, maxHeight, quality }: JpegOptions,
): Promise<void> {
  // Bitmaps are too large to leave to the garbage collector.
  const nativeObjects: Releasable[] = [image];
  try {
    const context = ImageManipulator.manipulate(image);
    nativeObjects.push(context);
    const upright = await context.renderAsync();
    nativeObjects.push(upright);

    const scale = Math.min(1, maxWidth / upright.width, maxHeight / upright.height);
    const width = Math.max(1, Math.round(upright.width * scale));
    const height = Math.max(1, Math.round(upright.height * scale));
    const resized = await context.resize({ width, height }).renderAsync();
    nativeObjects.push(resized);

    const { uri } = await resized.saveAsync({ format: SaveFormat.JPEG, compress: quality });
    await moveTemporaryFile(convertFileUriToPath(uri), outputPath);
  } finally {
    for (const nativeObject of nativeObjects) nativeObject.release();
  }
}
