import type { ReactElement } from "react";
import { StyleSheet } from "react-native-unistyles";

import type { ColorName } from "@/styles/colors";

import { Icon, type IconName } from "./icon";
import { PressableScale, type PressableScaleProps } from "./pressable-scale";

type IconButtonProps = Omit<PressableScaleProps, "children"> & {
  icon: IconName;
  /** What a screen reader announces. */
  label: string;
  variant?: "outlined" | "plain";
  color?: ColorName;
};

export function IconButton({
  icon,
  label,
  variant = "outlined",
  color,
  style,
  ...props
}: IconButtonProps): ReactElement {
  return (
    <PressableScale
      aria-label={label}
      hitSlop={3}
      style={[styles.button, variant === "outlined" && styles.outlined, style]}
      {...props}
    >
      <Icon name={icon} size={18} color={color} />
    </PressableScale>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: {
    width: 38,
    height: 38,
    borderRadius: theme.radius.pill,
    alignItems: "center",
    justifyContent: "center",
  },
  outlined: {
    borderWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.card,
  },
}));
