import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ActionButton } from "../../components/ActionButton";
import { AppText } from "../../components/AppText";
import { GroupCaption } from "../../components/RowGroup";
import { SegmentedControl } from "../../components/SegmentedControl";
import { space } from "../../components/theme";
import type { MirrorController } from "../../features/mirror/types";
import { MIRROR_QUALITIES, type MirrorQuality } from "../../features/settings/types";
import { useStore } from "../../shared/react/useStore";
import { MirrorFacts } from "./MirrorFacts";
import { MirrorIllustration } from "./MirrorIllustration";
import { MirrorNoticeBanner } from "./MirrorNoticeBanner";
import { MirrorPage } from "./MirrorPage";

interface MirrorSetupProps {
  mirror: MirrorController;
  tvName: string;
  quality: MirrorQuality;
  onSelectQuality(quality: MirrorQuality): void;
}

export function MirrorSetup({ mirror, tvName, quality, onSelectQuality }: MirrorSetupProps) {
  const { t } = useTranslation();
  const isAwaitingConsent = useStore(mirror.state, (state) => state.isAwaitingConsent);
  return (
    <MirrorPage
      footer={
        <>
          <MirrorNoticeBanner mirror={mirror} />
          <ActionButton
            label={t("mirror.start")}
            loading={isAwaitingConsent}
            onPress={() => void mirror.startMirroring(quality)}
          />
        </>
      }
    >
      <MirrorIllustration content="phoneScreen" />
      <AppText role="heading" variant="headline" centered numberOfLines={3}>
        {t("mirror.setupHeadline", { tvName })}
      </AppText>
      <View style={styles.quality}>
        <GroupCaption>{t("mirror.quality")}</GroupCaption>
        <SegmentedControl
          label={t("mirror.quality")}
          values={MIRROR_QUALITIES}
          selectedValue={quality}
          getLabel={(value) => t(`mirror.qualities.${value}`)}
          onSelect={onSelectQuality}
        />
      </View>
      <MirrorFacts names={["visibility", "sound", "delay"]} />
    </MirrorPage>
  );
}

const styles = StyleSheet.create({ quality: { gap: space.sm } });
