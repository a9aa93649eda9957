/** Draws a landscape as SVG layers. Each moving layer repeats every `width`, so it can scroll. */
import { createHash } from "node:crypto";

import type { SampleScene } from "./scenes";

interface Canvas {
  width: number;
  height: number;
  scene: SampleScene;
  /** Returns a value in [0, 1) that depends only on the picture's seed and `keys`. */
  getRandom(...keys: (string | number)[]): number;
}

export interface Layer {
  markup: string;
  motion: "none" | "sun" | { pixelsPerFrame: number };
}

/** Farthest first. Lengths are fractions of the picture's height. */
const RIDGES = [
  { baseline: 0.52, amplitude: 0.2, peakCount: 5, pixelsPerFrame: 0 },
  { baseline: 0.64, amplitude: 0.13, peakCount: 6, pixelsPerFrame: 0 },
  { baseline: 0.78, amplitude: 0.1, peakCount: 5, pixelsPerFrame: 1 },
  { baseline: 0.92, amplitude: 0.08, peakCount: 4, pixelsPerFrame: 2 },
] as const;
type Ridge = (typeof RIDGES)[number];

const WATER_RIDGE_INDEX = 2;
const WATERLINE = 0.71;

const drawMany = (count: number, drawItem: (index: number) => string) =>
  Array.from({ length: count }, (_, index) => drawItem(index)).join("");

const getShortSide = ({ width, height }: Canvas) => Math.min(width, height);

/** Periodic value noise in three octaves. */
function getRidgeY(canvas: Canvas, ridge: Ridge, x: number): number {
  let offset = 0;
  for (const octave of [1, 2, 4]) {
    const knotCount = ridge.peakCount * octave;
    const position = (x / canvas.width) * knotCount;
    const getKnot = (index: number) => canvas.getRandom(ridge.baseline, octave, index % knotCount);
    const fraction = position % 1;
    const weight = (fraction + (1 - Math.cos(fraction * Math.PI)) / 2) / 2;
    const knotIndex = Math.floor(position);
    offset += (getKnot(knotIndex) * (1 - weight) + getKnot(knotIndex + 1) * weight - 0.5) / octave;
  }
  return ridge.baseline * canvas.height + offset * ridge.amplitude * getShortSide(canvas);
}

function drawSky(canvas: Canvas): string {
  const { width, height, scene, getRandom } = canvas;
  const stops = scene.sky.map(
    (color, index) => `<stop offset="${index * 0.3}" stop-color="${color}"/>`,
  );
  const stars = drawMany(scene.hasStars ? 110 : 0, (index) => {
    const center = `cx="${getRandom("starX", index) * width}" cy="${getRandom("starY", index) * height * 0.55}"`;
    const brightness = 0.3 + getRandom("star", index) * 0.6;
    return `<circle ${center} r="${(brightness * getShortSide(canvas)) / 300}" fill="#fff" opacity="${brightness}"/>`;
  });
  return `<linearGradient id="sky" x2="0" y2="1">${stops.join("")}</linearGradient>
    <rect width="${width}" height="${height}" fill="url(#sky)"/>${stars}`;
}

function drawSun(canvas: Canvas): string {
  const { width, height, scene, getRandom } = canvas;
  const center = `cx="${(0.28 + getRandom("sun") * 0.44) * width}" cy="${height * 0.3}"`;
  const radius = getShortSide(canvas) * 0.085;
  return `<radialGradient id="glow"><stop stop-color="${scene.sun}" stop-opacity="0.4"/>
    <stop offset="1" stop-color="${scene.sun}" stop-opacity="0"/></radialGradient>
    <circle ${center} r="${radius * 2.8}" fill="url(#glow)"/>
    <circle ${center} r="${radius}" fill="${scene.sun}"/>`;
}

function drawTree(canvas: Canvas, ridge: Ridge, index: number): string {
  const x = canvas.getRandom("treeX", ridge.baseline, index) * canvas.width;
  const scale =
    (ridge.pixelsPerFrame * (1 + canvas.getRandom("tree", index)) * getShortSide(canvas)) / 620;
  return `<path transform="translate(${x} ${getRidgeY(canvas, ridge, x)}) scale(${scale})"
    d="M0-22L3.4-14H1.8L5-7H2.8L6.6 0H1V4H-1V0H-6.6L-2.8-7H-5L-1.8-14H-3.4Z"/>`;
}

function drawRidge(canvas: Canvas, ridge: Ridge, color: string | undefined): string {
  const { width, height, scene } = canvas;
  const outline = drawMany(
    width / 4 + 2,
    (index) => `L${index * 4} ${getRidgeY(canvas, ridge, index * 4)}`,
  );
  const treeCount = scene.hasTrees && ridge.pixelsPerFrame > 0 ? 16 / ridge.pixelsPerFrame : 0;
  const trees = drawMany(treeCount, (index) => drawTree(canvas, ridge, index));
  return `<g fill="${color}"><path d="M0 ${height}${outline}V${height}Z"/>${trees}</g>`;
}

function drawWater({ width, height, scene, getRandom }: Canvas): string {
  const ripples = drawMany(18, (index) => {
    const y = (WATERLINE + 0.015 + index * 0.011) * height;
    const length = (0.03 + getRandom("ripple", index) * 0.09) * width;
    return `M${getRandom("rippleX", index) * (width - length)} ${y}h${length}`;
  });
  return `<linearGradient id="water" x2="0" y2="1"><stop stop-color="${scene.sky[1]}"/>
    <stop offset="0.7" stop-color="${scene.sky[0]}"/></linearGradient>
    <rect y="${WATERLINE * height}" width="${width}" height="${(1 - WATERLINE) * height}" fill="url(#water)"/>
    <path d="${ripples}" stroke="${scene.sun}" stroke-width="${height / 240}" stroke-linecap="round" opacity="0.5"/>`;
}

/** Returns the layers from back to front. The same `seed` always gives the same picture. */
export function drawLandscape(
  scene: SampleScene,
  seed: string,
  width: number,
  height: number,
): Layer[] {
  const getRandom: Canvas["getRandom"] = (...keys) =>
    createHash("sha256")
      .update([seed, ...keys].join())
      .digest()
      .readUInt32BE() /
    2 ** 32;
  const canvas = { width, height, scene, getRandom };

  const terrainLayers = RIDGES.map((ridge, index): Layer => {
    const isWater = scene.hasWater && index === WATER_RIDGE_INDEX;
    const tile = isWater ? drawWater(canvas) : drawRidge(canvas, ridge, scene.ridges[index]);
    const markup = drawMany(
      4,
      (copy) => `<g transform="translate(${(copy - 1) * width})">${tile}</g>`,
    );
    return { markup, motion: ridge };
  });
  return [
    { markup: drawSky(canvas), motion: "none" },
    { markup: drawSun(canvas), motion: "sun" },
    ...terrainLayers,
  ];
}
