import { execFile } from "node:child_process";
import { promisify } from "node:util";
import { expect, it, onTestFinished } from "vitest";

import { createLoopbackNetwork } from "../../../dev/network/loopbackNetwork";
import { startSofabeamStream } from "./clockStreams";

/** Long enough for the HLS playlist to be reloaded. */
const FRAME_COUNT = 150;

it.each([
  { container: "mpegts", mimeType: "video/mpeg" },
  { container: "hls", mimeType: "application/x-mpegURL" },
] as const)("ffmpeg decodes the $container stream without a warning", async (format) => {
  const { phone, phoneAddress } = createLoopbackNetwork();
  const options = { localAddress: phoneAddress, tvAddress: phoneAddress, format };
  const stream = await startSofabeamStream(options, phone);
  onTestFinished(stream.close);

  // prettier-ignore
  const { stdout, stderr } = await promisify(execFile)("ffmpeg", [
    "-v", "warning", "-xerror", "-err_detect", "crccheck+bitstream+buffer+explode",
    "-i", stream.url, "-frames:v", String(FRAME_COUNT), "-f", "framemd5", "-",
  ]);
  const pictureHashes = new Set(stdout.match(/[\da-f]{32}$/gm));
  expect(stderr).toBe("");
  expect(pictureHashes.size).toBe(FRAME_COUNT);
});
