import { useTranslation } from "react-i18next";

import { useLibrary } from "../../features/library/context";
import { useMediaPermission } from "../../features/library/hooks";
import type { MediaType } from "../../features/library/types";
import { StatusMessage } from "../StatusMessage";
import { MEDIA_ICONS } from "./mediaIcons";

/** Says why an unfiltered grid is empty: the read failed, nothing is shared, or nothing exists. */
export function EmptyLibraryMessage({ type, hasFailed }: { type: MediaType; hasFailed: boolean }) {
  const { t } = useTranslation();
  const library = useLibrary();
  const isLimited = useMediaPermission(type) === "limited";

  if (hasFailed) {
    return (
      <StatusMessage
        icon="alert-circle-outline"
        iconColor="danger"
        title={t(`library.${type}.failedTitle`)}
        message={t("library.failedMessage")}
        action={{ label: t("common.retry"), onPress: () => void library.refresh() }}
      />
    );
  }
  if (isLimited) {
    return (
      <StatusMessage
        icon="eye-off-outline"
        title={t(`library.${type}.noneSharedTitle`)}
        message={t(`library.${type}.noneSharedMessage`)}
        action={{
          label: t("library.chooseMore"),
          onPress: () => void library.presentAccessPicker(type),
        }}
      />
    );
  }
  return (
    <StatusMessage
      icon={MEDIA_ICONS[type]}
      title={t(`library.${type}.emptyTitle`)}
      message={t(`library.${type}.emptyMessage`)}
      action={{ label: t("library.checkAgain"), onPress: () => void library.refresh() }}
    />
  );
}
