import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import type { Schemas } from "@/api";
import { Button, Card, IconTile, Text } from "@/components";
import { useDateFormat, useTranslation } from "@/i18n";
import { formatMoneyWithCode } from "@/lib/money";

import { useReviewPayment } from "../hooks/use-review-payment";
import { getPayeeName, getPayerName, isPaidByViewer, listOpenClaims } from "../lib/parties";

type Agreement = Schemas["Agreement"];

/** The reported payments that the viewer may review or withdraw. */
export function PaymentClaims({ agreement }: { agreement: Agreement }): ReactElement | null {
  const claims = listOpenClaims(agreement);
  if (claims.length === 0) return null;
  return (
    <View style={styles.claims}>
      {claims.map((payment) => (
        <ClaimCard key={payment.id} agreement={agreement} payment={payment} />
      ))}
    </View>
  );
}

type ClaimCardProps = { agreement: Agreement; payment: Schemas["Payment"]; onReceived?(): void };

export function ClaimCard({ agreement, payment, onReceived }: ClaimCardProps): ReactElement {
  const { t, locale } = useTranslation();
  const { formatDateTime } = useDateFormat();
  const { actions, isPending, review } = useReviewPayment(agreement.id, payment);
  const isOwnClaim = isPaidByViewer(agreement, payment);
  const payerName = getPayerName(agreement, payment);
  const amount = formatMoneyWithCode(payment.amountMinor, payment.currency, locale);

  function getTitle(): string {
    if (isOwnClaim) return t("payments.claim.byViewer");
    return payment.payer === "author"
      ? t("payments.claim.byAuthor", { name: payerName })
      : t("payments.claim.byParticipant");
  }

  async function saveStatus(status: Schemas["PaymentStatus"]): Promise<void> {
    if ((await review(status)) && status === "received") onReceived?.();
  }

  return (
    <Card>
      <View style={styles.header}>
        <IconTile icon="clock" tone="pending" size={40} />
        <View accessible style={styles.texts}>
          <Text variant="captionStrong" color="pending">
            {getTitle()}
          </Text>
          <Text variant="rowTitle">{amount}</Text>
          <Text variant="caption" color="textMuted">
            {isOwnClaim ? t("common.you") : payerName} · {formatDateTime(payment.createdAt)}
          </Text>
        </View>
      </View>
      <Text variant="caption" color="textMuted">
        {isOwnClaim
          ? t("payments.claim.awaitingReview", { name: getPayeeName(agreement, payment) })
          : t("payments.claim.checkFirst")}
      </Text>
      <View style={styles.actions}>
        {actions.map(({ status, label, isLoading }) => (
          <Button
            key={status}
            size="small"
            variant={status === "received" ? "soft" : "secondary"}
            icon={status === "received" ? "check" : undefined}
            label={label}
            accessibilityHint={`${payerName}, ${amount}`}
            isLoading={isLoading}
            disabled={isPending}
            onPress={() => saveStatus(status)}
            style={styles.action}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  claims: { gap: theme.space.md },
  header: { flexDirection: "row", alignItems: "center", gap: theme.space.md },
  texts: { flex: 1 },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: theme.space.sm },
  action: { flexGrow: 1, minHeight: theme.size.touchTarget },
}));
