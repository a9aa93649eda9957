import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { MediaThumbnail } from "../../components/library/MediaThumbnail";
import { SelectionMark } from "../../components/library/SelectionMark";
import { Tappable } from "../../components/Tappable";
import { createThemedStyles } from "../../components/theme";
import { useToaster } from "../../components/Toast";
import { getMediaTitle } from "../../features/library/mediaFormat";
import { getSelectionNumber, type Selection } from "../../features/library/selection";
import type { MediaAsset } from "../../features/library/types";
import { MAX_PHOTO_COUNT } from "../../features/photos/photoCaster";
import { useStore } from "../../shared/react/useStore";

interface PhotoTileProps {
  photo: MediaAsset;
  selection: Selection;
}

export const PhotoTile = memo(function PhotoTile({ photo, selection }: PhotoTileProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { showToast } = useToaster();
  const number = useStore(selection, (photos) => getSelectionNumber(photos, photo.id));
  const title = getMediaTitle(photo.fileName);

  function togglePhoto() {
    if (selection.toggleAsset(photo)) return;
    showToast(t("photos.picker.limitReached", { limit: MAX_PHOTO_COUNT }));
  }

  return (
    <Tappable
      role="checkbox"
      aria-checked={number !== null}
      aria-label={number === null ? title : `${title}, ${t("library.selectionNumber", { number })}`}
      onPress={togglePhoto}
    >
      <MediaThumbnail asset={photo} style={styles.square}>
        <SelectionMark selectionNumber={number} />
      </MediaThumbnail>
    </Tappable>
  );
});

export function PhotoTileSkeleton() {
  return <View style={useStyles().square} />;
}

const useStyles = createThemedStyles((palette) => ({
  square: { aspectRatio: 1, backgroundColor: palette.muted },
}));
