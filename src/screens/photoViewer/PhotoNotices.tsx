import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { useToaster } from "../../components/Toast";
import { usePhotoCaster } from "../../features/photos/context";

/** Shows a toast for a skipped photo on any screen, since a slideshow runs without the viewer. */
export function PhotoNotices() {
  const { t } = useTranslation();
  const { showToast } = useToaster();
  const { skippedPhotos } = usePhotoCaster();
  useEffect(
    () => skippedPhotos.subscribe((title) => showToast(t("photos.viewer.skipped", { title }))),
    [skippedPhotos, showToast, t],
  );
  return null;
}
