import pLimit from "p-limit";

import { createPathToken, type GetRandomBytes } from "../../shared/random";
import { getDlnaHeaders } from "../../tv/dlna/contentFeatures";
import type { ServedFile } from "../casting/services";
import type { MediaAsset } from "../library/types";
import type { PhotoConverter } from "./services";

export const PHOTO_MIME_TYPE = "image/jpeg";

const TV_BOUNDS = { maxWidth: 1920, maxHeight: 1080 };

/** Two, so that the current photo never waits for a look-ahead that a swipe made obsolete. */
const MAX_CONCURRENT_CONVERSIONS = 2;

export interface PhotoCopyServices {
  photoConverter: PhotoConverter;
  getRandomBytes: GetRandomBytes;
}

export type PhotoCopies = Awaited<ReturnType<typeof createPhotoCopies>>;

/**
 * The JPEG copies of one session. Every path exists from the start, so the server is configured
 * once; a file is written only when its photo is current or next.
 */
export async function createPhotoCopies(
  { photoConverter, getRandomBytes }: PhotoCopyServices,
  photos: readonly MediaAsset[],
) {
  const outputDirectory = await photoConverter.createOutputDirectory();
  const copies = photos.map((asset) => {
    const urlPath = `/${createPathToken(getRandomBytes)}.jpg`;
    const file: ServedFile = {
      urlPath,
      filePath: outputDirectory + urlPath,
      mimeType: PHOTO_MIME_TYPE,
      headers: getDlnaHeaders("photo"),
    };
    return { asset, file };
  });
  const conversions = new Map<number, Promise<ServedFile | null>>();
  const limitConversions = pLimit(MAX_CONCURRENT_CONVERSIONS);

  function startConversion(index: number): Promise<ServedFile | null> {
    const copy = copies[index];
    if (!copy) throw new RangeError(`index ${index} exceeds ${copies.length} photos`);
    const conversion = photoConverter
      .convertPhoto({ asset: copy.asset, outputPath: copy.file.filePath, ...TV_BOUNDS })
      .then(
        () => copy.file,
        () => null,
      );
    conversions.set(index, conversion);
    return conversion;
  }

  return {
    files: copies.map(({ file }) => file),
    /** Null if the photo cannot be decoded, or if `signal` aborts before its conversion starts. */
    getCopy(index: number, signal: AbortSignal): Promise<ServedFile | null> {
      const convertUnlessObsolete = () =>
        signal.aborted ? null : (conversions.get(index) ?? startConversion(index));
      return conversions.get(index) ?? limitConversions(convertUnlessObsolete);
    },
  };
}
