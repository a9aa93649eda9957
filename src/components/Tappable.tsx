import { Pressable, StyleSheet, type PressableProps, type ViewProps } from "react-native";

export type TappableProps = Omit<PressableProps, "style"> & Pick<ViewProps, "style">;

/** A button-role Pressable that dims while it is pressed. */
export function Tappable({ style, role = "button", ...pressableProps }: TappableProps) {
  return (
    <Pressable
      {...pressableProps}
      role={role}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
