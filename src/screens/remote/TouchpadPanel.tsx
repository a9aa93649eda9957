import { useId } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import Svg, { Circle, Defs, Pattern, Rect } from "react-native-svg";

import { AppText } from "../../components/AppText";
import { Icon } from "../../components/Icon";
import { createThemedStyles, radius, space, usePalette } from "../../components/theme";
import { useIsKeyAvailable } from "../../features/remote/hooks";
import { CaptionedKey, KeyRow } from "./CaptionedKeys";
import { useTouchpadGesture } from "./useTouchpadGesture";

const POINTER_SIZE = 60;
const DOT_SPACING = 22;
const ARROW_ROTATIONS = { RIGHT: "0deg", DOWN: "90deg", LEFT: "180deg", UP: "270deg" };

export function TouchpadPanel() {
  const { t } = useTranslation();
  const styles = useStyles();
  const isEnabled = useIsKeyAvailable("OK");
  const { gesture, position, opacity, direction } = useTouchpadGesture(isEnabled);

  const pointerStyle = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    transform: [{ translateX: position.get().x }, { translateY: position.get().y }],
  }));
  const arrowStyle = useAnimatedStyle(() => ({
    opacity: direction.get() ? 1 : 0,
    transform: [{ rotate: ARROW_ROTATIONS[direction.get() ?? "RIGHT"] }],
  }));

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View role="group" aria-label={t("remote.touchpad")} style={styles.surface}>
          <View style={styles.decoration}>
            <DotGrid />
            <AppText variant="detail" color="mutedText" centered style={styles.hint}>
              {t(isEnabled ? "remote.touchpadHint" : "remote.touchpadUnavailable")}
            </AppText>
            <Animated.View style={[styles.pointer, pointerStyle]}>
              <Animated.View style={arrowStyle}>
                <Icon name="chevron-forward" size={26} color="onAccent" />
              </Animated.View>
            </Animated.View>
          </View>
        </View>
      </GestureDetector>
      <KeyRow>
        <CaptionedKey remoteKey="BACK" />
        <CaptionedKey remoteKey="HOME" />
        <CaptionedKey remoteKey="VOL_DOWN" />
        <CaptionedKey remoteKey="VOL_UP" />
      </KeyRow>
    </>
  );
}

function DotGrid() {
  const patternId = useId();
  const palette = usePalette();
  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <Pattern
          id={patternId}
          width={DOT_SPACING}
          height={DOT_SPACING}
          patternUnits="userSpaceOnUse"
        >
          <Circle cx={DOT_SPACING / 2} cy={DOT_SPACING / 2} r={1.2} fill={palette.line} />
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
    </Svg>
  );
}

const useStyles = createThemedStyles((palette) => ({
  surface: {
    flexGrow: 1,
    minHeight: 140,
    borderRadius: radius.xl,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
    overflow: "hidden",
  },
  decoration: { flex: 1, justifyContent: "flex-end", pointerEvents: "none" },
  hint: { padding: space.md, backgroundColor: palette.card },
  pointer: {
    position: "absolute",
    top: -POINTER_SIZE / 2,
    left: -POINTER_SIZE / 2,
    width: POINTER_SIZE,
    height: POINTER_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    backgroundColor: palette.accent,
  },
}));
