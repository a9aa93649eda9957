import { Buffer } from "buffer";

export const SSDP_ADDRESS = "239.255.255.250";
export const SSDP_PORT = 1900;

/** A device delays its reply by a random time of up to MX seconds. 1 is the lowest valid value. */
const MAX_REPLY_DELAY_SECONDS = 1;

export interface SearchReply {
  location: string;
  searchTarget: string;
  /** The unique service name. */
  usn: string;
}

export function buildSearchRequest(searchTarget: string): Uint8Array {
  const lines = [
    "M-SEARCH * HTTP/1.1",
    `HOST: ${SSDP_ADDRESS}:${SSDP_PORT}`,
    'MAN: "ssdp:discover"',
    `MX: ${MAX_REPLY_DELAY_SECONDS}`,
    `ST: ${searchTarget}`,
  ];
  return Buffer.from(`${lines.join("\r\n")}\r\n\r\n`);
}

/** Null unless `datagram` is a successful reply with a LOCATION header. */
export function parseSearchReply(datagram: Uint8Array): SearchReply | null {
  const [statusLine = "", ...headerLines] = Buffer.from(datagram).toString().split("\n");
  if (!/^HTTP\/1\.\d +200\b/i.test(statusLine)) return null;

  const headers = new Map<string, string>();
  for (const line of headerLines) {
    const [name = "", ...valueParts] = line.split(":");
    headers.set(name.trim().toLowerCase(), valueParts.join(":").trim());
  }
  const location = headers.get("location");
  if (!location) return null;
  return { location, searchTarget: headers.get("st") ?? "", usn: headers.get("usn") ?? "" };
}

/** Ignores the version, since a newer device may answer with its own. */
export function matchesSearchTarget(reply: SearchReply, searchTarget: string): boolean {
  const unversionedTarget = searchTarget.replace(/\d+$/, "").toLowerCase();
  return [reply.searchTarget, reply.usn].some((value) =>
    value.toLowerCase().includes(unversionedTarget),
  );
}
