import {
  ALL_FORMATS,
  Conversion,
  FilePathSource,
  FilePathTarget,
  Input,
  Mp4OutputFormat,
  Output,
} from "mediabunny";
import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { createInterface } from "node:readline";
import { text } from "node:stream/consumers";
import { afterAll, beforeAll, expect, it, onTestFinished } from "vitest";

import { createHeadlessApp } from "../../dev/headless/headlessApp";
import { addVideoFile, playVideos } from "../../dev/probe/playVideos";
import { SAMPLE_VIDEOS } from "../../dev/samples/catalog";
import { DEFAULT_TVS } from "../../dev/tv/tvConfigs";
import { createGatewayFixture } from "../tv/gateway/gatewayFixture";

const PROBE_PATH = path.join(__dirname, "../../dev/probe/main.ts");
const LONG_VIDEO_PATH = SAMPLE_VIDEOS[0]?.filePath ?? "";

let shortVideoPath: string;

beforeAll(async () => {
  shortVideoPath = path.join(await mkdtemp(path.join(tmpdir(), "probe-")), "Cats & Dogs.MP4");
  const conversion = await Conversion.init({
    input: new Input({ source: new FilePathSource(LONG_VIDEO_PATH), formats: ALL_FORMATS }),
    output: new Output({
      target: new FilePathTarget(shortVideoPath),
      format: new Mp4OutputFormat(),
    }),
    trim: { end: 2 },
  });
  await conversion.execute();
});
afterAll(() => rm(path.dirname(shortVideoPath), { recursive: true }));

/** `interruptAtStatus` sends SIGINT once the session reaches that status. */
async function runProbe(args: string[], interruptAtStatus?: string) {
  const probe = spawn(process.execPath, ["--require", "tsx/cjs", PROBE_PATH, ...args]);
  onTestFinished(() => void probe.kill());
  const events: Record<string, unknown>[] = [];
  createInterface({ input: probe.stdout }).on("line", (line) => {
    const event = JSON.parse(line);
    events.push(event);
    if (interruptAtStatus && event.status === interruptAtStatus && !probe.killed)
      probe.kill("SIGINT");
  });
  const [stderr, [exitStatus]] = await Promise.all([text(probe.stderr), once(probe, "close")]);
  return { events, stderr, exitStatus };
}

it("prints a JSON line for each simulated TV", async () => {
  const { events, stderr, exitStatus } = await runProbe(["scan", "--seconds", "3"]);
  expect({ stderr, exitStatus }).toEqual({ stderr: "", exitStatus: 0 });
  expect(new Set(events.map(({ name }) => name))).toEqual(
    new Set(DEFAULT_TVS.map(({ name }) => name)),
  );
  expect(events).toContainEqual({
    ms: expect.any(Number),
    event: "device",
    name: "Living room TV",
    capabilities: ["video", "photo", "mirror", "remote"],
    online: true,
  });
});

it("plays its files as a queue and exits with 0", async () => {
  const { events, exitStatus } = await runProbe([
    "play",
    shortVideoPath,
    shortVideoPath,
    "--tv",
    "living room",
  ]);
  expect(exitStatus).toBe(0);
  expect(events.at(-1)).toEqual({
    ms: expect.any(Number),
    event: "session",
    status: "stopped",
    index: 1,
    positionMs: expect.any(Number),
    durationMs: expect.closeTo(2_000, -3),
    errorCode: null,
  });
});

it("stops the session when it is interrupted", async () => {
  const { events } = await runProbe(["play", LONG_VIDEO_PATH], "playing");
  expect(events.at(-1)).toMatchObject({ event: "session", status: "stopped" });
});

it("exits with 1 before scanning when a file is not a video", async () => {
  expect(await runProbe(["play", __filename])).toEqual({
    events: [],
    stderr: expect.stringContaining(__filename),
    exitStatus: 1,
  });
});

it("fails with the error code when the TV rejects the file", async () => {
  const { network, addRenderer } = createGatewayFixture();
  await addRenderer({ faults: { SetAVTransportURI: 714 } });
  const app = await createHeadlessApp({ network });
  onTestFinished(app.dispose);
  await expect(playVideos(app, [await addVideoFile(app, shortVideoPath)])).rejects.toThrow(
    "mediaRejected",
  );
});
