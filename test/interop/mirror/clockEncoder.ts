/** ffmpeg in the role of the phone's encoder. */
import { spawn } from "node:child_process";
import { createInterface } from "node:readline";
import type { Readable, Writable } from "node:stream";

import type { CaptureFormat } from "../../../src/features/mirror/services";
import { ignoreError } from "../../../src/shared/async";
import { getCodecName } from "../../../src/tv/live/h264";
import type { VideoFrame } from "../../../src/tv/live/types";
import { drawClockPicture, PICTURE_SIZE } from "./clockPicture";

export interface ClockEncoder {
  /** ffmpeg's `pipe:1` and `pipe:3`. */
  outputs: [Readable, Readable];
  /** While true, only the clock changes. */
  setStill(isStill: boolean): void;
  close(): void;
}

/** Encodes the clock picture in real time, with a key frame each second and no B-frames. */
export function startClockEncoder(format: CaptureFormat, outputArguments: string[]): ClockEncoder {
  const { width, height, bitRate, frameRate } = format;
  // prettier-ignore
  const ffmpegArguments = [
    "-v", "error", "-probesize", 32, "-f", "rawvideo", "-pix_fmt", "gray",
    "-s", `${PICTURE_SIZE.width}x${PICTURE_SIZE.height}`, "-r", frameRate, "-i", "pipe:0",
    "-map", "0:v", "-vf", `format=yuv420p,scale=${width}:${height}:flags=neighbor`,
    "-c:v", "libx264", "-preset", "ultrafast", "-tune", "zerolatency", "-g", frameRate,
    "-b:v", bitRate, "-maxrate", bitRate, "-bufsize", bitRate / 2, ...outputArguments,
  ];
  const ffmpeg = spawn("ffmpeg", ffmpegArguments.map(String), {
    stdio: ["pipe", "pipe", "inherit", "pipe"],
  });
  const input = (ffmpeg.stdin as Writable).on("error", ignoreError);

  const startedAt = Date.now();
  let isStill = false;
  let timer: NodeJS.Timeout;
  function writePicture(frameIndex: number) {
    input.write(drawClockPicture(Date.now(), isStill));
    const nextFrameAt = startedAt + ((frameIndex + 1) * 1000) / frameRate;
    timer = setTimeout(writePicture, nextFrameAt - Date.now(), frameIndex + 1);
  }
  writePicture(0);

  return {
    outputs: [ffmpeg.stdio[1] as Readable, ffmpeg.stdio[3] as Readable],
    setStill: (value) => void (isStill = value),
    close() {
      clearTimeout(timer);
      ffmpeg.kill("SIGKILL");
    },
  };
}

/** Passes each access unit to `onFrame` as soon as it is encoded, as the phone's module does. */
export function captureClockFrames(
  format: CaptureFormat,
  onFrame: (frame: VideoFrame) => void,
): ClockEncoder {
  // Raw H.264 has no framing, so a second output lists the size of each frame.
  const targets = "[f=h264:flush_packets=1]pipe:1|[f=framecrc:flush_packets=1]pipe:3";
  const encoder = startClockEncoder(format, ["-f", "tee", targets]);
  const [video, frameList] = encoder.outputs;
  const frameSizes: number[] = [];
  let unreadBytes = Buffer.alloc(0);
  let frameIndex = 0;

  function emitCompleteFrames() {
    while (unreadBytes.length >= (frameSizes[0] ?? Infinity)) {
      const data = unreadBytes.subarray(0, frameSizes.shift());
      unreadBytes = unreadBytes.subarray(data.length);
      const timestampUs = Math.round((frameIndex++ * 1_000_000) / format.frameRate);
      onFrame({ data, timestampUs, isKeyFrame: getCodecName(data) !== null });
    }
  }

  video.on("data", (chunk: Buffer) => {
    unreadBytes = Buffer.concat([unreadBytes, chunk]);
    emitCompleteFrames();
  });
  createInterface({ input: frameList }).on("line", (line) => {
    // The columns are stream, DTS, PTS, duration, size and checksum.
    if (!line.startsWith("#")) frameSizes.push(Number(line.split(",")[4]));
    emitCompleteFrames();
  });
  return encoder;
}
