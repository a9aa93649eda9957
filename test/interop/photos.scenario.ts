/** Runs on the lab's phone: the shipped photo session, and a view of the renderer's screen. */
import path from "node:path";
import sharp from "sharp";

import { createHeadlessApp } from "../../dev/headless/headlessApp";
import { createHeadlessPhotoCaster } from "../../dev/headless/photoCaster";
import { createLanNetwork } from "../../dev/network/lanNetwork";
import type { PhotoCaster } from "../../src/features/photos/photoCaster";
import { getLabVariable } from "./lab/environment";

export { readScreenColor } from "./lab/screen";

let photos: PhotoCaster;

export async function castColors(colors: string[]) {
  // The lab removes this directory, and the converted copies with it.
  process.env.TMPDIR = getLabVariable("TVLAB_DIR");
  const network = createLanNetwork(getLabVariable("TVLAB_PHONE_ADDR"));
  const app = await createHeadlessApp({ network });
  photos = createHeadlessPhotoCaster(app);
  await app.connectToTv();

  async function createPhoto(background: string) {
    const filePath = path.join(getLabVariable("TVLAB_DIR"), `${background}.png`);
    await sharp({ create: { width: 2560, height: 1440, channels: 3, background } }).toFile(
      filePath,
    );
    return app.mediaLibrary.addFile(filePath);
  }
  photos.castPhotos(await Promise.all(colors.map(createPhoto)));
}

export const showPhoto = (index: number) => photos.showPhoto(index);
export const startSlideshow = () =>
  photos.slideshow.updateSlideshow({ isRunning: true, intervalSeconds: 3 });
