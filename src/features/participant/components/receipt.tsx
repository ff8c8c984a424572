import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import type { Schemas } from "@/api";
import {
  Button,
  IconTile,
  LegalFooter,
  Screen,
  Section,
  SuccessCheck,
  Text,
  useAnnouncement,
} from "@/components";
import { AttachmentList } from "@/features/attachments/components/attachment-list";
import { DeclineNotices } from "@/features/detail/components/decline-notices";
import { PaymentTermsSection } from "@/features/detail/components/payment-terms-section";
import { RecordNotices } from "@/features/detail/components/record-notices";
import { StalenessBanner } from "@/features/detail/components/staleness-banner";
import { VersionHistory } from "@/features/detail/components/version-history";
import { parseSnapshot, type FinalizedAgreement } from "@/features/detail/lib/snapshot";
import { useDateFormat, useTranslation } from "@/i18n";

import { ParticipantHeader } from "./participant-header";
import { PartyActions } from "./party-actions";
import { RecordCard } from "./record-card";
import { TermsCard } from "./terms-card";

type ReceiptProps = {
  agreement: FinalizedAgreement;
  query: UseQueryResult;
  status: Schemas["ParticipantStatus"];
  respondedAt: string;
  /** The response was given on this screen, so its email is still on the way. */
  isNew: boolean;
  onReconsider(): void;
};

export function Receipt({
  agreement,
  query,
  status,
  respondedAt,
  isNew,
  onReconsider,
}: ReceiptProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useDateFormat();
  const terms = parseSnapshot(agreement.snapshot);
  const outcome = status === "confirmed" ? "confirmed" : "declined";
  const title = t(`participant.receipt.${outcome}.title`);
  const message = t(`participant.receipt.${outcome}.message`, {
    date: formatDate(respondedAt, { withYear: true }),
    time: formatTime(respondedAt),
  });
  useAnnouncement(isNew ? title : undefined);

  return (
    <Screen
      onRefresh={query.refetch}
      footer={
        agreement.actions.includes("respond") && (
          <Button
            variant="secondary"
            label={t("participant.receipt.reconsider")}
            onPress={() => onReconsider()}
          />
        )
      }
    >
      <ParticipantHeader />
      <StalenessBanner query={query} />
      <RecordNotices agreement={agreement} />
      <View style={styles.outcome}>
        {outcome === "confirmed" ? (
          <SuccessCheck />
        ) : (
          <IconTile icon="message-circle" tone="pending" size={56} />
        )}
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {isNew ? `${message}\n${t("participant.receipt.copySent")}` : message}
        </Text>
      </View>
      <RecordCard agreement={agreement} />
      <DeclineNotices participants={agreement.participants} />
      <PartyActions agreement={agreement} />
      <Section label={t("detail.terms")}>
        <TermsCard terms={terms} participantId={agreement.viewerParticipantId} />
      </Section>
      <AttachmentList attachments={agreement.attachments} />
      <PaymentTermsSection terms={terms} />
      <VersionHistory agreement={agreement} />
      <LegalFooter />
    </Screen>
  );
}

const styles = StyleSheet.create((theme) => ({
  outcome: { alignItems: "center", gap: theme.space.sm },
}));
