import type { ReactElement } from "react";

import type { Schemas } from "@/api";
import { Banner, Button, Sheet, Text } from "@/components";
import { useTranslation } from "@/i18n";
import { formatMoney } from "@/lib/money";

import { PaymentForm } from "./payment-form";
import { usePaymentSheet } from "../hooks/use-payment-sheet";
import { getPayeeName, listViewerBalances } from "../lib/parties";

type ReportPaymentButtonProps = {
  agreement: Schemas["Agreement"];
  balance: Schemas["Balance"];
  /** The "Paying now" amount. */
  defaultMinor?: number;
};

/** "I've paid", for the side that pays. That side always has a single balance. */
export function ReportPaymentButton({
  agreement,
  balance,
  defaultMinor,
}: ReportPaymentButtonProps): ReactElement | null {
  const { t, locale } = useTranslation();
  const sheet = usePaymentSheet(agreement);
  const participant = listViewerBalances(agreement, balance).find(
    ({ outstandingMinor }) => outstandingMinor > 0,
  );
  if (!participant) return null;

  const { currency, payer } = balance;
  const name = getPayeeName(agreement, { payer, participantName: participant.name });
  const claimedAmount = formatMoney(participant.claimedMinor, currency, locale);

  return (
    <>
      <Button variant="secondary" label={t("payments.form.report")} onPress={sheet.open} />
      <Sheet isOpen={sheet.isOpen} onClose={sheet.close} title={t("payments.form.report")}>
        <Text variant="bodySmall" color="textMuted">
          {t("payments.form.reportHint", { name })}
        </Text>
        {participant.claimedMinor > 0 && (
          <Banner
            tone="pending"
            icon="clock"
            message={t("payments.form.alreadyReported", { amount: claimedAmount })}
          />
        )}
        <PaymentForm
          agreementId={agreement.id}
          paymentId={sheet.paymentId}
          participant={participant}
          currency={currency}
          status="claimed"
          defaultMinor={defaultMinor}
          submitLabel={t("payments.form.reportSubmit", { name })}
          onSaved={sheet.close}
        />
      </Sheet>
    </>
  );
}
