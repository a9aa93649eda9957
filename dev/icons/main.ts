/** Regenerates the icons and splash images in assets/. */
import { mkdir } from "node:fs/promises";
import path from "node:path";

import sharp from "sharp";

import { darkPalette, lightPalette } from "../../src/components/theme/tokens";
import { drawLogo, type LogoStyle } from "./logo";

const OUTPUT_DIRECTORY = path.resolve(__dirname, "../../assets");

/** Android guarantees only a centred circle of 66/108 of an adaptive icon's width. */
const ADAPTIVE_ICON_SCALE = 0.66;

const onAccent = { sofaColor: lightPalette.onAccent, beamColor: darkPalette.warning };
const onLightPage = { sofaColor: lightPalette.accent, beamColor: darkPalette.accent };
const onDarkPage = { sofaColor: darkPalette.accent, beamColor: darkPalette.warning };
const silhouette = { sofaColor: "white", beamColor: "white" };

const IMAGES: Record<string, LogoStyle & { sizePx?: number }> = {
  "icon.png": { ...onAccent, scale: 1, background: ["#b85a33", "#8f4022"] },
  "adaptive-icon.png": { ...onAccent, scale: ADAPTIVE_ICON_SCALE },
  "monochrome-icon.png": { ...silhouette, scale: ADAPTIVE_ICON_SCALE },
  "notification-icon.png": { ...silhouette, scale: 1.4, sizePx: 96 },
  "logo.png": { ...onLightPage, scale: 1 },
  "logo-dark.png": { ...onDarkPage, scale: 1 },
};

async function writeImages() {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const [fileName, { sizePx = 1024, ...style }] of Object.entries(IMAGES)) {
    const image = sharp(Buffer.from(drawLogo(style))).resize(sizePx);
    // The App Store rejects an icon that has an alpha channel.
    if (style.background) image.removeAlpha();
    await image.png({ compressionLevel: 9 }).toFile(path.join(OUTPUT_DIRECTORY, fileName));
  }
}

void writeImages();
