import type { Page } from "@playwright/test";

const EXTERNAL_URL_PATTERN = /^(http|ws)s?:\/\/(?!(localhost|127\.0\.0\.1)[:/])/;

/**
 * Returns a list that collects console errors, uncaught exceptions and connections to any host
 * but the dev server's. HTTP requests to other hosts are blocked.
 */
export async function watchPage(page: Page): Promise<string[]> {
  const problems: string[] = [];
  page.on("pageerror", (error) => problems.push(`Uncaught: ${error.stack ?? error.message}`));
  page.on("console", (message) => {
    if (message.type() === "error")
      problems.push(`Console error: ${message.text()} (${message.location().url})`);
  });
  page.on("websocket", (socket) => {
    if (EXTERNAL_URL_PATTERN.test(socket.url())) problems.push(`External socket: ${socket.url()}`);
  });
  await page.context().route(EXTERNAL_URL_PATTERN, (route) => {
    problems.push(`External request: ${route.request().url()}`);
    return route.abort();
  });
  return problems;
}
