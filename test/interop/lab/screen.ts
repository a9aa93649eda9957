import { closeSync, openSync, readSync } from "node:fs";

import { getLabVariable } from "./environment";

export type Rgb = [red: number, green: number, blue: number];

/** Byte offsets of the big-endian fields in an XWD header. */
const XWD_FIELDS = { headerSize: 0, width: 16, bytesPerRow: 48, colorCount: 76 };
const XWD_FIXED_HEADER_BYTES = 100;
const XWD_COLOR_BYTES = 12;
const BYTES_PER_PIXEL = 4;

/** Indexed by the bits red, green, blue. */
const COLOR_NAMES = ["black", "blue", "lime", "cyan", "red", "magenta", "yellow", "white"] as const;
export type ColorName = (typeof COLOR_NAMES)[number];
const CHANNEL_TOLERANCE = 70;

/** Returns the pixels that the renderer's 640×360 screen shows in row `y`. */
export function readScreenRow(y: number): Rgb[] {
  const descriptor = openSync(getLabVariable("TVLAB_FRAMEBUFFER"), "r");
  const readBytes = (position: number, length: number) => {
    const bytes = Buffer.alloc(length);
    readSync(descriptor, bytes, { position });
    return bytes;
  };
  const header = readBytes(0, XWD_FIXED_HEADER_BYTES);
  const getField = (name: keyof typeof XWD_FIELDS) => header.readUInt32BE(XWD_FIELDS[name]);
  const pixelsStart = getField("headerSize") + getField("colorCount") * XWD_COLOR_BYTES;
  const row = readBytes(pixelsStart + y * getField("bytesPerRow"), getField("bytesPerRow"));
  closeSync(descriptor);

  return Array.from({ length: getField("width") }, (_, x) => {
    const offset = x * BYTES_PER_PIXEL;
    return [row.readUInt8(offset + 2), row.readUInt8(offset + 1), row.readUInt8(offset)];
  });
}

/** Null unless every channel is close to zero or to full intensity. */
export function getColorName(pixel: Rgb): ColorName | null {
  const isMidtone = (value: number) => value > CHANNEL_TOLERANCE && value < 255 - CHANNEL_TOLERANCE;
  if (pixel.some(isMidtone)) return null;
  const index = pixel.reduce((bits, value) => bits * 2 + (value > CHANNEL_TOLERANCE ? 1 : 0), 0);
  return COLOR_NAMES[index] ?? null;
}

/** Samples a point that none of Kodi's overlays covers. */
export function readScreenColor(): ColorName | null {
  const pixel = readScreenRow(130)[200];
  return pixel ? getColorName(pixel) : null;
}
