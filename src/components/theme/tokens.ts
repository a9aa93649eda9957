export const lightPalette = {
  page: "#f7f1e8",
  card: "#fffaf3",
  muted: "#eee7dd",
  text: "#201913",
  mutedText: "#6b6055",
  line: "#e2d7ca",
  accent: "#a04a28",
  onAccent: "#fffaf3",
  success: "#3a7049",
  warning: "#855400",
  danger: "#b42318",
  dangerFill: "#fde8e7",
  miniBar: "#201a15",
  /** The frame of an illustrated TV or phone. */
  bezel: "#201913",
  /** The unlit part of an illustrated screen. */
  blankScreen: "#0c0a08",
  backdrop: "rgba(21, 18, 15, 0.5)",
  shadow: "rgba(32, 25, 19, 0.12)",
  /** Badges and text drawn over a picture. */
  imageScrim: "rgba(12, 10, 8, 0.66)",
  onImage: "#ffffff",
};

export type Palette = typeof lightPalette;
export type ColorName = keyof Palette;

export const darkPalette: Palette = {
  ...lightPalette,
  page: "#15120f",
  card: "#201c18",
  muted: "#302922",
  text: "#f8efe6",
  mutedText: "#c5b7a9",
  line: "#44392f",
  accent: "#dc815d",
  onAccent: "#24140f",
  success: "#8fd49e",
  warning: "#f0c070",
  danger: "#ffb4ab",
  dangerFill: "#3a2422",
  miniBar: "#302922",
  bezel: "#5e5044",
  backdrop: "rgba(0, 0, 0, 0.65)",
  shadow: "rgba(0, 0, 0, 0.4)",
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 18, xl: 24 } as const;

export const radius = { sm: 8, md: 12, lg: 16, xl: 20, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;

/** Single-column content stops growing at this width on tablets. */
export const MAX_CONTENT_WIDTH = 600;

/** Android selects a bundled weight by family name, so `fontWeight` is never set. */
export const fontFamily = {
  regular: "Inter_400Regular",
  medium: "Inter_500Medium",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
} as const;

export const textStyles = {
  display: { fontFamily: fontFamily.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  headline: { fontFamily: fontFamily.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  section: { fontFamily: fontFamily.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  header: { fontFamily: fontFamily.semibold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  title: { fontFamily: fontFamily.semibold, fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
  body: { fontFamily: fontFamily.regular, fontSize: 16, lineHeight: 24, letterSpacing: -0.1 },
  label: { fontFamily: fontFamily.semibold, fontSize: 15, lineHeight: 20, letterSpacing: -0.1 },
  detail: { fontFamily: fontFamily.regular, fontSize: 13, lineHeight: 18, letterSpacing: 0 },
  detailStrong: { fontFamily: fontFamily.semibold, fontSize: 13, lineHeight: 18, letterSpacing: 0 },
  caption: { fontFamily: fontFamily.medium, fontSize: 12, lineHeight: 16, letterSpacing: 0 },
  badge: { fontFamily: fontFamily.semibold, fontSize: 12, lineHeight: 16, letterSpacing: 0 },
} as const;

export type TextVariant = keyof typeof textStyles;
