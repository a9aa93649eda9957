import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { EmptyLibraryMessage } from "../../components/library/EmptyLibraryMessage";
import { LimitedAccessBanner } from "../../components/library/LimitedAccessBanner";
import { StatusMessage } from "../../components/StatusMessage";
import { space } from "../../components/theme";
import { useLibrary } from "../../features/library/context";
import type { VideoList } from "./useVideoList";

interface ListSummaryProps {
  isSelecting: boolean;
  isLoading: boolean;
  shownCount: number;
  /** Null while Supported only is off. */
  hiddenCount: number | null;
}

export const ListSummary = memo(function ListSummary(props: ListSummaryProps) {
  const { isSelecting, isLoading, shownCount, hiddenCount } = props;
  const { t } = useTranslation();

  function getSummaryText() {
    if (isSelecting) return t("library.picker.selectHint");
    if (isLoading) return t("library.counting");
    const shownText = t("library.video.count", { count: shownCount });
    if (hiddenCount === null) return shownText;
    if (hiddenCount === 0) return `${shownText} · ${t("library.picker.noneHidden")}`;
    return `${shownText} · ${t("library.picker.hiddenCount", { count: hiddenCount })}`;
  }

  return (
    <View style={styles.summary}>
      <LimitedAccessBanner type="video" />
      <AppText aria-live="polite" variant="detail" color="mutedText">
        {getSummaryText()}
      </AppText>
    </View>
  );
});

export function EmptyListMessage({
  list,
  onClearSearch,
}: {
  list: VideoList;
  onClearSearch(): void;
}) {
  const { t } = useTranslation();
  const { videoViewOptions } = useLibrary();
  const { status, options, unfilteredCount, hiddenCount } = list;
  const { album } = options;

  if (status === "failed" || (unfilteredCount === 0 && !album)) {
    return <EmptyLibraryMessage type="video" hasFailed={status === "failed"} />;
  }

  function getReason() {
    if (hiddenCount > 0) return t("library.picker.allHiddenMessage", { count: hiddenCount });
    if (unfilteredCount === 0 && album)
      return t("library.picker.emptyAlbumMessage", { name: album.name });
    return t("library.picker.noMatchMessage");
  }

  function clearFilters() {
    onClearSearch();
    videoViewOptions.updateOptions({ album: null, supportedOnly: false });
  }

  return (
    <View style={styles.noMatch}>
      <StatusMessage
        icon="search-outline"
        title={t("library.picker.noMatchTitle")}
        message={getReason()}
        action={{ label: t("library.picker.clearFilters"), onPress: clearFilters }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.md, paddingHorizontal: space.gutter, paddingBottom: 10 },
  // At the top instead of centred, to stay clear of the keyboard.
  noMatch: { paddingTop: space.sm },
});
