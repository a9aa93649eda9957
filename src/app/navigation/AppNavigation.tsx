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
import { PhotoPickerScreen } from "../../screens/photoPicker/PhotoPickerScreen";
import { PhotoNotices } from "../../screens/photoViewer/PhotoNotices";
import { PhotoViewerScreen } from "../../screens/photoViewer/PhotoViewerScreen";
import { RemoteNotices } from "../../screens/remote/RemoteNotices";
import type { StackRoutes } from "../../screens/routes";
import { AboutScreen } from "../../screens/settings/AboutScreen";
import { VideoPickerScreen } from "../../screens/videoPicker/VideoPickerScreen";
import { TabNavigator } from "./TabNavigator";
import { useSessionLink } from "./useSessionLink";

const Stack = createNativeStackNavigator<StackRoutes>();

const SCREEN_OPTIONS = {
  headerShown: false,
  freezeOnBlur: true,
  // On iOS 26 a swipe anywhere goes back by default, which would capture sliders and photo swipes.
  fullScreenGestureEnabled: false,
};

/** A card that moves like a modal: iOS cannot show the pairing sheet over a real one. */
const NOW_PLAYING_OPTIONS = {
  animation: "slide_from_bottom",
  animationDuration: 250,
  // The seek bar's thumb starts inside the area of iOS's edge swipe.
  gestureEnabled: false,
} as const;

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
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {isOnboardingDone ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="VideoPicker" component={VideoPickerScreen} />
            <Stack.Screen
              name="NowPlaying"
              component={NowPlayingScreen}
              options={NOW_PLAYING_OPTIONS}
            />
            <Stack.Screen name="PhotoPicker" component={PhotoPickerScreen} />
            <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
            <Stack.Screen name="Mirror" component={MirrorScreen} />
            <Stack.Screen name="About" component={AboutScreen} />
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
      </Stack.Navigator>
      <ConnectionOverlay />
      <SessionNotices />
      <PhotoNotices />
      <RemoteNotices />
    </NavigationContainer>
  );
}
