/** TVs sign their own certificates, so we trust the public key that a TV presents at pairing. */
import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js";
import type { ZodType } from "zod";

import { parseJson } from "../../shared/json";
import { TvError } from "../errors";
import type { RsaPublicKey } from "../network";

/** The phone's TLS library exposes only RSA keys. This pin still rules out a cleartext downgrade. */
const NON_RSA_KEY_PIN = "non-rsa";

export function createKeyPin(publicKey: RsaPublicKey | null): string {
  if (!publicKey) return NON_RSA_KEY_PIN;
  return bytesToHex(sha256(utf8ToBytes(`${publicKey.modulusHex}:${publicKey.exponentHex}`)));
}

/** A null pin stands for a connection without TLS, which a TLS connection may replace. */
export function assertKeyPin(expectedPin: string | null, actualPin: string | null): void {
  if (expectedPin === null || expectedPin === actualPin) return;
  throw new TvError("publicKeyChanged", "The TV's public key differs from the pinned key");
}

/** A damaged credential is reported like a revoked one, so that the app offers to pair again. */
export function parseCredential<Credential>(text: string, schema: ZodType<Credential>): Credential {
  const credential = parseJson(text, schema);
  if (!credential) throw new TvError("credentialRejected", "The stored credential is malformed");
  return credential;
}
