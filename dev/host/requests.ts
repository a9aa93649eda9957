import { parseCookie } from "cookie";
import type { IncomingMessage } from "node:http";

import { LOOPBACK_ADDRESS } from "../network/servers";
import { SIMULATION_COOKIE } from "../rpc/endpoints";

/**
 * The host reads local files and opens sockets, so only its own page may use it. The Host check
 * stops DNS rebinding. Sec-Fetch-Site covers image and video requests, which carry no Origin.
 */
export function isTrustedRequest({ headers, socket }: IncomingMessage): boolean {
  const { host = "", origin = `http://${host}` } = headers;
  const ownHosts = ["localhost", LOOPBACK_ADDRESS].map(
    (name) => new URL(`http://${name}:${socket.localPort}`).host,
  );
  const isFromOtherSite = ["cross-site", "same-site"].includes(String(headers["sec-fetch-site"]));
  const isNavigation = headers["sec-fetch-dest"] === "document";
  return (
    ownHosts.includes(host) && origin === `http://${host}` && (!isFromOtherSite || isNavigation)
  );
}

/** Empty when the request has no simulation cookie. */
export function getSimulationId(request: IncomingMessage): string {
  return parseCookie(request.headers.cookie ?? "")[SIMULATION_COOKIE] ?? "";
}
