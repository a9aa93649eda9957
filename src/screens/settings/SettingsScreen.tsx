import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { AdBanner } from "../../components/AdBanner";
import { Page, PageScrollView } from "../../components/Page";
import { PageHeader } from "../../components/PageHeader";
import { RowGroup } from "../../components/RowGroup";
import { SwitchRow } from "../../components/SwitchRow";
import { useCasting } from "../../features/casting/context";
import { useDeviceManager } from "../../features/devices/context";
import { useMirror } from "../../features/mirror/context";
import { useSetting, useSettingsStore } from "../../features/settings/context";
import {
  LANGUAGE_SETTINGS,
  MIRROR_QUALITIES,
  THEME_SETTINGS,
  TOUCHPAD_SENSITIVITIES,
} from "../../features/settings/types";
import { useSystem } from "../../shared/react/systemContext";
import { ClearDataRow, DisclosureRow, PickerRow, SegmentedRow } from "./SettingRows";

export function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { appInfo } = useSystem();
  const deviceManager = useDeviceManager();
  const { history } = useCasting();
  const canMirror = useMirror() !== null;
  const { updateSettings } = useSettingsStore();
  // Selected one by one, because the last tab is a setting too and changes on every tab switch.
  const settings = {
    autoReconnect: useSetting("autoReconnect"),
    mirrorQuality: useSetting("mirrorQuality"),
    haptics: useSetting("haptics"),
    touchpadSensitivity: useSetting("touchpadSensitivity"),
    theme: useSetting("theme"),
    language: useSetting("language"),
  };

  return (
    <Page
      header={<PageHeader title={t("common.tabs.Settings")} />}
      footer={<AdBanner placement="settings" />}
    >
      <PageScrollView>
        <RowGroup caption={t("settings.groups.casting")}>
          <SwitchRow
            icon="sync"
            title={t("settings.autoReconnect.title")}
            detail={t("settings.autoReconnect.detail")}
            value={settings.autoReconnect}
            onChange={(autoReconnect) => updateSettings({ autoReconnect })}
          />
          {canMirror && (
            <SegmentedRow
              icon="phone-portrait"
              title={t("settings.mirrorQuality")}
              values={MIRROR_QUALITIES}
              selectedValue={settings.mirrorQuality}
              getLabel={(quality) => t(`mirror.qualities.${quality}`)}
              onSelect={(mirrorQuality) => updateSettings({ mirrorQuality })}
            />
          )}
        </RowGroup>

        <RowGroup caption={t("settings.groups.remote")}>
          <SwitchRow
            icon="pulse"
            title={t("settings.haptics")}
            value={settings.haptics}
            onChange={(haptics) => updateSettings({ haptics })}
          />
          <SegmentedRow
            icon="finger-print"
            title={t("settings.touchpadSensitivity")}
            values={TOUCHPAD_SENSITIVITIES}
            selectedValue={settings.touchpadSensitivity}
            getLabel={String}
            onSelect={(touchpadSensitivity) => updateSettings({ touchpadSensitivity })}
          />
        </RowGroup>

        <RowGroup caption={t("settings.groups.appearance")}>
          <PickerRow
            icon="contrast"
            title={t("settings.theme.title")}
            values={THEME_SETTINGS}
            selectedValue={settings.theme}
            getLabel={(theme) => t(`settings.theme.${theme}`)}
            onSelect={(theme) => updateSettings({ theme })}
          />
          <PickerRow
            icon="language"
            title={t("settings.language.title")}
            values={LANGUAGE_SETTINGS}
            selectedValue={settings.language}
            getLabel={(language) => t(`settings.language.${language}`)}
            onSelect={(language) => updateSettings({ language })}
          />
        </RowGroup>

        <RowGroup caption={t("settings.groups.data")}>
          <ClearDataRow
            icon="tv-outline"
            action="clearDevices"
            onClear={deviceManager.forgetAllTvs}
          />
          <ClearDataRow icon="time-outline" action="clearHistory" onClear={history.clear} />
        </RowGroup>

        <RowGroup>
          <DisclosureRow
            icon="information-circle"
            title={t("settings.about.title")}
            detail={t("settings.about.version", { version: appInfo.version })}
            onPress={() => navigation.navigate("About")}
          />
        </RowGroup>
      </PageScrollView>
    </Page>
  );
}
