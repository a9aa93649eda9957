import { format } from "date-fns/format";
import { formatDistanceStrict } from "date-fns/formatDistanceStrict";
import { enGB } from "date-fns/locale/en-GB";
import { zhCN } from "date-fns/locale/zh-CN";
import { millisecondsToHours } from "date-fns/millisecondsToHours";
import { millisecondsToMinutes } from "date-fns/millisecondsToMinutes";
import { millisecondsToSeconds } from "date-fns/millisecondsToSeconds";

import { i18n } from "./instance";
import type { Language } from "./types";

const MINUTE_MS = 60_000;
const BYTE_UNITS = ["B", "KB", "MB", "GB", "TB"];

const DATE_FORMATS = {
  en: { locale: enGB, monthPattern: "LLLL y", dayPattern: "PP" },
  "zh-Hans": { locale: zhCN, monthPattern: "y年M月", dayPattern: "PPP" },
} satisfies Record<Language, object>;

/** "2:41" or "1:08:24". */
export function formatClockTime(durationMs: number): string {
  const padDigits = (value: number) => String(value).padStart(2, "0");
  const clampedMs = Math.max(durationMs, 0);
  const hours = millisecondsToHours(clampedMs);
  const minutes = millisecondsToMinutes(clampedMs) % 60;
  const seconds = padDigits(millisecondsToSeconds(clampedMs) % 60);
  return hours > 0 ? `${hours}:${padDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** "312 MB" or "3.9 GB", in the decimal units that phones use. Both languages write them alike. */
export function formatByteSize(sizeBytes: number): string {
  let value = sizeBytes;
  let unitIndex = 0;
  while (Math.round(value) >= 1000 && unitIndex < BYTE_UNITS.length - 1) {
    value /= 1000;
    unitIndex += 1;
  }
  return `${Number(value.toFixed(value < 10 ? 1 : 0))} ${BYTE_UNITS[unitIndex]}`;
}

export function createFormatters(language: Language) {
  const t = i18n.getFixedT(language);
  const { locale, monthPattern, dayPattern } = DATE_FORMATS[language];
  return {
    /** "48 s", "54 min" or "1 h 16 min". */
    formatTotalTime(durationMs: number): string {
      const seconds = Math.round(durationMs / 1000);
      if (seconds < 60) return t("common.time.seconds", { seconds });
      const totalMinutes = Math.round(durationMs / MINUTE_MS);
      const hours = Math.floor(totalMinutes / 60);
      const minutes = totalMinutes % 60;
      if (hours === 0) return t("common.time.minutes", { minutes });
      if (minutes === 0) return t("common.time.hours", { hours });
      return t("common.time.hoursAndMinutes", { hours, minutes });
    },
    /** "just now" or "2 days ago". */
    formatTimeAgo(timestamp: number, now: number): string {
      if (now - timestamp < MINUTE_MS) return t("common.time.justNow");
      return formatDistanceStrict(timestamp, now, { addSuffix: true, locale });
    },
    formatMonth: (timestamp: number) => format(timestamp, monthPattern, { locale }),
    formatDateTime: (timestamp: number) => format(timestamp, `${dayPattern} p`, { locale }),
  };
}
