import { useState, type ReactElement } from "react";

import { ActionSheet, IconTile, ListRow, type IconName } from "@/components";

type ChoiceRowProps<Value extends string> = {
  icon: IconName;
  label: string;
  choices: { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
};

/** A row that shows the current choice and opens a sheet with all of them. */
export function ChoiceRow<Value extends string>({
  icon,
  label,
  choices,
  value,
  onChange,
}: ChoiceRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        leading={<IconTile icon={icon} />}
        label={label}
        value={choices.find((choice) => choice.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        actions={choices.map((choice) => ({
          label: choice.label,
          isSelected: choice.value === value,
          onPress: () => onChange(choice.value),
        }))}
      />
    </>
  );
}
