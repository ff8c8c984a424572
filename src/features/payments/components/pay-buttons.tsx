import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import type { Schemas } from "@/api";
import { Button, ErrorBanner, Section, Text } from "@/components";
import { PROVIDER_NAMES } from "@/features/payment-methods";
import { useDateFormat, useTranslation } from "@/i18n";
import { playHaptic } from "@/lib/haptics";
import { formatMoney } from "@/lib/money";

import { AmountField } from "./amount-field";
import { CopiedHandleBanner } from "./copied-handle-banner";
import { ReportPaymentButton } from "./report-payment-button";
import { useAmountInput } from "../hooks/use-amount-input";
import { useStartPayment } from "../hooks/use-start-payment";

type PaymentOption = Schemas["PaymentOption"];

type PayButtonsProps = {
  agreement: Schemas["Agreement"];
  /** Shown under the buttons. */
  children?: ReactNode;
};

/** One button per handle and, for a party, "I've paid". Null unless the viewer has to pay. */
export function PayButtons({ agreement, children }: PayButtonsProps): ReactElement | null {
  const { payingCurrency, payingMinor, paymentOptions, actions } = agreement;
  const hasContent = paymentOptions.length > 0 || actions.includes("report_payment") || children;
  if (!payingCurrency || !hasContent) return null;
  return (
    // A new balance resets the amount that was typed for the previous payment.
    <PaySection key={payingMinor} agreement={agreement} currency={payingCurrency}>
      {children}
    </PaySection>
  );
}

function PaySection({
  agreement,
  currency,
  children,
}: PayButtonsProps & { currency: string }): ReactElement {
  const { t, locale } = useTranslation();
  const { formatCalendarDate } = useDateFormat();
  const { payingMinor, paymentOptions, balance } = agreement;
  const input = useAmountInput(payingMinor, currency);
  const start = useStartPayment(agreement);
  const { amountMinor } = input;
  // Responding and sharing are the primary actions of the other viewers.
  const isCompact = agreement.viewerRole !== "participant" || agreement.actions.includes("respond");
  const startedOption = start.variables?.option;
  const notes = paymentOptions.flatMap((option) => getNote(option) ?? []);

  function getLabel(): string {
    if (!balance || !payingMinor) {
      return t(paymentOptions.length > 0 ? "payments.pay.waysToPay" : "payments.title");
    }
    const amount = formatMoney(payingMinor, currency, locale);
    return balance.dueDate
      ? t("payments.pay.amountDueBy", { amount, date: formatCalendarDate(balance.dueDate) })
      : t("payments.pay.amountDue", { amount });
  }

  function getNote(option: PaymentOption): string | undefined {
    const values = { provider: PROVIDER_NAMES[option.provider], currency };
    if (!option.isCurrencySupported) return t("payments.pay.currencyUnsupported", values);
    const isAmountLeftOut = payingMinor && option.action === "open" && !option.isAmountFilled;
    return isAmountLeftOut ? t("payments.pay.enterAmount", values) : undefined;
  }

  function startPayment(option: PaymentOption): void {
    // A group's visitor has no known allocation, and may leave the amount to the provider.
    const isAmountOmitted = !payingMinor && input.text.trim() === "";
    if (amountMinor === undefined && !isAmountOmitted) {
      playHaptic("error");
      input.showError();
      return;
    }
    input.normalizeText();
    start.mutate({ option, amountMinor });
  }

  return (
    <Section label={getLabel()}>
      {paymentOptions.length > 0 && (
        <AmountField label={t("payments.pay.payingNow")} input={input} isCompact />
      )}
      {paymentOptions.length > 0 && (
        <View style={isCompact ? styles.compactButtons : styles.buttons}>
          {paymentOptions.map((option) => (
            <ProviderButton
              key={option.provider}
              option={option}
              isCompact={isCompact}
              isLoading={start.isPending && startedOption?.provider === option.provider}
              onPress={() => startPayment(option)}
            />
          ))}
        </View>
      )}
      <ErrorBanner error={start.error} />
      {startedOption && start.data === "copied" && (
        <CopiedHandleBanner option={startedOption} amountMinor={amountMinor} currency={currency} />
      )}
      {notes.map((note) => (
        <Text key={note} variant="caption" color="textMuted" align="center">
          {note}
        </Text>
      ))}
      {balance && agreement.actions.includes("report_payment") && (
        <ReportPaymentButton agreement={agreement} balance={balance} defaultMinor={amountMinor} />
      )}
      {children}
    </Section>
  );
}

type ProviderButtonProps = {
  option: PaymentOption;
  isCompact: boolean;
  isLoading: boolean;
  onPress(): void;
};

function ProviderButton({ option, isCompact, ...props }: ProviderButtonProps): ReactElement {
  const { t } = useTranslation();
  const provider = PROVIDER_NAMES[option.provider];
  const label = t(`payments.pay.${option.action}`, { provider });
  const isCopy = option.action === "copy";

  return (
    <Button
      {...props}
      variant={isCompact || isCopy ? "secondary" : "primary"}
      label={isCompact ? provider : label}
      aria-label={label}
      icon={isCopy ? "copy" : undefined}
      trailingIcon={isCopy ? undefined : "arrow-up-right"}
      style={isCompact && styles.compactButton}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  buttons: { gap: theme.space.sm },
  compactButtons: { flexDirection: "row", flexWrap: "wrap", gap: theme.space.sm },
  compactButton: { flexGrow: 1, minWidth: "45%", minHeight: theme.size.touchTarget },
}));
