import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { useToaster } from "../../components/Toast";
import { useDeviceManager } from "../../features/devices/context";
import { useSystem } from "../../shared/react/systemContext";
import { useStore } from "../../shared/react/useStore";
import { PairingSheet } from "./PairingSheet";

/** Pairing and connection failures outlive the Devices screen, so they show over any screen. */
export function ConnectionOverlay() {
  const { t } = useTranslation();
  const { failures, pairing } = useDeviceManager();
  const { systemSettings } = useSystem();
  const { showToast } = useToaster();
  const pairingStep = useStore(pairing.step);

  useEffect(() => {
    const settingsAction = {
      label: t("common.openSettings"),
      onPress: () => void systemSettings.openAppSettings(),
    };
    return failures.subscribe(({ tvName, reason }) => {
      const message = t(`devices.failures.${reason}`, { name: tvName });
      showToast(message, reason === "permissionDenied" ? settingsAction : undefined);
    });
  }, [failures, showToast, systemSettings, t]);

  return pairingStep && <PairingSheet step={pairingStep} />;
}
