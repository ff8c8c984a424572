import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import {
  Avatar,
  Button,
  FieldMessage,
  RowGroup,
  SwitchRow,
  Text,
  TextField,
  useIsLargeText,
} from "@/components";
import { calculateSplit, readAllocationMinor } from "@/features/drafts/lib/split";
import { useTranslation } from "@/i18n";
import { formatAmount, formatMoney } from "@/lib/money";

import { useSplitValues } from "../hooks/use-split-values";
import type { EditorFieldProps } from "../lib/editor-form";
import { getAmountError } from "../lib/validation";

export function SplitForm({ form, onDone }: EditorFieldProps & { onDone(): void }): ReactElement {
  const { t, locale } = useTranslation();
  const values = useSplitValues(form);
  const { field } = useController({ control: form.control, name: "allocationTexts" });
  const { participants, currency } = values;
  const split = participants.length > 0 ? calculateSplit(values) : null;
  const authorPartMinor = split?.authorPartMinor ?? 0;
  const formatPart = (partMinor: number): string => formatMoney(partMinor, currency, locale);

  return (
    <>
      <RowGroup>
        <SwitchRow
          label={t("editor.split.includeMe")}
          description={
            authorPartMinor > 0
              ? t("editor.split.ownPart", { amount: formatPart(authorPartMinor) })
              : undefined
          }
          value={values.isAuthorInSplit}
          onChange={(isIncluded) => form.setValue("isAuthorInSplit", isIncluded)}
        />
      </RowGroup>
      <View style={styles.list}>
        {split &&
          participants.map(({ id, name }, index) => (
            <AllocationField
              key={id}
              name={name}
              currency={currency}
              text={field.value[id] ?? ""}
              equalPartMinor={split.allocationsMinor[index] ?? 0}
              onChange={(text) => field.onChange({ ...field.value, [id]: text })}
            />
          ))}
        <FieldMessage
          error={
            authorPartMinor < 0
              ? t("editor.split.over", { amount: formatPart(-authorPartMinor) })
              : undefined
          }
          hint={t(split ? "editor.split.hint" : "editor.split.incomplete")}
        />
      </View>
      {participants.some(({ id }) => field.value[id]) && (
        <Button variant="text" label={t("editor.split.reset")} onPress={() => field.onChange({})} />
      )}
      <Button label={t("common.done")} onPress={() => onDone()} />
    </>
  );
}

type AllocationFieldProps = {
  name: string;
  currency: string;
  text: string;
  equalPartMinor: number;
  onChange(text: string): void;
};

function AllocationField({
  name,
  currency,
  text,
  equalPartMinor,
  onChange,
}: AllocationFieldProps): ReactElement {
  const { t, locale } = useTranslation();
  const isLargeText = useIsLargeText();

  function finishEditing(): void {
    const allocationMinor = readAllocationMinor(text, currency);
    if (allocationMinor !== null) onChange(formatAmount(allocationMinor, currency, locale));
  }

  return (
    <View style={styles.allocation}>
      <View style={styles.row}>
        <Avatar name={name} size={34} />
        <Text variant="bodyMedium" numberOfLines={2} style={styles.name}>
          {name}
        </Text>
        <View style={styles.input(isLargeText)}>
          <TextField
            isLabelHidden
            label={t("editor.split.personLabel", { name })}
            placeholder={formatAmount(equalPartMinor, currency, locale)}
            inputMode="decimal"
            returnKeyType="done"
            value={text}
            onChangeText={onChange}
            onBlur={finishEditing}
          />
        </View>
      </View>
      <FieldMessage error={getAmountError(text, currency, t, { allowZero: true })} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  list: { gap: theme.space.sm },
  allocation: { gap: theme.space.xs },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: theme.space.md,
    rowGap: theme.space.sm,
  },
  name: { flex: 1, minWidth: "25%" },
  input: (isFullWidth: boolean) => ({ width: isFullWidth ? "100%" : "42%" }),
}));
