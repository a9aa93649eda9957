import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";

import { useToaster } from "../../components/Toast";
import { MAX_QUEUE_LENGTH } from "../../features/casting/types";
import { createSelection } from "../../features/library/selection";
import type { MediaAsset } from "../../features/library/types";
import { useStore } from "../../shared/react/useStore";

const BACK_ACTION_TYPES = ["GO_BACK", "POP"];

export type SelectMode = ReturnType<typeof useSelectMode>;

export function useSelectMode() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useToaster();
  const [isActive, setIsActive] = useState(false);
  const [selection] = useState(() => createSelection(MAX_QUEUE_LENGTH));
  const selectedVideos = useStore(selection);

  const exit = useCallback(() => {
    setIsActive(false);
    selection.clear();
  }, [selection]);

  /** Also enters select mode. */
  const toggleVideo = useCallback(
    (video: MediaAsset) => {
      setIsActive(true);
      if (!selection.toggleAsset(video)) {
        showToast(t("library.picker.queueFull", { limit: MAX_QUEUE_LENGTH }));
      }
    },
    [selection, showToast, t],
  );

  // The system's Back leaves select mode before it leaves the screen.
  usePreventRemove(isActive, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) exit();
    else navigation.dispatch(action);
  });

  const enter = () => setIsActive(true);
  return { isActive, selectedVideos, toggleVideo, clear: selection.clear, enter, exit };
}
