import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ActionButton } from "../../components/ActionButton";
import { ConfirmButtons } from "../../components/ConfirmButtons";
import { Row } from "../../components/Row";
import { RowGroup } from "../../components/RowGroup";
import { Sheet } from "../../components/Sheet";
import { useToaster } from "../../components/Toast";
import { useDeviceManager } from "../../features/devices/context";
import type { Tv } from "../../features/devices/types";
import { SheetTextField } from "./SheetTextField";

const MAX_NAME_LENGTH = 64;

type Step = "menu" | "rename" | "discard" | "forget";

export function TvOptionsSheet({ tv, onClose }: { tv: Tv; onClose(): void }) {
  const { t } = useTranslation();
  const manager = useDeviceManager();
  const { showToast } = useToaster();
  const [step, setStep] = useState<Step>("menu");
  const [name, setName] = useState(tv.name);
  const hasUnsavedName = step === "rename" && name !== tv.name;

  const titles: Record<Step, string> = {
    menu: tv.name,
    rename: t("devices.options.renameTitle"),
    discard: t("devices.options.discardTitle"),
    forget: t("devices.options.forgetTitle", { name: tv.name }),
  };

  function requestClose() {
    if (hasUnsavedName) setStep("discard");
    else onClose();
  }

  function saveName() {
    if (name !== tv.name) manager.renameTv(tv.id, name);
    onClose();
  }

  function forgetTv() {
    onClose();
    manager
      .forgetTv(tv.id)
      .catch(() => showToast(t("devices.options.forgetFailed", { name: tv.name })));
  }

  return (
    <Sheet
      title={titles[step]}
      message={step === "forget" ? t("devices.options.forgetMessage") : undefined}
      onClose={requestClose}
      needsCloseConfirmation={hasUnsavedName}
    >
      {step === "menu" && (
        <RowGroup>
          <Row
            icon="pencil"
            title={t("devices.options.rename")}
            onPress={() => setStep("rename")}
          />
          {tv.isRemembered && (
            <Row
              destructive
              icon="trash-outline"
              title={t("devices.options.forget")}
              onPress={() => setStep("forget")}
            />
          )}
        </RowGroup>
      )}
      {step === "rename" && (
        <>
          <SheetTextField
            label={t("devices.options.name")}
            hint={t("devices.options.nameHint", { name: tv.announcedName })}
            value={name}
            onChangeText={setName}
            onSubmitEditing={saveName}
            maxLength={MAX_NAME_LENGTH}
            selectTextOnFocus
          />
          <ActionButton compact label={t("devices.options.save")} onPress={saveName} />
        </>
      )}
      {step === "discard" && (
        <ConfirmButtons
          confirmLabel={t("devices.options.discard")}
          onConfirm={onClose}
          onCancel={() => setStep("rename")}
        />
      )}
      {step === "forget" && (
        <ConfirmButtons
          confirmLabel={t("devices.options.forget")}
          onConfirm={forgetTv}
          onCancel={onClose}
        />
      )}
    </Sheet>
  );
}
