/** Test videos whose picture tells which clip is playing, and at what position. */
import { execFile } from "node:child_process";
import { existsSync } from "node:fs";
import path from "node:path";
import { promisify } from "node:util";

import { getLabVariable } from "./environment";
import { getColorName, readScreenRow, type ColorName } from "./screen";

const BAR_TOP = 200;
const BAR_HEIGHT = 32;
/** The screen is 640 pixels wide, so a clip can last up to 64 s. */
const BAR_PIXELS_PER_SECOND = 10;
const HIGH_BIT_RATE_PARAMETERS = "bitrate=16000:vbv-maxrate=16000:vbv-bufsize=2000:filler=1";

export interface ClipOptions {
  color: ColorName;
  durationSeconds: number;
  /** Rygel sometimes hangs at the end of a clip with sound. */
  hasSound?: boolean;
  /** Pads the clip to 16 Mbit/s, so that a renderer cannot buffer all of it. */
  isHighBitRate?: boolean;
}

/** Writes an H.264 MP4 of `color`, with a white bar that grows with time. Returns its path. */
export async function createClip(options: ClipOptions): Promise<string> {
  const { color, durationSeconds, hasSound = false, isHighBitRate = false } = options;
  const fileName = `${color} & <${[durationSeconds, hasSound, isHighBitRate].join()}>.mp4`;
  const clipPath = path.join(getLabVariable("TVLAB_DIR"), fileName);
  if (existsSync(clipPath)) return clipPath;
  const pictureGraph =
    `color=${color}:size=640x360:rate=10[background];` +
    `color=white:size=640x${BAR_HEIGHT}:rate=10[bar];` +
    `[background][bar]overlay=x=t*${BAR_PIXELS_PER_SECOND}-640:y=${BAR_TOP}`;
  // prettier-ignore
  await promisify(execFile)("ffmpeg", [
    "-filter_complex", hasSound ? `${pictureGraph};sine` : pictureGraph,
    "-t", String(durationSeconds), "-c:v", "libx264", "-preset", "ultrafast", "-g", "10",
    ...(isHighBitRate ? ["-x264-params", HIGH_BIT_RATE_PARAMETERS] : []),
    "-pix_fmt", "yuv420p", "-movflags", "+faststart", clipPath,
  ]);
  return clipPath;
}

/** The position of the frame that the renderer's screen shows. */
export function readClipPositionMs(): number {
  const barRow = readScreenRow(BAR_TOP + BAR_HEIGHT / 2);
  const barWidth = barRow.filter((pixel) => getColorName(pixel) === "white").length;
  return (barWidth * 1000) / BAR_PIXELS_PER_SECOND;
}
