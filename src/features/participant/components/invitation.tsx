import type { UseQueryResult } from "@tanstack/react-query";
import { useEffect, useRef, useState, type ReactElement } from "react";
import { Keyboard, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import {
  Banner,
  Button,
  LegalFooter,
  Screen,
  Text,
  useAnnouncement,
  useCanPinFooter,
  type ScreenScrollView,
} from "@/components";
import { AttachmentList } from "@/features/attachments/components/attachment-list";
import { ChangesSection } from "@/features/detail/components/changes-section";
import { PaymentTermsSection } from "@/features/detail/components/payment-terms-section";
import { RecordNotices } from "@/features/detail/components/record-notices";
import { StalenessBanner } from "@/features/detail/components/staleness-banner";
import { parseSnapshot, type FinalizedAgreement } from "@/features/detail/lib/snapshot";
import { useTranslation } from "@/i18n";

import { DeclineSheet } from "./decline-sheet";
import { ParticipantHeader } from "./participant-header";
import { PartyActions } from "./party-actions";
import { RecordCard } from "./record-card";
import { ResponseFields } from "./response-fields";
import { ResponseFooter } from "./response-footer";
import { TermsCard } from "./terms-card";
import { VisitorActions } from "./visitor-actions";
import { useResponseForm } from "../hooks/use-response-form";

type InvitationProps = { agreement: FinalizedAgreement; query: UseQueryResult; onRecorded(): void };

/** The terms, with the response form while the viewer can respond. */
export function Invitation({ agreement, query, onRecorded }: InvitationProps): ReactElement {
  const { t } = useTranslation();
  const scrollRef = useRef<ScreenScrollView>(null);
  const canPinFooter = useCanPinFooter();
  const formOffset = useRef(0);
  const form = useResponseForm(agreement, {
    onSlotMissing: () => scrollRef.current?.scrollTo({ y: formOffset.current }),
    onRecorded,
  });
  const terms = parseSnapshot(agreement.snapshot);
  const canRespond = form.slots.length > 0;
  // A group must check its split, and a payee their own handles, before they respond.
  const isPaymentTermsFirst = terms.participants.length > 1 || terms.payer === "author";
  const ViewerActions = agreement.viewerRole === "visitor" ? VisitorActions : PartyActions;

  // A refetch can replace the terms at any moment, so new ones need a press of their own.
  const [reviewedHash, setReviewedHash] = useState(agreement.contentHash);
  const isRevised = canRespond && reviewedHash !== agreement.contentHash;
  const revisionNotice = isRevised ? t("errors.codes.content_hash_mismatch") : undefined;
  useAnnouncement(revisionNotice);
  useEffect(() => {
    if (!isRevised) return;
    Keyboard.dismiss();
    scrollRef.current?.scrollTo({ y: 0 });
  }, [isRevised]);

  function acknowledgeRevision(): void {
    form.clearError();
    form.cancelDecline();
    setReviewedHash(agreement.contentHash);
  }

  const footer = isRevised ? (
    <Button
      variant="soft"
      label={t("participant.acknowledgeRevision")}
      onPress={acknowledgeRevision}
    />
  ) : (
    <ResponseFooter form={form} />
  );

  return (
    <Screen
      scrollRef={scrollRef}
      onRefresh={query.refetch}
      footer={canRespond && canPinFooter && footer}
    >
      <ParticipantHeader />
      <View style={styles.introduction}>
        <StalenessBanner query={query} />
        <View>
          <Text color="textMuted">
            {t(canRespond ? "participant.invitation" : "participant.writtenBy", {
              name: terms.authorName,
            })}
          </Text>
          <Text role="heading" variant="title">
            {terms.title}
          </Text>
        </View>
        {revisionNotice ? <Banner tone="pending" icon="edit-2" message={revisionNotice} /> : null}
        <RecordNotices agreement={agreement} />
        {agreement.status === "confirmed" && (
          <Banner tone="success" icon="check-circle" message={t("participant.allConfirmed")} />
        )}
        <ChangesSection differences={agreement.differences} />
        <TermsCard terms={terms} participantId={form.slot?.id ?? agreement.viewerParticipantId} />
      </View>
      <AttachmentList attachments={agreement.attachments} />
      {isPaymentTermsFirst && <PaymentTermsSection terms={terms} />}
      {canRespond && (
        <View
          style={styles.form}
          onLayout={({ nativeEvent }) => (formOffset.current = nativeEvent.layout.y)}
        >
          <ResponseFields form={form} />
          {/* At the end of the record, the buttons would be far from the fields and their errors. */}
          {!canPinFooter && footer}
        </View>
      )}
      {/* While a code awaits its decision, nothing else competes with it. */}
      {form.step !== "code" || !canRespond ? <ViewerActions agreement={agreement} /> : null}
      {!isPaymentTermsFirst && <PaymentTermsSection terms={terms} />}
      <RecordCard agreement={agreement} />
      <LegalFooter />
      <DeclineSheet
        form={form}
        authorName={terms.authorName}
        isOpen={canRespond && !isRevised && form.isDeclining}
      />
    </Screen>
  );
}

const styles = StyleSheet.create((theme) => ({
  introduction: { gap: theme.space.md },
  form: { gap: theme.space.lg },
}));
