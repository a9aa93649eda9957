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
  return <ActivityIndicator aria-label={t("common.loading")} size={size} color={palette[color]} />;
}
