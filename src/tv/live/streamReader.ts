import { ignoreError } from "../../shared/async";
import type { BodyWriter } from "./httpServer";
import { createMuxer } from "./muxer";
import type { EmitLiveStreamEvent, VideoFrame } from "./types";

/** A reader skips ahead once the frames that its socket has not accepted exceed either limit. */
const MAX_BACKLOG_US = 500_000;
const MAX_BACKLOG_BYTES = 2 * 1024 * 1024;

export interface StreamReader {
  sendFrame(frame: VideoFrame): void;
}

/**
 * Sends frames to one open response. Each reader has its own muxer, so its clock starts at zero
 * and its continuity counters have no gap where frames were dropped.
 */
export function createStreamReader(writer: BodyWriter, emit: EmitLiveStreamEvent): StreamReader {
  const muxer = createMuxer();
  const backlogTimestampsUs: number[] = [];
  let backlogBytes = 0;
  let state: "awaitingKeyFrame" | "sending" | "draining" = "awaitingKeyFrame";

  function isBacklogFull({ timestampUs }: VideoFrame): boolean {
    const backlogUs = timestampUs - (backlogTimestampsUs[0] ?? timestampUs);
    return backlogUs > MAX_BACKLOG_US || backlogBytes > MAX_BACKLOG_BYTES;
  }

  async function writeFrame(frame: VideoFrame) {
    const packets = muxer.muxFrame(frame);
    backlogTimestampsUs.push(frame.timestampUs);
    backlogBytes += packets.length;
    await writer.write(packets);
    backlogTimestampsUs.shift();
    backlogBytes -= packets.length;

    if (state === "draining" && backlogBytes === 0) {
      state = "awaitingKeyFrame";
      // Reported on recovery, so that a connection the TV has abandoned never counts as congestion.
      emit({ type: "congested" });
      emit({ type: "keyFrameNeeded" });
    }
  }

  return {
    sendFrame(frame) {
      if (state === "sending" && isBacklogFull(frame)) state = "draining";
      if (state === "awaitingKeyFrame" && frame.isKeyFrame) state = "sending";
      // A write fails only on a closed connection, which `writer.signal` reports.
      if (state === "sending") writeFrame(frame).catch(ignoreError);
    },
  };
}
