import { useTranslation } from "react-i18next";

import { Icon } from "../../components/Icon";
import { Row } from "../../components/Row";
import { RowGroup } from "../../components/RowGroup";
import { StatusMessage } from "../../components/StatusMessage";
import type { LocalNetworkAccess } from "../../features/devices/types";

const ACCESS_ICONS = {
  granted: <Icon name="checkmark-circle" size={22} color="success" />,
  denied: <Icon name="close-circle" size={22} color="danger" />,
  unknown: null,
};

interface NoDevicesMessageProps {
  networkAccess: LocalNetworkAccess;
  onRescan(): void;
}

export function NoDevicesMessage({ networkAccess, onRescan }: NoDevicesMessageProps) {
  const { t } = useTranslation();
  return (
    <StatusMessage
      icon="tv-outline"
      title={t("devices.empty.title")}
      action={{ label: t("devices.rescan"), onPress: onRescan }}
    >
      <RowGroup>
        <Row
          icon="wifi"
          title={t("devices.empty.sameWifi")}
          detail={t("devices.empty.sameWifiDetail")}
        />
        <Row icon="power" title={t("devices.empty.tvOn")} detail={t("devices.empty.tvOnDetail")} />
        <Row
          icon="shield-checkmark"
          title={t("devices.empty.permission")}
          detail={t(`devices.empty.access.${networkAccess}`)}
          trailing={ACCESS_ICONS[networkAccess]}
        />
      </RowGroup>
    </StatusMessage>
  );
}
