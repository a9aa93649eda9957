import type { MediaAsset } from "../library/types";

interface PhotoConversion {
  asset: MediaAsset;
  /** Absolute path inside the output directory. The file appears there complete or not at all. */
  outputPath: string;
  maxWidth: number;
  maxHeight: number;
}

export interface PhotoConverter {
  /** Creates the directory for converted copies if necessary and returns its absolute path. */
  createOutputDirectory(): Promise<string>;
  /**
   * Writes an upright, opaque JPEG without EXIF data that fits the given bounds. Never enlarges.
   * Rejects if the original cannot be decoded.
   */
  convertPhoto(conversion: PhotoConversion): Promise<void>;
  /** Deletes every converted copy. Idempotent. */
  deleteOutputDirectory(): Promise<void>;
}
