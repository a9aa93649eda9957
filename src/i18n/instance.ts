import { createInstance } from "i18next";

import * as english from "./en";
import * as simplifiedChinese from "./zh-Hans";

/** Components use `useTranslation`; code outside React, such as notifications, calls `i18n.t`. */
export const i18n = createInstance();

void i18n.init({
  lng: "en",
  fallbackLng: "en",
  initAsync: false,
  resources: {
    en: { translation: { ...english } },
    "zh-Hans": { translation: { ...simplifiedChinese } },
  },
  // React Native renders strings as text, so HTML escaping would corrupt names.
  interpolation: { escapeValue: false },
});
