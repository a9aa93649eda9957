import type { Language } from "./types";

const LANGUAGES_BY_CODE: Record<string, Language> = { en: "en", zh: "zh-Hans" };

/** Returns the first of the phone's preferred languages that the app has, or else English. */
export function matchSystemLanguage(languageCodes: readonly (string | null)[]): Language {
  return languageCodes.map((code) => LANGUAGES_BY_CODE[code ?? ""]).find(Boolean) ?? "en";
}
