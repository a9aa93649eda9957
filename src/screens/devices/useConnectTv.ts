import type { BottomTabNavigationProp } from "@react-navigation/bottom-tabs";
import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";

import { useDeviceManager } from "../../features/devices/context";
import type { TabRoutes } from "../routes";

/** Connects to a TV, then returns to the tab that was used before Devices, or opens Cast. */
export function useConnectTv() {
  const manager = useDeviceManager();
  const navigation = useNavigation<BottomTabNavigationProp<TabRoutes, "Devices">>();
  return useCallback(
    async (tvId: string) => {
      const isConnected = await manager.connectTv(tvId);
      if (!isConnected || !navigation.isFocused()) return;
      const { history, routes } = navigation.getState();
      const previousRoute = routes.find((route) => route.key === history.at(-2)?.key);
      navigation.navigate(previousRoute?.name ?? "Cast");
    },
    [manager, navigation],
  );
}
