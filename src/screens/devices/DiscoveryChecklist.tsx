import { useTranslation } from "react-i18next";

import { Icon } from "../../components/Icon";
import { Row } from "../../components/Row";
import { RowGroup } from "../../components/RowGroup";
import type { LocalNetworkAccess } from "../../features/devices/types";

const ACCESS_ICONS = {
  granted: <Icon name="checkmark-circle" size={22} color="success" />,
  denied: <Icon name="close-circle" size={22} color="danger" />,
  unknown: null,
};

interface DiscoveryChecklistProps {
  networkAccess: LocalNetworkAccess;
  caption?: string;
}

export function DiscoveryChecklist({ networkAccess, caption }: DiscoveryChecklistProps) {
  const { t } = useTranslation();
  return (
    <RowGroup caption={caption}>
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
  );
}
