import { useCallback, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { MediaThumbnail } from "../../components/library/MediaThumbnail";
import { Tappable } from "../../components/Tappable";
import { createThemedStyles, radius, space } from "../../components/theme";
import { getMediaTitle } from "../../features/library/mediaFormat";
import type { MediaAsset } from "../../features/library/types";
import type { PhotoListProps } from "./PhotoPager";

const CELL_SIZE = 64;
const LIST_PADDING = space.gutter - space.xs;

function getCellLayout(_photos: unknown, index: number) {
  return { index, length: CELL_SIZE, offset: LIST_PADDING + index * CELL_SIZE };
}

export function Filmstrip({ photos, currentIndex, onSelect }: PhotoListProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const listRef = useRef<FlatList<MediaAsset>>(null);
  const animated = !useReducedMotion();
  const centerCurrentPhoto = useCallback(() => {
    listRef.current?.scrollToIndex({ index: currentIndex, viewPosition: 0.5, animated });
  }, [currentIndex, animated]);
  useEffect(centerCurrentPhoto, [centerCurrentPhoto]);

  return (
    <FlatList
      ref={listRef}
      horizontal
      data={photos}
      extraData={currentIndex}
      getItemLayout={getCellLayout}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      onLayout={centerCurrentPhoto}
      style={styles.list}
      contentContainerStyle={styles.cells}
      renderItem={({ item, index }) => (
        <Tappable
          aria-label={t("photos.viewer.thumbnail", {
            number: index + 1,
            title: getMediaTitle(item.fileName),
          })}
          onPress={() => onSelect(index)}
          style={[styles.cell, index === currentIndex && styles.currentCell]}
        >
          <MediaThumbnail asset={item} style={styles.thumbnail} />
        </Tappable>
      )}
    />
  );
}

const useStyles = createThemedStyles((palette) => ({
  list: { flexGrow: 0, flexShrink: 0 },
  cells: { flexGrow: 1, justifyContent: "center", paddingHorizontal: LIST_PADDING },
  cell: {
    width: CELL_SIZE,
    height: CELL_SIZE,
    padding: 2,
    borderRadius: radius.md,
    borderWidth: 2,
    borderColor: "transparent",
    opacity: 0.75,
  },
  currentCell: { borderColor: palette.accent, opacity: 1 },
  thumbnail: { flex: 1, borderRadius: radius.sm },
}));
