import { generateKeyPair, randomBytes, sign } from "node:crypto";
import { promisify } from "node:util";

import { createSelfSignedIdentity } from "../../src/tv/clientCertificate";
import type { TvCrypto } from "../../src/tv/network";

const RSA_KEY_OPTIONS = { modulusLength: 2048 };

export const nodeCrypto: TvCrypto = {
  getRandomBytes: (byteCount) => randomBytes(byteCount),
  async createClientIdentity(commonName) {
    const { privateKey } = await promisify(generateKeyPair)("rsa", RSA_KEY_OPTIONS);
    return createSelfSignedIdentity({
      commonName,
      privateKeyPem: privateKey.export({ type: "pkcs8", format: "pem" }).toString(),
      signData: (data) => sign("sha256", data, privateKey),
    });
  },
};
