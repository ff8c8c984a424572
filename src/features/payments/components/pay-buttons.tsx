import { Fragment, type ReactElement, type ReactNode } from "react";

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
  const isPayingPrimary =
    agreement.viewerRole === "participant" && !agreement.actions.includes("respond");
  const openVariant = isPayingPrimary ? "primary" : "soft";

  function getLabel(): string {
    if (!balance || !payingMinor) return t("payments.pay.waysToPay");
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
    input.normalize();
    start.mutate({ option, amountMinor });
  }

  return (
    <Section label={getLabel()}>
      {paymentOptions.length > 0 && (
        <AmountField label={t("payments.pay.payingNow")} input={input} isLabelInline />
      )}
      {paymentOptions.map((option) => {
        const { action, provider } = option;
        const isStarted = start.variables?.option.provider === provider;
        const note = getNote(option);
        return (
          <Fragment key={provider}>
            <Button
              variant={action === "open" ? openVariant : "secondary"}
              label={t(`payments.pay.${action}`, { provider: PROVIDER_NAMES[provider] })}
              icon={action === "copy" ? "copy" : undefined}
              trailingIcon={action === "open" ? "arrow-up-right" : undefined}
              isLoading={isStarted && start.isPending}
              onPress={() => startPayment(option)}
            />
            {note ? (
              <Text variant="caption" color="textMuted" align="center">
                {note}
              </Text>
            ) : null}
            {isStarted && <ErrorBanner error={start.error} />}
            {isStarted && start.data === "copied" && (
              <CopiedHandleBanner option={option} amountMinor={amountMinor} currency={currency} />
            )}
          </Fragment>
        );
      })}
      {balance && agreement.actions.includes("report_payment") && (
        <ReportPaymentButton agreement={agreement} balance={balance} defaultMinor={amountMinor} />
      )}
      {children}
    </Section>
  );
}
