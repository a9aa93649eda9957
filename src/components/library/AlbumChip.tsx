import { useState } from "react";
import { useTranslation } from "react-i18next";

import { AlbumSheet, type AlbumChoiceProps } from "./AlbumSheet";
import { FilterChip } from "./FilterChip";

/** Names the selected album and opens the sheet that changes it. */
export function AlbumChip(choiceProps: AlbumChoiceProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const name = choiceProps.selectedAlbum?.name ?? t("library.albums.all");
  return (
    <>
      <FilterChip
        kind="menu"
        label={name}
        aria-label={t("library.albums.chipLabel", { name })}
        isActive={choiceProps.selectedAlbum !== null}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <AlbumSheet {...choiceProps} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
