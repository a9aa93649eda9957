import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ActionButton } from "../../components/ActionButton";
import { AppText } from "../../components/AppText";
import { NoticeBanner } from "../../components/NoticeBanner";
import { Sheet } from "../../components/Sheet";
import { space } from "../../components/theme";
import { usePlayingVideoId, useResumePoint } from "../../features/casting/hooks";
import { useTvConnection } from "../../features/devices/hooks";
import { useFileInfo } from "../../features/library/hooks";
import { getMediaTitle, getVideoFormatName } from "../../features/library/mediaFormat";
import type { MediaAsset } from "../../features/library/types";
import { formatByteSize, formatClockTime } from "../../i18n/formatters";
import { useFormatters } from "../../i18n/useFormatters";
import { useIsShortWindow } from "../../shared/react/useIsShortWindow";
import { VideoPreview } from "./VideoPreview";

interface VideoDetailsSheetProps {
  video: MediaAsset;
  isSupported: boolean;
  onPlay(options: { fromStart: boolean }): void;
  onAddToQueue(): void;
  /** Also called before each action. */
  onClose(): void;
}

export function VideoDetailsSheet({
  video,
  isSupported,
  onPlay,
  onAddToQueue,
  onClose,
}: VideoDetailsSheetProps) {
  const { t } = useTranslation();
  const connection = useTvConnection();
  const fileStatus = useFileInfo(video)?.status;
  const resumePoint = useResumePoint(video.id);
  const isPlaying = usePlayingVideoId() === video.id;
  const hasRoomForPreview = !useIsShortWindow();

  function getPlayLabel() {
    if (isPlaying) return t("library.details.play");
    if (resumePoint) {
      return t("library.details.playFrom", { time: formatClockTime(resumePoint.positionMs) });
    }
    return t(isSupported ? "library.details.play" : "library.details.tryAnyway");
  }

  function closeAndRun(action: () => void) {
    onClose();
    action();
  }

  return (
    <Sheet title={getMediaTitle(video.fileName)} onClose={onClose}>
      {hasRoomForPreview && (
        <VideoPreview
          video={video}
          isPlaying={isPlaying}
          resumePoint={resumePoint}
          style={styles.preview}
        />
      )}
      <VideoProperties video={video} />
      {fileStatus === "missing" ? (
        <NoticeBanner
          icon="alert-circle-outline"
          tone="danger"
          title={t("library.details.missingTitle")}
          detail={t("library.details.missingDetail")}
        />
      ) : (
        <>
          {connection && !isSupported && (
            <NoticeBanner
              icon="warning-outline"
              tone="warning"
              title={t("library.details.unsupportedTitle", {
                tvName: connection.name,
                format: getVideoFormatName(video.fileName),
              })}
              detail={t("library.details.unsupportedDetail")}
            />
          )}
          {fileStatus === "inCloud" && (
            <NoticeBanner
              icon="cloud-download-outline"
              tone="accent"
              title={t("library.details.inCloudTitle")}
              detail={t("library.details.inCloudDetail")}
            />
          )}
          <View style={styles.actions}>
            <ActionButton
              compact
              icon="play"
              label={getPlayLabel()}
              onPress={() => closeAndRun(() => onPlay({ fromStart: false }))}
            />
            {(isPlaying || resumePoint !== undefined) && (
              <ActionButton
                compact
                variant="secondary"
                icon="play-skip-back"
                label={t("library.details.playFromStart")}
                onPress={() => closeAndRun(() => onPlay({ fromStart: true }))}
              />
            )}
            <ActionButton
              compact
              variant="secondary"
              icon="list"
              label={t("library.details.addToQueue")}
              onPress={() => closeAndRun(onAddToQueue)}
            />
          </View>
        </>
      )}
    </Sheet>
  );
}

function VideoProperties({ video }: { video: MediaAsset }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const fileInfo = useFileInfo(video);
  const properties = [
    ["resolution", video.width && video.height ? `${video.width} × ${video.height}` : null],
    ["size", fileInfo?.status === "available" ? formatByteSize(fileInfo.sizeBytes) : null],
    ["date", video.createdAt === null ? null : formatDateTime(video.createdAt)],
    ["format", getVideoFormatName(video.fileName)],
  ] as const;

  return (
    <View style={styles.properties}>
      {properties.map(([name, value], index) => (
        <View key={name} accessible style={index % 2 === 0 ? styles.leftCell : styles.rightCell}>
          <AppText variant="detail" color="mutedText">
            {t(`library.details.${name}`)}
          </AppText>
          <AppText variant="label">{value ?? t("library.details.unknown")}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { aspectRatio: 21 / 9 },
  properties: { flexDirection: "row", flexWrap: "wrap", rowGap: space.md, padding: space.xs },
  leftCell: { width: "70%", paddingRight: space.sm },
  rightCell: { width: "29%" },
  actions: { gap: space.sm },
});
