import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { usePalette, type ColorName } from "./theme";

interface SpinnerProps {
  size?: "small" | "large";
  color?: ColorName;
}

export function Spinner({ size = "small", color = "accent" }: SpinnerProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  // ActivityIndicator passes its props straight to the native view, which ignores aria-label.
  return (
    <ActivityIndicator
      accessibilityLabel={t("common.loading")}
      size={size}
      color={palette[color]}
    />
  );
}
