import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useCasting } from "../features/casting/context";
import type { SessionSummary } from "../features/casting/hooks";
import { RoundButton } from "./RoundButton";
import { Spinner } from "./Spinner";
import { createThemedStyles, MIN_TOUCH_SIZE, radius } from "./theme";

const LARGE_SIZE = 76;

interface PlayPauseButtonProps {
  session: SessionSummary;
  large?: boolean;
}

/** Shows a spinner while the video loads. */
export function PlayPauseButton({ session, large }: PlayPauseButtonProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { videos } = useCasting();
  const size = large ? LARGE_SIZE : MIN_TOUCH_SIZE;

  if (session.loadStage) {
    return (
      <View style={[styles.circle, { width: size, height: size }]}>
        <Spinner size={large ? "large" : "small"} color="onAccent" />
      </View>
    );
  }
  const action = session.status === "paused" ? "play" : "pause";
  return (
    <RoundButton
      icon={action}
      label={t(`playback.${action}`)}
      size={size}
      iconSize={size / 2}
      color="onAccent"
      fill="accent"
      onPress={() => videos[action]()}
    />
  );
}

const useStyles = createThemedStyles((palette) => ({
  circle: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    backgroundColor: palette.accent,
  },
}));
