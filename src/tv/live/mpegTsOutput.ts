import { getDlnaHeaders } from "../dlna/contentFeatures";
import type { BodyWriter } from "./httpServer";
import { createStreamReader, type StreamReader } from "./streamReader";
import type { EmitLiveStreamEvent, StreamOutput } from "./types";

const FILE_NAME = "screen.ts";

/** One endless MPEG-TS response per request, for DLNA renderers. */
export function createMpegTsOutput(mimeType: string, emit: EmitLiveStreamEvent): StreamOutput {
  const headers = { "Content-Type": mimeType, "Accept-Ranges": "none", ...getDlnaHeaders("live") };
  const readers = new Set<StreamReader>();
  let isReady = false;

  function addReader(writer: BodyWriter) {
    if (writer.signal.aborted) return;
    const reader = createStreamReader(writer, emit);
    readers.add(reader);
    writer.signal.addEventListener("abort", () => readers.delete(reader));
    emit({ type: "requested" });
    // Replaying from the last key frame instead would add its age to the delay permanently.
    emit({ type: "keyFrameNeeded" });
  }

  return {
    entryFileName: FILE_NAME,
    getResource: (fileName) => (fileName === FILE_NAME ? { headers, body: addReader } : null),
    writeFrame(frame) {
      for (const reader of readers) reader.sendFrame(frame);
      if (!isReady) {
        isReady = true;
        emit({ type: "ready" });
      }
    },
  };
}
