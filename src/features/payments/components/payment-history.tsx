import { Fragment, useState, type ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import type { Schemas } from "@/api";
import {
  ActionSheet,
  Button,
  Divider,
  IconButton,
  Section,
  Spinner,
  StatusChip,
  Text,
} from "@/components";
import { useDateFormat, useTranslation } from "@/i18n";
import { formatMoneyWithCode } from "@/lib/money";

import { useReviewPayment } from "../hooks/use-review-payment";
import { getPayerName, isPaidByViewer } from "../lib/parties";

const COLLAPSED_ROW_COUNT = 5;

const STATUS_APPEARANCES = {
  claimed: { tone: "pending", icon: "clock" },
  received: { tone: "success", icon: "check" },
  not_received: { tone: "danger", icon: "x" },
  voided: { tone: "neutral", icon: "slash" },
} as const;

type Agreement = Schemas["Agreement"];

/** Newest first. */
export function PaymentHistory({ agreement }: { agreement: Agreement }): ReactElement | null {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { payments } = agreement;
  if (payments.length === 0) return null;

  const visiblePayments = payments.slice(isExpanded ? 0 : -COLLAPSED_ROW_COUNT).reverse();
  return (
    <Section label={t("payments.history.title")}>
      <View>
        {visiblePayments.map((payment, index) => (
          <Fragment key={payment.id}>
            {index > 0 && <Divider />}
            <PaymentRow agreement={agreement} payment={payment} />
          </Fragment>
        ))}
        {visiblePayments.length < payments.length && (
          <Button
            variant="text"
            label={t("payments.history.showAll", { count: payments.length })}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </View>
      <Text variant="caption" color="textMuted">
        {t("payments.disclaimer")}
      </Text>
    </Section>
  );
}

type PaymentRowProps = { agreement: Agreement; payment: Schemas["Payment"] };

function PaymentRow({ agreement, payment }: PaymentRowProps): ReactElement {
  const { t, locale } = useTranslation();
  const { formatDateTime } = useDateFormat();
  const { actions, isPending, review } = useReviewPayment(agreement.id, payment);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const amount = formatMoneyWithCode(payment.amountMinor, payment.currency, locale);
  const payerName = isPaidByViewer(agreement, payment)
    ? t("common.you")
    : getPayerName(agreement, payment);
  const caption = `${payerName} · ${formatDateTime(payment.createdAt)}`;
  const isVoided = payment.status === "voided";

  return (
    <View style={styles.row}>
      <View accessible style={styles.texts}>
        <View style={styles.line}>
          <Text
            variant="amountSmall"
            color={isVoided ? "textMuted" : "text"}
            style={isVoided && styles.voided}
          >
            {amount}
          </Text>
          <StatusChip
            label={t(`payments.status.${payment.status}`)}
            tone={STATUS_APPEARANCES[payment.status].tone}
          />
        </View>
        <Text variant="caption" color="textMuted">
          {caption}
        </Text>
      </View>
      {isPending && <Spinner />}
      {!isPending && actions.length > 0 && (
        <IconButton
          variant="plain"
          icon="more-horizontal"
          label={t("payments.history.actions", { amount })}
          accessibilityHint={caption}
          onPress={() => setIsMenuOpen(true)}
        />
      )}
      <ActionSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={`${amount} · ${payerName}`}
        actions={actions.map(({ status, label }) => ({
          label,
          icon: STATUS_APPEARANCES[status].icon,
          isDestructive: status === "voided",
          onPress: () => void review(status),
        }))}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: "row", alignItems: "center", gap: theme.space.sm, paddingVertical: 10 },
  texts: { flex: 1, gap: 2 },
  line: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: theme.space.sm },
  voided: { textDecorationLine: "line-through" },
}));
