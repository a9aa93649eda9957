import { CachesDirectoryPath, mkdir } from "@dr.pogodin/react-native-fs";

import type { PhotoConverter } from "../../features/photos/services";
import type { AssetReader } from "./assetReader";
import { deleteCachedPath } from "./files";
import { writeJpeg } from "./images";

const OUTPUT_DIRECTORY = `${CachesDirectoryPath}/cast-photos`;
const JPEG_QUALITY = 0.9;

export function createPhotoConverter(
  assetReader: Pick<AssetReader, "decodePhoto">,
): PhotoConverter {
  return {
    async createOutputDirectory() {
      await mkdir(OUTPUT_DIRECTORY);
      return OUTPUT_DIRECTORY;
    },
    async convertPhoto({ asset, outputPath, maxWidth, maxHeight }) {
      const image = await assetReader.decodePhoto(asset, Math.max(maxWidth, maxHeight));
      await writeJpeg(image, { outputPath, maxWidth, maxHeight, quality: JPEG_QUALITY });
    },
    deleteOutputDirectory: () => deleteCachedPath(OUTPUT_DIRECTORY),
  };
}
