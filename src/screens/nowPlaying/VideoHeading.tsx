import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { Icon } from "../../components/Icon";
import { StatusPill } from "../../components/StatusPill";
import { space } from "../../components/theme";
import type { SessionSummary } from "../../features/casting/hooks";
import { getCurrentTitle } from "../../features/casting/sessionText";
import { getCurrentVideo } from "../../features/casting/video/videoQueue";
import { useTvConnection } from "../../features/devices/hooks";
import { getMediaLinks, selectMediaRoute } from "../../features/devices/mediaRoute";
import { getVideoFormatName, getVideoMimeType } from "../../features/library/mediaFormat";
import { useSystem } from "../../shared/react/systemContext";
import { useIsShortWindow } from "../../shared/react/useIsShortWindow";

/** Judges by the session's own link, since a session does not change protocol. */
function FormatWarning({ session }: { session: SessionSummary }) {
  const { t } = useTranslation();
  const connection = useTvConnection();
  const { fileName } = getCurrentVideo(session);
  const links = connection ? getMediaLinks(connection, "video") : [];
  const sessionLinks = links.filter(({ deviceId }) => deviceId === session.deviceId);
  const route = selectMediaRoute(sessionLinks, getVideoMimeType(fileName));
  if (!route || route.isSupported) return null;

  const format = getVideoFormatName(fileName);
  return (
    <View style={styles.warning}>
      <Icon name="warning-outline" size={16} color="warning" />
      <AppText variant="detail" color="warning" style={styles.warningText}>
        {t("playback.formatWarning", { tv: session.tvName, format })}
      </AppText>
    </View>
  );
}

export function VideoHeading({ session }: { session: SessionSummary }) {
  const { t } = useTranslation();
  const { os } = useSystem().appInfo;
  const titleLineCount = useIsShortWindow() ? 1 : 2;
  const state = session.loadStage ?? (session.status === "paused" ? "paused" : "playing");
  const hasFailed = session.status === "error";
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="headline" centered numberOfLines={titleLineCount}>
        {getCurrentTitle(session)}
      </AppText>
      {!hasFailed && (
        <StatusPill
          label={t(`playback.status.${state}`, { tv: session.tvName })}
          iconColor={state === "playing" ? "success" : "mutedText"}
        />
      )}
      <FormatWarning session={session} />
      {os === "ios" && !hasFailed && (
        <AppText variant="caption" color="mutedText" centered>
          {t("playback.keepOpen")}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: space.sm, paddingTop: space.xs },
  warning: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: space.xs },
  warningText: { flexShrink: 1 },
});
