import { createProxyServer, type ServerOptions } from "http-proxy-3";

import { ignoreError } from "../../src/shared/async";

export function createProxy(options: ServerOptions) {
  // Without a listener, a browser that resets its connection would end the process.
  return createProxyServer(options).on("error", ignoreError);
}
