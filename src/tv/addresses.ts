const IPV4_PATTERN = /^(?:(?:25[0-5]|2[0-4]\d|1\d\d|[1-9]?\d)(?:\.(?!$)|$)){4}$/;

/** The IPv4 blocks that are not routed on the internet. */
const LOCAL_BLOCKS = [
  { firstOctet: 10, minSecondOctet: 0, maxSecondOctet: 255 },
  { firstOctet: 100, minSecondOctet: 64, maxSecondOctet: 127 },
  { firstOctet: 127, minSecondOctet: 0, maxSecondOctet: 255 },
  { firstOctet: 169, minSecondOctet: 254, maxSecondOctet: 254 },
  { firstOctet: 172, minSecondOctet: 16, maxSecondOctet: 31 },
  { firstOctet: 192, minSecondOctet: 168, maxSecondOctet: 168 },
];

export function isLocalAddress(address: string): boolean {
  if (!IPV4_PATTERN.test(address)) return false;
  const [firstOctet, secondOctet = 0] = address.split(".").map(Number);
  return LOCAL_BLOCKS.some(
    (block) =>
      firstOctet === block.firstOctet &&
      secondOctet >= block.minSecondOctet &&
      secondOctet <= block.maxSecondOctet,
  );
}

/**
 * Resolves `reference` as a browser would. Null unless the result is an HTTP URL on `host`, and
 * `host` is on the local network. On the phone, `URL` is the WHATWG implementation from Expo.
 */
export function resolveDeviceUrl(reference: string, host: string, baseUrl?: string): string | null {
  const url = URL.parse(reference, baseUrl);
  const isOnHost = url?.protocol === "http:" && url.hostname === host && isLocalAddress(host);
  return isOnHost ? url.href : null;
}
