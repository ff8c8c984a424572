import type { ReactElement } from "react";

import { Button } from "@/components";
import { useShareRecordPdf } from "@/features/detail/hooks/use-share-record-pdf";
import type { FinalizedAgreement } from "@/features/detail/lib/snapshot";
import { PaymentClaims } from "@/features/payments/components/payment-claims";
import { PaymentsSection } from "@/features/payments/components/payments-section";
import { useTranslation } from "@/i18n";

export function PartyActions({ agreement }: { agreement: FinalizedAgreement }): ReactElement {
  const { t } = useTranslation();
  const sharePdf = useShareRecordPdf(agreement);

  return (
    <>
      <PaymentClaims agreement={agreement} />
      <PaymentsSection agreement={agreement} />
      <Button
        variant="text"
        icon="file-text"
        label={t("detail.record.sharePdf")}
        isLoading={sharePdf.isPending}
        onPress={() => sharePdf.mutate()}
      />
    </>
  );
}
