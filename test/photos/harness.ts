import { createPhotoCaster } from "../../src/features/photos/photoCaster";
import { sleep } from "../../src/shared/async";
import { advanceTime, createCastingHarness, createVideo } from "../casting/harness";

function createFakePhotoConverter() {
  const converter = {
    /** Asset ids by output path. */
    copies: new Map([["/cache/left-by-a-crash.jpg", "stale"]]),
    convertedIds: [] as string[],
    unreadableIds: [] as string[],
    delayMs: 0,
    createOutputDirectory: async () => "/cache",
    deleteOutputDirectory: async () => converter.copies.clear(),
    async convertPhoto({ asset, outputPath }) {
      converter.convertedIds.push(asset.id);
      if (converter.delayMs > 0) await sleep(converter.delayMs);
      if (converter.unreadableIds.includes(asset.id)) throw new Error("Cannot decode");
      converter.copies.set(outputPath, asset.id);
    },
  };
  return converter;
}

/** Photos have the ids and titles "0", "1" and so on. */
export async function createPhotoHarness() {
  const casting = await createCastingHarness();
  const photoConverter = createFakePhotoConverter();
  const photos = createPhotoCaster({ ...casting, photoConverter });
  const skippedTitles: string[] = [];
  photos.skippedPhotos.subscribe((title) => skippedTitles.push(title));
  return {
    ...casting,
    photos,
    photoConverter,
    skippedTitles,
    getSentTitles: () => casting.getCalls("setMedia").map(({ media }) => media.title),
    async startPhotos(count: number) {
      const createPhoto = (_, index) =>
        createVideo(String(index), { type: "photo", fileName: `${index}.HEIC`, durationMs: null });
      photos.castPhotos(Array.from({ length: count }, createPhoto));
      await advanceTime(0);
    },
    async showPhoto(index: number) {
      photos.showPhoto(index);
      await advanceTime(0);
    },
  };
}
