import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";

import type { IconName } from "../../components/Icon";
import { RoundButton } from "../../components/RoundButton";
import { useKeyButtonProps, type NamedKey } from "./useKeyButtonProps";

export type IconKey = Exclude<NamedKey, "OK">;

const KEY_ICONS: Record<IconKey, IconName> = {
  POWER: "power",
  VOL_UP: "volume-high-outline",
  VOL_DOWN: "volume-low-outline",
  MUTE: "volume-mute-outline",
  CH_UP: "chevron-up",
  CH_DOWN: "chevron-down",
  UP: "chevron-up",
  DOWN: "chevron-down",
  LEFT: "chevron-back",
  RIGHT: "chevron-forward",
  BACK: "arrow-undo-outline",
  HOME: "home-outline",
  MENU: "menu",
  PLAY_PAUSE: "play",
};

interface KeyButtonProps extends Partial<ComponentProps<typeof RoundButton>> {
  remoteKey: IconKey;
}

export function KeyButton({ remoteKey, ...buttonProps }: KeyButtonProps) {
  const { t } = useTranslation();
  return (
    <RoundButton
      icon={KEY_ICONS[remoteKey]}
      iconSize={24}
      label={t(`remote.keys.${remoteKey}`)}
      {...useKeyButtonProps(remoteKey)}
      {...buttonProps}
    />
  );
}
