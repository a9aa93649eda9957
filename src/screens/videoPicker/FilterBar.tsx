import { memo } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { AlbumChip } from "../../components/library/AlbumChip";
import { FilterChip } from "../../components/library/FilterChip";
import { space } from "../../components/theme";
import { useLibrary } from "../../features/library/context";
import { useStore } from "../../shared/react/useStore";
import { SortChip } from "./SortChip";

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
