import type { CaptureFormat } from "../../src/features/mirror/services";
import type { VideoFrame as EncodedFrame } from "../../src/tv/live/types";

/** Constrained Baseline, level 4.0: up to 1080p, without B-frames. */
const CODEC_NAME = "avc1.42e028";
const KEY_FRAME_INTERVAL_US = 1_000_000;
/** Lower than a phone's, since the browser may both encode and decode in software. */
const FRAME_RATE = 10;

interface EncoderHandlers {
  paintFrame(context: CanvasRenderingContext2D): void;
  onFrame(frame: EncodedFrame): void;
  onError(): void;
}

/** Encodes a canvas to H.264 at a constant frame rate, with the browser's WebCodecs encoder. */
export function startCanvasEncoder(
  { width, height, bitRate }: CaptureFormat,
  { paintFrame, onFrame, onError }: EncoderHandlers,
) {
  const canvas = Object.assign(document.createElement("canvas"), { width, height });
  // The encoder reads every frame back, which is slow for a canvas that is kept on the GPU.
  const context = canvas.getContext("2d", { willReadFrequently: true });
  let nextKeyFrameUs = 0;

  const encoder = new VideoEncoder({
    output(chunk) {
      const data = new Uint8Array(chunk.byteLength);
      chunk.copyTo(data);
      onFrame({ data, timestampUs: chunk.timestamp, isKeyFrame: chunk.type === "key" });
    },
    error: onError,
  });

  function setBitRate(bitrate: number) {
    encoder.configure({
      codec: CODEC_NAME,
      width,
      height,
      bitrate,
      framerate: FRAME_RATE,
      latencyMode: "realtime",
      avc: { format: "annexb" },
    });
  }

  function encodeFrame() {
    if (!context || encoder.state !== "configured" || encoder.encodeQueueSize > 0) return;
    paintFrame(context);
    const timestamp = Math.round(performance.now() * 1000);
    const keyFrame = timestamp >= nextKeyFrameUs;
    if (keyFrame) nextKeyFrameUs = timestamp + KEY_FRAME_INTERVAL_US;
    const frame = new VideoFrame(canvas, { timestamp });
    encoder.encode(frame, { keyFrame });
    frame.close();
  }

  setBitRate(bitRate);
  const timer = setInterval(encodeFrame, 1000 / FRAME_RATE);

  return {
    setBitRate,
    requestKeyFrame() {
      nextKeyFrameUs = 0;
    },
    close() {
      clearInterval(timer);
      if (encoder.state !== "closed") encoder.close();
    },
  };
}
