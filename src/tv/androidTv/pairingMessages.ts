import type { ProtobufFields } from "../socket/protobuf";
import { encodeAndroidTvFrame } from "./framing";

/** Top-level fields. The single-use fields of each body are named in comments. */
export const PAIRING_FIELDS = {
  protocolVersion: 1,
  status: 2,
  request: 10,
  requestAck: 11,
  options: 20,
  configuration: 30,
  configurationAck: 31,
  secret: 40,
  secretAck: 41,
} as const;

export const STATUS_OK = 200;

const PROTOCOL_VERSION = 2;
const ROLE_INPUT = 1;
/** 1 type (3 is hexadecimal), 2 symbol_length. */
const CODE_ENCODING = { 1: 3, 2: 6 };

function encodePairingMessage(bodyField: number, body: ProtobufFields): Uint8Array {
  return encodeAndroidTvFrame({
    [PAIRING_FIELDS.protocolVersion]: PROTOCOL_VERSION,
    [PAIRING_FIELDS.status]: STATUS_OK,
    [bodyField]: body,
  });
}

/** 1 service_name, 2 client_name. */
export function encodePairingRequest(clientName: string): Uint8Array {
  return encodePairingMessage(PAIRING_FIELDS.request, { 1: "atvremote", 2: clientName });
}

/** 1 input_encodings, 3 preferred_role. */
export function encodePairingOptions(): Uint8Array {
  return encodePairingMessage(PAIRING_FIELDS.options, { 1: CODE_ENCODING, 3: ROLE_INPUT });
}

/** 1 encoding, 2 client_role. */
export function encodePairingConfiguration(): Uint8Array {
  return encodePairingMessage(PAIRING_FIELDS.configuration, { 1: CODE_ENCODING, 2: ROLE_INPUT });
}

export function encodePairingSecret(secret: Uint8Array): Uint8Array {
  return encodePairingMessage(PAIRING_FIELDS.secret, { 1: secret });
}
