import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { SectionList, StyleSheet, View } from "react-native";

import { AdBanner } from "../../components/AdBanner";
import { Page } from "../../components/Page";
import { PageHeader } from "../../components/PageHeader";
import { RoundButton } from "../../components/RoundButton";
import { GroupCaption } from "../../components/RowGroup";
import { StatusMessage } from "../../components/StatusMessage";
import { MAX_CONTENT_WIDTH, space } from "../../components/theme";
import { ThemedRefreshControl } from "../../components/ThemedRefreshControl";
import { useTvSections } from "../../features/devices/hooks";
import type { Tv } from "../../features/devices/types";
import { useIsShortWindow } from "../../shared/react/useIsShortWindow";
import { DiscoveryChecklist } from "./DiscoveryChecklist";
import { NetworkStatus } from "./NetworkStatus";
import { TvListSkeleton } from "./TvListSkeleton";
import { TvOptionsSheet } from "./TvOptionsSheet";
import { TvRow } from "./TvRow";
import { useConnectTv } from "./useConnectTv";
import { useDeviceScan } from "./useDeviceScan";

const CLOCK_INTERVAL_MS = 30_000;

/** Keeps the "seen 2 minutes ago" labels current. */
function useCurrentTime(): number {
  const [now, setNow] = useState(Date.now);
  useFocusEffect(
    useCallback(() => {
      setNow(Date.now());
      const timer = setInterval(() => setNow(Date.now()), CLOCK_INTERVAL_MS);
      return () => clearInterval(timer);
    }, []),
  );
  return now;
}

export function DevicesScreen() {
  const { t } = useTranslation();
  const sections = useTvSections();
  const { networkAccess, isSearching, rescan } = useDeviceScan();
  const connectTv = useConnectTv();
  const now = useCurrentTime();
  const isShortWindow = useIsShortWindow();
  const [optionsTv, setOptionsTv] = useState<Tv | null>(null);

  const hasOnlineTv = sections.some((section) => section.data.some((tv) => tv.isOnline));
  const isEmpty = sections.length === 0;
  const rescanButton = (
    <RoundButton icon="refresh" color="accent" label={t("devices.rescan")} onPress={rescan} />
  );

  function renderFooter() {
    if (hasOnlineTv) return null;
    if (isSearching) return isEmpty ? <TvListSkeleton /> : null;
    if (!isEmpty) {
      return (
        <DiscoveryChecklist networkAccess={networkAccess} caption={t("devices.empty.caption")} />
      );
    }
    return (
      <StatusMessage
        icon={isShortWindow ? undefined : "tv-outline"}
        title={t("devices.empty.title")}
        action={{ label: t("devices.rescan"), onPress: rescan }}
      >
        <DiscoveryChecklist networkAccess={networkAccess} />
      </StatusMessage>
    );
  }

  return (
    <Page
      header={
        <PageHeader
          title={t("common.tabs.Devices")}
          right={(isSearching || !isEmpty) && rescanButton}
        />
      }
      footer={<AdBanner placement="devices" />}
    >
      <SectionList
        sections={sections}
        keyExtractor={(tv) => tv.id}
        stickySectionHeadersEnabled={false}
        windowSize={5}
        contentContainerStyle={styles.content}
        refreshControl={
          // "Looking for TVs…" shows the progress, so the spinner does not stay for the 10 s.
          <ThemedRefreshControl refreshing={false} onRefresh={rescan} />
        }
        ListHeaderComponent={
          <NetworkStatus networkAccess={networkAccess} isSearching={isSearching} />
        }
        renderSectionHeader={({ section }) => (
          <View style={styles.caption}>
            <GroupCaption>{t(`devices.sections.${section.key}`)}</GroupCaption>
          </View>
        )}
        renderItem={({ item, index, section }) => (
          <TvRow
            tv={item}
            now={now}
            isFirst={index === 0}
            isLast={index === section.data.length - 1}
            onConnect={connectTv}
            onShowOptions={setOptionsTv}
          />
        )}
        ListFooterComponentStyle={styles.footer}
        ListFooterComponent={renderFooter()}
      />
      {optionsTv && <TvOptionsSheet tv={optionsTv} onClose={() => setOptionsTv(null)} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: "100%",
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: "center",
    paddingHorizontal: space.gutter,
    paddingVertical: 14,
  },
  caption: { paddingTop: space.lg, paddingBottom: space.sm },
  footer: { flexGrow: 1, paddingTop: space.lg },
});
