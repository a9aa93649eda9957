export * from "./DarkThemeScope";
export * from "./hooks";
export * from "./paperThemes";
export * from "./scenes";
export * from "./tokens";
