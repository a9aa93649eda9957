import { mkdtemp, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import sharp from "sharp";
import { expect, it, onTestFinished } from "vitest";

import { createHeadlessApp } from "../../dev/headless/headlessApp";
import { createHeadlessPhotoCaster } from "../../dev/headless/photoCaster";
import { createLoopbackNetwork } from "../../dev/network/loopbackNetwork";
import { startCastReceiver } from "../../dev/tv/cast/receiver";
import { startDlnaRenderer } from "../../dev/tv/dlna/renderer";
import { createSimulatedTv } from "../../dev/tv/simulatedTv";

function createImage(width: number, height: number) {
  return sharp({ create: { width, height, channels: 3, background: "teal" } });
}

/** Casts `image` to a simulated TV. The conversion is done by the stand-in for the phone's. */
async function castImage(image, { fileName = "photo.jpg", startService = startDlnaRenderer } = {}) {
  const directory = await mkdtemp(path.join(tmpdir(), "sofabeam-test-"));
  const network = createLoopbackNetwork();
  const tv = await createSimulatedTv(network, { name: "TV" });
  await startService(tv);
  const app = await createHeadlessApp({ network });
  onTestFinished(async () => {
    await app.dispose();
    await network.close();
    await rm(directory, { recursive: true });
  });

  const filePath = path.join(directory, fileName);
  await image.toFile(filePath);
  const originalBytes = await readFile(filePath);
  const photos = createHeadlessPhotoCaster(app);
  await app.connectToTv();
  const received = new Promise((resolve) => tv.player.receivedData.subscribe(resolve));
  photos.castPhotos([await app.mediaLibrary.addFile(filePath)]);
  const metadata = await sharp((await received).data).metadata();
  return { app, metadata, filePath, originalBytes };
}

it.each([
  ["DLNA", startDlnaRenderer],
  ["Cast", startCastReceiver],
])("sends a transparent PNG over %s as an opaque JPEG", async (_, startService) => {
  const image = createImage(800, 600).ensureAlpha(0.5);
  const { metadata } = await castImage(image, { fileName: "logo.png", startService });
  expect(metadata).toMatchObject({ format: "jpeg", hasAlpha: false, width: 800, height: 600 });
});

it.each([1, 2, 3, 4, 5, 6, 7, 8])(
  "sends EXIF orientation %i upright and without tags",
  async (orientation) => {
    const image = createImage(4000, 3000)
      .withExif({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "51/1 30/1 0/1" } })
      .withMetadata({ orientation });
    const { metadata } = await castImage(image);
    expect(metadata).toMatchObject({ width: orientation <= 4 ? 1440 : 810, height: 1080 });
    expect(metadata.exif).toBeUndefined();
  },
);

it.each([
  [16320, 12240, 1440, 1080],
  [12000, 2000, 1920, 320],
])(
  "sends %i×%i as %i×%i",
  { timeout: 90_000 },
  async (originalWidth, originalHeight, width, height) => {
    const { metadata } = await castImage(createImage(originalWidth, originalHeight));
    expect(metadata).toMatchObject({ width, height });
  },
);

it("leaves the original untouched", async () => {
  const { app, filePath, originalBytes } = await castImage(createImage(4032, 3024));
  await app.engine.stop();
  expect((await readFile(filePath)).equals(originalBytes)).toBe(true);
});
