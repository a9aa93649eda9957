import { useLocales } from "expo-localization";
import { StatusBar } from "expo-status-bar";
import { useLayoutEffect, type PropsWithChildren } from "react";
import { useColorScheme } from "react-native";
import { ThemeProvider } from "react-native-paper";

import { darkTheme, lightTheme } from "../components/theme";
import { useSetting } from "../features/settings/context";
import { i18n } from "../i18n/instance";
import { matchSystemLanguage } from "../i18n/language";
import type { Services } from "./services";

/** Applies the theme and language settings. */
export function AppearanceProvider({
  setSystemTheme,
  children,
}: PropsWithChildren<Pick<Services, "setSystemTheme">>) {
  const themeSetting = useSetting("theme");
  const systemScheme = useColorScheme();
  const isDark = (themeSetting === "system" ? systemScheme : themeSetting) === "dark";
  useLayoutEffect(() => void setSystemTheme(themeSetting), [setSystemTheme, themeSetting]);

  const languageSetting = useSetting("language");
  const systemLanguage = matchSystemLanguage(useLocales().map(({ languageCode }) => languageCode));
  const language = languageSetting === "system" ? systemLanguage : languageSetting;
  useLayoutEffect(() => void i18n.changeLanguage(language), [language]);

  return (
    <ThemeProvider theme={isDark ? darkTheme : lightTheme}>
      <StatusBar style={isDark ? "light" : "dark"} />
      {children}
    </ThemeProvider>
  );
}
