import { Input, MATROSKA, MP4, MPEG_TS, QTFF, WEBM, type Source } from "mediabunny";

interface VideoMetadata {
  width: number;
  height: number;
  durationMs: number;
}

/** Reads only the container's index. Null when `source` is not a video in a known container. */
export async function readVideoMetadata(source: Source): Promise<VideoMetadata | null> {
  const input = new Input({ source, formats: [MP4, QTFF, MATROSKA, WEBM, MPEG_TS] });
  try {
    const track = await input.getPrimaryVideoTrack();
    if (!track) return null;
    return {
      width: await track.getDisplayWidth(),
      height: await track.getDisplayHeight(),
      durationMs: Math.round((await input.computeDuration()) * 1000),
    };
  } catch {
    return null;
  } finally {
    input.dispose();
  }
}
