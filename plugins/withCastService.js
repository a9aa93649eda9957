const { copyFile, mkdir } = require("node:fs/promises");
const path = require("node:path");

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require("expo/config-plugins");

const SERVICE_NAME = "com.asterinet.react.bgactions.RNBackgroundActionsTask";

const PERMISSIONS = [
  "android.permission.FOREGROUND_SERVICE",
  "android.permission.FOREGROUND_SERVICE_CONNECTED_DEVICE",
  // The connectedDevice type requires at least one networking permission such as this one.
  "android.permission.CHANGE_WIFI_MULTICAST_STATE",
  "android.permission.POST_NOTIFICATIONS",
  "android.permission.WAKE_LOCK",
];

/** @type {import("expo/config-plugins").ConfigPlugin} */
const withServiceType = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    const otherServices = (application.service ?? []).filter(
      (service) => service.$["android:name"] !== SERVICE_NAME,
    );
    // Unlike dataSync, connectedDevice has no time limit.
    const castService = {
      $: {
        "android:name": SERVICE_NAME,
        "android:exported": "false",
        "android:foregroundServiceType": "connectedDevice",
      },
    };
    application.service = [...otherServices, castService];
    return manifestConfig;
  });

/** @type {import("expo/config-plugins").ConfigPlugin<string>} */
const withNotificationIcon = (config, iconPath) =>
  withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      const outputDirectory = path.join(platformProjectRoot, "app/src/main/res/drawable-xxxhdpi");
      await mkdir(outputDirectory, { recursive: true });
      await copyFile(
        path.resolve(projectRoot, iconPath),
        path.join(outputDirectory, "notification_icon.png"),
      );
      return modConfig;
    },
  ]);

/**
 * Configures the foreground service of react-native-background-actions, which has no plugin.
 * `notificationIcon` is the path of a 96×96 white-on-transparent PNG.
 *
 * @type {import("expo/config-plugins").ConfigPlugin<{ notificationIcon: string }>}
 */
module.exports = function withCastService(config, { notificationIcon }) {
  config = AndroidConfig.Permissions.withPermissions(config, PERMISSIONS);
  config = withServiceType(config);
  return withNotificationIcon(config, notificationIcon);
};
