import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ActionButton } from "../../components/ActionButton";
import { AppText } from "../../components/AppText";
import { IconTile } from "../../components/IconTile";
import { Sheet } from "../../components/Sheet";
import { Spinner } from "../../components/Spinner";
import { TextButton } from "../../components/TextButton";
import { space } from "../../components/theme";
import { useDeviceManager } from "../../features/devices/context";
import type { PairingStep } from "../../features/devices/pairing";
import { PairingCodeForm } from "./PairingCodeForm";

function getSheetText(t: TFunction, step: PairingStep) {
  const name = step.tvName;
  return {
    title: t(`devices.pairing.${step.kind}Title`),
    message:
      step.kind === "offer"
        ? t(`devices.pairing.lossReasons.${step.reason}`, { name })
        : t(`devices.pairing.${step.kind}Message`, { name }),
  };
}

export function PairingSheet({ step }: { step: PairingStep }) {
  const { t } = useTranslation();
  const { pairing } = useDeviceManager();
  return (
    <Sheet {...getSheetText(t, step)} onClose={pairing.cancelPairing}>
      {step.kind === "offer" && (
        <ActionButton
          compact
          label={t("devices.pairing.pairAgain")}
          loading={step.isBusy}
          onPress={pairing.acceptOffer}
        />
      )}
      {step.kind === "code" && (
        <PairingCodeForm
          rejectedCount={step.rejectedCount}
          isBusy={step.isBusy}
          onSubmit={pairing.submitCode}
        />
      )}
      {step.kind === "prompt" && (
        <View style={styles.prompt}>
          <IconTile round icon="tv-outline" size={80} />
          <View style={styles.waiting}>
            <Spinner />
            <AppText variant="label" color="mutedText">
              {t("devices.pairing.waiting")}
            </AppText>
          </View>
        </View>
      )}
      <TextButton label={t("devices.pairing.notNow")} onPress={pairing.cancelPairing} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  prompt: { alignItems: "center", gap: space.md, paddingVertical: space.md },
  waiting: { flexDirection: "row", alignItems: "center", gap: space.sm },
});
