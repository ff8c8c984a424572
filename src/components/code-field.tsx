import type { ReactElement, Ref } from "react";
import { TextInput, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { useTranslation } from "@/i18n";

import { FieldMessage } from "./field-message";
import { SectionLabel } from "./section";
import { Text } from "./text";
import type { TextInputHandle } from "./text-field";
import { useInputFocus } from "./use-input-focus";

export const CODE_LENGTH = 6;

type CodeFieldProps = {
  value: string;
  /** Receives at most `CODE_LENGTH` digits, whatever was typed or pasted. */
  onChangeText(code: string): void;
  error?: string;
  hint?: string;
  autoFocus?: boolean;
  ref?: Ref<TextInputHandle>;
};

/** One input drawn as cells, so that paste and one-time-code autofill work. */
export function CodeField({
  value,
  onChangeText,
  error,
  hint,
  ...props
}: CodeFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isFocused, focusHandlers] = useInputFocus();
  const activeIndex = isFocused ? Math.min(value.length, CODE_LENGTH - 1) : -1;

  return (
    <View style={styles.field}>
      <SectionLabel>{t("common.verificationCode")}</SectionLabel>
      <View>
        <View style={styles.cells} aria-hidden>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View key={index} style={styles.cell(index === activeIndex, Boolean(error))}>
              <Text variant="amountMedium">{value[index]}</Text>
            </View>
          ))}
        </View>
        {/* It has no maxLength, which would cut a pasted "123 456" before the space is removed. */}
        <TextInput
          {...props}
          {...focusHandlers}
          aria-label={t("common.verificationCode")}
          accessibilityHint={error || hint}
          value={value}
          onChangeText={(text) => onChangeText(text.replace(/\D/g, "").slice(0, CODE_LENGTH))}
          inputMode="numeric"
          autoComplete="one-time-code"
          textContentType="oneTimeCode"
          caretHidden
          style={styles.input}
        />
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  field: { gap: theme.space.sm },
  cells: { flexDirection: "row", gap: theme.space.sm },
  cell: (isActive: boolean, hasError: boolean) => ({
    flex: 1,
    minHeight: 58,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: theme.radius.md,
    borderWidth: isActive ? 2 : 1,
    borderColor: theme.colors[hasError ? "danger" : isActive ? "primary" : "border"],
    backgroundColor: theme.colors.card,
  }),
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { position: "absolute", inset: 0, opacity: 0.02, color: "transparent" },
}));
