import { useTranslation } from "react-i18next";

import { BackButton, PageHeader } from "../../components/PageHeader";
import { TextButton } from "../../components/TextButton";
import { useLibrary } from "../../features/library/context";
import { useCanReadMedia } from "../../features/library/hooks";
import { useStore } from "../../shared/react/useStore";
import type { SelectMode } from "./useSelectMode";

export function PickerHeader({ selectMode }: { selectMode: SelectMode }) {
  const { t } = useTranslation();
  const canReadVideos = useCanReadMedia("video");
  const count = selectMode.selectedVideos.length;

  if (!selectMode.isActive) {
    return (
      <PageHeader
        title={t("library.picker.title")}
        left={<BackButton />}
        right={canReadVideos && <SelectButton onPress={selectMode.enter} />}
      />
    );
  }
  return (
    <PageHeader
      title={count === 0 ? t("library.picker.selectTitle") : t("library.selectedCount", { count })}
      left={<TextButton label={t("common.cancel")} onPress={selectMode.exit} />}
      right={
        <TextButton
          label={t("library.clearSelection")}
          disabled={count === 0}
          onPress={selectMode.clear}
        />
      }
    />
  );
}

function SelectButton({ onPress }: { onPress(): void }) {
  const { t } = useTranslation();
  const hasVideos = useStore(useLibrary().videos.getIndex(), ({ assets }) => assets.length > 0);
  return hasVideos && <TextButton label={t("library.picker.select")} onPress={onPress} />;
}
