import { useTranslation } from "react-i18next";
import { View, type StyleProp, type ViewStyle } from "react-native";

import { AppText, COMPACT_FONT_SCALE } from "../../components/AppText";
import { createThemedStyles, radius } from "../../components/theme";
import { KeyButton } from "./KeyButton";

const ROCKER_KEYS = {
  volume: {
    up: { remoteKey: "VOL_UP", icon: "add" },
    down: { remoteKey: "VOL_DOWN", icon: "remove" },
  },
  channel: { up: { remoteKey: "CH_UP" }, down: { remoteKey: "CH_DOWN" } },
} as const;

interface RockerProps {
  name: keyof typeof ROCKER_KEYS;
  keySize: number;
  style?: StyleProp<ViewStyle>;
}

export function Rocker({ name, keySize, style }: RockerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { up, down } = ROCKER_KEYS[name];
  return (
    <View style={[styles.rocker, style]}>
      <KeyButton {...up} size={keySize} />
      <AppText
        aria-hidden
        variant="badge"
        color="mutedText"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {t(`remote.${name}Caption`)}
      </AppText>
      <KeyButton {...down} size={keySize} />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  rocker: { alignItems: "center", borderRadius: radius.pill, backgroundColor: palette.muted },
}));
