import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import type { Schemas } from "@/api";
import { Button, Chip, ErrorBanner, Text, useSheetDiscardGuard } from "@/components";
import { useTranslation } from "@/i18n";
import { playHaptic } from "@/lib/haptics";
import { formatMoney } from "@/lib/money";

import { AmountField } from "./amount-field";
import { useAmountInput } from "../hooks/use-amount-input";
import { usePaymentMutation } from "../hooks/use-payment-mutation";

type PaymentFormProps = {
  agreementId: string;
  paymentId: string;
  participant: Schemas["ParticipantBalance"];
  currency: string;
  /** The status that the server gives this viewer's payments. */
  status: "claimed" | "received";
  defaultMinor?: number;
  submitLabel: string;
  onSaved(): void;
};

/** Adds a whole or partial payment to `participant`'s balance. */
export function PaymentForm({
  agreementId,
  paymentId,
  participant: { participantId, outstandingMinor },
  currency,
  status,
  defaultMinor = outstandingMinor,
  submitLabel,
  onSaved,
}: PaymentFormProps): ReactElement {
  const { t, locale } = useTranslation();
  const input = useAmountInput(defaultMinor, currency);
  const { amountMinor } = input;
  const mutation = usePaymentMutation<Schemas["NewPayment"]>(agreementId, {
    buildRequest: (data) => ({ method: "PUT", url: `/payments/${paymentId}`, data }),
    getSuccessKey: () => `payments.saved.${status}`,
    isErrorInline: true,
  });
  useSheetDiscardGuard(input.text !== "" && amountMinor !== defaultMinor && !mutation.isPending);

  function describeRemainder(): string | undefined {
    if (amountMinor === undefined) return undefined;
    if (amountMinor === outstandingMinor) return t("payments.form.settles");
    const amount = formatMoney(Math.abs(outstandingMinor - amountMinor), currency, locale);
    const isExcess = amountMinor > outstandingMinor;
    return t(isExcess ? "payments.form.excess" : "payments.form.remainder", { amount });
  }

  function submitPayment(): void {
    if (amountMinor === undefined) {
      playHaptic("error");
      input.showError();
      return;
    }
    mutation.mutate({ participantId, amountMinor, currency }, { onSuccess: () => onSaved() });
  }

  return (
    <>
      <View style={styles.amount}>
        <AmountField label={t("payments.form.amount")} input={input} hint={describeRemainder()} />
        {outstandingMinor > 0 && amountMinor !== outstandingMinor && (
          <Chip
            variant="soft"
            label={t("payments.form.useOutstanding", {
              amount: formatMoney(outstandingMinor, currency, locale),
            })}
            onPress={() => input.setAmount(outstandingMinor)}
            style={styles.chip}
          />
        )}
      </View>
      <ErrorBanner error={mutation.error} />
      <Button label={submitLabel} isLoading={mutation.isPending} onPress={submitPayment} />
      <Text variant="footnote" color="textMuted" align="center">
        {t("payments.disclaimer")}
      </Text>
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  amount: { gap: theme.space.sm },
  chip: { alignSelf: "flex-start" },
}));
