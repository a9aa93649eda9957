import { isAxiosError } from "axios";

import { resolveDeviceUrl } from "./addresses";
import { REQUEST_TIMEOUT_MS } from "./constants";
import { TvError } from "./errors";
import type { TvNetwork } from "./network";

const MAX_RESPONSE_BYTES = 1024 * 1024;

export interface HttpRequest {
  /** The address of the device. A `url` on any other host is not requested. */
  host: string;
  url: string;
  headers?: Record<string, string>;
  /** Makes the request a POST. */
  body?: string;
  signal?: AbortSignal;
}

export interface HttpResponse {
  status: number;
  body: string;
}

/** Resolves for every HTTP status. Follows no redirect, and limits the reply's size and duration. */
export async function sendHttpRequest(
  network: TvNetwork,
  { host, url, headers, body, signal }: HttpRequest,
): Promise<HttpResponse> {
  const deviceUrl = resolveDeviceUrl(url, host);
  if (!deviceUrl) {
    throw new TvError("invalidResponse", `"${url}" is not an HTTP URL on the local host ${host}`);
  }

  // The timeout option of axios does not bound a response whose body keeps arriving slowly.
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);

  try {
    const response = await network.http.request<string>({
      url: deviceUrl,
      method: body === undefined ? "GET" : "POST",
      // Renderers close idle connections without notice, which fails the next request on them.
      headers: { ...headers, Connection: "close" },
      data: body,
      responseType: "text",
      maxContentLength: MAX_RESPONSE_BYTES,
      maxRedirects: 0,
      validateStatus: null,
      signal: signal ? AbortSignal.any([signal, controller.signal]) : controller.signal,
    });
    return { status: response.status, body: response.data };
  } catch (cause) {
    if (isAxiosError(cause) && cause.message.includes("maxContentLength")) {
      const message = `Response from ${deviceUrl} exceeds ${MAX_RESPONSE_BYTES} bytes`;
      throw new TvError("invalidResponse", message, { cause });
    }
    throw new TvError("unreachable", `No response from ${deviceUrl}`, { cause });
  } finally {
    clearTimeout(timer);
    // Expo's AbortSignal.any keeps a listener on `signal` until one of its sources aborts.
    controller.abort();
  }
}

/** Returns the body of a 200 response; any other status is an "invalidResponse". */
export async function fetchText(network: TvNetwork, request: HttpRequest): Promise<string> {
  const { status, body } = await sendHttpRequest(network, request);
  if (status !== 200) {
    throw new TvError("invalidResponse", `${request.url} answered with HTTP status ${status}`);
  }
  return body;
}
