import { useTranslation } from "react-i18next";

import { ActionButton } from "./ActionButton";

interface ConfirmButtonsProps {
  confirmLabel: string;
  onConfirm(): void;
  onCancel(): void;
}

/** The content of a sheet that confirms a destructive action. */
export function ConfirmButtons({ confirmLabel, onConfirm, onCancel }: ConfirmButtonsProps) {
  const { t } = useTranslation();
  return (
    <>
      <ActionButton compact variant="danger" label={confirmLabel} onPress={onConfirm} />
      <ActionButton compact variant="secondary" label={t("common.cancel")} onPress={onCancel} />
    </>
  );
}
