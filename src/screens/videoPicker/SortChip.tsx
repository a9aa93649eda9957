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

/** A selection dismisses the sheet, so it has no need to subscribe and re-render with the grid. */
const SortSheet = memo(function SortSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const { videos, videoViewOptions } = useLibrary();
  const options = videoViewOptions.getState();

  /** Sorts during the press, so that the result is memoised by the time of the release. */
  function precomputeSort(sortOrder: VideoSortOrder) {
    getSortedVideos(videos.getIndex(options.album?.id).getState().assets, sortOrder);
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
