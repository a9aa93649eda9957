import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useCasting } from "../features/casting/context";
import type { SessionSummary } from "../features/casting/hooks";
import { describeError } from "../features/casting/sessionText";
import { useSystem } from "../shared/react/systemContext";
import { useStore } from "../shared/react/useStore";
import { ActionButton } from "./ActionButton";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { TextButton } from "./TextButton";
import { createThemedStyles, radius, space } from "./theme";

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
  if (!session?.errorCode) return null;

  const { title, message } = describeError(t, session, session.errorCode);
  return (
    <View style={styles.panel}>
      <View role="alert" aria-live="assertive" style={styles.description}>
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
          style={styles.button}
        />
        {onChooseAnother && (
          <ActionButton
            compact
            variant="secondary"
            label={t("playback.chooseAnother")}
            onPress={onChooseAnother}
            style={styles.button}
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
  button: { flexGrow: 1 },
}));
