import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useCasting } from "../features/casting/context";
import type { SessionSummary } from "../features/casting/hooks";
import { RoundButton } from "./RoundButton";
import { Spinner } from "./Spinner";
import { createThemedStyles, MIN_TOUCH_SIZE, radius } from "./theme";

const PROMINENT_SIZE = 76;

interface PlayPauseButtonProps {
  session: SessionSummary;
  /** A large accent circle instead of a bare icon. */
  prominent?: boolean;
}

/** Shows a spinner while the video loads. */
export function PlayPauseButton({ session, prominent }: PlayPauseButtonProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { videos } = useCasting();
  const size = prominent ? PROMINENT_SIZE : MIN_TOUCH_SIZE;
  const color = prominent ? "onAccent" : "text";

  if (session.loadStage) {
    return (
      <View style={[styles.circle, prominent && styles.filled, { width: size, height: size }]}>
        <Spinner size={prominent ? "large" : "small"} color={color} />
      </View>
    );
  }
  const action = session.status === "paused" ? "play" : "pause";
  return (
    <RoundButton
      icon={action}
      label={t(`playback.${action}`)}
      size={size}
      iconSize={prominent ? 36 : 24}
      color={color}
      onPress={() => videos[action]()}
      style={prominent && styles.filled}
    />
  );
}

const useStyles = createThemedStyles((palette) => ({
  circle: { alignItems: "center", justifyContent: "center", borderRadius: radius.pill },
  filled: { backgroundColor: palette.accent },
}));
