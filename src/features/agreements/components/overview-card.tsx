import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import type { Schemas } from "@/api";
import { PressableScale, SectionLabel, Text } from "@/components";
import { MoneyText } from "@/features/payments/components/money-text";
import { useDateFormat, useTranslation } from "@/i18n";
import { countDaysUntil } from "@/lib/calendar-date";
import { getDefaultCurrencyCode } from "@/lib/money";

type Money = Schemas["Money"];

type OverviewCardProps = { overview: Schemas["Overview"]; now: Date };

export function OverviewCard({ overview, now }: OverviewCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatCalendarDate } = useDateFormat();
  const { totals, nextDue } = overview;
  const receivable = listAmounts(totals, "receivableMinor");
  const payable = listAmounts(totals, "payableMinor");
  if (totals.length === 0) receivable.push({ amountMinor: 0, currency: getDefaultCurrencyCode() });

  return (
    <View style={styles.card}>
      <View style={styles.figures}>
        <Figure label={t("agreements.overview.waitingOnOthers")}>
          <Text variant="amountMedium" color="onSummary">
            {overview.waitingOnOthersCount}
          </Text>
        </Figure>
        <AmountsFigure label={t("agreements.overview.receivable")} amounts={receivable} />
        <AmountsFigure label={t("agreements.overview.payable")} amounts={payable} />
      </View>
      {nextDue && (
        <PressableScale hitSlop={13} onPress={() => router.push(`/agreements/${nextDue.id}`)}>
          <Text variant="caption" color="onSummaryMuted" numberOfLines={2}>
            {t(
              countDaysUntil(nextDue.dueDate, now) < 0
                ? "agreements.overview.overdue"
                : "agreements.overview.nextDue",
              { title: nextDue.title, date: formatCalendarDate(nextDue.dueDate) },
            )}
          </Text>
        </PressableScale>
      )}
    </View>
  );
}

function listAmounts(
  totals: Schemas["CurrencyTotal"][],
  side: "receivableMinor" | "payableMinor",
): Money[] {
  return totals
    .filter((total) => total[side] > 0)
    .map((total) => ({ amountMinor: total[side], currency: total.currency }));
}

/** Each currency has its own line: totals never mix them. */
function AmountsFigure({
  label,
  amounts,
}: {
  label: string;
  amounts: Money[];
}): ReactElement | null {
  if (amounts.length === 0) return null;
  return (
    <Figure label={label}>
      {amounts.map((amount, index) => (
        <MoneyText
          key={amount.currency}
          {...amount}
          variant={index === 0 ? "amountMedium" : "header"}
          color="onSummary"
          codeColor="onSummaryMuted"
        />
      ))}
    </Figure>
  );
}

function Figure({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View accessible style={styles.figure}>
      <SectionLabel color="onSummaryMuted">{label}</SectionLabel>
      {children}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: {
    gap: 10,
    padding: theme.space.page,
    borderRadius: theme.radius.card,
    backgroundColor: theme.colors.summary,
  },
  figures: { flexDirection: "row", flexWrap: "wrap", gap: theme.space.md },
  // Two figures fit a line, and one that needs more than its half wraps instead of breaking.
  figure: { flexGrow: 1, minWidth: "45%", maxWidth: "100%", gap: 2 },
}));
