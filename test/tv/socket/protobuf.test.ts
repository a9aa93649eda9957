import { expect, test } from "vitest";

import { decodeProtobuf } from "../../../src/tv/socket/protobuf";

const decodeHex = (hex: string) => decodeProtobuf(Buffer.from(hex.replaceAll(" ", ""), "hex"));

test("skips fixed-width fields that it does not read", () => {
  expect(decodeHex("0d 01020304  11 0102030405060708  18 07").getNumber(3)).toBe(7);
});

test("reads a negative int32, which is sent as ten bytes", () => {
  expect(decodeHex("08 feffffffffffffffff01").getNumber(1)).toBe(-2);
});

test("reads a field of the wrong wire type as the default value", () => {
  const message = decodeHex("08 07  12 01 41");
  expect([message.getString(1), message.getNumber(2)]).toEqual(["", 0]);
});

test("rejects a field that is longer than its message", () => {
  expect(() => decodeHex("0a ffffffff0f 41")).toThrow("Truncated protobuf message");
});
