import type { ImageManipulator } from "expo-image-manipulator";

import type { MediaAsset } from "../../features/library/types";

export interface Releasable {
  release(): void;
}

/** A decoded bitmap in native memory. */
export type NativeImage = Exclude<Parameters<typeof ImageManipulator.manipulate>[0], string>;

/** Access to the contents of library assets, which differs between Android and iOS. */
export interface AssetReader {
  /** Null when the file is only in iCloud. Rejects if the asset is deleted or inaccessible. */
  findFile(
    asset: MediaAsset,
    options: { allowDownload: boolean },
  ): Promise<{ path: string; sizeBytes: number } | null>;
  /** Keeps paths that `findFile` returned readable until released. Ignores other paths. */
  retainFiles(paths: string[]): Promise<Releasable>;
  /** Downsamples while decoding, so memory use does not grow with the original's pixel count. */
  decodePhoto(asset: MediaAsset, maxDimension: number): Promise<NativeImage>;
  decodeVideoFrame(asset: MediaAsset, maxDimension: number): Promise<NativeImage>;
}
