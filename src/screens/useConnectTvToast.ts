import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";

import { useToaster } from "../components/Toast";

/** Returns a function that shows a toast whose action opens Devices. */
export function useConnectTvToast() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useToaster();
  return useCallback(
    (message: string) =>
      showToast(message, {
        label: t("common.tabs.Devices"),
        onPress: () => navigation.navigate("Tabs", { screen: "Devices" }, { pop: true }),
      }),
    [navigation, showToast, t],
  );
}
