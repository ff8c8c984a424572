import type { ComponentPropsWithRef, ReactElement } from "react";
import { Text as NativeText } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import type { ColorName } from "@/styles/colors";
import { getMaxFontScale, type TextVariant } from "@/styles/typography";

export type TextProps = ComponentPropsWithRef<typeof NativeText> & {
  variant?: TextVariant;
  color?: ColorName;
  align?: "center" | "right";
};

export function Text({
  variant = "body",
  color = "text",
  align,
  style,
  ...props
}: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      {...props}
      style={[styles.text(variant, color, align), style]}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  text: (variant: TextVariant, color: ColorName, align: TextProps["align"]) => ({
    ...theme.typography[variant],
    color: theme.colors[color],
    textAlign: align ?? "left",
  }),
}));
