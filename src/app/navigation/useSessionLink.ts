import type { NavigationContainerRef } from "@react-navigation/native";
import { useEffect } from "react";
import { Linking } from "react-native";

import { useCasting } from "../../features/casting/context";
import { SESSION_URL } from "../../features/casting/services";
import { SESSION_ROUTES } from "../../features/casting/sessionRoutes";
import type { StackRoutes } from "../../screens/routes";

/** Opens the screen of the active session when its notification is tapped. */
export function useSessionLink(navigation: NavigationContainerRef<StackRoutes>): void {
  const { engine } = useCasting();
  useEffect(() => {
    function openUrl(url: string | null) {
      const session = engine.session.getState();
      if (url !== SESSION_URL || !session) return;
      navigation.navigate(SESSION_ROUTES[session.kind], undefined, { pop: true });
    }
    void Linking.getInitialURL().then(openUrl);
    const subscription = Linking.addEventListener("url", ({ url }) => openUrl(url));
    return () => subscription.remove();
  }, [engine, navigation]);
}
