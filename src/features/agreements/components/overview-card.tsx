import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import type { Schemas } from "@/api";
import {
  BrandMark,
  Icon,
  PressableScale,
  SectionLabel,
  Text,
  useIsLargeText,
  useIsNarrow,
} from "@/components";
import { MoneyText } from "@/features/payments/components/money-text";
import { useDateFormat, useTranslation } from "@/i18n";
import { countDaysUntil } from "@/lib/calendar-date";
import { getDefaultCurrencyCode } from "@/lib/money";

type Money = Schemas["Money"];

type OverviewCardProps = { overview: Schemas["Overview"]; now: Date };

export function OverviewCard({ overview, now }: OverviewCardProps): ReactElement {
  const { t } = useTranslation();
  const figureVariant = useFigureVariant();
  const { totals, nextDue, waitingOnOthersCount } = overview;
  const receivable = listAmounts(totals, "receivableMinor");
  const payable = listAmounts(totals, "payableMinor");
  if (totals.length === 0) receivable.push({ amountMinor: 0, currency: getDefaultCurrencyCode() });

  // The card has room for two figures, so with amounts on both sides the count moves below them.
  const hasBothSides = receivable.length > 0 && payable.length > 0;

  return (
    <View style={styles.card}>
      <View style={styles.watermark}>
        <BrandMark size={210} hasTile={false} />
      </View>
      <View style={styles.figures}>
        {!hasBothSides && (
          <Figure label={t("agreements.overview.waitingOnOthers")}>
            <Text variant={figureVariant} color="onSummary">
              {waitingOnOthersCount}
            </Text>
          </Figure>
        )}
        <AmountsFigure label={t("agreements.overview.receivable")} amounts={receivable} />
        <AmountsFigure label={t("agreements.overview.payable")} amounts={payable} />
      </View>
      {hasBothSides && waitingOnOthersCount > 0 && (
        <Text variant="caption" color="onSummaryMuted">
          {t("agreements.overview.waitingOnOthers")}: {waitingOnOthersCount}
        </Text>
      )}
      {nextDue && <NextDueLink agreement={nextDue} now={now} />}
    </View>
  );
}

function NextDueLink({
  agreement,
  now,
}: {
  agreement: Schemas["DueAgreement"];
  now: Date;
}): ReactElement {
  const { t } = useTranslation();
  const { formatCalendarDate } = useDateFormat();
  const isLargeText = useIsLargeText();
  const { id, title, dueDate } = agreement;
  const isOverdue = countDaysUntil(dueDate, now) < 0;

  // Two texts, so that a long title is cut short and the date is not.
  return (
    <PressableScale
      hitSlop={13}
      onPress={() => router.push(`/agreements/${id}`)}
      style={styles.nextDue}
    >
      <Text
        variant="caption"
        color="onSummaryMuted"
        numberOfLines={isLargeText ? 3 : 1}
        style={styles.dueTitle}
      >
        {t(isOverdue ? "agreements.overview.overdue" : "agreements.overview.nextDue", { title })}
      </Text>
      <Text variant="captionStrong" color="onSummary">
        {formatCalendarDate(dueDate)}
      </Text>
      <Icon name="chevron-right" size={14} color="onSummaryMuted" />
    </PressableScale>
  );
}

/** Smaller figures stay side by side on a narrow phone, which leaves room for the list. */
function useFigureVariant(): "header" | "amountMedium" {
  return useIsNarrow() ? "header" : "amountMedium";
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
  const figureVariant = useFigureVariant();
  if (amounts.length === 0) return null;
  return (
    <Figure label={label}>
      {amounts.map((amount, index) => (
        <MoneyText
          key={amount.currency}
          {...amount}
          variant={index === 0 ? figureVariant : "header"}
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
    gap: theme.space.xs,
    padding: theme.space.page,
    borderRadius: theme.radius.card,
    backgroundColor: theme.colors.summary,
    overflow: "hidden",
  },
  watermark: { position: "absolute", top: -62, right: -58, opacity: 0.07 },
  figures: { flexDirection: "row", flexWrap: "wrap", gap: theme.space.md, marginBottom: 6 },
  // Two figures fit a line, and one that needs more than its half wraps instead of breaking.
  figure: { flexGrow: 1, minWidth: "45%", maxWidth: "100%", gap: 2 },
  nextDue: { flexDirection: "row", alignItems: "center", gap: theme.space.xs },
  dueTitle: { flex: 1, marginRight: theme.space.xs },
}));
