import { StackActions, useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ActionButton } from "../../components/ActionButton";
import { Page, PageFooter, PageScrollView } from "../../components/Page";
import { PageHeader } from "../../components/PageHeader";
import { RoundButton } from "../../components/RoundButton";
import { SessionErrorPanel } from "../../components/SessionErrorPanel";
import { space } from "../../components/theme";
import { useCasting } from "../../features/casting/context";
import { getCurrentVideo } from "../../features/casting/video/videoQueue";
import { useDisplayedSession } from "../useDisplayedSession";
import { Artwork } from "./Artwork";
import { QueueSheet } from "./QueueSheet";
import { SeekBar } from "./SeekBar";
import { TransportControls } from "./TransportControls";
import { UpNextCard } from "./UpNextCard";
import { VideoHeading } from "./VideoHeading";
import { VolumeControl } from "./VolumeControl";

export function NowPlayingScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { engine } = useCasting();
  const session = useDisplayedSession("video");
  const [isQueueOpen, setIsQueueOpen] = useState(false);
  if (!session) return <Page />;

  const openQueue = () => setIsQueueOpen(true);
  const header = (
    <PageHeader
      fill="page"
      title={t("playback.title")}
      left={
        <RoundButton
          icon="chevron-down"
          fill="muted"
          label={t("playback.minimise")}
          onPress={() => navigation.goBack()}
          style={styles.headerButton}
        />
      }
      right={
        <RoundButton
          icon="list"
          fill="muted"
          label={t("playback.queue.title")}
          onPress={openQueue}
          style={styles.headerButton}
        />
      }
    />
  );
  const footer = (
    <PageFooter>
      <ActionButton variant="danger" icon="stop" label={t("common.stop")} onPress={engine.stop} />
    </PageFooter>
  );

  return (
    <Page header={header} footer={footer} toastEdge="top">
      <PageScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <Artwork video={getCurrentVideo(session)} />
        <VideoHeading session={session} />
        <View style={styles.controls}>
          {session.status === "error" ? (
            <SessionErrorPanel
              session={session}
              onChooseAnother={() => navigation.dispatch(StackActions.popTo("VideoPicker"))}
            />
          ) : (
            <>
              <SeekBar key={getCurrentVideo(session).id} />
              <TransportControls session={session} />
              <VolumeControl />
            </>
          )}
        </View>
        <UpNextCard session={session} onOpenQueue={openQueue} />
      </PageScrollView>
      {isQueueOpen && <QueueSheet queue={session} onClose={() => setIsQueueOpen(false)} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  headerButton: { marginHorizontal: space.sm },
  content: { paddingTop: space.md, paddingBottom: 0, gap: space.md },
  controls: { marginTop: "auto", gap: space.sm },
});
