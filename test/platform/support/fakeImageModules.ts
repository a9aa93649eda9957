/** Stand-ins for the native image and file modules. They track sizes and lifetimes, not pixels. */
import { randomUUID } from "node:crypto";

import { vi } from "vitest";

interface FakeImage {
  width: number;
  height: number;
  isAnimated?: boolean;
}

export const files = new Map<string, FakeImage & { mtime: Date }>();
export const liveObjects = new Set<object>();
let sourceImage: FakeImage;

/** Every asset and video frame then decodes as `image`. */
export function resetFakeImages(image: FakeImage): void {
  sourceImage = image;
  files.clear();
  liveObjects.clear();
}

function createNativeObject<Fields extends object>(fields: Fields) {
  const nativeObject = Object.assign(fields, { release: () => liveObjects.delete(fields) });
  liveObjects.add(nativeObject);
  return nativeObject;
}

function saveTemporaryImage({ width, height }: FakeImage) {
  const path = `/cache/temporary/${randomUUID()}.jpg`;
  files.set(path, { width, height, mtime: new Date() });
  return { uri: `file://${path}` };
}

// @dr.pogodin/react-native-fs
export const CachesDirectoryPath = "/cache";
export const mkdir = async () => {};
export const unlink = async (path: string) => void files.delete(path);
export const readDir = async () => [...files].map(([path, { mtime }]) => ({ path, mtime }));
export const moveFile = vi.fn(async (sourcePath: string, outputPath: string) => {
  files.set(outputPath, files.get(sourcePath)!);
  files.delete(sourcePath);
});

// expo-video-thumbnails
export const getThumbnailAsync = async () => saveTemporaryImage(sourceImage);

// expo-image
export const Image = { loadAsync: vi.fn(async () => createNativeObject({ ...sourceImage })) };

// expo-image-manipulator
export const SaveFormat = { JPEG: "jpeg" };
export const ImageManipulator = {
  manipulate(source: string | FakeImage) {
    if (typeof source !== "string" && source.isAnimated) {
      throw new Error("The drawable cannot be converted to a bitmap");
    }
    let size = typeof source === "string" ? sourceImage : source;
    return createNativeObject({
      resize(nextSize: FakeImage) {
        size = nextSize;
        return this;
      },
      async renderAsync() {
        const image = { width: size.width, height: size.height };
        return createNativeObject({ ...image, saveAsync: async () => saveTemporaryImage(image) });
      },
    });
  },
};
