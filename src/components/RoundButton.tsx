import { StyleSheet } from "react-native";

import { Icon, type IconName } from "./Icon";
import { Tappable, type TappableProps } from "./Tappable";
import { MIN_TOUCH_SIZE, radius, usePalette, type ColorName } from "./theme";

interface RoundButtonProps extends Omit<TappableProps, "children"> {
  icon: IconName;
  /** The accessible name. */
  label: string;
  size?: number;
  iconSize?: number;
  color?: ColorName;
  /** Transparent when omitted. */
  fill?: ColorName;
}

export function RoundButton({
  icon,
  label,
  size = MIN_TOUCH_SIZE,
  iconSize = 22,
  color,
  fill,
  style,
  ...tappableProps
}: RoundButtonProps) {
  const palette = usePalette();
  return (
    <Tappable
      {...tappableProps}
      aria-label={label}
      style={[
        styles.button,
        { width: size, height: size, backgroundColor: fill && palette[fill] },
        tappableProps.disabled && styles.disabled,
        style,
      ]}
    >
      <Icon name={icon} size={iconSize} color={color} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radius.pill, alignItems: "center", justifyContent: "center" },
  disabled: { opacity: 0.4 },
});
