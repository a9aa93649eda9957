import { TSDemuxer, type Packet } from "ts-demuxer";

import { sleep } from "../../src/shared/async";
import { getCodecName } from "../../src/tv/live/h264";

const TICKS_PER_MS = 90;
/** A frame due later than this restarts the clock, so the picture stays near the live edge. */
const MAX_BUFFER_MS = 1_500;

/** Plays MPEG-TS on `canvas` with a third-party demuxer and the browser's H.264 decoder. */
export function createStreamPlayer(canvas: HTMLCanvasElement) {
  /** `performance.now()` minus the stream time that is on screen. */
  let clockOffsetMs: number | undefined;
  let lastDecode = Promise.resolve();

  const decoder = new VideoDecoder({
    output(frame) {
      canvas.width = frame.displayWidth;
      canvas.height = frame.displayHeight;
      canvas.getContext("2d")?.drawImage(frame, 0, 0);
      frame.close();
    },
    error: (error) => console.error("The simulated TV could not decode the live stream", error),
  });

  function decodePacket({ data, pts }: Packet) {
    // Only key frames carry the SPS that names the codec.
    const codec = getCodecName(data);
    if (codec && decoder.state === "unconfigured") {
      decoder.configure({ codec, optimizeForLatency: true });
    }
    if (decoder.state !== "configured") return;
    const timestamp = Math.round((pts / TICKS_PER_MS) * 1000);
    decoder.decode(new EncodedVideoChunk({ type: codec ? "key" : "delta", timestamp, data }));
  }

  /** HLS delivers a second of frames at once, so each frame waits for its timestamp. */
  function schedulePacket(packet: Packet) {
    const streamTimeMs = packet.pts / TICKS_PER_MS;
    const arrivalOffsetMs = performance.now() - streamTimeMs;
    clockOffsetMs = Math.min(
      Math.max(clockOffsetMs ?? arrivalOffsetMs, arrivalOffsetMs),
      arrivalOffsetMs + MAX_BUFFER_MS,
    );
    const dueAt = streamTimeMs + clockOffsetMs;
    lastDecode = lastDecode.then(async () => {
      await sleep(dueAt - performance.now());
      decodePacket(packet);
    });
  }

  const demuxer = new TSDemuxer(schedulePacket);
  return {
    appendData: (data: Uint8Array) => void demuxer.process(data),
    close() {
      if (decoder.state !== "closed") decoder.close();
    },
  };
}
