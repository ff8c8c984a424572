import { useState, type ReactElement } from "react";

import { Button } from "@/components";
import type { FinalizedAgreement } from "@/features/detail/lib/snapshot";
import { PayButtons } from "@/features/payments/components/pay-buttons";
import { useTranslation } from "@/i18n";

import { ReceiptRecoverySheet, type RecoveryReason } from "./receipt-recovery-sheet";

/** What a link holder can do besides responding. Reporting a payment needs their receipt first. */
export function VisitorActions({ agreement }: { agreement: FinalizedAgreement }): ReactElement {
  const { t } = useTranslation();
  const [recoveryReason, setRecoveryReason] = useState<RecoveryReason | null>(null);

  return (
    <>
      <PayButtons agreement={agreement}>
        <Button
          variant="text"
          label={t("participant.recovery.paid.title")}
          onPress={() => setRecoveryReason("paid")}
        />
      </PayButtons>
      <Button
        variant="text"
        label={t("participant.recovery.responded.title")}
        onPress={() => setRecoveryReason("responded")}
      />
      <ReceiptRecoverySheet
        agreement={agreement}
        reason={recoveryReason}
        onClose={() => setRecoveryReason(null)}
      />
    </>
  );
}
