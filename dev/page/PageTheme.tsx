import { useFonts } from "expo-font";
import type { PropsWithChildren } from "react";
import { I18nextProvider } from "react-i18next";
import { useColorScheme } from "react-native";
import { ThemeProvider } from "react-native-paper";

import { FONTS } from "../../src/app/startup";
import { darkTheme, lightTheme } from "../../src/components/theme";
import { i18n } from "../../src/i18n/instance";

/** Lets the parts of the page that are outside the app use its components. */
export function PageTheme({ children }: PropsWithChildren) {
  const [hasFonts] = useFonts(FONTS);
  const theme = useColorScheme() === "dark" ? darkTheme : lightTheme;
  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider theme={theme}>{hasFonts && children}</ThemeProvider>
    </I18nextProvider>
  );
}
