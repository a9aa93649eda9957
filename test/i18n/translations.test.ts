import { expect, it } from "vitest";

import * as english from "../../src/i18n/en";
import { matchSystemLanguage } from "../../src/i18n/language";
import * as chinese from "../../src/i18n/zh-Hans";

function listPlaceholders(messages: object, prefix = ""): [string, string[]][] {
  return Object.entries(messages).flatMap(([key, value]) => {
    if (typeof value !== "string") return listPlaceholders(value, `${prefix}${key}.`);
    const placeholders = [...new Set(value.match(/{{\w+/g))].sort();
    return key.endsWith("_one") ? [] : [[prefix + key, placeholders]];
  });
}

it("gives every Chinese message the placeholders of its English source", () => {
  expect(Object.fromEntries(listPlaceholders(chinese))).toEqual(
    Object.fromEntries(listPlaceholders(english)),
  );
});

it.each([
  [["zh"], "zh-Hans"],
  [["fr", "zh", "en"], "zh-Hans"],
  [["en", "zh"], "en"],
  [["de", null], "en"],
])("maps the system languages %j to %s", (languageCodes, expected) => {
  expect(matchSystemLanguage(languageCodes)).toBe(expected);
});
