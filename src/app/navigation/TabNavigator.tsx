import {
  BottomTabBar,
  createBottomTabNavigator,
  type BottomTabBarProps,
} from "@react-navigation/bottom-tabs";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon } from "../../components/Icon";
import { MiniBar } from "../../components/miniBar/MiniBar";
import { textStyles, usePalette } from "../../components/theme";
import { useSettingsStore } from "../../features/settings/context";
import { TAB_NAMES } from "../../features/settings/types";
import { CastHubScreen } from "../../screens/castHub/CastHubScreen";
import { DevicesScreen } from "../../screens/devices/DevicesScreen";
import { RemoteScreen } from "../../screens/remote/RemoteScreen";
import type { TabRoutes } from "../../screens/routes";
import { SettingsScreen } from "../../screens/settings/SettingsScreen";

const TAB_BAR_HEIGHT = 56;

const TABS = {
  Devices: { component: DevicesScreen, icon: "tv" },
  Cast: { component: CastHubScreen, icon: "play-circle" },
  Remote: { component: RemoteScreen, icon: "keypad" },
  Settings: { component: SettingsScreen, icon: "settings" },
} as const;

const Tabs = createBottomTabNavigator<TabRoutes>();

function renderTabBar(props: BottomTabBarProps) {
  return (
    <>
      <MiniBar />
      <BottomTabBar {...props} />
    </>
  );
}

export function TabNavigator() {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const settings = useSettingsStore();
  return (
    <Tabs.Navigator
      initialRouteName={settings.getState().lastTab}
      backBehavior="history"
      tabBar={renderTabBar}
      screenListeners={({ route }) => ({
        focus: () => settings.updateSettings({ lastTab: route.name }),
      })}
      screenOptions={{
        headerShown: false,
        freezeOnBlur: true,
        tabBarActiveTintColor: palette.accent,
        tabBarInactiveTintColor: palette.mutedText,
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: textStyles.caption,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      {TAB_NAMES.map((name) => {
        const { component, icon } = TABS[name];
        return (
          <Tabs.Screen
            key={name}
            name={name}
            component={component}
            options={{
              title: t(`common.tabs.${name}`),
              tabBarIcon: ({ focused }) => (
                <Icon
                  name={focused ? icon : `${icon}-outline`}
                  size={24}
                  color={focused ? "accent" : "mutedText"}
                />
              ),
            }}
          />
        );
      })}
    </Tabs.Navigator>
  );
}
