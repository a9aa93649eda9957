import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "../../components/AppText";
import { Icon, type IconName } from "../../components/Icon";
import { SkeletonLines } from "../../components/library/Skeleton";
import { createThemedStyles, radius, type ColorName } from "../../components/theme";
import { CAPTION_MARGIN, MAX_CAPTION_FONT_SCALE, THUMBNAIL_ASPECT_RATIO } from "./tileMetrics";
import { useTileState, type TileNotice } from "./tileState";
import { VideoPreview } from "./VideoPreview";

const NOTICE_APPEARANCES: Record<TileNotice, { icon: IconName; color: ColorName }> = {
  missing: { icon: "alert-circle-outline", color: "danger" },
  unsupported: { icon: "warning-outline", color: "warning" },
  inCloud: { icon: "cloud-download-outline", color: "mutedText" },
};

function NoticeText({ notice }: { notice: TileNotice }) {
  const { t } = useTranslation();
  const { icon, color } = NOTICE_APPEARANCES[notice];
  return (
    <AppText variant="detail" color={color}>
      <Icon name={icon} size={13} color={color} /> {t(`library.tile.${notice}`)}
    </AppText>
  );
}

/** The preview and caption of the enclosing tile. */
export function VideoTileContent() {
  const styles = useStyles();
  const { video, title, formatName, sizeText, notice, isPlaying, resumePoint, selectionNumber } =
    useTileState();
  return (
    <>
      <VideoPreview
        video={video}
        isPlaying={isPlaying}
        resumePoint={resumePoint}
        selectionNumber={selectionNumber}
        style={styles.preview}
      />
      <AppText
        variant="label"
        color={isPlaying ? "accent" : "text"}
        numberOfLines={1}
        // Camera file names differ only at the end.
        ellipsizeMode="middle"
        maxFontSizeMultiplier={MAX_CAPTION_FONT_SCALE}
      >
        {title}
      </AppText>
      <AppText
        variant="detail"
        color="mutedText"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_CAPTION_FONT_SCALE}
      >
        {sizeText && `${sizeText} · `}
        {notice ? <NoticeText notice={notice} /> : formatName}
      </AppText>
    </>
  );
}

export function VideoTileSkeleton() {
  const styles = useStyles();
  return (
    <>
      <View style={[styles.preview, styles.skeletonPreview]} />
      <SkeletonLines />
    </>
  );
}

const useStyles = createThemedStyles((palette) => ({
  preview: { aspectRatio: THUMBNAIL_ASPECT_RATIO, marginBottom: CAPTION_MARGIN },
  skeletonPreview: { marginBottom: 10, borderRadius: radius.lg, backgroundColor: palette.muted },
}));
