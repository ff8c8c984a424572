import { randomUUID } from "expo-crypto";
import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import type { Schemas } from "@/api";
import { Button } from "@/components";
import { useTranslation } from "@/i18n";
import { formatMoneyWithCode } from "@/lib/money";
import { useServices } from "@/services";

import { RecordPaymentSheet } from "./record-payment-sheet";
import { usePaymentMutation } from "../hooks/use-payment-mutation";
import { usePaymentSheet } from "../hooks/use-payment-sheet";

type PayeeActionsProps = { agreement: Schemas["Agreement"]; balance: Schemas["Balance"] };

/** "Record a payment" and "Mark paid", for the side that is paid. */
export function PayeeActions({ agreement, balance }: PayeeActionsProps): ReactElement {
  const { t, locale } = useTranslation();
  const { dialogs } = useServices();
  const sheet = usePaymentSheet(agreement);
  const markPaid = usePaymentMutation<Schemas["MarkPaidRequest"]>(agreement.id, {
    buildRequest: (data) => ({ method: "POST", url: "/mark-paid", data }),
    getSuccessKey: () => "payments.markPaid.saved",
  });

  async function confirmMarkPaid(): Promise<void> {
    const amount = formatMoneyWithCode(balance.outstandingMinor, balance.currency, locale);
    const isConfirmed = await dialogs.confirm({
      title: t("payments.markPaid.title"),
      message: t("payments.markPaid.message", { amount }),
      confirmLabel: t("payments.markPaid.action"),
      cancelLabel: t("common.cancel"),
    });
    if (isConfirmed) markPaid.mutate({ mutationId: randomUUID() });
  }

  return (
    <>
      <View style={styles.actions}>
        <Button
          variant="secondary"
          label={t("payments.form.record")}
          onPress={sheet.open}
          style={styles.action}
        />
        <Button
          variant="soft"
          icon="check"
          label={t("payments.markPaid.action")}
          isLoading={markPaid.isPending}
          onPress={confirmMarkPaid}
          style={styles.action}
        />
      </View>
      <RecordPaymentSheet agreement={agreement} balance={balance} sheet={sheet} />
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  actions: { flexDirection: "row", flexWrap: "wrap", gap: theme.space.sm },
  action: { flexGrow: 1 },
}));
