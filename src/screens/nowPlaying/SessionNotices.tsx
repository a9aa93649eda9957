import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { useToaster } from "../../components/Toast";
import { useCasting } from "../../features/casting/context";
import { formatClockTime } from "../../i18n/formatters";

/** Shows the engine's notices as toasts, whichever screen is open. */
export function SessionNotices() {
  const { t } = useTranslation();
  const { showToast } = useToaster();
  const { engine, videos } = useCasting();

  useEffect(() => {
    /** "Start over" applies to one video, so the toast is hidden when that video ends. */
    function showResumeToast(videoId: string, positionMs: number) {
      const hideToast = showToast(
        t("playback.notices.resumed", { position: formatClockTime(positionMs) }),
        { label: t("playback.notices.startOver"), onPress: () => videos.seekTo(0) },
      );
      const unsubscribe = engine.session.subscribe((session) => {
        const isSameVideo = session?.items[session.currentIndex]?.id === videoId;
        if (isSameVideo && session.status !== "error") return;
        hideToast();
        unsubscribe();
      });
    }

    return videos.notices.subscribe((notice) => {
      if (notice.type === "resumed") showResumeToast(notice.videoId, notice.positionMs);
      else showToast(t(`playback.notices.${notice.type}`));
    });
  }, [engine, videos, showToast, t]);

  useEffect(() => {
    return engine.ended.subscribe(({ session, reason }) => {
      if (reason === "takenOver" || reason === "stoppedOnTv") {
        showToast(t(`playback.notices.${reason}`, { tv: session.tvName }));
      }
    });
  }, [engine, showToast, t]);

  return null;
}
