import type { IncomingMessage, ServerResponse } from "node:http";
import send from "send";

/** Streams the file at the absolute `filePath`, with HEAD and range support. */
export function sendFile(request: IncomingMessage, response: ServerResponse, filePath: string) {
  // `send` takes a URL path and decodes it.
  send(request, encodeURI(filePath), { dotfiles: "allow", index: false }).pipe(response);
}
