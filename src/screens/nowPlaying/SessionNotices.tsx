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
    function restartVideo(videoId: string) {
      // The toast can outlast the video that it is about.
      const session = engine.session.getState();
      if (session?.items[session.currentIndex]?.id === videoId) videos.seekTo(0);
    }

    return videos.notices.subscribe((notice) => {
      if (notice.type !== "resumed") return showToast(t(`playback.notices.${notice.type}`));
      showToast(t("playback.notices.resumed", { position: formatClockTime(notice.positionMs) }), {
        label: t("playback.notices.startOver"),
        onPress: () => restartVideo(notice.videoId),
      });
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
