import { useTranslation } from "react-i18next";

import { Row } from "../../components/Row";
import { RowGroup } from "../../components/RowGroup";
import { Sheet } from "../../components/Sheet";

const STEPS = [
  { name: "open", icon: "toggle" },
  { name: "tap", icon: "copy" },
  { name: "choose", icon: "tv" },
] as const;

/** For iOS, where mirroring is a feature of the system and not of the app. */
export function SystemMirroringSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t("castHub.systemMirroring.title")}
      message={t("castHub.systemMirroring.message")}
      onClose={onClose}
    >
      <RowGroup>
        {STEPS.map(({ name, icon }) => (
          <Row
            key={name}
            icon={icon}
            title={t(`castHub.systemMirroring.${name}Title`)}
            detail={t(`castHub.systemMirroring.${name}Detail`)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
