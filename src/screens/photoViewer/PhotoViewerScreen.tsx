import { StackActions, useNavigation } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Page, PageFooter } from "../../components/Page";
import { BackButton, PageHeader } from "../../components/PageHeader";
import { SessionErrorPanel } from "../../components/SessionErrorPanel";
import { StatusPill } from "../../components/StatusPill";
import { TextButton } from "../../components/TextButton";
import { DarkThemeScope, space } from "../../components/theme";
import { useCasting } from "../../features/casting/context";
import type { SessionSummary } from "../../features/casting/hooks";
import { usePhotoCaster } from "../../features/photos/context";
import { useDisplayedSession } from "../useDisplayedSession";
import { Filmstrip } from "./Filmstrip";
import { PhotoPager } from "./PhotoPager";
import { SlideshowCard } from "./SlideshowCard";

export function PhotoViewerScreen() {
  const session = useDisplayedSession("photo");
  return (
    <DarkThemeScope>
      <StatusBar style="light" />
      {session ? <PhotoViewer session={session} /> : <Page />}
    </DarkThemeScope>
  );
}

function PhotoViewer({ session }: { session: SessionSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { engine } = useCasting();
  const { showPhoto } = usePhotoCaster();
  const { items, currentIndex, status, tvName } = session;
  const listProps = { photos: items, currentIndex, onSelect: showPhoto };
  const hasSeveralPhotos = items.length > 1;

  const header = (
    <PageHeader
      title={t("photos.viewer.counter", { number: currentIndex + 1, total: items.length })}
      left={<BackButton />}
      right={<TextButton color="danger" label={t("common.stop")} onPress={engine.stop} />}
    />
  );
  const footer = (
    <PageFooter>
      <SessionErrorPanel
        session={session}
        onChooseAnother={() => navigation.dispatch(StackActions.popTo("PhotoPicker"))}
      />
      {hasSeveralPhotos && status !== "error" && <SlideshowCard />}
    </PageFooter>
  );

  return (
    <Page header={header} footer={footer} toastEdge="top">
      <View style={styles.content}>
        {status !== "error" && (
          <View style={styles.status}>
            <StatusPill
              label={t(`photos.viewer.${status === "starting" ? "sending" : "showing"}`, {
                tv: tvName,
              })}
            />
          </View>
        )}
        <PhotoPager {...listProps} />
        {hasSeveralPhotos && <Filmstrip {...listProps} />}
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, paddingTop: space.lg, gap: space.md },
  status: { paddingHorizontal: space.gutter },
});
