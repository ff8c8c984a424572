import type { ReactElement } from "react";
import { StyleSheet } from "react-native-unistyles";

import { playHaptic } from "@/lib/haptics";

import { Icon, type IconName } from "./icon";
import { PressableScale, type PressableScaleProps } from "./pressable-scale";
import { Text } from "./text";

const APPEARANCES = {
  outlined: { color: "text", fill: "card" },
  soft: { color: "primary", fill: "primarySoft" },
  selected: { color: "onPrimary", fill: "primary" },
} as const;

type ChipProps = Omit<PressableScaleProps, "children" | "onPress"> & {
  label: string;
  onPress(): void;
  variant?: "outlined" | "soft";
  /** Giving it, true or false, makes the chip one choice among several (role "radio"). */
  isSelected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
};

export function Chip({
  label,
  onPress,
  variant = "outlined",
  isSelected,
  icon,
  trailingIcon,
  style,
  ...props
}: ChipProps): ReactElement {
  const isChoice = isSelected !== undefined;
  const appearance = isSelected ? "selected" : variant;
  const { color } = APPEARANCES[appearance];

  return (
    <PressableScale
      role={isChoice ? "radio" : "button"}
      aria-checked={isSelected}
      hitSlop={3}
      onPress={() => {
        if (isChoice) playHaptic("selection");
        onPress();
      }}
      style={[styles.chip(appearance), style]}
      {...props}
    >
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text variant="control" color={color} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
    </PressableScale>
  );
}

const styles = StyleSheet.create((theme) => ({
  chip: (appearance: keyof typeof APPEARANCES) => ({
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    maxWidth: "100%",
    minHeight: 38,
    paddingVertical: theme.space.xs,
    paddingHorizontal: 14,
    borderRadius: theme.radius.pill,
    borderWidth: 1,
    borderColor: appearance === "outlined" ? theme.colors.border : "transparent",
    backgroundColor: theme.colors[APPEARANCES[appearance].fill],
  }),
  label: { flexShrink: 1 },
}));
