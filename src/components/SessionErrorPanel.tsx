import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { useCasting } from "../features/casting/context";
import type { SessionSummary } from "../features/casting/hooks";
import { describeError } from "../features/casting/sessionText";
import { useSystem } from "../shared/react/systemContext";
import { useAnnouncement } from "../shared/react/useAnnouncement";
import { useStore } from "../shared/react/useStore";
import { ActionButton } from "./ActionButton";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { TextButton } from "./TextButton";
import { createThemedStyles, radius, space } from "./theme";

/** Fits "Choose another" at the default text size. With less room the buttons are stacked. */
const MIN_BUTTON_WIDTH = 140;

interface SessionErrorPanelProps {
  session: SessionSummary | null;
  /** Replaces the engine's Retry. */
  onRetry?(): void;
  onChooseAnother?(): void;
}

/** The cause of a session's error and the ways out of it. Renders nothing without an error. */
export function SessionErrorPanel({ session, onRetry, onChooseAnother }: SessionErrorPanelProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { engine } = useCasting();
  const { wifi, systemSettings } = useSystem();
  const isWifiOff = useStore(wifi, ({ address }) => address === null);
  const { fontScale } = useWindowDimensions();
  const description = session?.errorCode ? describeError(t, session, session.errorCode) : null;
  useAnnouncement(description?.title);
  if (!session || !description) return null;

  const { title, message } = description;
  const buttonStyle = [styles.button, { flexBasis: MIN_BUTTON_WIDTH * fontScale }];
  return (
    <View style={styles.panel}>
      <View role="alert" style={styles.description}>
        <Icon name="alert-circle" size={24} color="danger" />
        <View style={styles.text}>
          <AppText variant="title">{title}</AppText>
          <AppText variant="detail" color="mutedText">
            {message}
          </AppText>
        </View>
      </View>
      <View style={styles.buttons}>
        <ActionButton
          compact
          label={t("common.retry")}
          onPress={onRetry ?? engine.retry}
          style={buttonStyle}
        />
        {onChooseAnother && (
          <ActionButton
            compact
            variant="secondary"
            label={t("playback.chooseAnother")}
            onPress={onChooseAnother}
            style={buttonStyle}
          />
        )}
      </View>
      {session.errorCode === "permissionDenied" && (
        <TextButton label={t("common.openSettings")} onPress={systemSettings.openAppSettings} />
      )}
      {isWifiOff && (
        <TextButton label={t("playback.wifiSettings")} onPress={systemSettings.openWifiSettings} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  panel: {
    gap: space.md,
    padding: 14,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  description: { flexDirection: "row", gap: 10 },
  text: { flex: 1, gap: 2 },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  button: { flexGrow: 1, flexShrink: 1 },
}));
