import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { Icon } from "../../components/Icon";
import { NoticeBanner } from "../../components/NoticeBanner";
import { space } from "../../components/theme";
import type { LocalNetworkAccess } from "../../features/devices/types";
import { useSystem } from "../../shared/react/systemContext";
import { useStore } from "../../shared/react/useStore";

interface NetworkStatusProps {
  networkAccess: LocalNetworkAccess;
  isSearching: boolean;
}

/** The Wi-Fi line, or a banner for whatever prevents discovery. */
export function NetworkStatus({ networkAccess, isSearching }: NetworkStatusProps) {
  const { t } = useTranslation();
  const { wifi, systemSettings } = useSystem();
  const { address, networkName } = useStore(wifi);

  if (address === null) {
    return (
      <NoticeBanner
        icon="cloud-offline-outline"
        tone="danger"
        title={t("devices.noWifi.title")}
        detail={t("devices.noWifi.detail")}
        action={{ label: t("devices.noWifi.action"), onPress: systemSettings.openWifiSettings }}
      />
    );
  }

  return (
    <View style={styles.container}>
      <View style={styles.wifiLine}>
        <Icon name="wifi" color="success" />
        <AppText variant="label" numberOfLines={1} style={styles.networkName}>
          {networkName ?? t("devices.wifiConnected")}
        </AppText>
        {isSearching && (
          <AppText variant="detail" color="mutedText" style={styles.searchLabel}>
            {t("devices.looking")}
          </AppText>
        )}
      </View>
      {networkAccess === "denied" && (
        <NoticeBanner
          icon="shield-outline"
          tone="danger"
          title={t("devices.permissionDenied.title")}
          detail={t("devices.permissionDenied.detail")}
          action={{ label: t("common.openSettings"), onPress: systemSettings.openAppSettings }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: space.md },
  wifiLine: { flexDirection: "row", alignItems: "center", gap: 6 },
  networkName: { flex: 1 },
  searchLabel: { maxWidth: "50%" },
});
