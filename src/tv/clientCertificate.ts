import { Buffer } from "buffer";
import forge from "node-forge";

import type { ClientIdentity, RsaPublicKey } from "./network";

const SHA256_WITH_RSA_OID = "1.2.840.113549.1.1.11";

// Fixed dates, because a TV whose clock is unset would reject a certificate that starts today.
const VALID_FROM = new Date("1970-01-02T00:00:00Z");
const VALID_UNTIL = new Date("2049-12-31T00:00:00Z");

interface SelfSignedIdentityOptions {
  commonName: string;
  /** An RSA key in PKCS#8. */
  privateKeyPem: string;
  /**
   * Returns the RSASSA-PKCS1-v1_5 SHA-256 signature of `data` under `privateKeyPem`. Injected
   * because signing in JavaScript blocks the thread for over a second without a JIT.
   */
  signData(data: Uint8Array): Uint8Array;
}

function normalizeHexInteger(hex: string): string {
  const digits = hex.toLowerCase().replace(/^(0x)?0*/, "");
  return digits.length % 2 === 0 ? digits : `0${digits}`;
}

/** Accepts either case, a "0x" prefix and leading zeros, as TLS libraries report them. */
export function createRsaPublicKey(modulusHex: string, exponentHex: string): RsaPublicKey {
  return {
    modulusHex: normalizeHexInteger(modulusHex),
    exponentHex: normalizeHexInteger(exponentHex),
  };
}

export function createSelfSignedIdentity({
  commonName,
  privateKeyPem,
  signData,
}: SelfSignedIdentityOptions): ClientIdentity & { publicKey: RsaPublicKey } {
  const { n: modulus, e: exponent } = forge.pki.privateKeyFromPem(privateKeyPem);
  const distinguishedName = [{ name: "commonName", value: commonName }];

  const certificate = forge.pki.createCertificate();
  certificate.publicKey = forge.pki.setRsaPublicKey(modulus, exponent);
  // The iOS keychain identifies a certificate by issuer and serial number, so each key needs its own.
  certificate.serialNumber = `01${modulus.toString(16).slice(0, 30)}`;
  certificate.validity = { notBefore: VALID_FROM, notAfter: VALID_UNTIL };
  certificate.setSubject(distinguishedName);
  certificate.setIssuer(distinguishedName);
  certificate.signatureOid = SHA256_WITH_RSA_OID;
  certificate.siginfo.algorithmOid = SHA256_WITH_RSA_OID;
  certificate.signature = "";

  const [tbsCertificate] = forge.pki.certificateToAsn1(certificate).value as [forge.asn1.Asn1];
  const signature = signData(Buffer.from(forge.asn1.toDer(tbsCertificate).getBytes(), "binary"));
  certificate.signature = Buffer.from(signature).toString("binary");

  return {
    certificatePem: forge.pki.certificateToPem(certificate).replaceAll("\r\n", "\n"),
    privateKeyPem,
    publicKey: createRsaPublicKey(modulus.toString(16), exponent.toString(16)),
  };
}
