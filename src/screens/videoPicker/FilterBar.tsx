import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { ChoiceSheet } from "../../components/ChoiceSheet";
import { AlbumChip } from "../../components/library/AlbumChip";
import { FilterChip } from "../../components/library/FilterChip";
import { space } from "../../components/theme";
import { useLibrary } from "../../features/library/context";
import { VIDEO_SORT_ORDERS, type VideoSortOrder } from "../../features/library/videoQuery";
import { useStore } from "../../shared/react/useStore";

export const FilterBar = memo(function FilterBar() {
  const { t } = useTranslation();
  const { videos, videoViewOptions } = useLibrary();
  const { updateOptions } = videoViewOptions;
  const options = useStore(videoViewOptions);
  const [isSortSheetOpen, setIsSortSheetOpen] = useState(false);
  const getSortLabel = (sortOrder: VideoSortOrder) => t(`library.picker.sortOrders.${sortOrder}`);

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.bar}
        contentContainerStyle={styles.chips}
      >
        <AlbumChip
          catalog={videos}
          selectedAlbum={options.album}
          onSelect={(album) => updateOptions({ album })}
        />
        <FilterChip
          kind="menu"
          label={getSortLabel(options.sortOrder)}
          aria-label={t("library.picker.sortChipLabel", { name: getSortLabel(options.sortOrder) })}
          onPress={() => setIsSortSheetOpen(true)}
        />
        <FilterChip
          kind="toggle"
          label={t("library.picker.supportedOnly")}
          isActive={options.supportedOnly}
          onPress={() => updateOptions({ supportedOnly: !options.supportedOnly })}
        />
      </ScrollView>
      {isSortSheetOpen && (
        <ChoiceSheet
          title={t("library.picker.sortTitle")}
          values={VIDEO_SORT_ORDERS}
          selectedValue={options.sortOrder}
          getLabel={getSortLabel}
          onSelect={(sortOrder) => updateOptions({ sortOrder })}
          onClose={() => setIsSortSheetOpen(false)}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: space.sm, paddingHorizontal: space.gutter, paddingVertical: space.sm },
});
