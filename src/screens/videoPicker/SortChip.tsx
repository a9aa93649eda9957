import { memo, useCallback, useState } from "react";
import { useTranslation } from "react-i18next";

import { ChoiceSheet } from "../../components/ChoiceSheet";
import { FilterChip } from "../../components/library/FilterChip";
import { useLibrary } from "../../features/library/context";
import {
  getSortedVideos,
  VIDEO_SORT_ORDERS,
  type VideoSortOrder,
} from "../../features/library/videoQuery";
import { useStore } from "../../shared/react/useStore";

/** Names the sort order and opens the sheet that changes it. */
export function SortChip() {
  const { t } = useTranslation();
  const sortOrder = useStore(useLibrary().videoViewOptions, (options) => options.sortOrder);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = useCallback(() => setIsSheetOpen(false), []);
  const name = t(`library.picker.sortOrders.${sortOrder}`);
  return (
    <>
      <FilterChip
        kind="menu"
        label={name}
        aria-label={t("library.picker.sortChipLabel", { name })}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <SortSheet onClose={closeSheet} />}
    </>
  );
}

/** Reads the options without subscribing, so a selection does not re-render the closing sheet. */
const SortSheet = memo(function SortSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const { videos, videoViewOptions } = useLibrary();
  const options = videoViewOptions.getState();

  /** Sorts after the press feedback has rendered, so that the result is memoised at the release. */
  function precomputeSort(sortOrder: VideoSortOrder) {
    const { assets } = videos.getIndex(options.album?.id).getState();
    setTimeout(() => getSortedVideos(assets, sortOrder), 0);
  }

  return (
    <ChoiceSheet
      title={t("library.picker.sortTitle")}
      values={VIDEO_SORT_ORDERS}
      selectedValue={options.sortOrder}
      getLabel={(sortOrder) => t(`library.picker.sortOrders.${sortOrder}`)}
      onPressIn={precomputeSort}
      onSelect={(sortOrder) => videoViewOptions.updateOptions({ sortOrder })}
      onClose={onClose}
    />
  );
});
