import { REMOTE_KEYS, type RemoteKey } from "../../../src/tv/types";

/** Returns the entries of a key table for NUM_0 to NUM_9. */
export function createDigitEntries<Code>(getCode: (digit: number) => Code): [Code, RemoteKey][] {
  return REMOTE_KEYS.filter((key) => key.startsWith("NUM_")).map((key) => [
    getCode(Number(key.at(-1))),
    key,
  ]);
}
