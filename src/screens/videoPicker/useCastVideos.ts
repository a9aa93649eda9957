import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { useToaster } from "../../components/Toast";
import { useCasting } from "../../features/casting/context";
import type { CastVideosRequest } from "../../features/casting/types";

/** Returns a function that casts and opens Now Playing, or says that no TV can and returns false. */
export function useCastVideos() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { videos } = useCasting();
  const { showToast } = useToaster();

  return useCallback(
    (request: CastVideosRequest): boolean => {
      Keyboard.dismiss();
      if (videos.castVideos(request)) {
        navigation.navigate("NowPlaying");
        return true;
      }
      showToast(t("library.picker.noTv"), {
        label: t("common.tabs.Devices"),
        onPress: () => navigation.navigate("Tabs", { screen: "Devices" }, { pop: true }),
      });
      return false;
    },
    [navigation, showToast, t, videos],
  );
}
