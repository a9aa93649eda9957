import Ionicons from "@expo/vector-icons/Ionicons";
import { memo } from "react";

import { usePalette, type ColorName } from "./theme";

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the enclosing control carries the accessible label. */
export const Icon = memo(function Icon({ name, size = 20, color = "text" }: IconProps) {
  return <Ionicons aria-hidden name={name} size={size} color={usePalette()[color]} />;
});
