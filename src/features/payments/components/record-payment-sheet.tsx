import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import type { Schemas } from "@/api";
import { Chip, Section, Sheet, Text } from "@/components";
import { useTranslation } from "@/i18n";

import { ClaimCard } from "./payment-claims";
import { PaymentForm } from "./payment-form";
import type { PaymentSheetState } from "../hooks/use-payment-sheet";
import { listOpenClaims, listViewerBalances } from "../lib/parties";

type RecordPaymentSheetProps = {
  agreement: Schemas["Agreement"];
  balance: Schemas["Balance"];
  sheet: PaymentSheetState;
};

/** For the side that is paid. Open claims come first, so that no payment is counted twice. */
export function RecordPaymentSheet(props: RecordPaymentSheetProps): ReactElement {
  const { t } = useTranslation();
  const { isOpen, close } = props.sheet;
  return (
    <Sheet isOpen={isOpen} onClose={close} title={t("payments.form.record")}>
      <RecordPaymentContent {...props} />
    </Sheet>
  );
}

function RecordPaymentContent({
  agreement,
  balance,
  sheet,
}: RecordPaymentSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const participants = listViewerBalances(agreement, balance);
  const [selectedId, setSelectedId] = useState(
    participants.find(({ outstandingMinor }) => outstandingMinor > 0)?.participantId,
  );
  const selected =
    participants.find(({ participantId }) => participantId === selectedId) ?? participants[0];
  if (!selected) return null;

  const claims = listOpenClaims(agreement).filter(
    ({ participantId }) => participantId === selected.participantId,
  );

  return (
    <>
      {participants.length > 1 && (
        <Section label={t("payments.form.paidBy")}>
          <View role="radiogroup" aria-label={t("payments.form.paidBy")} style={styles.chips}>
            {participants.map(({ participantId, name }) => (
              <Chip
                key={participantId}
                label={name}
                isSelected={participantId === selected.participantId}
                onPress={() => setSelectedId(participantId)}
              />
            ))}
          </View>
        </Section>
      )}
      <Text variant="bodySmall" color="textMuted">
        {t(claims.length > 0 ? "payments.form.openClaims" : "payments.form.recordHint")}
      </Text>
      {claims.map((claim) => (
        <ClaimCard key={claim.id} agreement={agreement} payment={claim} onReceived={sheet.close} />
      ))}
      <PaymentForm
        agreementId={agreement.id}
        paymentId={sheet.paymentId}
        participant={selected}
        currency={balance.currency}
        status="received"
        submitLabel={t("payments.form.recordSubmit")}
        onSaved={sheet.close}
      />
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  chips: { flexDirection: "row", flexWrap: "wrap", gap: theme.space.sm },
}));
