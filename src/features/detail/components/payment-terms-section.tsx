import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import type { Schemas } from "@/api";
import { RowGroup, Section, Text } from "@/components";
import { PROVIDER_NAMES, PAYMENT_PROVIDERS } from "@/features/payment-methods/lib/providers";
import { useTranslation } from "@/i18n";
import { formatMoneyWithCode } from "@/lib/money";

import { SplitRow } from "./split-row";

/** Lists who pays whom, and the payment handles. Renders nothing without an amount. */
export function PaymentTermsSection({
  terms,
}: {
  terms: Schemas["Snapshot"];
}): ReactElement | null {
  const { t, locale } = useTranslation();
  const { authorName, currency, handles, participants } = terms;
  if (!currency) return null;

  const allocationRows = participants.map(({ id, name, allocationMinor }) => {
    const [payer, payee] = terms.payer === "author" ? [authorName, name] : [name, authorName];
    return {
      key: id,
      labelStyle: styles.sentence,
      label: t("detail.paymentTerms.allocation", { payer, payee }),
      value: formatMoneyWithCode(allocationMinor ?? 0, currency, locale),
    };
  });
  const handleRows = PAYMENT_PROVIDERS.filter((provider) => handles[provider]).map((provider) => ({
    key: provider,
    labelStyle: undefined,
    label: PROVIDER_NAMES[provider],
    value: handles[provider],
  }));

  return (
    <Section label={t("detail.paymentTerms.title")}>
      <RowGroup>
        {[...allocationRows, ...handleRows].map(({ key, label, labelStyle, value }) => (
          <View key={key} style={styles.row}>
            <SplitRow>
              <Text variant="bodySmall" color="textMuted" style={labelStyle}>
                {label}
              </Text>
              <Text variant="control" selectable style={styles.value}>
                {value}
              </Text>
            </SplitRow>
          </View>
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { paddingVertical: theme.space.md },
  // It wraps beside its amount, so that the amounts stay in one column.
  sentence: { flexGrow: 1, flexBasis: "45%" },
  value: { maxWidth: "100%" },
}));
