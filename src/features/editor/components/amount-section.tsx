import { useState, type ReactElement } from "react";
import { useController, useWatch } from "react-hook-form";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import {
  FieldMessage,
  Icon,
  PressableScale,
  SectionLabel,
  SegmentedControl,
  Sheet,
  Text,
  TextField,
} from "@/components";
import { readAmountMinor } from "@/features/drafts/lib/split";
import { useTranslation } from "@/i18n";
import { formatAmount, formatMoneyWithCode, getCurrency } from "@/lib/money";

import { CurrencyList } from "./currency-list";
import type { EditorFieldProps } from "../lib/editor-form";
import { isAmountShown } from "../lib/field-visibility";
import { needsAmount } from "../lib/templates";

export function AmountSection({ form }: EditorFieldProps): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const hasAmountField = useWatch({ control, compute: isAmountShown });
  const { field, fieldState } = useController({ control, name: "payer" });
  const wording = hasAmountField ? "payer" : "lender";

  return (
    <View style={styles.section}>
      {hasAmountField ? (
        <AmountField form={form} />
      ) : (
        <SectionLabel>{t("editor.lender.label")}</SectionLabel>
      )}
      <SegmentedControl
        label={t(`editor.${wording}.label`)}
        segments={[
          { value: "participants", label: t(`editor.${wording}.participants`) },
          { value: "author", label: t(`editor.${wording}.author`) },
        ]}
        value={field.value}
        onChange={field.onChange}
      />
      <FieldMessage error={fieldState.error?.message} />
    </View>
  );
}

function AmountField({ form }: EditorFieldProps): ReactElement {
  const { t, language, locale } = useTranslation();
  const { control } = form;
  const { field, fieldState } = useController({ control, name: "amountText" });
  const [currency, templateId] = useWatch({ control, name: ["currency", "templateId"] });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const amountMinor = readAmountMinor({ amountText: field.value, currency });
  const currencyName = getCurrency(currency).names[language];

  function finishEditing(): void {
    if (amountMinor !== null) field.onChange(formatAmount(amountMinor, currency, locale));
    else if (field.value.trim() !== "") void form.trigger("amountText");
  }

  function selectCurrency(code: string): void {
    setIsSheetOpen(false);
    form.setValue("currency", code);
    // The same text can mean another amount where the number of decimals differs.
    if (field.value.trim() !== "") void form.trigger("amountText");
  }

  return (
    <>
      <TextField
        label={t(needsAmount(templateId) ? "editor.amount.label" : "editor.amount.optionalLabel")}
        placeholder={formatAmount(0, currency, locale)}
        textVariant="amountMedium"
        inputMode="decimal"
        returnKeyType="done"
        value={field.value}
        onChangeText={field.onChange}
        onBlur={finishEditing}
        error={fieldState.error?.message}
        hint={
          amountMinor === null
            ? undefined
            : `${formatMoneyWithCode(amountMinor, currency, locale)} · ${currencyName}`
        }
        trailing={
          <PressableScale
            aria-label={t("editor.currency.change", { name: currencyName })}
            hitSlop={4}
            onPress={() => setIsSheetOpen(true)}
            style={styles.currency}
          >
            <Text variant="control">{currency}</Text>
            <Icon name="chevron-down" size={14} color="text" />
          </PressableScale>
        }
      />
      <Sheet
        layout="list"
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t("editor.currency.title")}
      >
        <CurrencyList selectedCode={currency} onSelect={selectCurrency} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  section: { gap: theme.space.sm },
  currency: {
    flexDirection: "row",
    alignItems: "center",
    gap: theme.space.xs,
    minHeight: 36,
    paddingHorizontal: theme.space.md,
    borderRadius: theme.radius.sm,
    backgroundColor: theme.colors.surface,
  },
}));
