import { Fragment, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import type { Schemas } from "@/api";
import { RowGroup, Section, Text } from "@/components";
import { useDateFormat, useTranslation } from "@/i18n";
import { formatMoneyWithCode } from "@/lib/money";

import { describeFieldChange, type ChangeDescription } from "../lib/describe-field-change";

type Segment = Schemas["TextSegment"];

/** Renders nothing without differences. */
export function ChangesSection({
  differences,
}: Pick<Schemas["Agreement"], "differences">): ReactElement | null {
  const { t, locale } = useTranslation();
  const { formatCalendarDate } = useDateFormat();
  if (!differences) return null;

  const { baseVersion, title, body } = differences;
  const fieldChanges = differences.fields.map((change) =>
    describeFieldChange(change, {
      t,
      formatMoney: ({ amountMinor, currency }) =>
        formatMoneyWithCode(amountMinor, currency, locale),
      formatDate: (date) => formatCalendarDate(date, { withYear: true }),
    }),
  );

  return (
    <Section label={t("detail.changes.title", { version: baseVersion })}>
      <RowGroup>
        {title && <Change label={t("detail.changes.agreementTitle")} segments={title} />}
        {body && <Change label={t("detail.terms")} segments={body} />}
        {fieldChanges.map((change, index) => (
          <Change key={index} label={change.label} segments={toSegments(change)} />
        ))}
        {/* A later revision can restore the terms of the base version. */}
        {!title && !body && fieldChanges.length === 0 && (
          <Text style={styles.change}>{t("detail.changes.none")}</Text>
        )}
      </RowGroup>
    </Section>
  );
}

function toSegments({ before, after }: ChangeDescription): Segment[] {
  const segments: Segment[] = [];
  if (before) segments.push({ kind: "removed", text: before });
  if (before && after) segments.push({ kind: "unchanged", text: " → " });
  if (after) segments.push({ kind: "added", text: after });
  return segments;
}

function Change({ label, segments }: { label: string; segments: Segment[] }): ReactElement {
  const { t } = useTranslation();
  // Screen readers convey neither color nor text decoration.
  const spokenText = segments
    .map(({ kind, text }) => (kind === "unchanged" ? text : t(`detail.changes.${kind}`, { text })))
    .join("");

  return (
    <View style={styles.change}>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <Text aria-label={spokenText}>{segments.map(renderSegment)}</Text>
    </View>
  );
}

function renderSegment({ kind, text }: Segment, index: number, segments: Segment[]): ReactNode {
  if (kind === "unchanged") return text;
  // Without the space, a removed "1" and an added "5" would read as "15".
  const isReplacement = kind === "added" && segments[index - 1]?.kind === "removed";
  return (
    <Fragment key={index}>
      {isReplacement ? " " : null}
      <Text color={kind === "added" ? "success" : "danger"} style={styles[kind]}>
        {text}
      </Text>
    </Fragment>
  );
}

const styles = StyleSheet.create((theme) => ({
  change: { gap: 2, paddingVertical: theme.space.md },
  added: { backgroundColor: theme.colors.successSoft, textDecorationLine: "underline" },
  removed: { backgroundColor: theme.colors.dangerSoft, textDecorationLine: "line-through" },
}));
