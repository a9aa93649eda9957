import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ActionButton } from "../../components/ActionButton";
import { MAX_CODE_ATTEMPTS } from "../../features/devices/pairing";
import { useSystem } from "../../shared/react/systemContext";
import { SheetTextField } from "./SheetTextField";

const MAX_CODE_LENGTH = 12;

/** Both types offer Latin letters and digits whatever the keyboard's language. */
const KEYBOARD_TYPES = { ios: "ascii-capable", android: "visible-password" } as const;

interface PairingCodeFormProps {
  rejectedCount: number;
  isBusy: boolean;
  onSubmit(code: string): void;
}

export function PairingCodeForm({ rejectedCount, isBusy, onSubmit }: PairingCodeFormProps) {
  const { t } = useTranslation();
  const { appInfo } = useSystem();
  const [code, setCode] = useState("");
  const [submittedCode, setSubmittedCode] = useState("");
  // A double tap on Pair must not spend a second attempt on the same code.
  const canSubmit = !isBusy && code.trim() !== "" && code !== submittedCode;
  const attemptsLeft = t("devices.pairing.attemptsLeft", {
    count: MAX_CODE_ATTEMPTS - rejectedCount,
  });
  const isRejected = rejectedCount > 0 && !isBusy;

  function submitCode() {
    if (!canSubmit) return;
    setSubmittedCode(code);
    onSubmit(code);
  }

  return (
    <>
      <SheetTextField
        isCode
        label={t("devices.pairing.code")}
        value={code}
        onChangeText={setCode}
        onSubmitEditing={submitCode}
        maxLength={MAX_CODE_LENGTH}
        autoCapitalize="characters"
        keyboardType={KEYBOARD_TYPES[appInfo.os]}
        error={isRejected ? `${t("devices.pairing.codeRejected")} · ${attemptsLeft}` : undefined}
      />
      <ActionButton
        compact
        label={t("devices.pairing.pair")}
        loading={isBusy}
        disabled={!canSubmit}
        onPress={submitCode}
      />
    </>
  );
}
