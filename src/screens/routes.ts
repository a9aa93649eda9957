import type { NavigatorScreenParams } from "@react-navigation/native";

import type { TabName } from "../features/settings/types";

export type TabRoutes = Record<TabName, undefined>;

export type StackRoutes = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  VideoPicker: undefined;
  NowPlaying: undefined;
  PhotoPicker: undefined;
  PhotoViewer: undefined;
  Mirror: undefined;
  About: undefined;
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types useNavigation()
    interface RootParamList extends StackRoutes {}
  }
}
