import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { useCasting } from "../../features/casting/context";
import type { CastVideosRequest } from "../../features/casting/types";
import { useConnectTvToast } from "../useConnectTvToast";

/** Returns a function that casts and opens Now Playing, or says that no TV can and returns false. */
export function useCastVideos() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { videos } = useCasting();
  const showConnectTvToast = useConnectTvToast();

  return useCallback(
    (request: CastVideosRequest): boolean => {
      Keyboard.dismiss();
      if (videos.castVideos(request)) {
        navigation.navigate("NowPlaying");
        return true;
      }
      showConnectTvToast(t("library.picker.noTv"));
      return false;
    },
    [navigation, showConnectTvToast, t, videos],
  );
}
