import { useTranslation } from "react-i18next";

import type { IconName } from "../../components/Icon";
import { NoticeBanner } from "../../components/NoticeBanner";
import type { MirrorController, MirrorNotice } from "../../features/mirror/types";
import { useStore } from "../../shared/react/useStore";

const NOTICE_ICONS: Record<MirrorNotice, IconName> = {
  consentRefused: "hand-left",
  captureUnavailable: "alert-circle",
  screenLocked: "lock-closed",
  endedBySystem: "stop-circle",
};

export function MirrorNoticeBanner({ mirror }: { mirror: MirrorController }) {
  const { t } = useTranslation();
  const notice = useStore(mirror.state, (state) => state.notice);
  if (!notice) return null;
  return (
    <NoticeBanner
      tone="warning"
      icon={NOTICE_ICONS[notice]}
      title={t(`mirror.notices.${notice}.title`)}
      detail={t(`mirror.notices.${notice}.detail`)}
    />
  );
}
