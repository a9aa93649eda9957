import { bytesToHex } from "@noble/hashes/utils.js";
import { v4 as formatUuid } from "uuid";

/** A cryptographically secure source. Injected because Hermes has no global `crypto`. */
export type GetRandomBytes = (byteCount: number) => Uint8Array;

/** Returns 128 random bits as hexadecimal, for unguessable URL paths. */
export function createPathToken(getRandomBytes: GetRandomBytes): string {
  return bytesToHex(getRandomBytes(16));
}

export function createUuid(getRandomBytes: GetRandomBytes): string {
  return formatUuid({ random: getRandomBytes(16) });
}
