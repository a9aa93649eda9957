import { View } from "react-native";

import { Icon } from "./Icon";
import { Row, type RowProps } from "./Row";
import { RowGroup } from "./RowGroup";
import { Sheet, useDismissSheet } from "./Sheet";

export interface ChoiceRowProps extends Omit<RowProps, "onPress"> {
  isSelected: boolean;
  onSelect(): void;
}

/** Dismisses its sheet when pressed. A press during the exit animation is ignored. */
export function ChoiceRow({ isSelected, onSelect, ...rowProps }: ChoiceRowProps) {
  const dismissSheet = useDismissSheet();
  return (
    <Row
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      trailing={isSelected && <Icon name="checkmark-circle" size={24} color="accent" />}
      onPress={() => {
        if (dismissSheet()) onSelect();
      }}
    />
  );
}

interface ChoiceSheetProps<Value> {
  title: string;
  values: readonly Value[];
  selectedValue: Value;
  getLabel(value: Value): string;
  /** Called when a press starts, to prepare a selection that may follow. */
  onPressIn?(value: Value): void;
  onSelect(value: Value): void;
  /** Also called after a selection. */
  onClose(): void;
}

export function ChoiceSheet<Value extends string>({
  title,
  values,
  selectedValue,
  getLabel,
  onPressIn,
  onSelect,
  onClose,
}: ChoiceSheetProps<Value>) {
  return (
    <Sheet title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title}>
        <RowGroup>
          {values.map((value) => (
            <ChoiceRow
              key={value}
              title={getLabel(value)}
              isSelected={value === selectedValue}
              onPressIn={() => onPressIn?.(value)}
              onSelect={() => onSelect(value)}
            />
          ))}
        </RowGroup>
      </View>
    </Sheet>
  );
}
