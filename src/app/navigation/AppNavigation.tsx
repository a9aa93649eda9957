import {
  NavigationContainer,
  useNavigationContainerRef,
  type Theme,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useMemo } from "react";
import { useTheme } from "react-native-paper";

import { fontFamily, type SofabeamTheme } from "../../components/theme";
import { useSetting } from "../../features/settings/context";
import { ConnectionOverlay } from "../../screens/devices/ConnectionOverlay";
import { MirrorScreen } from "../../screens/mirror/MirrorScreen";
import { NowPlayingScreen } from "../../screens/nowPlaying/NowPlayingScreen";
import { SessionNotices } from "../../screens/nowPlaying/SessionNotices";
import { OnboardingScreen } from "../../screens/onboarding/OnboardingScreen";
import { RemoteNotices } from "../../screens/remote/RemoteNotices";
import type { StackRoutes } from "../../screens/routes";
import { AboutScreen } from "../../screens/settings/AboutScreen";
import { VideoPickerScreen } from "../../screens/videoPicker/VideoPickerScreen";
import { TabNavigator } from "./TabNavigator";
import { useSessionLink } from "./useSessionLink";

const Stack = createNativeStackNavigator<StackRoutes>();

function createNavigationTheme({ dark, palette }: SofabeamTheme): Theme {
  return {
    dark,
    colors: {
      primary: palette.accent,
      background: palette.page,
      card: palette.card,
      text: palette.text,
      border: palette.line,
      notification: palette.danger,
    },
    fonts: {
      regular: { fontFamily: fontFamily.regular, fontWeight: "normal" },
      medium: { fontFamily: fontFamily.medium, fontWeight: "normal" },
      bold: { fontFamily: fontFamily.semibold, fontWeight: "normal" },
      heavy: { fontFamily: fontFamily.bold, fontWeight: "normal" },
    },
  };
}

export function AppNavigation({ onReady }: { onReady?(): void }) {
  const paperTheme = useTheme<SofabeamTheme>();
  const theme = useMemo(() => createNavigationTheme(paperTheme), [paperTheme]);
  const isOnboardingDone = useSetting("onboardingDone");
  const navigationRef = useNavigationContainerRef<StackRoutes>();
  useSessionLink(navigationRef);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={onReady}
    >
      <Stack.Navigator screenOptions={{ headerShown: false, freezeOnBlur: true }}>
        {isOnboardingDone ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="VideoPicker" component={VideoPickerScreen} />
            {/* A card that moves like a modal: iOS cannot show the pairing sheet over a real one. */}
            <Stack.Screen
              name="NowPlaying"
              component={NowPlayingScreen}
              options={{ animation: "slide_from_bottom", animationDuration: 250 }}
            />
            <Stack.Screen name="Mirror" component={MirrorScreen} />
            <Stack.Screen name="About" component={AboutScreen} />
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
      </Stack.Navigator>
      <ConnectionOverlay />
      <SessionNotices />
      <RemoteNotices />
    </NavigationContainer>
  );
}
