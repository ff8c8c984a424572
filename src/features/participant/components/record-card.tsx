import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import type { Schemas } from "@/api";
import { Card, Divider, Text } from "@/components";
import { AgreementStatusChip } from "@/features/detail/components/agreement-status-chip";
import { FingerprintRow } from "@/features/detail/components/fingerprint-row";
import { ResponseIcon } from "@/features/detail/components/response-icon";
import { SplitRow } from "@/features/detail/components/split-row";
import { parseSnapshot, type FinalizedAgreement } from "@/features/detail/lib/snapshot";
import { useDateFormat, useTranslation } from "@/i18n";

type Party = Pick<
  Schemas["Participant"],
  "name" | "status" | "respondedAt" | "typedName" | "verifiedEmail"
>;

/** Who responded how and when, with the fingerprint. */
export function RecordCard({ agreement }: { agreement: FinalizedAgreement }): ReactElement {
  const { status, participants, version, contentHash } = agreement;
  const { title, authorName } = parseSnapshot(agreement.snapshot);

  return (
    <Card style={styles.card}>
      <SplitRow>
        <Text variant="rowTitle" style={styles.name}>
          {title}
        </Text>
        <AgreementStatusChip status={status} participants={participants} />
      </SplitRow>
      <PartyRow
        name={authorName}
        status="confirmed"
        respondedAt={agreement.finalizedAt}
        verifiedEmail={agreement.authorEmail}
      />
      {participants.map((participant) => (
        <PartyRow key={participant.id} {...participant} />
      ))}
      <Divider />
      <FingerprintRow version={version} contentHash={contentHash} />
    </Card>
  );
}

function PartyRow({ name, status, respondedAt, typedName, verifiedEmail }: Party): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormat();
  const time = respondedAt ? formatDateTime(respondedAt) : "";
  const response = t(`detail.people.${status}`, { time });
  const identity = [typedName && t("detail.people.typedName", { name: typedName }), verifiedEmail]
    .filter(Boolean)
    .join(" · ");

  return (
    <View accessible style={styles.party}>
      <View style={styles.icon}>
        <ResponseIcon status={status} size={16} />
      </View>
      <View style={styles.texts}>
        <SplitRow>
          <Text variant="control" style={styles.name}>
            {name}
          </Text>
          <Text variant="caption" color="textMuted" aria-label={response}>
            {status === "confirmed" ? time : response}
          </Text>
        </SplitRow>
        {identity ? (
          <Text variant="footnote" color="textMuted">
            {identity}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { gap: 10 },
  name: { maxWidth: "100%" },
  party: { flexDirection: "row", gap: theme.space.sm },
  icon: { paddingTop: 2 },
  texts: { flex: 1 },
}));
