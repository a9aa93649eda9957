import { useTranslation } from "react-i18next";

import type { IconName } from "../../components/Icon";
import { Row } from "../../components/Row";
import { RowGroup } from "../../components/RowGroup";

const FACT_ICONS = {
  visibility: "eye",
  sound: "volume-medium",
  delay: "time",
  otherApps: "apps",
  rotation: "phone-landscape",
  stopping: "lock-closed",
} satisfies Record<string, IconName>;

export function MirrorFacts({ names }: { names: (keyof typeof FACT_ICONS)[] }) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {names.map((name) => (
        <Row
          key={name}
          icon={FACT_ICONS[name]}
          title={t(`mirror.facts.${name}.title`)}
          detail={t(`mirror.facts.${name}.detail`)}
        />
      ))}
    </RowGroup>
  );
}
