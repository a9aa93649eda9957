import { Buffer } from "buffer";

const MAX_HEAD_BYTES = 8_192;
const HEAD_END_PATTERN = /\n\r?\n/;
/** Captures the method and the path. An origin before the path and a query after it are ignored. */
const REQUEST_LINE_PATTERN =
  /^([a-z]+) +(?:http:\/\/[^/\s]+)?(\/[^?\s]*)(?:\?\S*)? +HTTP\/1\.[01] *\r?\n/i;

export interface HttpRequest {
  /** Upper case. */
  method: string;
  path: string;
}

type ParseResult = HttpRequest | "incomplete" | "invalid";

/** Returns a function that takes the chunks of one request head. No header affects a live stream. */
export function createRequestParser(): (chunk: Uint8Array) => ParseResult {
  let text = "";
  return (chunk) => {
    text += Buffer.from(chunk.subarray(0, MAX_HEAD_BYTES - text.length)).toString("latin1");
    const head = text.trimStart();
    if (!HEAD_END_PATTERN.test(head))
      return text.length < MAX_HEAD_BYTES ? "incomplete" : "invalid";
    const [, method, path] = REQUEST_LINE_PATTERN.exec(head) ?? [];
    return method && path ? { method: method.toUpperCase(), path } : "invalid";
  };
}
