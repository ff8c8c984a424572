import type { ReactElement } from "react";

import type { Schemas } from "@/api";
import { Section } from "@/components";
import { useTranslation } from "@/i18n";

import { ParticipantBalances } from "./participant-balances";
import { PayButtons } from "./pay-buttons";
import { PayeeActions } from "./payee-actions";
import { PaymentHistory } from "./payment-history";

/** A party's payment sections, as siblings that take the gap of the screen around them. */
export function PaymentsSection({ agreement }: { agreement: Schemas["Agreement"] }): ReactElement {
  const { t } = useTranslation();
  const { balance, actions, paid, status } = agreement;
  const hasGroupBalances = (balance?.participants.length ?? 0) > 1 && status !== "cancelled";
  const canRecord = actions.includes("record_payment") && !paid;

  return (
    <>
      <PayButtons agreement={agreement} />
      {balance && (hasGroupBalances || canRecord) && (
        <Section label={t("payments.title")}>
          {hasGroupBalances && <ParticipantBalances agreement={agreement} balance={balance} />}
          {canRecord && <PayeeActions agreement={agreement} balance={balance} />}
        </Section>
      )}
      <PaymentHistory agreement={agreement} />
    </>
  );
}
