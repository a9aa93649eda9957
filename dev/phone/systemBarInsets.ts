export const SYSTEM_BAR_INSETS = { top: 47, bottom: 24, left: 0, right: 0 };
