import QuickCrypto from "react-native-quick-crypto";

import { createSelfSignedIdentity } from "../tv/clientCertificate";
import type { TvCrypto } from "../tv/network";

/** Runs on a native thread. */
function generatePrivateKeyPem(): Promise<string> {
  return new Promise((resolve, reject) => {
    QuickCrypto.generateKeyPair(
      "rsa",
      {
        modulusLength: 2048,
        publicKeyEncoding: { type: "spki", format: "pem" },
        privateKeyEncoding: { type: "pkcs8", format: "pem" },
      },
      (error, _publicKey, privateKey) => (error ? reject(error) : resolve(privateKey as string)),
    );
  });
}

export const nativeCrypto: TvCrypto = {
  getRandomBytes: (byteCount) => new Uint8Array(QuickCrypto.randomBytes(byteCount)),
  async createClientIdentity(commonName) {
    const privateKeyPem = await generatePrivateKeyPem();
    return createSelfSignedIdentity({
      commonName,
      privateKeyPem,
      signData: (data) => QuickCrypto.sign("sha256", new Uint8Array(data), privateKeyPem),
    });
  },
};
