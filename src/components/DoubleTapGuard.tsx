import { useEffect, useState, type PropsWithChildren } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

const DOUBLE_TAP_INTERVAL_MS = 300;

interface DoubleTapGuardProps extends PropsWithChildren {
  /** Set to false while another screen covers `children`. */
  isVisible?: boolean;
  style?: StyleProp<ViewStyle>;
}

/**
 * Ignores touches just after `children` appear. Otherwise the second tap of a double tap presses
 * whatever replaced the first one's button, such as Stop after Cast.
 */
export function DoubleTapGuard({ isVisible = true, style, children }: DoubleTapGuardProps) {
  const [acceptsTouches, setAcceptsTouches] = useState(false);
  useEffect(() => {
    if (!isVisible) return;
    const timer = setTimeout(() => setAcceptsTouches(true), DOUBLE_TAP_INTERVAL_MS);
    return () => {
      clearTimeout(timer);
      setAcceptsTouches(false);
    };
  }, [isVisible]);
  return (
    <View style={style}>
      {children}
      {!acceptsTouches && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </View>
  );
}
