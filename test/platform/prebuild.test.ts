import { execFile } from "node:child_process";
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";

import plist from "@expo/plist";
import { AndroidConfig } from "expo/config-plugins.js";
import { afterAll, beforeAll, describe, expect, it } from "vitest";

import { PROTOCOLS } from "../../src/tv/protocols";

const PROJECT_ROOT = path.resolve(__dirname, "../..");
const PREBUILD_INPUTS = ["app.config.ts", "package.json", "assets", "plugins", "src"];
const PREBUILD_TIMEOUT_MS = 300_000;

const scratchDirectory = mkdtempSync(path.join(tmpdir(), "sofabeam-prebuild-"));
const getScratchPath = (relativePath: string) => path.join(scratchDirectory, relativePath);
const readOutput = (relativePath: string) => readFileSync(getScratchPath(relativePath), "utf8");

let androidManifest: AndroidConfig.Manifest.AndroidManifest;

beforeAll(async () => {
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_ROOT, input), getScratchPath(input), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_ROOT, "node_modules"), getScratchPath("node_modules"), "junction");
  const prebuildArguments = ["node_modules/expo/bin/cli", "prebuild", "--no-install"];
  await promisify(execFile)(
    process.execPath,
    [...prebuildArguments, "--template", "./node_modules/expo/template.tgz"],
    {
      cwd: scratchDirectory,
      env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    },
  );
  androidManifest = await AndroidConfig.Manifest.readAndroidManifestAsync(
    getScratchPath("android/app/src/main/AndroidManifest.xml"),
  );
}, PREBUILD_TIMEOUT_MS);

afterAll(() => rmSync(scratchDirectory, { recursive: true }));

describe("Android project", () => {
  const getApplication = () => AndroidConfig.Manifest.getMainApplicationOrThrow(androidManifest);

  function listPermissions({ isRemoved }: { isRemoved: boolean }) {
    return (androidManifest.manifest["uses-permission"] ?? [])
      .filter(({ $ }) => ($["tools:node"] === "remove") === isRemoved)
      .map(({ $ }) => $["android:name"].replace("android.permission.", ""));
  }

  it("requests only the permissions that the app uses", () => {
    expect(listPermissions({ isRemoved: false })).toEqual([
      "CHANGE_WIFI_MULTICAST_STATE",
      "FOREGROUND_SERVICE",
      "FOREGROUND_SERVICE_CONNECTED_DEVICE",
      "INTERNET",
      "POST_NOTIFICATIONS",
      "READ_EXTERNAL_STORAGE",
      "READ_MEDIA_IMAGES",
      "READ_MEDIA_VIDEO",
      "READ_MEDIA_VISUAL_USER_SELECTED",
      "VIBRATE",
      "WAKE_LOCK",
    ]);
  });

  it("removes the unused permissions that libraries declare", () => {
    expect(listPermissions({ isRemoved: true })).toEqual([
      "CHANGE_NETWORK_STATE",
      "SYSTEM_ALERT_WINDOW",
      "WRITE_EXTERNAL_STORAGE",
    ]);
  });

  it("declares the type of the cast service", () => {
    expect(getApplication().service?.[0]?.$).toMatchObject({
      "android:name": "com.asterinet.react.bgactions.RNBackgroundActionsTask",
      "android:foregroundServiceType": "connectedDevice",
    });
  });

  it("contains the notification icon", () => {
    const iconPath = "android/app/src/main/res/drawable-xxxhdpi/notification_icon.png";
    expect(existsSync(getScratchPath(iconPath))).toBe(true);
  });

  it("opens the notification's deep link", () => {
    expect(AndroidConfig.Scheme.getSchemesFromManifest(androidManifest)).toEqual(["sofabeam"]);
  });

  it("disables backups", () => {
    expect(getApplication().$["android:allowBackup"]).toBe("false");
  });

  it("allows the plain HTTP that UPnP uses", () => {
    expect(getApplication().$["android:usesCleartextTraffic"]).toBe("true");
  });

  it("requires the API level that the static server needs", () => {
    expect(readOutput("android/gradle.properties")).toContain("android.minSdkVersion=28");
  });
});

describe("iOS project", () => {
  const USAGE_KEYS = ["NSLocalNetworkUsageDescription", "NSPhotoLibraryUsageDescription"];
  const readInfoPlist = () => plist.parse(readOutput("ios/Sofabeam/Info.plist"));

  it("declares only the local network and photo library permissions", () => {
    const keys = Object.keys(readInfoPlist());
    expect(keys.filter((key) => key.endsWith("UsageDescription"))).toEqual(USAGE_KEYS);
  });

  it.each(USAGE_KEYS)("explains %s in English", (key) => {
    expect(readInfoPlist()[key]).toMatch(/^Sofabeam .+ TV/);
  });

  it.each(USAGE_KEYS)("explains %s in Chinese", (key) => {
    const strings = readOutput("ios/Sofabeam/Supporting/zh-Hans.lproj/InfoPlist.strings");
    expect(strings).toMatch(new RegExp(`${key} = ".+电视.+";`));
  });

  it("lists every DNS-SD service type that the app browses", () => {
    const serviceTypes = PROTOCOLS.flatMap(({ discovery }) =>
      discovery.kind === "dnsSd" ? [`_${discovery.serviceType}._tcp`] : [],
    );
    // expo-dev-client adds its own type and strips it from release builds.
    expect(readInfoPlist().NSBonjourServices).toEqual([
      ...serviceTypes,
      "_sofabeam._tcp",
      "_expo._tcp",
    ]);
  });

  it("allows plain HTTP on the local network only", () => {
    expect(readInfoPlist().NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });

  it("has the multicast entitlement and no other", () => {
    expect(plist.parse(readOutput("ios/Sofabeam/Sofabeam.entitlements"))).toEqual({
      "com.apple.developer.networking.multicast": true,
    });
  });

  it("follows the system appearance", () => {
    expect(readInfoPlist().UIUserInterfaceStyle).toBe("Automatic");
  });
});
