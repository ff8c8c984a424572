import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { hasErrorCode } from "@/api";
import { Banner, LegalFooter, Screen, ScreenHeader, Section, Text } from "@/components";
import { AttachmentList } from "@/features/attachments/components/attachment-list";
import { MoneyText } from "@/features/payments/components/money-text";
import { useDateFormat, useTranslation } from "@/i18n";

import { ChangesSection } from "../components/changes-section";
import { DeclineNotices } from "../components/decline-notices";
import { FingerprintRow } from "../components/fingerprint-row";
import { PaymentTermsSection } from "../components/payment-terms-section";
import { PeopleSection } from "../components/people-section";
import { isNotFound, RecordPlaceholder } from "../components/record-placeholder";
import { StalenessBanner } from "../components/staleness-banner";
import { SummaryCard } from "../components/summary-card";
import { useAgreementVersion } from "../hooks/use-agreement";
import { parseSnapshot } from "../lib/snapshot";

export function VersionScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormat();
  const parameters = useLocalSearchParams<{ id: string; version: string }>();
  const query = useAgreementVersion(parameters.id, Number(parameters.version));

  // The route has no guard, because a receipt opens it without a session.
  if (hasErrorCode(query.error, "session_invalid")) return <Redirect href="/" />;
  if (!query.data || isNotFound(query)) {
    return (
      <RecordPlaceholder
        query={query}
        notFound={{
          icon: "file-minus",
          title: t("detail.notFound.versionTitle"),
          message: t("detail.notFound.versionMessage"),
        }}
      />
    );
  }

  const { version, status, participants, createdAt, confirmedAt, ...record } = query.data;
  const terms = parseSnapshot(record.snapshot);

  return (
    <Screen>
      <ScreenHeader title={t("detail.versions.name", { version })} />
      <View style={styles.summary}>
        <StalenessBanner query={query} />
        <Text role="heading" variant="heading">
          {terms.title}
        </Text>
        {confirmedAt ? (
          <Banner
            tone="success"
            icon="check-circle"
            message={t("detail.versions.confirmed", {
              time: formatDateTime(confirmedAt, { withYear: true }),
            })}
          />
        ) : null}
        <SummaryCard
          status={status}
          participants={participants}
          dueDate={terms.dueDate}
          finalizedAt={createdAt}
        >
          {terms.amountMinor && terms.currency ? (
            <MoneyText amountMinor={terms.amountMinor} currency={terms.currency} />
          ) : null}
        </SummaryCard>
        <DeclineNotices participants={participants} />
      </View>
      <Section label={t("detail.terms")}>
        <Text selectable>{terms.body}</Text>
      </Section>
      <ChangesSection differences={record.differences} />
      <AttachmentList attachments={record.attachments} />
      <PeopleSection
        author={{ name: terms.authorName, finalizedAt: createdAt }}
        participants={participants}
      />
      <PaymentTermsSection terms={terms} />
      <Section label={t("detail.record.title")}>
        <FingerprintRow version={version} contentHash={record.contentHash} />
      </Section>
      <LegalFooter />
    </Screen>
  );
}

const styles = StyleSheet.create((theme) => ({
  summary: { gap: theme.space.md },
}));
