import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { StatusMessage } from "../../components/StatusMessage";
import { useSession } from "../../features/casting/hooks";
import { useTvConnection } from "../../features/devices/hooks";
import { getMediaLinks } from "../../features/devices/mediaRoute";
import { useMirror } from "../../features/mirror/context";
import { useSetting } from "../../features/settings/context";
import { MirrorPage } from "./MirrorPage";
import { FailedMirrorSession, RunningMirrorSession } from "./MirrorSession";
import { MirrorSetup } from "./MirrorSetup";

export function MirrorScreen() {
  const mirror = useMirror();
  const session = useSession();
  const connection = useTvConnection();
  const [quality, setQuality] = useState(useSetting("mirrorQuality"));

  // A notice is shown during one visit to this screen.
  useEffect(() => () => mirror?.dismissNotice(), [mirror]);

  if (!mirror) throw new Error("The Mirror route was opened without mirror services");
  if (session?.kind === "mirror") {
    return session.status === "error" ? (
      <FailedMirrorSession mirror={mirror} session={session} />
    ) : (
      <RunningMirrorSession mirror={mirror} session={session} />
    );
  }
  if (!connection || getMediaLinks(connection, "mirror").length === 0) return <NoTvMessage />;
  return (
    <MirrorSetup
      mirror={mirror}
      tvName={connection.name}
      quality={quality}
      onSelectQuality={setQuality}
    />
  );
}

function NoTvMessage() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openDevices = () => navigation.navigate("Tabs", { screen: "Devices" }, { pop: true });
  return (
    <MirrorPage>
      <StatusMessage
        icon="tv"
        title={t("mirror.noTv.title")}
        message={t("mirror.noTv.message")}
        action={{ label: t("mirror.noTv.action"), onPress: openDevices }}
      />
    </MirrorPage>
  );
}
