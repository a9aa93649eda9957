import { useTranslation } from "react-i18next";

import { useLibrary } from "../../features/library/context";
import { useMediaPermission } from "../../features/library/hooks";
import type { MediaType } from "../../features/library/types";
import { NoticeBanner } from "../NoticeBanner";

/** Renders nothing unless the system shares only part of the library. */
export function LimitedAccessBanner({ type }: { type: MediaType }) {
  const { t } = useTranslation();
  const library = useLibrary();
  if (useMediaPermission(type) !== "limited") return null;
  return (
    <NoticeBanner
      icon="eye-off-outline"
      tone="accent"
      title={t("library.limitedTitle")}
      detail={t(`library.${type}.limitedDetail`)}
      action={{
        label: t("library.chooseMore"),
        onPress: () => void library.presentAccessPicker(type),
      }}
    />
  );
}
