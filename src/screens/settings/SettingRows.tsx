import { useState, type ComponentProps } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ChoiceSheet } from "../../components/ChoiceSheet";
import { ConfirmButtons } from "../../components/ConfirmButtons";
import { Icon, type IconName } from "../../components/Icon";
import { Row, RowAccessory } from "../../components/Row";
import { SegmentedControl } from "../../components/SegmentedControl";
import { Sheet } from "../../components/Sheet";
import { useToaster } from "../../components/Toast";

interface OptionRowProps<Value> {
  icon: IconName;
  title: string;
  values: readonly Value[];
  selectedValue: Value;
  getLabel(value: Value): string;
  onSelect(value: Value): void;
}

export function DisclosureRow(rowProps: ComponentProps<typeof Row>) {
  return <Row {...rowProps} trailing={<Icon name="chevron-forward" color="mutedText" />} />;
}

export function SegmentedRow<Value extends string | number>({
  icon,
  title,
  ...optionProps
}: OptionRowProps<Value>) {
  return (
    <View>
      <Row icon={icon} title={title} />
      <RowAccessory>
        <SegmentedControl label={title} {...optionProps} />
      </RowAccessory>
    </View>
  );
}

export function PickerRow<Value extends string>({ icon, ...sheetProps }: OptionRowProps<Value>) {
  const [isOpen, setOpen] = useState(false);
  const { title, selectedValue, getLabel } = sheetProps;
  return (
    <>
      <DisclosureRow
        icon={icon}
        title={title}
        detail={getLabel(selectedValue)}
        onPress={() => setOpen(true)}
      />
      {isOpen && <ChoiceSheet {...sheetProps} onClose={() => setOpen(false)} />}
    </>
  );
}

interface ClearDataRowProps {
  icon: IconName;
  action: "clearDevices" | "clearHistory";
  onClear(): Promise<void> | void;
}

export function ClearDataRow({ icon, action, onClear }: ClearDataRowProps) {
  const { t } = useTranslation();
  const { showToast } = useToaster();
  const [isOpen, setOpen] = useState(false);
  const closeSheet = () => setOpen(false);

  async function clearData() {
    closeSheet();
    try {
      await onClear();
      showToast(t(`settings.${action}.done`));
    } catch {
      showToast(t("common.saveFailed"));
    }
  }

  return (
    <>
      <Row
        destructive
        icon={icon}
        title={t(`settings.${action}.title`)}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={t(`settings.${action}.question`)}
          message={t(`settings.${action}.consequence`)}
          onClose={closeSheet}
        >
          <ConfirmButtons
            confirmLabel={t(`settings.${action}.confirm`)}
            onConfirm={clearData}
            onCancel={closeSheet}
          />
        </Sheet>
      )}
    </>
  );
}
