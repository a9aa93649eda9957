import { useNavigation } from "@react-navigation/native";
import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useSessionProgress, type SessionSummary } from "../../features/casting/hooks";
import { SESSION_ROUTES } from "../../features/casting/sessionRoutes";
import { describeError, getCurrentTitle } from "../../features/casting/sessionText";
import { formatClockTime } from "../../i18n/formatters";
import { AppText, COMPACT_FONT_SCALE } from "../AppText";
import { Icon } from "../Icon";
import { MediaThumbnail } from "../library/MediaThumbnail";
import { Tappable } from "../Tappable";
import { createThemedStyles, radius, space } from "../theme";

const SINGLE_LINE = { numberOfLines: 1, maxFontSizeMultiplier: COMPACT_FONT_SCALE };

interface MiniBarSummaryProps {
  tvName: string;
  session: SessionSummary | null;
}

function getSummaryLines(
  t: TFunction,
  { tvName, session }: MiniBarSummaryProps,
): [title: string, detail: string] {
  if (!session) return [tvName, t("playback.miniBar.connected")];
  const { kind, status, errorCode, items, currentIndex } = session;
  if (errorCode) return [tvName, describeError(t, session, errorCode).title];
  if (kind === "video") return [getCurrentTitle(session) ?? "", tvName];
  if (status === "starting") return [t("playback.miniBar.starting"), tvName];
  if (kind === "mirror") return [t("playback.miniBar.mirror"), tvName];
  return [t("playback.miniBar.photo", { number: currentIndex + 1, total: items.length }), tvName];
}

function SessionPicture({ session }: Pick<MiniBarSummaryProps, "session">) {
  const styles = useStyles();
  const item = session?.items[session.currentIndex];
  const hasFailed = session?.status === "error";
  if (item && !hasFailed) return <MediaThumbnail asset={item} style={styles.picture} />;
  return (
    <View style={[styles.picture, styles.iconTile]}>
      {hasFailed ? (
        <Icon name="alert-circle" size={24} color="danger" />
      ) : (
        <Icon name={session ? "phone-portrait" : "tv"} size={22} color="accent" />
      )}
    </View>
  );
}

function PositionText() {
  const styles = useStyles();
  const { positionMs } = useSessionProgress();
  return (
    <AppText variant="caption" color="mutedText" tabular {...SINGLE_LINE} style={styles.position}>
      {`· ${formatClockTime(positionMs)}`}
    </AppText>
  );
}

/** With a session, a button that opens its screen. */
export function MiniBarSummary(props: MiniBarSummaryProps) {
  const { session } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const [title, detail] = getSummaryLines(t, props);
  const hasFailed = session?.status === "error";

  const content = (
    <>
      <SessionPicture session={session} />
      <View style={styles.text}>
        <AppText variant="label" {...SINGLE_LINE}>
          {title}
        </AppText>
        <View style={styles.detailRow}>
          <AppText
            variant="caption"
            color={hasFailed ? "danger" : "mutedText"}
            {...SINGLE_LINE}
            style={styles.detail}
          >
            {detail}
          </AppText>
          {session?.kind === "video" && !hasFailed && <PositionText />}
        </View>
      </View>
    </>
  );
  if (!session) return <View style={styles.summary}>{content}</View>;
  return (
    <Tappable
      aria-label={t("playback.miniBar.open", { title, detail })}
      onPress={() => navigation.navigate(SESSION_ROUTES[session.kind], undefined, { pop: true })}
      style={styles.summary}
    >
      {content}
    </Tappable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  summary: {
    flex: 1,
    alignSelf: "stretch",
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingLeft: space.lg,
    paddingRight: space.xs,
  },
  picture: { width: 44, height: 44, borderRadius: radius.sm },
  iconTile: { alignItems: "center", justifyContent: "center", backgroundColor: palette.line },
  text: { flex: 1 },
  detailRow: { flexDirection: "row", gap: space.xs },
  detail: { flexShrink: 1 },
  position: { flexShrink: 0 },
}));
