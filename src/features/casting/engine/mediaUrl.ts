/** Compares by the random path alone, because TVs re-encode URLs and add their own prefixes. */
export function isSameMediaUrl(reportedUrl: string, sentUrl: string): boolean {
  const pathToken = /^\w+:\/\/[^/]+\/([^.]+)/.exec(sentUrl)?.[1] ?? sentUrl;
  return reportedUrl.toLowerCase().includes(pathToken.toLowerCase());
}
