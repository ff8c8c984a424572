import type { ReactElement } from "react";
import { StyleSheet } from "react-native-unistyles";

import { Text, TextField, useIsLargeText } from "@/components";
import { getCurrency } from "@/lib/money";

import type { AmountInput } from "../hooks/use-amount-input";

type AmountFieldProps = {
  label: string;
  input: AmountInput;
  hint?: string;
  /** Draws the label inside the box where it fits, for a field right under a section label. */
  isCompact?: boolean;
};

export function AmountField({ label, input, hint, isCompact }: AmountFieldProps): ReactElement {
  const isLargeText = useIsLargeText();
  const isLabelInline = isCompact && !isLargeText;

  return (
    <TextField
      label={label}
      value={input.text}
      onChangeText={input.setText}
      onBlur={input.normalizeText}
      error={input.error}
      hint={hint}
      isLabelHidden={isLabelInline}
      leading={
        isLabelInline && (
          <Text variant="bodySmall" color="textMuted" aria-hidden>
            {label}
          </Text>
        )
      }
      textVariant={isLabelInline ? "header" : "amountMedium"}
      placeholder="0"
      inputMode={getCurrency(input.currency).exponent > 0 ? "decimal" : "numeric"}
      returnKeyType="done"
      selectTextOnFocus
      trailing={
        <Text variant="control" color="textMuted" style={styles.currency}>
          {input.currency}
        </Text>
      }
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  currency: { marginRight: theme.space.sm },
}));
