import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ActionButton } from "../../components/ActionButton";
import { AppText } from "../../components/AppText";
import { SessionErrorPanel } from "../../components/SessionErrorPanel";
import { StatusPill } from "../../components/StatusPill";
import { useCasting } from "../../features/casting/context";
import type { SessionSummary } from "../../features/casting/hooks";
import type { MirrorController } from "../../features/mirror/types";
import { useStore } from "../../shared/react/useStore";
import { ElapsedTime } from "./ElapsedTime";
import { MirrorFacts } from "./MirrorFacts";
import { MirrorIllustration } from "./MirrorIllustration";
import { MirrorNoticeBanner } from "./MirrorNoticeBanner";
import { MirrorPage } from "./MirrorPage";

interface MirrorSessionProps {
  mirror: MirrorController;
  session: SessionSummary;
}

function StopButton() {
  const { t } = useTranslation();
  const { engine } = useCasting();
  return (
    <ActionButton
      variant="danger"
      icon="stop"
      label={t("common.stop")}
      onPress={() => void engine.stop()}
    />
  );
}

export function RunningMirrorSession({ mirror, session }: MirrorSessionProps) {
  const { t } = useTranslation();
  const quality = useStore(mirror.state, (state) => state.quality);
  const { status, tvName, startedAt } = session;
  const statusKey = status === "starting" || status === "paused" ? status : "live";
  return (
    <MirrorPage footer={<StopButton />}>
      <MirrorIllustration content={status === "starting" ? "spinner" : "phoneScreen"} />
      <StatusPill
        label={t(`mirror.status.${statusKey}`, { tvName })}
        iconColor={statusKey === "live" ? "success" : "mutedText"}
      />
      <View>
        <ElapsedTime startedAt={startedAt} />
        <AppText variant="detail" color="mutedText" centered>
          {status === "starting"
            ? t("mirror.waitingForTv")
            : t("mirror.qualityInUse", { quality: t(`mirror.qualities.${quality}`) })}
        </AppText>
      </View>
      <MirrorFacts names={["otherApps", "rotation", "stopping"]} />
    </MirrorPage>
  );
}

export function FailedMirrorSession({ mirror, session }: MirrorSessionProps) {
  return (
    <MirrorPage
      footer={
        <>
          <MirrorNoticeBanner mirror={mirror} />
          <StopButton />
        </>
      }
    >
      <MirrorIllustration content="noSignal" />
      <SessionErrorPanel session={session} onRetry={() => void mirror.retryMirroring()} />
    </MirrorPage>
  );
}
