import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { ChoiceSheet } from "../../components/ChoiceSheet";
import { AlbumChip } from "../../components/library/AlbumChip";
import { FilterChip } from "../../components/library/FilterChip";
import { space } from "../../components/theme";
import { useLibrary } from "../../features/library/context";
import {
  getSortedVideos,
  VIDEO_SORT_ORDERS,
  type VideoSortOrder,
} from "../../features/library/videoQuery";
import { useStore } from "../../shared/react/useStore";

/** Each chip subscribes to its own option, so a change re-renders that chip alone. */
export const FilterBar = memo(function FilterBar() {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      <VideoAlbumChip />
      <SortChip />
      <SupportedOnlyChip />
    </ScrollView>
  );
});

function VideoAlbumChip() {
  const { videos, videoViewOptions } = useLibrary();
  const selectedAlbum = useStore(videoViewOptions, (options) => options.album);
  return (
    <AlbumChip
      catalog={videos}
      selectedAlbum={selectedAlbum}
      onSelect={(album) => videoViewOptions.updateOptions({ album })}
    />
  );
}

function SortChip() {
  const { t } = useTranslation();
  const { videos, videoViewOptions } = useLibrary();
  const selectedOrder = useStore(videoViewOptions, (options) => options.sortOrder);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const getSortLabel = (sortOrder: VideoSortOrder) => t(`library.picker.sortOrders.${sortOrder}`);
  const selectedLabel = getSortLabel(selectedOrder);

  /** Sorts during the press, so that the result is memoised by the time of the release. */
  function precomputeSort(sortOrder: VideoSortOrder) {
    const index = videos.getIndex(videoViewOptions.getState().album?.id);
    getSortedVideos(index.getState().assets, sortOrder);
  }

  return (
    <>
      <FilterChip
        kind="menu"
        label={selectedLabel}
        aria-label={t("library.picker.sortChipLabel", { name: selectedLabel })}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ChoiceSheet
          title={t("library.picker.sortTitle")}
          values={VIDEO_SORT_ORDERS}
          selectedValue={selectedOrder}
          getLabel={getSortLabel}
          onPressIn={precomputeSort}
          onSelect={(sortOrder) => videoViewOptions.updateOptions({ sortOrder })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

function SupportedOnlyChip() {
  const { t } = useTranslation();
  const { videoViewOptions } = useLibrary();
  const supportedOnly = useStore(videoViewOptions, (options) => options.supportedOnly);
  return (
    <FilterChip
      kind="toggle"
      label={t("library.picker.supportedOnly")}
      isActive={supportedOnly}
      onPress={() => videoViewOptions.updateOptions({ supportedOnly: !supportedOnly })}
    />
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: space.sm, paddingHorizontal: space.gutter, paddingVertical: space.sm },
});
