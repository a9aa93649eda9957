import { stat } from "@dr.pogodin/react-native-fs";
import { Image } from "expo-image";

import type { AssetReader } from "./assetReader";
import { decodeAtFullSize, extractVideoFrame } from "./images";

/** An asset's id is its MediaStore `content://` URI. */
export const androidAssetReader: AssetReader = {
  async findFile(asset) {
    const { originalFilepath, size } = await stat(asset.id);
    return { path: originalFilepath, sizeBytes: size };
  },

  // The media permission alone keeps a file readable.
  retainFiles: async () => ({ release() {} }),

  async decodePhoto(asset, maxDimension) {
    // expo-image-manipulator decodes at full size, which is 800 MB for 200 megapixels.
    const bounds = { maxWidth: maxDimension, maxHeight: maxDimension };
    const image = await Image.loadAsync(asset.id, bounds);
    if (!image.isAnimated) return image;
    // The manipulator rejects an animated drawable, but decodes the first frame of its file.
    image.release();
    return decodeAtFullSize(asset.id);
  },

  decodeVideoFrame: (asset) => extractVideoFrame(asset.id, asset.durationMs),
};
