import { StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";

import type { SofabeamTheme } from "./paperThemes";
import { darkPalette, lightPalette, type Palette } from "./tokens";

export function usePalette(): Palette {
  return useTheme<SofabeamTheme>().palette;
}

/** Builds the style sheet once per palette and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  getStyles: (palette: Palette) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(getStyles(lightPalette));
  const darkStyles = StyleSheet.create(getStyles(darkPalette));
  return function useStyles() {
    return useTheme().dark ? darkStyles : lightStyles;
  };
}
