import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import type { Schemas } from "@/api";
import { ProgressBar, Text } from "@/components";
import { useDateFormat, useTranslation } from "@/i18n";
import { formatMoney, formatMoneyWithCode } from "@/lib/money";

import { MoneyText } from "./money-text";

type Agreement = Schemas["Agreement"];

/** The agreement's amount and, for a party, how much of it has been paid. */
export function BalanceSummary({ agreement }: { agreement: Agreement }): ReactElement | null {
  const { amountMinor, currency, balance } = agreement;
  if (!amountMinor && !balance) return null;

  return (
    <View style={styles.summary}>
      {amountMinor && currency ? <MoneyText amountMinor={amountMinor} currency={currency} /> : null}
      {balance && <BalanceProgress agreement={agreement} balance={balance} />}
    </View>
  );
}

type BalanceProgressProps = { agreement: Agreement; balance: Schemas["Balance"] };

function BalanceProgress({ agreement, balance }: BalanceProgressProps): ReactElement {
  const { t, locale } = useTranslation();
  const { formatDate } = useDateFormat();
  const { currency, totalMinor, paidMinor, outstandingMinor, overpaidMinor, paidAt } = balance;

  function describeProgress(): string {
    if (paidAt) return t("payments.balance.paidOn", { date: formatDate(paidAt) });
    if (agreement.paid) return t("payments.balance.paid");
    const isCancelled = agreement.status === "cancelled";
    return t(isCancelled ? "payments.balance.paidOnly" : "payments.balance.partlyPaid", {
      paid: formatMoney(paidMinor, currency, locale),
      outstanding: formatMoney(outstandingMinor, currency, locale),
    });
  }

  /** Explains a `totalMinor` that differs from the amount shown above it. */
  function describeTotal(): string | undefined {
    if (balance.version !== agreement.version) {
      const amount = formatMoneyWithCode(totalMinor, currency, locale);
      return t("payments.balance.earlierVersion", { version: balance.version, amount });
    }
    if (totalMinor === agreement.amountMinor) return undefined;
    return agreement.viewerRole === "author"
      ? t("payments.balance.includesOwnShare")
      : t("payments.balance.includesAuthorShare", { name: agreement.authorName });
  }

  const totalNote = describeTotal();
  return (
    <>
      <ProgressBar
        label={t("payments.balance.progress")}
        fraction={agreement.paid ? 1 : 1 - outstandingMinor / totalMinor}
      />
      <View>
        <Text
          variant={agreement.paid ? "captionStrong" : "caption"}
          color={agreement.paid ? "success" : "textMuted"}
        >
          {describeProgress()}
        </Text>
        {overpaidMinor > 0 && (
          <Text variant="captionStrong" color="pending">
            {t("payments.balance.overpaid", {
              amount: formatMoney(overpaidMinor, currency, locale),
            })}
          </Text>
        )}
        {totalNote ? (
          <Text variant="caption" color="textMuted">
            {totalNote}
          </Text>
        ) : null}
      </View>
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  summary: { gap: theme.space.sm },
}));
