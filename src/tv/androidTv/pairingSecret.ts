import { sha256 } from "@noble/hashes/sha2.js";
import { hexToBytes } from "@noble/hashes/utils.js";

import type { RsaPublicKey } from "../network";

/**
 * Derives the proof that the viewer read `code` off this TV. The code is one check byte followed
 * by a two-byte nonce. Returns null when the check fails, as it does for 255 of 256 wrong codes.
 */
export function createPairingSecret(
  code: string,
  clientKey: RsaPublicKey,
  serverKey: RsaPublicKey,
): Uint8Array | null {
  const codeHex = code.replace(/\s/g, "");
  if (!/^[\da-f]{6}$/i.test(codeHex)) return null;

  const keysHex = [clientKey, serverKey].map((key) => key.modulusHex + key.exponentHex).join("");
  const secret = sha256(hexToBytes(keysHex + codeHex.slice(2)));
  return secret[0] === Number.parseInt(codeHex.slice(0, 2), 16) ? secret : null;
}
