import { AxiosError, CanceledError, create, type AxiosAdapter } from "axios";
import { Buffer } from "buffer";
import { fetch } from "expo/fetch";

import { createDeferred } from "../../shared/async";

type RequestConfig = Parameters<AxiosAdapter>[0];

async function readText(
  body: ReadableStream<Uint8Array>,
  { maxContentLength = -1 }: RequestConfig,
) {
  const reader = body.getReader();
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    byteCount += chunk.value.length;
    if (maxContentLength >= 0 && byteCount > maxContentLength) {
      const message = `maxContentLength size of ${maxContentLength} exceeded`;
      throw new AxiosError(message, AxiosError.ERR_BAD_RESPONSE);
    }
    chunks.push(chunk.value);
  }
  return new TextDecoder().decode(Buffer.concat(chunks));
}

async function sendRequest(config: RequestConfig, signal: AbortSignal) {
  const response = await fetch(config.url ?? "", {
    method: config.method,
    // A reply from the system's HTTP cache would make a TV that is off look online.
    headers: { ...config.headers.toJSON(true), "Cache-Control": "no-cache, no-store" },
    body: config.data,
    credentials: "omit",
    redirect: "manual",
    signal,
  });
  return {
    config,
    status: response.status,
    statusText: response.statusText,
    // No caller reads them, and `response.headers` throws if a TV sends a malformed header line.
    headers: {},
    data: response.body ? await readText(response.body, config) : "",
  };
}

/**
 * On React Native, axios's XHR adapter follows redirects, and its fetch adapter applies
 * `maxContentLength` only after buffering the whole body. This adapter resolves with text for
 * every status, follows no redirect and stops reading at the limit.
 */
const streamingAdapter: AxiosAdapter = async (config) => {
  const request = new AbortController();
  // expo/fetch stops observing its signal after a native error, which can leave a read pending.
  const cancellation = createDeferred<never>();
  const cancelRequest = () => cancellation.reject(new CanceledError());
  config.signal?.addEventListener?.("abort", cancelRequest);
  try {
    return await Promise.race([sendRequest(config, request.signal), cancellation.promise]);
  } catch (error) {
    request.abort();
    throw error;
  } finally {
    config.signal?.removeEventListener?.("abort", cancelRequest);
  }
};

export const http = create({ adapter: streamingAdapter });
