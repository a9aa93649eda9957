/** Each scenario walks a fresh app through some screens and states, and captures each. */
import { i18n } from "../../src/i18n/instance";
import type { AppDriver } from "../browser/appDriver";

const { t } = i18n;

export interface ScenarioContext {
  app: AppDriver;
  /** The names of the default TVs, which differ in a run with long names. */
  getTvName(defaultName: string): string;
  openApp: AppDriver["open"];
  /** Clicks the first control whose accessible name starts with `name`. */
  clickControl(name: string, role?: "button" | "tab" | "radio" | "checkbox"): Promise<void>;
  captureScreen(fileName: string): Promise<void>;
}

async function openConnectedApp({ app, openApp, getTvName }: ScenarioContext) {
  await openApp();
  await app.connectTv(getTvName("Living room TV"));
  return getTvName("Living room TV");
}

async function captureOnboarding({ app, openApp, clickControl, captureScreen }: ScenarioContext) {
  await openApp({ settings: { onboardingDone: false }, isWifiOn: false });
  for (const panel of ["wifi", "permission", "independence"]) {
    await captureScreen(`onboarding-${panel}`);
    await clickControl(t(panel === "independence" ? "onboarding.start" : "onboarding.next"));
  }
  await captureScreen("devices-no-wifi");
  await clickControl(t("common.tabs.Cast"), "tab");
  await captureScreen("cast-no-tv");
  await clickControl(t("common.tabs.Remote"), "tab");
  await captureScreen("remote-no-tv");
  await app.simulation.setSwitches({ isWifiOn: true, localNetworkAccess: "denied" });
  await clickControl(t("common.tabs.Devices"), "tab");
  await captureScreen("devices-denied");
}

async function captureDevices(context: ScenarioContext) {
  const { app, getTvName, clickControl, captureScreen } = context;
  const name = await openConnectedApp(context);
  await clickControl(t("common.tabs.Devices"), "tab");
  await captureScreen("devices");
  await clickControl(t("devices.options.label", { name }));
  await captureScreen("devices-options");
  await clickControl(t("devices.options.rename"));
  await captureScreen("devices-rename");
  await clickControl(t("common.close"));
  await clickControl(getTvName("Bedroom"));
  await captureScreen("pairing-prompt");
  await clickControl(t("common.close"));
  await clickControl(t("common.tabs.Remote"), "tab");
  await captureScreen("remote-unpaired");
  await clickControl(t("common.tabs.Devices"), "tab");
  await clickControl(getTvName("Den Google TV"));
  await app.page.getByRole("textbox").fill("A1B2C3");
  await app.page.keyboard.press("Enter");
  await captureScreen("pairing-code");
}

async function captureVideo(context: ScenarioContext) {
  const { app, clickControl, captureScreen } = context;
  const tv = await openConnectedApp(context);
  await clickControl(t("castHub.video.title"));
  await captureScreen("video-picker");
  await clickControl(t("library.albums.chipLabel", { name: t("library.albums.all") }));
  await captureScreen("video-albums");
  await clickControl(t("common.close"));
  await clickControl("Desert road trip");
  await captureScreen("video-details");
  await clickControl(t("common.close"));
  await app.page.getByRole("searchbox").fill("volcano");
  await captureScreen("video-no-match");
  await clickControl(t("library.picker.clearFilters"));
  await clickControl(t("library.picker.select"));
  for (const title of ["Lake", "Sunset", "First snow"]) await clickControl(title, "checkbox");
  await captureScreen("video-select");

  await clickControl(t("library.picker.cast", { count: 3 }));
  for (const positionMs of [40_000, 70_000]) {
    await app.page.getByText(t("playback.status.playing", { tv })).waitFor();
    await app.simulation.seekTv(tv, positionMs);
    await captureScreen("now-playing");
    await clickControl(t("playback.next"));
  }
  await clickControl(t("playback.queue.title"));
  await captureScreen("now-playing-queue");
  await clickControl(t("common.close"));
  await app.simulation.setTvError(tv, true);
  await app.page.getByRole("button", { name: t("common.retry") }).waitFor();
  await captureScreen("now-playing-error");
  await app.simulation.setTvError(tv, false);
  await clickControl(t("common.stop"));
  await clickControl(t("common.goBack"));
  await captureScreen("cast");

  await clickControl("Sunset");
  await clickControl(t("playback.minimise"));
  await clickControl(t("common.tabs.Remote"), "tab");
  await app.page.getByRole("status").waitFor();
  await app.page.getByRole("status").waitFor({ state: "hidden" });
  await captureScreen("remote");
  await clickControl(t("remote.numbers"));
  await captureScreen("remote-numbers");
  await clickControl(t("common.close"));
  await clickControl(t("remote.touchpad"), "radio");
  await captureScreen("remote-touchpad");
}

async function capturePhotos(context: ScenarioContext) {
  const { app, clickControl, captureScreen } = context;
  await openConnectedApp(context);
  await clickControl(t("castHub.photo.title"));
  const tileIndexes = [0, 1, 2, 4, 5, 7, 8];
  for (const index of tileIndexes) await app.page.getByRole("checkbox").nth(index).click();
  await captureScreen("photo-picker");
  await clickControl(t("photos.picker.cast", { count: tileIndexes.length }));
  await clickControl(t("playback.next"));
  await app.page.getByRole("switch").click();
  await captureScreen("photo-viewer");
  await app.simulation.setSwitches({ isWifiOn: false });
  await captureScreen("photo-viewer-error");
  await clickControl(t("common.stop"));
  await clickControl(t("library.clearSelection"));
  for (const mediaPermission of ["limited", "undetermined", "denied"] as const) {
    await app.simulation.setSwitches({ mediaPermission });
    await captureScreen(`photo-picker-${mediaPermission}`);
  }
  await app.simulation.setSwitches({ mediaPermission: "granted", library: 0 });
  await captureScreen("photo-picker-empty");
}

async function captureMirror(context: ScenarioContext) {
  const { app, clickControl, captureScreen } = context;
  const tvName = await openConnectedApp(context);
  await clickControl(t("castHub.mirror.title"));
  await captureScreen("mirror");
  await clickControl(t("mirror.start"));
  await clickControl("Don’t allow");
  await captureScreen("mirror-refused");
  await clickControl(t("mirror.start"));
  await clickControl("Share screen");
  await app.page.getByText(t("mirror.status.live", { tvName })).first().waitFor();
  await captureScreen("mirror-live");
}

async function captureSettings(context: ScenarioContext) {
  const { app, openApp, getTvName, clickControl, captureScreen } = context;
  await openApp();
  await app.connectTv(getTvName("Kitchen display"));
  await clickControl(t("common.tabs.Remote"), "tab");
  await captureScreen("remote-basic");
  await clickControl(t("common.tabs.Settings"), "tab");
  await captureScreen("settings");
  await clickControl(t("settings.language.title"));
  await captureScreen("settings-language");
  await clickControl(t("common.close"));
  await clickControl(t("settings.clearHistory.title"));
  await captureScreen("settings-confirm");
  await clickControl(t("common.close"));
  await clickControl(t("settings.about.title"));
  await captureScreen("settings-about");
}

export const SCENARIOS = [
  captureOnboarding,
  captureDevices,
  captureVideo,
  capturePhotos,
  captureMirror,
  captureSettings,
];
