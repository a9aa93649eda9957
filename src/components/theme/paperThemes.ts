import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from "react-native-paper";

import { darkPalette, fontFamily, lightPalette, type Palette } from "./tokens";

export type SofabeamTheme = MD3Theme & { palette: Palette };

const fonts = configureFonts({ config: { fontFamily: fontFamily.regular, fontWeight: "normal" } });

/** Overrides every Material colour role, so that no default purple can show. */
function createPaperTheme(baseTheme: MD3Theme, palette: Palette): SofabeamTheme {
  const { accent, onAccent, card, muted, text, mutedText } = palette;
  return {
    ...baseTheme,
    palette,
    fonts,
    colors: {
      primary: accent,
      onPrimary: onAccent,
      primaryContainer: muted,
      onPrimaryContainer: text,
      secondary: accent,
      onSecondary: onAccent,
      secondaryContainer: muted,
      onSecondaryContainer: text,
      tertiary: accent,
      onTertiary: onAccent,
      tertiaryContainer: muted,
      onTertiaryContainer: text,
      background: palette.page,
      onBackground: text,
      surface: card,
      onSurface: text,
      surfaceVariant: muted,
      onSurfaceVariant: mutedText,
      surfaceDisabled: muted,
      onSurfaceDisabled: mutedText,
      error: palette.danger,
      onError: onAccent,
      errorContainer: palette.dangerFill,
      onErrorContainer: palette.danger,
      outline: palette.line,
      outlineVariant: palette.line,
      inverseSurface: palette.bezel,
      inverseOnSurface: darkPalette.text,
      inversePrimary: darkPalette.warning,
      shadow: darkPalette.page,
      scrim: darkPalette.page,
      backdrop: palette.backdrop,
      elevation: {
        level0: "transparent",
        level1: card,
        level2: card,
        level3: card,
        level4: card,
        level5: card,
      },
    },
  };
}

export const lightTheme = createPaperTheme(MD3LightTheme, lightPalette);
export const darkTheme = createPaperTheme(MD3DarkTheme, darkPalette);
