import type { ReactElement } from "react";
import { StyleSheet } from "react-native-unistyles";

import type { ColorName } from "@/styles/colors";

import { Icon, type IconName } from "./icon";
import { PressableScale, type PressableScaleProps } from "./pressable-scale";
import { Spinner } from "./spinner";
import { Text } from "./text";

type ButtonVariant = "primary" | "secondary" | "soft" | "destructive" | "text";

const VARIANTS: Record<ButtonVariant, { color: ColorName; fill?: ColorName }> = {
  primary: { color: "onPrimary", fill: "primary" },
  secondary: { color: "text", fill: "card" },
  soft: { color: "primary", fill: "primarySoft" },
  destructive: { color: "danger", fill: "dangerSoft" },
  text: { color: "primary" },
};

/** A native header has a fixed height. */
const HEADER_MAX_FONT_SCALE = 1.3;

type ButtonProps = Omit<PressableScaleProps, "children"> & {
  label: string;
  variant?: ButtonVariant;
  size?: "regular" | "small";
  icon?: IconName;
  trailingIcon?: IconName;
  isInHeader?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
};

export function Button({
  label,
  variant = "primary",
  size = "regular",
  icon,
  trailingIcon,
  isInHeader = false,
  isLoading = false,
  disabled,
  style,
  ...props
}: ButtonProps): ReactElement {
  const { color } = VARIANTS[variant];
  const isSmall = size === "small";
  const iconSize = isSmall ? 16 : 18;

  return (
    <PressableScale
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      hitSlop={isSmall ? 4 : 0}
      style={[styles.button(variant), isSmall && styles.small(variant), style]}
      {...props}
    >
      {isLoading && <Spinner color={color} />}
      {icon && !isLoading && <Icon name={icon} size={iconSize} color={color} />}
      <Text
        variant={isSmall ? "control" : "rowTitle"}
        color={color}
        align="center"
        maxFontSizeMultiplier={isInHeader ? HEADER_MAX_FONT_SCALE : undefined}
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={iconSize} color={color} />}
    </PressableScale>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: (variant: ButtonVariant) => {
    const { fill } = VARIANTS[variant];
    return {
      flexDirection: "row",
      alignItems: "center",
      justifyContent: "center",
      gap: theme.space.sm,
      maxWidth: "100%",
      minHeight: variant === "text" ? theme.size.touchTarget : theme.size.control,
      paddingVertical: theme.space.sm,
      paddingHorizontal: variant === "text" ? 0 : theme.space.lg,
      borderRadius: theme.radius.card,
      borderWidth: variant === "secondary" ? 1 : 0,
      borderColor: theme.colors.border,
      backgroundColor: fill ? theme.colors[fill] : "transparent",
    };
  },
  small: (variant: ButtonVariant) => ({
    minHeight: 36,
    paddingHorizontal: variant === "text" ? 0 : theme.space.md,
    borderRadius: theme.radius.sm,
  }),
  label: { flexShrink: 1 },
}));
