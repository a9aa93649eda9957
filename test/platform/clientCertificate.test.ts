import { generateKeyPairSync, sign, X509Certificate } from "node:crypto";

import { describe, expect, it } from "vitest";

import { createRsaPublicKey, createSelfSignedIdentity } from "../../src/tv/clientCertificate";

function createTestIdentity() {
  const { privateKey } = generateKeyPairSync("rsa", { modulusLength: 2048 });
  const identity = createSelfSignedIdentity({
    commonName: "Sofabeam",
    privateKeyPem: privateKey.export({ type: "pkcs8", format: "pem" }).toString(),
    signData: (data) => sign("sha256", data, privateKey),
  });
  return { privateKey, identity, certificate: new X509Certificate(identity.certificatePem) };
}

describe("createSelfSignedIdentity", () => {
  const { privateKey, identity, certificate } = createTestIdentity();

  it("creates a certificate whose signature OpenSSL verifies", () => {
    expect(certificate.verify(certificate.publicKey)).toBe(true);
  });

  it("certifies the given private key", () => {
    expect(certificate.checkPrivateKey(privateKey)).toBe(true);
  });

  it("uses the common name as subject and issuer", () => {
    expect([certificate.subject, certificate.issuer]).toEqual(["CN=Sofabeam", "CN=Sofabeam"]);
  });

  it("reports the public key that a TLS peer reads from the certificate", () => {
    expect(identity.publicKey).toEqual({
      modulusHex: certificate.toLegacyObject().modulus?.toLowerCase(),
      exponentHex: "010001",
    });
  });

  it("gives each key a different serial number", () => {
    expect(createTestIdentity().certificate.serialNumber).not.toBe(certificate.serialNumber);
  });
});

describe("createRsaPublicKey", () => {
  it("normalizes case, prefix, leading zeros and odd length", () => {
    expect(createRsaPublicKey("009F9B", "0x10001")).toEqual({
      modulusHex: "9f9b",
      exponentHex: "010001",
    });
  });
});
