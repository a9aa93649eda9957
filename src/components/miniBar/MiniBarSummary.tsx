import { useNavigation } from "@react-navigation/native";
import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { SessionSummary } from "../../features/casting/hooks";
import { SESSION_ROUTES } from "../../features/casting/sessionRoutes";
import { describeError, getCurrentTitle } from "../../features/casting/sessionText";
import { AppText, COMPACT_FONT_SCALE } from "../AppText";
import { Icon } from "../Icon";
import { MediaThumbnail } from "../library/MediaThumbnail";
import { Tappable } from "../Tappable";
import { createThemedStyles, radius, space } from "../theme";

const SINGLE_LINE = { numberOfLines: 1, maxFontSizeMultiplier: COMPACT_FONT_SCALE };

function describeSession(t: TFunction, session: SessionSummary): string {
  const { kind, status, errorCode, items, currentIndex } = session;
  if (errorCode) return describeError(t, session, errorCode).title;
  if (status === "starting") return t("playback.miniBar.starting");

  const title = getCurrentTitle(session);
  if (title === null) return t("playback.miniBar.mirror");
  if (kind === "photo") {
    return t("playback.miniBar.photo", { number: currentIndex + 1, total: items.length });
  }
  return status === "paused" ? t("playback.miniBar.paused", { title }) : title;
}

function SessionPicture({ session }: { session: SessionSummary | null }) {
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

interface MiniBarSummaryProps {
  tvName: string;
  session: SessionSummary | null;
}

/** With a session, a button that opens its screen. */
export function MiniBarSummary({ tvName, session }: MiniBarSummaryProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const detail = session ? describeSession(t, session) : t("playback.miniBar.connected");

  const content = (
    <>
      <SessionPicture session={session} />
      <View style={styles.text}>
        <AppText variant="label" {...SINGLE_LINE}>
          {tvName}
        </AppText>
        <AppText
          variant="caption"
          color={session?.errorCode ? "danger" : "mutedText"}
          {...SINGLE_LINE}
        >
          {detail}
        </AppText>
      </View>
    </>
  );
  if (!session) return <View style={styles.summary}>{content}</View>;
  return (
    <Tappable
      aria-label={t("playback.miniBar.open", { tv: tvName, detail })}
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
  },
  picture: { width: 44, height: 44, borderRadius: radius.sm },
  iconTile: { alignItems: "center", justifyContent: "center", backgroundColor: palette.line },
  text: { flex: 1 },
}));
