import type { PropsWithChildren } from "react";
import { ThemeProvider } from "react-native-paper";

import { darkTheme } from "./paperThemes";

/** Renders its children with the dark palette in both themes. */
export function DarkThemeScope({ children }: PropsWithChildren) {
  return <ThemeProvider theme={darkTheme}>{children}</ThemeProvider>;
}
