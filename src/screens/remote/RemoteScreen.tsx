import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "../../components/AppText";
import { NoticeBanner } from "../../components/NoticeBanner";
import { Page, PageScrollView } from "../../components/Page";
import { PageHeader } from "../../components/PageHeader";
import { SegmentedControl } from "../../components/SegmentedControl";
import { StatusMessage } from "../../components/StatusMessage";
import { useDeviceManager } from "../../features/devices/context";
import { useTvConnection } from "../../features/devices/hooks";
import { getRemoteMode } from "../../features/remote/availability";
import { useRemote } from "../../features/remote/context";
import { useVolumeMode } from "../../features/remote/hooks";
import { ignoreError } from "../../shared/async";
import { ButtonPanel } from "./ButtonPanel";
import { KeyButton } from "./KeyButton";
import { TouchpadPanel } from "./TouchpadPanel";

const INPUT_MODES = ["buttons", "touchpad"] as const;

export function RemoteScreen() {
  const { t } = useTranslation();
  const mode = getRemoteMode(useTvConnection());
  const [inputMode, setInputMode] = useState<(typeof INPUT_MODES)[number]>("buttons");
  // A scroll view claims a vertical swipe sooner than the touchpad does.
  const isTouchpadActive = inputMode === "touchpad" && mode === "full";
  const powerButton = mode !== "none" && (
    <KeyButton remoteKey="POWER" iconSize={22} color="danger" fill="dangerFill" />
  );
  return (
    <Page
      toastEdge="top"
      header={<PageHeader title={t("common.tabs.Remote")} right={powerButton} />}
    >
      <PageScrollView alwaysBounceVertical={false} scrollEnabled={!isTouchpadActive}>
        {mode === "none" ? (
          <NoTvMessage />
        ) : (
          <>
            <SegmentedControl
              label={t("remote.inputMode")}
              values={INPUT_MODES}
              selectedValue={inputMode}
              getLabel={(value) => t(`remote.${value}`)}
              onSelect={(value) => setInputMode(value)}
            />
            {mode === "unpaired" && <PairingOffer />}
            {mode === "basic" && <BasicRemoteNote />}
            {inputMode === "buttons" ? <ButtonPanel /> : <TouchpadPanel />}
          </>
        )}
      </PageScrollView>
    </Page>
  );
}

function NoTvMessage() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <StatusMessage
      icon="keypad-outline"
      title={t("remote.noTv.title")}
      message={t("remote.noTv.message")}
      action={{
        label: t("remote.noTv.action"),
        onPress: () => navigation.navigate("Tabs", { screen: "Devices" }),
      }}
    />
  );
}

function PairingOffer() {
  const { t } = useTranslation();
  const deviceManager = useDeviceManager();
  return (
    <NoticeBanner
      icon="link"
      tone="accent"
      title={t("remote.unpaired.title")}
      action={{
        label: t("remote.unpaired.action"),
        onPress: () => void deviceManager.connectRemote(),
      }}
    />
  );
}

function BasicRemoteNote() {
  const { t } = useTranslation();
  const { volume } = useRemote();
  const hasVolume = useVolumeMode() === "level";
  // Only a reading tells whether the volume is fixed.
  useFocusEffect(useCallback(() => void volume.readStatus().catch(ignoreError), [volume]));
  return (
    <AppText variant="detail" color="mutedText" centered>
      {t(hasVolume ? "remote.basicOnly" : "remote.playPauseOnly")}
    </AppText>
  );
}
