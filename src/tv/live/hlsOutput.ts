import { concatBytes } from "@noble/hashes/utils.js";
import { Buffer } from "buffer";

import { getCodecName } from "./h264";
import {
  formatMediaPlaylist,
  formatMultivariantPlaylist,
  MEDIA_PLAYLIST_NAME,
  type HlsSegment,
} from "./hlsPlaylists";
import type { HttpResource } from "./httpServer";
import { createMuxer } from "./muxer";
import type { EmitLiveStreamEvent, StreamOutput, VideoFrame } from "./types";

const ENTRY_PLAYLIST_NAME = "screen.m3u8";
/** Under 1 s, so that a key frame which comes slightly early still ends the segment. */
const MIN_SEGMENT_US = 900_000;
/** Bounds memory if the encoder stops producing key frames. */
const MAX_SEGMENT_US = 3_000_000;
/** Players start three target durations from the end, and do not load a shorter playlist. */
const READY_SEGMENT_COUNT = 3;
const LISTED_SEGMENT_COUNT = 4;
/** A segment stays available for one playlist length after it has left the playlist. */
const RETAINED_SEGMENT_COUNT = 2 * LISTED_SEGMENT_COUNT + 1;

/** A sliding window of 1 s MPEG-TS segments held in memory, for Cast receivers. */
export function createHlsOutput(mimeType: string, emit: EmitLiveStreamEvent): StreamOutput {
  const muxer = createMuxer();
  const segments: HlsSegment[] = [];
  let openSegment: { startUs: number; chunks: Uint8Array[] } | null = null;
  let segmentCount = 0;
  let codecName: string | null = null;

  function publishSegment(chunks: Uint8Array[], durationUs: number) {
    segments.push({
      sequenceNumber: segmentCount,
      fileName: `${segmentCount}.ts`,
      durationSeconds: durationUs / 1_000_000,
      data: concatBytes(...chunks),
    });
    segmentCount += 1;
    if (segments.length > RETAINED_SEGMENT_COUNT) segments.shift();
    if (segmentCount === READY_SEGMENT_COUNT) emit({ type: "ready" });
  }

  function writeFrame(frame: VideoFrame) {
    // Only key frames carry the SPS, so this also drops everything before the first one.
    codecName ??= getCodecName(frame.data);
    if (codecName === null) return;

    openSegment ??= { startUs: frame.timestampUs, chunks: [] };
    const durationUs = frame.timestampUs - openSegment.startUs;
    if (durationUs >= (frame.isKeyFrame ? MIN_SEGMENT_US : MAX_SEGMENT_US)) {
      publishSegment(openSegment.chunks, durationUs);
      openSegment = { startUs: frame.timestampUs, chunks: [] };
    }
    openSegment.chunks.push(muxer.muxFrame(frame));
  }

  function servePlaylist(playlist: string): HttpResource {
    return { headers: { "Content-Type": mimeType }, body: Buffer.from(playlist) };
  }

  function serveSegment({ sequenceNumber, data }: HlsSegment): HttpResource {
    emit({ type: "requested" });
    const hasLeftPlaylist = segmentCount - sequenceNumber > LISTED_SEGMENT_COUNT;
    if (hasLeftPlaylist) emit({ type: "congested" });
    return { headers: { "Content-Type": "video/mp2t" }, body: data };
  }

  function getResource(fileName: string): HttpResource | null {
    if (codecName === null || segments.length === 0) return null;
    if (fileName === ENTRY_PLAYLIST_NAME) {
      return servePlaylist(formatMultivariantPlaylist(segments, codecName));
    }
    if (fileName === MEDIA_PLAYLIST_NAME) {
      return servePlaylist(formatMediaPlaylist(segments.slice(-LISTED_SEGMENT_COUNT)));
    }
    const segment = segments.find((candidate) => candidate.fileName === fileName);
    return segment ? serveSegment(segment) : null;
  }

  return { entryFileName: ENTRY_PLAYLIST_NAME, getResource, writeFrame };
}
