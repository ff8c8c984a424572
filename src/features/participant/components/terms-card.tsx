import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import type { Schemas } from "@/api";
import { Card, Divider, Text } from "@/components";
import { SplitRow } from "@/features/detail/components/split-row";
import { MoneyText } from "@/features/payments/components/money-text";
import { useDateFormat, useTranslation } from "@/i18n";

type TermsCardProps = {
  terms: Schemas["Snapshot"];
  /** The reader's slot, once it is known. */
  participantId: string | null | undefined;
};

export function TermsCard({ terms, participantId }: TermsCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatCalendarDate } = useDateFormat();
  const { authorName: name, currency, dueDate } = terms;
  const allocationMinor = terms.participants.find(
    ({ id }) => id === participantId,
  )?.allocationMinor;
  const amountMinor = allocationMinor ?? terms.amountMinor ?? 0;
  const amountKind = typeof allocationMinor === "number" ? terms.payer : "total";

  return (
    <Card style={styles.card}>
      <Text selectable>{terms.body}</Text>
      {currency || dueDate ? (
        <>
          <Divider />
          <SplitRow>
            {currency ? (
              <View accessible style={styles.fact}>
                <Text variant="caption" color="textMuted">
                  {t(`participant.amount.${amountKind}`, { name })}
                </Text>
                <MoneyText amountMinor={amountMinor} currency={currency} />
              </View>
            ) : null}
            {dueDate ? (
              <View accessible style={styles.fact}>
                <Text variant="caption" color="textMuted">
                  {t("participant.due")}
                </Text>
                <Text variant="rowTitle">{formatCalendarDate(dueDate, { withYear: true })}</Text>
              </View>
            ) : null}
          </SplitRow>
        </>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { gap: theme.space.md },
  fact: { flexShrink: 1 },
}));
