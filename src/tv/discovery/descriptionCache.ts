import { isTvError } from "../errors";
import type { DiscoveredDevice } from "../types";

/** A description is fetched again after this time, so that a renamed TV shows its new name. */
const DESCRIPTION_TTL_MS = 60_000;
/** A TV that is starting up answers searches before it serves its description. */
const UNREACHABLE_TTL_MS = 500;
const INVALID_RESPONSE_TTL_MS = 5_000;

const MAX_ENTRIES = 1_000;
/** Keeps one host that floods replies from filling the cache. */
const MAX_ENTRIES_PER_HOST = 16;

interface CacheEntry {
  host: string;
  device: Promise<DiscoveredDevice | null>;
  expiresAt: number;
}

/** Lets the repeated replies of one responder share one description request. */
export function createDescriptionCache() {
  const entries = new Map<string, CacheEntry>();

  function removeExpiredEntries() {
    const now = Date.now();
    for (const [key, entry] of entries) {
      if (entry.expiresAt <= now) entries.delete(key);
    }
  }

  function hasCapacity(host: string) {
    if (entries.size >= MAX_ENTRIES) return false;
    const hostEntries = [...entries.values()].filter((entry) => entry.host === host);
    return hostEntries.length < MAX_ENTRIES_PER_HOST;
  }

  /** Resolves with null when `describeDevice` fails or the cache is full. */
  async function getDevice(
    host: string,
    key: string,
    describeDevice: () => Promise<DiscoveredDevice | null>,
  ): Promise<DiscoveredDevice | null> {
    const cachedEntry = entries.get(key);
    if (cachedEntry) return cachedEntry.device;
    if (!hasCapacity(host)) return null;

    const entry: CacheEntry = {
      host,
      expiresAt: Date.now() + DESCRIPTION_TTL_MS,
      device: describeDevice().catch((error: unknown) => {
        const ttlMs = isTvError(error, "unreachable")
          ? UNREACHABLE_TTL_MS
          : INVALID_RESPONSE_TTL_MS;
        entry.expiresAt = Date.now() + ttlMs;
        return null;
      }),
    };
    entries.set(key, entry);
    return entry.device;
  }

  return { getDevice, removeExpiredEntries };
}
