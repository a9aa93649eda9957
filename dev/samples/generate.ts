/** Regenerates the committed sample media: `npm run samples`. Needs ffmpeg with libx264. */
import { execFileSync } from "node:child_process";
import { mkdir, mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import sharp from "sharp";

import { SAMPLE_PHOTOS, SAMPLE_VIDEOS, type Sample } from "./catalog";
import { drawLandscape, type Layer } from "./landscape";
import { SAMPLE_SCENES } from "./scenes";

const VIDEO_WIDTH = 960;
const VIDEO_HEIGHT = 540;
const FRAME_RATE = 24;
const PHOTO_LONG_SIDE = 1600;
const PHOTO_SHORT_SIDE = 1200;
const SUN_TRAVEL_PIXELS = 90;
const ENCODER_ARGUMENTS =
  "-c:v libx264 -preset slow -tune animation -crf 32 -g 240 -level 4.0 -colorspace bt709 -color_primaries bt709 -color_trc iec61966-2-1 -movflags +faststart";

const drawSample = ({ scene, relativePath }: Sample, width: number, height: number) =>
  drawLandscape(SAMPLE_SCENES[scene], relativePath, width, height);

function rasterizeLayers(layers: Layer[], width: number, height: number) {
  const markup = layers.map((layer) => layer.markup).join("");
  return sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${markup}</svg>`,
    ),
  );
}

async function writeJpeg(sample: Sample, outputPath: string, width: number, height: number) {
  await mkdir(path.dirname(outputPath), { recursive: true });
  await rasterizeLayers(drawSample(sample, width, height), width, height)
    .jpeg({ quality: 88, mozjpeg: true })
    .toFile(outputPath);
}

function getOverlayPosition({ motion }: Layer, durationSeconds: number): string {
  if (motion === "none") return "x=0";
  if (motion === "sun") return `y=${SUN_TRAVEL_PIXELS}*t/${durationSeconds}`;
  return `x='-mod(n*${motion.pixelsPerFrame},${VIDEO_WIDTH})'`;
}

async function writeVideo(video: (typeof SAMPLE_VIDEOS)[number], layerDirectory: string) {
  const inputArguments: string[] = [];
  let filterGraph = `color=s=${VIDEO_WIDTH}x${VIDEO_HEIGHT}:r=${FRAME_RATE}:d=${video.durationSeconds}`;
  for (const [index, layer] of drawSample(video, VIDEO_WIDTH, VIDEO_HEIGHT).entries()) {
    const layerPath = path.join(layerDirectory, `${index}.png`);
    await rasterizeLayers([layer], VIDEO_WIDTH * 2, VIDEO_HEIGHT).toFile(layerPath);
    inputArguments.push("-i", layerPath);
    // In 4:2:0 an overlay moves only in steps of two pixels.
    filterGraph += `[base${index}];[${index}]scale=out_color_matrix=bt709,format=yuva444p[layer${index}];`;
    filterGraph += `[base${index}][layer${index}]overlay=format=yuv444:${getOverlayPosition(layer, video.durationSeconds)}`;
  }
  await mkdir(path.dirname(video.filePath), { recursive: true });
  execFileSync("ffmpeg", [
    ...["-y", "-loglevel", "error", ...inputArguments],
    ...["-filter_complex", `${filterGraph},format=yuv420p`],
    ...ENCODER_ARGUMENTS.split(" "),
    video.filePath,
  ]);
}

async function generateSamples() {
  for (const photo of SAMPLE_PHOTOS) {
    if (photo.isPortrait) await writeJpeg(photo, photo.filePath, PHOTO_SHORT_SIDE, PHOTO_LONG_SIDE);
    else await writeJpeg(photo, photo.filePath, PHOTO_LONG_SIDE, PHOTO_SHORT_SIDE);
  }
  const layerDirectory = await mkdtemp(path.join(tmpdir(), "sofabeam-layers-"));
  for (const video of SAMPLE_VIDEOS) {
    await writeJpeg(video, video.posterPath, VIDEO_WIDTH, VIDEO_HEIGHT);
    await writeVideo(video, layerDirectory);
    console.log(`Wrote ${video.relativePath}`);
  }
  await rm(layerDirectory, { recursive: true });
}

void generateSamples();
