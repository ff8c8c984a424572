import type { ReactElement, ReactNode } from "react";
import { Switch } from "react-native";
import { useUnistyles } from "react-native-unistyles";

import { lightColors } from "@/styles/colors";

import { ListRow } from "./list-row";

type SwitchRowProps = {
  label: string;
  description?: string;
  leading?: ReactNode;
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
};

export function SwitchRow({ value, onChange, disabled, ...row }: SwitchRowProps): ReactElement {
  const { colors } = useUnistyles().theme;

  return (
    <ListRow
      {...row}
      trailing={
        <Switch
          aria-label={row.label}
          value={value}
          disabled={disabled}
          onValueChange={onChange}
          thumbColor={lightColors.card}
          trackColor={{ true: colors.success, false: colors.track }}
        />
      }
    />
  );
}
