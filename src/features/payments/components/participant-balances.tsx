import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import type { Schemas } from "@/api";
import { ProgressBar, RowGroup, Text } from "@/components";
import { useTranslation } from "@/i18n";
import { formatMoney } from "@/lib/money";

type ParticipantBalancesProps = { agreement: Schemas["Agreement"]; balance: Schemas["Balance"] };

/** What each participant of a group has paid and has left to pay. */
export function ParticipantBalances({
  agreement,
  balance,
}: ParticipantBalancesProps): ReactElement {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {balance.participants.map((participant) => (
        <BalanceRow
          key={participant.participantId}
          name={
            participant.participantId === agreement.viewerParticipantId
              ? t("common.you")
              : participant.name
          }
          participant={participant}
          currency={balance.currency}
        />
      ))}
    </RowGroup>
  );
}

type BalanceRowProps = {
  name: string;
  participant: Schemas["ParticipantBalance"];
  currency: string;
};

function BalanceRow({ name, participant, currency }: BalanceRowProps): ReactElement {
  const { t, locale } = useTranslation();
  const { allocationMinor, paidMinor, outstandingMinor, overpaidMinor } = participant;
  const formatBalance = (amountMinor: number): string => formatMoney(amountMinor, currency, locale);

  function describeState(): { text: string; color: "text" | "textMuted" | "success" | "pending" } {
    if (outstandingMinor > 0) {
      const amount = formatBalance(outstandingMinor);
      return { text: t("payments.balance.outstanding", { amount }), color: "text" };
    }
    if (overpaidMinor > 0) {
      const amount = formatBalance(overpaidMinor);
      return { text: t("payments.balance.overpaid", { amount }), color: "pending" };
    }
    return allocationMinor > 0
      ? { text: t("payments.balance.settled"), color: "success" }
      : { text: t("payments.balance.noShare"), color: "textMuted" };
  }

  const state = describeState();
  return (
    <View style={styles.row}>
      <View accessible style={styles.line}>
        <Text variant="bodyMedium" style={styles.name}>
          {name}
        </Text>
        <Text variant="control" color={state.color}>
          {state.text}
        </Text>
      </View>
      {allocationMinor > 0 && (
        <>
          <ProgressBar label={name} fraction={paidMinor / allocationMinor} />
          <Text variant="caption" color="textMuted">
            {t("payments.balance.paidOfShare", {
              paid: formatBalance(paidMinor),
              share: formatBalance(allocationMinor),
            })}
          </Text>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { gap: 6, paddingVertical: theme.space.md },
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: theme.space.md,
  },
  name: { flexShrink: 1 },
}));
