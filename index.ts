// Hermes lacks Intl.PluralRules, which i18next needs.
import "intl-pluralrules";

import AsyncStorage from "@react-native-async-storage/async-storage";
import { registerRootComponent } from "expo";
import * as SplashScreen from "expo-splash-screen";
import { createElement } from "react";
import { Platform } from "react-native";

import { App } from "./src/app/App";
import type { Services } from "./src/app/services";
import { nativeCrypto } from "./src/platform/crypto";
import { addAutoRestart } from "./src/platform/fileServer/autoRestart";
import { createFileServer } from "./src/platform/fileServer/fileServer";
import { createForegroundService } from "./src/platform/foregroundService";
import { haptics } from "./src/platform/haptics";
import { androidAssetReader } from "./src/platform/media/androidAssetReader";
import { createIosAssetReader } from "./src/platform/media/iosAssetReader";
import { createMediaLibrary } from "./src/platform/media/mediaLibrary";
import { createPhotoConverter } from "./src/platform/media/photoConverter";
import { localNetworkPermission } from "./src/platform/network/dnsSd";
import { nativeNetwork } from "./src/platform/network/nativeNetwork";
import { createScreenCapture } from "./src/platform/screenCapture";
import { screenWakeLock } from "./src/platform/screenWakeLock";
import { secretStorage } from "./src/platform/secretStorage";
import { createSystemServices, setSystemTheme } from "./src/platform/system";
import { createDeviceGateway } from "./src/tv/createDeviceGateway";
import { createLiveStreamServer } from "./src/tv/live/liveStreamServer";

void SplashScreen.preventAutoHideAsync();

const isAndroid = Platform.OS === "android";
const io = { network: nativeNetwork, crypto: nativeCrypto };
const assetReader = isAndroid ? androidAssetReader : createIosAssetReader();
const fileServer = createFileServer(assetReader);
const system = createSystemServices();

const services: Services = {
  ...system,
  gateway: createDeviceGateway(io),
  storage: AsyncStorage,
  secrets: secretStorage,
  localNetworkPermission,
  mediaLibrary: createMediaLibrary(assetReader, nativeCrypto.getRandomBytes),
  fileServer: isAndroid ? fileServer : addAutoRestart(fileServer, nativeNetwork, system),
  photoConverter: createPhotoConverter(assetReader),
  backgroundTask: isAndroid ? createForegroundService() : screenWakeLock,
  haptics,
  getRandomBytes: nativeCrypto.getRandomBytes,
  setSystemTheme,
  mirror: isAndroid
    ? { screenCapture: createScreenCapture(), liveStreamServer: createLiveStreamServer(io) }
    : undefined,
};

registerRootComponent(() => createElement(App, { services, onReady: SplashScreen.hide }));
