import { useTranslation } from "react-i18next";

import { AppText } from "../../components/AppText";
import type { ColorName } from "../../components/theme";
import type { Tv } from "../../features/devices/types";
import { useFormatters } from "../../i18n/useFormatters";

const STATUS_COLORS = {
  connected: "success",
  connecting: "accent",
  failed: "danger",
  pairingFailed: "danger",
  offline: "mutedText",
} satisfies Record<string, ColorName>;

/** Null for a TV that is online and idle. */
export function getTvStatus(tv: Tv): keyof typeof STATUS_COLORS | null {
  if (tv.state === "connecting") return "connecting";
  if (tv.state === "failed")
    return tv.failureReason === "codeRejected" ? "pairingFailed" : "failed";
  if (!tv.isOnline) return "offline";
  return tv.state === "connected" ? "connected" : null;
}

export function TvStatusLine({ tv, now }: { tv: Tv; now: number }) {
  const { t } = useTranslation();
  const time = useFormatters().formatTimeAgo(tv.lastSeenAt, now);
  const status = getTvStatus(tv);

  if (status === null) {
    return (
      <AppText variant="detail" color="mutedText">
        {t("devices.status.seen", { time })}
      </AppText>
    );
  }

  const suffix =
    tv.state === "failed"
      ? t("devices.status.retryHint")
      : t("devices.status.seenSuffix", { time });
  return (
    <AppText variant="detail" color="mutedText">
      <AppText
        variant={status === "offline" ? "detail" : "detailStrong"}
        color={STATUS_COLORS[status]}
      >
        {t(`devices.status.${status}`)}
      </AppText>
      {status !== "connecting" && ` · ${suffix}`}
    </AppText>
  );
}
