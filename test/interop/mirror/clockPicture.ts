/** A greyscale picture with the time drawn across its middle, one black or white cell per bit. */
import { randomFillSync } from "node:crypto";

import { getColorName, readScreenRow } from "../lab/screen";

const CELL_WIDTH = 8;
const CLOCK_BITS = 16;
const CLOCK_PERIOD_MS = 2 ** CLOCK_BITS;
/** Distinguishes the clock from a blank screen or a menu. */
const MARKER_BITS = "1010";
const CELL_COUNT = MARKER_BITS.length + CLOCK_BITS;
const CLOCK_ROWS = { first: 20, last: 50 };
/** Inside the clock's rows on the renderer's 360-row screen, and clear of Kodi's overlays. */
const SCREEN_ROW = 130;

export const PICTURE_SIZE = { width: CELL_COUNT * CELL_WIDTH, height: 90 };

/** The background is noise, which uses the whole bit rate, unless `isStill`. */
export function drawClockPicture(timeMs: number, isStill: boolean): Buffer {
  const { width, height } = PICTURE_SIZE;
  const picture = Buffer.alloc(width * height, 0x80);
  if (!isStill) picture.set(randomFillSync(picture).map((value) => 0x70 + (value >> 3)));

  const bits = MARKER_BITS + (timeMs % CLOCK_PERIOD_MS).toString(2).padStart(CLOCK_BITS, "0");
  const cells = [...bits].map((bit) => Buffer.alloc(CELL_WIDTH, bit === "1" ? 0xff : 0x00));
  return picture.fill(Buffer.concat(cells), CLOCK_ROWS.first * width, CLOCK_ROWS.last * width);
}

/** The time at which the picture on the renderer's screen was drawn; null if it shows no clock. */
export function readScreenClock(): number | null {
  const row = readScreenRow(SCREEN_ROW);
  const screenCellWidth = row.length / CELL_COUNT;
  const colors = row
    .filter((_, x) => x % screenCellWidth === screenCellWidth / 2)
    .map(getColorName);
  if (colors.some((color) => color !== "white" && color !== "black")) return null;

  const bits = colors.map((color) => (color === "white" ? "1" : "0")).join("");
  if (!bits.startsWith(MARKER_BITS)) return null;
  const now = Date.now();
  return now - ((now - parseInt(bits.slice(MARKER_BITS.length), 2)) % CLOCK_PERIOD_MS);
}
