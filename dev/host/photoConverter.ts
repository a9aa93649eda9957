import { randomUUID } from "node:crypto";
import { mkdir, rename, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import sharp from "sharp";

import type { MediaLibrary } from "../../src/features/library/types";
import type { PhotoConverter } from "../../src/features/photos/services";

/** Stand-in for expo-image-manipulator. The prebuilt sharp cannot decode HEIC. */
export function createSharpPhotoConverter(
  mediaLibrary: Pick<MediaLibrary, "locateFile">,
  outputDirectory = path.join(tmpdir(), `sofabeam-photos-${randomUUID()}`),
): PhotoConverter {
  return {
    async createOutputDirectory() {
      await mkdir(outputDirectory, { recursive: true, mode: 0o700 });
      return outputDirectory;
    },

    async convertPhoto({ asset, outputPath, maxWidth, maxHeight }) {
      if (path.dirname(path.resolve(outputPath)) !== path.resolve(outputDirectory)) {
        throw new Error(`outputPath "${outputPath}" is outside "${outputDirectory}"`);
      }
      const file = await mediaLibrary.locateFile(asset);
      if (file.status !== "available") {
        throw new Error(`The file of asset "${asset.id}" has status "${file.status}"`);
      }
      const temporaryPath = `${outputPath}.${randomUUID()}.tmp`;
      // sharp drops all metadata unless asked to keep it.
      await sharp(file.path)
        .autoOrient()
        .resize(maxWidth, maxHeight, { fit: "inside", withoutEnlargement: true })
        .flatten()
        .jpeg({ quality: 90 })
        .toFile(temporaryPath);
      await rename(temporaryPath, outputPath);
    },

    // Retries cover a conversion that writes its file while the directory is being deleted.
    deleteOutputDirectory: () =>
      rm(outputDirectory, { recursive: true, force: true, maxRetries: 3 }),
  };
}
