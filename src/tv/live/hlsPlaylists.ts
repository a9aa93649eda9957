/** HLS playlists (RFC 8216). */

export const MEDIA_PLAYLIST_NAME = "video.m3u8";

export interface HlsSegment {
  sequenceNumber: number;
  fileName: string;
  durationSeconds: number;
  data: Uint8Array;
}

function formatPlaylist(lines: string[]): string {
  return ["#EXTM3U", "#EXT-X-VERSION:3", ...lines, ""].join("\n");
}

/** Exists for its CODECS attribute, which tells a player not to wait for an audio track. */
export function formatMultivariantPlaylist(segments: HlsSegment[], codecName: string): string {
  const bitRates = segments.map(({ data, durationSeconds }) => (8 * data.length) / durationSeconds);
  return formatPlaylist([
    `#EXT-X-STREAM-INF:BANDWIDTH=${Math.ceil(Math.max(...bitRates))},CODECS="${codecName}"`,
    MEDIA_PLAYLIST_NAME,
  ]);
}

export function formatMediaPlaylist(segments: HlsSegment[]): string {
  const durations = segments.map((segment) => segment.durationSeconds);
  return formatPlaylist([
    `#EXT-X-TARGETDURATION:${Math.round(Math.max(...durations))}`,
    `#EXT-X-MEDIA-SEQUENCE:${segments[0]?.sequenceNumber ?? 0}`,
    ...segments.flatMap(({ durationSeconds, fileName }) => [
      `#EXTINF:${durationSeconds.toFixed(3)},`,
      fileName,
    ]),
  ]);
}
