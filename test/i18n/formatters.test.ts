import { describe, expect, it } from "vitest";

import { createFormatters, formatByteSize, formatClockTime } from "../../src/i18n/formatters";

const english = createFormatters("en");
const chinese = createFormatters("zh-Hans");

it.each([
  [-5, "0:00"],
  [48_900, "0:48"],
  [886_000, "14:46"],
  [4_104_000, "1:08:24"],
])("formats %i ms as the clock time %s", (durationMs, expected) => {
  expect(formatClockTime(durationMs)).toBe(expected);
});

it.each([
  [0, "0 B"],
  [312_400_000, "312 MB"],
  [999_900_000, "1 GB"],
  [3_940_000_000, "3.9 GB"],
])("formats %i bytes as %s", (sizeBytes, expected) => {
  expect(formatByteSize(sizeBytes)).toBe(expected);
});

it.each([
  [48_000, "48 s", "48 秒"],
  [59_700, "1 min", "1 分钟"],
  [3_590_000, "1 h", "1 小时"],
  [4_560_000, "1 h 16 min", "1 小时 16 分钟"],
])("formats a total of %i ms as %s", (durationMs, expectedEnglish, expectedChinese) => {
  expect(english.formatTotalTime(durationMs)).toBe(expectedEnglish);
  expect(chinese.formatTotalTime(durationMs)).toBe(expectedChinese);
});

describe("dates", () => {
  const now = new Date(2026, 2, 14, 19, 30).getTime();

  it("call the last minute just now", () => {
    expect(english.formatTimeAgo(now - 59_000, now)).toBe("just now");
  });

  it("give elapsed time in the selected language", () => {
    expect(english.formatTimeAgo(now - 2 * 86_400_000, now)).toBe("2 days ago");
    expect(chinese.formatTimeAgo(now - 2 * 86_400_000, now)).toBe("2 天前");
  });

  it("give months in the selected language", () => {
    expect(english.formatMonth(now)).toBe("March 2026");
    expect(chinese.formatMonth(now)).toBe("2026年3月");
  });
});
