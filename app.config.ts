// Lets this file import TypeScript modules.
import "tsx/cjs";

import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";
import { darkPalette, lightPalette } from "./src/components/theme/tokens";

const APP_IDENTIFIER = "app.sofabeam";

const PERMISSION_TEXTS = {
  en: {
    NSLocalNetworkUsageDescription:
      "Sofabeam uses your Wi-Fi network to find your TV, control it and send it the videos and photos you choose.",
    NSPhotoLibraryUsageDescription:
      "Sofabeam shows your videos and photos so you can choose what to play on your TV. They go only to the TV and are never uploaded.",
  },
  "zh-Hans": {
    NSLocalNetworkUsageDescription:
      "Sofabeam 需要通过 Wi-Fi 网络查找和控制电视，并将你选择的视频和照片投放到电视上。",
    NSPhotoLibraryUsageDescription:
      "Sofabeam 需要显示你的视频和照片，以便你选择要在电视上播放的内容。它们只会发送到电视，绝不会上传。",
  },
};

const config: ExpoConfig = {
  name: "Sofabeam",
  slug: "sofabeam",
  scheme: "sofabeam",
  version,
  platforms: ["android", "ios"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  primaryColor: lightPalette.accent,
  icon: "./assets/icon.png",
  locales: {
    en: { ios: PERMISSION_TEXTS.en },
    "zh-Hans": { ios: PERMISSION_TEXTS["zh-Hans"] },
  },
  ios: {
    bundleIdentifier: APP_IDENTIFIER,
    supportsTablet: true,
    icon: { light: "./assets/icon.png", dark: "./assets/logo-dark.png" },
    // SSDP needs multicast. Apple grants this entitlement to a developer account on request.
    entitlements: { "com.apple.developer.networking.multicast": true },
    infoPlist: {
      ...PERMISSION_TEXTS.en,
      // The last type is for the permission check in src/platform/network/dnsSd.ts.
      NSBonjourServices: ["_googlecast._tcp", "_androidtvremote2._tcp", "_sofabeam._tcp"],
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APP_IDENTIFIER,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/monochrome-icon.png",
      backgroundColor: lightPalette.accent,
    },
    // The project template and the libraries declare these for features that the app does not use.
    blockedPermissions: [
      "android.permission.CHANGE_NETWORK_STATE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ],
  },
  plugins: [
    // The static server needs Android 9. TVs serve UPnP over plain HTTP, at arbitrary addresses.
    ["expo-build-properties", { android: { minSdkVersion: 28, usesCleartextTraffic: true } }],
    ["expo-dev-client", { addGeneratedScheme: false }],
    ["expo-localization", { supportedLocales: Object.keys(PERMISSION_TEXTS) }],
    [
      "expo-media-library",
      {
        granularPermissions: ["photo", "video"],
        savePhotosPermission: false,
        preventAutomaticLimitedAccessAlert: true,
      },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/logo.png",
        imageWidth: 192,
        backgroundColor: lightPalette.page,
        dark: { image: "./assets/logo-dark.png", backgroundColor: darkPalette.page },
      },
    ],
    "react-native-quick-crypto",
    ["./plugins/withCastService", { notificationIcon: "./assets/notification-icon.png" }],
  ],
};

export default config;
