import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { useToaster } from "../../components/Toast";
import { useDeviceManager } from "../../features/devices/context";
import { useRemote } from "../../features/remote/context";
import { useSystem } from "../../shared/react/systemContext";

/** Shows a toast for each failed key or volume change, whichever screen it came from. */
export function RemoteNotices() {
  const { t } = useTranslation();
  const { showToast } = useToaster();
  const { failures } = useRemote();
  const { networkAccess } = useDeviceManager();
  const { systemSettings } = useSystem();

  useEffect(
    () =>
      failures.subscribe((failure) => {
        if (failure === "unreachable" && networkAccess.getState() === "denied") {
          showToast(t("remote.failures.networkDenied"), {
            label: t("common.openSettings"),
            onPress: systemSettings.openAppSettings,
          });
        } else {
          showToast(t(`remote.failures.${failure}`));
        }
      }),
    [failures, networkAccess, showToast, systemSettings, t],
  );
  return null;
}
