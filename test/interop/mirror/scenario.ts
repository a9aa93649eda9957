/** Runs inside tv-lab: casts the clock picture and reads it back from the renderer's screen. */
import { setFlagsFromString } from "node:v8";
import { runInNewContext } from "node:vm";

import { getMedian } from "../../../dev/bench/report";
import { createLanNetwork } from "../../../dev/network/lanNetwork";
import { nodeCrypto } from "../../../dev/network/nodeCrypto";
import { createDeferred, sleep } from "../../../src/shared/async";
import { createDeviceGateway } from "../../../src/tv/createDeviceGateway";
import { dlnaProtocol } from "../../../src/tv/dlna/protocol";
import type { DiscoveredDevice } from "../../../src/tv/types";
import { getLabVariable } from "../lab/environment";
import { waitUntil } from "../lab/waitUntil";
import { readScreenClock } from "./clockPicture";
import {
  startFfmpegHlsStream,
  startFfmpegMpegTsStream,
  startSofabeamStream,
  type ClockStream,
} from "./clockStreams";

/** Not a divisor of the frame interval, so that samples fall on every phase of a frame. */
const SAMPLE_INTERVAL_MS = 23;

const STREAM_SOURCES = {
  sofabeam: startSofabeamStream,
  ffmpegMpegTs: startFfmpegMpegTsStream,
  ffmpegHls: startFfmpegHlsStream,
};
export type StreamSource = keyof typeof STREAM_SOURCES;

const { phone: network, phoneAddress: localAddress } = createLanNetwork(
  getLabVariable("TVLAB_PHONE_ADDR"),
);
const gateway = createDeviceGateway({ network, crypto: nodeCrypto }, [dlnaProtocol]);
let stream: ClockStream | undefined;

async function connectRenderer() {
  const discovery = createDeferred<DiscoveredDevice>();
  gateway.subscribe((event) => event.type === "deviceSeen" && discovery.resolve(event.device));
  await gateway.discover({ localAddress, knownDevices: [] });
  const device = await discovery.promise;
  await gateway.stopDiscovery();
  const result = await gateway.connect(device, null);
  const media = result.status === "connected" ? result.info.media : null;
  if (!media || !device.capabilities.includes("mirror")) {
    throw new Error(`"${device.name}" lacks the mirror capability`);
  }
  return { device, format: media.liveFormat };
}

/** Resolves once the renderer's screen shows the clock. Call once per lab. */
export async function castClock(source: StreamSource): Promise<void> {
  const { device, format } = await connectRenderer();
  stream = await STREAM_SOURCES[source]({ localAddress, tvAddress: device.host, format }, network);
  await gateway.setMedia(device.discoveryKey, {
    kind: "live",
    url: stream.url,
    mimeType: stream.mimeType,
    title: "Clock",
    durationMs: null,
    sizeBytes: null,
    startPositionMs: 0,
  });
  await gateway.play(device.discoveryKey);
  await waitUntil("clock on the screen", () => readScreenClock() !== null);
}

/** Samples the screen for `durationMs`. The delay is the age of the picture on it. */
export async function watchScreen(durationMs: number) {
  const delaysMs: number[] = [];
  const pictureTimes = new Set<number>();
  for (const endAt = Date.now() + durationMs; Date.now() < endAt; await sleep(SAMPLE_INTERVAL_MS)) {
    const drawnAt = readScreenClock();
    if (drawnAt === null) continue;
    delaysMs.push(Date.now() - drawnAt);
    pictureTimes.add(drawnAt);
  }
  return { medianDelayMs: getMedian(delaysMs), pictureCount: pictureTimes.size };
}

export function setScreenStill(isStill: boolean): void {
  stream?.encoder.setStill(isStill);
}

/** The JavaScript heap and buffers that remain after a full garbage collection. */
export async function measureRetainedBytes(): Promise<number> {
  setFlagsFromString("--expose-gc");
  await runInNewContext("gc")({ execution: "async" });
  runInNewContext("gc")();
  const { heapUsed, arrayBuffers } = process.memoryUsage();
  return heapUsed + arrayBuffers;
}
