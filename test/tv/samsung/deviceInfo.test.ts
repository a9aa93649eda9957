import * as fc from "fast-check";
import { expect, test } from "vitest";

import { parseDeviceInfo } from "../../../src/tv/samsung/deviceInfo";
import {
  createMangledArbitrary,
  createMangledJsonArbitrary,
  PROPERTY_OPTIONS,
} from "../socket/support/streams";

const DEVICE = {
  type: "Samsung SmartTV",
  udn: "uuid:AB-12",
  name: "[TV] Lounge",
  modelName: "QE55Q80T",
  TokenAuthSupport: "true",
  FrameTVSupport: "false",
};

function parseDevice(overrides: object) {
  return parseDeviceInfo(JSON.stringify({ device: { ...DEVICE, ...overrides } }));
}

test("reads the identity and the flags, which are strings", () => {
  const expected = { udn: "ab-12", name: "[TV] Lounge", supportsTokens: true, isFrameTv: false };
  expect(parseDevice({})).toEqual(expected);
});

test.each([true, "True", "TRUE"])("reads the flag %j as true", (flag) => {
  expect(parseDevice({ FrameTVSupport: flag })?.isFrameTv).toBe(true);
});

test.each([
  ["55&quot; Tom &amp; Anna&#39;s", `55" Tom & Anna's`],
  ["R&D <2> 客厅", "R&D <2> 客厅"],
  ["", "QE55Q80T"],
])("shows the name %j as %j", (name, expectedName) => {
  expect(parseDevice({ name })?.name).toBe(expectedName);
});

test.each(["UE55H6400", "UE48JU6400"])("does not offer the encrypted model %s", (modelName) => {
  expect(parseDevice({ modelName, TokenAuthSupport: undefined })).toBeNull();
});

test("offers a model with token support whose name has the letter of an old year", () => {
  expect(parseDevice({ modelName: "UE32H5000F" })).not.toBeNull();
});

test("does not offer a soundbar", () => {
  expect(parseDevice({ type: "Samsung Speaker" })).toBeNull();
});

test("never throws on a mangled response", () => {
  const response = { device: DEVICE };
  const jsonArbitrary = fc.oneof(
    createMangledJsonArbitrary(response),
    createMangledArbitrary(Buffer.from(JSON.stringify(response))).map(String),
  );
  const property = fc.property(jsonArbitrary, (json) => {
    expect(() => parseDeviceInfo(json)).not.toThrow();
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
