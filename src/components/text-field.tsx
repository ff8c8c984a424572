import type { ComponentRef, ReactElement, ReactNode, Ref } from "react";
import { TextInput, View, type TextInputProps } from "react-native";
import { StyleSheet, useUnistyles } from "react-native-unistyles";

import { getMaxFontScale, type TextVariant } from "@/styles/typography";

import { FieldMessage } from "./field-message";
import { SectionLabel } from "./section";
import { useInputFocus } from "./use-input-focus";

export type TextInputHandle = ComponentRef<typeof TextInput>;

export type TextFieldProps = Omit<TextInputProps, "style"> & {
  label: string;
  /** Keeps the label for screen readers only, as in a search field. */
  isLabelHidden?: boolean;
  error?: string;
  hint?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  textVariant?: TextVariant;
  ref?: Ref<TextInputHandle>;
};

export function TextField({
  label,
  isLabelHidden = false,
  error,
  hint,
  leading,
  trailing,
  textVariant = "body",
  ...props
}: TextFieldProps): ReactElement {
  const { theme } = useUnistyles();
  const [isFocused, focusHandlers] = useInputFocus(props);

  return (
    <View style={styles.field}>
      {!isLabelHidden && <SectionLabel>{label}</SectionLabel>}
      <View style={styles.box(error ? "danger" : isFocused ? "primary" : "border")}>
        {leading ? <View style={styles.leading}>{leading}</View> : null}
        <TextInput
          aria-label={label}
          accessibilityHint={error || hint}
          placeholderTextColor={theme.colors.textMuted}
          cursorColor={theme.colors.primary}
          maxFontSizeMultiplier={getMaxFontScale(textVariant)}
          scrollEnabled={props.multiline ? false : undefined}
          {...props}
          {...focusHandlers}
          style={[styles.input(textVariant), props.multiline && styles.multiline]}
        />
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  field: { gap: theme.space.sm },
  box: (borderColor: "border" | "danger" | "primary") => ({
    flexDirection: "row",
    alignItems: "center",
    borderRadius: theme.radius.md,
    borderWidth: 1,
    borderColor: theme.colors[borderColor],
    backgroundColor: theme.colors.card,
  }),
  // It takes no line height from the variant: iOS misplaces single-line text that has one.
  input: (textVariant: TextVariant) => ({
    flex: 1,
    minWidth: 0,
    minHeight: theme.size.control - 2,
    paddingVertical: theme.space.md,
    paddingHorizontal: theme.space.lg,
    fontSize: theme.typography[textVariant].fontSize,
    fontWeight: theme.typography[textVariant].fontWeight,
    color: theme.colors.text,
  }),
  multiline: {
    minHeight: 96,
    lineHeight: theme.typography.body.lineHeight,
    textAlignVertical: "top",
  },
  leading: { marginLeft: theme.space.lg, marginRight: -theme.space.sm },
  trailing: { marginLeft: -theme.space.sm, marginRight: theme.space.sm },
}));
