/** The expected bytes were recorded from the Python library androidtvremote2. */
import { bytesToHex } from "@noble/hashes/utils.js";
import { describe, expect, test } from "vitest";

import {
  encodePairingConfiguration,
  encodePairingOptions,
  encodePairingRequest,
  encodePairingSecret,
} from "../../../src/tv/androidTv/pairingMessages";
import { createPairingSecret } from "../../../src/tv/androidTv/pairingSecret";
import {
  CLIENT_FEATURES,
  encodeConfigure,
  encodeKeyPress,
  encodePong,
  encodeSetActive,
} from "../../../src/tv/androidTv/remoteMessages";

const CLIENT_KEY = {
  exponentHex: "010001",
  modulusHex:
    "91c4a66de50ac8ada931d7f4a31f0adb6267b498d09855f4596c4a4c2ac2528c274de0923beb7ca406e5d5a2" +
    "884cfa23f61ced403afafd7f534f657142479a48a86a20dffd1ad8683737916319dd0051115da3a7a2d847b0" +
    "c4dccb8d3e77011abea31422a5db99f592747f0d744783649832c504a6cd588aaa4d1b49dddc1831757459ea" +
    "9dd46f74e3cc597d345a367eab9611f1d20a3fcbf8d2a7544711b91418f7c22691c9b78ef67db0f778ddfdcf" +
    "8bdcdefa9d999bb0ef2530fdb9ee2fd3b7e9dbbf6d1fe58a7667c76d566743f1c217a18c0621834fbdf386c5" +
    "c5b12938e1207dc4c3a56d457c8a16fb77a7c34ae52ab82e32343d38e82c3925956c42ad",
};
const SERVER_KEY = {
  exponentHex: "010001",
  modulusHex:
    "9f9bbabcd49b0087b9af85af65c52d24605b8f9f40c4845f984e54da81968ef0d048f14b489de387a07c3c1e" +
    "8dc669bb68b98175db65eaf55be551db815134cd7348ee0e47f19ffe21fb0e37f81ea87a2bfe10ca4b29de20" +
    "6b75f1aade1e6f37e3a0595065530e557cc5a7444ac01a97dc43ec241be98ab6c5b11048f749283abe2585e1" +
    "2f44eeb18375b2274e3eb42ecd0cc413e96a1250c66c33f878cd8b8716e52d8260b36c66c88575ff2d9c37e5" +
    "2eba17b1c69d90ec6f6bcd9f5dd798e9cd277d1575cf21167ce50a8e7c7dff9613a82fa469c13233e9a0e945" +
    "4d9b2559ccee511cd5af109ee2a6f556128b4c540a46c6728071f35cd4f482224c1cefc3",
};
const SECRET_HEX = "2dcb88e9d3888d0967cccc6d7d17abe1476ec81c90cc2b2ed8def892c7cd7e28";

test.each([
  [
    "request",
    encodePairingRequest("Phone"),
    "19080210c80152120a0961747672656d6f7465120550686f6e65",
  ],
  ["options", encodePairingOptions(), "10080210c801a201080a04080310061801"],
  ["configuration", encodePairingConfiguration(), "10080210c801f201080a04080310061001"],
  [
    "secret",
    encodePairingSecret(Buffer.from(SECRET_HEX, "hex")),
    `2a080210c801c202220a20${SECRET_HEX}`,
  ],
  [
    "configure",
    encodeConfigure(CLIENT_FEATURES),
    "1e0a1c08e304121718012201312a0961747672656d6f74653205312e302e30",
  ],
  ["set_active", encodeSetActive(CLIENT_FEATURES), "05120308e304"],
  ["pong", encodePong(1), "044a020801"],
  ["VOL_UP", encodeKeyPress("VOL_UP"), "06520408181003"],
  ["MUTE", encodeKeyPress("MUTE"), "07520508a4011003"],
])("the %s frame equals the recorded bytes", (_name, frame, expectedHex) => {
  expect(bytesToHex(frame)).toBe(expectedHex);
});

describe("pairing secret", () => {
  test.each(["2D0A5F", "2d0a5f", " 2d0 A5F\n"])("equals the recorded one for %j", (code) => {
    const secret = createPairingSecret(code, CLIENT_KEY, SERVER_KEY);
    expect(secret && bytesToHex(secret)).toBe(SECRET_HEX);
  });

  test.each(["2D0A5E", "2D0A5", "2D0A5F0", "2DOA5F", ""])("is null for %j", (code) => {
    expect(createPairingSecret(code, CLIENT_KEY, SERVER_KEY)).toBeNull();
  });
});
