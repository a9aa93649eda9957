import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText, COMPACT_FONT_SCALE } from "../../components/AppText";
import { Tappable } from "../../components/Tappable";
import { createThemedStyles, radius } from "../../components/theme";
import { KeyButton } from "./KeyButton";
import { useKeyButtonProps } from "./useKeyButtonProps";

const MIN_DIAMETER = 168;
const MAX_DIAMETER = 380;
const OK_DIAMETER_RATIO = 0.36;

/** Takes the space that the other keys leave, so the remote fits without scrolling if it can. */
export function DirectionPad() {
  const { t } = useTranslation();
  const styles = useStyles();
  const okProps = useKeyButtonProps("OK");
  const [diameter, setDiameter] = useState(0);
  const okSize = diameter * OK_DIAMETER_RATIO;
  const arrowSize = (diameter - okSize) / 2;
  return (
    <View
      style={styles.container}
      onLayout={({ nativeEvent: { layout } }) =>
        setDiameter(Math.min(layout.width, layout.height, MAX_DIAMETER))
      }
    >
      {diameter > 0 && (
        <View style={[styles.pad, { width: diameter, height: diameter }]}>
          <KeyButton remoteKey="UP" size={arrowSize} />
          <View style={styles.middleRow}>
            <KeyButton remoteKey="LEFT" size={arrowSize} />
            <Tappable
              {...okProps}
              style={[
                styles.okButton,
                okProps.disabled && styles.disabledOkButton,
                { width: okSize, height: okSize },
              ]}
            >
              <AppText
                variant="section"
                color={okProps.disabled ? "mutedText" : "onAccent"}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              >
                {t("remote.keys.OK")}
              </AppText>
            </Tappable>
            <KeyButton remoteKey="RIGHT" size={arrowSize} />
          </View>
          <KeyButton remoteKey="DOWN" size={arrowSize} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  container: {
    flexGrow: 1,
    minHeight: MIN_DIAMETER,
    alignItems: "center",
    justifyContent: "center",
  },
  pad: {
    position: "absolute",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
    boxShadow: `0 8px 24px -6px ${palette.shadow}`,
  },
  middleRow: { flexDirection: "row", alignItems: "center" },
  okButton: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    backgroundColor: palette.accent,
  },
  disabledOkButton: { backgroundColor: palette.muted },
}));
