import type { UseQueryResult } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { invalidateAgreement, useApi } from "@/api";
import { IconButton, Screen, ScreenHeader, Section, Text } from "@/components";
import { Timeline } from "@/features/activity/components/timeline";
import { AttachmentList } from "@/features/attachments/components/attachment-list";
import { BalanceSummary } from "@/features/payments/components/balance-summary";
import { PaymentClaims } from "@/features/payments/components/payment-claims";
import { PaymentsSection } from "@/features/payments/components/payments-section";
import { useTranslation } from "@/i18n";

import { ChangesSection } from "./changes-section";
import { CurrentPeople } from "./current-people";
import { DeclineNotices } from "./decline-notices";
import { DetailFooter } from "./detail-footer";
import { DetailMenu } from "./detail-menu";
import { FingerprintRow } from "./fingerprint-row";
import { PaymentTermsSection } from "./payment-terms-section";
import { RecordNotices } from "./record-notices";
import { StalenessBanner } from "./staleness-banner";
import { SummaryCard } from "./summary-card";
import { VersionHistory } from "./version-history";
import { useAuthorAction } from "../hooks/use-author-action";
import { openRevisionEditor } from "../lib/navigation";
import { parseSnapshot, type FinalizedAgreement } from "../lib/snapshot";

type DetailRecordProps = { agreement: FinalizedAgreement; query: UseQueryResult };

export function DetailRecord({ agreement, query }: DetailRecordProps): ReactElement {
  const { t } = useTranslation();
  const { queryClient } = useApi();
  const { id, status, participants, finalizedAt } = agreement;
  const authorAction = useAuthorAction(id);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const terms = parseSnapshot(agreement.snapshot);
  const isPayingNext = Boolean(agreement.payingMinor) && !agreement.actions.includes("respond");

  return (
    <Screen
      onRefresh={() => invalidateAgreement(queryClient, id)}
      footer={<DetailFooter agreement={agreement} authorAction={authorAction} />}
    >
      <ScreenHeader
        trailing={
          <IconButton
            icon="more-horizontal"
            label={t("common.moreActions")}
            onPress={() => setIsMenuOpen(true)}
          />
        }
      />
      <View style={styles.summary}>
        <StalenessBanner query={query} />
        <Text role="heading" variant="heading">
          {terms.title}
        </Text>
        <RecordNotices agreement={agreement} />
        <SummaryCard
          status={status}
          participants={participants}
          dueDate={terms.dueDate}
          finalizedAt={finalizedAt}
        >
          <BalanceSummary agreement={agreement} />
        </SummaryCard>
        <DeclineNotices
          participants={participants}
          onRevise={agreement.actions.includes("revise") ? () => openRevisionEditor(id) : undefined}
        />
        <PaymentClaims agreement={agreement} />
      </View>
      <Section label={t("detail.terms")}>
        <Text selectable>{terms.body}</Text>
      </Section>
      <ChangesSection differences={agreement.differences} />
      <AttachmentList attachments={agreement.attachments} />
      {isPayingNext && <PaymentsSection agreement={agreement} />}
      <CurrentPeople agreement={agreement} />
      <Section label={t("detail.record.title")}>
        <FingerprintRow version={agreement.version} contentHash={agreement.contentHash} />
      </Section>
      {!isPayingNext && <PaymentsSection agreement={agreement} />}
      <PaymentTermsSection terms={terms} />
      <VersionHistory agreement={agreement} />
      <Timeline agreementId={id} />
      <DetailMenu
        agreement={agreement}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        onAuthorAction={authorAction.mutate}
      />
    </Screen>
  );
}

const styles = StyleSheet.create((theme) => ({
  summary: { gap: theme.space.md },
}));
