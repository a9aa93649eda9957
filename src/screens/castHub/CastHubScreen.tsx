import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AdBanner } from "../../components/AdBanner";
import { Page, PageScrollView } from "../../components/Page";
import { PageHeader } from "../../components/PageHeader";
import type { CastKind } from "../../features/casting/types";
import { useTvConnection } from "../../features/devices/hooks";
import type { MediaAsset } from "../../features/library/types";
import { useMirror } from "../../features/mirror/context";
import { TILE_GAP } from "../videoPicker/tileMetrics";
import { useCastVideos } from "../videoPicker/useCastVideos";
import { ContinueWatching } from "./ContinueWatching";
import { FeatureTile, HeroTile, type HubTileProps } from "./HubTiles";
import { SystemMirroringSheet } from "./SystemMirroringSheet";

const TILE_ROUTES = { video: "VideoPicker", photo: "PhotoPicker", mirror: "Mirror" } as const;

export function CastHubScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const connection = useTvConnection();
  const castVideos = useCastVideos();
  const canCaptureScreen = useMirror() !== null;
  const [isMirroringSheetOpen, setIsMirroringSheetOpen] = useState(false);

  const openDevices = () => navigation.navigate("Tabs", { screen: "Devices" });

  function getTileProps(kind: CastKind): HubTileProps {
    const title = t(`castHub.${kind}.title`);
    if (!connection) {
      const detail = t(kind === "video" ? "castHub.video.noTv" : `castHub.${kind}.detail`);
      return { title, detail, disabled: false, onPress: openDevices };
    }
    const isSupported = connection.capabilities.includes(kind);
    return {
      title,
      detail: t(`castHub.${kind}.${isSupported ? "detail" : "unsupported"}`, {
        tvName: connection.name,
      }),
      disabled: !isSupported,
      onPress: () => navigation.navigate(TILE_ROUTES[kind]),
    };
  }

  const systemMirroringTileProps: HubTileProps = {
    title: t("castHub.mirror.title"),
    detail: t("castHub.systemMirroring.detail"),
    disabled: false,
    onPress: () => setIsMirroringSheetOpen(true),
  };

  function resumeVideo(video: MediaAsset) {
    if (connection) castVideos({ videos: [video], index: 0, isHandPicked: false });
    else openDevices();
  }

  return (
    <Page
      header={<PageHeader title={t("common.tabs.Cast")} />}
      footer={<AdBanner placement="castHub" />}
    >
      <PageScrollView>
        <HeroTile {...getTileProps("video")} />
        <View style={styles.tileRow}>
          <FeatureTile icon="images" {...getTileProps("photo")} />
          <FeatureTile
            icon="phone-portrait"
            {...(canCaptureScreen ? getTileProps("mirror") : systemMirroringTileProps)}
          />
        </View>
        <ContinueWatching onResume={resumeVideo} />
      </PageScrollView>
      {isMirroringSheetOpen && (
        <SystemMirroringSheet onClose={() => setIsMirroringSheetOpen(false)} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ tileRow: { flexDirection: "row", gap: TILE_GAP } });
