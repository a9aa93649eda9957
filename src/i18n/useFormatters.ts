import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { createFormatters } from "./formatters";
import type { Language } from "./types";

export function useFormatters() {
  const language = useTranslation().i18n.language as Language;
  return useMemo(() => createFormatters(language), [language]);
}
