/** The HTTP requests that a simulated TV makes for each kind of media. */
import { CustomSource } from "mediabunny";
import { get, type Agent, type IncomingMessage } from "node:http";
import { buffer } from "node:stream/consumers";

import { sleep } from "../../src/shared/async";
import { readVideoMetadata } from "../media/videoMetadata";

const PLAYLIST_POLL_INTERVAL_MS = 250;

export interface FetchContext {
  agent: Agent;
  signal: AbortSignal;
}

function requestUrl(url: string, context: FetchContext, range?: string): Promise<IncomingMessage> {
  return new Promise((resolve, reject) => {
    const headers = range ? { Range: `bytes=${range}` } : {};
    get(url, { ...context, headers }, (response) => {
      const status = response.statusCode ?? 0;
      if (status >= 200 && status < 300) return resolve(response);
      response.destroy();
      reject(new Error(`GET ${url} returned status ${status}`));
    }).on("error", reject);
  });
}

export async function fetchBytes(url: string, context: FetchContext, range?: string) {
  return buffer(await requestUrl(url, context, range));
}

/** Null when the server does not support ranges or the file is not a readable video. */
export async function fetchVideoDurationMs(
  url: string,
  context: FetchContext,
): Promise<number | null> {
  const response = await requestUrl(url, context, "0-");
  response.destroy();
  const sizeBytes = Number(response.headers["content-range"]?.split("/")[1]);
  if (!sizeBytes) return null;
  const source = new CustomSource({
    getSize: () => sizeBytes,
    read: (start, end) => fetchBytes(url, context, `${start}-${end - 1}`),
    prefetchProfile: "fileSystem",
  });
  return (await readVideoMetadata(source))?.durationMs ?? null;
}

interface MediaPlaylist {
  url: string;
  segmentUrls: string[];
}

/** Follows a multivariant playlist to its first variant. */
async function fetchMediaPlaylist(url: string, context: FetchContext): Promise<MediaPlaylist> {
  const text = String(await fetchBytes(url, context));
  const entryUrls = (text.match(/^[^#\s].*/gm) ?? []).map((uri) => new URL(uri, url).href);
  const variantUrl = text.includes("#EXT-X-STREAM-INF") ? entryUrls[0] : undefined;
  return variantUrl ? fetchMediaPlaylist(variantUrl, context) : { url, segmentUrls: entryUrls };
}

async function* readHlsSegments({ url, segmentUrls }: MediaPlaylist, context: FetchContext) {
  let previousUrls: string[] = [];
  while (!context.signal.aborted) {
    for (const segmentUrl of segmentUrls) {
      if (!previousUrls.includes(segmentUrl)) yield await fetchBytes(segmentUrl, context);
    }
    previousUrls = segmentUrls;
    await sleep(PLAYLIST_POLL_INTERVAL_MS, context.signal);
    segmentUrls = (await fetchMediaPlaylist(url, context)).segmentUrls;
  }
}

/** Opens an HLS playlist or an endless response. Either way the result yields MPEG-TS. */
export async function openLiveStream(
  { url, mimeType }: { url: string; mimeType: string },
  context: FetchContext,
): Promise<AsyncIterable<Uint8Array>> {
  if (!/mpegurl/i.test(mimeType)) return requestUrl(url, context);
  return readHlsSegments(await fetchMediaPlaylist(url, context), context);
}
